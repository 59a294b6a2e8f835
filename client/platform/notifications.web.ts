import type { NotificationsRefused } from './notifications.types';

export const notificationsRefused: NotificationsRefused = async () =>
  (await navigator.permissions.query({ name: 'notifications' })).state === 'denied';
