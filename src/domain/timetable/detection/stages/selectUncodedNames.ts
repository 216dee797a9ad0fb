import { createNameReader } from './createNameReader';
import { mergeNameVariants } from './mergeNameVariants';
import {
  type NamePredicate,
  preferEstablishedNames,
  type UncodedName,
} from './preferEstablishedNames';
import type { CodedEvent } from './selectCodes';
import { listNamedNoteLines, removeAssessmentWords } from './selectCodeTitles';
import { separateSubtitledModules } from './separateSubtitledModules';
import {
  type Computation,
  filterInSteps,
  flatMapInSteps,
  forEachInSteps,
  groupInSteps,
  mapInSteps,
} from '../../../computation';
import { collapseWhitespace } from '../../../text/normalizeText';
import { countWeeks, getSeriesWeekCount, getShare, RECURRING_WEEK_COUNT } from '../../statistics';
import { CLASS_TYPES } from '../../vocabulary/classTypes';
import { hasAcademicWord } from '../../vocabulary/personalEvents';
import { splitWords } from '../../vocabulary/Vocabulary';
import { findSharedSuffix, removeSuffix } from '../text/findSharedSuffix';

interface NameRow {
  names: string[];
  weekIndex: number;
}

/** The events that have `name` at one index of their titles. */
interface NameGroup {
  name: string;
  eventCount: number;
  weekCount: number;
}

const LAST_INDEX = -1;
const MAX_PROGRAMME_COUNT = 2;
const MAX_CLASS_TYPE_COUNT = 3;
const MIN_STAFF_COUNT = 3;
/** "Sam Lee", "LEE Sam" or "S. Lee" */
const PERSON_NAME_PATTERN = /^\p{Lu}[\p{L}.'’-]*( \p{Lu}[\p{L}.'’-]*){1,2}$/u;

function* groupByName(rows: readonly NameRow[], index: number): Computation<NameGroup[]> {
  const rowsByName = yield* groupInSteps(rows, ({ names }) => names.at(index) ?? '');
  return yield* mapInSteps([...rowsByName], ([name, group]) => ({
    name,
    eventCount: group.length,
    weekCount: countWeeks(group),
  }));
}

/** "Cell membranes - Physiology": a topic that changes from class to class comes first. */
function startsWithTopic(firstGroups: NameGroup[], lastGroups: NameGroup[]): boolean {
  const isRecurring = ({ weekCount }: NameGroup): boolean => weekCount >= RECURRING_WEEK_COUNT;
  // Before one or two last names, which may be campuses, a block course looks like a topic.
  const hasOneOffFirstNames = getShare(firstGroups, ({ eventCount }) => eventCount === 1) > 0.5;
  return (
    getShare(firstGroups, isRecurring) < 1 / 3 &&
    firstGroups.length >= 2 * lastGroups.length &&
    (lastGroups.length > 2 || hasOneOffFirstNames) &&
    lastGroups.some(isRecurring)
  );
}

/** "BSc Physics - Optics", "Colloque - Optics": a programme or an unknown class type comes first. */
function startsWithSharedName(firstGroups: NameGroup[], secondSeries: NameGroup[]): boolean {
  const firstNameCount = firstGroups.length;
  const isProgramme =
    firstNameCount <= MAX_PROGRAMME_COUNT && secondSeries.length >= 3 * firstNameCount;
  const isClassType =
    firstNameCount > 1 &&
    firstNameCount <= MAX_CLASS_TYPE_COUNT &&
    secondSeries.length >= 2 * firstNameCount &&
    firstGroups.every(({ name }) => !name.includes(' '));
  return isProgramme || isClassType;
}

/** "Sam Lee - Linear Algebra": every first name reads as a person, and several second ones as subjects. */
function startsWithStaff(firstSeries: NameGroup[], secondSeries: NameGroup[]): boolean {
  return (
    firstSeries.length >= MIN_STAFF_COUNT &&
    firstSeries.every(({ name }) => PERSON_NAME_PATTERN.test(name) && !hasAcademicWord(name)) &&
    secondSeries.filter(({ name }) => hasAcademicWord(name)).length > 1
  );
}

