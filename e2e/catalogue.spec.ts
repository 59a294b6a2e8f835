import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { hasSamples, importFile, readSample } from '../server/test/support/importFiles';
import { ok } from '../server/test/support/people';
import { addMember, pullAll } from '../server/test/support/shop';
import { button, expectAccessible, field, goOffline, shown, signInAs } from './support/actions';
import { expect, test } from './support/fixtures';

async function chooseFile(page: Page, content: string | Buffer, label = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function downloadedBy(page: Page, label: string | RegExp) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  return readFile(await (await download).path(), 'utf8');
}

const picker = (page: Page, name: string) => page.getByRole('combobox', { name, exact: true });

test('a supermarket’s file goes through the screens, and its items are found offline on a second device', async ({
  page,
  shop,
  openDevice,
}) => {
  test.skip(!hasSamples, 'Set SAMPLES_DIR to the folder of real shops’ files.');
  await signInAs(page, shop.admin);
  await page.goto('/setup/items/import');
  await chooseFile(page, readSample('br-supermarket-cost.csv'));
  await expect(picker(page, 'Unit cost')).toHaveValue('CUSTO');
  await button(page, 'Preview').click();
  await expect(shown(page, 'Row 234 · GAS DE COZINHA 13KG')).toBeVisible();
  await button(page, 'Import 706 items').click();
  await expect(shown(page, 'Catalogue imported')).toBeVisible();

  const second = await openDevice();
  await signInAs(second, await addMember(shop, 'operator'));
  await expect(button(second, 'Sync status: Synced')).toBeVisible();
  await goOffline(second);
  await second.reload();
  await button(second, 'Record loss').click();
  await field(second, 'Search items').fill('020690');
  await expect(button(second, /^SUCO YOKI MARACUJA 300G/)).toBeVisible();
});

test('the import asks what a file does not say, and hands back the refused rows', async ({
  page,
  shop,
}) => {
  await signInAs(page, shop.admin);
  await page.goto('/setup/items/import');
  await chooseFile(page, '%PDF-1.7\n1 0 obj\n');
  await expect(shown(page, 'This is not a CSV or XLSX file.')).toBeVisible();

  await chooseFile(page, 'Flavour;Cost\nLemon;1.250\nMango;2\nPlum;ask');
  await expect(button(page, 'Preview')).toBeDisabled();
  await picker(page, 'Name').selectOption('Flavour');
  await picker(page, 'Category for rows without one').selectOption({ label: 'Dairy' });
  await button(page, 'Preview').click();
  await page.getByRole('radio', { name: /^R\$\s1\.25$/ }).click();
  await expectAccessible(page);
  await button(page, 'Preview').click();
  await expect(shown(page, /R\$\s1\.25/)).toBeVisible();
  await expectAccessible(page);
  expect(await downloadedBy(page, 'Download refused rows')).toContain('Plum,ask,4,"The cost');
  expect((await pullAll(shop.admin, 'items')).rows).toHaveLength(1);

  await button(page, 'Import 2 items').click();
  await button(page, 'See the items').click();
  await expect(button(page, /^Lemon, Dairy, R\$\s1\.25/)).toBeVisible();
});

test('items are added, edited, moved, archived, restored and exported', async ({ page, shop }) => {
  await ok(importFile(shop.admin, 'Name,Barcode,Category\nBaguette,40123455,Bakery'));
  await signInAs(page, shop.admin);
  await page.goto('/setup/items');
  await button(page, 'Add item').click();
  await field(page, 'Name').fill('Tomato');
  await page.getByRole('radio', { name: 'Kilogram' }).click();
  await field(page, 'Unit cost').fill('6,9');
  await field(page, 'Barcode').fill('40123455');
  await button(page, 'Save').click();
  await expect(shown(page, 'Baguette already has this code.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Barcode').fill('96385074');
  await button(page, 'Add another barcode').click();
  await field(page, 'Barcode').fill('7891234567895');
  await button(page, 'Save').click();

  await button(page, /^Tomato, Uncategorised, R\$\s6\.90/).click();
  await field(page, 'SKU').fill('007');
  await button(page, 'Save').click();
  await expect(shown(page, 'Uncategorised · 007 · 96385074')).toBeVisible();
  await expectAccessible(page);

  const checkbox = (name: string | RegExp) => page.getByRole('checkbox', { name, exact: true });
  await checkbox('Select').click();
  await checkbox(/^Tomato/).click();
  await checkbox(/^Milk/).click();
  await button(page, 'Move').click();
  await page.getByRole('radio', { name: 'Bakery' }).click();
  await expect(button(page, /^Milk, Bakery/)).toBeVisible();

  await checkbox('Select').click();
  await button(page, 'Select all').click();
  await expect(shown(page, 'Selected: 3')).toBeVisible();
  await button(page, 'Archive').click();
  await expect(shown(page, 'No items found')).toBeVisible();
  await checkbox('Archived').click();
  await field(page, 'Search items').fill('tomato');
  await button(page, /^Tomato/).click();
  await button(page, 'Restore').click();
  await expect(shown(page, 'No items found')).toBeVisible();

  await button(page, 'Import and export').click();
  expect(await downloadedBy(page, /^Export the catalogue/)).toContain(
    'Tomato,007,96385074 | 7891234567895,Bakery,kg,6.90,,No',
  );

  await page.context().setOffline(true);
  await button(page, 'Add item').click();
  await expect(shown(page, 'Needs connection')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
});
