import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../../src/config';
import { runServer, type RunningServer } from '../../src/server';
import type { Services } from '../../src/services';
import { openTestDatabase } from './testDatabase';

export interface TestServer extends RunningServer {
  dataDir: string;
}

export interface TestServerOptions extends Partial<Services> {
  /** The built web app. By default client/dist. */
  webRoot?: string;
  /** Settings, as environment variables. */
  env?: Record<string, string>;
}

/** The real server on a free loopback port, with an empty database and data folder of its own. */
export async function startServer({
  webRoot,
  env,
  ...given
}: TestServerOptions = {}): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'retail-loss-'));
  const config = readConfig({
    PORT: '0',
    DATA_DIR: dataDir,
    WEB_ROOT: webRoot,
    LOG_LEVEL: 'error',
    SIGN_INS_PER_MINUTE: '1000000',
    ...env,
  });
  const server = await runServer(config, {
    ...given,
    clock: given.clock ?? Date.now,
    database: given.database ?? (await openTestDatabase()),
  });
  const stop = async () => {
    await server.stop();
    await rm(dataDir, { recursive: true, force: true });
  };
  return { ...server, dataDir, stop };
}

/** A clock that stands still until it is moved. Pass it to `startServer` as `clock`. */
export function testClock(start = '2026-03-02T13:00:00.000Z') {
  let now = Date.parse(start);
  return Object.assign(() => now, {
    advance: (milliseconds: number) => void (now += milliseconds),
    set: (time: string) => void (now = Date.parse(time)),
    /** The time as ISO text, `offset` milliseconds from now. */
    iso: (offset = 0) => new Date(now + offset).toISOString(),
  });
}
