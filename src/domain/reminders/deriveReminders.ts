import { subHours } from 'date-fns/subHours';

import { groupByKey } from '../collections';
import { listReminders, type ReminderSources } from './listReminders';
import type { Reminder, ReminderGroup, ReminderKind, ScheduledTimes } from './reminder';

/** iOS keeps at most 64 pending notifications per app. */
export const MAX_PENDING_NOTIFICATION_COUNT = 60;
/** The kinds that are not deadlines, each limited so that deadlines always have capacity. */
const MAX_COUNT_BY_KIND: Partial<Record<ReminderKind, number>> = { class: 10, recall: 30 };
const MAX_SEPARATE_REMINDER_COUNT = 2;
/** Android's inexact alarms can be this late. */
const MAX_DELIVERY_DELAY_HOURS = 1;
/** A time zone change moves a reminder by less than this. */
const DELIVERY_RECORD_HOURS = 48;

export interface ReminderSchedule {
  /** One for each notification, in ascending order of `fireAt`. */
  groups: ReminderGroup[];
  /** `true` when the limit left out the reminder of a deadline. */
  hasOmittedDeadlines: boolean;
  /** Reminders that are due but that the system may not have delivered yet. */
  recentlyDueReminders: Reminder[];
  /** The next value of `ReminderSources.scheduledTimes`. */
  scheduledTimes: ScheduledTimes;
}

function applyKindLimits(sortedReminders: readonly Reminder[]): Reminder[] {
  const countsByKind = new Map<ReminderKind, number>();
  return sortedReminders.filter(({ kind }) => {
    const count = (countsByKind.get(kind) ?? 0) + 1;
    countsByKind.set(kind, count);
    return count <= (MAX_COUNT_BY_KIND[kind] ?? Infinity);
  });
}

function groupSimultaneousReminders(reminders: readonly Reminder[]): ReminderGroup[] {
  return [...groupByKey(reminders, ({ fireAt }) => fireAt.getTime()).values()].flatMap((group) =>
    group.length > MAX_SEPARATE_REMINDER_COUNT
      ? [group]
      : group.map((reminder): ReminderGroup => [reminder]),
  );
}

function updateScheduledTimes(
  previousTimes: ScheduledTimes,
  pendingReminders: readonly Reminder[],
  now: Date,
): ScheduledTimes {
  const earliestTimeMs = subHours(now, DELIVERY_RECORD_HOURS).getTime();
  const deliveredEntries = Object.entries(previousTimes).filter(
    ([, timeMs]) => timeMs >= earliestTimeMs && timeMs <= now.getTime(),
  );
  const pendingEntries = pendingReminders.map(
    ({ key, fireAt }) => [key, fireAt.getTime()] as const,
  );
  return Object.fromEntries([...deliveredEntries, ...pendingEntries]);
}

/** Returns the reminders that should be pending at `now`: the nearest ones up to the limits. */
export function deriveReminders(sources: ReminderSources, now: Date): ReminderSchedule {
  const reminders = listReminders(sources, now);
  const upcomingReminders = reminders
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
  const upcomingGroups = groupSimultaneousReminders(applyKindLimits(upcomingReminders));
  const groups = upcomingGroups.slice(0, MAX_PENDING_NOTIFICATION_COUNT);
  const omittedReminders = upcomingGroups.slice(MAX_PENDING_NOTIFICATION_COUNT).flat();
  const earliestUndeliveredAt = subHours(now, MAX_DELIVERY_DELAY_HOURS);

  return {
    groups,
    hasOmittedDeadlines: omittedReminders.some(({ kind }) => !(kind in MAX_COUNT_BY_KIND)),
    recentlyDueReminders: reminders.filter(
      ({ fireAt }) => fireAt >= earliestUndeliveredAt && fireAt <= now,
    ),
    scheduledTimes: updateScheduledTimes(sources.scheduledTimes, groups.flat(), now),
  };
}
