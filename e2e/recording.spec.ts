import { DAY } from '@retail-loss/domain/durations';
import { newEmail, ok, PASSWORD } from '../server/test/support/people';
import { addMember, buildLoss, pullAll, uploadLosses } from '../server/test/support/shop';
import {
  button,
  countInputs,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  shown,
  signInAs,
  wording,
} from './support/actions';
import { DESKTOP } from './support/browser';
import { expect, test } from './support/fixtures';
import {
  chooseEntry,
  chooseItem,
  itemButton,
  recordLoss,
  saveLoss,
  tapKeys,
} from './support/record';

const addItem = (shop, name, unit, unitCost, fields = {}) =>
  ok(shop.admin.post('/items', { name, unit, unitCost, categoryId: shop.category.id, ...fields }));
const storedLosses = async (shop) => (await pullAll(shop.admin, 'losses')).rows;
const quantity = (page) => field(page, 'Quantity');
const value = (page) => field(page, 'Value');
const save = (page) => button(page, 'Save').click();
const back = (page) => button(page, 'Back').click();

async function scan(page, code) {
  await page.keyboard.type(code);
  await page.keyboard.press('Enter');
}

test('a new shop records offline, and a second browser sees the loss', async ({
  page,
  openDevice,
}) => {
  const owner = { email: newEmail(), password: PASSWORD };
  const { auth } = await wording(page);
  await page.goto('/');
  await button(page, auth.signUp.offer).click();
  await field(page, 'Email').fill(owner.email);
  await page.getByLabel('Password', { exact: true }).fill(owner.password);
  await button(page, auth.signUp.action).click();
  await button(page, 'Skip').click();
  await field(page, auth.company.name).fill('Corner Market');
  await button(page, auth.company.create).click();

  await button(page, 'Record loss').click();
  await button(page, 'Add item').click();
  await field(page, 'Name').fill('Milk');
  await field(page, /^Unit cost/).fill('4.50');
  await save(page);
  await button(page, 'Add a sector').click();
  await field(page, 'Search or add a sector').fill('Shop floor');
  await button(page, 'Add “Shop floor”').click();
  await expect(page.getByRole('radio', { name: 'Shop floor' })).toBeChecked();

  await goOffline(page);
  await page.reload();
  await itemButton(page, 'Milk').click();
  await tapKeys(page, '3');
  await expect(value(page)).toHaveValue('13.50');
  await saveLoss(page);
  await expect(shown(page, /^Today: 1 loss · R\$\s13\.50$/)).toBeVisible();
  await expect(button(page, /1 pending/)).toBeVisible();
  await goOnline(page);
  await expect(button(page, /1 pending/)).toBeHidden();

  const second = await openDevice();
  await signInAs(second, owner);
  await button(second, /^Milk/).click();
  await expect(shown(second, owner.email)).not.toHaveCount(0);
});

test('Check 2: Prefilled value', async ({ page, shop }) => {
  await signInAs(page, shop.admin);
  await button(page, 'Record loss').click();
  await expect(itemButton(page, 'Milk')).toBeVisible();
  await expectAccessible(page);
  await itemButton(page, 'Milk').click();
  await chooseEntry(page, 'reasons', shop.reason.name);
  await tapKeys(page, '3');
  await expect(value(page)).toHaveValue('13.50');
  await expect(quantity(page)).toHaveAttribute('inputmode', 'none');
  await expectAccessible(page);

  await button(page, 'Save').dblclick();
  await expect(shown(page, /^Today: 1 loss/)).toBeVisible();
  const saved = { quantity: '3.000', value: '13.50', createdBy: shop.admin.userId };
  await expect.poll(() => storedLosses(shop)).toMatchObject([saved]);
  await button(page, 'Undo').click();
  await expect(shown(page, /^Today: 0 losses/)).toBeVisible();
  await expect.poll(() => storedLosses(shop)).toMatchObject([{ deleted: true }]);
});

