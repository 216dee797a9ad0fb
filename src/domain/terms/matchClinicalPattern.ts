import { getCalendarCatalog } from './calendarCatalog';
import { type CalendarProfile, getCalendarRules } from './calendarProfile';
import type { ClinicalPattern } from './calendarSystem';
import { fitTermDates, NOMINAL_TOLERANCE_WEEKS } from './fitTermDates';
import { splitNameWords } from './splitNameWords';
import type { TermDates } from './term';

const MAX_STANDARD_TEACHING_WEEK_COUNT = 15;
/** One "Medical Law" module does not make a course clinical. */
const MIN_CLINICAL_TITLE_SHARE = 0.4;

function exceedsStandardTermLength({ weekCount, breakStartDates }: TermDates): boolean {
  return weekCount - breakStartDates.length > MAX_STANDARD_TEACHING_WEEK_COUNT;
}

function findSubjectPattern(moduleTitles: readonly string[]): ClinicalPattern | undefined {
  const { clinicalPatterns } = getCalendarCatalog();
  const patternsByTitle = moduleTitles
    .map(splitNameWords)
    .map((words) =>
      clinicalPatterns.filter(({ keywords }) => words.some((word) => keywords.includes(word))),
    )
    .filter((patterns) => patterns.length > 0);
  if (patternsByTitle.length < moduleTitles.length * MIN_CLINICAL_TITLE_SHARE) return undefined;
  // Dental and veterinary courses also teach anatomy and surgery, so their own keywords take precedence.
  const matchedPatterns = patternsByTitle.flat();
  return matchedPatterns.find(({ id }) => id !== 'medicine') ?? matchedPatterns[0];
}

/** A term of over 15 teaching weeks is clinical if its subjects are, or if it exceeds the system's. */
export function matchClinicalPattern(
  spans: readonly TermDates[],
  moduleTitles: readonly string[],
  profile: CalendarProfile,
): CalendarProfile['clinicalPatternId'] {
  if (!spans.some(exceedsStandardTermLength)) return null;
  const subjectPattern = findSubjectPattern(moduleTitles);
  if (subjectPattern) return subjectPattern.id;

  const { termPatterns } = getCalendarRules(profile);
  const maxWeekCount = Math.max(...termPatterns.map((pattern) => pattern.maxWeekCount));
  const exceedsSystemLength = fitTermDates(spans, profile).some(
    (term) =>
      exceedsStandardTermLength(term) && term.weekCount > maxWeekCount + NOMINAL_TOLERANCE_WEEKS,
  );
  return exceedsSystemLength ? 'medicine' : null;
}
