import type { Messages } from '../en';

export const lists: Messages['lists'] = {};
