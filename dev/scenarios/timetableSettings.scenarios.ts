import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';

import { findModule } from '@/database/modules';
import type { CalendarEvent } from '@/domain/timetable/calendarEvent';
import { correctEventGroup } from '@/use-cases/event-corrections/correctEventGroup';
import {
  listEventGroups,
  loadCorrectionState,
} from '@/use-cases/event-corrections/loadEventGroups';
import { connectCalendars, syncTimetable } from '@/use-cases/timetable/syncTimetable';

import { seedMidTerm } from './midTerm';
import { buildTimetableEvents, SAMPLE_CALENDAR, SAMPLE_CLASSES } from './sampleTimetable';
import type { ScenarioContext, ScenarioMap } from './scenario';

const AUTUMN_TO_SUMMER_WEEK_COUNT = 29;
const SUMMER_CLASS_COUNT = 10;
const CLASS_TEST_TITLE = 'STAT210 Statistics Class Test';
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

/** The timetable gains three one-off events, and the student says that the first is an exam. */
async function seedCorrectedTimetable(context: ScenarioContext): Promise<void> {
  await seedMidTerm(context);
  const { database, services, timetableSync } = context;
  const oneOffEvents = [CLASS_TEST_TITLE, 'Careers fair', 'Mooting final'].map((title, index) => {
    const startsAt = new Date(2027, 2, 2 + index, 15);
    const endsAt = addHours(startsAt, 1);
    return { id: title, title, notes: '', location: '', isAllDay: false, startsAt, endsAt };
  });
  services.calendar.setCalendar(SAMPLE_CALENDAR, [
    ...buildTimetableEvents(SAMPLE_CLASSES),
    ...oneOffEvents,
  ]);
  await syncTimetable(context);

  const feed = timetableSync.store.getState().sourceTimetable?.uncorrected;
  for (const { key, label, moduleId } of listEventGroups(
    await loadCorrectionState(database),
    feed,
  )) {
    if (label !== CLASS_TEST_TITLE || moduleId === null) continue;
    const module = (await findModule(database, moduleId)) ?? null;
    await correctEventGroup(context, key, { role: 'exam', module });
  }
}

export const scenarios: ScenarioMap = {
  'timetable-corrected': seedCorrectedTimetable,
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
