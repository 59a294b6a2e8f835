import type { Messages } from '../en';

export const goals: Messages['goals'] = {};
