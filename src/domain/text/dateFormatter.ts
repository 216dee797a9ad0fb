import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

export interface DateFormatter {
  /** "14:00" */
  formatTime(date: Date): string;
  /** "14" or "2 PM" */
  formatHour(date: Date): string;
  /** "T" */
  formatNarrowWeekday(date: Date): string;
  /** "Thu" */
  formatWeekday(date: Date): string;
  /** "Thursday" */
  formatLongWeekday(date: Date): string;
  /** "4 Feb" */
  formatDayMonth(date: Date): string;
  /** "4 Feb 2027" */
  formatDayMonthYear(date: Date): string;
  /** "Thu 4 Feb" */
  formatDate(date: Date): string;
  /** "Thursday 4 February" */
  formatLongDate(date: Date): string;
  /** "Thu 4 Feb, 14:00" */
  formatDateTime(date: Date): string;
  /** "1–7 Feb" or "29 Mar – 4 Apr" */
  formatDateRange(start: Date, end: Date): string;
  /** "Yesterday", "Today", "Tomorrow", "Fri" within six days, otherwise the date. */
  formatRelativeDay(date: Date, now: Date): string;
}

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** The last number in a formatted date: "7" in "7 Feb", "Feb 7" and "2月7日". */
const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;

/** Creates the `Intl` format on first use, because construction is slow on Hermes. */
function createLazyFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (date: Date) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (date) => {
    format ??= new Intl.DateTimeFormat(locale, options);
    return format.format(date);
  };
}

/** A formatter keeps the time zone of its first use. Create a new one when the zone changes. */
export function createDateFormatter(locale: string): DateFormatter {
  const formatTime = createLazyFormat(locale, { timeStyle: 'short' });
  const formatWeekday = createLazyFormat(locale, { weekday: 'short' });
  const formatDayMonth = createLazyFormat(locale, { day: 'numeric', month: 'short' });
  const formatDayMonthYear = createLazyFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const formatDate = createLazyFormat(locale, { weekday: 'short', day: 'numeric', month: 'short' });

  function formatDateRange(start: Date, end: Date): string {
    const endText = formatDayMonth(end);
    const endsWithDay = LAST_NUMBER_PATTERN.exec(endText)?.[0] === String(end.getDate());
    if (isSameMonth(start, end) && endsWithDay) {
      return endText.replace(LAST_NUMBER_PATTERN, `${start.getDate()}–${end.getDate()}`);
    }
    return `${formatDayMonth(start)} – ${endText}`;
  }

  function formatRelativeDay(date: Date, now: Date): string {
    const dayOffset = differenceInCalendarDays(date, now);
    const relativeName = RELATIVE_DAY_NAMES.get(dayOffset);
    if (relativeName) return relativeName;
    if (dayOffset > 0 && dayOffset < 7) return formatWeekday(date);
    return isSameYear(date, now) ? formatDayMonth(date) : formatDayMonthYear(date);
  }

  return {
    formatTime,
    formatHour: createLazyFormat(locale, { hour: 'numeric' }),
    formatNarrowWeekday: createLazyFormat(locale, { weekday: 'narrow' }),
    formatWeekday,
    formatLongWeekday: createLazyFormat(locale, { weekday: 'long' }),
    formatDayMonth,
    formatDayMonthYear,
    formatDate,
    formatLongDate: createLazyFormat(locale, { weekday: 'long', day: 'numeric', month: 'long' }),
    formatDateTime: (date) => `${formatDate(date)}, ${formatTime(date)}`,
    formatDateRange,
    formatRelativeDay,
  };
}
