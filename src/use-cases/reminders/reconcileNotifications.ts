import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { SCHEDULING_STATUS, type SchedulingStatus } from '@/database/reminders';
import type { ScheduledNotification } from '@/services/NotificationService';

import type { AppContext } from '../AppContext';
import { waitForAll } from '../waitForAll';
import { dismissObsoleteNotifications } from './dismissObsoleteNotifications';
import { loadNotificationSchedule } from './loadNotificationSchedule';

async function applySchedule(context: AppContext): Promise<SchedulingStatus> {
  const { notifications: service, clock } = context.services;
  const { notifications, recentlyDueIds } = await loadNotificationSchedule(context);
  const pendingNotifications = await service.listPendingNotifications();

  // Cancelling comes first, so that the count never exceeds the system limit.
  const expectedIds = new Set([...notifications.map(({ id }) => id), ...recentlyDueIds]);
  const obsoleteNotifications = pendingNotifications.filter(({ id }) => !expectedIds.has(id));
  await waitForAll(obsoleteNotifications.map(({ id }) => service.cancelNotification(id)));
  if (notifications.length === 0) return 'upToDate';

  const permissionStatus = await service.getPermissionStatus();
  if (permissionStatus === 'undetermined') return 'permissionRequired';
  if (permissionStatus === 'denied') return 'permissionDenied';

  // An id determines every field except the text.
  const isPending = ({ id, title, body }: ScheduledNotification): boolean =>
    context.reminderSync.hasScheduledSinceLaunch &&
    pendingNotifications.some(
      (pending) => pending.id === id && pending.title === title && pending.body === body,
    );
  // The app may have been suspended since the schedule was loaded, and iOS rejects a past time.
  const now = clock.getCurrentTime();
  const missingNotifications = notifications.filter(
    (notification) => notification.fireAt > now && !isPending(notification),
  );
  await waitForAll(
    missingNotifications.map((notification) => service.scheduleNotification(notification)),
  );
  context.reminderSync.hasScheduledSinceLaunch = true;
  return 'upToDate';
}

/**
 * Makes the system's pending notifications equal to the derived reminders, and stores the result in
 * `SCHEDULING_STATUS`. Calls run one at a time, and only differences reach the system.
 */
export function reconcileNotifications(context: AppContext): Promise<void> {
  const { database, services } = context;

  return context.reminderSync.mutex.runExclusive(async () => {
    const status = await applySchedule(context).catch((error: unknown): SchedulingStatus => {
      services.diagnostics.reportError(error);
      return 'failed';
    });
    if (status !== (await getDeviceState(database, SCHEDULING_STATUS))) {
      await setDeviceState(database, SCHEDULING_STATUS, status);
    }
    await dismissObsoleteNotifications(context).catch((error: unknown) =>
      services.diagnostics.reportError(error),
    );
  });
}

/** Shows the system's permission prompt, then schedules what it allows. */
export async function requestReminderPermission(context: AppContext): Promise<void> {
  await context.services.notifications.requestPermission();
  await reconcileNotifications(context);
}
