import { parseCalendarDate } from '../calendar/calendarDate';
import type { Week } from '../calendar/week';
import { groupByKey } from '../collections';

export interface TermSection {
  termId: string;
  termName: string;
  /** The term's weeks, followed by those of the vacation after it. */
  weeks: Week[];
}

/** Splits `weeks` at each term's start. Weeks before the first term join the first section. */
export function splitIntoTermSections(weeks: readonly Week[]): TermSection[] {
  const sections: TermSection[] = [];
  const leadingWeeks: Week[] = [];
  for (const week of weeks) {
    const { termId, termName } = week;
    if (termId !== null && termName !== null && termId !== sections.at(-1)?.termId) {
      sections.push({ termId, termName, weeks: leadingWeeks.splice(0) });
    }
    (sections.at(-1)?.weeks ?? leadingWeeks).push(week);
  }
  return sections;
}

export function findTermSection(
  sections: readonly TermSection[],
  weekId: string,
): TermSection | undefined {
  return sections.find(({ weeks }) => weeks.some(({ id }) => id === weekId));
}

/** Appends the year to a `termName` that a later term reuses, as in a second academic year. */
export function disambiguateTermNames(weeks: readonly Week[]): Week[] {
  const latestTermIdsByName = new Map(weeks.map(({ termName, termId }) => [termName, termId]));
  const weeksByTermId = groupByKey(weeks, ({ termId }) => termId);

  return weeks.map((week) => {
    if (latestTermIdsByName.get(week.termName) === week.termId) return week;
    const [firstWeek] = weeksByTermId.get(week.termId) ?? [week];
    const year = parseCalendarDate(firstWeek.startDate).getFullYear();
    return { ...week, termName: `${week.termName} ${year}` };
  });
}
