import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  signalSuccess: () => playFeedback(NotificationFeedbackType.Success),
  signalWarning: () => playFeedback(NotificationFeedbackType.Warning),
};

function playFeedback(type) {
  // Feedback is optional, so its failure must not surface as an unhandled rejection.
  notificationAsync(type).catch(() => {});
}
