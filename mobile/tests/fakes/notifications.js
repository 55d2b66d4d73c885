// expo-notifications, with the refusals and limits that its source and the two systems have.
import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;

/** The phone's side. `status` is the permission now, and `answer` what the person says when asked. */
export const phone = {};

export const reset = () =>
  Object.assign(phone, {
    pending: new Map(),
    shown: new Map(),
    channels: new Set(),
    listeners: new Set(),
    lastResponse: null,
    status: 'granted',
    answer: 'granted',
    questions: 0,
  });
reset();

export function deliver(identifier) {
  phone.shown.set(identifier, phone.pending.get(identifier));
  phone.pending.delete(identifier);
}

export function tapNotification(identifier) {
  phone.lastResponse = { notification: { request: phone.shown.get(identifier) } };
  phone.shown.delete(identifier);
  for (const listener of phone.listeners) listener(phone.lastResponse);
}

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = async (id) => void phone.channels.add(id);

const isAndroid = Platform.OS === 'android';

export const getPermissionsAsync = async () => ({
  // Android 13 says "denied" even before the first question, and lets an app ask twice.
  status: isAndroid && phone.status === 'undetermined' ? 'denied' : phone.status,
  granted: phone.status === 'granted',
  canAskAgain: isAndroid ? phone.questions < 2 : phone.status !== 'denied',
});

export async function requestPermissionsAsync() {
  if (!isAndroid || phone.channels.size > 0) {
    phone.questions += 1;
    phone.status = phone.answer;
  }
  return getPermissionsAsync();
}

export const scheduleNotificationAsync = jest.fn(async ({ identifier, content, trigger }) => {
  if (trigger !== null && !trigger.type && !trigger.channelId) throw new TypeError('The trigger is invalid.');
  if (isAndroid && !phone.channels.has(trigger?.channelId)) throw new Error('No such channel.');
  if (trigger?.date <= Date.now()) throw new Error('The time interval must be greater than 0.');

  const request = { identifier, content: JSON.parse(JSON.stringify(content)), trigger };
  if (!trigger?.type) phone.shown.set(identifier, request);
  else if (isAndroid || phone.pending.size < IOS_PENDING_LIMIT) phone.pending.set(identifier, request);
  return identifier;
});

export const cancelScheduledNotificationAsync = async (identifier) => void phone.pending.delete(identifier);
export const dismissNotificationAsync = async (identifier) => void phone.shown.delete(identifier);
export const getAllScheduledNotificationsAsync = async () => [...phone.pending.values()];
export const getPresentedNotificationsAsync = async () =>
  [...phone.shown.values()].map((request) => ({ request }));

export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  phone.listeners.add(listener);
  return { remove: () => phone.listeners.delete(listener) };
}
