import { createNameReader } from './createNameReader';
import type { CodedEvent } from './selectCodes';
import {
  type Computation,
  filterInSteps,
  flatMapInSteps,
  forEachInSteps,
  mapInSteps,
} from '../../../computation';
import { countValues, findMode, getShare } from '../../statistics';
import { CLASS_TYPES } from '../../vocabulary/classTypes';
import { hasAcademicWord } from '../../vocabulary/personalEvents';
import { findSharedSuffix, removeSuffix } from '../text/findSharedSuffix';
import type { ParsedText } from '../text/parseEventText';
import { toComparisonKey } from '../text/toComparisonKey';

type EventsByKey = ReadonlyMap<string, readonly CodedEvent[]>;
type EventGroups = readonly (readonly CodedEvent[])[];
type TitlesByKey = Map<string, string>;
/** Returns the names that one part of an event offers as its module's title. */
type TitleSource = (event: CodedEvent) => string[];

/** Two codes may share a title. Text shared by more is a class type, a campus or a person. */
const MAX_SHARING_CODE_COUNT = 2;
/** A name in fewer of a module's events is the topic of a class. */
const MIN_EVENT_SHARE = 0.3;
/** Text that continues a sentence, or that has more than 14 words. */
const PROSE_PATTERN = /^\p{Ll}|^(\S+ ){14}/u;
/** "Sam Lee", "LEE Sam" */
const PERSON_NAME_PATTERN = /^\p{Lu}[\p{L}'’-]+ \p{Lu}[\p{L}'’-]+$/u;
const EMPTY_TEXT: ParsedText = { codeCandidates: [], segments: [] };

/** "Algebra Exam" names the module "Algebra", whatever the layout of the classes. */
export function removeAssessmentWords(text: ParsedText): ParsedText {
  const segments = text.segments.map((segment) =>
    segment.classType ? segment : { ...segment, name: segment.stem },
  );
  return { ...text, segments };
}

function startsWithName({ segments: [first] }: ParsedText): boolean {
  return first !== undefined && first.name !== '' && !PROSE_PATTERN.test(first.name);
}

export function listNamedNoteLines({ noteLines }: CodedEvent): ParsedText[] {
  return noteLines.filter(startsWithName);
}

function isPersonName({ segments }: ParsedText): boolean {
  const text = segments.map((segment) => segment.text).join(' ');
  return PERSON_NAME_PATTERN.test(text) && !hasAcademicWord(text);
}

/** Returns which named line of the notes may be the title: the second if the first lists staff. */
function* findTitleLineIndex(events: readonly CodedEvent[]): Computation<number> {
  const namedLines = yield* mapInSteps(events, listNamedNoteLines);
  const listLines = (index: number): ParsedText[] =>
    [...new Set(namedLines.map((lines) => lines[index]))].filter((line) => line !== undefined);
  const firstLines = listLines(0);
  if (firstLines.length <= MAX_SHARING_CODE_COUNT || !firstLines.every(isPersonName)) return 0;
  return listLines(1).some(({ segments }) => segments.some(({ name }) => hasAcademicWord(name)))
    ? 1
    : 0;
}

/** In "Studio 2 - Tutorial" the first of the two class types is the module's name. */
function readTypeLikeName({ title, moduleField }: CodedEvent): string[] {
  if (moduleField.segments[0]?.classType) return [moduleField.segments[0].text];
  const [first, second] = title.segments.filter(({ classType }) => classType !== null);
  return first && second && !CLASS_TYPES.hasMatch(first.words) ? [first.text] : [];
}

/** Returns `names` with the one that shares a field with the code first: "Sam Lee, AB1234 Algebra". */
function sortByCodeAttachment(names: string[], { segments }: ParsedText): string[] {
  const stem = segments.find(({ isAttachedToCode }) => isAttachedToCode)?.stem;
  const attachedName = stem ? names.find((name) => name.startsWith(stem)) : undefined;
  return attachedName ? [attachedName, ...names.filter((name) => name !== attachedName)] : names;
}

/** Returns the line of the notes that quotes the event's code: "AB1234 Algebra". */
function findCodeLine({ noteLines, code }: CodedEvent): ParsedText | undefined {
  return noteLines.find(
    ({ codeCandidates, segments }) =>
      codeCandidates.some((candidate) => candidate.code === code) &&
      !PROSE_PATTERN.test(segments[0]?.name ?? ''),
  );
}

