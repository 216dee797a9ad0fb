import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { listKeywordSegments, type ParsedEvent } from './parseEvents';
import {
  type Computation,
  filterInSteps,
  flatMapInSteps,
  forEachInSteps,
  mapInSteps,
  scaleProgress,
} from '../../../computation';
import { memoizeByKey } from '../../memoizeByKey';
import { RECURRING_WEEK_COUNT } from '../../statistics';
import { TEST_CLASS_TYPE } from '../../vocabulary/classTypes';
import {
  COURSEWORK_WORDS,
  EXAM_MODIFIERS,
  INDUCTION_WORDS,
  KIND_KEYWORDS,
  type KindKeyword,
  STANDALONE_EXAM_WORDS,
  SUBJECT_ENDINGS,
} from '../../vocabulary/eventKinds';
import { CONNECTIVES } from '../../vocabulary/qualifiers';
import { type PhraseMatch, splitWords } from '../../vocabulary/Vocabulary';
import type { Segment } from '../text/parseEventText';
import { getTitleMatchKey } from '../text/toComparisonKey';

/** An `untimed` event lasts all day and has no keyword. A `marker` is a holiday or a notice. */
type EventKind = 'class' | 'exam' | 'deadline' | 'untimed' | 'marker';

export interface ClassifiedEvent extends ParsedEvent {
  kind: EventKind;
}

type WordsPredicate = (words: string[]) => boolean;

const MAX_IDENTIFIER_LENGTH = 2;
const MIN_CLASS_DURATION_MS = 20 * millisecondsInMinute;
const MAX_CLASS_DURATION_MS = 14 * millisecondsInHour;

export function getDurationMs({ source }: ParsedEvent): number {
  return source.endsAt.getTime() - source.startsAt.getTime();
}

/** Some exporters write an all-day event as 00:00 to 23:59. */
export function isUntimed(event: ParsedEvent): boolean {
  return event.source.isAllDay || getDurationMs(event) > MAX_CLASS_DURATION_MS;
}

export function hasClassDuration(event: ParsedEvent): boolean {
  return !isUntimed(event) && getDurationMs(event) >= MIN_CLASS_DURATION_MS;
}

/** True for the "2", "B" and "paper" of "Exam paper 2B". */
function isExamDetail(word: string): boolean {
  return word.length <= MAX_IDENTIFIER_LENGTH || COURSEWORK_WORDS.hasMatch([word]);
}

/** True in "Exam 2 review" and "Registration for exams", but not in "Exam Judicial Review". */
function modifiesExamWord(
  modifier: PhraseMatch<unknown>,
  exam: PhraseMatch<unknown>,
  words: string[],
  isModuleName: WordsPredicate,
): boolean {
  if (modifier.startIndex >= exam.endIndex) {
    const subjectWords = words.slice(exam.endIndex, modifier.startIndex);
    if (subjectWords.length === 0) return !isModuleName(words.slice(exam.endIndex));
    if (modifier.endIndex < words.length) return false;
    const canEndSubject = SUBJECT_ENDINGS.matchAt(words, modifier.startIndex) !== null;
    return !canEndSubject || subjectWords.every(isExamDetail) || isModuleName(subjectWords);
  }
  const wordsBetween = words.slice(modifier.endIndex, exam.startIndex);
  return wordsBetween.length === 0
    ? modifier.startIndex === 0
    : CONNECTIVES.matchAt(wordsBetween, 0) !== null;
}

function findKeyword({ words }: Segment, isModuleName: WordsPredicate): KindKeyword | null {
  const matches = KIND_KEYWORDS.findMatches(words);
  if (matches.some(({ value }) => value === 'cancellation')) return 'cancellation';
  const exams = matches.filter(({ value }) => value === 'exam');
  if (exams.length === 0) return matches[0]?.value ?? null;
  const modifier = [...EXAM_MODIFIERS.findMatches(words), ...matches].find(
    (match) =>
      match.value !== 'exam' &&
      exams.some((exam) => modifiesExamWord(match, exam, words, isModuleName)),
  );
  if (!modifier) return 'exam';
  return modifier.value === 'preparation' ? null : modifier.value;
}

function listNoteKeywords({ noteLines, categoryField }: ParsedEvent): Segment[] {
  const exactCategories = categoryField.segments.filter(({ words }) =>
    KIND_KEYWORDS.getValue(words),
  );
  return [...listKeywordSegments([...noteLines, categoryField]), ...exactCategories];
}

/** The notes of a weekly class may announce its exam, so they are counted per title. */
function getNoteKey({ source }: ParsedEvent, { text }: Segment): string {
  return `${source.title}\n${text}`;
}

/** Returns the segments whose keywords count. Those in a module's name or a topic do not. */
function listDescriptors(
  event: ParsedEvent,
  isRecurring: (text: string) => boolean,
  isKnownName: (text: string) => boolean,
): Segment[] {
  const nameSegments = [...event.title.segments, ...event.moduleField.segments];
  const isDeclaredClass = [...nameSegments, ...event.typeField.segments].some(
    ({ name, classType }) => !name && classType !== null && classType !== TEST_CLASS_TYPE,
  );
  const isName = ({ name, text, words }: Segment): boolean =>
    name !== '' &&
    hasClassDuration(event) &&
    (isDeclaredClass || isRecurring(text) || isKnownName(text)) &&
    KIND_KEYWORDS.getValue(words) === null;
  return [
    ...nameSegments.filter((segment) => !isName(segment)),
    ...event.typeField.segments,
    ...(isDeclaredClass
      ? []
      : listNoteKeywords(event).filter((segment) => !isRecurring(getNoteKey(event, segment)))),
  ];
}

