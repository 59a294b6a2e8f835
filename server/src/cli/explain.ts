import { rootCause } from '../failures';

const CHECK_DATABASE = 'Check DATABASE_URL, and that PostgreSQL is running.';

// The system's codes, then PostgreSQL's.
const FIXES: Record<string, string> = {
  EADDRINUSE: 'Stop the program that uses this port, or set PORT to another.',
  EADDRNOTAVAIL: 'Set HOST to an address of this machine.',
  EACCES: 'Run as the user who owns DATA_DIR, with files and a PORT that this user may use.',
  EEXIST: 'Set DATA_DIR to a folder.',
  ENOTDIR: 'Set DATA_DIR to a folder.',
  ENOSPC: 'Free some space on the disk.',
  ENOTFOUND: 'Check the names in HOST and DATABASE_URL.',
  ECONNREFUSED: CHECK_DATABASE,
  ETIMEDOUT: CHECK_DATABASE,
  '28P01': 'Check the user and password in DATABASE_URL.',
  '3D000': 'Create the database, or correct its name in DATABASE_URL.',
  '42501': 'Make the user in DATABASE_URL the owner of the database.',
};

/** What went wrong and, where it is known, how to fix it. */
export function explain(error: unknown): string {
  const { message, code = '' } = rootCause(error);
  return [message, FIXES[code]].filter(Boolean).join('\n');
}
