import { calendarDataQuery } from '@/database/coreDataQueries';
import { listModules } from '@/database/modules';
import { listTerms } from '@/database/terms';
import { getCurrentWeek } from '@/domain/calendar/week';
import { toggleBreakWeek } from '@/domain/terms/editTerms';
import {
  buildEconomicsEvents,
  buildSystemProfile,
  buildWeeklyEvents,
  createTimetableContext,
  syncEvents,
} from '@test/support/timetableFixtures';

import { saveCalendarProfile, saveTerm } from './editTerms';
import { editModule } from '../modules/editModules';

async function getOpeningWeek(context, today) {
  return getCurrentWeek((await calendarDataQuery.read(context)).weeks, today);
}

describe('a week with classes after the last term', () => {
  it('is the week that the app opens on', async () => {
    const context = await createTimetableContext();
    const [term] = await listTerms(context.database);

    await saveTerm(context, { ...term, weekCount: 9 });

    expect(await getOpeningWeek(context, '2026-12-09')).toMatchObject({
      startDate: '2026-12-07',
      label: 'Extra classes',
    });
  });

  it('is created by the first sync in it', async () => {
    const context = await createTimetableContext([
      ...buildEconomicsEvents(),
      ...buildWeeklyEvents('ECON201 Microeconomics Lecture', '2027-01-20T10:00', 1),
    ]);
    context.services.clock.setCurrentTime(new Date(2027, 0, 19));

    await syncEvents(context);

    expect((await getOpeningWeek(context, '2027-01-19')).startDate).toBe('2027-01-18');
  });
});

describe('a reading week added by hand', () => {
  it.each([
    ['general-semesters', { label: 'Reading week' }],
    ['uk-terms', { label: 'Week 6', breakName: 'Reading week' }],
    ['sg-semesters', { label: 'Recess week' }],
  ])('is named in the system %s', async (systemId, expectedWeek) => {
    const context = await createTimetableContext();
    const profile = buildSystemProfile(systemId);
    await saveCalendarProfile(context, profile);
    const [term] = await listTerms(context.database);

    await saveTerm(context, toggleBreakWeek(term, '2026-11-09', profile));

    expect(await getOpeningWeek(context, '2026-11-10')).toMatchObject(expectedWeek);
  });
});

it('counts no extra class of a module that was taken out of the term', async () => {
  const context = await createTimetableContext(buildEconomicsEvents());
  const [term] = await listTerms(context.database);
  await saveTerm(context, { ...term, breakStartDates: ['2026-10-19'] });

  for (const module of await listModules(context.database))
    await editModule(context, module.id, { ...module, termIds: [] });

  expect((await getOpeningWeek(context, '2026-10-21')).hasExtraClasses).toBe(false);
});
