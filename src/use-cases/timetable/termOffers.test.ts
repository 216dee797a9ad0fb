import fc from 'fast-check';

import { listTerms } from '@/database/terms';
import { listWeeks } from '@/database/weeks';
import { addCalendarWeeks } from '@/domain/calendar/weekGrid';
import {
  buildEconomicsEvents,
  buildSystemProfile,
  buildTerm,
  buildWeeklyEvents,
  createTimetableContext,
  selectAllChanges,
  syncEvents,
} from '@test/support/timetableFixtures';

import { confirmTimetableOffer } from './syncTimetable';
import { saveCalendarProfile, saveTerm } from '../terms/editTerms';

const eventsWithoutWeekSix = buildEconomicsEvents(10, { skippedWeeks: [6] });

async function listWeekNumbers({ database }) {
  return (await listWeeks(database)).map(({ number }) => number);
}

async function createNumberedContext(numbering, events = buildEconomicsEvents()) {
  const context = await createTimetableContext(events);
  await saveCalendarProfile(context, buildSystemProfile('uk-terms', numbering));
  return context;
}

async function editFirstTerm(context, changes) {
  const [term] = await listTerms(context.database);
  await saveTerm(context, { ...term, ...changes });
}

let context;
beforeEach(async () => {
  context = await createNumberedContext({ numberedBreaks: 'none' });
});

