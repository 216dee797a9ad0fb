import { getCalendarProfile } from '@/database/calendarProfiles';
import { listModules } from '@/database/modules';
import { listTerms } from '@/database/terms';
import { UserFacingError } from '@/domain/UserFacingError';
import { correctEventGroup } from '@/use-cases/event-corrections/correctEventGroup';
import {
  listEventGroups,
  loadCorrectionState,
} from '@/use-cases/event-corrections/loadEventGroups';
import { deleteTerm, saveCalendarProfile, saveTerm } from '@/use-cases/terms/editTerms';
import { confirmTimetableOffer } from '@/use-cases/timetable/syncTimetable';

import { assertPrecondition } from './Simulation';
import {
  buildEconomicsEvents,
  buildLawEvents,
  buildTerm,
  buildWeeklyEvents,
  selectAllChanges,
  syncEvents,
} from '../../support/timetableFixtures';

const FEEDS = [
  [],
  buildEconomicsEvents(6),
  [...buildEconomicsEvents(14, { skippedWeeks: [5] }), ...buildLawEvents()],
  [...buildLawEvents(), ...buildWeeklyEvents('STAT210 Statistics Lecture', '2027-01-18T10:00', 8)],
];

/** `saveTerm` rejects overlapping terms with a `UserFacingError`. */
function ignoreUserFacingError(error) {
  if (!(error instanceof UserFacingError)) throw error;
}

async function chooseTerm(simulation) {
  return simulation.chooseFrom(await listTerms(simulation.context.database));
}

/** None of these may move or remove the content of a note. */
export const timetableOperations = {
  async syncTimetable(simulation) {
    const { offer } = await syncEvents(simulation.context, simulation.chooseFrom(FEEDS));
    assertPrecondition(offer);
    const changes = simulation.chooseFrom([
      offer,
      selectAllChanges(offer, false),
      selectAllChanges({ ...offer.declined, terms: [] }, true),
    ]);
    await confirmTimetableOffer(simulation.context, changes);
  },

  async correctEventGroup(simulation) {
    const { database, timetableSync } = simulation.context;
    const feed = timetableSync.store.getState().sourceTimetable?.uncorrected;
    const { key } = simulation.chooseFrom(
      listEventGroups(await loadCorrectionState(database), feed),
    );
    const module = simulation.chooseFrom(await listModules(database));
    const role = simulation.chooseFrom(['class', 'ignored']);
    await correctEventGroup(simulation.context, key, { role, module });
  },

  async addTerm(simulation) {
    const startDate = simulation.chooseFrom(['2027-01-18', '2027-04-19', '2027-09-27']);
    const term = buildTerm(startDate, 8, { id: simulation.createToken() });
    await saveTerm(simulation.context, term).catch(ignoreUserFacingError);
  },

  async editTerm(simulation) {
    await saveTerm(simulation.context, {
      ...(await chooseTerm(simulation)),
      startDate: simulation.chooseFrom(['2026-09-21', '2026-10-05', '2026-11-02', '2027-01-11']),
      weekCount: simulation.chooseFrom([1, 4, 12]),
    }).catch(ignoreUserFacingError);
  },

  async deleteTerm(simulation) {
    const terms = await listTerms(simulation.context.database);
    assertPrecondition(terms.length > 1);
    const { id, name } = simulation.chooseFrom(terms);
    await deleteTerm(simulation.context, id);
    simulation.model.planner.updateRecord(id, { termName: name });
    simulation.model.deletionTimes.set(id, simulation.now);
  },

  async changeFirstWeekday(simulation) {
    const profile = await getCalendarProfile(simulation.context.database);
    const numbering = { ...profile.numbering, firstWeekday: simulation.chooseFrom([0, 1, 4, 6]) };
    await saveCalendarProfile(simulation.context, { ...profile, numbering });
  },
};
