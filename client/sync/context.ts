import type { SyncApi } from '@/api/syncApi';
import type { LocalDb } from '@/db/localDb';
import type { LearningClock } from './clock';
import type { Pace } from './pace';

/** What each step of a sync works with. */
export interface SyncContext {
  db: LocalDb;
  api: SyncApi;
  clock: LearningClock;
  pace: Pace;
  userId: string;
}

/** How many rows to move in one request: halved when one fails, and doubled when one succeeds. */
export interface Stride {
  size(): number;
  take<Result>(request: () => Promise<Result>): Promise<Result>;
}

/** A link too slow for a full request before its timeout still gets smaller ones through. */
export function createStride(largest: number): Stride {
  let size = largest;
  return {
    size: () => size,
    async take(request) {
      try {
        const result = await request();
        size = Math.min(largest, size * 2);
        return result;
      } catch (error) {
        size = Math.ceil(size / 2);
        throw error;
      }
    },
  };
}
