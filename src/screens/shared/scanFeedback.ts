import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { runInBackground } from '@/services/background';

const feedbackTypes = {
  accepted: NotificationFeedbackType.Success,
  repeated: NotificationFeedbackType.Warning,
  refused: NotificationFeedbackType.Error,
};

/** Tells the hand what happened, since the eyes are on the tag. */
export function vibrateForScan(outcome: keyof typeof feedbackTypes): void {
  runInBackground(notificationAsync(feedbackTypes[outcome]));
}
