import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

import {
  NOTIFICATION_CHANNELS,
  type NotificationChannel,
  type NotificationResponse,
  type NotificationService,
  type ScheduledNotification,
} from '@/services/NotificationService';

import { cacheUntilRejected } from './cacheUntilRejected';
import { convertPermission } from './convertPermission';

// A category identifier cannot contain ":" or "-".
const TODO_CATEGORY_ID = 'todo';
const DONE_ACTION_ID = 'done';

const CHANNEL_NAMES: Record<NotificationChannel, string> = {
  deadlines: 'Deadlines and exams',
  classes: 'Classes',
  recall: 'Bring notes back',
  subscription: 'Subscription',
};

/** Kept in the content's `data`, because iOS reports a date trigger only as a relative interval. */
const payloadSchema = z.object({
  fireAtMs: z.number(),
  channel: z.enum(NOTIFICATION_CHANNELS),
  data: z.record(z.string(), z.string()),
});

async function registerChannelsAndCategories(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(TODO_CATEGORY_ID, [
    // A terminated app receives no response unless the action opens it.
    { identifier: DONE_ACTION_ID, buttonTitle: 'Done', options: { opensAppToForeground: true } },
  ]);
  if (Platform.OS !== 'android') return;

  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const channel of NOTIFICATION_CHANNELS) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: CHANNEL_NAMES[channel],
      importance: channel === 'deadlines' ? HIGH : DEFAULT,
    });
  }
}

function buildRequest(notification: ScheduledNotification): Notifications.NotificationRequestInput {
  const { id, title, body, fireAt, channel, hasDoneAction, data } = notification;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { fireAtMs: fireAt.getTime(), channel, data },
      ...(hasDoneAction && { categoryIdentifier: TODO_CATEGORY_ID }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: channel,
    },
  };
}

function convertRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): ScheduledNotification {
  const { fireAtMs, channel, data } = payloadSchema.parse(content.data);
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    fireAt: new Date(fireAtMs),
    channel,
    hasDoneAction: content.categoryIdentifier === TODO_CATEGORY_ID,
    data,
  };
}

async function listDeliveredNotifications(): Promise<ScheduledNotification[]> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  // Android also lists the summary that it adds to a group, which has no payload.
  return notifications
    .filter(({ request }) => payloadSchema.safeParse(request.content.data).success)
    .map(({ request }) => convertRequest(request));
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  let previousKey: string | undefined;

  function deliverResponse(response: Notifications.NotificationResponse): void {
    const { actionIdentifier, notification } = response;
    Notifications.clearLastNotificationResponse();
    // A cold start can report one response both as the last response and as an event.
    const key = `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
    if (key === previousKey) return;
    previousKey = key;

    const isDone = actionIdentifier === DONE_ACTION_ID;
    // Android leaves a notification in the shade after one of its actions is pressed.
    if (isDone) void Notifications.dismissNotificationAsync(notification.request.identifier);
    listener({ action: isDone ? 'done' : 'open', data: convertRequest(notification.request).data });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) deliverResponse(lastResponse);
  return () => subscription.remove();
}

export function createNativeNotifications(): NotificationService {
  const ensureRegistered = cacheUntilRejected(registerChannelsAndCategories);
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows the prompt only after a channel exists.
      await ensureRegistered();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    listPendingNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(convertRequest),
    async scheduleNotification(notification) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync(buildRequest(notification));
    },
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listDeliveredNotifications,
    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
    subscribeToResponses,
  };
}
