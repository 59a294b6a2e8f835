import type { Grant } from '@retail-loss/domain/schemas/account';
import { create } from 'zustand';
import { startSession, useSession } from '@/store/session';

interface EntrySteps {
  /** The session is open, but a reload would not find it yet. */
  storing: boolean;
  offerPassword: boolean;
  welcome: boolean;
}

const NONE: EntrySteps = { storing: false, offerPassword: false, welcome: false };

/** What follows the sign-in that has just happened. Never stored, so it cannot come back later. */
export const useEntrySteps = create<EntrySteps>(() => NONE);

export function finishStep(step: keyof EntrySteps): void {
  useEntrySteps.setState({ [step]: false });
}

export async function enter(grant: Grant, steps: Partial<EntrySteps>): Promise<void> {
  useEntrySteps.setState({ ...NONE, ...steps, storing: !useSession.getState().account });
  await startSession(grant).finally(() => finishStep('storing'));
}

/** An invite's link, held while someone signs out to answer it from the right account. */
export const useHeldLink = create<{ link: { id: string; token: string } | null }>(() => ({
  link: null,
}));
