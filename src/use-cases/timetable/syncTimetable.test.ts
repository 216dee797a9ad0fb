import { listCachedClasses, listClassesBetween } from '@/database/classes';
import { deleteModuleRow, listTermModuleIds } from '@/database/modules';
import { listTerms } from '@/database/terms';
import { listWeeks } from '@/database/weeks';
import {
  buildEconomicsEvents,
  buildLawEvents,
  buildWeeklyEvents,
  createTimetableContext,
  findModuleByCode,
  listModuleCodes,
  selectAllChanges,
  syncEvents,
} from '@test/support/timetableFixtures';

import { loadTimetableOffer } from './loadTimetableOffer';
import { confirmTimetableOffer } from './syncTimetable';
import { deleteModule } from '../modules/deleteModule';
import { addModule, editModule } from '../modules/editModules';

const autumnEvents = [...buildEconomicsEvents(), ...buildLawEvents()];
const springEvents = buildWeeklyEvents('STAT210 Statistics Lecture', '2027-01-12T09:00', 10);

function listNextMondayClasses({ database }) {
  return listClassesBetween(database, new Date(2026, 10, 2), new Date(2026, 10, 3));
}

function countRowChanges({ database }) {
  return database.runExclusive((connection) =>
    connection.executeStatement('SELECT total_changes()'),
  );
}

let context;
beforeEach(async () => {
  context = await createTimetableContext();
});

describe('a sync of known modules', () => {
  it('writes nothing when nothing changed', async () => {
    const changeCount = await countRowChanges(context);

    await syncEvents(context);

    expect(await countRowChanges(context)).toEqual(changeCount);
  });

  it('applies a room change', async () => {
    await syncEvents(context, [
      ...buildEconomicsEvents(10, { location: 'Main Hall' }),
      ...buildLawEvents(),
    ]);

    expect(await listNextMondayClasses(context)).toMatchObject([{ location: 'Main Hall' }]);
  });

  it('applies a time change', async () => {
    await syncEvents(
      context,
      buildWeeklyEvents('ECON201 Microeconomics Lecture', '2026-11-02T15:00', 6),
    );

    expect(await listNextMondayClasses(context)).toMatchObject([
      { startsAt: new Date(2026, 10, 2, 15) },
    ]);
  });

  it('removes a cancelled class', async () => {
    await syncEvents(context, [
      ...buildEconomicsEvents(10, { skippedWeeks: [5] }),
      ...buildLawEvents(),
    ]);

    expect(await listNextMondayClasses(context)).toEqual([]);
  });

  it('removes a dropped class that would now be in progress', async () => {
    context.services.clock.setCurrentTime(new Date(2026, 10, 2, 10, 30));

    await syncEvents(context, buildEconomicsEvents().slice(5));

    expect(await listNextMondayClasses(context)).toEqual([]);
  });

  it('moves a class when the first sync follows its old time', async () => {
    context.services.clock.setCurrentTime(new Date(2026, 10, 2, 12));

    await syncEvents(
      context,
      buildWeeklyEvents('ECON201 Microeconomics Lecture', '2026-11-02T15:00', 6),
    );

    expect(await listNextMondayClasses(context)).toMatchObject([
      { startsAt: new Date(2026, 10, 2, 15) },
    ]);
  });

  it('keeps the past classes that a feed drops', async () => {
    await syncEvents(
      context,
      autumnEvents.filter(({ startsAt }) => startsAt > new Date(2026, 9, 28)),
    );

    expect(await listCachedClasses(context.database)).toHaveLength(20);
  });

  it('publishes the offer that a fresh read of the classes gives', async () => {
    const now = new Date(2027, 0, 13);
    context.services.clock.setCurrentTime(now);

    const { offer, sourceTimetable } = await syncEvents(context, springEvents);

    expect(offer).toEqual(
      await loadTimetableOffer(context.database, now, sourceTimetable.detected.modules),
    );
  });

  it('keeps every class when the feed is empty', async () => {
    await syncEvents(context, []);

    expect(await listCachedClasses(context.database)).toHaveLength(20);
  });

  it('extends the term when later weeks are published', async () => {
    await syncEvents(context, buildEconomicsEvents(11));

    expect(await listTerms(context.database)).toMatchObject([
      { startDate: '2026-10-05', weekCount: 11 },
    ]);
  });

  it('extends the term from a feed that has dropped its first weeks', async () => {
    await syncEvents(context, buildEconomicsEvents(12, { skippedWeeks: [1, 2, 3, 6] }));

    expect(await listTerms(context.database)).toMatchObject([
      { startDate: '2026-10-05', weekCount: 12, breakStartDates: ['2026-11-09'] },
    ]);
  });

  it('reads no class of a term that precedes the feed', async () => {
    const { offer } = await syncEvents(context, [...autumnEvents, ...springEvents]);
    await confirmTimetableOffer(context, offer);
    context.services.clock.setCurrentTime(new Date(2027, 1, 3));
    const executeStatement = await context.database.runExclusive(async (connection) =>
      jest.spyOn(connection, 'executeStatement'),
    );

    await syncEvents(context, springEvents);

    const { calls, results } = executeStatement.mock;
    const queryIndex = calls.findIndex(([sql]) => sql.includes('from "classes"'));
    expect(await results[queryIndex].value).toHaveLength(10);
  });

  it('keeps the student’s code for a module', async () => {
    const module = await findModuleByCode(context, 'ECON201');
    await editModule(context, module.id, { ...module, code: 'Micro', termIds: [] });

    await syncEvents(context);

    expect(await listModuleCodes(context)).toEqual(['Micro', 'LAW204']);
  });

  it('keeps a module out of a term that the student removed it from', async () => {
    const module = await findModuleByCode(context, 'ECON201');
    const [term] = await listTerms(context.database);
    await editModule(context, module.id, { ...module, termIds: [] });

    await syncEvents(context, buildEconomicsEvents(11, { location: 'Main Hall' }));

    expect(await listTermModuleIds(context.database, term.id)).not.toContain(module.id);
  });

  it('gives a typed module the classes with its code', async () => {
    const module = await addModule(context, { code: null, title: 'stat 210' });

    await syncEvents(context, [...autumnEvents, ...springEvents]);

    expect((await listCachedClasses(context.database)).at(-1).moduleId).toBe(module.id);
  });
});

