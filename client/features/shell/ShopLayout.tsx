import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AlertListener } from '@/features/alerts/AlertListener';
import { useLanding } from '@/features/auth/useLanding';
import { TypingScannerHost } from '@/features/scanning/scannerKeys';
import { useSession } from '@/store/session';

/** Everything that needs an open company. Leaving it drops its screens and their history. */
export function ShopLayout(): ReactElement {
  const landing = useLanding();
  const workspace = useSession((session) => session.workspace);
  if (!workspace) return <Redirect href={landing} />;
  return (
    <TypingScannerHost key={`${workspace.userId} ${workspace.companyId}`}>
      <Stack screenOptions={{ headerShown: false }} />
      <AlertListener />
    </TypingScannerHost>
  );
}
