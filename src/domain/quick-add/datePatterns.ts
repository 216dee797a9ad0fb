/** Regular expression sources, each a non-capturing group. */
export const WEEKDAY_SOURCE =
  '(?:(?:sun|mon|tues|wednes|thurs|fri|satur)day|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)';
export const MONTH_SOURCE =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
/** "at 4", "14:00", "5pm" or "12 noon" */
export const TIME_SOURCE =
  '(?:(?:at|by|@) ?\\d|\\d{1,2}(?::\\d\\d| ?[ap]m\\b)|(?:at |by |12 ?)?(?:noon|midday|midnight)\\b)';
/** A lookahead for a time, or for nothing but punctuation and masked text up to the end. */
export const PHRASE_END_SOURCE = `(?=\\W*$|\\W+${TIME_SOURCE}|@\\d|\\s+for\\s+\\|+$)`;
export const TIME_UNIT_SOURCE =
  '(?:[smhdwy]|(?:sec|second|min|minute|hr|hour|day|week|month|quarter|yr|year)s?)';
export const DURATION_UNIT_SOURCE =
  '(?:[mh]|(?:sec|second|min|minute|hr|hour)s?|(?:day|week|month|year)s)\\b';
export const MEASURE_UNIT_SOURCE =
  '(?:%|(?:per ?cent|ects|(?:word|page|mark|point|pt|credit)s?)\\b)';
/** "sources", but not a subject such as "physics", "calculus" or "maths". */
export const PLURAL_NOUN_SOURCE = '(?:(?!(?:stat|math)s\\b)(?:topic|[a-z]{2,}(?<!ic|[sui]))s\\b)';

const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');

/** `name` matches `WEEKDAY_SOURCE`. Sunday is 0. */
export function getWeekdayIndex(name: string): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3).toLowerCase());
}
