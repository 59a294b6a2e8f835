import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useOnline } from '@/store/sync';

export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Notice tone="warning" icon="wifi-off" text={t('common.needsConnection')} />
  );
}
