import {
  type Computation,
  filterInSteps,
  forEachInSteps,
  groupInSteps,
  mapInSteps,
} from '../../../computation';
import { type CalendarEvent, MAX_EVENT_TEXT_LENGTH } from '../../calendarEvent';
import { memoizeByKey } from '../../memoizeByKey';
import { addToSet, RECURRING_WEEK_COUNT } from '../../statistics';
import { KIND_KEYWORDS } from '../../vocabulary/eventKinds';
import { splitWords, WORD_PATTERN } from '../../vocabulary/Vocabulary';
import { getWeekIndex, getWeeklySlotKey } from '../../weekIndex';

/** The rest of a shared calendar is personal events. */
const MIN_COLUMN_SHARE = 0.5;
/** With fewer titles, the word may end a name: "Clinical Examination". */
const MIN_TITLE_COUNT = 3;
/** ", ", " - " or " (" at the end of a text */
const TRAILING_SEPARATOR_PATTERN = /\s?[-–—,;:|./([]\s?$/;

/** Returns the last word of `title` if it is an exam word, otherwise an empty string. */
function findLastExamWord(title: string): string {
  if (title.length > MAX_EVENT_TEXT_LENGTH) return '';
  const word = title.match(WORD_PATTERN)?.at(-1) ?? '';
  return KIND_KEYWORDS.getValue(splitWords(word)) === 'exam' ? word : '';
}

/** Classes with a topic in each title still share their first words and their weekly slot. */
function getSlotKey({ title, startsAt }: CalendarEvent): string {
  return `${title.split(' ', 2).join(' ')}\n${getWeeklySlotKey(startsAt)}`;
}

function* areMostlyWeekly(events: readonly CalendarEvent[]): Computation<boolean> {
  const listKeys = (event: CalendarEvent): string[] => [event.title, getSlotKey(event)];
  const weeksByKey = new Map<string, Set<number>>();
  yield* forEachInSteps(events, (event) => {
    for (const key of listKeys(event)) addToSet(weeksByKey, key, getWeekIndex(event.startsAt));
  });
  const weeklyEvents = yield* filterInSteps(events, (event) =>
    listKeys(event).some((key) => (weeksByKey.get(key)?.size ?? 0) > RECURRING_WEEK_COUNT),
  );
  return weeklyEvents.length > events.length / 3;
}

/** Removes an exam word that the exporter appends to every title, weekly classes included. */
export function* removeConstantExamWord(events: CalendarEvent[]): Computation<CalendarEvent[]> {
  const getWord = memoizeByKey(findLastExamWord);
  const getPrefix = (title: string): string => title.slice(0, title.lastIndexOf(getWord(title)));

  function* isColumn(group: readonly CalendarEvent[]): Computation<boolean> {
    const titles = [...new Set(group.map(({ title }) => title))];
    const isOwnField = titles.every((title) => TRAILING_SEPARATOR_PATTERN.test(getPrefix(title)));
    const hasManyTitles = titles.length >= MIN_TITLE_COUNT;
    const isCommon = group.length > MIN_COLUMN_SHARE * events.length;
    const evidenceCount = [isOwnField, hasManyTitles, isCommon].filter(Boolean).length;
    return evidenceCount > 1 && (yield* areMostlyWeekly(group));
  }

  const columnWords = new Set<string>();
  for (const [word, group] of yield* groupInSteps(events, ({ title }) => getWord(title))) {
    if (word !== '' && (yield* isColumn(group))) columnWords.add(word);
  }
  if (columnWords.size === 0) return events;
  return yield* mapInSteps(events, (event) => {
    if (!columnWords.has(getWord(event.title))) return event;
    const title = getPrefix(event.title).replace(TRAILING_SEPARATOR_PATTERN, '').trimEnd();
    return { ...event, title };
  });
}
