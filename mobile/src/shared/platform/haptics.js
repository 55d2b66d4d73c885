import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

// A phone that cannot vibrate is no reason to fail a save.
const notify = (type) => notificationAsync(type).catch(() => {});

export const feelSuccess = () => notify(NotificationFeedbackType.Success);

export const feelFailure = () => notify(NotificationFeedbackType.Error);
