import type { Lock } from './types';

export const lock: Lock = async (name, work) => await navigator.locks.request(name, work);
