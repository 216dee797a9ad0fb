import { addWeeks } from 'date-fns/addWeeks';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';

import type { CalendarEvent } from '@/domain/timetable/calendarEvent';
import { connectCalendars } from '@/use-cases/timetable/syncTimetable';

import { seedMidTerm } from './midTerm';
import { buildTimetableEvents, SAMPLE_CALENDAR, SAMPLE_CLASSES } from './sampleTimetable';
import type { ScenarioContext, ScenarioMap } from './scenario';

const AUTUMN_TO_SUMMER_WEEK_COUNT = 29;
const SUMMER_CLASS_COUNT = 10;
const SPRING_START = new Date(2027, 0, 11);

function shiftEvents(events: readonly CalendarEvent[], weekCount: number): CalendarEvent[] {
  return events.map((event) => ({
    ...event,
    startsAt: addWeeks(event.startsAt, weekCount),
    endsAt: addWeeks(event.endsAt, weekCount),
  }));
}

/** Spring starts a week earlier and loses a module, and a summer term brings two new ones. */
async function seedChangedTimetable(context: ScenarioContext): Promise<void> {
  await seedMidTerm(context);
  const summerEvents = buildTimetableEvents([
    ['ECON250 Research Methods Lecture', 0, 10, 'Main Hall 2'],
    ['PHIL220 Ethics Seminar', 2, 14, 'Room 305'],
  ]).slice(0, SUMMER_CLASS_COUNT);
  const events = buildTimetableEvents([...SAMPLE_CLASSES, ['Gym', 1, 19, '']]).filter(
    ({ title, startsAt }) => !title.startsWith('PSY230') || startsAt < SPRING_START,
  );
  const firstSpringEvents = events.filter(({ startsAt }) => isSameISOWeek(startsAt, SPRING_START));
  context.services.calendar.setCalendar(SAMPLE_CALENDAR, [
    ...events,
    ...shiftEvents(firstSpringEvents, -1),
    ...shiftEvents(summerEvents, AUTUMN_TO_SUMMER_WEEK_COUNT),
  ]);
}

export const scenarios: ScenarioMap = {
  'sync-changes': seedChangedTimetable,
  'sync-calendar-missing': async (context) => {
    await seedMidTerm(context);
    context.services.calendar.removeCalendar(SAMPLE_CALENDAR.id);
  },
  'sync-not-connected': async (context) => {
    await seedMidTerm(context);
    await connectCalendars(context, []);
  },
};
