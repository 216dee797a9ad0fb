import type { Week } from '../calendar/week';
import { splitIntoTermSections, type TermSection } from '../schedule/termSections';

interface ModuleCalendar {
  weeks: readonly Week[];
  /** The terms in which the module is taught. */
  termIds: readonly string[];
  noteWeekIds: readonly string[];
}

/**
 * Returns, by term, the weeks with a note and the current week while the module is taught. Before
 * the first note, returns the teaching weeks of its current or nearest term.
 */
export function listModuleSections(
  { weeks, termIds, noteWeekIds }: ModuleCalendar,
  currentWeek: Week | undefined,
): TermSection[] {
  const sections = splitIntoTermSections(weeks);
  const taughtSections = sections.filter(({ termId }) => termIds.includes(termId));
  const isCurrentOrLater = ({ startDate }: Week): boolean =>
    startDate >= (currentWeek?.startDate ?? '');
  const nearestSection =
    taughtSections.find((section) => section.weeks.some(isCurrentOrLater)) ?? taughtSections.at(-1);

  function isListed({ id, isTeaching }: Week, section: TermSection): boolean {
    if (noteWeekIds.includes(id)) return true;
    return (
      section === nearestSection &&
      (id === currentWeek?.id || (isTeaching && noteWeekIds.length === 0))
    );
  }

  return sections
    .map((section) => ({
      ...section,
      weeks: section.weeks.filter((week) => isListed(week, section)),
    }))
    .filter((section) => section.weeks.length > 0);
}

export type WeekDirection = 'previous' | 'next';
export type AdjacentWeeks = Record<WeekDirection, Week | undefined>;

/** Skips each week in which the module has neither teaching nor a note. */
export function findAdjacentWeeks(
  { weeks, termIds, noteWeekIds }: ModuleCalendar,
  week: Week,
): AdjacentWeeks {
  const moduleWeeks = weeks.filter(
    ({ id, termId, isTeaching }) =>
      noteWeekIds.includes(id) || (isTeaching && termId !== null && termIds.includes(termId)),
  );
  return {
    previous: moduleWeeks.findLast(({ startDate }) => startDate < week.startDate),
    next: moduleWeeks.find(({ startDate }) => startDate > week.startDate),
  };
}
