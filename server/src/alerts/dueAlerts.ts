import { sumMoney } from '@retail-loss/domain/amounts';
import { toIso } from '@retail-loss/domain/durations';
import { dueAlert, isInForce } from '@retail-loss/domain/goals';
import { idsCountedUnder } from '@retail-loss/domain/merges';
import { monthKey, periodAt } from '@retail-loss/domain/periods';
import { rolesWith } from '@retail-loss/domain/roles';
import { eq, inArray } from 'drizzle-orm';
import { inCompany, type Scope, type WriteScope } from '../db/scope';
import { listGoals, loadCategoryMerges, updateGoal } from '../goals/queries';
import { members } from '../members/table';
import { localPush } from '../push/localPush';
import { updateMonthTotals, type LossChanges } from './monthTotals';

async function loadRecipients(scope: Scope): Promise<string[]> {
  const receives = inArray(members.role, [...rolesWith('receiveAlerts')]);
  const rows = await scope.tx
    .select({ userId: members.userId })
    .from(members)
    .where(inCompany(scope, members, eq(members.status, 'active'), receives));
  return rows.flatMap(({ userId }) => userId ?? []);
}

/** Runs after each upload, under the company's lock, so that racing uploads alert only once. */
export async function sendDueAlerts(scope: WriteScope, changes: LossChanges): Promise<void> {
  const { now, company } = scope;
  const goals = (await listGoals(scope)).filter(isInForce);
  const merges = goals.length > 0 ? await loadCategoryMerges(scope) : new Map<string, never>();
  const watched = goals.map((goal) => ({ goal, ids: idsCountedUnder(goal.categoryId, merges) }));
  const totals = await updateMonthTotals(
    scope,
    periodAt('month', now, company.timeZone),
    watched.flatMap(({ ids }) => ids),
    changes,
  );

  const month = monthKey(now, company.timeZone);
  let recipients: string[] | undefined;
  for (const { goal, ids } of watched) {
    const total = sumMoney(ids.flatMap((id) => totals.get(id) ?? []));
    const level = dueAlert(goal, total, month);
    if (level) {
      const { id: goalId, categoryId, monthlyMax } = goal;
      const alert = { goalId, categoryId, level, month, total, monthlyMax, createdAt: toIso(now) };
      await localPush(scope).send((recipients ??= await loadRecipients(scope)), alert);
    }
    const outdated = goal.lastAlertLevel !== 'none' && goal.alertMonth !== month;
    if (level || outdated) {
      await updateGoal(scope, goal, { lastAlertLevel: level ?? 'none', alertMonth: month });
    }
  }
}
