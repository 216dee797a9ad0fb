import { getCalendarProfile } from '@/database/calendarProfiles';
import { insertClasses, listCachedClasses } from '@/database/classes';
import type { QueryExecutor } from '@/database/Database';
import { deleteImportedModules, listImportedModules } from '@/database/importedModules';
import { getModuleIdsByMatchKey, setModuleMatchKey } from '@/database/moduleMatchKeys';
import { findModule, insertModule, listModules } from '@/database/modules';
import { addModuleTermOffers, deleteModuleTermOffer } from '@/database/moduleTermOffers';
import { addModuleTerms, deleteModuleTerm } from '@/database/moduleTerms';
import { declineTermChanges, listTerms, upsertTerm } from '@/database/terms';
import { isSameModuleName } from '@/domain/modules/moduleInput';
import { deriveModuleTerms } from '@/domain/modules/moduleTerms';
import type { TimetableChanges } from '@/domain/setup/timetableOffer';
import { alignTerm, findOverlappingTerm } from '@/domain/terms/term';
import { applyTermChanges } from '@/domain/terms/termChanges';
import type { IdGenerator } from '@/services/IdGenerator';

import { writeTerms } from '../terms/writeTerms';

/** Returns the stored id of each selected term by its id in `draftTerms`. */
async function storeTerms(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  draftTerms: TimetableChanges['terms'],
): Promise<Map<string, string>> {
  const { numbering } = await getCalendarProfile(transaction);
  const dismissedTerms = await listTerms(transaction, { isDismissed: true });
  const classes = await listCachedClasses(transaction);
  const storedIds = new Map<string, string>();
  for (const { isSelected, ...draftTerm } of draftTerms) {
    const dismissedTerm = findOverlappingTerm(dismissedTerms, draftTerm);
    if (dismissedTerm && !isSelected) continue;
    const id = dismissedTerm ? draftTerm.id : idGenerator.createId();
    const term = { ...alignTerm(draftTerm, numbering.firstWeekday), id };
    if (findOverlappingTerm(await listTerms(transaction), term)) continue;
    await upsertTerm(transaction, term, { isDismissed: !isSelected });
    if (!isSelected) continue;
    await addModuleTerms(transaction, deriveModuleTerms(classes, [term]));
    storedIds.set(draftTerm.id, id);
  }
  return storedIds;
}

async function storeTermChanges(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  changes: TimetableChanges['termChanges'],
): Promise<void> {
  const terms = await listTerms(transaction);
  const classes = await listCachedClasses(transaction);
  const acceptedChanges = changes.filter(({ isSelected }) => isSelected);
  await writeTerms(transaction, idGenerator, {
    previous: { terms, classes },
    next: { terms: applyTermChanges(terms, acceptedChanges), classes },
  });
  await declineTermChanges(
    transaction,
    changes.filter(({ isSelected }) => !isSelected),
  );
}

async function storeModules(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  draftModules: TimetableChanges['modules'],
): Promise<void> {
  const knownModuleIds = await getModuleIdsByMatchKey(transaction);
  const linkedIds = new Set(knownModuleIds.values());
  const typedModules = (await listModules(transaction)).filter(({ id }) => !linkedIds.has(id));
  const terms = await listTerms(transaction);
  // A module of a dismissed term has no card until that term is added.
  const allTerms = [...terms, ...(await listTerms(transaction, { isDismissed: true }))];
  for (const { matchKey, isSuggested, isSelected, classes, code, title, color } of draftModules) {
    if (matchKey !== null && knownModuleIds.get(matchKey)) continue;
    if (!isSelected) {
      // A doubtful group may prove to be a module once more of its classes are published.
      if (matchKey !== null && isSuggested) await setModuleMatchKey(transaction, matchKey, null);
      continue;
    }
    const typedModule = typedModules.find((module) => isSameModuleName(module, { code, title }));
    const moduleId = typedModule?.id ?? idGenerator.createId();
    if (!typedModule) await insertModule(transaction, { id: moduleId, code, title, color });
    const taughtPairs = deriveModuleTerms(
      classes.map(({ startsAt }) => ({ moduleId, startsAt })),
      allTerms,
    );
    const allPairs = terms.map(({ id }) => ({ moduleId, termId: id }));
    await addModuleTerms(transaction, taughtPairs.length > 0 ? taughtPairs : allPairs);
    if (matchKey !== null) await setModuleMatchKey(transaction, matchKey, moduleId);
  }
}

/** Gives each module that was added from an imported file the classes that the file had for it. */
async function storeImportedClasses(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
): Promise<void> {
  const moduleIds = await getModuleIdsByMatchKey(transaction);
  for (const module of await listImportedModules(transaction)) {
    const moduleId = moduleIds.get(module.matchKey);
    if (!moduleId) continue;
    await insertClasses(
      transaction,
      module.classes.map((item) => ({
        ...item,
        id: idGenerator.createId(),
        moduleId,
        source: 'file',
      })),
    );
    await deleteImportedModules(transaction, [module]);
  }
}

async function storeModuleTerms(
  transaction: QueryExecutor,
  offers: TimetableChanges['moduleTerms'],
): Promise<void> {
  const termIds = new Set((await listTerms(transaction)).map(({ id }) => id));
  for (const { moduleId, termId, kind, isSelected } of offers) {
    if (!termIds.has(termId) || !(await findModule(transaction, moduleId))) continue;
    const pair = { moduleId, termId };
    await deleteModuleTermOffer(transaction, { ...pair, kind });
    if (!isSelected) await addModuleTermOffers(transaction, [{ ...pair, kind, isDeclined: true }]);
    else if (kind === 'add') await addModuleTerms(transaction, [pair]);
    else await deleteModuleTerm(transaction, pair);
  }
}

/**
 * Stores the selected changes and records the unselected ones as declined. It skips a term or module
 * that has been stored since it was offered.
 */
export async function storeSelection(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  changes: TimetableChanges,
): Promise<void> {
  const termIds = await storeTerms(transaction, idGenerator, changes.terms);
  await storeTermChanges(transaction, idGenerator, changes.termChanges);
  await storeModules(transaction, idGenerator, changes.modules);
  await storeImportedClasses(transaction, idGenerator);
  await storeModuleTerms(
    transaction,
    changes.moduleTerms.map((offer) => ({
      ...offer,
      termId: termIds.get(offer.termId) ?? offer.termId,
    })),
  );
}
