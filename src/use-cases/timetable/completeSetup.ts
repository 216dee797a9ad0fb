import { setCalendarProfile } from '@/database/calendarProfiles';
import { setConnectedCalendars } from '@/database/connectedCalendars';
import type { QueryExecutor } from '@/database/Database';
import { setEventCorrection } from '@/database/eventCorrections';
import { listModules } from '@/database/modules';
import { getSettings, updateSettings } from '@/database/settings';
import { declineTermChanges, listTerms } from '@/database/terms';
import type { SetupDraft } from '@/domain/setup/setupDraft';
import { NO_CHANGES } from '@/domain/setup/timetableOffer';
import { findOverlappingTerm } from '@/domain/terms/term';
import { UserFacingError } from '@/domain/UserFacingError';
import type { IdGenerator } from '@/services/IdGenerator';

import type { AppContext } from '../AppContext';
import { applySourceTimetable } from './applySourceTimetable';
import { loadTimetableOffer } from './loadTimetableOffer';
import { storeFileEvents } from './storeFileEvents';
import { storeSelection } from './storeSelection';
import { storeCalendarLink } from '../calendar-links/editCalendarLinks';
import { createClassSeries } from '../classes/editClasses';

/** Omits the classes of a module whose name the student has since erased. */
async function storeDraftSeries(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  { seriesInputs = [], ...draft }: SetupDraft,
): Promise<void> {
  const modules = await listModules(transaction);
  const terms = await listTerms(transaction);
  for (const { moduleId, termId, pattern } of seriesInputs) {
    const draftModule = draft.modules.find(({ id }) => id === moduleId);
    const draftTerm = draft.terms.find(({ id }) => id === termId);
    const module = modules.find(
      ({ code, title }) => code === draftModule?.code && title === draftModule.title,
    );
    const term = draftTerm && findOverlappingTerm(terms, draftTerm);
    if (module && term)
      await createClassSeries(transaction, idGenerator, {
        moduleId: module.id,
        termId: term.id,
        pattern,
      });
  }
}

/** Stores `draft` in one transaction. It does nothing once set-up is complete. */
export function completeSetup(
  { database, services }: AppContext,
  draft: SetupDraft,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if ((await getSettings(transaction)).isSetupComplete) return;
    if (draft.terms.length === 0) {
      throw new UserFacingError('draft.terms must not be empty', {
        userMessage: 'Tick a module or add a term first.',
      });
    }
    const { sourceTimetable } = draft;
    await setCalendarProfile(transaction, draft.profile);
    await storeSelection(transaction, services.idGenerator, {
      ...NO_CHANGES,
      modules: draft.modules,
      terms: [
        ...draft.terms.map((term) => ({ ...term, isSelected: true })),
        ...draft.dismissedTerms.map((term) => ({ ...term, isSelected: false })),
      ],
    });
    await storeDraftSeries(transaction, services.idGenerator, draft);
    if (sourceTimetable) {
      for (const [groupKey, correction] of sourceTimetable.corrections)
        await setEventCorrection(transaction, groupKey, correction);
      await applySourceTimetable(transaction, services, sourceTimetable);
      await setConnectedCalendars(transaction, services.idGenerator, sourceTimetable.calendars);
      // The student has just confirmed these terms, with any difference from the timetable.
      const now = services.clock.getCurrentTime();
      const offer = await loadTimetableOffer(transaction, now, sourceTimetable.detected.modules);
      await declineTermChanges(transaction, offer.termChanges);
    }
    if (sourceTimetable?.newLink) {
      const link = { ...sourceTimetable.newLink, purpose: 'timetable' as const };
      await storeCalendarLink(transaction, services, link);
    }
    if (sourceTimetable?.source === 'file') await storeFileEvents(transaction, sourceTimetable);
    await updateSettings(transaction, { isSetupComplete: true });
  });
}
