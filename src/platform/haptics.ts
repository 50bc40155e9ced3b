import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playHaptic(outcome: 'success' | 'error'): void {
  const { Success, Error: Failure } = NotificationFeedbackType;
  // A device without a vibration motor rejects the call.
  notificationAsync(outcome === 'success' ? Success : Failure).catch(() => undefined);
}
