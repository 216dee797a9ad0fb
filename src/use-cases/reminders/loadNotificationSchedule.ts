import { defineQuery } from '@/database/defineQuery';
import { listPurchasedEntitlements } from '@/database/entitlements';
import { listExams } from '@/database/exams';
import { listModules } from '@/database/modules';
import { listRecallNotes } from '@/database/reminders';
import { weeks } from '@/database/schema/calendar';
import { drawingElements } from '@/database/schema/drawings';
import { notes as notesTable } from '@/database/schema/notes';
import { deviceState, settings as settingsTable } from '@/database/schema/settings';
import { getSettings } from '@/database/settings';
import { listOpenTodos, TODO_TABLES } from '@/database/todos';
import { findYearlyRenewal } from '@/domain/entitlement/entitlement';
import { deriveReminders } from '@/domain/reminders/deriveReminders';
import type { Reminder, ReminderKind } from '@/domain/reminders/reminder';
import { getReminderContent } from '@/domain/reminders/reminderContent';
import { createDateFormatter } from '@/domain/text/dateFormatter';
import type { NotificationChannel, ScheduledNotification } from '@/services/NotificationService';

import type { AppContext } from '../AppContext';

const CHANNELS_BY_KIND: Record<ReminderKind, NotificationChannel> = {
  assignment: 'deadlines',
  task: 'deadlines',
  reading: 'deadlines',
  revision: 'deadlines',
  exam: 'deadlines',
  recall: 'recall',
  renewal: 'subscription',
};

const OPEN_APP_MESSAGE = 'More deadlines follow. Open the app to keep your reminders coming.';

interface NotificationSchedule {
  /** What should be pending, earliest first. */
  notifications: ScheduledNotification[];
  /** Due, and possibly still waiting for delivery. They must not be cancelled. */
  recentlyDueIds: string[];
}

export async function loadNotificationSchedule(
  { database, services }: AppContext,
  now = services.clock.getCurrentTime(),
): Promise<NotificationSchedule> {
  const [openTodos, exams, notes, modules, settings, entitlements] = await Promise.all([
    listOpenTodos(database),
    listExams(database),
    listRecallNotes(database, now),
    listModules(database),
    getSettings(database),
    listPurchasedEntitlements(database),
  ]);
  const renewsAt = findYearlyRenewal(entitlements);
  const schedule = deriveReminders({ openTodos, exams, notes, settings, renewsAt }, now);
  // A new formatter each time, because one keeps the time zone of its first use.
  const formatter = createDateFormatter(services.deviceSettings.getLocale());

  function buildNotification(reminder: Reminder): ScheduledNotification {
    const { kind, fireAt } = reminder;
    const { title, body, target } = getReminderContent(reminder, modules, formatter);
    const shouldAskToOpenApp =
      schedule.hasOmittedDeadlines && reminder === schedule.reminders.at(-1);
    return {
      id: [kind, ...Object.values(target), fireAt.getTime()].join(':'),
      title,
      body: shouldAskToOpenApp ? `${body}\n${OPEN_APP_MESSAGE}` : body,
      fireAt,
      channel: CHANNELS_BY_KIND[kind],
      hasDoneAction: target.type === 'todo',
      data: target,
    };
  }

  return {
    notifications: schedule.reminders.map(buildNotification),
    recentlyDueIds: schedule.recentlyDueReminders.map((reminder) => buildNotification(reminder).id),
  };
}

export const notificationScheduleQuery = defineQuery(
  [...TODO_TABLES, notesTable, drawingElements, weeks, settingsTable, deviceState],
  loadNotificationSchedule,
);
