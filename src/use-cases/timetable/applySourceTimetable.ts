import { sort } from 'd3-array';
import { min } from 'date-fns/min';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { getStoredCalendar } from '@/database/calendarProfiles';
import { deleteClasses, insertClasses, listCachedClasses } from '@/database/classes';
import type { QueryExecutor } from '@/database/Database';
import { deleteImportedModules, insertImportedModules } from '@/database/importedModules';
import { getModuleIdsByMatchKey, setModuleMatchKey } from '@/database/moduleMatchKeys';
import { listModules } from '@/database/modules';
import {
  addModuleTermOffers,
  deleteModuleTermOffer,
  listModuleTermOffers,
} from '@/database/moduleTermOffers';
import { listModuleTerms } from '@/database/moduleTerms';
import { parseCalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import { diffClasses } from '@/domain/modules/diffClasses';
import type { Module } from '@/domain/modules/module';
import { type CachedClass, toTermClasses } from '@/domain/modules/moduleClass';
import { isSameModuleName } from '@/domain/modules/moduleInput';
import {
  createModuleTermOffers,
  isOfferOutdated,
  type SyncResult,
} from '@/domain/modules/moduleTermOffers';
import type { SourceTimetable } from '@/domain/setup/sourceTimetable';
import { applyAutomaticChanges } from '@/domain/terms/compareTerms';
import { deriveTerms } from '@/domain/terms/deriveTerms';
import type { TermClass } from '@/domain/terms/observeTermDates';
import type { Term } from '@/domain/terms/term';
import type { DetectedModule } from '@/domain/timetable/detectedTimetable';
import type { DeviceServices } from '@/services/Services';

import { writeTermRows } from '../terms/writeTerms';

/** Every stored class from `start` onwards, in time order, as a sync left them. */
export interface SyncedClasses {
  start: Date;
  classes: CachedClass[];
}

/** Returns the module id by match key, after linking modules that the student typed to their events. */
async function resolveMatchKeys(
  transaction: QueryExecutor,
  detectedModules: readonly DetectedModule[],
  modules: readonly Module[],
): Promise<Map<string, string | null>> {
  const moduleIds = await getModuleIdsByMatchKey(transaction);
  const linkedIds = new Set(moduleIds.values());
  for (const module of modules.filter(({ id }) => !linkedIds.has(id))) {
    const match = detectedModules.find(
      (detected) =>
        isSameModuleName(detected, module) &&
        !modules.some(({ id }) => id === moduleIds.get(detected.matchKey)),
    );
    if (!match) continue;
    await setModuleMatchKey(transaction, match.matchKey, module.id);
    moduleIds.set(match.matchKey, module.id);
  }
  return moduleIds;
}

function listUnmatchedClasses(
  detectedModules: readonly DetectedModule[],
  moduleIds: Map<string, string | null>,
): TermClass[] {
  return detectedModules
    .filter(({ matchKey }) => !moduleIds.get(matchKey))
    .flatMap(({ matchKey, classes }) =>
      classes.map((detectedClass) => ({ ...detectedClass, matchKey, isUnselected: true })),
    );
}

/**
 * A sync changes no class before the week of the feed's first class or of `now`. Returns the start
 * of that week's term, because a term's dates are derived from all of its classes.
 */
function getSyncStart(
  detectedModules: readonly DetectedModule[],
  terms: readonly Term[],
  now: Date,
): Date {
  const firstClassTimes = detectedModules.flatMap(({ classes }) => classes[0]?.startsAt ?? []);
  const weekStart = startOfISOWeek(min([now, ...firstClassTimes]));
  const termStarts = terms.map(({ startDate }) => parseCalendarDate(startDate));
  return termStarts.findLast((termStart) => termStart <= weekStart) ?? weekStart;
}

async function updateModuleTermOffers(transaction: QueryExecutor, sync: SyncResult): Promise<void> {
  for (const offer of await listModuleTermOffers(transaction)) {
    if (isOfferOutdated(offer, sync)) await deleteModuleTermOffer(transaction, offer);
  }
  await addModuleTermOffers(transaction, createModuleTermOffers(sync));
}

/**
 * Applies what needs no confirmation: the classes of known modules and the later weeks of known
 * terms. `loadTimetableOffer` lists the rest. It writes nothing for a feed that has not changed.
 */
export async function applySourceTimetable(
  transaction: QueryExecutor,
  { clock, idGenerator }: DeviceServices,
  sourceTimetable: SourceTimetable,
): Promise<SyncedClasses> {
  const { source, isComplete, detected } = sourceTimetable;
  const now = clock.getCurrentTime();
  const modules = await listModules(transaction);
  const moduleIds = await resolveMatchKeys(transaction, detected.modules, modules);
  const calendar = await getStoredCalendar(transaction);
  const syncStart = getSyncStart(detected.modules, calendar.terms, now);
  const previousClasses = await listCachedClasses(transaction, syncStart);

  const incomingClasses = detected.modules.flatMap(({ matchKey, classes }) => {
    const moduleId = moduleIds.get(matchKey);
    return moduleId ? classes.map((detectedClass) => ({ ...detectedClass, moduleId })) : [];
  });
  const diff = diffClasses(previousClasses, incomingClasses, { source, isComplete, now });
  const addedClasses = diff.addedClasses.map((added) => ({
    ...added,
    id: idGenerator.createId(),
    source,
  }));
  await deleteClasses(transaction, diff.removedIds);
  await insertClasses(transaction, addedClasses);

  const removedIds = new Set(diff.removedIds);
  const nextClasses = [...previousClasses.filter(({ id }) => !removedIds.has(id)), ...addedClasses];
  let { terms } = calendar;
  if (addedClasses.length > 0 || removedIds.size > 0) {
    const derivedTerms = deriveTerms(
      [
        ...toTermClasses(nextClasses, modules),
        ...listUnmatchedClasses(detected.modules, moduleIds),
      ],
      calendar.profile,
    );
    terms = applyAutomaticChanges(calendar, derivedTerms, toCalendarDate(now));
    await writeTermRows(transaction, idGenerator, calendar.terms, terms);
  }

  await updateModuleTermOffers(transaction, {
    source,
    now,
    previousTerms: calendar.terms,
    terms,
    moduleTerms: await listModuleTerms(transaction),
    linkedModuleIds: new Set(moduleIds.values()),
    previousClasses,
    nextClasses,
    incomingClasses,
    sourceClasses: detected.modules.flatMap((module) =>
      module.isLikelyModule ? module.classes : [],
    ),
  });
  if (source === 'file') {
    await deleteImportedModules(transaction, detected.modules);
    await insertImportedModules(
      transaction,
      detected.modules.filter(({ matchKey }) => !moduleIds.get(matchKey)),
    );
  }
  return { start: syncStart, classes: sort(nextClasses, ({ startsAt }) => startsAt.getTime()) };
}
