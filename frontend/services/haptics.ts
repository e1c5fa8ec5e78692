import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export const haptics = {
  tap: (): void => void selectionAsync(),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success),
  failure: (): void => void notificationAsync(NotificationFeedbackType.Error),
};
