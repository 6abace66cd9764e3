import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function feel(isRight: boolean): void {
  notificationAsync(isRight ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(
    () => undefined,
  );
}
