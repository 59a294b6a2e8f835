import { csvLines, toCsv, type CsvCell } from '@retail-loss/domain/csv';
import { trimZeros } from '@retail-loss/domain/formatting';
import type { Language } from '@retail-loss/domain/languages';
import { clockTime, dayKey } from '@retail-loss/domain/periods';
import type { TFunction } from 'i18next';
import type { LocalDb } from '@/db/localDb';
import { listLosses, type ListedLoss } from '@/db/lossList';
import { scopeOf, type LossFilters, type Viewer } from './lossFilters';
import type { LossNames } from './useLossNames';

/** Small enough that a Save never waits long for the database. */
const ROWS_PER_READ = 1000;

const FIELDS = [
  'category',
  'reason',
  'sector',
  'quantity',
  'unit',
  'unitCost',
  'value',
  'operator',
  'note',
] as const;

interface Wording {
  t: TFunction;
  language: Language;
  namesOf: (loss: ListedLoss) => LossNames;
}

function headerOf(t: TFunction): string[] {
  return [
    t('common.fields.date'),
    t('common.fields.time'),
    t('common.fields.item'),
    t('losses.sku'),
    ...FIELDS.map((field) => t(`common.fields.${field}`)),
  ];
}

function cellsOf(loss: ListedLoss, names: LossNames, timeZone: string): CsvCell[] {
  const at = Date.parse(loss.occurredAt);
  return [
    dayKey(at, timeZone),
    clockTime(at, timeZone),
    loss.itemName,
    loss.sku,
    names.category?.name ?? null,
    names.reason?.name ?? null,
    names.sector?.name ?? null,
    { decimal: trimZeros(loss.quantity) },
    loss.unit,
    { decimal: loss.unitCost },
    { decimal: loss.value },
    names.operator,
    loss.note,
  ];
}

/** A row for each filtered loss that counts in the totals, newest first. */
export async function lossCsv(
  local: LocalDb,
  filters: LossFilters,
  viewer: Viewer,
  { t, language, namesOf }: Wording,
): Promise<string> {
  const scope = await local.read((db) => scopeOf(db, filters, viewer));
  const parts = [toCsv([headerOf(t)], language)];
  let page: ListedLoss[] = [];
  do {
    const after = page.at(-1);
    page = await local.read((db) => listLosses(db, scope, ROWS_PER_READ, after));
    const rows = page
      .filter(({ counted }) => counted)
      .map((loss) => cellsOf(loss, namesOf(loss), viewer.timeZone));
    parts.push(csvLines(rows, language));
  } while (page.length === ROWS_PER_READ);
  return parts.join('');
}
