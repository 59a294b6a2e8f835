import { survivorOf, type Mergeable } from './merges';
import type { Goal } from './schemas/goal';

export type MergedGoal = Pick<Goal, 'id' | 'categoryId' | 'suspendedBy'>;

/** The goals in force for these unmerged categories, in the categories' order. */
export function goalsInForce<Row extends MergedGoal>(
  categoryIds: readonly string[],
  goals: readonly Row[],
  categories: ReadonlyMap<string, Mergeable>,
): Row[] {
  const inForce = new Map(
    goals
      .filter((goal) => goal.suspendedBy === null)
      .map((goal) => [survivorOf(goal.categoryId, categories)?.id, goal]),
  );
  return categoryIds.flatMap((id) => inForce.get(id) ?? []);
}

/**
 * The goal that merging `sourceId` into the unmerged `targetId` suspends, when both have one.
 * `categories` is the list before the merge. The target's goal stays unless `keepGoal` says not.
 */
export function goalSuspendedByMerge(
  { sourceId, targetId, keepGoal }: { sourceId: string; targetId: string; keepGoal?: string },
  goals: readonly MergedGoal[],
  categories: ReadonlyMap<string, Mergeable>,
): MergedGoal | undefined {
  const [ofSource, ofTarget] = goalsInForce([sourceId, targetId], goals, categories);
  if (!ofSource || !ofTarget) return undefined;
  return { ...(ofSource.id === keepGoal ? ofTarget : ofSource), suspendedBy: sourceId };
}

/**
 * The goals that change when `sourceId` leaves `targetId`; `categories` is the list after that.
 * Merges can be undone in any order, so each side is settled afresh: it gets one goal in force,
 * and the others wait on a merge that still holds.
 */
export function goalsChangedByUnmerge(
  { sourceId, targetId }: { sourceId: string; targetId: string },
  goals: readonly MergedGoal[],
  categories: ReadonlyMap<string, Mergeable>,
): MergedGoal[] {
  const under = (id: string): string | undefined => survivorOf(id, categories)?.id;
  const hadOneInForce = goalsInForce([sourceId, targetId], goals, categories).length > 0;

  return [sourceId, targetId].flatMap((side) => {
    const own = goals.filter((goal) => under(goal.categoryId) === side);
    const holds = (merged: string): boolean => merged !== side && under(merged) === side;
    const released = own.filter((goal) => goal.suspendedBy && !holds(goal.suspendedBy));
    const kept =
      own.find((goal) => goal.suspendedBy === null) ??
      released.find((goal) => goal.suspendedBy === sourceId) ??
      released[0] ??
      (hadOneInForce ? (own.find((goal) => goal.categoryId === side) ?? own[0]) : undefined);
    if (!kept) return [];
    const waiting = released
      .filter((goal) => goal !== kept)
      .map((goal) => ({
        ...goal,
        suspendedBy: goal.categoryId === side ? kept.categoryId : goal.categoryId,
      }));
    return kept.suspendedBy ? [{ ...kept, suspendedBy: null }, ...waiting] : waiting;
  });
}
