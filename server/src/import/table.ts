import { Refusal } from '@retail-loss/domain/errors';
import { LIMITS } from '@retail-loss/domain/limits';
import {
  IMPORT_FIELDS,
  type ImportColumns,
  type ImportField,
} from '@retail-loss/domain/schemas/itemImport';
import { isBlank, textOf, type Cell, type SheetRow } from './cells';
import { findLayout, requireColumns, type Layout } from './layout';
import { openSheets } from './sheets';
import { variantNamer } from './variants';

/** One item's row: the cells of the mapped columns that hold something. */
export interface Line {
  row: number;
  cells: Partial<Record<ImportField, Cell>>;
  /** A stray separator or quote has moved its cells. */
  broken: boolean;
}

type Sheet = () => AsyncGenerator<SheetRow>;

const HEAD_ROWS = 200;

async function headOf(sheet: Sheet): Promise<SheetRow[]> {
  const head: SheetRow[] = [];
  for await (const row of sheet()) if (head.push(row) === HEAD_ROWS) break;
  return head;
}

/** The sheet, or the separator, under which the file looks most like a catalogue. */
async function chooseSheet(
  sheets: Sheet[],
  chosen: ImportColumns,
): Promise<{ sheet: Sheet; layout: Layout }> {
  let best: { sheet: Sheet; layout: Layout } | undefined;
  let failure: unknown;
  for (const sheet of sheets) {
    const head = await headOf(sheet).catch((error: unknown) => void (failure ??= error));
    if (!head?.length) continue;
    const layout = findLayout(head, chosen);
    if (!best || layout.score > best.layout.score) best = { sheet, layout };
  }
  if (failure instanceof Error && (!best || best.layout.headers.length === 1)) throw failure;
  if (!best) throw new Refusal('import_empty');
  return best;
}

/** A quote that a later row closes makes one cell of all the lines between. */
function swallowsRows(cell: Cell): boolean {
  return typeof cell === 'string' && /[,;\t|].*[\r\n]/.test(cell.slice(0, LIMITS.nameLength));
}

async function readLines(sheet: Sheet, layout: Layout): Promise<Line[]> {
  const { headerRow, headers, fields } = layout;
  const nameVariant = variantNamer(layout);
  const isHeader = (cells: Line['cells']): boolean =>
    IMPORT_FIELDS.every(
      (field) => !cells[field] || cells[field] === headers[fields[field] ?? -1]?.header,
    );
  const lines: Line[] = [];
  let count = 0;
  for await (const { row, cells: all } of sheet()) {
    if (row <= headerRow) continue;
    if ((count += 1) > LIMITS.importRows) throw new Refusal('import_too_large');
    const cells: Line['cells'] = {};
    let broken = !all.slice(headers.length).every(isBlank);
    for (const field of IMPORT_FIELDS) {
      const cell = all[fields[field] ?? -1] ?? '';
      const text = textOf(cell);
      if (text) cells[field] = typeof cell === 'string' ? text : cell;
      broken ||= swallowsRows(cell);
    }
    // Also skips a row with nothing of ours in it, such as a product's second image.
    if (!isHeader(cells)) lines.push({ row, cells: nameVariant(cells, all), broken });
  }
  return lines;
}

export async function readTable(
  bytes: Buffer,
  chosen: ImportColumns,
): Promise<{ layout: Layout; lines: Line[] }> {
  const { sheets, close } = await openSheets(bytes);
  try {
    const { sheet, layout } = await chooseSheet(sheets, chosen);
    if (layout.headers.every(({ example }) => !example)) throw new Refusal('import_empty');
    requireColumns(layout, chosen);
    const lines = await readLines(sheet, layout);
    if (lines.length === 0) throw new Refusal('import_empty');
    return { layout, lines };
  } finally {
    await close();
  }
}
