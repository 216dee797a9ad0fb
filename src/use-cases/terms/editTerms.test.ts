import { listTermModuleIds } from '@/database/modules';
import { listTerms } from '@/database/terms';
import { listWeeks } from '@/database/weeks';
import { getCurrentWeek } from '@/domain/calendar/week';
import { UserFacingError } from '@/domain/UserFacingError';
import {
  buildEconomicsEvents,
  buildTerm,
  buildUniversityProfile,
  buildWeeklyEvents,
  createTimetableContext,
  syncEvents,
} from '@test/support/timetableFixtures';

import { deleteTerm, restoreTerm, saveCalendarProfile, saveTerm } from './editTerms';
import { ensureWeeksThrough, getOrCreateWeekForDate } from './ensureWeeks';
import { listDeletedItems, purgeDeletedItems } from '../deleted-items/deletedItems';

const twoTermEvents = [
  ...buildEconomicsEvents(),
  ...buildWeeklyEvents('STAT210 Statistics Lecture', '2027-01-12T09:00', 10),
];

describe('saveTerm', () => {
  it('gives a new term the modules of the term before it', async () => {
    const context = await createTimetableContext();

    await saveTerm(context, buildTerm('2027-01-11', 10, { id: 'spring' }));

    expect(await listTermModuleIds(context.database, 'spring')).toHaveLength(2);
  });

  it('relabels a week without changing its id', async () => {
    const context = await createTimetableContext();
    const [term] = await listTerms(context.database);
    const [firstWeek] = await listWeeks(context.database);

    await saveTerm(context, { ...term, startDate: '2026-09-28' });

    expect((await listWeeks(context.database))[1]).toEqual({
      ...firstWeek,
      number: 2,
      label: 'Week 2',
    });
  });

  it('restores a deleted term', async () => {
    const context = await createTimetableContext(twoTermEvents);
    const [, spring] = await listTerms(context.database);
    const expectedWeeks = await listWeeks(context.database);
    await deleteTerm(context, spring.id);

    await saveTerm(context, spring);

    expect(await listWeeks(context.database)).toEqual(expectedWeeks);
  });
});

describe('deleteTerm', () => {
  it('refuses to delete the only term', async () => {
    const context = await createTimetableContext();
    const [term] = await listTerms(context.database);

    await expect(deleteTerm(context, term.id)).rejects.toThrow(UserFacingError);
  });

  it('stops a sync from offering the term again', async () => {
    const context = await createTimetableContext(twoTermEvents);
    const [, spring] = await listTerms(context.database);

    await deleteTerm(context, spring.id);

    expect((await syncEvents(context)).offer.terms).toEqual([]);
  });
});

describe('a deleted term', () => {
  let context;
  let spring;
  let expectedWeeks;

  beforeEach(async () => {
    context = await createTimetableContext(twoTermEvents);
    [, spring] = await listTerms(context.database);
    expectedWeeks = await listWeeks(context.database);
    await deleteTerm(context, spring.id);
  });

  it('is listed by name', async () => {
    expect(await listDeletedItems(context)).toMatchObject([{ title: spring.name }]);
  });

  it('is restored with its weeks', async () => {
    await restoreTerm(context, spring.id);

    expect(await listWeeks(context.database)).toEqual(expectedWeeks);
  });

  it('is not restored over another term', async () => {
    await saveTerm(context, { ...spring, id: 'replacement', name: 'Lent' });

    await expect(restoreTerm(context, spring.id)).rejects.toMatchObject({
      userMessage: 'Lent now has some of these weeks. Change its dates first.',
    });
  });

  it('is offered by a sync once it is purged', async () => {
    await purgeDeletedItems(context, await listDeletedItems(context));

    expect((await syncEvents(context)).offer.terms).toMatchObject([
      { startDate: spring.startDate },
    ]);
  });
});

describe('saveCalendarProfile', () => {
  it('renames only the terms that the student has not edited', async () => {
    const context = await createTimetableContext(twoTermEvents);
    const [autumn] = await listTerms(context.database);
    await saveTerm(context, { ...autumn, name: 'First term' });

    await saveCalendarProfile(context, buildUniversityProfile('durham'));

    expect(await listTerms(context.database)).toMatchObject([
      { name: 'First term' },
      { name: 'Epiphany' },
    ]);
  });

  it('splits a semester into the periods of the new system', async () => {
    const context = await createTimetableContext(
      buildWeeklyEvents('MATH101 Algebra Lecture', '2026-08-31T10:00', 15),
    );

    await saveCalendarProfile(context, buildUniversityProfile('uva'));

    expect(await listTerms(context.database)).toMatchObject([
      { name: 'Period 1' },
      { name: 'Period 2' },
    ]);
  });
});

describe('weeks outside the terms', () => {
  it.each([
    ['2027-02-03', '2027-02-01'],
    ['2026-09-06', '2026-08-31'],
  ])('include a vacation week for %s on demand', async (date, startDate) => {
    const { database, services } = await createTimetableContext();

    const week = await getOrCreateWeekForDate(database, services.idGenerator, date);

    expect(week).toMatchObject({ startDate, termId: null, isTeaching: false });
  });

  it('do not change the week that the app opens on', async () => {
    const { database, services } = await createTimetableContext();

    const weeks = await ensureWeeksThrough(database, services.idGenerator, '2027-02-03');

    expect(getCurrentWeek(weeks, '2027-02-03').label).toBe('Week 10');
  });

  it('are refused more than ten years away', async () => {
    const { database, services } = await createTimetableContext();

    await expect(ensureWeeksThrough(database, services.idGenerator, '2037-01-01')).rejects.toThrow(
      UserFacingError,
    );
  });
});