/** Returns which of a title's names is the module. It is the first unless the others show not. */
function* findNameIndex(
  allRows: readonly NameRow[],
  isKnownName: NamePredicate,
): Computation<number> {
  const rows = yield* filterInSteps(allRows, ({ names }) => names.length > 1);
  if (rows.length <= allRows.length / 3) return 0;
  const endsWithKnownName = ({ names }: NameRow): boolean =>
    names.findIndex(isKnownName) === names.length - 1;
  const knownRows = yield* filterInSteps(rows, endsWithKnownName);
  if (knownRows.length > rows.length / 2) return LAST_INDEX;

  const firstGroups = yield* groupByName(rows, 0);
  const lastGroups = yield* groupByName(rows, LAST_INDEX);
  if (startsWithTopic(firstGroups, lastGroups)) return LAST_INDEX;

  const seriesWeekCount = getSeriesWeekCount(countWeeks(rows));
  const isSeries = ({ weekCount }: NameGroup): boolean => weekCount >= seriesWeekCount;
  const secondSeries = (yield* groupByName(rows, 1)).filter(isSeries);
  const isSecondName =
    startsWithSharedName(firstGroups, secondSeries) ||
    startsWithStaff(firstGroups.filter(isSeries), secondSeries);
  return isSecondName ? 1 : 0;
}

/** Returns a name for a title that reads as keywords and identifiers only, such as "MA1 Lecture". */
function getFallbackName(event: CodedEvent): Pick<UncodedName, 'name' | 'fitsLayout'> {
  const { title, source, classType } = event;
  const abbreviation = (title.codeCandidates[0]?.code ?? title.segments[0]?.text ?? '')
    .split(' ')
    .find(
      (word) =>
        word === word.toUpperCase() &&
        word !== word.toLowerCase() &&
        !CLASS_TYPES.hasMatch(splitWords(word)),
    );
  if (abbreviation && abbreviation.length > 1) return { name: abbreviation, fitsLayout: true };
  const isBareType = classType !== null && title.segments.length === 1;
  const noteName = isBareType ? listNamedNoteLines(event)[0]?.segments[0]?.name : undefined;
  return { name: noteName ?? collapseWhitespace(source.title), fitsLayout: noteName !== undefined };
}

/** Returns the module name of each of `events`, which have no code, that names anything. */
export function* selectUncodedNames(
  events: readonly CodedEvent[],
  isKnownName: NamePredicate,
): Computation<Map<CodedEvent, UncodedName>> {
  const classes = events.filter(({ kind }) => kind === 'class');
  const layoutEvents = classes.length > 0 ? classes : events;
  const readTitleNames = yield* createNameReader([layoutEvents.map(({ title }) => title)]);
  const readFieldNames = yield* createNameReader([
    layoutEvents.map(({ moduleField }) => moduleField),
  ]);

  const rows = yield* mapInSteps(layoutEvents, ({ title, weekIndex }) => ({
    names: readTitleNames(title).names,
    weekIndex,
  }));
  const nameIndex = yield* findNameIndex(rows, isKnownName);
  const rowNames = yield* mapInSteps(rows, ({ names }) => names.at(nameIndex));
  const titleNames = [...new Set(rowNames)].filter((name) => name !== undefined);
  const suffix = findSharedSuffix(titleNames, isKnownName);
  // "Course: BSc Physics" on events with many different titles names the programme.
  const fieldNames = new Set(
    yield* flatMapInSteps(events, ({ moduleField }) =>
      readFieldNames(moduleField).names.slice(0, 1),
    ),
  );
  const isFieldProgramme = fieldNames.size === 1 && titleNames.length > 2;

  function selectName(event: CodedEvent): UncodedName | null {
    const [fieldName] = readFieldNames(event.moduleField).names;
    if (fieldName && !isFieldProgramme)
      return { event, name: fieldName, titleNames: [], fitsLayout: true };
    const isClass = event.kind === 'class';
    const { names, bracketedNames } = readTitleNames(
      isClass ? event.title : removeAssessmentWords(event.title),
    );
    const name = names.at(nameIndex) ?? names[0] ?? bracketedNames[0];
    if (!name) return isClass ? { event, titleNames: [], ...getFallbackName(event) } : null;
    return {
      event,
      titleNames: names,
      name: removeSuffix(name, suffix),
      fitsLayout:
        nameIndex === 0 ||
        event.title.segments.filter(({ isBracketed }) => !isBracketed).length > 1,
    };
  }

  let selections = yield* flatMapInSteps(events, (event) => {
    const selection = selectName(event);
    return selection?.name ? [selection] : [];
  });
  for (const refineNames of [separateSubtitledModules, preferEstablishedNames, mergeNameVariants])
    selections = yield* refineNames(selections, isKnownName);
  const namesByEvent = new Map<CodedEvent, UncodedName>();
  yield* forEachInSteps(selections, (selection) => namesByEvent.set(selection.event, selection));
  return namesByEvent;
}
