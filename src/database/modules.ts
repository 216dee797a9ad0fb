import { and, eq, isNull, max } from 'drizzle-orm';

import type { Module } from '@/domain/modules/module';

import type { QueryExecutor } from './Database';
import { modules, moduleTerms } from './schema/modules';

export const moduleColumns = {
  id: modules.id,
  code: modules.code,
  title: modules.title,
  color: modules.color,
};

/** Returns the modules that are not deleted, in the student's order. */
export function listModules(executor: QueryExecutor): Promise<Module[]> {
  return executor
    .select(moduleColumns)
    .from(modules)
    .where(isNull(modules.deletedAt))
    .orderBy(modules.sortIndex);
}

/** Returns `undefined` for an unknown or deleted module. */
export async function findModule(
  executor: QueryExecutor,
  moduleId: string,
): Promise<Module | undefined> {
  const [module] = await executor
    .select(moduleColumns)
    .from(modules)
    .where(and(eq(modules.id, moduleId), isNull(modules.deletedAt)));
  return module;
}

export async function listTermModuleIds(
  executor: QueryExecutor,
  termId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ id: modules.id })
    .from(moduleTerms)
    .innerJoin(modules, eq(modules.id, moduleTerms.moduleId))
    .where(and(eq(moduleTerms.termId, termId), isNull(modules.deletedAt)))
    .orderBy(modules.sortIndex);
  return rows.map(({ id }) => id);
}

/** Inserts `module` last in the student's order. */
export async function insertModule(executor: QueryExecutor, module: Module): Promise<void> {
  const [last] = await executor.select({ sortIndex: max(modules.sortIndex) }).from(modules);
  await executor.insert(modules).values({ ...module, sortIndex: (last?.sortIndex ?? -1) + 1 });
}

export async function updateModule(
  executor: QueryExecutor,
  moduleId: string,
  changes: Partial<Omit<typeof modules.$inferInsert, 'id'>>,
): Promise<void> {
  await executor.update(modules).set(changes).where(eq(modules.id, moduleId));
}

/** Permanently deletes the module with its notes, to-dos, exams and classes. */
export async function deleteModuleRow(executor: QueryExecutor, moduleId: string): Promise<void> {
  await executor.delete(modules).where(eq(modules.id, moduleId));
}
