import { Platform } from 'react-native';

import { notificationModules } from '@test/support/nativeModules';

import { createNativeNotifications } from './nativeNotifications';

const { channels, emitter, permissions, presenter, scheduler } = notificationModules;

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

/** Returns the request as the native module reports it afterwards. */
async function scheduleRequest() {
  await createNativeNotifications().scheduleNotification(NOTIFICATION);
  const [identifier, { data, ...content }, trigger] =
    scheduler.scheduleNotificationAsync.mock.lastCall;
  const payload = Platform.select({ ios: { data }, android: { dataString: JSON.stringify(data) } });
  return { identifier, content: { ...content, ...payload }, trigger };
}

it('schedules with a date trigger on the notification’s channel', async () => {
  const { trigger } = await scheduleRequest();

  expect(trigger).toEqual({
    type: 'date',
    timestamp: new Date(2027, 1, 19, 9).getTime(),
    channelId: 'deadlines',
  });
});

it('creates channels only on Android', async () => {
  await scheduleRequest();

  expect(channels.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 4 }),
  );
});

it('lists a pending notification as it was scheduled', async () => {
  const trigger = Platform.select({
    ios: { type: 'timeInterval', seconds: 1_377_360 },
    android: { type: 'date', value: NOTIFICATION.fireAt.getTime() },
  });
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...(await scheduleRequest()), trigger },
  ]);

  expect(await createNativeNotifications().listPendingNotifications()).toEqual([NOTIFICATION]);
});

it('reports a permission that was never requested as undetermined', async () => {
  const status = Platform.select({ ios: 'undetermined', android: 'denied' });
  permissions.getPermissionsAsync.mockResolvedValue({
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
  emitter.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  createNativeNotifications().subscribeToResponses(listener);
  emitter.emit('onDidReceiveNotificationResponse', response);

  expect(listener.mock.calls).toEqual([[{ action: 'done', data: { todoId: 'essay' } }]]);
});

it('lists delivered notifications without the system’s group summary', async () => {
  presenter.getPresentedNotificationsAsync.mockResolvedValue([
    { date: 1, request: { identifier: 'summary', content: { data: {} } } },
    { date: 1, request: await scheduleRequest() },
  ]);

  expect(await createNativeNotifications().listDeliveredNotifications()).toEqual([NOTIFICATION]);
});

it('dismisses a delivered notification', async () => {
  await createNativeNotifications().dismissNotification('essay-7');

  expect(presenter.dismissNotificationAsync.mock.calls).toEqual([['essay-7']]);
});
