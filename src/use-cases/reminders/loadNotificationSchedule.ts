import { addWeeks } from 'date-fns/addWeeks';

import { CLASS_TABLES, listClassesBetween } from '@/database/classes';
import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import { getDeviceState } from '@/database/deviceState';
import { listPurchasedEntitlements } from '@/database/entitlements';
import { listExams } from '@/database/exams';
import { listModules } from '@/database/modules';
import { listRecallNotes, SCHEDULED_TIMES } from '@/database/reminders';
import { weeks } from '@/database/schema/calendar';
import { drawingElements } from '@/database/schema/drawings';
import { notes as notesTable } from '@/database/schema/notes';
import { deviceState, settings as settingsTable } from '@/database/schema/settings';
import { getSettings } from '@/database/settings';
import { listCurrentOccurrences, listOpenTodos, TODO_TABLES } from '@/database/todos';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { findYearlyRenewal } from '@/domain/entitlement/entitlement';
import { deriveReminders } from '@/domain/reminders/deriveReminders';
import type { ReminderSources } from '@/domain/reminders/listReminders';
import type {
  Reminder,
  ReminderGroup,
  ReminderKind,
  ScheduledTimes,
} from '@/domain/reminders/reminder';
import { getNotificationContent } from '@/domain/reminders/reminderContent';
import { createDateFormatter } from '@/domain/text/dateFormatter';
import type { NotificationChannel, ScheduledNotification } from '@/services/NotificationService';

import type { AppContext } from '../AppContext';

const CHANNELS_BY_KIND: Record<ReminderKind, NotificationChannel> = {
  assignment: 'deadlines',
  task: 'deadlines',
  reading: 'deadlines',
  revision: 'deadlines',
  exam: 'deadlines',
  class: 'classes',
  recall: 'recall',
  renewal: 'subscription',
};

/** Long enough to reach the first classes after a summer vacation. */
const CLASS_LOOKAHEAD_WEEK_COUNT = 16;
const OPEN_APP_MESSAGE = 'More deadlines follow. Open the app to keep your reminders coming.';

interface NotificationSchedule {
  /** What should be pending, earliest first. */
  notifications: ScheduledNotification[];
  /** Due, and possibly still waiting for delivery. They must not be cancelled. */
  recentlyDueIds: string[];
  scheduledTimes: ScheduledTimes;
  /** Also true with recall on and no note yet, so that the request never interrupts a note. */
  needsPermission: boolean;
}

async function loadReminderSources(executor: QueryExecutor, now: Date): Promise<ReminderSources> {
  const settings = await getSettings(executor);
  return {
    openTodos: await listOpenTodos(executor),
    occurrences: await listCurrentOccurrences(executor, toCalendarDate(now)),
    exams: await listExams(executor),
    notes: await listRecallNotes(executor, now),
    classes: settings.isClassReminderEnabled
      ? await listClassesBetween(executor, now, addWeeks(now, CLASS_LOOKAHEAD_WEEK_COUNT))
      : [],
    settings,
    scheduledTimes: await getDeviceState(executor, SCHEDULED_TIMES),
    renewsAt: findYearlyRenewal(await listPurchasedEntitlements(executor)),
  };
}

function getOwnNotificationId({ key, fireAt }: Reminder): string {
  return `${key}:${fireAt.getTime()}`;
}

function getSharedNotificationId({ fireAt }: Reminder): string {
  return `shared:${fireAt.getTime()}`;
}

export async function loadNotificationSchedule(
  { database, services }: AppContext,
  now = services.clock.getCurrentTime(),
): Promise<NotificationSchedule> {
  const sources = await loadReminderSources(database, now);
  const modules = await listModules(database);
  const schedule = deriveReminders(sources, now);
  // A new formatter each time, because one keeps the time zone of its first use.
  const formatter = createDateFormatter(services.deviceSettings.getLocale(), {
    is12HourClock: services.deviceSettings.is12HourClock(),
  });

  function buildNotification(group: ReminderGroup): ScheduledNotification {
    const [reminder] = group;
    const { title, body, target } = getNotificationContent(group, modules, formatter);
    const shouldAskToOpenApp = schedule.hasOmittedDeadlines && group === schedule.groups.at(-1);
    return {
      id: group.length === 1 ? getOwnNotificationId(reminder) : getSharedNotificationId(reminder),
      title,
      body: shouldAskToOpenApp ? `${OPEN_APP_MESSAGE}\n${body}` : body,
      fireAt: reminder.fireAt,
      channel: target.type === 'todoList' ? 'deadlines' : CHANNELS_BY_KIND[reminder.kind],
      hasDoneAction: target.type === 'todo',
      data: target,
    };
  }

  return {
    notifications: schedule.groups.map(buildNotification),
    recentlyDueIds: schedule.recentlyDueReminders.flatMap((reminder) => [
      getOwnNotificationId(reminder),
      getSharedNotificationId(reminder),
    ]),
    scheduledTimes: schedule.scheduledTimes,
    needsPermission: schedule.groups.length > 0 || sources.settings.isRecallEnabled,
  };
}

export const notificationScheduleQuery = defineQuery(
  [...TODO_TABLES, ...CLASS_TABLES, notesTable, drawingElements, weeks, settingsTable, deviceState],
  loadNotificationSchedule,
);
