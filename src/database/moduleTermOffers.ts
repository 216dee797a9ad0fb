import { and, eq } from 'drizzle-orm';

import type { ModuleTermOffer } from '@/domain/modules/moduleTermOffers';

import type { QueryExecutor } from './Database';
import { moduleTermOffers } from './schema/modules';
import { writeInChunks } from './writeInChunks';

export function listModuleTermOffers(
  executor: QueryExecutor,
): Promise<(ModuleTermOffer & { isDeclined: boolean })[]> {
  return executor.select().from(moduleTermOffers);
}

/** An offer that is already stored keeps its answer. */
export function addModuleTermOffers(
  executor: QueryExecutor,
  offers: readonly (ModuleTermOffer & { isDeclined?: boolean })[],
): Promise<void> {
  return writeInChunks(offers, (chunk) =>
    executor.insert(moduleTermOffers).values(chunk).onConflictDoNothing(),
  );
}

export async function deleteModuleTermOffer(
  executor: QueryExecutor,
  { moduleId, termId, kind }: ModuleTermOffer,
): Promise<void> {
  await executor
    .delete(moduleTermOffers)
    .where(
      and(
        eq(moduleTermOffers.moduleId, moduleId),
        eq(moduleTermOffers.termId, termId),
        eq(moduleTermOffers.kind, kind),
      ),
    );
}
