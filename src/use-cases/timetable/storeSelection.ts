import { getCalendarProfile } from '@/database/calendarProfiles';
import { listCachedClasses } from '@/database/classes';
import type { QueryExecutor } from '@/database/Database';
import { getModuleIdsByMatchKey, setModuleMatchKey } from '@/database/moduleMatchKeys';
import { insertModule } from '@/database/modules';
import { addModuleTerms } from '@/database/moduleTerms';
import { listTerms, upsertTerm } from '@/database/terms';
import { deriveModuleTerms } from '@/domain/modules/moduleTerms';
import type { TimetableOffer } from '@/domain/setup/timetableOffer';
import { alignTerm, findOverlappingTerm } from '@/domain/terms/term';
import type { IdGenerator } from '@/services/IdGenerator';

import { reconcileWeeks } from '../terms/ensureWeeks';

async function storeTerms(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  draftTerms: TimetableOffer['terms'],
): Promise<void> {
  const { numbering } = await getCalendarProfile(transaction);
  const existingTerms = await listTerms(transaction);
  const classes = await listCachedClasses(transaction);
  for (const { isSelected, ...draftTerm } of draftTerms) {
    const term = { ...alignTerm(draftTerm, numbering.firstWeekday), id: idGenerator.createId() };
    if (findOverlappingTerm(existingTerms, term)) continue;
    await upsertTerm(transaction, term, { isDismissed: !isSelected });
    if (isSelected) await addModuleTerms(transaction, deriveModuleTerms(classes, [term]));
  }
  await reconcileWeeks(transaction, idGenerator);
}

async function storeModules(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  draftModules: TimetableOffer['modules'],
): Promise<void> {
  const knownModuleIds = await getModuleIdsByMatchKey(transaction);
  const terms = await listTerms(transaction);
  for (const { matchKey, isSuggested, isSelected, classes, code, title, color } of draftModules) {
    // A doubtful group may prove to be a module once more of its classes are published.
    if (!isSelected && !isSuggested) continue;
    if (matchKey !== null && knownModuleIds.has(matchKey)) continue;
    const moduleId = isSelected ? idGenerator.createId() : null;
    if (moduleId !== null) {
      await insertModule(transaction, { id: moduleId, code, title, color });
      const taughtPairs = deriveModuleTerms(
        classes.map(({ startsAt }) => ({ moduleId, startsAt })),
        terms,
      );
      const allPairs = terms.map(({ id }) => ({ moduleId, termId: id }));
      await addModuleTerms(transaction, taughtPairs.length > 0 ? taughtPairs : allPairs);
    }
    if (matchKey !== null) await setModuleMatchKey(transaction, matchKey, moduleId);
  }
}

/**
 * Stores the selected modules and terms, and records unselected suggestions as declined. It skips
 * any that have been stored since the selection was offered.
 */
export async function storeSelection(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  { modules, terms }: Pick<TimetableOffer, 'modules' | 'terms'>,
): Promise<void> {
  await storeTerms(transaction, idGenerator, terms);
  await storeModules(transaction, idGenerator, modules);
}
