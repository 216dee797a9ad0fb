import { sort } from 'd3-array';
import { isSameDay } from 'date-fns/isSameDay';

import {
  getMinuteOfDay,
  getWeekday,
  listWeekDates,
  MINUTES_PER_HOUR,
  type TimetableClass,
} from './classSeries';
import { type CalendarDate, toCalendarDate } from '../calendar/calendarDate';
import type { Week } from '../calendar/week';
import { groupByKey } from '../collections';
import { type Exam, getExamEnd } from '../exams/exam';
import type { TodoListItem } from '../todos/todoListItem';

const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DEFAULT_START_HOUR = 9;
const MIN_HOUR_COUNT = 9;
const WEEKEND_WEEKDAYS = [6, 0];

interface ExamEvent {
  kind: 'exam';
  item: Exam;
}

export type TimetableEvent = { kind: 'class'; item: TimetableClass } | ExamEvent;

interface TimedEvent {
  event: TimetableEvent;
  startMinute: number;
  endMinute: number;
}

interface GridBlock extends TimedEvent {
  /** Events that overlap share the day's width in `laneCount` lanes. */
  laneIndex: number;
  laneCount: number;
}

export interface TimetableDay {
  date: CalendarDate;
  /** In start order. */
  blocks: GridBlock[];
  allDayEvents: ExamEvent[];
  deadlines: TodoListItem[];
}

export interface HourRange {
  startHour: number;
  endHour: number;
}

/** An event lasts at least a minute, and at most until the end of its first day. */
function toTimedEvent(event: TimetableEvent): TimedEvent {
  const { startsAt } = event.item;
  const endsAt = event.kind === 'class' ? event.item.endsAt : getExamEnd(event.item);
  const startMinute = getMinuteOfDay(startsAt);
  const endMinute = isSameDay(startsAt, endsAt) ? getMinuteOfDay(endsAt) : MINUTES_PER_DAY;
  return { event, startMinute, endMinute: Math.max(endMinute, startMinute + 1) };
}

/** Groups `timedEvents`, which are in start order, into runs that are connected by overlaps. */
function groupOverlappingEvents(timedEvents: readonly TimedEvent[]): TimedEvent[][] {
  const groups: TimedEvent[][] = [];
  for (const timedEvent of timedEvents) {
    const group = groups.at(-1);
    if (group?.some(({ endMinute }) => endMinute > timedEvent.startMinute)) group.push(timedEvent);
    else groups.push([timedEvent]);
  }
  return groups;
}

function assignLanes(group: readonly TimedEvent[]): GridBlock[] {
  const laneEndMinutes: number[] = [];
  const blocks = group.map((timedEvent) => {
    const freeIndex = laneEndMinutes.findIndex((endMinute) => endMinute <= timedEvent.startMinute);
    const laneIndex = freeIndex === -1 ? laneEndMinutes.length : freeIndex;
    laneEndMinutes[laneIndex] = timedEvent.endMinute;
    return { ...timedEvent, laneIndex };
  });
  return blocks.map((block) => ({ ...block, laneCount: laneEndMinutes.length }));
}

function buildGridBlocks(events: readonly TimetableEvent[]): GridBlock[] {
  const timedEvents = sort(events.map(toTimedEvent), ({ startMinute }) => startMinute);
  return groupOverlappingEvents(timedEvents).flatMap(assignLanes);
}

export function isDayEmpty({ blocks, allDayEvents, deadlines }: TimetableDay): boolean {
  return blocks.length + allDayEvents.length + deadlines.length === 0;
}

/** Returns Monday to Friday of `week`, and each weekend day that is not empty. */
export function buildTimetableDays(
  week: Pick<Week, 'startDate'>,
  contents: {
    classes: readonly TimetableClass[];
    exams: readonly Exam[];
    deadlines: readonly TodoListItem[];
  },
): TimetableDay[] {
  const classesByDate = groupByKey(contents.classes, ({ startsAt }) => toCalendarDate(startsAt));
  const examsByDate = groupByKey(contents.exams, ({ startsAt }) => toCalendarDate(startsAt));
  const days = listWeekDates(week).map((date) => {
    const classes = classesByDate.get(date) ?? [];
    const examEvents = (examsByDate.get(date) ?? []).map((item): ExamEvent => ({
      kind: 'exam',
      item,
    }));
    return {
      date,
      blocks: buildGridBlocks([
        ...classes.map((item): TimetableEvent => ({ kind: 'class', item })),
        ...examEvents.filter(({ item }) => !item.isAllDay),
      ]),
      allDayEvents: examEvents.filter(({ item }) => item.isAllDay),
      deadlines: contents.deadlines.filter(
        ({ dueDate, completedAt, isCancelled }) =>
          dueDate === date && completedAt === null && !isCancelled,
      ),
    };
  });
  return days.filter((day) => !isDayEmpty(day) || !WEEKEND_WEEKDAYS.includes(getWeekday(day.date)));
}

/** Returns whole hours that cover `blocks`. A short range grows towards the working day. */
export function getHourRange(blocks: readonly GridBlock[]): HourRange {
  const firstHour = Math.floor(
    Math.min(MINUTES_PER_DAY, ...blocks.map(({ startMinute }) => startMinute)) / MINUTES_PER_HOUR,
  );
  const lastHour = Math.ceil(
    Math.max(0, ...blocks.map(({ endMinute }) => endMinute)) / MINUTES_PER_HOUR,
  );
  const startHour = Math.min(firstHour, Math.max(DEFAULT_START_HOUR, lastHour - MIN_HOUR_COUNT));
  return { startHour, endHour: Math.max(lastHour, startHour + MIN_HOUR_COUNT) };
}