describe('a week whose classes are all cancelled', () => {
  it('keeps its number', async () => {
    await syncEvents(context, eventsWithoutWeekSix);

    expect(await listWeekNumbers(context)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it('becomes a break once the offer is accepted', async () => {
    const { offer } = await syncEvents(context, eventsWithoutWeekSix);

    await confirmTimetableOffer(context, offer);

    expect(await listWeekNumbers(context)).toEqual([1, 2, 3, 4, 5, null, 6, 7, 8, 9]);
  });

  it('stays declined when the feed changes elsewhere', async () => {
    const { offer } = await syncEvents(context, eventsWithoutWeekSix);
    await confirmTimetableOffer(context, selectAllChanges(offer, false));

    const state = await syncEvents(context, buildEconomicsEvents(11, { skippedWeeks: [6] }));

    expect(state.offer).toMatchObject({
      termChanges: [],
      declined: { termChanges: [{ kind: 'addBreak', date: '2026-11-09' }] },
    });
  });

  it('becomes a break without an offer where breaks take a number', async () => {
    const numberedContext = await createNumberedContext({ numberedBreaks: 'all' });

    await syncEvents(numberedContext, eventsWithoutWeekSix);

    expect(await listTerms(numberedContext.database)).toMatchObject([
      { breakStartDates: ['2026-11-09'] },
    ]);
  });
});

describe('later weeks in the feed', () => {
  it('extend a term whose start the student moved', async () => {
    await editFirstTerm(context, { startDate: '2026-09-28', weekCount: 11 });

    await syncEvents(context, buildEconomicsEvents(12));

    expect(await listTerms(context.database)).toMatchObject([
      { startDate: '2026-09-28', weekCount: 13 },
    ]);
  });

  it('are offered to a term whose end the student set', async () => {
    await editFirstTerm(context, { weekCount: 9 });

    const { offer } = await syncEvents(context, buildEconomicsEvents(11));

    expect(offer.termChanges).toMatchObject([{ kind: 'laterEnd', date: '2026-12-20' }]);
  });

  it('do not extend a term into the next', async () => {
    await saveTerm(context, buildTerm('2026-12-14', 2, { editScope: 'endDate' }));

    await syncEvents(context, buildEconomicsEvents(11));

    expect(await listTerms(context.database)).toMatchObject([{ weekCount: 10 }, { weekCount: 2 }]);
  });
});

describe('the student’s edit to a term', () => {
  it.each([
    [{ startDate: '2026-09-28', weekCount: 11 }, 'start'],
    [{ weekCount: 8 }, 'laterEnd'],
    [{ breakStartDates: ['2026-11-09'] }, 'removeBreak'],
  ])('%j declines the timetable’s "%s"', async (changes, kind) => {
    await editFirstTerm(context, changes);

    const { offer } = await syncEvents(context, buildEconomicsEvents(10, { location: 'Hall' }));

    expect(offer).toMatchObject({ termChanges: [], declined: { termChanges: [{ kind }] } });
  });
});

describe('a term made by hand', () => {
  const springEvents = buildWeeklyEvents('STAT210 Statistics Lecture', '2027-01-19T09:00', 11, {
    skippedWeeks: [6],
  });

  beforeEach(() => saveTerm(context, buildTerm('2027-01-11', 10, { editScope: 'endDate' })));

  it('takes the dates of a later feed once they are accepted', async () => {
    const { offer } = await syncEvents(context, [...buildEconomicsEvents(), ...springEvents]);

    await confirmTimetableOffer(context, offer);

    expect((await listTerms(context.database))[1]).toMatchObject({
      startDate: '2027-01-18',
      weekCount: 11,
      breakStartDates: ['2027-02-22'],
    });
  });

  it('is offered the start of a full-length term that began weeks later', async () => {
    context.services.clock.setCurrentTime(new Date(2027, 1, 17));
    const lateEvents = buildWeeklyEvents('STAT210 Statistics Lecture', '2027-02-09T09:00', 10);

    const { offer } = await syncEvents(context, lateEvents);

    expect(offer.termChanges[0]).toMatchObject({ kind: 'start', date: '2027-02-08' });
  });

  it('keeps its start when a feed without past events arrives mid-term', async () => {
    context.services.clock.setCurrentTime(new Date(2027, 1, 8));

    const { offer } = await syncEvents(context, springEvents.slice(3));

    expect(offer.termChanges.map(({ kind }) => kind)).toEqual(['addBreak', 'laterEnd']);
  });
});

describe('any sequence of feeds', () => {
  const seriesArbitrary = fc.record({
    title: fc.constantFrom('ECON201 Microeconomics Lecture', 'STAT210 Statistics Lecture'),
    weekOffset: fc.constantFrom(-2, 0, 0, 1, 4, 13, 14, 15),
    weekCount: fc.integer({ min: 1, max: 14 }),
    skippedWeeks: fc.subarray([2, 5, 6, 7, 9]),
  });
  const numberingArbitrary = fc.record({
    labelStyle: fc.constantFrom('cardinal', 'ordinal', 'termAndWeek'),
    isContinuous: fc.boolean(),
    numberedBreaks: fc.constantFrom('none', 'singleWeek', 'all'),
  });
  const syncArbitrary = fc.record({
    feed: fc.array(seriesArbitrary, { maxLength: 3 }),
    dayOffset: fc.nat(150),
    isDeclined: fc.boolean(),
  });

  function buildFeedEvents(feed) {
    return feed.flatMap(({ title, weekOffset, weekCount, skippedWeeks }) =>
      buildWeeklyEvents(title, `${addCalendarWeeks('2026-10-05', weekOffset)}T10:00`, weekCount, {
        skippedWeeks,
      }),
    );
  }

  async function assertLabelsAreKept(numbering, syncs) {
    const feedContext = await createNumberedContext(numbering, [
      ...eventsWithoutWeekSix,
      ...buildWeeklyEvents('STAT210 Statistics Lecture', '2027-01-11T10:00', 10),
    ]);
    const expectedWeeks = (await listWeeks(feedContext.database))
      .filter(({ termId, number }) => termId !== null || number !== null)
      .map(({ id, number, label }) =>
        expect.objectContaining(number === null ? { id, number } : { id, label }),
      );

    for (const { feed, dayOffset, isDeclined } of syncs) {
      feedContext.services.clock.setCurrentTime(new Date(2026, 8, 20 + dayOffset));
      const { offer, problem } = await syncEvents(feedContext, buildFeedEvents(feed));
      if (isDeclined) await confirmTimetableOffer(feedContext, selectAllChanges(offer, false));

      expect(problem).toBeNull();
      expect(await listWeeks(feedContext.database)).toEqual(expect.arrayContaining(expectedWeeks));
    }
  }

  it('renumbers no confirmed week without an accepted offer', async () => {
    const syncsArbitrary = fc.array(syncArbitrary, { minLength: 1, maxLength: 5 });

    await fc.assert(fc.asyncProperty(numberingArbitrary, syncsArbitrary, assertLabelsAreKept), {
      numRuns: 30,
    });
  });
});
