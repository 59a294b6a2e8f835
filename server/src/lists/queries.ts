import { colorAt } from '@retail-loss/domain/entryColors';
import { Refusal } from '@retail-loss/domain/errors';
import { LIMITS } from '@retail-loss/domain/limits';
import { nameKey } from '@retail-loss/domain/names';
import {
  entrySchema,
  type EntryChange,
  type ListName,
  type NewEntry,
} from '@retail-loss/domain/schemas/entry';
import { count, eq, isNull, max, ne, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isAnyOf } from '../db/batches';
import { onlyRow } from '../db/database';
import { inCompany, type Scope, type WriteScope } from '../db/scope';
import { found } from '../http/api';
import { entries, type EntryRow } from './table';

export const UNKNOWN_ENTRY = {
  categories: 'unknown_category',
  reasons: 'unknown_reason',
  sectors: 'unknown_sector',
} as const;

const LAST_POSITION = 2 ** 31 - 1;

function inList(scope: Scope, list: ListName, ...conditions: SQL[]): SQL | undefined {
  return inCompany(scope, entries, eq(entries.list, list), ...conditions);
}

export async function loadEntry(scope: Scope, list: ListName, id: string): Promise<EntryRow> {
  return found(
    await scope.tx
      .select()
      .from(entries)
      .where(inList(scope, list, eq(entries.id, id))),
  );
}

/** Refuses ids that are not in the list. Archived and merged entries are in it. */
export async function requireEntries(scope: Scope, list: ListName, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const known = await scope.tx.$count(entries, inList(scope, list, isAnyOf(entries.id, ids)));
  if (known < new Set(ids).size) throw new Refusal(UNKNOWN_ENTRY[list]);
}

async function refuseTwin(scope: Scope, list: ListName, id: string, name: string): Promise<void> {
  const [twin] = await scope.tx
    .select()
    .from(entries)
    .where(inList(scope, list, eq(entries.nameKey, nameKey(name)), ne(entries.id, id)));
  if (twin) throw new Refusal('duplicate_name', { details: { twin: entrySchema.parse(twin) } });
}

function sectorsNamedBy({ sectorIds = [], usualSectorId }: EntryChange): string[] {
  return usualSectorId ? [...sectorIds, usualSectorId] : sectorIds;
}

export async function createEntry(
  scope: WriteScope,
  list: ListName,
  { id = randomUUID(), ...fields }: NewEntry,
): Promise<EntryRow> {
  const { tx } = scope;
  const [earlier] = await tx
    .select()
    .from(entries)
    .where(inCompany(scope, entries, eq(entries.id, id)));
  if (earlier?.list === list) return earlier;
  if (earlier) throw new Refusal('invalid_input', { message: 'id: Another list uses this id.' });

  await refuseTwin(scope, list, id, fields.name);
  await requireEntries(scope, 'sectors', sectorsNamedBy(fields));
  const { size, last } = onlyRow(
    await tx
      .select({ size: count(), last: max(entries.sortOrder) })
      .from(entries)
      .where(inList(scope, list)),
  );
  if (size >= LIMITS.entriesPerList) throw new Refusal('list_full');

  const entry = {
    ...fields,
    companyId: scope.company.id,
    id,
    seq: scope.nextSeq(),
    list,
    nameKey: nameKey(fields.name),
    color: fields.color ?? colorAt(size),
    sortOrder: Math.min((last ?? -1) + 1, LAST_POSITION),
  };
  return onlyRow(await tx.insert(entries).values(entry).returning());
}

/** A loss needs a reason and a sector, so those lists always keep one to choose. */
async function refuseLastActive(scope: Scope, { list, id }: EntryRow): Promise<void> {
  if (list === 'categories') return;
  const others = await scope.tx.$count(
    entries,
    inList(
      scope,
      list,
      ne(entries.id, id),
      eq(entries.archived, false),
      isNull(entries.mergedInto),
    ),
  );
  if (others === 0) throw new Refusal('last_entry');
}

export async function changeEntry(
  scope: WriteScope,
  entry: EntryRow,
  { version = entry.version, ...change }: EntryChange,
): Promise<EntryRow> {
  // Before the version is compared, so that a request whose reply was lost can be repeated.
  if (isDeepStrictEqual({ ...entry, ...change }, entry)) return entry;
  if (version !== entry.version) {
    throw new Refusal('stale_edit', { details: { current: entrySchema.parse(entry) } });
  }
  if (change.name) await refuseTwin(scope, entry.list, entry.id, change.name);
  if (change.archived && !entry.archived) await refuseLastActive(scope, entry);
  await requireEntries(scope, 'sectors', sectorsNamedBy(change));

  return onlyRow(
    await scope.tx
      .update(entries)
      .set({
        ...change,
        nameKey: nameKey(change.name ?? entry.name),
        version: entry.version + 1,
        seq: scope.nextSeq(),
      })
      .where(inCompany(scope, entries, eq(entries.id, entry.id)))
      .returning(),
  );
}
