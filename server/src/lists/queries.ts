import { inListOrder } from '@retail-loss/domain/entryChoices';
import { colorAt } from '@retail-loss/domain/entryColors';
import { Refusal } from '@retail-loss/domain/errors';
import { LIMITS } from '@retail-loss/domain/limits';
import type { Mergeable } from '@retail-loss/domain/merges';
import { nameKey } from '@retail-loss/domain/names';
import {
  entrySchema,
  type EntryFields,
  type ListName,
  type NewEntry,
} from '@retail-loss/domain/schemas/entry';
import { count, eq, isNotNull, max, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { incomingValues, isAnyOf, unnested } from '../db/batches';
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

export function inList(scope: Scope, list: ListName, ...conditions: SQL[]): SQL | undefined {
  return inCompany(scope, entries, eq(entries.list, list), ...conditions);
}

export function selectEntries(
  scope: Scope,
  list: ListName,
  ...conditions: SQL[]
): Promise<EntryRow[]> {
  return scope.tx
    .select()
    .from(entries)
    .where(inList(scope, list, ...conditions));
}

export async function loadEntry(scope: Scope, list: ListName, id: string): Promise<EntryRow> {
  return found(await selectEntries(scope, list, eq(entries.id, id)));
}

/** The entries with these ids, or a 404 if one is missing. */
export async function loadEntries(
  scope: Scope,
  list: ListName,
  ids: string[],
): Promise<EntryRow[]> {
  const rows = await selectEntries(scope, list, isAnyOf(entries.id, ids));
  if (rows.length < new Set(ids).size) throw new Refusal('not_found');
  return inListOrder(rows);
}

/** Refuses ids that are not in the list. Archived and merged entries are in it. */
export async function requireEntries(scope: Scope, list: ListName, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const known = await scope.tx.$count(entries, inList(scope, list, isAnyOf(entries.id, ids)));
  if (known < new Set(ids).size) throw new Refusal(UNKNOWN_ENTRY[list]);
}

/** Only the entries that take part in a merge, since uploads read this each time. */
export async function loadMerges(scope: Scope, list: ListName): Promise<Map<string, Mergeable>> {
  const merged = await scope.tx
    .select({ id: entries.id, mergedInto: entries.mergedInto })
    .from(entries)
    .where(inList(scope, list, isNotNull(entries.mergedInto)));
  const involved = new Map<string, Mergeable>();
  for (const { mergedInto: id } of merged) if (id) involved.set(id, { id, mergedInto: null });
  for (const entry of merged) involved.set(entry.id, entry);
  return involved;
}

/** Writes new or changed entries in one statement, and numbers them for the next pull. */
export async function saveEntries(
  scope: WriteScope,
  changed: readonly Omit<EntryRow, 'seq' | 'nameKey'>[],
): Promise<EntryRow[]> {
  const rows = changed.map((row) => ({ ...row, nameKey: nameKey(row.name), seq: scope.nextSeq() }));
  if (rows.length === 0) return rows;
  await scope.tx
    .insert(entries)
    .select(unnested(entries, rows))
    .onConflictDoUpdate({ target: [entries.companyId, entries.id], set: incomingValues(entries) });
  return rows;
}

export async function refuseTwin(
  scope: Scope,
  list: ListName,
  { id, name }: { id: string; name: string },
): Promise<void> {
  const [twin] = await selectEntries(scope, list, eq(entries.nameKey, nameKey(name)));
  if (twin && twin.id !== id) {
    throw new Refusal('duplicate_name', { details: { twin: entrySchema.parse(twin) } });
  }
}

/** Only a reason is limited to sectors and only a category has a usual one, all of this company. */
export async function checkSectors(
  scope: Scope,
  list: ListName,
  drafts: readonly Partial<EntryFields>[],
): Promise<void> {
  const limits = drafts.flatMap(({ sectorIds }) => sectorIds ?? []);
  const usual = drafts.flatMap(({ usualSectorId }) => usualSectorId ?? []);
  if (limits.length > 0 && list !== 'reasons') {
    throw new Refusal('invalid_input', { message: 'sectorIds: Only a reason has these.' });
  }
  if (usual.length > 0 && list !== 'categories') {
    throw new Refusal('invalid_input', { message: 'usualSectorId: Only a category has one.' });
  }
  await requireEntries(scope, 'sectors', [...limits, ...usual]);
}

/** Puts entries with free names at the end of the list. */
async function append(
  scope: WriteScope,
  list: ListName,
  drafts: readonly NewEntry[],
): Promise<EntryRow[]> {
  await checkSectors(scope, list, drafts);
  const { size, last } = onlyRow(
    await scope.tx
      .select({ size: count(), last: max(entries.sortOrder) })
      .from(entries)
      .where(inList(scope, list)),
  );
  if (size + drafts.length > LIMITS.entriesPerList) throw new Refusal('list_full');
  return saveEntries(
    scope,
    drafts.map((draft, index) => ({
      companyId: scope.company.id,
      id: draft.id ?? randomUUID(),
      list,
      name: draft.name,
      color: draft.color ?? colorAt(size + index),
      sortOrder: Math.min((last ?? -1) + 1 + index, LAST_POSITION),
      archived: false,
      mergedInto: null,
      sectorIds: draft.sectorIds ?? [],
      usualSectorId: draft.usualSectorId ?? null,
      version: 1,
    })),
  );
}

export async function createEntry(
  scope: WriteScope,
  list: ListName,
  { id = randomUUID(), ...fields }: NewEntry,
): Promise<EntryRow> {
  const [earlier] = await scope.tx
    .select()
    .from(entries)
    .where(inCompany(scope, entries, eq(entries.id, id)));
  if (earlier?.list === list) return earlier;
  if (earlier) throw new Refusal('invalid_input', { message: 'id: Another list uses this id.' });
  await refuseTwin(scope, list, { id, name: fields.name });
  return onlyRow(await append(scope, list, [{ ...fields, id }]));
}

/** Adds the names that the list lacks, all or none, and leaves the entries that it has as they are. */
export async function createEntries(
  scope: WriteScope,
  list: ListName,
  drafts: readonly NewEntry[],
): Promise<{ created: EntryRow[]; existing: EntryRow[] }> {
  const byKey = new Map<string, NewEntry>();
  for (const draft of drafts) {
    const key = nameKey(draft.name);
    if (!byKey.has(key)) byKey.set(key, draft);
  }
  const existing = await selectEntries(scope, list, isAnyOf(entries.nameKey, byKey.keys()));
  for (const entry of existing) byKey.delete(entry.nameKey);
  return { created: await append(scope, list, [...byKey.values()]), existing };
}
