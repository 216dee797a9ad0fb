import type { QueryExecutor } from '@/database/Database';
import { insertModule, listModules, updateModule } from '@/database/modules';
import { setModuleTermIds } from '@/database/moduleTerms';
import { listTerms } from '@/database/terms';
import type { Module } from '@/domain/modules/module';
import { getNextModuleColor, type ModuleName, parseModuleName } from '@/domain/modules/moduleInput';
import type { IdGenerator } from '@/services/IdGenerator';
import type { ModuleColor } from '@/theme/appearance';

import type { AppContext } from '../AppContext';

export interface ModuleInput extends ModuleName {
  /** Defaults to the least used color. */
  color?: ModuleColor;
  /** The terms whose weeks show the module's card. Defaults to every term. */
  termIds?: readonly string[];
}

export async function createModule(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  input: ModuleInput,
): Promise<Module> {
  const color = input.color ?? getNextModuleColor(await listModules(transaction));
  const termIds = input.termIds ?? (await listTerms(transaction)).map(({ id }) => id);
  const module = { id: idGenerator.createId(), ...parseModuleName(input), color };
  await insertModule(transaction, module);
  await setModuleTermIds(transaction, module.id, termIds);
  return module;
}

export function addModule({ database, services }: AppContext, input: ModuleInput): Promise<Module> {
  return database.runTransaction((transaction) =>
    createModule(transaction, services.idGenerator, input),
  );
}

export function editModule(
  { database }: AppContext,
  moduleId: string,
  input: Required<ModuleInput>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await updateModule(transaction, moduleId, { ...parseModuleName(input), color: input.color });
    await setModuleTermIds(transaction, moduleId, input.termIds);
  });
}