/** Returns the title that `source` gives for each module for which it is consistent. */
function* readTitles(eventsByKey: EventsByKey, source: TitleSource): Computation<TitlesByKey> {
  const modules = yield* mapInSteps([...eventsByKey], ([key, events]) => ({
    key,
    eventCount: events.length,
    names: events.flatMap(source),
  }));
  const codeCounts = countValues(
    yield* flatMapInSteps(modules, ({ names }) => [...new Set(names)]),
  );
  const titles: TitlesByKey = new Map();
  yield* forEachInSteps(modules, ({ key, eventCount, names }) => {
    const mode = findMode(
      names.filter((name) => (codeCounts.get(name) ?? 0) <= MAX_SHARING_CODE_COUNT),
    );
    if (mode && mode.count >= MIN_EVENT_SHARE * eventCount) titles.set(key, mode.value);
  });
  return titles;
}

function* createTextSource(
  groups: EventGroups,
  findText: (event: CodedEvent) => ParsedText | undefined,
): Computation<TitleSource> {
  const getText = (event: CodedEvent): ParsedText => findText(event) ?? EMPTY_TEXT;
  const textGroups = yield* mapInSteps(groups, (events) => events.map(getText));
  const readNames = yield* createNameReader(textGroups);
  return (event) => readNames(getText(event)).names;
}

/** Gives no names unless the notes of half the modules have one. */
function* createNoteLineSource(groups: EventGroups): Computation<TitleSource> {
  const lineIndex = yield* findTitleLineIndex(groups.flat());
  const source = yield* createTextSource(groups, (event) => listNamedNoteLines(event)[lineIndex]);
  const namedGroups = yield* filterInSteps(groups, (events) =>
    events.some((event) => source(event).length > 0),
  );
  return namedGroups.length >= groups.length / 2 ? source : () => [];
}

/** Reads the sources from the most to the least trusted, until one names every module. */
function* readEachSource(eventsByKey: EventsByKey): Computation<TitlesByKey[]> {
  const groups = [...eventsByKey.values()];
  const readTitleNames = yield* createNameReader(
    groups.map((events) => events.map(({ title }) => title)),
  );
  const readEventTitle: TitleSource = ({ title, kind }) =>
    sortByCodeAttachment(
      readTitleNames(kind === 'exam' ? removeAssessmentWords(title) : title).names,
      title,
    );
  const readBracketedNames: TitleSource = ({ title }) => readTitleNames(title).bracketedNames;
  // A computation does no work unless the loop reaches it.
  const sources = [
    createTextSource(groups, ({ moduleField }) => moduleField),
    readEventTitle,
    createTextSource(groups, findCodeLine),
    readBracketedNames,
    createNoteLineSource(groups),
    readTypeLikeName,
  ];

  const results: TitlesByKey[] = [];
  for (const source of sources) {
    const titles = yield* readTitles(
      eventsByKey,
      typeof source === 'function' ? source : yield* source,
    );
    results.push(titles);
    if (titles.size === eventsByKey.size) break;
  }
  return results;
}

/** A deadline's title names the coursework, and an exam's is used only if there are no classes. */
function listNamingEvents(events: readonly CodedEvent[]): CodedEvent[] {
  const classes = events.filter(({ kind }) => kind === 'class');
  return classes.length > 0 ? classes : events.filter(({ kind }) => kind !== 'deadline');
}

/** Returns the title of each coded module that has one, by the same key as `eventsByKey`. */
export function* selectCodeTitles(eventsByKey: EventsByKey): Computation<TitlesByKey> {
  const namingEvents = new Map(
    yield* mapInSteps(
      [...eventsByKey],
      ([key, events]) => [key, listNamingEvents(events)] as const,
    ),
  );
  const results = yield* readEachSource(namingEvents);

  // An exporter puts every title in the same part, so a source that names most modules comes first.
  const maxTitleCount = Math.max(...results.map(({ size }) => size));
  const mainResults = results.filter(({ size }) => size >= maxTitleCount / 2);
  const titles = new Map<string, string>();
  for (const result of [...mainResults, ...results]) {
    // A source that contradicts most titles holds something else, such as staff.
    const conflictShare = getShare(
      [...result],
      ([key, title]) => toComparisonKey(titles.get(key) ?? title) !== toComparisonKey(title),
    );
    if (conflictShare > 0.5) continue;
    for (const [key, title] of result) if (!titles.has(key)) titles.set(key, title);
  }
  const suffix = findSharedSuffix(titles.values());
  return new Map([...titles].map(([key, title]) => [key, removeSuffix(title, suffix)]));
}
