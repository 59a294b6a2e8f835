import { useSyncExternalStore } from 'react';
import { appShell } from '@/platform/appShell';
import type { AppShellState } from '@/platform/types';

export function useAppShell(): AppShellState {
  return useSyncExternalStore(appShell.subscribe, appShell.getState);
}
