import type { QueryExecutor } from '@/database/Database';
import { addModuleTerms } from '@/database/moduleTerms';
import { upsertTerm } from '@/database/terms';
import type { ModuleClass } from '@/domain/modules/moduleClass';
import { deriveModuleTerms, subtractModuleTerms } from '@/domain/modules/moduleTerms';
import { areTermsEqual } from '@/domain/terms/editTerms';
import type { Term } from '@/domain/terms/term';
import type { IdGenerator } from '@/services/IdGenerator';

import { reconcileWeeks } from './ensureWeeks';

interface Schedule {
  terms: readonly Term[];
  classes: readonly ModuleClass[];
}

/** Stores the terms that differ from `previousTerms`, with their weeks. */
export async function writeTermRows(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  previousTerms: readonly Term[],
  nextTerms: readonly Term[],
): Promise<void> {
  for (const term of nextTerms) {
    const previousTerm = previousTerms.find(({ id }) => id === term.id);
    if (!previousTerm || !areTermsEqual(previousTerm, term)) await upsertTerm(transaction, term);
  }
  await reconcileWeeks(transaction, idGenerator);
}

/** Stores the terms that changed between two schedules, with their weeks and new modules. */
export async function writeTerms(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  { previous, next }: { previous: Schedule; next: Schedule },
): Promise<void> {
  await writeTermRows(transaction, idGenerator, previous.terms, next.terms);
  // Only pairs that are new are added, so a module that the student took out of a term stays out.
  await addModuleTerms(
    transaction,
    subtractModuleTerms(
      deriveModuleTerms(next.classes, next.terms),
      deriveModuleTerms(previous.classes, previous.terms),
    ),
  );
}
