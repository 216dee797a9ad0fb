import { buildDailyEvents } from '@test/support/buildCalendarEvents';
import { createTestContext } from '@test/support/createTestContext';
import { buildWeeklyEvents } from '@test/support/timetableFixtures';

import { createDraftFromCalendars, getCalendarChoices } from './readTimetable';

const CLASSES = [
  ...buildWeeklyEvents('Optics Lecture', '2026-10-05T10:00', 10),
  ...buildWeeklyEvents('Logic Lecture', '2027-01-18T10:00', 10),
];

describe.each(['Take tablets', 'Sociology flashcards'])('a daily "%s"', (title) => {
  const dailyEvents = buildDailyEvents(title, 300);
  let context;
  let calendar;
  beforeEach(async () => {
    context = await createTestContext({ now: new Date(2026, 9, 28, 12) });
    calendar = context.services.calendar;
    calendar.permissionStatus = 'granted';
  });

  it('does not make its calendar outrank the timetable', async () => {
    calendar.setCalendar({ id: 'home', title: 'Home' }, dailyEvents);
    calendar.setCalendar({ id: 'feed', title: 'Feed' }, CLASSES);

    expect((await getCalendarChoices(context)).defaultIds).toEqual(['feed']);
  });

  it('does not join the terms of a shared calendar', async () => {
    calendar.setCalendar({ id: 'home', title: 'Home' }, [...CLASSES, ...dailyEvents]);

    const { terms } = await createDraftFromCalendars(context, await calendar.listCalendars());

    expect(terms.map(({ startDate }) => startDate)).toEqual(['2026-10-05', '2027-01-18']);
  });
});
