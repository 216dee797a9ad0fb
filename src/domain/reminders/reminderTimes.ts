import { addDays } from 'date-fns/addDays';
import { clamp } from 'date-fns/clamp';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { type CalendarDate, countDaysBetween, parseCalendarDate } from '../calendar/calendarDate';
import type { Exam } from '../exams/exam';
import type { Todo, TodoType } from '../todos/todo';

const MORNING_HOUR = 9;
const EVENING_HOUR = 18;
const LAST_HOUR = 23;
const LATEST_RECALL_HOUR = 21;

const TODO_OFFSET_DAYS: Record<TodoType, number[]> = {
  assignment: [14, 7, 3, 1, 0],
  task: [1],
  reading: [0],
  revision: [0],
};
const EXAM_COUNTDOWN_OFFSET_DAYS = [7, 6, 5, 4, 3, 2, 1];
const RECALL_OFFSET_DAYS = [7, 14, 28];
const RENEWAL_OFFSET_DAYS = 7;

/** Both lists are in ascending order. */
export interface ReminderTimes {
  times: Date[];
  /** Once all of `times` have passed, the next of these applies. At most one is delivered. */
  fallbackTimes?: Date[];
}

/** Returns `hour` o'clock on the day that is `offsetDays` before `day`. */
function getTimeOnDay(day: Date, hour: number, offsetDays = 0): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate() - offsetDays, hour);
}

function getMorningBefore(day: Date, offsetDays: number): Date {
  return getTimeOnDay(day, MORNING_HOUR, offsetDays);
}

/** 09:00, or `latestTime` if that is earlier. */
function getReminderMorning(dueDay: Date, latestTime: Date | null, offsetDays: number): Date {
  const morning = getMorningBefore(dueDay, offsetDays);
  return latestTime && latestTime < morning ? latestTime : morning;
}

/** `previousDueDate` is that of the previous occurrence. The days up to it have no reminder. */
export function getTodoReminderTimes(
  { type, dueDate, dueAt }: Pick<Todo, 'type' | 'dueDate' | 'dueAt'>,
  previousDueDate: CalendarDate | null = null,
): ReminderTimes {
  if (dueDate === null) return { times: [] };

  const dueDay = parseCalendarDate(dueDate);
  const intervalDays = previousDueDate ? countDaysBetween(previousDueDate, dueDate) : Infinity;
  const offsets = TODO_OFFSET_DAYS[type].filter((offsetDays) => offsetDays < intervalDays);
  const latestTime = dueAt && subHours(dueAt, 1);
  const lateTimes = latestTime
    ? [latestTime]
    : [getTimeOnDay(dueDay, EVENING_HOUR), getTimeOnDay(dueDay, LAST_HOUR)];
  return {
    times: offsets.map((offsetDays) => getReminderMorning(dueDay, latestTime, offsetDays)),
    fallbackTimes: offsets.includes(0)
      ? lateTimes
      : [getReminderMorning(dueDay, latestTime, 0), ...lateTimes],
  };
}

export function getExamCountdownTimes(startsAt: Date): Date[] {
  return EXAM_COUNTDOWN_OFFSET_DAYS.map((offsetDays) => getMorningBefore(startsAt, offsetDays));
}

export function getExamReminderTimes({ startsAt, isAllDay }: Exam): ReminderTimes {
  const latestTime = subHours(startsAt, 1);
  return {
    times: [getTimeOnDay(startsAt, EVENING_HOUR, 1)],
    fallbackTimes: isAllDay
      ? [getMorningBefore(startsAt, 0)]
      : [getReminderMorning(startsAt, latestTime, 0), latestTime],
  };
}

export function getRecallTimes(createdAt: Date): Date[] {
  return RECALL_OFFSET_DAYS.map((offsetDays) => {
    const fireAt = addDays(createdAt, offsetDays);
    return clamp(fireAt, {
      start: getTimeOnDay(fireAt, MORNING_HOUR),
      end: getTimeOnDay(fireAt, LATEST_RECALL_HOUR),
    });
  });
}

/** A note created before the returned instant has no recall reminder after `now`. */
export function getEarliestRecallCreationTime(now: Date): Date {
  return startOfDay(subDays(now, Math.max(...RECALL_OFFSET_DAYS)));
}

export function getRenewalNoticeTime(renewsAt: Date): Date {
  return getMorningBefore(renewsAt, RENEWAL_OFFSET_DAYS);
}
