import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarEvent } from '@/domain/timetable/calendarEvent';
import { completeSetup } from '@/use-cases/timetable/completeSetup';
import { createDraftFromCalendars } from '@/use-cases/timetable/readTimetable';

import { buildTimetableEvents, SAMPLE_CALENDAR, type WeeklyClass } from './sampleTimetable';
import type { ScenarioContext, ScenarioMap } from './scenario';

const WEEKLY_CLASSES: WeeklyClass[] = [
  ['Clinical Skills - Practical', 0, 9, 'Skills Centre'],
  ['Physiology - Lecture', 2, 10, 'Cruciform LT1'],
];

const EXAMS: [title: string, start: string, notes: string][] = [
  ['Clinical Skills - OSCE', '2027-03-01T13:00', 'Group: A'],
  ['Clinical Skills - OSCE', '2027-03-02T13:00', 'Group: B'],
  ['Clinical Skills - OSCE', '2027-03-04T13:00', 'Group: C'],
  ['Physiology - Exam', '2027-03-22T09:30', ''],
  ['Clinical Skills - OSCE Resit', '2027-03-25T13:00', ''],
];

const SOCIAL_EVENT_TITLES = [
  'Winter ball',
  'Careers evening',
  'Book sale',
  'Mentor mixer',
  'Charity concert',
  'Year photograph',
  'Elective fair',
];

function buildEvent(title: string, start: string, notes = ''): CalendarEvent {
  const startsAt = parseISO(start);
  return {
    id: start,
    title,
    notes,
    location: '',
    startsAt,
    endsAt: addHours(startsAt, 2),
    isAllDay: false,
  };
}

/** The calendar of a whole year group, with every group's sittings and many one-off events. */
function addCohortCalendar({ services: { calendar } }: ScenarioContext): void {
  calendar.permissionStatus = 'granted';
  calendar.setCalendar(SAMPLE_CALENDAR, [
    ...buildTimetableEvents(WEEKLY_CLASSES),
    ...EXAMS.map((exam) => buildEvent(...exam)),
    ...SOCIAL_EVENT_TITLES.map((title, index) => buildEvent(title, `2027-02-2${index}T18:00`)),
  ]);
}

export const scenarios: ScenarioMap = {
  'medicine-first-run': addCohortCalendar,
  medicine: async (context) => {
    addCohortCalendar(context);
    const calendars = await context.services.calendar.listCalendars();
    await completeSetup(context, await createDraftFromCalendars(context, calendars));
  },
};
