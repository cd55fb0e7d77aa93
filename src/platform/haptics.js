import * as Haptics from 'expo-haptics';

export const haptics = {
  playImpact() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(console.warn);
  },
  playWarning() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(console.warn);
  },
};
