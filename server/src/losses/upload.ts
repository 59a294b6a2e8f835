import { Refusal } from '@retail-loss/domain/errors';
import { can } from '@retail-loss/domain/roles';
import { indexById } from '@retail-loss/domain/merges';
import { sentLossSchema, type Rejection, type SentLoss } from '@retail-loss/domain/schemas/loss';
import { sendDueAlerts } from '../alerts/dueAlerts';
import { incomingValues, isAnyOf, unnested } from '../db/batches';
import { inCompany } from '../db/scope';
import type { Tenant, WritingTenant } from '../http/tenant';
import { checked } from '../http/validation';
import { items } from '../items/table';
import { entries } from '../lists/table';
import { admit, isSameVersion, type References } from './judge';
import { losses, lossVersions, type LossRow, type LossVersionRow } from './table';

export interface Batch {
  sent: SentLoss[];
  rejected: Rejection[];
}

export interface Outcome {
  /** What the server now holds for each id that was acknowledged. */
  losses: LossRow[];
  rejected: Rejection[];
  /** Those of them that this batch added or replaced. */
  written: LossRow[];
}

function toRejection(row: unknown, error: unknown): Rejection {
  if (!(error instanceof Refusal)) throw error;
  const id = row instanceof Object && 'id' in row && typeof row.id === 'string' ? row.id : null;
  return { id, status: error.status, code: error.code, message: error.message };
}

/** Checks each row's form by itself, so that a bad one blocks no other. */
export function readBatch(rows: unknown[]): Batch {
  const batch: Batch = { sent: [], rejected: [] };
  for (const row of rows) {
    try {
      batch.sent.push(checked(sentLossSchema, row));
    } catch (error) {
      batch.rejected.push(toRejection(row, error));
    }
  }
  return batch;
}

async function loadReferences(tenant: Tenant, sent: SentLoss[]): Promise<References> {
  const itemIds = sent.map((loss) => loss.itemId);
  const entryIds = sent.flatMap((loss) => [loss.reasonId, loss.sectorId, loss.categoryId ?? []]);
  const knownItems = await tenant.tx
    .select({
      id: items.id,
      categoryId: items.categoryId,
      unit: items.unit,
      unitCost: items.unitCost,
    })
    .from(items)
    .where(inCompany(tenant, items, isAnyOf(items.id, itemIds)));
  const knownEntries = await tenant.tx
    .select({ id: entries.id, list: entries.list })
    .from(entries)
    .where(inCompany(tenant, entries, isAnyOf(entries.id, entryIds.flat())));
  return {
    items: indexById(knownItems),
    listOf: new Map(knownEntries.map(({ id, list }) => [id, list])),
  };
}

async function loadStored(
  tenant: Tenant,
  sent: SentLoss[],
): Promise<{ stored: Map<string, LossRow>; history: LossVersionRow[] }> {
  const ids = sent.map(({ id }) => id);
  const rows = await tenant.tx
    .select()
    .from(losses)
    .where(inCompany(tenant, losses, isAnyOf(losses.id, ids)));
  const stored = indexById(rows);
  if (stored.size === 0) return { stored, history: [] };
  const history = await tenant.tx
    .select()
    .from(lossVersions)
    .where(inCompany(tenant, lossVersions, isAnyOf(lossVersions.lossId, stored.keys())));
  return { stored, history };
}

/** A resend needs no further check, as long as the answer shows nothing of someone else's. */
function isResend(
  { role, userId }: Tenant,
  sent: SentLoss,
  current: LossRow,
  history: LossVersionRow[],
): boolean {
  const mayRead = can(role, 'seeAllLosses') || current.createdBy === userId;
  if (isSameVersion(sent, current)) return mayRead || current.changedBy === userId;
  return mayRead && history.some((old) => old.lossId === sent.id && isSameVersion(sent, old));
}

/** Judges the rows in order, as if each came alone, then writes all that changed at once. */
export async function storeBatch(tenant: WritingTenant, batch: Batch): Promise<Outcome> {
  const references = await loadReferences(tenant, batch.sent);
  const { stored, history } = await loadStored(tenant, batch.sent);
  const before = new Map(stored);
  const knownVersions = history.length;
  const acknowledged = new Map<string, LossRow>();
  const rejected = [...batch.rejected];

  const apply = (sent: SentLoss): LossRow => {
    const current = stored.get(sent.id);
    if (current && isResend(tenant, sent, current, history)) return current;
    const incoming = { ...admit(tenant, sent, current, references), seq: tenant.nextSeq() };
    if (!current) return incoming;
    const overruled = incoming.updatedAt <= current.updatedAt;
    history.push({ ...(overruled ? incoming : current), lossId: sent.id, overruled });
    return overruled ? current : incoming;
  };
  for (const sent of batch.sent) {
    try {
      const loss = apply(sent);
      stored.set(loss.id, loss);
      acknowledged.set(loss.id, loss);
    } catch (error) {
      rejected.push(toRejection(sent, error));
    }
  }

  const answered = [...acknowledged.values()];
  const written = answered.filter(({ seq }) => seq > tenant.company.lastSeq);
  if (written.length > 0) {
    await tenant.tx
      .insert(losses)
      .select(unnested(losses, written))
      .onConflictDoUpdate({ target: [losses.companyId, losses.id], set: incomingValues(losses) });
  }
  if (history.length > knownVersions) {
    await tenant.tx
      .insert(lossVersions)
      .select(unnested(lossVersions, history.slice(knownVersions)));
  }
  const replaced = written.flatMap(({ id }) => before.get(id) ?? []);
  await sendDueAlerts(tenant, { written, replaced });
  return { losses: answered, rejected, written };
}