describe('a sync with new modules and terms', () => {
  it('offers them', async () => {
    const { offer } = await syncEvents(context, [...autumnEvents, ...springEvents]);

    expect(offer).toMatchObject({ modules: [{ code: 'STAT210' }], terms: [{ name: 'Spring' }] });
  });

  it('stores no module before confirmation', async () => {
    await syncEvents(context, [...autumnEvents, ...springEvents]);

    expect(await listModuleCodes(context)).toEqual(['ECON201', 'LAW204']);
  });

  it('gives a confirmed term the modules taught in it', async () => {
    const { offer } = await syncEvents(context, [...autumnEvents, ...springEvents]);

    await confirmTimetableOffer(context, offer);

    const [, spring] = await listTerms(context.database);
    const statistics = await findModuleByCode(context, 'STAT210');
    expect(await listTermModuleIds(context.database, spring.id)).toEqual([statistics.id]);
  });

  it('adds a module once when an offer is confirmed twice', async () => {
    const { offer } = await syncEvents(context, [...autumnEvents, ...springEvents]);

    await Promise.all([
      confirmTimetableOffer(context, offer),
      confirmTimetableOffer(context, offer),
    ]);

    expect(await listModuleCodes(context)).toEqual(['ECON201', 'LAW204', 'STAT210']);
  });

  it('does not repeat a declined offer', async () => {
    const { offer } = await syncEvents(context, [...autumnEvents, ...springEvents]);
    await confirmTimetableOffer(context, selectAllChanges(offer, false));

    expect((await syncEvents(context)).offer).toMatchObject({ modules: [], terms: [] });
  });

  it('suggests a module that set-up left unselected once it has current classes', async () => {
    const ethicsEvents = buildWeeklyEvents('PHIL220 Ethics Lecture', '2026-01-13T09:00', 10);
    const retakeEvents = buildWeeklyEvents('PHIL220 Ethics Lecture', '2027-01-12T09:00', 10);
    const retakeContext = await createTimetableContext([...ethicsEvents, ...autumnEvents]);

    const { offer } = await syncEvents(retakeContext, [...autumnEvents, ...retakeEvents]);

    expect(offer.modules).toMatchObject([{ code: 'PHIL220', isSelected: true }]);
  });

  it('does not offer a deleted module', async () => {
    await deleteModule(context, (await findModuleByCode(context, 'LAW204')).id);

    expect((await syncEvents(context)).offer.modules).toEqual([]);
  });

  it('does not offer a purged module', async () => {
    await deleteModuleRow(context.database, (await findModuleByCode(context, 'LAW204')).id);

    expect((await syncEvents(context)).offer.modules).toEqual([]);
  });

  it('appends a second academic year to the weeks of the first', async () => {
    const firstYearWeeks = await listWeeks(context.database);
    context.services.clock.setCurrentTime(new Date(2027, 8, 20));
    const { offer } = await syncEvents(
      context,
      buildWeeklyEvents('ECON301 Econometrics Lecture', '2027-10-04T10:00', 10),
    );

    await confirmTimetableOffer(context, offer);

    const weeks = await listWeeks(context.database);
    expect(weeks.slice(0, 10)).toEqual(firstYearWeeks);
    expect(weeks[52]).toMatchObject({
      startDate: '2027-10-04',
      termName: 'Autumn',
      label: 'Week 1',
    });
  });
});
