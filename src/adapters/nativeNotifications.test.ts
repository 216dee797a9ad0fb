import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotifications } from './nativeNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  id: 'essay-7',
  title: 'Essay',
  body: 'Due in 7 days',
  fireAt: new Date(2027, 1, 19, 9),
  channel: 'deadlines',
  hasDoneAction: true,
  data: { todoId: 'essay' },
};

beforeEach(() => jest.clearAllMocks());

async function scheduleRequest() {
  await createNativeNotifications().scheduleNotification(NOTIFICATION);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

it('schedules with a date trigger on the notification’s channel', async () => {
  const { trigger } = await scheduleRequest();

  expect(trigger).toEqual({ type: 'date', date: new Date(2027, 1, 19, 9), channelId: 'deadlines' });
});

it('creates channels only on Android', async () => {
  await scheduleRequest();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 3 }),
  );
});

it('lists a pending notification as it was scheduled', async () => {
  const trigger = Platform.select({
    ios: { type: 'timeInterval', seconds: 1_377_360 },
    android: { type: 'date', value: NOTIFICATION.fireAt.getTime() },
  });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...(await scheduleRequest()), trigger },
  ]);

  expect(await createNativeNotifications().listPendingNotifications()).toEqual([NOTIFICATION]);
});

it('reports a permission that was never requested as undetermined', async () => {
  const status = Platform.select({ ios: 'undetermined', android: 'denied' });
  Notifications.getPermissionsAsync.mockResolvedValue({
    status,
    granted: false,
    canAskAgain: true,
  });

  expect(await createNativeNotifications().getPermissionStatus()).toBe('undetermined');
});

it('delivers a cold-start response once', async () => {
  const response = {
    actionIdentifier: 'done',
    notification: { date: 1, request: await scheduleRequest() },
  };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  createNativeNotifications().subscribeToResponses(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[{ action: 'done', data: { todoId: 'essay' } }]]);
});
