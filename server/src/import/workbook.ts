import { Refusal } from '@retail-loss/domain/errors';
import { LIMITS } from '@retail-loss/domain/limits';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { Worker } from 'node:worker_threads';
import { Parse, type Entry } from 'unzipper-esm';
import { rootCause } from '../failures';
import type { Sheet, SheetRow } from './cells';

/** Room for the largest import. A sheet that spreads a few cells over millions needs more. */
const WORKER_MEGABYTES = 512;

export interface Workbook {
  sheets: Sheet[];
  close: () => Promise<unknown>;
}

type SizedEntry = Entry & { vars: { uncompressedSize: number } };

/** Unpacks without keeping anything, since the sizes that an archive states may be false. */
async function refuseOversized(bytes: Buffer): Promise<void> {
  let [stated, unpacked] = [0, 0];
  const measure = async (entry: SizedEntry): Promise<void> => {
    stated += entry.vars.uncompressedSize;
    if (stated > LIMITS.importUnpackedBytes) throw new Refusal('import_too_large');
    for await (const chunk of entry as AsyncIterable<Buffer>) {
      unpacked += chunk.length;
      if (unpacked > LIMITS.importUnpackedBytes) throw new Refusal('import_too_large');
    }
  };
  let last = Promise.resolve();
  await new Promise((resolve, reject) => {
    Readable.from([bytes])
      .pipe(Parse())
      .on('entry', (entry: SizedEntry) => void (last = measure(entry)).catch(reject))
      .on('error', reject)
      .on('finish', resolve);
  });
  // The archive has finished once it is read, which can be before its last file is unpacked.
  await last;
}

function refuse(error: unknown): never {
  if (error instanceof Refusal) throw error;
  const { code } = rootCause(error);
  if (code === 'MODULE_NOT_FOUND' || code === 'ERR_MODULE_NOT_FOUND') throw error;
  throw new Refusal(code === 'ERR_WORKER_OUT_OF_MEMORY' ? 'import_too_large' : 'import_unreadable');
}

/** Reads an XLSX in a thread of its own, which bounds its memory and leaves the server free. */
export async function openWorkbook(bytes: Buffer): Promise<Workbook> {
  await refuseOversized(bytes).catch(refuse);
  const worker = new Worker(new URL('./workbookWorker.js', import.meta.url), {
    workerData: bytes,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: WORKER_MEGABYTES },
  });
  const reply = async <Message>(): Promise<Message> =>
    (await once(worker, 'message').catch(refuse))[0] as Message;

  async function* rowsOf(sheet: number, size: number): AsyncGenerator<SheetRow> {
    for (let start = 0; start < size;) {
      worker.postMessage({ sheet, start });
      const rows = await reply<SheetRow[]>();
      start += rows.length;
      yield* rows;
    }
  }

  const sheets = await reply<{ name: string; size: number }[]>();
  return {
    sheets: sheets.map(({ name, size }, index) => ({ name, rows: () => rowsOf(index, size) })),
    close: () => worker.terminate(),
  };
}
