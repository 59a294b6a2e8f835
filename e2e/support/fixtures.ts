import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { createShop, type Shop } from '../../server/test/support/shop';
import { startSwitchboard, type Switchboard } from '../../server/test/support/switchboard';
import { startServer, type TestServer } from '../../server/test/support/testServer';
import { PHONE, WEB_ROOT } from './browser';

interface TestFixtures {
  /** A new company on the shared server, with Dairy, Shop floor and Milk at 4.50. */
  shop: Shop;
  /** A proxy in front of the server, which can be set to fail. */
  switchboard: Switchboard;
  /** Opens a page in another browser, with storage of its own. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it.
    async ({}, use) => {
      const server = await startServer({ webRoot: WEB_ROOT });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  shop: async ({ server }, use) => use(await createShop(server)),
  switchboard: async ({ server }, use) => {
    const switchboard = await startSwitchboard(server);
    await use(switchboard);
    await switchboard.stop();
  },
  openDevice: async ({ browser, baseURL }, use) => {
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext({ ...PHONE, baseURL, ...options });
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  // Every test also holds the app to no uncaught error and no request to another origin.
  page: async ({ page }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.context().on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(request.url());
    });
    await use(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
