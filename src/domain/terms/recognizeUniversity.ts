import { groupByKey } from '../collections';
import { getCalendarCatalog, getCalendarSystem } from './calendarCatalog';
import type { University } from './calendarSystem';
import { splitNameWords } from './splitNameWords';
import type { CalendarEvent } from '../timetable/calendarEvent';

interface UniversityEvidence {
  /** The calendars' names and sources, or a file's name and source hints. */
  sourceTexts: readonly string[];
  events: readonly CalendarEvent[];
  regionCode: string | null;
}

interface NameEntry {
  university: University;
  /** Folded words with a space on each side, so that a substring match is a whole-word match. */
  phrase: string;
  isSingleWord: boolean;
}

const MAX_SAMPLE_EVENT_COUNT = 60;
const MAX_EVENT_NOTES_LENGTH = 2000;
/** A guest speaker's affiliation or a link in a reading list appears in few events. */
const MIN_EVENT_SHARE = 0.3;
/** "://" and "/" in "https://timetable.ucl.ac.uk/feed" */
const HOST_SEPARATOR_PATTERN = /[^a-z0-9.-]+/;
/** Phrases that contain a bundled name but mean something else: "Oxford University Press". */
const UNRELATED_NAME_PATTERN = / university (press|hospitals?) | (city|education) university of /g;

function toPhrase(text: string): string {
  return ` ${splitNameWords(text).join(' ')} `;
}

function listNameEntries(): NameEntry[] {
  return getCalendarCatalog().universities.flatMap((university) =>
    [university.name, ...university.aliases].map(toPhrase).map((phrase) => ({
      university,
      phrase,
      isSingleWord: !phrase.trim().includes(' '),
    })),
  );
}

function findByDomain(text: string): University[] {
  const hosts = text
    .toLowerCase()
    .split(HOST_SEPARATOR_PATTERN)
    .filter((token) => token.includes('.'))
    .map((token) => `.${token.split('.').filter(Boolean).join('.')}`);
  return getCalendarCatalog().universities.filter(({ domains }) =>
    domains.some((domain) => hosts.some((host) => host.endsWith(`.${domain}`))),
  );
}

function findByName(text: string, entries: readonly NameEntry[]): University[] {
  const phrase = toPhrase(text).replace(UNRELATED_NAME_PATTERN, ' ');
  const matches = entries.filter((entry) => phrase.includes(entry.phrase));
  // "Chinese University of Hong Kong" is not also a mention of "University of Hong Kong".
  return matches
    .filter(
      (match) => !matches.some((other) => other !== match && other.phrase.includes(match.phrase)),
    )
    .map(({ university }) => university);
}

/** Returns the university that the most `texts` mention, unless another ties with it. */
function findMostMentionedUniversity(
  texts: readonly string[],
  entries: readonly NameEntry[],
  minMentionCount: number,
): University | undefined {
  const mentions = texts.flatMap((text) => [
    ...new Set([...findByDomain(text), ...findByName(text, entries)]),
  ]);
  const [first, second] = [...groupByKey(mentions, ({ id }) => id).values()].sort(
    (left, right) => right.length - left.length,
  );
  if (!first || first.length < minMentionCount || first.length === second?.length) return undefined;
  return first[0];
}

/** Returns the university that the evidence names, or null. It never guesses from dates. */
export function recognizeUniversity({
  sourceTexts,
  events,
  regionCode,
}: UniversityEvidence): University | null {
  const entries = listNameEntries();
  // "NTU" is one university in Singapore and another in Britain, and in an event it may be a room.
  const eventEntries = entries.filter(({ isSingleWord }) => !isSingleWord);
  const sourceEntries = entries.filter(
    ({ isSingleWord, university }) =>
      !isSingleWord || getCalendarSystem(university.systemId).regionCode === regionCode,
  );
  const sampleInterval = Math.ceil(events.length / MAX_SAMPLE_EVENT_COUNT);
  const eventTexts = events
    .filter((_, index) => index % sampleInterval === 0)
    .map(({ id, title, location, notes }) =>
      [id, title, location, notes.slice(0, MAX_EVENT_NOTES_LENGTH)].join('\n'),
    );
  return (
    findMostMentionedUniversity(sourceTexts, sourceEntries, 1) ??
    findMostMentionedUniversity(eventTexts, eventEntries, eventTexts.length * MIN_EVENT_SHARE) ??
    null
  );
}
