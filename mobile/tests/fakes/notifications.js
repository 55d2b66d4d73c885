const pending = new Map();
const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = jest.fn(granted);
export const requestPermissionsAsync = jest.fn(granted);
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getPresentedNotificationsAsync = jest.fn(async () => []);
export const dismissNotificationAsync = jest.fn(async () => {});
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();

export const scheduleNotificationAsync = async (request) => void pending.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (identifier) => void pending.delete(identifier);
export const getAllScheduledNotificationsAsync = async () => [...pending.values()];

export const reset = () => pending.clear();