test('an operator back after three days records offline in few taps', async ({ page, shop }) => {
  const operator = await addMember(shop, 'operator');
  const sectorId = (await ok(shop.admin.post('/sectors', { name: 'Bakery' }))).id;
  await ok(shop.admin.patch(`/companies/${shop.company.id}`, { scaleLabel: '2CCCCCCPPPPP' }));
  await addItem(shop, 'Pão Francês', 'un', '0.80');
  await addItem(shop, 'Chicken', 'kg', '12.19', { sku: '10085' });
  const cakes = [];
  for (const letter of 'ABCDEFGHIJKLMNO')
    cakes.push(await addItem(shop, `Cake ${letter}`, 'un', '2'));
  const then = new Date(Date.now() - 3 * DAY).toISOString();
  const history = [...cakes, cakes[14], cakes[14], cakes[13]].map(({ id }) =>
    buildLoss(shop, { itemId: id, sectorId, occurredAt: then, updatedAt: then }),
  );
  await uploadLosses(operator, ...history);

  const hints = page.waitForResponse('**/api/hints');
  await signInAs(page, operator);
  await (await hints).finished();
  await goOffline(page);
  const inputs = async (today, steps) => {
    const count = await countInputs(page);
    await steps();
    await save(page);
    await expect(shown(page, new RegExp(`^Today: ${today} loss`))).toBeVisible();
    return count();
  };
  const tiles = () => page.getByRole('button', { name: /\/un$/ }).allInnerTexts();

  const fromHome = await inputs(1, async () => {
    await button(page, 'Record loss').click();
    await itemButton(page, 'Cake O').click();
    await tapKeys(page, '2');
    await expect(button(page, '0')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('heading', { name: 'Cake O' })).toBeInViewport({ ratio: 1 });
  });
  expect(fromHome).toBe(4);
  const placed = await tiles();
  const next = await inputs(2, async () => {
    await itemButton(page, 'Cake N').click();
    await tapKeys(page, '1');
  });
  expect(next).toBe(3);

  const closing = await inputs(17, async () => {
    await button(page, 'Closing list').click();
    for (const { name } of cakes) {
      await field(page, `Quantity of ${name}`).click();
      await tapKeys(page, '4');
    }
    await expectAccessible(page);
  });
  expect(closing).toBeLessThanOrEqual(35);

  const searched = await inputs(18, async () => {
    await field(page, 'Search items').click();
    await page.keyboard.type('pao');
    await itemButton(page, 'Pão Francês').click();
    await tapKeys(page, '5');
  });
  expect(searched).toBe(7);

  await scan(page, '2010085025049');
  await expect(quantity(page)).toHaveValue('2.504');
  await expect(value(page)).toHaveValue('30.52');
  expect(await inputs(19, async () => {})).toBe(1);
  expect(await tiles()).toEqual(placed);

  await goOnline(page);
  await expect.poll(async () => (await storedLosses(shop)).length).toBe(history.length + 19);
  const pairs = (await storedLosses(shop)).map((loss) => [loss.reasonId, loss.sectorId].join());
  expect(new Set(pairs)).toEqual(new Set([[shop.reason.id, sectorId].join()]));
});

test('amounts are read exactly, and each error stands by its field', async ({ page, shop }) => {
  const examples = [
    ['Ham', '12.90', '0.350', '4.52'],
    ['Rice', '2.01', '0,5', '1.01'],
    ['Salmon', '39.90', '0.615', '24.54'],
    ['Saffron', '10000.01', '999999', '9999999999.99'],
  ];
  for (const [name, cost] of examples) await addItem(shop, name, 'kg', cost);
  await addItem(shop, 'Truffle', 'kg', '10000.02');
  await addItem(shop, 'Soup', 'l', '0');
  await signInAs(page, shop.admin);
  const refuses = async (input, typed, problem) => {
    await input.fill(typed);
    await save(page);
    await expect(page.getByRole('alert').filter({ hasText: problem })).toBeVisible();
    await expect(input).toHaveValue(typed);
  };

  for (const [name, , typed, expected] of examples) {
    await chooseItem(page, name);
    await quantity(page).fill(typed);
    await expect(value(page)).toHaveValue(expected);
    await button(page, 'Change item').click();
  }
  await chooseItem(page, 'Truffle');
  await refuses(quantity(page), '', 'Fill this in.');
  await expect(shown(page, 'Choose a reason.')).toBeVisible();
  await refuses(quantity(page), '0', 'more than 0');
  await refuses(quantity(page), '0.0004', 'at most 3 decimals');
  await refuses(quantity(page), '1000000', 'at most 999,999');
  await refuses(quantity(page), '999999', 'at most 9,999,999,999.99');
  await expectAccessible(page);
  for (const typed of ['1.234,56', '1,234.56']) {
    await quantity(page).fill(typed);
    await expect(shown(page, '= 1,234.56 kg')).toBeVisible();
  }
  await quantity(page).fill('1,500');
  await expect(shown(page, '= 1.5 kg')).toBeVisible();
  await refuses(value(page), '1.500', 'at most 2 decimals');

  await value(page).fill('7');
  await quantity(page).fill('2');
  await expect(value(page)).toHaveValue('7');
  await button(page, 'Reset to cost').click();
  await expect(value(page)).toHaveValue('20000.04');
  await button(page, 'Change item').click();

  await chooseItem(page, 'Soup');
  await refuses(quantity(page), '2', 'This item has no cost');
  await tapKeys(page, '8.5');
  await saveLoss(page);
  await expect.poll(() => storedLosses(shop)).toMatchObject([{ quantity: '2.000', value: '8.50' }]);
});

