import type { Messages } from '../en';

export const record: Messages['record'] = {};
