import { listClassesBetween } from '@/database/classes';
import { listModules, listTermModuleIds } from '@/database/modules';
import { listTerms } from '@/database/terms';
import { applySelection } from '@/domain/setup/timetableOffer';
import {
  buildEconomicsEvents,
  buildLawEvents,
  buildTerm,
  buildWeeklyEvents,
  createTimetableContext,
  findModuleByCode,
  selectAllChanges,
  syncEvents,
} from '@test/support/timetableFixtures';

import { confirmTimetableOffer } from './syncTimetable';
import { addModule, editModule } from '../modules/editModules';
import { saveTerm } from '../terms/editTerms';

const autumnEvents = [...buildEconomicsEvents(), ...buildLawEvents()];
const yearEvents = [
  ...autumnEvents,
  ...buildWeeklyEvents('STAT210 Statistics Lecture', '2027-01-12T09:00', 10),
];

let context;
let law;
beforeEach(async () => {
  context = await createTimetableContext();
  law = await findModuleByCode(context, 'LAW204');
});

async function listTermCodes(termIndex) {
  const term = (await listTerms(context.database))[termIndex];
  const moduleIds = await listTermModuleIds(context.database, term.id);
  const modules = await listModules(context.database);
  return modules.filter(({ id }) => moduleIds.includes(id)).map(({ code }) => code);
}

describe('a module that the feed drops', () => {
  it('is still offered for removal after another sync', async () => {
    await syncEvents(context, buildEconomicsEvents());

    const { offer } = await syncEvents(context);

    expect(offer.moduleTerms).toMatchObject([{ moduleId: law.id, kind: 'remove' }]);
  });

  it('leaves the term once the offer is accepted', async () => {
    const { offer } = await syncEvents(context, buildEconomicsEvents());

    await confirmTimetableOffer(context, offer);

    expect(await listTermCodes(0)).toEqual(['ECON201']);
  });

  it('is listed as declined once the student keeps it', async () => {
    const { offer } = await syncEvents(context, buildEconomicsEvents());

    await confirmTimetableOffer(context, selectAllChanges(offer, false));

    expect((await syncEvents(context)).offer).toMatchObject({
      moduleTerms: [],
      declined: { moduleTerms: [{ moduleId: law.id, kind: 'remove' }] },
    });
  });

  it('is no longer offered once the feed lists it again', async () => {
    await syncEvents(context, buildEconomicsEvents());

    expect((await syncEvents(context, autumnEvents)).offer.moduleTerms).toEqual([]);
  });

  it('is not one whose last class is cancelled', async () => {
    context.services.clock.setCurrentTime(new Date(2026, 11, 5));

    expect((await syncEvents(context, autumnEvents.slice(0, -1))).offer.moduleTerms).toEqual([]);
  });
});

describe('a module that the student takes out of a term', () => {
  beforeEach(() => editModule(context, law.id, { ...law, termIds: [] }));

  it('has no classes in it', async () => {
    expect(
      await listClassesBetween(context.database, new Date(2026, 9, 29), new Date(2026, 9, 30)),
    ).toEqual([]);
  });

  it('is listed as declined', async () => {
    expect((await syncEvents(context)).offer.declined.moduleTerms).toMatchObject([
      { moduleId: law.id, kind: 'add' },
    ]);
  });
});

describe('a declined term', () => {
  beforeEach(async () => {
    const { offer } = await syncEvents(context, yearEvents);
    await confirmTimetableOffer(context, applySelection(offer, { [offer.terms[0].id]: false }));
  });

  it('adds no module to the current term', async () => {
    expect(await listTermCodes(0)).toEqual(['ECON201', 'LAW204']);
  });

  it('can be added later with its modules', async () => {
    const { offer } = await syncEvents(context);

    await confirmTimetableOffer(context, selectAllChanges(offer.declined, true));

    expect(await listTermCodes(1)).toEqual(['STAT210']);
  });
});

describe('the modules of the next term', () => {
  it('include one that was added by hand', async () => {
    await addModule(context, { code: 'SPAN101', title: 'Spanish' });
    const { offer } = await syncEvents(context, yearEvents);

    await confirmTimetableOffer(context, offer);

    expect(await listTermCodes(1)).toEqual(['SPAN101', 'STAT210']);
  });

  it('replace those that a term made by hand carried over', async () => {
    await saveTerm(context, buildTerm('2027-01-11', 10, { editScope: 'endDate' }));
    const { offer } = await syncEvents(context, yearEvents);

    await confirmTimetableOffer(context, offer);

    expect(await listTermCodes(1)).toEqual(['STAT210']);
  });

  it('gain a known module only through an offer', async () => {
    await confirmTimetableOffer(context, (await syncEvents(context, yearEvents)).offer);
    const lawEvents = buildWeeklyEvents('LAW204 Contract Law Lecture', '2027-01-14T14:00', 10);

    const { offer } = await syncEvents(context, [...yearEvents, ...lawEvents]);

    expect(offer.moduleTerms).toMatchObject([{ moduleId: law.id, kind: 'add' }]);
  });
});
