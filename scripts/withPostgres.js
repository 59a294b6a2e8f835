// Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL cluster:
//   node scripts/withPostgres.js npx vitest run --project server
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgres.js';

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node scripts/withPostgres.js COMMAND [ARGUMENT…]');
  process.exit(2);
}

const postgres = await startPostgres();
try {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await postgres.stop();
}
