import type { LinkedEventGroup } from './eventChoice';
import type { DateFormatter } from '../text/dateFormatter';
import { formatCount } from '../text/formatText';
import type { EventGroup } from '../timetable/corrections/eventGroups';
import type { EventRole } from '../timetable/corrections/timetableEntry';
import { findMode } from '../timetable/statistics';
import { getWeeklySlotKey } from '../timetable/weekIndex';

export const ROLE_LABELS: Record<EventRole, string> = {
  class: 'Class',
  exam: 'Exam',
  deadline: 'Deadline',
  ignored: 'Nothing',
};

const ROLE_NOUNS: Record<EventRole, [singular: string, plural: string]> = {
  class: ['class', 'classes'],
  exam: ['exam', 'exams'],
  deadline: ['deadline', 'deadlines'],
  ignored: ['hidden event', 'hidden events'],
};
const MIN_WEEKLY_SLOT_SHARE = 0.75;

function formatTimes({ entries }: EventGroup, formatter: DateFormatter): string {
  const [first, ...others] = entries;
  const last = others.at(-1);
  if (!last) return formatter.formatDate(first.startsAt);
  const slots = entries.map(({ startsAt }) => getWeeklySlotKey(startsAt));
  const usualSlot = findMode(slots);
  const usualEntry = entries[slots.indexOf(usualSlot?.value ?? '')];
  const isWeekly = (usualSlot?.count ?? 0) >= MIN_WEEKLY_SLOT_SHARE * entries.length;
  if (!usualEntry || !isWeekly || first.isAllDay)
    return formatter.formatDateRange(first.startsAt, last.startsAt);
  return `${formatter.formatWeekday(usualEntry.startsAt)} ${formatter.formatTime(usualEntry.startsAt)}`;
}

/** "10 classes · Mon 10:00", "22 classes · 5 Oct – 11 Dec" or "1 exam · Tue 12 Jan" */
export function formatEventGroup(group: LinkedEventGroup, formatter: DateFormatter): string {
  const isUnassignedClass = group.role === 'class' && group.moduleId === null;
  const [singular, plural] = isUnassignedClass ? ['event', 'events'] : ROLE_NOUNS[group.role];
  return `${formatCount(group.entries.length, singular, plural)} · ${formatTimes(group, formatter)}`;
}
