import { afterAll, beforeAll, expect, test } from 'vitest';
import { resolveScan } from '@/features/scanning/resolveScan';
import { ok } from '../../../server/test/support/people';
import { createShop } from '../../../server/test/support/shop';
import { startServer } from '../../../server/test/support/testServer';
import { openPhone } from './support/phone';

const ITEMS = [
  { name: 'Cereal', unit: 'un', barcodes: ['884912129741'] },
  { name: 'Own-brand soap', unit: 'un', barcodes: ['2000002001027'] },
  { name: 'Ham', barcodes: ['7891000100103'] },
  { name: 'Cheese', sku: '0010085' },
  { name: 'Tomato', sku: '2' },
  { name: 'Steak', sku: '123', salePrice: '39.92' },
  { name: 'Ribs', sku: '124' },
  { name: 'Gum', unit: 'un', barcodes: ['00000125', '04252614'] },
];

let server, phone;
beforeAll(async () => {
  server = await startServer();
  const { admin, category } = await createShop(server);
  for (const item of ITEMS) {
    await ok(admin.post('/items', { categoryId: category.id, unit: 'kg', unitCost: '1', ...item }));
  }
  phone = await openPhone(server, admin);
});
afterAll(() => server.stop());

test.each([
  ['884912129741', null, ['Cereal', null]],
  ['0884912129741', null, ['Cereal', null]],
  [']E00884912129741', null, ['Cereal', null]],
  ['0042100005264', null, ['Gum', null]],
  ['0010085', null, ['Cheese', null]],
  ['10085', null, { barcode: '10085' }],
  [']C101078910001001033103001250', null, ['Ham', '1.250']],
  ['01008849121297413103001250', null, ['Cereal', null]],
  ['01078910001001103103001250', null, { barcode: '07891000100110' }],
  ['2010085025049', '2CCCCCCPPPPP', ['Cheese', '2.504']],
  ['2010085025049', null, { barcode: '2010085025049' }],
  ['2000002001034', '20CCCCCPPPPP', ['Tomato', '0.103']],
  // The catalogue's own barcode wins over the label that it could also be.
  ['2000002001027', '20CCCCCPPPPP', ['Own-brand soap', null]],
  ['2012300049908', '2CCCC0TTTTTT', ['Steak', '1.250']],
  ['2012400049907', '2CCCC0TTTTTT', ['Ribs', null]],
  // An item code is a SKU, never the end of a barcode.
  ['2012500049906', '2CCCC0TTTTTT', { sku: '125' }],
])('%s under the layout %s is %j', async (code, layout, expected) => {
  const scan = await phone.read((db) => resolveScan(db, code, layout));
  expect(scan.item ? [scan.item.name, scan.quantity] : scan.prefill).toEqual(expected);
});
