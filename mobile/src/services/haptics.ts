import * as Haptics from "expo-haptics";

const FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
};

export function playHaptic(kind: keyof typeof FEEDBACK_TYPES): void {
  // A device without a vibration motor rejects, which must not fail the action.
  Haptics.notificationAsync(FEEDBACK_TYPES[kind]).catch(() => undefined);
}
