import { getStoredCalendar } from '@/database/calendarProfiles';
import { listCachedClasses } from '@/database/classes';
import type { QueryExecutor } from '@/database/Database';
import { listImportedModules } from '@/database/importedModules';
import { getModuleIdsByMatchKey } from '@/database/moduleMatchKeys';
import { listModules } from '@/database/modules';
import { listModuleTermOffers } from '@/database/moduleTermOffers';
import { listModuleTerms } from '@/database/moduleTerms';
import { calendarProfiles, terms } from '@/database/schema/calendar';
import { importedModules, modules, moduleTerms } from '@/database/schema/modules';
import { listTerms } from '@/database/terms';
import { parseCalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import type { CachedClass } from '@/domain/modules/moduleClass';
import { createTimetableOffer, getReviewStartDate } from '@/domain/setup/createTimetableOffer';
import type { TimetableOffer } from '@/domain/setup/timetableOffer';
import type { DetectedModule } from '@/domain/timetable/detectedTimetable';

import type { SyncedClasses } from './applySourceTimetable';
import type { AppContext } from '../AppContext';

/** Returns the classes from `start` onwards. It reads only those that `synced` lacks. */
async function listClassesFrom(
  executor: QueryExecutor,
  start: Date | undefined,
  synced: SyncedClasses | undefined,
): Promise<CachedClass[]> {
  const unreadClasses = await listCachedClasses(executor, start, synced?.start);
  const syncedClasses = synced?.classes.filter(({ startsAt }) => !start || startsAt >= start) ?? [];
  return [...unreadClasses, ...syncedClasses];
}

/** Compares the stored terms and modules with the stored classes, imported files and `feedModules`. */
export async function loadTimetableOffer(
  executor: QueryExecutor,
  now: Date,
  feedModules: readonly DetectedModule[] = [],
  syncedClasses?: SyncedClasses,
): Promise<TimetableOffer> {
  const today = toCalendarDate(now);
  const calendar = await getStoredCalendar(executor);
  const startDate = getReviewStartDate(calendar.terms, today);
  const detectedModules = new Map(
    [...(await listImportedModules(executor)), ...feedModules].map((module) => [
      module.matchKey,
      module,
    ]),
  );
  return createTimetableOffer({
    ...calendar,
    today,
    detectedModules: [...detectedModules.values()],
    moduleIdsByMatchKey: await getModuleIdsByMatchKey(executor),
    modules: await listModules(executor),
    classes: await listClassesFrom(
      executor,
      startDate ? parseCalendarDate(startDate) : undefined,
      syncedClasses,
    ),
    moduleTerms: await listModuleTerms(executor),
    moduleTermOffers: await listModuleTermOffers(executor),
    dismissedTerms: await listTerms(executor, { isDismissed: true }),
  });
}

/** Publishes the current offer in the sync store. The caller must hold the sync mutex. */
export async function refreshTimetableOffer(
  context: AppContext,
  syncedClasses?: SyncedClasses,
): Promise<TimetableOffer> {
  const { store } = context.timetableSync;
  const offer = await loadTimetableOffer(
    context.database,
    context.services.clock.getCurrentTime(),
    store.getState().sourceTimetable?.detected.modules,
    syncedClasses,
  );
  store.setState({ offer });
  return offer;
}

/** Refreshes the offer after each edit to a term or module. Returns a function that unsubscribes. */
export function startOfferRefresh(context: AppContext): () => void {
  const { database, services, timetableSync } = context;
  return database.subscribeToTables(
    [calendarProfiles, terms, modules, moduleTerms, importedModules],
    () => {
      timetableSync.mutex
        .runExclusive(() => refreshTimetableOffer(context))
        .catch(services.diagnostics.reportError);
    },
  );
}
