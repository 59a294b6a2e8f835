import { chromium, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pullAll } from '../server/test/support/shop';
import { startSwitchboard } from '../server/test/support/switchboard';
import { button, field, shown, signInAs, syncChip } from './support/actions';
import { LAUNCH_OPTIONS, PHONE } from './support/browser';
import { expect, test as base } from './support/fixtures';
import { storedLosses } from './support/lossForm';
import { chooseItem, recordLoss, saveLoss, tapKeys } from './support/record';

const KILLS = 20;

/** A browser whose storage is on disk, where it outlives the browser. */
const test = base.extend({
  profile: async ({ baseURL }, use) => {
    const folder = await mkdtemp(join(tmpdir(), 'retail-loss-profile-'));
    let context: BrowserContext;
    const open = async (options?: BrowserContextOptions) => {
      const settings = { ...LAUNCH_OPTIONS, ...PHONE, baseURL, ...options };
      context = await chromium.launchPersistentContext(folder, settings);
      return context.pages()[0];
    };
    await use({ folder, open });
    await context.close();
    await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  },
});

/** Looks the processes up first, so that the kill itself takes no time. */
async function killerOf(context: BrowserContext) {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type === 'browser');
  return async () => {
    const closed = context.waitForEvent('close');
    // The browser leads a process group, which holds its renderers and its storage service.
    process.kill(-id, 'SIGKILL');
    await closed;
  };
}

async function filesHolding(folder: string, text: string) {
  const found = [];
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const bytes = await readFile(join(entry.parentPath, entry.name));
    if (bytes.includes(text) || bytes.includes(text, 0, 'utf16le')) found.push(entry.name);
  }
  return found;
}

test(`a browser killed just after the toast, ${KILLS} times, loses and doubles nothing`, async ({
  server,
  shop,
  profile,
}) => {
  test.setTimeout(600_000);
  const switchboard = await startSwitchboard(server);
  const open = () => profile.open({ baseURL: switchboard.url });
  let page = await open();
  await signInAs(page, shop.admin);
  const quantities = Array.from({ length: KILLS }, (_, round) => `1.${10 + round}0`);
  for (const [round, quantity] of quantities.entries()) {
    // Most rounds leave the loss on the device alone. Every fifth is killed in the middle of a sync.
    if (round % 5 === 4) switchboard.clear();
    else switchboard.set('offline', { only: /sync\/losses/ });
    await chooseItem(page);
    await field(page, 'Quantity').fill(quantity);
    await page.getByRole('radio', { name: shop.reason.name }).click();
    const kill = await killerOf(page.context());
    const toast = page.waitForFunction(() => document.body.innerText.includes('Saved:'));
    await button(page, 'Save').dispatchEvent('click');
    await toast;
    await kill();
    page = await open();
    await page.goto('/losses/new');
  }
  await expect(syncChip(page, 'Synced')).toBeVisible();
  const { rows } = await pullAll(shop.admin, 'losses');
  expect(rows.map(({ quantity }) => quantity)).toEqual(quantities);
  await switchboard.stop();
});

for (const keyed of [true, false]) {
  const title = keyed
    ? 'a marker typed into a note is nowhere in the browser’s files'
    : 'the same search finds the marker when the database has no key';
  test(title, async ({ shop, profile }) => {
    const marker = `marker${randomUUID().slice(0, 8)}`;
    const page = await profile.open({ serviceWorkers: keyed ? 'allow' : 'block' });
    if (!keyed) {
      await page.context().route('**/database-worker.js', async (route) => {
        const response = await route.fetch();
        const body = (await response.text()).replace('PRAGMA key', 'PRAGMA no_such_setting');
        await route.fulfill({ response, body });
      });
    }
    await signInAs(page, shop.admin);
    await chooseItem(page);
    await tapKeys(page, '3');
    await button(page, 'Note').click();
    await field(page, 'Note').pressSequentially(marker);
    await button(page, 'Done').click();
    await saveLoss(page);
    await expect
      .poll(async () => (await pullAll(shop.admin, 'losses')).rows)
      .toMatchObject([{ note: marker }]);
    await expect(syncChip(page, 'Synced')).toBeVisible();
    await page.context().close();
    expect(await filesHolding(profile.folder, marker)).toHaveLength(keyed ? 0 : 1);
  });
}

test('a full quota gives an error, and a form that is still filled', async ({
  baseURL,
  shop,
  profile,
}) => {
  const page = await profile.open();
  await signInAs(page, shop.admin);
  await recordLoss(page, { quantity: '1' });
  // Just after a save, the chip may still say "Synced" of the moment before.
  await expect.poll(() => storedLosses(shop)).toHaveLength(1);
  await expect(syncChip(page, 'Synced')).toBeVisible();
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  // An open file holds room in reserve, which it gives back when it is closed.
  await page.reload();

  await chooseItem(page);
  await tapKeys(page, '7');
  await button(page, 'Save').click();
  await expect(shown(page, 'This device has no space left')).toBeVisible();
  await expect(field(page, 'Quantity')).toHaveValue('7');

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await saveLoss(page);
  await expect
    .poll(async () => (await pullAll(shop.admin, 'losses')).rows)
    .toMatchObject([{ quantity: '1.000' }, { quantity: '7.000' }]);
});
