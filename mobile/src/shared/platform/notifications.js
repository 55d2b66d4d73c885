import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// A notification here is `{ id, title, body, path, at }`. `at` is in milliseconds, or null for now.

export const hasNotifications = true;

const CHANNEL = 'reminders';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const fromRequest = ({ identifier, content: { title, body, data } }) => ({
  id: identifier,
  title,
  body,
  path: data?.path,
  at: data?.at,
});

/** Whether notifications may be shown. With `ask`, the person is asked if the system still allows it. */
export async function isAllowed({ ask }) {
  // Android shows its question only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const current = await Notifications.getPermissionsAsync();
  const shouldAsk = ask && current.canAskAgain && current.status !== 'granted';
  const { status } = shouldAsk ? await Notifications.requestPermissionsAsync() : current;
  // On Android, `granted` stays true when notifications are switched off in the settings.
  return status === 'granted';
}

export async function schedule({ id, title, body, path, at }) {
  const when = at ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at } : {};
  // iOS reports a date trigger back as an interval, so the time is kept in the data too.
  const data = { ...(path && { path }), ...(at && { at }) };
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data },
    trigger: { ...when, channelId: CHANNEL },
  });
}

export const listPending = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(fromRequest);

export const listShown = async () =>
  (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => fromRequest(request));

export const cancel = (id) => Notifications.cancelScheduledNotificationAsync(id);

export const dismiss = (id) => Notifications.dismissNotificationAsync(id);

/** Hears each tap once, the one that started the app included. Returns a function that stops listening. */
export function onTap(listener) {
  const hear = (response) => {
    Notifications.clearLastNotificationResponse();
    listener(fromRequest(response.notification.request));
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  const launch = Notifications.getLastNotificationResponse();
  if (launch) hear(launch);
  return () => subscription.remove();
}
