import type { Messages } from '../en';

export const team: Messages['team'] = {};
