import type { IdentifiedEvent } from './identifyModules';
import type { DetectedModule } from '../../detectedTimetable';
import { countValues, RECURRING_WEEK_COUNT } from '../../statistics';
import { COURSEWORK_WORDS } from '../../vocabulary/eventKinds';
import { HOUSEHOLD_WORDS, PERSONAL_WORDS } from '../../vocabulary/personalEvents';
import { splitWords } from '../../vocabulary/Vocabulary';

function getMonthlyKey({ source }: IdentifiedEvent): string {
  return `${source.title}\n${source.startsAt.getDate()}`;
}

/**
 * Returns a predicate for whether an exam or deadline among `events` is no part of a course: it names no
 * module, subject or coursework, and has a personal word or recurs on one day of the month.
 */
export function createPersonalAssessmentPredicate(
  events: readonly IdentifiedEvent[],
  modules: readonly DetectedModule[],
): (event: IdentifiedEvent) => boolean {
  const likelyKeys = new Set(
    modules.filter(({ isLikelyModule }) => isLikelyModule).map(({ matchKey }) => matchKey),
  );
  const monthlyCounts = countValues(
    events.filter(({ kind }) => kind === 'deadline').map(getMonthlyKey),
  );
  return (event) => {
    if (event.code !== null || likelyKeys.has(event.module?.matchKey ?? '')) return false;
    const words = splitWords(event.source.title);
    const wordKinds = PERSONAL_WORDS.findMatches(words).map(({ value }) => value);
    if (wordKinds.includes('academic') || COURSEWORK_WORDS.hasMatch(words)) return false;
    const isMonthly = (monthlyCounts.get(getMonthlyKey(event)) ?? 0) > RECURRING_WEEK_COUNT;
    return isMonthly || wordKinds.includes('certain') || HOUSEHOLD_WORDS.hasMatch(words);
  };
}
