import { ok } from '../../server/test/support/people';
import { pullAll } from '../../server/test/support/shop';
import { button, field } from './actions';

export const addItem = (shop, name, unit, unitCost, fields = {}) =>
  ok(shop.admin.post('/items', { name, unit, unitCost, categoryId: shop.category.id, ...fields }));
export const storedLosses = async (shop) => (await pullAll(shop.admin, 'losses')).rows;
export const quantity = (page) => field(page, 'Quantity');
export const value = (page) => field(page, 'Value');
export const save = (page) => button(page, 'Save').click();

/** Sends the keys without waiting for the page, as a scanner does. */
export async function scan(page, code: string) {
  const session = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  const presses = [...code, 'Enter'].flatMap((key) =>
    ['keyDown', 'keyUp'].map((type) => ({
      type,
      key,
      timestamp,
      text: key.replace('Enter', '\r'),
    })),
  );
  await Promise.all(presses.map((press) => session.send('Input.dispatchKeyEvent', press)));
}
