import { createDateFormatter } from './dateFormatter';

it.each([
  ['en-GB', new Date(2027, 1, 1), new Date(2027, 1, 7), '1–7 Feb'],
  ['en-US', new Date(2027, 1, 1), new Date(2027, 1, 7), 'Feb 1–7'],
  ['en-GB', new Date(2027, 2, 29), new Date(2027, 3, 4), '29 Mar – 4 Apr'],
])('formats a date range in %s', (locale, start, end, expectedText) => {
  expect(createDateFormatter(locale).formatDateRange(start, end)).toBe(expectedText);
});

it.each([
  ['Yesterday', new Date(2027, 1, 2, 23, 59)],
  ['Tomorrow', new Date(2027, 1, 4, 0, 1)],
  ['Tue', new Date(2027, 1, 9)],
  ['10 Feb', new Date(2027, 1, 10)],
  ['10 Feb 2028', new Date(2028, 1, 10)],
])('formats a relative day as %j', (expectedText, date) => {
  const now = new Date(2027, 1, 3, 10);

  expect(createDateFormatter('en-GB').formatRelativeDay(date, now)).toBe(expectedText);
});

it.each([
  ['en-GB', false, '00:05'],
  ['en-US', false, '00:05'],
  ['en-GB', true, '12:05 am'],
  ['en-US', true, '12:05 AM'],
])('formats a time in %s with is12HourClock %s as %j', (locale, is12HourClock, expectedText) => {
  const { formatTime } = createDateFormatter(locale, { is12HourClock });

  expect(formatTime(new Date(2027, 1, 3, 0, 5))).toBe(expectedText);
});
