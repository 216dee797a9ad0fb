import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { getDurationMs } from './classifyEvents';
import type { IdentifiedEvent } from './identifyModules';
import { groupByKey } from '../../../collections';
import { type Computation, flatMapInSteps, groupInSteps } from '../../../computation';
import { countValues, countWeeks, getShare, RECURRING_WEEK_COUNT } from '../../statistics';
import { CLASS_TYPES } from '../../vocabulary/classTypes';
import { splitWords } from '../../vocabulary/Vocabulary';

/** The minimum event count from which a pattern is inferred. */
const MIN_SITTING_COUNT = 3;
const MIN_SITTING_DURATION_MS = 90 * millisecondsInMinute;
/** In a module with more unique titles, every class has its own topic. */
const MAX_UNIQUE_TITLE_SHARE = 0.25;

function isSittingCandidate(event: IdentifiedEvent): boolean {
  const { kind, code, classType, module } = event;
  return (
    kind === 'class' &&
    code !== null &&
    // Every event of "Software Tools Lab" has a class type.
    (classType === null || CLASS_TYPES.hasMatch(splitWords(module?.title ?? ''))) &&
    getDurationMs(event) >= MIN_SITTING_DURATION_MS
  );
}

/** True if each of `events` is the only one of its module, in a calendar of more than a week. */
function isListOfSittings(events: readonly IdentifiedEvent[]): boolean {
  const [first] = events;
  const last = events.at(-1);
  if (!first || !last || !events.every(isSittingCandidate)) return false;
  return (
    new Set(events.map(({ module }) => module)).size === events.length &&
    last.source.startsAt.getTime() - first.source.startsAt.getTime() > millisecondsInWeek
  );
}

/** Returns the last of one module's `events` if it has a new title and follows the weekly classes. */
function findFinalSitting(events: readonly IdentifiedEvent[]): IdentifiedEvent | undefined {
  const last = events.at(-1);
  if (!last || !isSittingCandidate(last) || events.some(({ kind }) => kind === 'exam'))
    return undefined;
  const titleCounts = countValues(events.map(({ source }) => source.title));
  const hasUniqueTitle = ({ source }: IdentifiedEvent): boolean =>
    titleCounts.get(source.title) === 1;
  const isWeekly =
    countWeeks(events) > RECURRING_WEEK_COUNT &&
    getShare(events, hasUniqueTitle) < MAX_UNIQUE_TITLE_SHARE;
  const isInLaterWeek = events.at(-2)?.weekIndex !== last.weekIndex;
  return isWeekly && isInLaterWeek && hasUniqueTitle(last) ? last : undefined;
}

/** Returns the words of the title of `sitting` that the title of `firstEvent` lacks. */
function getAddedWords(sitting: IdentifiedEvent, firstEvent: IdentifiedEvent): string {
  const listWords = ({ title }: IdentifiedEvent): string[] =>
    title.segments.flatMap(({ words }) => words);
  const classWords = new Set(listWords(firstEvent));
  return listWords(sitting)
    .filter((word) => !classWords.has(word))
    .join(' ');
}

/** Returns the last events of the modules, if several of them add the same words to their title. */
function* listFinalSittings(events: readonly IdentifiedEvent[]): Computation<IdentifiedEvent[]> {
  const eventsByModule = yield* groupInSteps(events, ({ module }) => module);
  const candidates = yield* flatMapInSteps([...eventsByModule.values()], (group) => {
    const sitting = findFinalSitting(group);
    return sitting ? [{ sitting, addedWords: getAddedWords(sitting, group[0]) }] : [];
  });
  return [...groupByKey(candidates, ({ addedWords }) => addedWords)]
    .filter(([addedWords, { length }]) => addedWords !== '' && length >= MIN_SITTING_COUNT)
    .flatMap(([, group]) => group.map(({ sitting }) => sitting));
}

/** Stage 7: marks the exams that have no known exam word, by their position among the `events`. */
export function* inferExams(
  events: IdentifiedEvent[],
  knownMatchKeys: ReadonlySet<string>,
): Computation<IdentifiedEvent[]> {
  // The last classes of a feed also occur once each, but an earlier sync knows their modules.
  const isExamTimetable =
    events.length >= MIN_SITTING_COUNT &&
    isListOfSittings(events) &&
    !events.some(({ module }) => module && knownMatchKeys.has(module.matchKey));
  const sittings = new Set(isExamTimetable ? events : yield* listFinalSittings(events));
  return events.map((event) => (sittings.has(event) ? { ...event, kind: 'exam' } : event));
}
