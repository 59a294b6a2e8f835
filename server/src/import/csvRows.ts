import { Refusal } from '@retail-loss/domain/errors';
import { CsvError, parse, type Info } from 'csv-parse';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { isBlank, type SheetRow } from './cells';

export const SEPARATORS = [',', ';', '\t', '|'];

const CHUNK_BYTES = 16 * 1024;
const MAX_COLUMNS = 2000;
const MAX_ROW_BYTES = 1024 * 1024;
/** A sheet's full height: Excel may save that many rows of bare separators. */
const MAX_RECORDS = 1_048_576;

async function* chunksOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await setImmediate();
  }
}

/** The rows of UTF-8 text that hold something, parsed a piece at a time between other requests. */
export async function* csvRows(utf8: Buffer, separator: string): AsyncGenerator<SheetRow> {
  const parser = parse({
    delimiter: separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    ignore_last_delimiters: MAX_COLUMNS,
    max_record_size: MAX_ROW_BYTES,
    info: true,
  });
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    chunksOf(utf8),
  ).pipe(parser);
  try {
    for await (const { record: cells, info } of records) {
      if (info.records > MAX_RECORDS) throw new Refusal('import_too_large');
      if (!cells.every(isBlank)) yield { row: info.records + info.empty_lines, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = parser.info.records + parser.info.empty_lines + 1;
    throw new Refusal('import_malformed', {
      message: `Row ${row} opens a quote that is never closed, or is over 1 MB long.`,
      details: { row },
    });
  }
}
