import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** The buzz that confirms a save to someone who isn't looking. */
export function tick(): void {
  void Promise.allSettled([notificationAsync(NotificationFeedbackType.Success)]);
}
