import { and, eq, inArray } from 'drizzle-orm';

import type { ModuleTerm } from '@/domain/modules/moduleTerms';

import type { QueryExecutor } from './Database';
import { moduleTerms } from './schema/modules';
import { writeInChunks } from './writeInChunks';

export function listModuleTerms(executor: QueryExecutor): Promise<ModuleTerm[]> {
  return executor.select().from(moduleTerms);
}

export function listTermsOfModules(
  executor: QueryExecutor,
  moduleIds: string[],
): Promise<ModuleTerm[]> {
  return executor.select().from(moduleTerms).where(inArray(moduleTerms.moduleId, moduleIds));
}

export function addModuleTerms(
  executor: QueryExecutor,
  pairs: readonly ModuleTerm[],
): Promise<void> {
  return writeInChunks(pairs, (chunk) =>
    executor.insert(moduleTerms).values(chunk).onConflictDoNothing(),
  );
}

export async function setModuleTermIds(
  transaction: QueryExecutor,
  moduleId: string,
  termIds: readonly string[],
): Promise<void> {
  await transaction.delete(moduleTerms).where(eq(moduleTerms.moduleId, moduleId));
  await addModuleTerms(
    transaction,
    termIds.map((termId) => ({ moduleId, termId })),
  );
}

export async function deleteModuleTerm(
  executor: QueryExecutor,
  { moduleId, termId }: ModuleTerm,
): Promise<void> {
  await executor
    .delete(moduleTerms)
    .where(and(eq(moduleTerms.moduleId, moduleId), eq(moduleTerms.termId, termId)));
}
