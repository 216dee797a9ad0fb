import type { CalendarProfile } from './calendarProfile';
import { suggestNextTerm } from './editTerms';
import { type LabeledWeek, labelWeeks } from './labelWeeks';
import { alignTerm, listRemainingTerms, type Term } from './term';
import type { CalendarDate } from '../calendar/calendarDate';

const EXAMPLE_WEEK_COUNT = 3;

/** Returns three weeks of the current term as `profile` labels them: those around its first break. */
export function listExampleWeeks(
  terms: readonly Term[],
  profile: CalendarProfile,
  today: CalendarDate,
): LabeledWeek[] {
  const exampleTerms =
    terms.length > 0
      ? terms.map((term) => alignTerm(term, profile.numbering.firstWeekday))
      : [{ ...suggestNextTerm([], profile, today), id: 'example' }];
  const [currentTerm] = listRemainingTerms(exampleTerms, today);
  const weeks = labelWeeks(exampleTerms, profile).filter(
    ({ termId }) => termId === currentTerm?.id,
  );
  const startIndex = Math.max(0, weeks.findIndex(({ isTeaching }) => !isTeaching) - 1);
  return weeks.slice(startIndex, startIndex + EXAMPLE_WEEK_COUNT);
}
