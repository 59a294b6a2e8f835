import Database from 'better-sqlite3-multiple-ciphers';
import { randomBytes, randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createProcessLock } from '@/platform/processLock';
import type { Databases, Device, SqlConnection } from '@/platform/types';

export function connectionTo(database: Database.Database, close: () => void): SqlConnection {
  return {
    async query(sql, params) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.raw().all(params);
      statement.run(params);
      return [];
    },
    close: async () => close(),
  };
}

/** Encrypted files in a folder, in SQLCipher's format as on a phone. */
export function databasesIn(folder: string): Databases {
  return {
    async open(name, key) {
      const database = new Database(join(folder, name));
      database.pragma("cipher = 'sqlcipher'");
      database.pragma(`key = "x'${key}'"`);
      return connectionTo(database, () => database.close());
    },
    erase: (name) => rm(join(folder, name), { force: true }),
  };
}

/** Much quicker than files. A database outlives its connections until it is erased. */
export function databasesInMemory(): Databases {
  const databases = new Map<string, Database.Database>();
  return {
    async open(name) {
      if (!databases.has(name)) databases.set(name, new Database(':memory:'));
      return connectionTo(databases.get(name), () => undefined);
    },
    async erase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}

function memoryStore() {
  const texts = new Map<string, string>();
  return {
    texts,
    get: async (name: string) => texts.get(name) ?? null,
    set: async (name: string, text: string) => void texts.set(name, text),
    remove: async (name: string) => void texts.delete(name),
  };
}

/** A device's hardware. Its clock is `trueTime` plus `skew`, and its timers fire when told to. */
export function createNodeDevice(databases: Databases, trueTime: () => number) {
  const timers = new Set<{ at: number; callback: () => void }>();
  const channels = new Set<{ name: string; onMessage: (message: unknown) => void }>();
  const device = {
    databases,
    secrets: memoryStore(),
    plainStore: memoryStore(),
    lock: createProcessLock(),
    openChannel(name, onMessage) {
      const channel = { name, onMessage };
      channels.add(channel);
      return {
        post: (message) =>
          [...channels]
            .filter((other) => other !== channel && other.name === name)
            .forEach((other) => other.onMessage(message)),
        close: () => void channels.delete(channel),
      };
    },
    newId: () => randomUUID(),
    newKey: () => randomBytes(32).toString('hex'),
    skew: 0,
    now: () => trueTime() + device.skew,
    after(delay, callback) {
      const timer = { at: trueTime() + delay, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    fireDueTimers() {
      for (const timer of [...timers].filter(({ at }) => at <= trueTime())) {
        if (timers.delete(timer)) timer.callback();
      }
    },
    /** As when the app is killed: only what was stored remains. */
    powerCycle() {
      timers.clear();
      channels.clear();
      device.lock = createProcessLock();
    },
  } satisfies Device & Record<string, unknown>;
  return device;
}
