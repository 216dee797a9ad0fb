import { groupByKey } from '../../collections';
import { collectSets, findMode, getShare } from '../statistics';
import { createNameReader } from './createNameReader';
import type { CodedEvent } from './selectCodes';
import type { ParsedText } from '../text/parseText';
import { CLASS_TYPES } from '../vocabulary/classTypes';

type EventsByKey = ReadonlyMap<string, readonly CodedEvent[]>;
/** Returns the names that one part of an event offers as its module's title. */
type TitleSource = (event: CodedEvent) => string[];

/** Two codes may share a title. Text shared by more is a class type, a campus or a person. */
const MAX_SHARING_CODE_COUNT = 2;
/** A name in fewer of a module's events is the topic of a class. */
const MIN_EVENT_SHARE = 0.3;
/** Text that continues a sentence, or that has more than 14 words. */
const PROSE_PATTERN = /^\p{Ll}|^(\S+ ){14}/u;
const EMPTY_TEXT: ParsedText = { codeCandidates: [], segments: [] };

/** "Algebra Exam" names the module "Algebra", whatever the layout of the classes. */
export function removeAssessmentWords(text: ParsedText): ParsedText {
  const segments = text.segments.map((segment) =>
    segment.classType ? segment : { ...segment, name: segment.stem },
  );
  return { ...text, segments };
}

export function findNamedNoteLine({ noteLines }: CodedEvent): ParsedText | undefined {
  return noteLines.find(({ segments: [first] }) => first?.name && !PROSE_PATTERN.test(first.name));
}

/** In "Studio 2 - Tutorial" the first of the two class types is the module's name. */
function readTypeLikeName({ title }: CodedEvent): string[] {
  const [first, second] = title.segments.filter(({ classType }) => classType !== null);
  return first && second && !CLASS_TYPES.hasMatch(first.words) ? [first.text] : [];
}

/** Returns `names` with the one that shares a field with the code first: "Sam Lee, AB1234 Algebra". */
function sortByCodeAttachment(names: string[], { segments }: ParsedText): string[] {
  const stem = segments.find(({ isAttachedToCode }) => isAttachedToCode)?.stem;
  const attachedName = stem ? names.find((name) => name.startsWith(stem)) : undefined;
  return attachedName ? [attachedName, ...names.filter((name) => name !== attachedName)] : names;
}

/** Returns the sources from the most to the least trusted. `groups` has each module's events. */
function createTitleSources(groups: readonly CodedEvent[][]): TitleSource[] {
  function createSource(getText: (event: CodedEvent) => ParsedText | undefined): TitleSource {
    const readNames = createNameReader(
      groups.map((events) => events.map((event) => getText(event) ?? EMPTY_TEXT)),
    );
    return (event) => readNames(getText(event) ?? EMPTY_TEXT).names;
  }
  const readFirstLine = createSource(findNamedNoteLine);
  const hasFirstLineName = (event: CodedEvent): boolean => readFirstLine(event).length > 0;
  const readTitleNames = createNameReader(groups.map((events) => events.map(({ title }) => title)));
  return [
    createSource(({ moduleField }) => moduleField),
    ({ title, kind }) =>
      sortByCodeAttachment(
        readTitleNames(kind === 'exam' ? removeAssessmentWords(title) : title).names,
        title,
      ),
    createSource(({ noteLines, code }) =>
      noteLines.find(
        ({ codeCandidates, segments }) =>
          codeCandidates.some((candidate) => candidate.code === code) &&
          !PROSE_PATTERN.test(segments[0]?.name ?? ''),
      ),
    ),
    ({ title }) => readTitleNames(title).bracketedNames,
    ...(getShare(groups.flat(), hasFirstLineName) >= 0.5 ? [readFirstLine] : []),
    readTypeLikeName,
  ];
}

/** Returns the title that `source` gives for each module for which it is consistent. */
function readTitles(eventsByKey: EventsByKey, source: TitleSource): Map<string, string> {
  const votes = [...eventsByKey].flatMap(([key, events]) =>
    events.flatMap(source).map((name): [string, string] => [name, key]),
  );
  const keysByName = collectSets(votes);
  const countSharingCodes = (name: string): number => keysByName.get(name)?.size ?? 0;
  const titles = new Map<string, string>();
  for (const [key, moduleVotes] of groupByKey(votes, (vote) => vote[1])) {
    const names = moduleVotes.map(([name]) => name);
    const mode = findMode(
      names.filter((name) => countSharingCodes(name) <= MAX_SHARING_CODE_COUNT),
    );
    const eventCount = eventsByKey.get(key)?.length ?? 0;
    if (mode && mode.count >= MIN_EVENT_SHARE * eventCount) titles.set(key, mode.value);
  }
  return titles;
}

/** A deadline's title names the coursework, and an exam's is used only if there are no classes. */
function listNamingEvents(events: readonly CodedEvent[]): CodedEvent[] {
  const classes = events.filter(({ kind }) => kind === 'class');
  return classes.length > 0 ? classes : events.filter(({ kind }) => kind !== 'deadline');
}

/** Returns the title of each coded module that has one, by the same key as `eventsByKey`. */
export function selectCodeTitles(eventsByKey: EventsByKey): Map<string, string> {
  const namingEvents = new Map(
    [...eventsByKey].map(([key, events]) => [key, listNamingEvents(events)]),
  );
  const results = createTitleSources([...namingEvents.values()]).map((source) =>
    readTitles(namingEvents, source),
  );

  // An exporter puts every title in the same part, so a source that names most modules comes first.
  const maxTitleCount = Math.max(...results.map(({ size }) => size));
  const mainResults = results.filter(({ size }) => size >= maxTitleCount / 2);
  const titles = new Map<string, string>();
  for (const [key, title] of [...mainResults, ...results].flatMap((result) => [...result])) {
    if (!titles.has(key)) titles.set(key, title);
  }
  return titles;
}
