import { getCalendarProfile, setCalendarProfile } from '@/database/calendarProfiles';
import { listCachedClasses } from '@/database/classes';
import type { QueryExecutor } from '@/database/Database';
import { listModules, listTermModuleIds } from '@/database/modules';
import { addModuleTerms } from '@/database/moduleTerms';
import { declineTermChanges, findDeletedTerm, listTerms, markTermDeleted } from '@/database/terms';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { toTermClasses } from '@/domain/modules/moduleClass';
import { type CalendarProfile, haveSameTermRules } from '@/domain/terms/calendarProfile';
import { compareTerms } from '@/domain/terms/compareTerms';
import { deriveTerms } from '@/domain/terms/deriveTerms';
import { applyTermEdit } from '@/domain/terms/editTerms';
import { replaceUneditedTerms } from '@/domain/terms/replaceUneditedTerms';
import { alignTerm, findOverlappingTerm, sortTerms, type Term } from '@/domain/terms/term';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import { reconcileWeeks } from './ensureWeeks';
import { writeTerms } from './writeTerms';

/** Gives a term without modules those of the term before it, so that its weeks have cards. */
async function carryOverModules(
  transaction: QueryExecutor,
  terms: Term[],
  term: Term,
): Promise<void> {
  const sourceTerm = terms.findLast(({ startDate }) => startDate < term.startDate) ?? terms[0];
  if (!sourceTerm || (await listTermModuleIds(transaction, term.id)).length > 0) return;
  const moduleIds = await listTermModuleIds(transaction, sourceTerm.id);
  await addModuleTerms(
    transaction,
    moduleIds.map((moduleId) => ({ moduleId, termId: term.id })),
  );
}

/** Adds or edits `term`. Saving a deleted term restores it with its modules. */
export function saveTerm({ database, services }: AppContext, term: Term): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const profile = await getCalendarProfile(transaction);
    const terms = await listTerms(transaction);
    const classes = await listCachedClasses(transaction);
    const today = toCalendarDate(services.clock.getCurrentTime());
    const editedTerms = applyTermEdit(
      terms,
      alignTerm(term, profile.numbering.firstWeekday),
      today,
    );
    await writeTerms(transaction, services.idGenerator, {
      previous: { terms, classes },
      next: { terms: editedTerms, classes },
    });
    if (!terms.some(({ id }) => id === term.id)) return carryOverModules(transaction, terms, term);

    // The review must not ask the student to undo the edit that they have just made.
    const derivedTerms = deriveTerms(
      toTermClasses(classes, await listModules(transaction)),
      profile,
    );
    const previousKeys = compareTerms(terms, derivedTerms, today).map(({ key }) => key);
    await declineTermChanges(
      transaction,
      compareTerms(editedTerms, derivedTerms, today).filter(
        ({ key }) => !previousKeys.includes(key),
      ),
    );
  });
}

/** The term's weeks become vacation weeks and keep their notes. */
export function deleteTerm({ database, services }: AppContext, termId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const terms = await listTerms(transaction);
    const term = terms.find(({ id }) => id === termId);
    if (!term) return;
    if (terms.length === 1) {
      throw new UserFacingError(`termId ${termId} is the only term`, {
        userMessage: 'You need at least one term. Change its dates instead.',
      });
    }
    await markTermDeleted(transaction, termId, services.clock.getCurrentTime());
    await reconcileWeeks(transaction, services.idGenerator);
  });
}

/** Rejects with a `UserFacingError` if another term has taken the term's weeks. */
export async function restoreTerm(context: AppContext, termId: string): Promise<void> {
  const term = await findDeletedTerm(context.database, termId);
  if (!term) return;
  const overlappingTerm = findOverlappingTerm(await listTerms(context.database), term);
  if (overlappingTerm) {
    throw new UserFacingError(`termId ${termId} overlaps term ${overlappingTerm.id}`, {
      userMessage: `${overlappingTerm.name} now has some of these weeks. Change its dates first.`,
    });
  }
  await saveTerm(context, term);
}

/** Changes the university, system, clinical pattern or numbering, and relabels the weeks. */
export function saveCalendarProfile(
  { database, services: { idGenerator } }: AppContext,
  profile: CalendarProfile,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const terms = await listTerms(transaction);
    const classes = await listCachedClasses(transaction);
    const alignedTerms = terms.map((term) => alignTerm(term, profile.numbering.firstWeekday));
    const derivedTerms = haveSameTermRules(await getCalendarProfile(transaction), profile)
      ? []
      : deriveTerms(toTermClasses(classes, await listModules(transaction)), profile);
    const replacedTerms = replaceUneditedTerms(alignedTerms, derivedTerms);
    // A system of shorter terms splits a stored term, whose other parts become terms of their own.
    const splitTerms = derivedTerms
      .filter(
        (term) =>
          findOverlappingTerm(alignedTerms, term) && !findOverlappingTerm(replacedTerms, term),
      )
      .map((term) => ({ ...term, id: idGenerator.createId() }));

    await setCalendarProfile(transaction, profile);
    await writeTerms(transaction, idGenerator, {
      previous: { terms, classes },
      next: { terms: sortTerms([...replacedTerms, ...splitTerms]), classes },
    });
  });
}
