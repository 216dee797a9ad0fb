import {
  createClassDeadline,
  createDeadline,
  getTimeOfDay,
  getWeekdayInWeek,
  isSameDeadline,
  type TimeOfDay,
} from './deadline';
import { filterClasses, isSameRule } from './repeatRule';
import type { ClassRule, DatedDeadline, RepeatRule, Todo, TodoInput, WeeklyRule } from './todo';
import { addCalendarDays, type CalendarDate, parseCalendarDate } from '../calendar/calendarDate';
import { findWeekContaining, getWeekEndDate, type Week } from '../calendar/week';
import { groupByKey } from '../collections';
import type { ModuleClass } from '../modules/moduleClass';
import type { DateFormatter } from '../text/dateFormatter';

const MAX_OCCURRENCE_COUNT = 400;

export interface SeriesSchedule {
  repeatRule: RepeatRule | null;
  startDate: CalendarDate;
  /** Applies to a weekly rule. */
  dueTime: TimeOfDay | null;
  moduleId: string | null;
}

/** Both lists are in time order. */
export interface SeriesCalendar {
  weeks: readonly Week[];
  classes: readonly ModuleClass[];
}

function listWeeklyDeadlines(
  { weekdayIndexes, intervalWeekCount }: WeeklyRule,
  { startDate, dueTime }: SeriesSchedule,
  weeks: readonly Week[],
): DatedDeadline[] {
  return weeks
    .filter((week) => week.isTeaching && getWeekEndDate(week) >= startDate)
    .map((week) =>
      weekdayIndexes
        .map((weekdayIndex) => getWeekdayInWeek(week, weekdayIndex))
        .sort((first, second) => first.getTime() - second.getTime())
        .map((day) => createDeadline(day, dueTime))
        .filter(({ dueDate }) => dueDate >= startDate),
    )
    .filter((weekDeadlines) => weekDeadlines.length > 0)
    .filter((_, weekIndex) => weekIndex % intervalWeekCount === 0)
    .flat();
}

/** A day with several matching classes has one deadline, at the first. */
function listClassDeadlines(
  { classType }: ClassRule,
  { startDate, moduleId }: SeriesSchedule,
  classes: readonly ModuleClass[],
): DatedDeadline[] {
  if (moduleId === null) return [];
  const deadlines = filterClasses(classes, { moduleId, classType })
    .map(createClassDeadline)
    .filter(({ dueDate }) => dueDate >= startDate);
  return Array.from(groupByKey(deadlines, ({ dueDate }) => dueDate).values(), ([first]) => first);
}

/** Returns the deadlines from `schedule.startDate` to the rule's end, within the first term that has any. */
export function listSeriesDeadlines(
  schedule: SeriesSchedule,
  { weeks, classes }: SeriesCalendar,
): DatedDeadline[] {
  const { repeatRule } = schedule;
  if (!repeatRule) return [];

  const deadlines =
    repeatRule.kind === 'weekly'
      ? listWeeklyDeadlines(repeatRule, schedule, weeks)
      : listClassDeadlines(repeatRule, schedule, classes);
  const deadlinesByTermId = groupByKey(
    deadlines,
    ({ dueDate }) => findWeekContaining(weeks, dueDate)?.termId ?? null,
  );
  deadlinesByTermId.delete(null);
  const [termDeadlines = []] = deadlinesByTermId.values();
  const { endDate } = repeatRule;
  return termDeadlines
    .filter(({ dueDate }) => !endDate || dueDate <= endDate)
    .slice(0, MAX_OCCURRENCE_COUNT);
}

function getLaterDate(first: CalendarDate, second: CalendarDate | null): CalendarDate {
  return second !== null && second > first ? second : first;
}

/** A new series starts on the date of `input`, and never in the past. */
export function createSchedule(input: TodoInput, today: CalendarDate): SeriesSchedule {
  return {
    repeatRule: input.repeatRule ?? null,
    startDate: getLaterDate(today, input.dueDate),
    dueTime: input.dueAt && getTimeOfDay(input.dueAt),
    moduleId: input.moduleId,
  };
}

function replaceWeekday(
  rule: WeeklyRule,
  oldDate: CalendarDate,
  newDate: CalendarDate,
): WeeklyRule {
  const weekdayIndexes = rule.weekdayIndexes.map((index) =>
    index === parseCalendarDate(oldDate).getDay() ? parseCalendarDate(newDate).getDay() : index,
  );
  return { ...rule, weekdayIndexes: [...new Set(weekdayIndexes)] };
}

/** The days that the rule gave to an occurrence and to the one before it. */
export interface OccurrencePosition {
  scheduledDate: CalendarDate;
  previousDate: CalendarDate | null;
}

/** A new rule always applies to the later occurrences too. */
export function changesSeriesRule(todo: Todo, input: TodoInput): boolean {
  return todo.seriesId !== null && !isSameRule(input.repeatRule ?? null, todo.repeatRule);
}

/**
 * Returns the schedule after `input` is saved over `todo` and all later occurrences, or null if it
 * stays the same. It starts with the week of `input`, so that Friday can become the day before.
 */
export function getEditedSchedule(
  todo: Todo & OccurrencePosition,
  input: TodoInput,
  { weeks, today }: { weeks: readonly Week[]; today: CalendarDate },
): SeriesSchedule | null {
  const schedule = createSchedule(input, today);
  const weekStartDate =
    findWeekContaining(weeks, schedule.startDate)?.startDate ?? schedule.startDate;
  const earliestDate = getLaterDate(
    today,
    todo.previousDate && addCalendarDays(todo.previousDate, 1),
  );
  const startDate = getLaterDate(earliestDate, weekStartDate);
  const { repeatRule } = schedule;

  if (!isSameRule(repeatRule, todo.repeatRule)) return { ...schedule, startDate };
  if (repeatRule?.kind === 'beforeClass') {
    return input.moduleId === todo.moduleId ? null : { ...schedule, startDate };
  }
  if (!repeatRule || input.dueDate === null || isSameDeadline(input, todo)) return null;
  return {
    ...schedule,
    startDate,
    repeatRule: replaceWeekday(repeatRule, todo.scheduledDate, input.dueDate),
  };
}

/** Tells the student why a rule gives no deadline. */
export function describeEmptySchedule({
  repeatRule,
  moduleId,
}: Pick<TodoInput, 'repeatRule' | 'moduleId'>): string {
  if (repeatRule?.endDate) return 'None fall before the end date. Choose a later one.';
  if (repeatRule?.kind !== 'beforeClass') {
    return 'There are no teaching weeks left to repeat in. Add your next term in Settings.';
  }
  return moduleId === null
    ? 'Choose the module whose classes this follows.'
    : 'This module has no more of those classes in your timetable.';
}

/** Returns, for example, "7 times, until Fri 26 Mar". */
export function describeSeries(
  input: TodoInput,
  deadlines: readonly DatedDeadline[],
  { formatDate }: DateFormatter,
): string {
  const lastDeadline = deadlines.at(-1);
  if (!lastDeadline) return describeEmptySchedule(input);
  if (deadlines.length === 1)
    return `Only once before the end ${input.repeatRule?.endDate ? 'date' : 'of term'}`;
  return `${deadlines.length} times, until ${formatDate(parseCalendarDate(lastDeadline.dueDate))}`;
}
