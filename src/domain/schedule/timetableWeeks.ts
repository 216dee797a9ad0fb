import { type CalendarDate, toCalendarDate } from '../calendar/calendarDate';
import { findWeekContaining, getCurrentWeek, getWeekEndDate, type Week } from '../calendar/week';
import { addCalendarWeeks, listWeekStartDates } from '../calendar/weekGrid';
import { DEFAULT_BREAK_NAME } from '../terms/calendarProfile';

/** An exam that is further from the last week probably has a mistyped year. */
const MAX_APPENDED_WEEK_COUNT = 26;
const EXAM_WEEK_LABEL = 'Exams';

/**
 * Returns `weeks`, continued to the last of `exams` because exams often follow the last term. The
 * appended weeks are not stored. A vacation week with an exam is labelled as such.
 */
export function listTimetableWeeks(
  weeks: readonly Week[],
  exams: readonly { startsAt: Date }[],
): Week[] {
  const lastWeek = weeks.at(-1);
  if (!lastWeek) return [];
  const laterWeeks = listWeekStartDates(
    addCalendarWeeks(lastWeek.startDate, 1),
    MAX_APPENDED_WEEK_COUNT,
  ).map((startDate): Week => ({
    id: startDate,
    startDate,
    termId: null,
    termName: null,
    isTeaching: false,
    number: null,
    label: DEFAULT_BREAK_NAME,
  }));
  const allWeeks = [...weeks, ...laterWeeks];
  const examWeeks = new Set(
    exams.map(({ startsAt }) => findWeekContaining(allWeeks, toCalendarDate(startsAt))),
  );
  const weekCount = Math.max(
    weeks.length,
    allWeeks.findLastIndex((week) => examWeeks.has(week)) + 1,
  );
  return allWeeks
    .slice(0, weekCount)
    .map((week) =>
      examWeeks.has(week) && week.label === DEFAULT_BREAK_NAME
        ? { ...week, label: EXAM_WEEK_LABEL }
        : week,
    );
}

/** Like `getCurrentWeek`, but it follows `today` past the last term. */
export function getCurrentTimetableWeek(
  weeks: readonly Week[],
  today: CalendarDate,
): Week | undefined {
  const currentWeek = getCurrentWeek(weeks, today);
  if (!currentWeek || today <= getWeekEndDate(currentWeek)) return currentWeek;
  return findWeekContaining(weeks, today) ?? currentWeek;
}
