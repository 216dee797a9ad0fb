import { groupByKey } from '../../../collections';
import { type CalendarEvent, MAX_EVENT_TEXT_LENGTH } from '../../calendarEvent';
import { memoizeByKey } from '../../memoizeByKey';
import { collectSets, getShare, RECURRING_WEEK_COUNT } from '../../statistics';
import { KIND_KEYWORDS } from '../../vocabulary/eventKinds';
import { splitWords, WORD_PATTERN } from '../../vocabulary/Vocabulary';
import { getWeekIndex } from '../../weekIndex';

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
  return `${title.split(' ', 2).join(' ')}\n${startsAt.getDay()}\n${startsAt.getHours()}`;
}

function areMostlyWeekly(events: readonly CalendarEvent[]): boolean {
  const listKeys = (event: CalendarEvent): string[] => [event.title, getSlotKey(event)];
  const weeksByKey = collectSets(
    events.flatMap((event) =>
      listKeys(event).map((key) => [key, getWeekIndex(event.startsAt)] as const),
    ),
  );
  const isWeekly = (event: CalendarEvent): boolean =>
    listKeys(event).some((key) => (weeksByKey.get(key)?.size ?? 0) > RECURRING_WEEK_COUNT);
  return getShare(events, isWeekly) > 1 / 3;
}

/** Removes an exam word that the exporter appends to every title, weekly classes included. */
export function removeConstantExamWord(events: CalendarEvent[]): CalendarEvent[] {
  const getWord = memoizeByKey(findLastExamWord);
  const getPrefix = (title: string): string => title.slice(0, title.lastIndexOf(getWord(title)));

  function isColumn(group: readonly CalendarEvent[]): boolean {
    const titles = [...new Set(group.map(({ title }) => title))];
    const isOwnField = titles.every((title) => TRAILING_SEPARATOR_PATTERN.test(getPrefix(title)));
    const hasManyTitles = titles.length >= MIN_TITLE_COUNT;
    const isCommon = group.length > MIN_COLUMN_SHARE * events.length;
    const evidenceCount = [isOwnField, hasManyTitles, isCommon].filter(Boolean).length;
    return evidenceCount > 1 && areMostlyWeekly(group);
  }

  const columnEvents = new Set(
    [...groupByKey(events, ({ title }) => getWord(title))].flatMap(([word, group]) =>
      word !== '' && isColumn(group) ? group : [],
    ),
  );
  return events.map((event) =>
    columnEvents.has(event)
      ? {
          ...event,
          title: getPrefix(event.title).replace(TRAILING_SEPARATOR_PATTERN, '').trimEnd(),
        }
      : event,
  );
}
