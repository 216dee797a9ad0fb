import { addMonths } from 'date-fns/addMonths';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** In each direction. It covers the whole current academic year on any day of it. */
const READ_RANGE_MONTHS = 12;

/** Returns the range in which a device calendar's events are read at `now`. */
export function getCalendarReadRange(now: Date): { start: Date; end: Date } {
  return {
    start: startOfISOWeek(addMonths(now, -READ_RANGE_MONTHS)),
    end: startOfISOWeek(addMonths(now, READ_RANGE_MONTHS)),
  };
}
