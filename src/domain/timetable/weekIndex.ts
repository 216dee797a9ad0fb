import { daysInWeek, millisecondsInDay } from 'date-fns/constants';

import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';

const FIRST_MONDAY: CalendarDate = '1970-01-05';
const FIRST_MONDAY_DAY_INDEX = 4;

/** Numbers the Monday-to-Sunday week that contains `instant` in the device's time zone. */
export function getWeekIndex(instant: Date): number {
  const dayIndex =
    Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()) / millisecondsInDay;
  return Math.floor((dayIndex - FIRST_MONDAY_DAY_INDEX) / daysInWeek);
}

export function getMondayOfWeekIndex(weekIndex: number): CalendarDate {
  return addCalendarDays(FIRST_MONDAY, weekIndex * daysInWeek);
}

/** Equal for instants on the same weekday and in the same hour. */
export function getWeeklySlotKey(instant: Date): string {
  return `${instant.getDay()} ${instant.getHours()}`;
}
