// Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL cluster:
//   node scripts/withPostgres.js npx vitest run --project server
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps these programs off the PATH. */
function programPath(name) {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return join(DEBIAN_VERSIONS, String(newest), 'bin', name);
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node scripts/withPostgres.js COMMAND [ARGUMENT…]');
  process.exit(2);
}

const owner = clusterOwner();
const port = await freePort();
const password = randomUUID();
const folder = mkdtempSync(join(tmpdir(), 'retail-loss-postgres-'));
const data = join(folder, 'data');
const run = (name, ...args) =>
  execFileSync(programPath(name), args, { ...owner, cwd: folder, stdio: ['ignore', 'ignore', 2] });

try {
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const access = ['-U', 'postgres', '--auth-local=trust', '--auth-host=scram-sha-256'];
  run('initdb', '-D', data, '-E', 'UTF8', '--no-locale', '--no-sync', ...access);
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300`;
  run('pg_ctl', 'start', '-w', '-D', data, '-l', join(folder, 'log'), '-o', options);
  // Not a superuser, like the user that a hosting service hands out.
  const createUser = `CREATE ROLE tester LOGIN CREATEDB CREATEROLE PASSWORD '${password}'`;
  run('psql', '-h', folder, '-p', String(port), '-U', 'postgres', '-c', createUser);

  const TEST_DATABASE_URL = `postgres://tester:${password}@127.0.0.1:${port}/postgres`;
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  if (existsSync(join(data, 'postmaster.pid')))
    run('pg_ctl', 'stop', '-D', data, '-m', 'immediate');
  rmSync(folder, { recursive: true, force: true });
}
