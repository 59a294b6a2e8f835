import type { Messages } from '../en';

export const capture: Messages['capture'] = {};
