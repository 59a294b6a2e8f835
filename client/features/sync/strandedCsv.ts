import { toCsv } from '@retail-loss/domain/csv';
import { trimZeros } from '@retail-loss/domain/formatting';
import type { TFunction } from 'i18next';
import type { Format } from '@/components/useFormat';
import { getItems } from '@/db/items';
import type { Db } from '@/db/localDb';
import { listMembers } from '@/db/members';
import { listStranded } from '@/db/recovery';
import { entries } from '@/db/schema';

const COLUMNS = [
  'date',
  'item',
  'category',
  'reason',
  'sector',
  'quantity',
  'unit',
  'value',
  'operator',
  'note',
] as const;

/** The losses that a restored server lacks, with enough detail to record them again. */
export async function strandedCsv(db: Db, t: TFunction, format: Format): Promise<string> {
  const stranded = await listStranded(db);
  const items = await getItems(
    db,
    stranded.map(({ itemId }) => itemId),
  );
  const names = new Map<string | null, string | null>([
    ...[...items, ...(await db.select().from(entries))].map(({ id, name }) => [id, name] as const),
    ...(await listMembers(db)).map(({ userId, name, email }) => [userId, name ?? email] as const),
  ]);
  const header = [
    ...COLUMNS.map((field) => t(`common.fields.${field}`)),
    t('sync.stranded.deleted'),
  ];
  const rows = stranded.map((loss) => [
    format.date(loss.occurredAt, 'dateTime'),
    ...[loss.itemId, loss.categoryId, loss.reasonId, loss.sectorId].map(
      (id) => names.get(id) ?? id,
    ),
    { decimal: trimZeros(loss.quantity) },
    loss.unit,
    { decimal: loss.value },
    names.get(loss.createdBy) ?? t('common.formerMember'),
    loss.note,
    loss.deleted ? t('sync.stranded.deleted') : null,
  ]);
  return toCsv([header, ...rows], format.language);
}
