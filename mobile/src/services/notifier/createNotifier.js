import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { listNotifications } from '../../domain/reminders';

/**
 * @typedef {{ granted: boolean, canAskAgain: boolean }} NotificationPermission
 *
 * @typedef {object} Notifier Local notifications. No push token is ever requested.
 * @property {() => Promise<NotificationPermission>} getPermission
 * @property {() => Promise<NotificationPermission>} requestPermission
 * @property {(reminder: object) => Promise<string[]>} schedule Takes a reminder with `childId`,
 *   `title` and `body`, and returns its notification ids. It replaces notifications with those ids.
 * @property {(ids: string[]) => Promise<void>} cancel
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {(onTap: (childId: string) => void) => () => void} subscribeToTaps Also reports the tap
 *   that launched the app, once. Returns the function that unsubscribes.
 */

const CHANNEL_ID = 'reminders';

async function createChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Brushing reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function createTrigger({ hour, minute }, isoWeekday) {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  // Expo's weekday 1 is Sunday.
  const repetition =
    isoWeekday === null ? { type: DAILY } : { type: WEEKLY, weekday: (isoWeekday % 7) + 1 };
  return { ...repetition, hour, minute, channelId: CHANNEL_ID };
}

/** Android lets a user turn off one channel while the app keeps its permission. */
async function isChannelBlocked() {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission() {
  if (await isChannelBlocked()) {
    return { granted: false, canAskAgain: false };
  }
  // Android 13 reports 'denied' before the first prompt, so only canAskAgain shows a refusal.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  return { granted: status === 'granted', canAskAgain };
}

async function requestPermission() {
  // Android shows the prompt only after the app has a channel.
  await createChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

async function schedule(reminder) {
  const { title, body, childId } = reminder;
  await createChannel();
  return Promise.all(
    listNotifications(reminder).map(({ id, weekday }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { childId } },
        trigger: createTrigger(reminder, weekday),
      }),
    ),
  );
}

async function cancel(ids) {
  await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
  // A delivered notification would keep showing a deleted child's name.
  await Promise.all(ids.map((id) => Notifications.dismissNotificationAsync(id)));
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

function subscribeToTaps(onTap) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data?.childId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

/** @returns {Notifier} */
export function createNotifier() {
  // In the foreground a reminder is silent, because its sound would interrupt a running session.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return { getPermission, requestPermission, schedule, cancel, listScheduledIds, subscribeToTaps };
}
