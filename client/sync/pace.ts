import { SECOND } from '@retail-loss/domain/durations';

/** A search or a Save waits for the pull's transaction, and smaller ones make a slower pull. */
export interface Pace {
  /** Tells that someone is at work on a form. */
  giveWay: () => void;
  rowsPerTransaction(): number;
}

const ROWS = { unwatched: 500, givingWay: 50 };
const GIVES_WAY_FOR = 5 * SECOND;

export function createPace(now: () => number): Pace {
  let touchedAt = -Infinity;
  return {
    giveWay: () => void (touchedAt = now()),
    rowsPerTransaction: () =>
      Math.abs(now() - touchedAt) < GIVES_WAY_FOR ? ROWS.givingWay : ROWS.unwatched,
  };
}
