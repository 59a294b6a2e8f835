import { once } from 'node:events';
import { chmodSync, rmSync } from 'node:fs';
import { connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Host } from '../services';
import { explain } from './explain';
import { perform, type Report, type Task } from './tasks';

// Only one process may open the embedded database, so commands hand their task to the server.
// It is a socket and not a route, which a proxy would make public.
const SOCKET = 'tasks.socket';

/** A socket's path holds about 100 bytes, so it is named from inside its folder. */
function atSocket<Result>(dataDir: string, use: (path: string) => Result): Result {
  if (process.platform === 'win32') return use(join('\\\\?\\pipe', dataDir, SOCKET));
  const before = process.cwd();
  process.chdir(dataDir);
  try {
    return use(`./${SOCKET}`);
  } finally {
    process.chdir(before);
  }
}

async function answer(host: Host, socket: Socket): Promise<Report> {
  const [line] = (await once(socket.setEncoding('utf8'), 'data')) as [string];
  return perform(host, JSON.parse(line) as Task);
}

/** Call it while holding the folder's lock. Gives the function that stops listening. */
export async function listenForTasks(host: Host): Promise<() => Promise<void>> {
  const path = join(host.config.DATA_DIR, SOCKET);
  const server = createServer((socket) => {
    void answer(
      host,
      socket.on('error', () => undefined),
    )
      .catch((error: unknown) => ({ failure: explain(error) }))
      .then((report) => socket.end(JSON.stringify(report)));
  });
  // A server that was killed leaves its socket behind.
  rmSync(path, { force: true });
  await once(
    atSocket(host.config.DATA_DIR, (name) => server.listen(name)),
    'listening',
  );
  if (process.platform !== 'win32') chmodSync(path, 0o600);
  return async () => {
    await once(
      atSocket(host.config.DATA_DIR, () => server.close()),
      'close',
    );
  };
}

export async function handToServer(dataDir: string, task: Task): Promise<Report> {
  const socket = atSocket(dataDir, (name) => connect(name));
  await once(socket, 'connect').catch(() => {
    throw new Error(`A server or command that is using ${dataDir} does not answer yet. Try again.`);
  });
  socket.write(JSON.stringify(task));
  const reply = await text(socket);
  if (!reply) throw new Error('The server stopped before it had finished. Try again.');
  return JSON.parse(reply) as Report;
}
