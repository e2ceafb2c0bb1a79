import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Tells the hand that something was saved, for eyes that are on the wall. */
export const buzzSaved = () => notificationAsync(NotificationFeedbackType.Success);

export const buzzWarning = () => notificationAsync(NotificationFeedbackType.Warning);
