import type { Messages } from '../en';

export const sync: Messages['sync'] = {};
