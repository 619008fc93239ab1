export const { AndroidHaptics, NotificationFeedbackType } = jest.requireActual('expo-haptics');
export const performAndroidHapticsAsync = jest.fn();
export const selectionAsync = jest.fn();
export const notificationAsync = jest.fn();
