import { readFile } from 'node:fs/promises';
import { ok } from '../server/test/support/people';
import { buildLoss, uploadLosses } from '../server/test/support/shop';
import { button, shown, signInAs } from './support/actions';
import { expect, test } from './support/fixtures';
import { addItem, quantity, save, storedLosses, value } from './support/lossForm';

const REASON = '=1+1 <b>"😀';
const ITEM = 'Queijo minas frescal artesanal da serra, peça inteira embalada a vácuo. '.repeat(2);

test('awkward names stay text through detail, edit, Record again, a report and its file', async ({
  page,
  shop,
}) => {
  const reason = await ok(shop.admin.post('/reasons', { name: REASON }));
  const item = await addItem(shop, ITEM, 'kg', '4.50');
  const loss = buildLoss(shop, { itemId: item.id, reasonId: reason.id });
  await uploadLosses(shop.admin, loss);
  await signInAs(page, shop.admin);

  await button(page, /^Queijo minas/).click();
  await expect(shown(page, REASON).first()).toBeVisible();
  await button(page, /^Edit/).click();
  await quantity(page).fill('4');
  await expect(value(page)).toHaveValue('18.00');
  await save(page);

  await button(page, 'Record again').click();
  await expect(page.getByRole('radio', { name: REASON })).toBeChecked();
  await quantity(page).fill('1');
  await save(page);
  await expect
    .poll(async () => (await storedLosses(shop)).map((stored) => stored.value).sort())
    .toEqual(['18.00', '4.50']);

  await page.goto('/reports/reason');
  await expect(shown(page, REASON).first()).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const file = await readFile(await (await download).path(), 'utf8');
  expect(file).toContain(`"'=1+1 <b>""😀"`);
});
