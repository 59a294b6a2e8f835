import type { NotificationsRefused } from './notifications.types';

/** Alerts are toasts inside the app, so a phone is never asked and has nothing to refuse. */
export const notificationsRefused: NotificationsRefused = () => Promise.resolve(false);