test('scans fill the form, and a slip is questioned once', async ({ page, shop }) => {
  await ok(shop.admin.patch(`/companies/${shop.company.id}`, { scaleLabel: '2CCCC0TTTTTT' }));
  await addItem(shop, 'Steak', 'kg', '28.00', { sku: '123', salePrice: '39.92' });
  await addItem(shop, 'Cereal', 'un', '5.00', { barcodes: ['884912129741'] });
  await addItem(shop, 'Tomato', 'kg', '6.90');
  await signInAs(page, shop.admin);
  await button(page, 'Record loss').click();
  await expect(itemButton(page, 'Steak')).toBeVisible();

  await scan(page, '2012300049908');
  await expect(quantity(page)).toHaveValue('1.25');
  await expect(value(page)).toHaveValue('35.00');
  await saveLoss(page);
  await scan(page, '884912129741');
  await expect(quantity(page)).toHaveValue('1');
  await scan(page, '0884912129741');
  await expect(quantity(page)).toHaveValue('2');
  await saveLoss(page);

  await itemButton(page, 'Tomato').click();
  await tapKeys(page, '1500');
  await save(page);
  await button(page, 'Use 1.5 kg').click();
  await expect(shown(page, /^Today: 3 losses · R\$\s55\.35$/)).toBeVisible();

  await scan(page, '7891000100103');
  await button(page, 'Add item').click();
  await field(page, 'Name').fill('Condensed milk');
  await field(page, /^Unit cost/).fill('8');
  await save(page);
  await expect(page.getByRole('heading', { name: 'Condensed milk' })).toBeVisible();
  await scan(page, '7891000100103');
  await expect(value(page)).toHaveValue('8.00');
});

test('an edit keeps the loss’s cost and category, and "Record again" takes today’s', async ({
  page,
  shop,
}) => {
  const loss = buildLoss(shop);
  await uploadLosses(shop.admin, loss);
  const categoryId = (await ok(shop.admin.post('/categories', { name: 'Drinks' }))).id;
  await ok(shop.admin.patch(`/items/${shop.item.id}`, { unitCost: '6.00', categoryId }));
  await signInAs(page, shop.admin);
  await expect(button(page, /^Milk/)).toBeVisible();

  await page.goto(`/losses/edit/${loss.id}`);
  await tapKeys(page, '4');
  await expect(value(page)).toHaveValue('18.00');
  await save(page);
  const edited = { quantity: '4.000', value: '18.00', categoryId: shop.category.id };
  await expect.poll(() => storedLosses(shop)).toMatchObject([edited]);

  await page.goto(`/losses/new?again=${loss.id}`);
  await expect(value(page)).toHaveValue('24.00');
});

test('a half-filled form, closing list and draft all outlive the page', async ({ page, shop }) => {
  await page.context().grantPermissions(['camera']);
  await signInAs(page, await addMember(shop, 'operator'));
  const { capture } = await wording(page);
  const reopen = async (name) => {
    await back(page);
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
  await expect(button(page, /photo/i)).toHaveCount(2);
  await reopen('Kefir');
  await expect(quantity(page)).toHaveValue('2');
  await page.reload();
  await expect(quantity(page)).toHaveValue('2');
  await button(page, 'Keep as draft').click();
  await expect(shown(page, /^Today: 0 losses/)).toBeVisible();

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
  await expect.poll(() => storedLosses(shop)).toMatchObject([{}, { value: '27.00' }]);
  await button(page, 'Undo').click();
  await expect
    .poll(() => storedLosses(shop))
    .toMatchObject([{ deleted: false }, { deleted: true }]);
});

test('a loss can be dated earlier, and a clock that is behind asks for the date', async ({
  page,
  shop,
}) => {
  await signInAs(page, shop.admin);
  await chooseItem(page);
  await tapKeys(page, '1');
  await button(page, 'Date: Today').click();
  await page.getByLabel('Date', { exact: true }).fill('2999-01-01');
  await expect(shown(page, 'The date cannot be in the future.')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2026-01-31');
  await page.getByLabel('Time', { exact: true }).fill('22:30');
  await button(page, 'Done').click();
  await saveLoss(page);
  const first = { occurredAt: '2026-02-01T01:30:00.000Z' };
  await expect.poll(() => storedLosses(shop)).toMatchObject([first]);

  await goOffline(page);
  await page.clock.setSystemTime(Date.now() - 30 * DAY);
  await chooseItem(page);
  await tapKeys(page, '2');
  await save(page);
  await expect(shown(page, /clock is earlier than its last sync/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, /^Today: 1 loss/)).toBeVisible();
});

test.describe('at a desk, in Portuguese', () => {
  test.use({ ...DESKTOP, locale: 'pt-BR' });

  test('a loss takes no mouse, and 1.500 is fifteen hundred', async ({ page, shop }) => {
    await addItem(shop, 'Milk powder', 'kg', '30.00');
    await signInAs(page, shop.admin);
    await recordLoss(page, { quantity: '50', value: '1.500' });
    await expect(shown(page, /^Hoje: 1 perda · R\$\s1\.500,00$/)).toBeVisible();

    await expect(field(page, 'Buscar itens')).toBeFocused();
    await page.keyboard.type('mil');
    await expect(itemButton(page, 'Milk powder')).toContainText('Dairy');
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await expect(field(page, 'Quantidade')).toBeFocused();
    await page.keyboard.type('1,5');
    await page.keyboard.press('Enter');
    await expect(shown(page, /^Hoje: 2 perdas · R\$\s1\.545,00$/)).toBeVisible();
    await expect(field(page, 'Buscar itens')).toBeFocused();
  });
});
