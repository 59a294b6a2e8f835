import {
  defaultReason,
  defaultSector,
  reasonsOffered,
  type EntryList,
} from '@retail-loss/domain/entryChoices';
import type { Entry } from '@retail-loss/domain/schemas/entry';
import { useMemo } from 'react';
import { lastChoice, type LastChoice } from '@/db/hints';
import { useEntries } from '@/features/lists/useEntries';
import { useLocalQuery } from '@/store/localQuery';

/** Null leaves the choice to its default. */
export interface ChosenIds {
  reasonId: string | null;
  sectorId: string | null;
}

export interface Choice {
  list: EntryList;
  offered: Entry[];
  chosen: Entry | undefined;
}

export interface Choices {
  reasons: Choice;
  sectors: Choice;
}

/**
 * The reason and sector that a form stands at, or null while the lists load. A loss that is being
 * edited keeps its `saved` entries, even when they are archived.
 */
export function useChoices(
  { reasonId, sectorId }: ChosenIds,
  categoryId?: string,
  saved?: LastChoice | null,
): Choices | null {
  const reasons = useEntries('reasons').data;
  const sectors = useEntries('sectors').data;
  const categories = useEntries('categories').data;
  const last = useLocalQuery(['lastChoice'], ['hints'], lastChoice).data;

  return useMemo(() => {
    if (!reasons || !sectors || !categories || last === undefined) return null;
    const category = categoryId ? categories.survivor(categoryId) : undefined;
    const sector =
      sectorId === saved?.sectorId
        ? sectors.survivor(sectorId)
        : defaultSector(sectors, sectorId ?? last?.sectorId, category);
    const offered = reasonsOffered(reasons, sectors, sector?.id);
    const reason =
      reasonId === saved?.reasonId
        ? reasons.survivor(reasonId)
        : defaultReason(reasons, reasonId ?? last?.reasonId, offered);
    return {
      reasons: { list: reasons, offered, chosen: reason },
      sectors: { list: sectors, offered: sectors.active, chosen: sector },
    };
  }, [reasons, sectors, categories, last, reasonId, sectorId, categoryId, saved]);
}
