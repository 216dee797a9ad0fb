import { groupByKey } from '../../collections';
import { collapseWhitespace } from '../../text/normalizeText';
import {
  countWeeks,
  findMode,
  getSeriesWeekCount,
  getShare,
  RECURRING_WEEK_COUNT,
} from '../statistics';
import { createNameReader } from './createNameReader';
import type { CodedEvent } from './selectCodes';
import { findNamedNoteLine, removeAssessmentWords } from './selectCodeTitles';
import { CLASS_TYPES } from '../vocabulary/classTypes';
import { splitWords } from '../vocabulary/Vocabulary';

export interface UncodedName {
  name: string;
  /** `false` if the event lacks the part in which this timetable names its modules. */
  fitsLayout: boolean;
}

interface NameRow {
  names: string[];
  weekIndex: number;
}

const LAST_INDEX = -1;
const MIN_SUFFIX_NAME_COUNT = 4;
const SUFFIX_SHARE = 0.8;
/** The last word of a name with its number: " Level 5" */
const LAST_WORD_PATTERN = / \p{L}{2,} ?\d+$/u;

function groupByName(rows: readonly NameRow[], index: number): NameRow[][] {
  return [...groupByKey(rows, ({ names }) => names.at(index)).values()];
}

/** Returns which of a title's names is the module. It is the first unless the others show not. */
function findNameIndex(allRows: readonly NameRow[]): number {
  const rows = allRows.filter(({ names }) => names.length > 1);
  if (rows.length <= allRows.length / 3) return 0;
  const isRecurring = (group: NameRow[]): boolean => countWeeks(group) >= RECURRING_WEEK_COUNT;
  const firstGroups = groupByName(rows, 0);

  // "Cell membranes - Physiology": a topic that changes from class to class comes first.
  const lastGroups = groupByName(rows, LAST_INDEX);
  const startsWithTopic =
    getShare(firstGroups, isRecurring) < 1 / 3 && firstGroups.length >= 2 * lastGroups.length;
  if (startsWithTopic && lastGroups.length > 2 && lastGroups.some(isRecurring)) return LAST_INDEX;

  // "BSc Physics - Optics": a programme that many modules share comes first.
  const seriesWeekCount = getSeriesWeekCount(countWeeks(rows));
  const secondGroups = groupByName(rows, 1).filter((group) => countWeeks(group) >= seriesWeekCount);
  if (firstGroups.length <= 2 && secondGroups.length >= 3 * firstGroups.length) return 1;

  // "Colloque - Optics": one of a few class types that no word list has comes first.
  const startsWithOneWord = rows.every(({ names }) => !names[0]?.includes(' '));
  return startsWithOneWord &&
    firstGroups.length <= 3 &&
    secondGroups.length >= 2 * firstGroups.length &&
    firstGroups.length > 1
    ? 1
    : 0;
}

/** Returns the numbered word that ends nearly all `names`, such as " Level 5", or an empty string. */
function findSharedSuffix(names: readonly string[]): string {
  const distinctNames = [...new Set(names)];
  const mode = findMode(distinctNames.flatMap((name) => LAST_WORD_PATTERN.exec(name)?.[0] ?? []));
  const minCount = Math.max(MIN_SUFFIX_NAME_COUNT, SUFFIX_SHARE * distinctNames.length);
  return mode && mode.count >= minCount ? mode.value : '';
}

/** Returns a name for a title that reads as keywords and identifiers only, such as "MA1 Lecture". */
function getFallbackName(event: CodedEvent): UncodedName {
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
  const noteName = isBareType ? findNamedNoteLine(event)?.segments[0]?.name : undefined;
  return { name: noteName ?? collapseWhitespace(source.title), fitsLayout: noteName !== undefined };
}

/** Returns the module name of each of `events`, which have no code, that names anything. */
export function selectUncodedNames(events: readonly CodedEvent[]): Map<CodedEvent, UncodedName> {
  const classes = events.filter(({ kind }) => kind === 'class');
  const layoutEvents = classes.length > 0 ? classes : events;
  const readTitleNames = createNameReader([layoutEvents.map(({ title }) => title)]);
  const readFieldNames = createNameReader([layoutEvents.map(({ moduleField }) => moduleField)]);

  const rows = layoutEvents.map(({ title, weekIndex }) => ({
    names: readTitleNames(title).names,
    weekIndex,
  }));
  const nameIndex = findNameIndex(rows);
  const titleNames = rows.flatMap(({ names }) => names.at(nameIndex) ?? []);
  const suffix = findSharedSuffix(titleNames);
  // "Course: BSc Physics" on events with many different titles names the programme.
  const fieldNames = new Set(
    events.flatMap(({ moduleField }) => readFieldNames(moduleField).names[0] ?? []),
  );
  const isFieldProgramme = fieldNames.size === 1 && new Set(titleNames).size > 2;

  function selectName(event: CodedEvent): UncodedName | null {
    const [fieldName] = readFieldNames(event.moduleField).names;
    if (fieldName && !isFieldProgramme) return { name: fieldName, fitsLayout: true };
    const isClass = event.kind === 'class';
    const { names, bracketedNames } = readTitleNames(
      isClass ? event.title : removeAssessmentWords(event.title),
    );
    const name = names.at(nameIndex) ?? names[0] ?? bracketedNames[0];
    if (!name) return isClass ? getFallbackName(event) : null;
    return {
      name: name.endsWith(suffix) ? name.slice(0, name.length - suffix.length) : name,
      fitsLayout:
        nameIndex === 0 ||
        event.title.segments.filter(({ isBracketed }) => !isBracketed).length > 1,
    };
  }

  const namesByEvent = new Map<CodedEvent, UncodedName>();
  for (const event of events) {
    const selection = selectName(event);
    if (selection?.name) namesByEvent.set(event, selection);
  }
  return namesByEvent;
}
