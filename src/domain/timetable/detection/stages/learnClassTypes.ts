import type { ParsedEvent } from './parseEvents';
import { groupByKey } from '../../../collections';
import { type Computation, filterInSteps, mapInSteps } from '../../../computation';
import { memoizeByKey } from '../../memoizeByKey';
import { collectSets, getShare } from '../../statistics';
import {
  COURSEWORK_WORDS,
  KIND_KEYWORDS,
  STANDALONE_EXAM_WORDS,
} from '../../vocabulary/eventKinds';
import { PERSONAL_WORDS } from '../../vocabulary/personalEvents';
import { splitWords } from '../../vocabulary/Vocabulary';
import type { ParsedText, Segment } from '../text/parseEventText';

/** A reading of "Algebra Huddle" as the stem "Algebra" and the class type "Huddle". */
interface TypedName {
  stem: string;
  classType: string;
}

type WordPosition = 'first' | 'last';

/** The share of events that have a class type, known or learned, in a layout that attaches one. */
const MIN_TYPED_SHARE = 0.8;
const MIN_STEM_COUNT = 3;
/** A word that is no Roman numeral. */
const CLASS_TYPE_PATTERN = /^(?![IVX]+$)\p{L}[\p{L}-]+$/u;

/** Returns the name at `position` of a title that has no known class type. */
function findUntypedName({ segments }: ParsedText, position: WordPosition): Segment | undefined {
  if (segments.some(({ classType }) => classType !== null)) return undefined;
  return segments
    .filter(({ name, isBracketed }) => name && !isBracketed)
    .at(position === 'first' ? 0 : -1);
}

function splitName(title: ParsedText, position: WordPosition): TypedName | null {
  const words = findUntypedName(title, position)?.name.split(' ') ?? [];
  const classType = (position === 'first' ? words.shift() : words.pop()) ?? '';
  const isPlausible = words.length > 0 && CLASS_TYPE_PATTERN.test(classType);
  return isPlausible ? { stem: words.join(' '), classType } : null;
}

/** "Spanish Club" and "Spanish Final" are no classes of "Spanish". */
function isClassTypeOutsideVocabulary({ classType }: TypedName): boolean {
  const words = splitWords(classType);
  return ![PERSONAL_WORDS, KIND_KEYWORDS, STANDALONE_EXAM_WORDS, COURSEWORK_WORDS].some((list) =>
    list.hasMatch(words),
  );
}

/** "Algebra Huddle" beside "Algebra Lecture": the word replaces a known class type. */
function filterByKnownTypes(
  candidates: readonly TypedName[],
  titles: readonly ParsedText[],
  position: WordPosition,
): TypedName[] {
  const hasTypeAtPosition = ({ name, stem, classType }: Segment): boolean =>
    classType !== null && name !== stem && name.startsWith(stem) === (position === 'last');
  const stems = new Set(titles.map(({ segments }) => segments.find(hasTypeAtPosition)?.stem));
  return candidates.filter(({ stem }) => stems.has(stem));
}

/** A few words alternate beside the same stems, and nearly every event has one of them. */
function filterByAlternation(
  candidates: readonly TypedName[],
  events: readonly ParsedEvent[],
): TypedName[] {
  const typesByStem = collectSets(candidates.map(({ stem, classType }) => [stem, classType]));
  const hasSeveralTypes = (stem: string): boolean => (typesByStem.get(stem)?.size ?? 0) > 1;
  const listStems = (names: readonly TypedName[]): string[] => [
    ...new Set(names.map(({ stem }) => stem)),
  ];
  const names = [...groupByKey(candidates, ({ classType }) => classType).values()]
    .filter((group) => listStems(group).filter(hasSeveralTypes).length > 1)
    .flat();
  const learnedShare = names.length / events.length;
  if (learnedShare <= 0.5) return [];
  const untypedShare = getShare(
    events,
    ({ title }) => findUntypedName(title, 'first') !== undefined,
  );
  const isLayout = learnedShare >= MIN_TYPED_SHARE * untypedShare;
  return isLayout && listStems(names).length >= MIN_STEM_COUNT ? names : [];
}

function* learnTypesAt(
  events: readonly ParsedEvent[],
  position: WordPosition,
): Computation<readonly ParsedEvent[]> {
  const getCandidate = memoizeByKey((title: ParsedText) => splitName(title, position));
  const titles = events.map(({ title }) => title);
  const candidates = (yield* mapInSteps(titles, getCandidate)).filter((name) => name !== null);
  if (candidates.length === 0) return events;
  const replacingNames = filterByKnownTypes(candidates, [...new Set(titles)], position);
  yield;
  const alternatingNames = filterByAlternation(candidates, events);
  const typedNames = new Set(
    yield* filterInSteps(
      [...new Set([...replacingNames, ...alternatingNames])],
      isClassTypeOutsideVocabulary,
    ),
  );
  if (typedNames.size === 0) return events;
  const applyType = memoizeByKey((title: ParsedText): ParsedText => {
    const typedSegment = findUntypedName(title, position);
    const segments = title.segments.map((segment) =>
      segment === typedSegment ? { ...segment, ...getCandidate(title) } : segment,
    );
    return { ...title, segments };
  });

  return yield* mapInSteps(events, (event) => {
    const candidate = getCandidate(event.title);
    if (!candidate || !typedNames.has(candidate)) return event;
    return {
      ...event,
      title: applyType(event.title),
      uncodedTitle: applyType(event.uncodedTitle),
      classType: event.classType ?? candidate.classType,
    };
  });
}

/** Stage 2: finds the class types that no word list has, at either end of a module's name. */
export function* learnClassTypes(
  events: readonly ParsedEvent[],
): Computation<readonly ParsedEvent[]> {
  return yield* learnTypesAt(yield* learnTypesAt(events, 'last'), 'first');
}
