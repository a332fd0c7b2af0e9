import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod/v3';

import type { ScheduledReminder } from '@/lib/reminders/requests';

import type { ReminderPermission, ReminderResponse, Reminders } from '../reminders';
import type { Unsubscribe } from '../subscription';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';

const ACTION_BUTTONS = [
  { identifier: 'log', buttonTitle: 'Log it' },
  { identifier: 'snooze', buttonTitle: 'Snooze a day' },
] as const;

/** `fireAt` is in `content.data` because iOS reads a date trigger back as a time interval. */
const contentDataSchema = z.object({ trackerId: z.string(), fireAt: z.number() });

/** Returns `null` for a notification that is not a reminder, such as Android's group summary. */
function parseRequest(request: Notifications.NotificationRequest): ScheduledReminder | null {
  const { data } = contentDataSchema.safeParse(request.content.data);
  return data ? { ...data, id: request.identifier, text: request.content.body ?? '' } : null;
}

async function registerChannelAndActions(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  // A terminated app receives a response only if the action opens it.
  await Notifications.setNotificationCategoryAsync(
    CATEGORY_ID,
    ACTION_BUTTONS.map((button) => ({ ...button, options: { opensAppToForeground: true } })),
  );
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function readPermission(): Promise<ReminderPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 reports the status `denied` before the first prompt too.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function subscribeToResponses(
  listener: (response: ReminderResponse) => void,
  handledIds: Set<string>,
): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const reminder = parseRequest(response.notification.request);
    // At a cold start one response can arrive both as the last response and as an event.
    if (!reminder || handledIds.has(reminder.id)) return;
    handledIds.add(reminder.id);
    // Android leaves a notification in the tray after a press on an action button.
    Notifications.dismissNotificationAsync(reminder.id).catch(() => undefined);
    const button = ACTION_BUTTONS.find(
      ({ identifier }) => identifier === response.actionIdentifier,
    );
    listener({ trackerId: reminder.trackerId, action: button?.identifier ?? 'open' });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createDeviceReminders(): Reminders {
  const handledIds = new Set<string>();
  let isRegistered = false;
  let hasPrompted = false;

  async function ensureRegistered(): Promise<void> {
    if (!isRegistered) await registerChannelAndActions();
    isRegistered = true;
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const permission = await readPermission();
      // Android allows a second prompt, but a denial is reported until the next launch.
      return permission === 'undetermined' && hasPrompted ? 'denied' : permission;
    },

    async requestPermission() {
      // Android 13 prompts only once a channel exists.
      await ensureRegistered();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasPrompted = true;
      return (await readPermission()) === 'granted' ? 'granted' : 'denied';
    },

    openSettings,

    async schedule(trackerId, fireAt, text) {
      await ensureRegistered();
      return Notifications.scheduleNotificationAsync({
        // A repeated identifier replaces the pending request, so none can exist twice.
        identifier: `${trackerId}@${fireAt}`,
        content: {
          body: text,
          sound: true,
          categoryIdentifier: CATEGORY_ID,
          data: { trackerId, fireAt },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async getPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseRequest(request) ?? []);
    },

    async getDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.flatMap(({ request }) => parseRequest(request) ?? []);
    },

    dismiss: (id) => Notifications.dismissNotificationAsync(id),

    onResponse: (listener) => subscribeToResponses(listener, handledIds),
  };
}
