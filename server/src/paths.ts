import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// The compiled server lies in server/dist, as deep as this file, so these hold for both.
function fromRoot(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

export const MIGRATIONS_FOLDER = fromRoot('server/drizzle');
export const BUILT_WEB_APP = fromRoot('client/dist');
export const PACKAGE_FILE = fromRoot('package.json');

/** The embedded database's folder. */
export function clusterIn(dataDir: string): string {
  return join(dataDir, 'database');
}
