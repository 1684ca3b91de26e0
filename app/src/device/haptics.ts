import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

export const haptics = {
  tap: (): void => void impactAsync(ImpactFeedbackStyle.Light),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success),
};
