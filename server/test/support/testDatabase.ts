import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { MIGRATIONS, type Database } from '../../src/db/database';
import { adoptPglite } from '../../src/db/pglite';
import { openPostgres } from '../../src/db/postgres';

/** Set by scripts/withPostgres.js. Without it, tests run on in-memory PGlite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function onCluster(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the test cluster. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onCluster(`CREATE DATABASE ${name}`);
  const url = new URL(`/${name}`, POSTGRES_URL).href;
  return { url, drop: () => onCluster(`DROP DATABASE ${name}`) };
}

/** Making a cluster takes seconds, so a migrated one is kept for as long as it is current. */
async function migratedImage() {
  const key = createHash('sha256')
    .update(JSON.stringify(readMigrationFiles(MIGRATIONS)))
    .update(await readFile(new URL('../../../package-lock.json', import.meta.url)))
    .digest('hex');
  const path = fileURLToPath(new URL(`../../.cache/${key.slice(0, 16)}.tar`, import.meta.url));
  if (!existsSync(path)) {
    const client = await PGlite.create();
    await adoptPglite(client);
    await client.exec('CHECKPOINT');
    const image = await client.dumpDataDir('none');
    await client.close();
    const draft = `${path}.${randomUUID()}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(draft, Buffer.from(await image.arrayBuffer()));
    await rename(draft, path);
  }
  return new Blob([await readFile(path)]);
}

/** A migrated, empty database that is gone once it is closed. */
export async function openTestDatabase(): Promise<Database> {
  if (!POSTGRES_URL)
    return adoptPglite(await PGlite.create({ loadDataDir: await migratedImage() }));
  const { url, drop } = await createPostgresDatabase();
  const database = await openPostgres(url);
  return { ...database, close: () => database.close().then(drop) };
}
