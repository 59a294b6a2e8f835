import type { Language } from '@retail-loss/domain/languages';
import { nameKey } from '@retail-loss/domain/names';
import { eq } from 'drizzle-orm';
import { isAnyOf } from '../db/batches';
import { inCompany, type Scope, type WriteScope } from '../db/scope';
import { createEntry } from '../lists/queries';
import { entries } from '../lists/table';

export const UNCATEGORISED: Record<Language, string> = {
  en: 'Uncategorised',
  'pt-BR': 'Sem categoria',
};

/** In whichever language it was created, so that a mixed team shares one. */
export async function findUncategorised(scope: Scope): Promise<string | undefined> {
  const named = isAnyOf(entries.nameKey, Object.values(UNCATEGORISED).map(nameKey));
  const [category] = await scope.tx
    .select({ id: entries.id })
    .from(entries)
    .where(inCompany(scope, entries, eq(entries.list, 'categories'), named))
    .orderBy(entries.sortOrder);
  return category?.id;
}

export async function uncategorisedId(scope: WriteScope, language: Language): Promise<string> {
  return (
    (await findUncategorised(scope)) ??
    (await createEntry(scope, 'categories', { name: UNCATEGORISED[language] })).id
  );
}
