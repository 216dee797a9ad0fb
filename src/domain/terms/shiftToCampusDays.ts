import { min } from 'd3-array';
import { addHours } from 'date-fns/addHours';

import { getShare } from '../timetable/statistics';

const HOURS_PER_DAY = 24;
/** From Monday 08:00 to Friday 22:00. */
const WORKING_WEEK_HOURS = 4 * HOURS_PER_DAY + 14;
/** Classes that start earlier on Sunday belong to a campus that teaches from Sunday to Thursday. */
const MIN_SUNDAY_START_HOUR = 11;
const MIN_WORKING_WEEK_SHARE = 0.95;

/** Returns the hours since the start of Sunday in the device's time zone. */
function getHourOfWeek({ startsAt }: { startsAt: Date }): number {
  return startsAt.getDay() * HOURS_PER_DAY + startsAt.getHours();
}

/**
 * Far west of campus, Monday's classes fall on Sunday. If `classes` fit a working week that starts
 * late on Sunday, returns them delayed so that it starts on Monday. Otherwise returns them as they are.
 */
export function shiftToCampusDays<Item extends { startsAt: Date }>(
  classes: readonly Item[],
): readonly Item[] {
  const firstHour = min(classes, getHourOfWeek) ?? Infinity;
  if (firstHour < MIN_SUNDAY_START_HOUR || firstHour >= HOURS_PER_DAY) return classes;
  const isInWorkingWeek = (item: Item): boolean =>
    getHourOfWeek(item) < firstHour + WORKING_WEEK_HOURS;
  if (getShare(classes, isInWorkingWeek) < MIN_WORKING_WEEK_SHARE) return classes;
  return classes.map((item) => ({
    ...item,
    startsAt: addHours(item.startsAt, HOURS_PER_DAY - firstHour),
  }));
}
