import { readConfig } from '../config';
import { rootCause } from '../failures';
import { runServer } from '../server';

const FIXES: Record<string, string> = {
  EADDRINUSE: 'Stop the program that uses this port, or set PORT to another.',
  EADDRNOTAVAIL: 'Set HOST to an address of this machine.',
  ECONNREFUSED: 'Check DATABASE_URL, and that PostgreSQL is running.',
};

function fail(error: unknown): never {
  const { message, code = '' } = rootCause(error);
  console.error([message, FIXES[code]].filter(Boolean).join('\n'));
  process.exit(1);
}

async function start(): Promise<void> {
  const server = await runServer(readConfig(process.env));
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0), fail);
    });
  }
  console.log(`Retail Loss Tracking is running at ${server.url}`);
  console.log(server.services.mailer.description);
}

if (process.argv[2] === 'start') await start().catch(fail);
else fail('Usage: retail-loss start');