/** True for "Optics - Final", and for "Optics Final" or "DS Optics" if "Optics" recurs. */
function hasStandaloneExamWord(
  { title, typeField }: ParsedEvent,
  isRecurring: (text: string) => boolean,
): boolean {
  return [...title.segments, ...typeField.segments].some(({ name, words }) => {
    if (!name) return STANDALONE_EXAM_WORDS.getValue(words) !== null;
    if (STANDALONE_EXAM_WORDS.matchAt(words, 0))
      return isRecurring(name.slice(name.indexOf(' ') + 1));
    const endsWithExamWord = STANDALONE_EXAM_WORDS.matchAt(words, words.length - 1) !== null;
    return endsWithExamWord && isRecurring(name.slice(0, name.lastIndexOf(' ')));
  });
}

/** An induction that may belong to a module remains a class, and `markInductions` classifies it. */
function isGeneralInduction(event: ParsedEvent, descriptors: readonly Segment[]): boolean {
  const hasCode = event.codeField !== null || event.title.codeCandidates.length > 0;
  return !hasCode && descriptors.some(({ words }) => INDUCTION_WORDS.hasMatch(words));
}

function isCoursework(event: ParsedEvent): boolean {
  return (
    !hasClassDuration(event) &&
    event.title.segments.some(({ words }) => COURSEWORK_WORDS.hasMatch(words))
  );
}

/** Returns the title, segments, stems and note keywords of `event`. */
function listTexts(event: ParsedEvent): string[] {
  const texts = listNoteKeywords(event).map((segment) => getNoteKey(event, segment));
  texts.push(event.source.title);
  for (const { text, stem } of [...event.title.segments, ...event.moduleField.segments]) {
    texts.push(text);
    if (stem !== '' && stem !== text) texts.push(stem);
  }
  return texts;
}

/** Returns a predicate for whether a text occurs in more weeks than an exam and its resits can fill. */
function* createRecurrencePredicate(
  sortedEvents: readonly ParsedEvent[],
): Computation<(text: string) => boolean> {
  const counters = new Map<string, { weekCount: number; lastWeekIndex: number }>();
  yield* forEachInSteps(sortedEvents, (event) => {
    for (const text of listTexts(event)) {
      const counter = counters.get(text);
      if (counter?.lastWeekIndex === event.weekIndex) continue;
      counters.set(text, {
        weekCount: (counter?.weekCount ?? 0) + 1,
        lastWeekIndex: event.weekIndex,
      });
    }
  });
  return (text) => (counters.get(text)?.weekCount ?? 0) > RECURRING_WEEK_COUNT;
}

/** Returns a predicate for whether words are the name in the title of a series among `events`. */
function* createModuleNamePredicate(
  events: readonly ParsedEvent[],
  isRecurring: (text: string) => boolean,
): Computation<WordsPredicate> {
  const titles = [...new Set(events.map(({ title }) => title))];
  // The stem of a weekly "Exam practice" is no module.
  const names = new Set(
    yield* flatMapInSteps(titles, ({ segments }) =>
      segments
        .filter(({ stem, words }) => isRecurring(stem) && !KIND_KEYWORDS.hasMatch(words))
        .map(({ stem }) => splitWords(stem).join(' ')),
    ),
  );
  return (words) => names.has(words.join(' '));
}

/** Stage 3: separates classes from exams, deadlines and markers. `events` are in start order. */
export function* classifyEvents(
  events: readonly ParsedEvent[],
  knownMatchKeys: ReadonlySet<string> = new Set(),
): Computation<ClassifiedEvent[]> {
  const timedEvents = yield* filterInSteps(events, hasClassDuration);
  const isRecurring = yield* scaleProgress(createRecurrencePredicate(timedEvents), 0, 0.3);
  const isKnownName = memoizeByKey((text: string) => knownMatchKeys.has(getTitleMatchKey(text)));
  const isModuleName = yield* createModuleNamePredicate(events, isRecurring);
  const getKeyword = memoizeByKey((segment: Segment) => findKeyword(segment, isModuleName));

  function getKind(event: ParsedEvent): EventKind {
    const descriptors = listDescriptors(event, isRecurring, isKnownName);
    const keywords = descriptors.map(getKeyword).filter((value) => value !== null);
    const [keyword] = keywords;
    if (keywords.includes('cancellation') || keyword === 'nonTeaching') return 'marker';
    if (keyword === 'exam' || keyword === 'deadline') return keyword;
    if (isGeneralInduction(event, descriptors)) return 'marker';
    if (hasStandaloneExamWord(event, isRecurring) && !isRecurring(event.source.title))
      return 'exam';
    if (isCoursework(event)) return 'deadline';
    return isUntimed(event) ? 'untimed' : 'class';
  }

  const classifyEvent = (event: ParsedEvent): ClassifiedEvent => ({
    kind: getKind(event),
    ...event,
  });
  return yield* scaleProgress(mapInSteps(events, classifyEvent), 0.3, 1);
}
