import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { openDurablePglite } from '../src/db/pglite';
import { attemptLimits } from '../src/db/schema';
import { call, ok, PASSWORD } from './support/people';
import { spawnServer } from './support/serverProcess';
import { buildLoss, createShop, uploadLosses } from './support/shop';
import { POSTGRES_URL } from './support/testDatabase';

const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'retail-loss-'));
afterAll(() => fs.rmSync(DATA_DIR, { recursive: true }));

// These never touch the test cluster, so the run on PostgreSQL would only repeat them.
describe.skipIf(POSTGRES_URL)('the default database', () => {
  test('syncs each commit, and vacuums and checkpoints by itself', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { direct, close } = await openDurablePglite(DATA_DIR);
    const fsync = vi.spyOn(fs, 'fsyncSync');
    onTestFinished(async () => {
      fsync.mockRestore();
      await close();
      vi.useRealTimers();
    });

    for (let commits = 1; commits <= 100; commits += 1) {
      const row = { key: String(commits), attempts: 1, resetsAt: new Date().toISOString() };
      await direct.insert(attemptLimits).values(row);
      expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(commits);
    }

    const upkeep = async () => {
      const { rows } = await direct.execute(sql`
        select reltuples, checkpoint_lsn from pg_class, pg_control_checkpoint()
        where relname = 'attempt_limits'`);
      return rows[0];
    };
    const before = await upkeep();
    vi.advanceTimersToNextTimer();
    await expect
      .poll(async () => (await upkeep()).checkpoint_lsn, { timeout: 30_000 })
      .not.toBe(before.checkpoint_lsn);
    expect((await upkeep()).reltuples).toBe(100);
  });

  test('refuses a second server, and keeps what it acknowledged through a kill', async () => {
    const first = await spawnServer({ DATA_DIR, LOG_LEVEL: 'debug' });
    onTestFinished(() => first.stop());
    await expect(spawnServer({ DATA_DIR })).rejects.toThrow(
      /Exit code 1: Another Retail Loss server is using .* set DATA_DIR/,
    );
    const shop = await createShop(first);
    const { losses } = await uploadLosses(shop.admin, buildLoss(shop));
    await fetch(`${first.url}/invite?id=1&token=the-link-secret`);
    await first.stop('SIGKILL');

    const token = shop.admin.accessToken;
    expect(first.output()).toContain('/api/auth/signup');
    for (const secret of [PASSWORD, token, shop.admin.refreshToken, 'the-link-secret']) {
      expect(first.output()).not.toContain(secret);
    }

    const second = await spawnServer({ DATA_DIR });
    onTestFinished(() => second.stop());
    expect((await ok(call(second, 'GET', '/losses', { token }))).data).toEqual(losses);
    expect(await second.stop()).toBe(0);
  }, 120_000);
});
