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
import { type EventChoice, toCorrection } from '@/domain/setup/eventChoice';
import { correctTimetable } from '@/domain/setup/sourceTimetable';
import { groupEntries, listCorrectedEntries } from '@/domain/timetable/corrections/eventGroups';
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
import { refreshTimetableOffer } from '../timetable/loadTimetableOffer';

async function storeChoice(
  transaction: QueryExecutor,
  groupKey: string,
  choice: EventChoice,
): Promise<void> {
  const { module } = choice;
  const matchKeys = [...(await getModuleIdsByMatchKey(transaction))];
  const [matchKey = null] = matchKeys.find(([, moduleId]) => moduleId === module?.id) ?? [];
  const correction = toCorrection(choice, matchKey);
  await setEventCorrection(transaction, groupKey, correction);
  if (!module || !correction.module) return;
  if (!(await findModule(transaction, module.id))) await insertModule(transaction, module);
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
    const { corrections } = await database.runTransaction(async (transaction) => {
      const previousGroups = listEventGroups(
        await loadCorrectionState(transaction),
        feed?.uncorrected,
      ).filter(({ key }) => key === groupKey);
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
      return state;
    });
    if (feed) {
      const timetable = correctTimetable(feed.uncorrected, corrections);
      store.setState({ sourceTimetable: { ...feed, ...timetable } });
    }
    await refreshTimetableOffer(context);
  });
  await syncAssessments(context);
}
