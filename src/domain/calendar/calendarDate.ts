import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/** A day with no time or zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

/** Returns the day that contains `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

function splitDate(date: CalendarDate): [year: number, monthIndex: number, day: number] {
  const [year, month, day] = date.split('-');
  return [Number(year), Number(month) - 1, Number(day)];
}

/** Returns the start of `date` in the device's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return new Date(...splitDate(date));
}

/** Counts in UTC, in which every day has the same length. */
function toEpochDay(date: CalendarDate): number {
  return Date.UTC(...splitDate(date)) / millisecondsInDay;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  const utcMidnight = new Date((toEpochDay(date) + dayCount) * millisecondsInDay);
  return utcMidnight.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}
