import { type DeviceStateEntry, getDeviceState, setDeviceState } from '@/database/deviceState';
import { SCHEDULED_TIMES, SCHEDULING_STATUS, type SchedulingStatus } from '@/database/reminders';
import type { ScheduledNotification } from '@/services/NotificationService';

import type { AppContext } from '../AppContext';
import { waitForAll } from '../waitForAll';
import { dismissObsoleteNotifications } from './dismissObsoleteNotifications';
import { loadNotificationSchedule } from './loadNotificationSchedule';

/** Each write starts another reconciliation, so an unconditional one would never stop. */
async function storeIfChanged<Value>(
  { database }: AppContext,
  entry: DeviceStateEntry<Value>,
  value: Value,
): Promise<void> {
  const storedValue = await getDeviceState(database, entry);
  if (JSON.stringify(value) !== JSON.stringify(storedValue)) {
    await setDeviceState(database, entry, value);
  }
}

function isSameNotification(first: ScheduledNotification, second: ScheduledNotification): boolean {
  return (
    first.id === second.id &&
    first.title === second.title &&
    first.body === second.body &&
    Object.entries(first.data).every(([key, value]) => second.data[key] === value)
  );
}

async function applySchedule(context: AppContext): Promise<SchedulingStatus> {
  const { notifications: service, clock } = context.services;
  const { notifications, recentlyDueIds, scheduledTimes, needsPermission } =
    await loadNotificationSchedule(context);
  const pendingNotifications = await service.listPendingNotifications();

  // Cancelling comes first, so that the count never exceeds the system limit.
  const expectedIds = new Set([...notifications.map(({ id }) => id), ...recentlyDueIds]);
  const obsoleteNotifications = pendingNotifications.filter(({ id }) => !expectedIds.has(id));
  await waitForAll(obsoleteNotifications.map(({ id }) => service.cancelNotification(id)));

  // Without permission nothing is delivered, so no fallback reminder may be recorded as sent.
  const permissionStatus = await service.getPermissionStatus();
  await storeIfChanged(
    context,
    SCHEDULED_TIMES,
    permissionStatus === 'granted' ? scheduledTimes : {},
  );
  if (!needsPermission) return 'upToDate';
  if (permissionStatus === 'undetermined') return 'permissionRequired';
  if (permissionStatus === 'denied') return 'permissionDenied';

  const isPending = (notification: ScheduledNotification): boolean =>
    context.reminderSync.hasScheduledSinceLaunch &&
    pendingNotifications.some((pending) => isSameNotification(notification, pending));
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
  const { services } = context;

  return context.reminderSync.mutex.runExclusive(async () => {
    const status = await applySchedule(context).catch((error: unknown): SchedulingStatus => {
      services.diagnostics.reportError(error);
      return 'failed';
    });
    await storeIfChanged(context, SCHEDULING_STATUS, status);
    await dismissObsoleteNotifications(context).catch(services.diagnostics.reportError);
  });
}

/** Shows the system's permission prompt, then schedules what it allows. */
export async function requestReminderPermission(context: AppContext): Promise<void> {
  await context.services.notifications.requestPermission();
  await reconcileNotifications(context);
}
