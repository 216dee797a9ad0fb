import { sum } from 'd3-array';

import type { NamePredicate, UncodedName } from './preferEstablishedNames';
import { groupByKey } from '../../../collections';
import {
  type Computation,
  flatMapInSteps,
  forEachInSteps,
  groupInSteps,
} from '../../../computation';
import { addToSet, countWeeks, RECURRING_WEEK_COUNT } from '../../statistics';
import { hasAcademicWord } from '../../vocabulary/personalEvents';

/** A subtitle that is taught alone for fewer weeks is a block of one module. */
const MIN_CONSECUTIVE_MODULE_WEEK_COUNT = 8;
/** "Computing: Databases" or "Computing - Databases" */
const SUBTITLE_SEPARATOR_PATTERN = /^ ?[:：–—-] ?$/;

/** Returns ": Databases" for "Computing: Databases", or an empty string. */
function getSubtitle({ event, name, titleNames: [first, second] }: UncodedName): string {
  if (first !== name || !second) return '';
  const separator =
    event.title.segments.findLast(({ stem }) => stem && second.startsWith(stem))?.separator ?? '';
  return SUBTITLE_SEPARATOR_PATTERN.test(separator) ? separator + second : '';
}

function countSelectionWeeks(selections: readonly UncodedName[]): number {
  return countWeeks(selections.map(({ event }) => event));
}

/** Returns the subtitles among `selections`, which share a name, that are modules of their own. */
function listModuleSubtitles(
  selections: readonly UncodedName[],
  isExclusive: (subtitle: string) => boolean,
  feedWeekCount: number,
): string[] {
  const minWeekCount = Math.min(RECURRING_WEEK_COUNT + 1, feedWeekCount);
  const series = [...groupByKey(selections, getSubtitle)].filter(
    ([subtitle, group]) =>
      subtitle !== '' && isExclusive(subtitle) && countSelectionWeeks(group) >= minWeekCount,
  );
  const subtitles = series.map(([subtitle]) => subtitle);
  // The second name is usually staff after a dash, and a topic after a colon in a single week.
  const namesSubjects = subtitles.some(
    (text) => (text.includes(':') && feedWeekCount > 1) || hasAcademicWord(text),
  );
  if (series.length < 2 || !namesSubjects) return [];

  const weekCounts = series.map(([, group]) => countSelectionWeeks(group));
  const totalWeekCount = countSelectionWeeks(series.flatMap(([, group]) => group));
  const areConcurrent = sum(weekCounts) - totalWeekCount >= minWeekCount;
  const fillTerms = weekCounts.every((count) => count >= MIN_CONSECUTIVE_MODULE_WEEK_COUNT);
  return areConcurrent || fillTerms ? subtitles : [];
}

/** Makes two modules of "Computing: Databases" and "Computing: Networks", unless "Computing" is known. */
export function* separateSubtitledModules(
  selections: UncodedName[],
  isKnownName: NamePredicate,
): Computation<UncodedName[]> {
  // A subtitle that follows several names is a class type, a campus or a teacher.
  const namesBySubtitle = new Map<string, Set<string>>();
  yield* forEachInSteps(selections, (item) =>
    addToSet(namesBySubtitle, getSubtitle(item), item.name),
  );
  const isExclusive = (subtitle: string): boolean => namesBySubtitle.get(subtitle)?.size === 1;
  const feedWeekCount = countSelectionWeeks(selections);
  const selectionsByName = yield* groupInSteps(selections, ({ name }) => name);

  return yield* flatMapInSteps([...selectionsByName], ([name, group]) => {
    const subtitles = isKnownName(name)
      ? []
      : listModuleSubtitles(group, isExclusive, feedWeekCount);
    return group.map((selection) => {
      const subtitle = getSubtitle(selection);
      const isModule = subtitles.includes(subtitle) || isKnownName(name + subtitle);
      return isModule ? { ...selection, name: name + subtitle } : selection;
    });
  });
}
