import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { memoizeByKey } from '../memoizeByKey';
import { collectSets, RECURRING_WEEK_COUNT } from '../statistics';
import { listKeywordSegments, type ParsedEvent } from './parseEvents';
import type { Segment } from '../text/parseText';
import { TEST_CLASS_TYPE } from '../vocabulary/classTypes';
import {
  COURSEWORK_WORDS,
  EXAM_MODIFIERS,
  KIND_KEYWORDS,
  type KindKeyword,
  STANDALONE_EXAM_WORDS,
} from '../vocabulary/eventKinds';
import { CONNECTIVES } from '../vocabulary/qualifiers';
import type { PhraseMatch } from '../vocabulary/Vocabulary';

/** An `untimed` event lasts all day and has no keyword. A `marker` is a holiday or a notice. */
type EventKind = 'class' | 'exam' | 'deadline' | 'untimed' | 'marker';

export interface ClassifiedEvent extends ParsedEvent {
  kind: EventKind;
}

const MIN_CLASS_DURATION_MS = 20 * millisecondsInMinute;
const MAX_CLASS_DURATION_MS = 14 * millisecondsInHour;

export function getDurationMs({ source }: ParsedEvent): number {
  return source.endsAt.getTime() - source.startsAt.getTime();
}

/** Some exporters write an all-day event as 00:00 to 23:59. */
export function isUntimed(event: ParsedEvent): boolean {
  return event.source.isAllDay || getDurationMs(event) > MAX_CLASS_DURATION_MS;
}

function hasClassDuration(event: ParsedEvent): boolean {
  return !isUntimed(event) && getDurationMs(event) >= MIN_CLASS_DURATION_MS;
}

/** True in "Exam review" and "Registration for exams", but not in "Legal Practice Exam". */
function modifiesExamWord(
  modifier: PhraseMatch<unknown>,
  exam: PhraseMatch<unknown>,
  words: string[],
): boolean {
  if (modifier.startIndex >= exam.endIndex) {
    return modifier.startIndex === exam.endIndex || modifier.endIndex === words.length;
  }
  const wordsBetween = words.slice(modifier.endIndex, exam.startIndex);
  return wordsBetween.length === 0
    ? modifier.startIndex === 0
    : CONNECTIVES.matchAt(wordsBetween, 0) !== null;
}

function findKeyword({ words }: Segment): KindKeyword | null {
  const matches = KIND_KEYWORDS.findMatches(words);
  if (matches.some(({ value }) => value === 'cancellation')) return 'cancellation';
  const exams = matches.filter(({ value }) => value === 'exam');
  if (exams.length === 0) return matches[0]?.value ?? null;
  const modifier = [...EXAM_MODIFIERS.findMatches(words), ...matches].find(
    (match) => match.value !== 'exam' && exams.some((exam) => modifiesExamWord(match, exam, words)),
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
function listDescriptors(event: ParsedEvent, isRecurring: (text: string) => boolean): Segment[] {
  const nameSegments = [...event.title.segments, ...event.moduleField.segments];
  const isDeclaredClass = [...nameSegments, ...event.typeField.segments].some(
    ({ name, classType }) => !name && classType !== null && classType !== TEST_CLASS_TYPE,
  );
  const isName = ({ name, text, words }: Segment): boolean =>
    name !== '' &&
    hasClassDuration(event) &&
    (isDeclaredClass || isRecurring(text)) &&
    KIND_KEYWORDS.getValue(words) === null;
  return [
    ...nameSegments.filter((segment) => !isName(segment)),
    ...event.typeField.segments,
    ...(isDeclaredClass
      ? []
      : listNoteKeywords(event).filter((segment) => !isRecurring(getNoteKey(event, segment)))),
  ];
}

function hasStandaloneExamWord({ title, typeField }: ParsedEvent): boolean {
  return [...title.segments, ...typeField.segments].some(
    ({ name, words }) => !name && STANDALONE_EXAM_WORDS.getValue(words),
  );
}

function isCoursework(event: ParsedEvent): boolean {
  return (
    !hasClassDuration(event) &&
    event.title.segments.some(({ words }) => COURSEWORK_WORDS.hasMatch(words))
  );
}

/** Stage 2: separates classes from exams, deadlines, holidays and other markers. */
export function classifyEvents(events: readonly ParsedEvent[]): ClassifiedEvent[] {
  const weeksByText = collectSets(
    events.filter(hasClassDuration).flatMap((event) => {
      const { source, title, moduleField, weekIndex } = event;
      const noteKeys = listNoteKeywords(event).map((segment) => getNoteKey(event, segment));
      const texts = [...title.segments, ...moduleField.segments].map(({ text }) => text);
      return [source.title, ...texts, ...noteKeys].map((text): [string, number] => [
        text,
        weekIndex,
      ]);
    }),
  );
  // An exam and its resits can fill `RECURRING_WEEK_COUNT` weeks.
  const isRecurring = (text: string): boolean =>
    (weeksByText.get(text)?.size ?? 0) > RECURRING_WEEK_COUNT;
  const getKeyword = memoizeByKey(findKeyword);

  function getKind(event: ParsedEvent): EventKind {
    const keywords = listDescriptors(event, isRecurring).flatMap(
      (segment) => getKeyword(segment) ?? [],
    );
    const [keyword] = keywords;
    if (keywords.includes('cancellation') || keyword === 'nonTeaching') return 'marker';
    if (keyword === 'exam' || keyword === 'deadline') return keyword;
    if (hasStandaloneExamWord(event) && !isRecurring(event.source.title)) return 'exam';
    if (isCoursework(event)) return 'deadline';
    return isUntimed(event) ? 'untimed' : 'class';
  }

  return events.map((event) => ({ ...event, kind: getKind(event) }));
}
