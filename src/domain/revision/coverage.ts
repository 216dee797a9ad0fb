import type { CalendarDate } from '../calendar/calendarDate';
import { formatWeekTitle, type Week } from '../calendar/week';

/** The notes that an exam covers. */
export interface ExamCoverage {
  /** In addition to the exam's own module. */
  extraModuleIds: string[];
  /** Null starts at the first note. */
  firstWeekId: string | null;
  /** Null ends at the current week. */
  lastWeekId: string | null;
}

export function findWeekBounds(
  weeks: readonly Week[],
  { firstWeekId, lastWeekId }: ExamCoverage,
): Record<'firstWeek' | 'lastWeek', Week | undefined> {
  return {
    firstWeek: weeks.find(({ id }) => id === firstWeekId),
    lastWeek: weeks.find(({ id }) => id === lastWeekId),
  };
}

export function listCoveredWeeks(
  weeks: readonly Week[],
  coverage: ExamCoverage,
  today: CalendarDate,
): Week[] {
  const { firstWeek, lastWeek } = findWeekBounds(weeks, coverage);
  return weeks.filter(
    ({ startDate }) =>
      (!firstWeek || startDate >= firstWeek.startDate) &&
      startDate <= (lastWeek?.startDate ?? today),
  );
}

/** Returns a message if the weeks are in the wrong order. */
export function validateCoverage(weeks: readonly Week[], coverage: ExamCoverage): string | null {
  const { firstWeek, lastWeek } = findWeekBounds(weeks, coverage);
  const isReversed = firstWeek && lastWeek && firstWeek.startDate > lastWeek.startDate;
  return isReversed ? 'The last week can’t be before the first.' : null;
}

/** Returns, for example, "All weeks so far" or "Spring, Week 1 to Week 5". */
export function formatCoveredWeeks(weeks: readonly Week[], coverage: ExamCoverage): string {
  const { firstWeek, lastWeek } = findWeekBounds(weeks, coverage);
  if (!firstWeek) return lastWeek ? `Up to ${formatWeekTitle(lastWeek)}` : 'All weeks so far';
  if (!lastWeek) return `From ${formatWeekTitle(firstWeek)}`;
  if (firstWeek === lastWeek) return formatWeekTitle(firstWeek);
  const lastTitle =
    firstWeek.termId === lastWeek.termId ? lastWeek.label : formatWeekTitle(lastWeek);
  return `${formatWeekTitle(firstWeek)} to ${lastTitle}`;
}
