import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';

import type { CalendarEvent } from '@/domain/timetable/calendarEvent';

import type { ScenarioContext } from './scenario';

export const SAMPLE_CALENDAR = { id: 'timetable', title: 'UCL Timetable' };

export type WeeklyClass = [title: string, daysAfterMonday: number, hour: number, location: string];

export const SAMPLE_CLASSES: WeeklyClass[] = [
  ['ECON201 Microeconomics Lecture', 0, 9, 'Main Hall 2'],
  ['STAT210 Statistics Lecture', 0, 11, 'Darwin Theatre'],
  ['LAW204 Contract Law Lecture', 1, 10, 'Moot Court'],
  ['PSY230 Cognition Seminar', 1, 15, 'Room 305'],
  ['ECON201 Microeconomics Lecture', 2, 10, 'Main Hall 2'],
  ['STAT210 Statistics Lab', 2, 14, 'Computer Room 1'],
  ['PSY230 Cognition Lecture', 3, 14, 'Darwin Theatre'],
  ['LAW204 Contract Law Seminar', 4, 11, 'Room 118'],
  ['ECON201 Microeconomics Tutorial', 4, 13, 'Room 204'],
];

const TERM_START_DATES = [new Date(2026, 9, 5), new Date(2027, 0, 11)];
/** Eleven weeks, of which the sixth is a reading week. */
const TEACHING_WEEK_INDEXES = [0, 1, 2, 3, 4, 6, 7, 8, 9, 10];

export function buildTimetableEvents(weeklyClasses: readonly WeeklyClass[]): CalendarEvent[] {
  const weekStarts = TERM_START_DATES.flatMap((termStart) =>
    TEACHING_WEEK_INDEXES.map((weekIndex) => addDays(termStart, weekIndex * 7)),
  );
  return weekStarts.flatMap((weekStart) =>
    weeklyClasses.map(([title, daysAfterMonday, hour, location], index) => {
      const startsAt = setHours(addDays(weekStart, daysAfterMonday), hour);
      return {
        id: `class-${index}`,
        title,
        notes: '',
        location,
        startsAt,
        endsAt: addHours(startsAt, 1),
        isAllDay: false,
      };
    }),
  );
}

export function addSampleCalendars(
  { services: { calendar } }: ScenarioContext,
  weeklyClasses = SAMPLE_CLASSES,
): void {
  const personalAccount = { sourceName: 'iCloud', isSubscribed: false };
  calendar.setCalendar(
    { id: 'home', title: 'Home', ...personalAccount },
    buildTimetableEvents([['Gym', 1, 19, '']]),
  );
  calendar.setCalendar({ id: 'birthdays', title: 'Birthdays', ...personalAccount }, []);
  calendar.setCalendar(SAMPLE_CALENDAR, buildTimetableEvents(weeklyClasses));
}
