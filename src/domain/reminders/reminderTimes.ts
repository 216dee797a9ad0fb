import { addDays } from 'date-fns/addDays';
import { clamp } from 'date-fns/clamp';
import { min } from 'date-fns/min';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { parseCalendarDate } from '../calendar/calendarDate';
import type { Todo, TodoType } from '../todos/todo';

const MORNING_HOUR = 9;
const EXAM_REMINDER_HOUR = 18;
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

function getTimeOnDay(day: Date, hour: number): Date {
  return setHours(startOfDay(day), hour);
}

function getMorningBefore(day: Date, offsetDays: number): Date {
  return getTimeOnDay(subDays(day, offsetDays), MORNING_HOUR);
}

/** Revision for an exam has no reminder of its own: the exam's countdown covers it. */
export function getTodoReminderTimes({
  type,
  dueDate,
  dueAt,
  examStartsAt,
}: Pick<Todo, 'type' | 'dueDate' | 'dueAt' | 'examStartsAt'>): Date[] {
  if (dueDate === null || (type === 'revision' && examStartsAt !== null)) return [];

  const dueDay = parseCalendarDate(dueDate);
  return TODO_OFFSET_DAYS[type].map((offsetDays) => {
    const morning = getMorningBefore(dueDay, offsetDays);
    return dueAt ? min([morning, subHours(dueAt, 1)]) : morning;
  });
}

export function getExamCountdownTimes(startsAt: Date): Date[] {
  return EXAM_COUNTDOWN_OFFSET_DAYS.map((offsetDays) => getMorningBefore(startsAt, offsetDays));
}

export function getExamReminderTime(startsAt: Date): Date {
  return getTimeOnDay(subDays(startsAt, 1), EXAM_REMINDER_HOUR);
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
