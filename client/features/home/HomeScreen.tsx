import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TabScreen } from '@/components/Screen';
import { useCompany } from '@/store/workspace';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.home')} subtitle={useCompany().name}>
      <Button
        icon="plus"
        label={t('common.recordLoss')}
        onPress={() => router.push('/losses/new')}
      />
    </TabScreen>
  );
}
