import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceReminders } from '../reminders';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const ANDROID_REFUSED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const REMINDER = { id: 'ferns@5000', trackerId: 'ferns', fireAt: 5000, text: 'Text' };
const NATIVE_REQUEST = {
  identifier: 'ferns@5000',
  content: { body: 'Text', data: { trackerId: 'ferns', fireAt: 5000 } },
  trigger: { type: 'timeInterval', seconds: 3 },
};
const FOREIGN_REQUEST = { identifier: 'summary', content: { body: null }, trigger: null };

function buildResponse(actionIdentifier) {
  return { actionIdentifier, notification: { request: NATIVE_REQUEST } };
}

function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = createDeviceReminders().onResponse(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, unsubscribe, emitResponse };
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.dismissNotificationAsync.mockResolvedValue(undefined);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

describe('permission', () => {
  test.each([
    [GRANTED, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [ANDROID_REFUSED_ONCE, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('%j reads as %s', async (nativePermission, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(nativePermission);
    expect(await createDeviceReminders().getPermission()).toBe(expected);
  });

  test('a blocked channel reads as denied on Android', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });
    expect(await createDeviceReminders().getPermission()).toBe(IS_ANDROID ? 'denied' : 'granted');
  });

  test('a refusal stays denied although Android could prompt again', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(ANDROID_REFUSED_ONCE);
    const reminders = createDeviceReminders();
    expect(await reminders.requestPermission()).toBe('denied');
    expect(await reminders.getPermission()).toBe('denied');
  });

  test('the channel exists before the prompt on Android', async () => {
    let channelCountAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(() => {
      channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    });
    await createDeviceReminders().requestPermission();
    expect(channelCountAtPrompt).toBe(IS_ANDROID ? 1 : 0);
  });

  test('openSettings opens the system settings', async () => {
    await createDeviceReminders().openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('requests', () => {
  test('a request has a date trigger on the channel', async () => {
    await createDeviceReminders().schedule('ferns', 5000, 'Text');
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.trigger).toEqual({ type: 'date', date: 5000, channelId: 'reminders' });
  });

  test('a scheduled request reads back unchanged', async () => {
    const reminders = createDeviceReminders();
    await reminders.schedule('ferns', 5000, 'Text');
    const requests = Notifications.scheduleNotificationAsync.mock.lastCall;
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(requests);
    expect(await reminders.getPending()).toEqual([REMINDER]);
  });

  test("a request's category has two actions that open the app, registered once", async () => {
    const reminders = createDeviceReminders();
    await reminders.schedule('ferns', 5000, 'Text');
    await reminders.schedule('ferns', 6000, 'Text');

    const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    const options = { opensAppToForeground: true };
    const buttons = [
      { identifier: 'log', buttonTitle: 'Log it', options },
      { identifier: 'snooze', buttonTitle: 'Snooze a day', options },
    ];
    expect(Notifications.setNotificationCategoryAsync.mock.calls).toEqual([
      [content.categoryIdentifier, buttons],
    ]);
  });

  test('cancel passes the id on', async () => {
    await createDeviceReminders().cancel(REMINDER.id);
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(REMINDER.id);
  });

  test('getDelivered leaves out notifications that are not reminders', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: FOREIGN_REQUEST },
      { request: NATIVE_REQUEST },
    ]);
    expect(await createDeviceReminders().getDelivered()).toEqual([REMINDER]);
  });

  test('a reminder shows while the app is in the foreground', async () => {
    createDeviceReminders();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

describe('responses', () => {
  test.each([
    [DEFAULT_ACTION, 'open'],
    ['log', 'log'],
    ['snooze', 'snooze'],
  ])('%s is reported as %s and dismisses the notification', (actionIdentifier, action) => {
    const { listener, emitResponse } = subscribeListener();
    emitResponse(buildResponse(actionIdentifier));
    expect(listener.mock.calls).toEqual([[{ trackerId: 'ferns', action }]]);
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(REMINDER.id);
  });

  test('the launch response is reported and cleared', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('log'));
    const { listener } = subscribeListener();
    expect(listener).toHaveBeenCalledWith({ trackerId: 'ferns', action: 'log' });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('a launch response that also arrives as an event is reported once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('log'));
    const { listener, emitResponse } = subscribeListener();
    emitResponse(buildResponse('log'));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('unsubscribing removes the native listener', () => {
    subscribeListener().unsubscribe();
    const [{ value }] = Notifications.addNotificationResponseReceivedListener.mock.results;
    expect(value.remove).toHaveBeenCalled();
  });
});
