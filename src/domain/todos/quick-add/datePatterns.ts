/** Regular expression sources, each a non-capturing group. */
export const WEEKDAY_SOURCE =
  '(?:(?:sun|mon|tues|wednes|thurs|fri|satur)day|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)';
export const MONTH_SOURCE =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
export const TIME_UNIT_SOURCE =
  '(?:[smhdwy]|(?:sec|second|min|minute|hr|hour|day|week|month|quarter|yr|year)s?)';
