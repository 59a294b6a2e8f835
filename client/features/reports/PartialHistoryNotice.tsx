import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useSyncStatus } from '@/store/sync';

/** Until a new device has pulled every loss, its totals are too low. */
export function PartialHistoryNotice(): ReactElement | null {
  const { t } = useTranslation();
  const partial = useSyncStatus(({ firstSync }) => firstSync !== null);
  return partial ? (
    <Notice tone="warning" icon="download-cloud" text={t('reports.partialHistory')} />
  ) : null;
}
