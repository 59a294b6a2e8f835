import type { ReactElement } from 'react';
import { Loaded } from '@/components/Loaded';
import { goBack } from '@/components/Screen';
import { useLazyCode } from '@/components/useLazyCode';

export function Welcome({ onDone }: { onDone: () => void }): ReactElement {
  const steps = useLazyCode('gettingStarted', () => import('./GettingStarted'));
  return (
    <Loaded query={steps}>{({ GettingStarted }) => <GettingStarted onDone={onDone} />}</Loaded>
  );
}

export function WelcomeScreen(): ReactElement {
  return <Welcome onDone={goBack} />;
}
