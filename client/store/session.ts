import { AppState } from 'react-native';
import { create } from 'zustand';
import { connection } from '@/api/client';
import { getValue, type Standing } from '@/db/storedValues';
import { appShell } from '@/platform/appShell';
import { watchConnectivity } from '@/platform/connectivity';
import { device } from '@/platform/device';
import { CannotStart } from '@/platform/startFailure';
import { createSession, STARTING, type SessionState } from '@/sync/session';
import type { Workspace } from '@/sync/workspace';

export type { StartFailure } from '@/platform/startFailure';
export type { Workspace };

interface SessionStore extends SessionState {
  /** The open company and the user's role in it, kept up to date. */
  standing: Standing | null;
}

export const useSession = create<SessionStore>(() => ({ ...STARTING, standing: null }));

const session = createSession(device, connection, (state) =>
  useSession.setState(({ workspace, standing }) => ({
    ...state,
    standing: state.workspace === workspace ? standing : (state.workspace?.openedWith ?? null),
  })),
);

export const {
  start: startSession,
  refreshAccount,
  switchCompany,
  countUnsent,
  signOut,
  replaceUnreadable,
} = session;

/** Invites and other companies are news that can wait for a connection. */
function refreshQuietly(): void {
  if (useSession.getState().account) void Promise.allSettled([refreshAccount()]);
}

export async function restoreSession(): Promise<void> {
  try {
    await appShell.start();
  } catch (error) {
    if (!(error instanceof CannotStart)) throw error;
    useSession.setState({ failure: error.failure });
    return;
  }
  await session.restore();
  refreshQuietly();
}

/** Runs `start` for each workspace that opens, and what it returns when that one closes. */
export function whileWorkspaceIsOpen(start: (workspace: Workspace) => () => void): void {
  const { workspace: open } = useSession.getState();
  let stop = open && start(open);
  useSession.subscribe(({ workspace }, previous) => {
    if (workspace === previous.workspace) return;
    stop?.();
    stop = workspace && start(workspace);
  });
}

async function rereadStanding(workspace: Workspace): Promise<void> {
  const standing = await workspace.db.read((db) => getValue(db, 'standing'));
  if (standing && useSession.getState().workspace === workspace) useSession.setState({ standing });
}

whileWorkspaceIsOpen((workspace) => {
  const { db, engine } = workspace;
  const stopHearing = db.onChange((topics) => {
    if (topics.includes('company')) void Promise.allSettled([rereadStanding(workspace)]);
  });
  const stopWatching = watchConnectivity(engine.setConnected);
  const foreground = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    void engine.syncNow();
    refreshQuietly();
  });
  engine.start();
  void Promise.allSettled([appShell.requestPersistence()]);
  return () => {
    stopHearing();
    stopWatching();
    foreground.remove();
  };
});
