import type { PlatformEntry } from './parsePlatformEntry';
import { groupByKey } from '../../collections';
import { type Computation, filterInSteps, mapInSteps } from '../../computation';
import { collapseWhitespace } from '../../text/normalizeText';

const MIN_PAIR_COUNT = 2;
/** Thai, kana and Han, which have no spaces between words. */
const UNSPACED_CHARACTER_SOURCE = '[\\u0E00-\\u0E7F\\u3040-\\u9FFF]';
/** A number, a word or one unspaced character. */
const TOKEN_PATTERN = new RegExp(
  `\\d+|${UNSPACED_CHARACTER_SOURCE}|(?:(?!${UNSPACED_CHARACTER_SOURCE})[\\p{L}\\p{M}])+`,
  'gu',
);
/** "2", "part 1", "b" or "ii", which distinguish two items and not two events of one. */
const ITEM_LABEL_PATTERN = /\d|^(?:[a-z]|[ivx]*)$/;

/** Returns the tokens of a title, starting at the end at which the site puts its wording. */
type Tokenizer = (entry: PlatformEntry) => string[];

const tokenizeFromStart: Tokenizer = ({ event }) =>
  event.title.toLowerCase().match(TOKEN_PATTERN) ?? [];
const tokenizeFromEnd: Tokenizer = (entry) => tokenizeFromStart(entry).reverse();

/** Moodle stores the opening and the closing of an activity together, so their ids are consecutive. */
function listConsecutivePairs(entries: readonly PlatformEntry[]): [PlatformEntry, PlatformEntry][] {
  const parseEventNumber = ({ event }: PlatformEntry): number => Number.parseInt(event.id, 10);
  const entriesByNumber = new Map(entries.map((entry) => [parseEventNumber(entry), entry]));
  entriesByNumber.delete(NaN);
  return entries.flatMap((first): [PlatformEntry, PlatformEntry][] => {
    const second = entriesByNumber.get(parseEventNumber(first) + 1);
    // The notes hold the course and the description of the activity.
    const isPair =
      second?.event.notes === first.event.notes && first.event.startsAt < second.event.startsAt;
    return isPair ? [[first, second]] : [];
  });
}

interface TitleDifference {
  /** The common tokens, which name the activity. */
  name: string[];
  openingWording: string;
  closingWording: string;
}

/** Returns null unless the titles start with different wording and end with the same name. */
function compareTitles(opening: string[], closing: string[]): TitleDifference | null {
  const nameLength = opening.findIndex(
    (_, index) => opening.at(-1 - index) !== closing.at(-1 - index),
  );
  if (nameLength <= 0 || opening[0] === closing[0]) return null;
  const openingWording = opening.slice(0, -nameLength).join(' ');
  const closingWording = closing.slice(0, -nameLength).join(' ');
  if ([openingWording, closingWording].some((wording) => ITEM_LABEL_PATTERN.test(wording))) {
    return null;
  }
  return { name: opening.slice(-nameLength), openingWording, closingWording };
}

/** Returns the wording that marks the opening in several pairs. */
function* listOpeningWordings(
  entries: readonly PlatformEntry[],
  tokenize: Tokenizer,
): Computation<string[]> {
  const pairDifferences = yield* mapInSteps(listConsecutivePairs(entries), ([opening, closing]) =>
    compareTitles(tokenize(opening), tokenize(closing)),
  );
  const differences = pairDifferences
    .filter((difference) => difference !== null)
    // The word before a number belongs to the name, as in "Quiz 1" and "Lab 1".
    .filter(({ name }) => tokenize === tokenizeFromEnd || Number.isNaN(Number(name[0])));
  const groups = groupByKey(
    differences,
    ({ openingWording, closingWording }) => `${openingWording}\n${closingWording}`,
  );
  return [...groups.values()]
    .filter(({ length }) => length >= MIN_PAIR_COUNT)
    .map(([{ openingWording }]) => openingWording);
}

/**
 * Finds Moodle's openings in a language without templates. The wording is inferred from pairs and
 * applied to every entry, because a closing may be outside the feed's window.
 */
export function* listPairedOpenings(
  entries: readonly PlatformEntry[],
): Computation<PlatformEntry[]> {
  const moodleEntries = entries.filter(({ platform }) => platform === 'moodle');
  const prefixes = yield* listOpeningWordings(moodleEntries, tokenizeFromStart);
  const suffixes = yield* listOpeningWordings(moodleEntries, tokenizeFromEnd);
  const hasWording = (entry: PlatformEntry, wordings: string[], tokenize: Tokenizer): boolean =>
    wordings.some((wording) => tokenize(entry).join(' ').startsWith(`${wording} `));
  return yield* filterInSteps(moodleEntries, (entry) => {
    const isUnparsed = entry.title === collapseWhitespace(entry.event.title);
    return (
      isUnparsed &&
      (hasWording(entry, prefixes, tokenizeFromStart) ||
        hasWording(entry, suffixes, tokenizeFromEnd))
    );
  });
}
