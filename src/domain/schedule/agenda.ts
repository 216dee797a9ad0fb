import { sort } from 'd3-array';
import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';

import { findCurrentOrNextClass } from './classSchedule';
import { parseCalendarDate } from '../calendar/calendarDate';
import { countDaysToExam, type Exam, isExamOver } from '../exams/exam';
import type { ModuleClass } from '../modules/moduleClass';
import type { Todo } from '../todos/todo';

export const AGENDA_DEADLINE_DAY_COUNT = 2;
const AGENDA_EXAM_DAY_COUNT = 14;

export type AgendaEntry = { time: Date } & (
  | { kind: 'class'; item: ModuleClass }
  | { kind: 'deadline'; item: Todo }
  | { kind: 'exam'; item: Exam }
);

interface AgendaSources {
  /** In time order. */
  classes: readonly ModuleClass[];
  /** Those due within `AGENDA_DEADLINE_DAY_COUNT` days. */
  todos: readonly Todo[];
  exams: readonly Exam[];
}

function listLaterClassEntries(classes: readonly ModuleClass[], now: Date): AgendaEntry[] {
  const leadingClass = findCurrentOrNextClass(classes, now);
  return classes
    .filter((item) => item !== leadingClass && item.endsAt > now && isSameDay(item.startsAt, now))
    .map((item) => ({ kind: 'class', item, time: item.startsAt }));
}

function listDeadlineEntries(todos: readonly Todo[]): AgendaEntry[] {
  const entries = todos.flatMap((item): AgendaEntry[] => {
    if (item.dueDate === null || item.completedAt !== null || item.isCancelled) return [];
    const time = item.dueAt ?? endOfDay(parseCalendarDate(item.dueDate));
    return [{ kind: 'deadline', item, time }];
  });
  return sort(entries, ({ time }) => time);
}

function listExamEntries(exams: readonly Exam[], now: Date): AgendaEntry[] {
  return exams
    .filter((item) => !isExamOver(item, now) && countDaysToExam(item, now) <= AGENDA_EXAM_DAY_COUNT)
    .map((item) => ({ kind: 'exam', item, time: item.startsAt }));
}

/**
 * Returns what follows the current or next class, in time order. The kinds take turns to fill
 * `maxEntryCount`, so a day of classes cannot hide an exam.
 */
export function buildAgenda(
  { classes, todos, exams }: AgendaSources,
  now: Date,
  maxEntryCount: number,
): AgendaEntry[] {
  const entriesByKind = [
    listExamEntries(exams, now),
    listDeadlineEntries(todos).filter(({ time }) => time >= now),
    listLaterClassEntries(classes, now),
  ];
  const selectedEntries = entriesByKind
    .flatMap((entries) => entries.map((entry, rank) => ({ entry, rank })))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, maxEntryCount)
    .map(({ entry }) => entry);
  return sort(selectedEntries, ({ time }) => time);
}
