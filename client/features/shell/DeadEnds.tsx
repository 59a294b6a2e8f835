import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Providers } from './Providers';

const ICONS = { notAllowed: 'lock', notFound: 'compass' } as const;

export function DeadEnd({ cause }: { cause: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState
        icon={ICONS[cause]}
        title={t(`common.${cause}.title`)}
        text={t(`common.${cause}.text`)}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </Page>
  );
}

export function NotFoundScreen(): ReactElement {
  return <DeadEnd cause="notFound" />;
}

/** Stands in for the root layout, so it brings its own providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Providers>
      <Page>
        <EmptyState
          icon="alert-triangle"
          title={t('common.crashed.title')}
          text={t('common.crashed.text')}
          action={{ label: t('common.retry'), onPress: () => void retry() }}
        />
      </Page>
    </Providers>
  );
}
