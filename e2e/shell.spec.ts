import { addMember } from '../server/test/support/shop';
import { button, expectAccessible, goOffline, shown, signInAs, tab } from './support/actions';
import { expect, test } from './support/fixtures';

test('the app opens with no network, on a screen that was never visited', async ({
  page,
  shop,
}) => {
  await signInAs(page, shop.admin);
  await goOffline(page);
  await page.reload();
  await tab(page, 'Setup').click();
  await expect(button(page, /^Categories/)).toBeVisible();
  await expectAccessible(page);
});

test('a link to an unknown or forbidden screen leads Home', async ({ page, shop }) => {
  await signInAs(page, await addMember(shop, 'operator'));
  for (const [path, title] of [
    ['/setup', 'Not available to you'],
    ['/no-such-page', 'Page not found'],
  ]) {
    await page.goto(path);
    await expect(shown(page, title)).toBeVisible();
    await button(page, 'Go to Home').click();
    await expect(button(page, 'Record loss')).toBeVisible();
  }
});
