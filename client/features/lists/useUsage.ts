import type { EntryList } from '@retail-loss/domain/entryChoices';
import { recentSince, usageWithMerges, type Usage } from '@retail-loss/domain/entryUsage';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readUsage } from '@/db/entryUsage';
import { useLocalQuery } from '@/store/localQuery';
import { useSyncStatus } from '@/store/sync';
import { useCompany, useWorkspace } from '@/store/workspace';

export type UsageOf = (id: string) => Usage;

/** Each entry's use, merges included. Undefined until the device holds the whole history. */
export function useUsage(entries: EntryList | undefined): UsageOf | undefined {
  const since = recentSince(useWorkspace().clock.now(), useCompany().timeZone);
  const enabled = useSyncStatus(({ firstSync }) => firstSync === null);
  const own = useLocalQuery(
    ['entryUsage', since],
    ['losses', 'items'],
    (db) => readUsage(db, since),
    { enabled, placeholderData: keepPreviousData },
  ).data;
  return useMemo(
    () => (enabled && entries && own ? usageWithMerges(entries, own) : undefined),
    [enabled, entries, own],
  );
}
