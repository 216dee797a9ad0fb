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
import { groupByKey } from '../../../collections';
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

const LAST_INDEX = -1;
const MAX_PROGRAMME_COUNT = 2;
const MAX_CLASS_TYPE_COUNT = 3;
const MIN_STAFF_COUNT = 3;
/** "Sam Lee", "LEE Sam" or "S. Lee" */
const PERSON_NAME_PATTERN = /^\p{Lu}[\p{L}.'’-]*( \p{Lu}[\p{L}.'’-]*){1,2}$/u;

function groupByName(rows: readonly NameRow[], index: number): NameRow[][] {
  return [...groupByKey(rows, ({ names }) => names.at(index)).values()];
}

/** "Cell membranes - Physiology": a topic that changes from class to class comes first. */
function startsWithTopic(rows: readonly NameRow[]): boolean {
  const isRecurring = (group: NameRow[]): boolean => countWeeks(group) >= RECURRING_WEEK_COUNT;
  const firstGroups = groupByName(rows, 0);
  const lastGroups = groupByName(rows, LAST_INDEX);
  // Before one or two last names, which may be campuses, a block course looks like a topic.
  const hasOneOffFirstNames = getShare(firstGroups, ({ length }) => length === 1) > 0.5;
  return (
    getShare(firstGroups, isRecurring) < 1 / 3 &&
    firstGroups.length >= 2 * lastGroups.length &&
    (lastGroups.length > 2 || hasOneOffFirstNames) &&
    lastGroups.some(isRecurring)
  );
}

/** "BSc Physics - Optics", "Colloque - Optics": a programme or an unknown class type comes first. */
function startsWithSharedName(rows: readonly NameRow[]): boolean {
  const seriesWeekCount = getSeriesWeekCount(countWeeks(rows));
  const firstNameCount = groupByName(rows, 0).length;
  const secondNameCount = groupByName(rows, 1).filter(
    (group) => countWeeks(group) >= seriesWeekCount,
  ).length;
  const isProgramme =
    firstNameCount <= MAX_PROGRAMME_COUNT && secondNameCount >= 3 * firstNameCount;
  const isClassType =
    firstNameCount > 1 &&
    firstNameCount <= MAX_CLASS_TYPE_COUNT &&
    secondNameCount >= 2 * firstNameCount &&
    rows.every(({ names }) => !names[0]?.includes(' '));
  return isProgramme || isClassType;
}

/** "Sam Lee - Linear Algebra": every first name reads as a person, and several second ones as subjects. */
function startsWithStaff(rows: readonly NameRow[]): boolean {
  const seriesWeekCount = getSeriesWeekCount(countWeeks(rows));
  const listSeriesNames = (index: number): string[] =>
    groupByName(rows, index)
      .filter((group) => countWeeks(group) >= seriesWeekCount)
      .flatMap(([row]) => row?.names[index] ?? []);
  const firstNames = listSeriesNames(0);
  return (
    firstNames.length >= MIN_STAFF_COUNT &&
    firstNames.every((name) => PERSON_NAME_PATTERN.test(name) && !hasAcademicWord(name)) &&
    listSeriesNames(1).filter(hasAcademicWord).length > 1
  );
}

/** Returns which of a title's names is the module. It is the first unless the others show not. */
function findNameIndex(allRows: readonly NameRow[], isKnownName: NamePredicate): number {
  const rows = allRows.filter(({ names }) => names.length > 1);
  if (rows.length <= allRows.length / 3) return 0;
  const endsWithKnownName = ({ names }: NameRow): boolean =>
    names.findIndex(isKnownName) === names.length - 1;
  if (getShare(rows, endsWithKnownName) > 0.5 || startsWithTopic(rows)) return LAST_INDEX;
  return startsWithSharedName(rows) || startsWithStaff(rows) ? 1 : 0;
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
export function selectUncodedNames(
  events: readonly CodedEvent[],
  isKnownName: NamePredicate,
): Map<CodedEvent, UncodedName> {
  const classes = events.filter(({ kind }) => kind === 'class');
  const layoutEvents = classes.length > 0 ? classes : events;
  const readTitleNames = createNameReader([layoutEvents.map(({ title }) => title)]);
  const readFieldNames = createNameReader([layoutEvents.map(({ moduleField }) => moduleField)]);

  const rows = layoutEvents.map(({ title, weekIndex }) => ({
    names: readTitleNames(title).names,
    weekIndex,
  }));
  const nameIndex = findNameIndex(rows, isKnownName);
  const titleNames = rows.flatMap(({ names }) => names.at(nameIndex) ?? []);
  const suffix = findSharedSuffix(titleNames, isKnownName);
  // "Course: BSc Physics" on events with many different titles names the programme.
  const fieldNames = new Set(
    events.flatMap(({ moduleField }) => readFieldNames(moduleField).names[0] ?? []),
  );
  const isFieldProgramme = fieldNames.size === 1 && new Set(titleNames).size > 2;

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

  const selections = events.flatMap((event) => selectName(event) ?? []).filter(({ name }) => name);
  const refinedSelections = [
    separateSubtitledModules,
    preferEstablishedNames,
    mergeNameVariants,
  ].reduce((current, refine) => refine(current, isKnownName), selections);
  return new Map(refinedSelections.map((selection) => [selection.event, selection]));
}
