import { listTerms } from '@/database/terms';
import { listWeeks } from '@/database/weeks';
import { setTimeZone } from '@test/support/setTimeZone';
import {
  buildWeeklyEvents,
  createTimetableContext,
  syncEvents,
} from '@test/support/timetableFixtures';

/** Monday 09:00 in Sydney is Sunday in Europe and America. */
function buildSydneyEvents(weekCount) {
  setTimeZone('Australia/Sydney');
  return buildWeeklyEvents('MATH101 Algebra Lecture', '2027-03-01T09:00', weekCount, {
    skippedWeeks: [7],
  });
}

describe.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'a Sydney timetable synced in %s',
  (timeZone) => {
    it('keeps its weeks', async () => {
      const context = await createTimetableContext(buildSydneyEvents(12));
      const expectedWeeks = await listWeeks(context.database);
      setTimeZone(timeZone);

      await syncEvents(context);

      expect(await listWeeks(context.database)).toEqual(expectedWeeks);
    });

    it('starts on the same Monday when it is set up there', async () => {
      const events = buildSydneyEvents(12);
      setTimeZone(timeZone);

      const context = await createTimetableContext(events);

      expect(await listTerms(context.database)).toMatchObject([
        { startDate: '2027-03-01', weekCount: 12, breakStartDates: ['2027-04-12'] },
      ]);
    });

    it('keeps its earlier weeks when the feed grows', async () => {
      const longerEvents = buildSydneyEvents(14);
      const context = await createTimetableContext(buildSydneyEvents(12));
      const expectedWeeks = await listWeeks(context.database);
      setTimeZone(timeZone);

      await syncEvents(context, longerEvents);

      expect((await listWeeks(context.database)).slice(0, 12)).toEqual(expectedWeeks);
    });
  },
);
