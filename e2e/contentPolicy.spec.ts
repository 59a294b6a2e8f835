import { button, signInAs, tab } from './support/actions';
import { expect, test } from './support/fixtures';

test('the app runs within its content policy, which stops an injected script', async ({
  page,
  shop,
}) => {
  const blocked = [];
  await page.exposeFunction('reportBlocked', (what) => blocked.push(what));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) => window.reportBlocked(event.blockedURI)),
  );
  await signInAs(page, shop.admin);
  await tab(page, 'Setup').click();
  await expect(button(page, /^Categories/)).toBeVisible();

  await page.evaluate(() => {
    const script = Object.assign(document.createElement('script'), { text: 'window.ran = true' });
    document.head.append(script);
  });
  // zod tries eval once, and does without it.
  await expect.poll(() => blocked.filter((what) => what !== 'eval')).toEqual(['inline']);
  expect(await page.evaluate(() => window.ran)).toBeUndefined();
});
