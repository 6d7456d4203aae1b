import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { runInBackground } from '@/services/background';

const feedbackTypes = {
  accepted: NotificationFeedbackType.Success,
  repeated: NotificationFeedbackType.Warning,
  refused: NotificationFeedbackType.Error,
};

/** The user looks at the tag and not at the screen, so each outcome has its own vibration. */
export function vibrateForScan(outcome: keyof typeof feedbackTypes): void {
  runInBackground(notificationAsync(feedbackTypes[outcome]));
}
