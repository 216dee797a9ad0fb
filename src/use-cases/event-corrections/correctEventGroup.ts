import type { QueryExecutor } from '@/database/Database';
import { setEventCorrection } from '@/database/eventCorrections';
import { replaceImportedAssessments } from '@/database/importedAssessments';
import {
  deleteImportedModules,
  insertImportedModules,
  listImportedModules,
} from '@/database/importedModules';
import { getModuleIdsByMatchKey, setModuleMatchKey } from '@/database/moduleMatchKeys';
import { findModule, insertModule } from '@/database/modules';
import { isModuleEmpty } from '@/database/reassignModuleRows';
import { type EventChoice, getSplitMatchKey, toCorrection } from '@/domain/setup/eventChoice';
import { correctTimetable } from '@/domain/setup/sourceTimetable';
import {
  type EventCorrections,
  groupEntries,
  listCorrectedEntries,
} from '@/domain/timetable/corrections/eventGroups';
import { toDetectedClass } from '@/domain/timetable/corrections/timetableEntry';

import {
  type CorrectionState,
  listEventGroups,
  loadCorrectionState,
  type SourceEventGroup,
} from './loadEventGroups';
import { moveGroupAssessments } from './moveGroupAssessments';
import { moveGroupClasses } from './moveGroupClasses';
import type { AppContext } from '../AppContext';
import { syncAssessments } from '../exams/syncAssessments';
import { deleteModule } from '../modules/deleteModule';
import { applySourceTimetable } from '../timetable/applySourceTimetable';
import { refreshTimetableOffer } from '../timetable/loadTimetableOffer';

async function storeChoice(
  transaction: QueryExecutor,
  groupKey: string,
  choice: EventChoice,
): Promise<void> {
  const { module } = choice;
  if (module && !(await findModule(transaction, module.id))) {
    await insertModule(transaction, module);
    await setModuleMatchKey(transaction, getSplitMatchKey(module.id), module.id);
  }
  const matchKeys = [...(await getModuleIdsByMatchKey(transaction))];
  const [matchKey = null] = matchKeys.find(([, moduleId]) => moduleId === module?.id) ?? [];
  const correction = toCorrection(choice, matchKey);
  await setEventCorrection(transaction, groupKey, correction);
  if (!module || !correction.module) return;
  await setModuleMatchKey(transaction, correction.module.matchKey, module.id);
}

/** Rewrites what a file offers of `group`: its assessments, and its detected module if not stored. */
async function refreshFileOffers(
  transaction: QueryExecutor,
  { fileEntries, corrections, moduleIdsByMatchKey }: CorrectionState,
  group: SourceEventGroup,
): Promise<void> {
  await replaceImportedAssessments(transaction, listCorrectedEntries(group));
  const [{ module: detectedModule }] = group.entries;
  if (!detectedModule || moduleIdsByMatchKey.get(detectedModule.matchKey)) return;

  const { matchKey } = detectedModule;
  const isLikelyModule = (await listImportedModules(transaction)).some(
    (module) => module.matchKey === matchKey && module.isLikelyModule,
  );
  const classes = groupEntries(fileEntries, corrections)
    .flatMap(listCorrectedEntries)
    .filter(({ role, module }) => role === 'class' && module?.matchKey === matchKey)
    .map(toDetectedClass)
    .sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime());
  await deleteImportedModules(transaction, [detectedModule]);
  if (classes.length > 0)
    await insertImportedModules(transaction, [{ ...detectedModule, isLikelyModule, classes }]);
}

/** Deletes the module that `group` was split into, if it now holds nothing. */
async function deleteEmptySplitModule(
  context: AppContext,
  { module, moduleId }: SourceEventGroup,
  corrections: EventCorrections,
): Promise<void> {
  if (!moduleId || module?.matchKey !== getSplitMatchKey(moduleId)) return;
  const hasGroups = [...corrections.values()].some(
    (correction) => correction.module?.matchKey === module.matchKey,
  );
  if (!hasGroups && (await isModuleEmpty(context.database, moduleId)))
    await deleteModule(context, moduleId);
}

/**
 * Stores `choice` for every later sync, and applies it at once to the classes, exams and assignments
 * of the group with `groupKey`. A null `choice` restores what was detected.
 */
export async function correctEventGroup(
  context: AppContext,
  groupKey: string,
  choice: EventChoice | null,
): Promise<void> {
  const { database, services } = context;
  const { store, mutex } = context.timetableSync;
  await mutex.runExclusive(async () => {
    const { sourceTimetable: feed } = store.getState();
    // The file's group comes first, so that the feed's classes replace its older ones.
    const previousGroups = listEventGroups(await loadCorrectionState(database), feed?.uncorrected)
      .filter(({ key }) => key === groupKey)
      .reverse();
    const { corrections, sourceTimetable } = await database.runTransaction(async (transaction) => {
      if (choice) await storeChoice(transaction, groupKey, choice);
      else await setEventCorrection(transaction, groupKey, null);

      const state = await loadCorrectionState(transaction);
      for (const previous of previousGroups) {
        const [detected] = previous.entries;
        const { role, module } = state.corrections.get(groupKey) ?? detected;
        const moduleId = state.moduleIdsByMatchKey.get(module?.matchKey ?? '') ?? null;
        const next = { ...previous, role, module, moduleId, isCorrected: choice !== null };
        await moveGroupClasses(transaction, services.idGenerator, previous, next);
        await moveGroupAssessments(transaction, services, previous, next);
        if (next.source === 'file') await refreshFileOffers(transaction, state, next);
      }
      const correctedFeed = feed && {
        ...feed,
        ...correctTimetable(feed.uncorrected, state.corrections),
      };
      if (correctedFeed) await applySourceTimetable(transaction, services, correctedFeed);
      return { corrections: state.corrections, sourceTimetable: correctedFeed };
    });
    store.setState({ sourceTimetable });
    if (previousGroups[0]) await deleteEmptySplitModule(context, previousGroups[0], corrections);
    await refreshTimetableOffer(context);
  });
  await syncAssessments(context);
}
