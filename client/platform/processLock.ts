import type { Lock } from './types';

/** Named locks within one process, granted in the order they were asked for. */
export function createProcessLock(): Lock {
  const tails = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    tails.set(name, Promise.allSettled([result]));
    return result;
  };
}
