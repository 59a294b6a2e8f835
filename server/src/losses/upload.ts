import { setImmediate } from 'node:timers/promises';
import { updateGoals, watchGoals } from '../alerts/dueAlerts';
import { incomingValues, unnested } from '../db/batches';
import { together } from '../db/database';
import type { WritingTenant } from '../http/tenant';
import { judgeBatch, readBatch, type Verdict } from './batch';
import { loadReferences, loadStored, readIds } from './known';
import { losses, lossVersions } from './table';

async function writeLosses(tenant: WritingTenant, verdict: Verdict): Promise<void> {
  const { written, replaced, newHistory } = verdict;
  if (written.length > 0) {
    const insert = tenant.tx.insert(losses).select(unnested(losses, written));
    // Under the company's lock a loss that was new stays new, and a plain insert is quicker.
    await (replaced.length === 0
      ? insert
      : insert.onConflictDoUpdate({
          target: [losses.companyId, losses.id],
          set: incomingValues(losses),
        }));
  }
  if (newHistory.length > 0) {
    await tenant.tx.insert(lossVersions).select(unnested(lossVersions, newHistory));
  }
}

/** Stores what is admitted of a batch, and gives what `answer` makes of the verdict. */
export async function storeBatch<Answer>(
  tenant: WritingTenant,
  rows: unknown[],
  answer: (verdict: Verdict) => Answer,
): Promise<Answer> {
  const ids = readIds(rows);
  const [goals, references, stored, batch] = await together(
    watchGoals(tenant),
    loadReferences(tenant, ids),
    loadStored(tenant, ids),
    setImmediate(rows).then(readBatch),
  );
  const verdict = judgeBatch(tenant, batch, references, stored);
  // The insert takes as long as all the rest, so the rest is done once it is on its way.
  const [answered] = await together(
    setImmediate(verdict).then(answer),
    setImmediate().then(() => updateGoals(tenant, goals, verdict)),
    writeLosses(tenant, verdict),
  );
  return answered;
}
