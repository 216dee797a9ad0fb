import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';

export interface DateFormatter {
  /** "14:00" or "2:00 PM" */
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

type TimeFormatter = Pick<DateFormatter, 'formatTime' | 'formatHour'>;

/** Without `Intl`, because Hermes on Android maps every 24-hour cycle to the hours 1 to 24. */
const TWENTY_FOUR_HOUR_FORMATTER: TimeFormatter = {
  formatTime: (date) => lightFormat(date, 'HH:mm'),
  formatHour: (date) => lightFormat(date, 'HH'),
};

function create12HourFormatter(locale: string): TimeFormatter {
  const options = { hour: 'numeric', hourCycle: 'h12' } as const;
  return {
    formatTime: createLazyFormat(locale, { ...options, minute: '2-digit' }),
    formatHour: createLazyFormat(locale, options),
  };
}

/** A formatter keeps the time zone of its first use. Create a new one when the zone changes. */
export function createDateFormatter(locale: string, { is12HourClock = false } = {}): DateFormatter {
  const { formatTime, formatHour } = is12HourClock
    ? create12HourFormatter(locale)
    : TWENTY_FOUR_HOUR_FORMATTER;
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
    formatHour,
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
