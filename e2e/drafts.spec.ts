import { addMember, pullAll } from '../server/test/support/shop';
import { button, field, shown, signInAs, wording } from './support/actions';
import { expect, test } from './support/fixtures';
import { addItem, quantity, save, storedLosses, value } from './support/lossForm';
import { chooseEntry, itemButton, tapKeys } from './support/record';

test('a half-filled form, closing list and draft all outlive the page', async ({ page, shop }) => {
  await page.context().grantPermissions(['camera']);
  await signInAs(page, await addMember(shop, 'operator'));
  const { capture } = await wording(page);
  const reopen = async (name) => {
    await button(page, 'Back').click();
    await expect(button(page, `Finish draft: ${name}`)).toBeVisible();
    await page.reload();
    await button(page, `Finish draft: ${name}`).click();
  };

  await button(page, 'Record loss').click();
  await field(page, 'Search items').fill('Kefir');
  await button(page, 'Start a draft').click();
  await chooseEntry(page, 'reasons', shop.reason.name);
  await tapKeys(page, '2');
  await button(page, 'Note').click();
  await field(page, 'Note').fill('Swollen lids');
  await button(page, 'Done').click();
  await button(page, 'Add photo').click();
  await button(page, capture.photo.take).click();
  await expect(button(page, 'View 1 photo')).toBeVisible();
  await reopen('Kefir');
  await expect(quantity(page)).toHaveValue('2');
  await page.reload();
  await expect(quantity(page)).toHaveValue('2');
  await button(page, 'Keep as draft').click();
  await expect(shown(page, /^Today: 0 losses/)).toBeVisible();
  await expect(page).toHaveURL(/\/losses\/new$/);

  await addItem(shop, 'Kéfir', 'un', '7.00');
  await page.reload();
  await expect(itemButton(page, 'Kéfir')).toBeVisible();
  await reopen('Kefir');
  await expect(value(page)).toHaveValue('14.00');
  await save(page);
  await expect.poll(() => storedLosses(shop)).toMatchObject([{ note: 'Swollen lids' }]);
  await expect.poll(async () => (await pullAll(shop.admin, 'photos')).rows).toHaveLength(1);
  await expect(button(page, /^Finish draft/)).toBeHidden();

  await page.goto('/losses/closing');
  await field(page, 'Search items').fill('milk');
  await itemButton(page, 'Milk').click();
  await tapKeys(page, '6');
  await reopen('Closing list');
  await expect(field(page, 'Quantity of Milk')).toHaveValue('6');
  await expect(field(page, 'Quantity of Kéfir')).toHaveValue('');
  await save(page);
  await button(page, 'Undo').click();
  await expect
    .poll(() => storedLosses(shop))
    .toMatchObject([{ deleted: false }, { value: '27.00', deleted: true }]);
});
