import { getCalendarProfile } from '@/database/calendarProfiles';
import { listTerms } from '@/database/terms';
import { UserFacingError } from '@/domain/UserFacingError';
import { deleteTerm, saveCalendarProfile, saveTerm } from '@/use-cases/terms/editTerms';
import { confirmTimetableOffer } from '@/use-cases/timetable/syncTimetable';

import { assertPrecondition } from './Simulation';
import {
  buildEconomicsEvents,
  buildLawEvents,
  buildWeeklyEvents,
  syncEvents,
} from '../../support/timetableFixtures';

const FEEDS = [
  [],
  buildEconomicsEvents(6),
  [...buildEconomicsEvents(14, { skippedWeeks: [5] }), ...buildLawEvents()],
  [...buildLawEvents(), ...buildWeeklyEvents('STAT210 Statistics Lecture', '2027-01-18T10:00', 8)],
];

/** The app refuses overlapping terms and the deletion of the only term. */
function ignoreRefusal(error) {
  if (!(error instanceof UserFacingError)) throw error;
}

async function chooseTerm(simulation) {
  return simulation.chooseFrom(await listTerms(simulation.context.database));
}

/** None of these may move or remove an item, so none updates the model. */
export const timetableOperations = {
  async syncTimetable(simulation) {
    const { offer } = await syncEvents(simulation.context, simulation.chooseFrom(FEEDS));
    assertPrecondition(offer);
    await confirmTimetableOffer(simulation.context, offer);
  },

  async editTerm(simulation) {
    await saveTerm(simulation.context, {
      ...(await chooseTerm(simulation)),
      startDate: simulation.chooseFrom(['2026-09-21', '2026-10-05', '2026-11-02', '2027-01-11']),
      weekCount: simulation.chooseFrom([1, 4, 12]),
    }).catch(ignoreRefusal);
  },

  async deleteTerm(simulation) {
    await deleteTerm(simulation.context, (await chooseTerm(simulation)).id).catch(ignoreRefusal);
  },

  async changeFirstWeekday(simulation) {
    const profile = await getCalendarProfile(simulation.context.database);
    const numbering = { ...profile.numbering, firstWeekday: simulation.chooseFrom([0, 1, 4, 6]) };
    await saveCalendarProfile(simulation.context, { ...profile, numbering });
  },
};
