/** Whether the user has refused this app's notifications. Asks them nothing. */
export type NotificationsRefused = () => Promise<boolean>;
