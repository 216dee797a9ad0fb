import { addWeeks } from 'date-fns/addWeeks';

import { connectCalendars } from '@/use-cases/timetable/syncTimetable';

import { seedMidTerm } from './midTerm';
import { buildTimetableEvents, SAMPLE_CALENDAR, SAMPLE_CLASSES } from './sampleTimetable';
import type { ScenarioMap } from './scenario';

const AUTUMN_TO_SUMMER_WEEK_COUNT = 29;
const SUMMER_CLASS_COUNT = 10;

export const scenarios: ScenarioMap = {
  'sync-changes': async (context) => {
    await seedMidTerm(context);
    const summerEvents = buildTimetableEvents([
      ['ECON250 Research Methods Lecture', 0, 10, 'Main Hall 2'],
      ['PHIL220 Ethics Seminar', 2, 14, 'Room 305'],
    ])
      .slice(0, SUMMER_CLASS_COUNT)
      .map((event) => ({
        ...event,
        startsAt: addWeeks(event.startsAt, AUTUMN_TO_SUMMER_WEEK_COUNT),
        endsAt: addWeeks(event.endsAt, AUTUMN_TO_SUMMER_WEEK_COUNT),
      }));
    context.services.calendar.setCalendar(SAMPLE_CALENDAR, [
      ...buildTimetableEvents([...SAMPLE_CLASSES, ['Gym', 1, 19, '']]),
      ...summerEvents,
    ]);
  },
  'sync-calendar-missing': async (context) => {
    await seedMidTerm(context);
    context.services.calendar.removeCalendar(SAMPLE_CALENDAR.id);
  },
  'sync-not-connected': async (context) => {
    await seedMidTerm(context);
    await connectCalendars(context, []);
  },
};
