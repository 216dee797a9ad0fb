import { min } from 'date-fns/min';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { getCalendarProfile } from '@/database/calendarProfiles';
import { deleteClasses, insertClasses, listCachedClasses } from '@/database/classes';
import type { QueryExecutor } from '@/database/Database';
import { getModuleIdsByMatchKey, setModuleMatchKey } from '@/database/moduleMatchKeys';
import { listModules } from '@/database/modules';
import { listTerms } from '@/database/terms';
import { parseCalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import { diffClasses } from '@/domain/modules/diffClasses';
import type { Module } from '@/domain/modules/module';
import { type ModuleClass, toTermClasses } from '@/domain/modules/moduleClass';
import { isSameModuleName } from '@/domain/modules/moduleInput';
import type { SourceTimetable } from '@/domain/setup/sourceTimetable';
import { createTimetableOffer, type TimetableOffer } from '@/domain/setup/timetableOffer';
import { deriveTerms } from '@/domain/terms/deriveTerms';
import type { TermClass } from '@/domain/terms/observeTermDates';
import { refreshTerms } from '@/domain/terms/refreshTerms';
import type { Term } from '@/domain/terms/term';
import type { DetectedModule } from '@/domain/timetable/detectedTimetable';
import type { DeviceServices } from '@/services/Services';

import { writeTerms } from '../terms/writeTerms';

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

/**
 * Applies what needs no confirmation: the classes of known modules and the later weeks of known
 * terms. Returns the rest as an offer. It writes nothing if nothing changed.
 */
export async function applySourceTimetable(
  transaction: QueryExecutor,
  { clock, idGenerator }: DeviceServices,
  sourceTimetable: SourceTimetable,
): Promise<TimetableOffer> {
  const { source, isComplete, detected } = sourceTimetable;
  const now = clock.getCurrentTime();
  const today = toCalendarDate(now);
  const modules = await listModules(transaction);
  const moduleIds = await resolveMatchKeys(transaction, detected.modules, modules);
  const storedTerms = await listTerms(transaction);
  const syncStart = getSyncStart(detected.modules, storedTerms, now);
  const previous = { terms: storedTerms, classes: await listCachedClasses(transaction, syncStart) };

  const incomingClasses = detected.modules.flatMap(({ matchKey, classes }) => {
    const moduleId = moduleIds.get(matchKey);
    return moduleId ? classes.map((detectedClass) => ({ ...detectedClass, moduleId })) : [];
  });
  const diff = diffClasses(previous.classes, incomingClasses, { source, isComplete, now });
  const addedClasses = diff.addedClasses.map((added) => ({
    ...added,
    id: idGenerator.createId(),
    source,
  }));
  await deleteClasses(transaction, diff.removedIds);
  await insertClasses(transaction, addedClasses);

  const removedIds = new Set(diff.removedIds);
  const classes = [...previous.classes.filter(({ id }) => !removedIds.has(id)), ...addedClasses];
  const profile = await getCalendarProfile(transaction);
  const unmatchedClasses = listUnmatchedClasses(detected.modules, moduleIds);
  const deriveClassTerms = (moduleClasses: readonly ModuleClass[]): Term[] =>
    deriveTerms([...toTermClasses(moduleClasses, modules), ...unmatchedClasses], profile);
  let terms = storedTerms;
  if (addedClasses.length > 0 || removedIds.size > 0) {
    const derived = {
      previous: deriveClassTerms(previous.classes),
      next: deriveClassTerms(classes),
    };
    terms = refreshTerms(terms, derived, today);
    await writeTerms(transaction, idGenerator, { previous, next: { terms, classes } });
  }

  return createTimetableOffer({
    sourceTimetable,
    knownMatchKeys: new Set(moduleIds.keys()),
    existingModules: modules,
    existingClasses: toTermClasses(classes, modules),
    terms,
    dismissedTerms: await listTerms(transaction, { isDismissed: true }),
    profile,
    today,
  });
}
