import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Loading } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { restoreSession, useSession } from '@/store/session';
import { Providers } from './Providers';

function Routes(): ReactElement {
  const starting = useSession(({ phase }) => phase === 'starting');
  if (starting) {
    return (
      <Page>
        <Loading />
      </Page>
    );
  }
  return <Stack screenOptions={{ headerShown: false }} />;
}

export function RootLayout(): ReactElement {
  useEffect(() => void restoreSession(), []);
  return (
    <Providers>
      <Routes />
    </Providers>
  );
}
