import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/store/session';
import { EntryGate } from './EntryGate';
import { useLanding } from './useLanding';

export function SignInScreen(): ReactElement {
  const landing = useLanding();
  const invited = useSession(({ account }) => !!account?.invites.length);
  return (
    <EntryGate>
      <Redirect href={invited ? '/invite' : landing} />
    </EntryGate>
  );
}
