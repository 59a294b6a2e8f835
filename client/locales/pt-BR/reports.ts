import type { Messages } from '../en';

export const reports: Messages['reports'] = {};
