import type { ReactElement } from 'react';
import { goBack } from '@/components/Screen';
import { Welcome } from './EntryGate';

export function WelcomeScreen(): ReactElement {
  return <Welcome onDone={goBack} />;
}
