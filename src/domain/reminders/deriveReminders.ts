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

/** Returns the reminders of each distinct time, in ascending order. Most share a few times. */
function groupByFireTime(reminders: readonly Reminder[]): ReminderGroup[] {
  return [...groupByKey(reminders, ({ fireAt }) => fireAt.getTime())]
    .sort(([firstTimeMs], [secondTimeMs]) => firstTimeMs - secondTimeMs)
    .map(([, group]) => group);
}

/** Applies `MAX_COUNT_BY_KIND`, and returns one group for each notification. */
function listNotificationGroups(timeGroups: readonly ReminderGroup[]): ReminderGroup[] {
  const countsByKind = new Map<ReminderKind, number>();
  function takeKindSlot({ kind }: Reminder): boolean {
    const count = (countsByKind.get(kind) ?? 0) + 1;
    countsByKind.set(kind, count);
    return count <= (MAX_COUNT_BY_KIND[kind] ?? Infinity);
  }

  return timeGroups.flatMap((timeGroup): ReminderGroup[] => {
    const [first, ...others] = timeGroup.filter(takeKindSlot);
    if (!first) return [];
    const group: ReminderGroup = [first, ...others];
    return group.length > MAX_SEPARATE_REMINDER_COUNT
      ? [group]
      : group.map((reminder) => [reminder]);
  });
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
  const timeGroups = groupByFireTime(listReminders(sources, now));
  const upcomingGroups = listNotificationGroups(timeGroups.filter(([{ fireAt }]) => fireAt > now));
  const groups = upcomingGroups.slice(0, MAX_PENDING_NOTIFICATION_COUNT);
  const omittedReminders = upcomingGroups.slice(MAX_PENDING_NOTIFICATION_COUNT).flat();
  const earliestUndeliveredAt = subHours(now, MAX_DELIVERY_DELAY_HOURS);

  return {
    groups,
    hasOmittedDeadlines: omittedReminders.some(({ kind }) => !(kind in MAX_COUNT_BY_KIND)),
    recentlyDueReminders: timeGroups
      .filter(([{ fireAt }]) => fireAt >= earliestUndeliveredAt && fireAt <= now)
      .flat(),
    scheduledTimes: updateScheduledTimes(sources.scheduledTimes, groups.flat(), now),
  };
}
