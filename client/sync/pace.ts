import { SECOND } from '@retail-loss/domain/durations';

/** A screen's query or a Save waits for the pull's transaction, but small ones make a slow pull. */
export interface Pace {
  /** Tells that someone is using the app. */
  giveWay: () => void;
  rowsPerTransaction(): number;
}

const ROWS = { unwatched: 1250, givingWay: 50 };
const GIVES_WAY_FOR = 5 * SECOND;

export function createPace(now: () => number): Pace {
  let touchedAt = -Infinity;
  return {
    giveWay: () => void (touchedAt = now()),
    rowsPerTransaction: () =>
      Math.abs(now() - touchedAt) < GIVES_WAY_FOR ? ROWS.givingWay : ROWS.unwatched,
  };
}
