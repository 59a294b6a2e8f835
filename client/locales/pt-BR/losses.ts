import type { Messages } from '../en';

export const losses: Messages['losses'] = {};
