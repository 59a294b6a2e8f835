import type { Messages } from '../en';

export const catalogue: Messages['catalogue'] = {};
