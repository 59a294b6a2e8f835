import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup } from '@/components/Rows';
import { Section } from '@/components/Section';
import { searchItems } from '@/db/itemSearch';
import { useEntries } from '@/features/lists/useEntries';
import { useLocalQuery } from '@/store/localQuery';
import { useSyncStatus } from '@/store/sync';

/** What a company still lacks before its first loss. Each step goes once it is done. */
export function FirstSteps(): ReactElement | null {
  const { t } = useTranslation();
  const synced = useSyncStatus(({ lastSyncedAt }) => lastSyncedAt !== null);
  const lacksSectors = useEntries('sectors').data?.all.length === 0;
  const anItem = useLocalQuery(['anItem'], ['items'], (db) => searchItems(db, '', { limit: 1 }));
  const lacksItems = anItem.data?.length === 0;
  const steps = (
    [
      { step: 'lists', icon: 'layers', page: '/setup/starter', due: lacksSectors },
      { step: 'items', icon: 'package', page: '/setup/items', due: lacksItems },
      { step: 'import', icon: 'upload', page: '/setup/items/import', due: lacksItems },
    ] as const
  ).filter(({ due }) => due);
  if (!synced || steps.length === 0) return null;
  return (
    <Section title={t('home.steps.title')}>
      <RowGroup>
        {steps.map(({ step, icon, page }) => (
          <LinkRow
            key={step}
            icon={icon}
            title={t(`home.steps.${step}.title`)}
            description={t(`home.steps.${step}.text`)}
            onPress={() => router.push(page)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
