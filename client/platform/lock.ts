import { createProcessLock } from './processLock';
import type { Lock } from './types';

export const lock: Lock = createProcessLock();
