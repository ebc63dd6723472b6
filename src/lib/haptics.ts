import * as Haptics from 'expo-haptics';

const feedbackByKind = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function triggerHaptic(kind: keyof typeof feedbackByKind): void {
  // A device without a vibration motor rejects, which must not interrupt the action.
  feedbackByKind[kind]().catch(() => undefined);
}
