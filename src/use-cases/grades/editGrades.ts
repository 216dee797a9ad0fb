import type { QueryExecutor } from '@/database/Database';
import {
  deleteOccurrenceGrade,
  deleteSourceGradeItem,
  findGrade,
  findGradeItemSourceId,
  findPartGrade,
  getCreditsByModuleId,
  listGradeItems,
  setGradeDeletedAt,
  setGradeItemDeletedAt,
  upsertGrade,
  upsertGradeItem,
} from '@/database/grades';
import { updateModule } from '@/database/modules';
import {
  type EditableGradeItem,
  type GradeItemInput,
  isDuplicateItem,
} from '@/domain/grades/gradeItem';

import type { AppContext } from '../AppContext';
import { writeTodoCompletion } from '../todos/setTodoCompleted';

interface SaveResult {
  itemId: string;
  deletedGradeIds: string[];
  completedTodoIds: string[];
}

/**
 * Adds or edits an item. A part's first score completes its to-do. A part without a score moves its
 * grade to Recently deleted.
 */
export function saveGradeItem(
  context: AppContext,
  item: EditableGradeItem,
  { title, weight, parts }: GradeItemInput,
): Promise<SaveResult> {
  const { database, services } = context;
  const { clock, idGenerator } = services;
  const { id: itemId = idGenerator.createId(), moduleId, sourceKind, sourceId } = item;
  return database.runTransaction(async (transaction) => {
    await upsertGradeItem(transaction, {
      id: itemId,
      moduleId,
      sourceKind,
      sourceId,
      title,
      weight,
    });
    const deletedGradeIds: string[] = [];
    const completedTodoIds: string[] = [];
    for (const { occurrenceId, occurrenceDate, score } of parts) {
      const storedGrade = await findPartGrade(transaction, { itemId, occurrenceId });
      if (score) {
        const id = storedGrade?.id ?? idGenerator.createId();
        await upsertGrade(transaction, { id, itemId, occurrenceId, occurrenceDate, ...score });
      } else if (storedGrade) {
        await setGradeDeletedAt(transaction, storedGrade.id, clock.getCurrentTime());
        deletedGradeIds.push(storedGrade.id);
      }

      const todoId = sourceKind === 'todo' ? sourceId : occurrenceId;
      if (!score || storedGrade || todoId === null) continue;
      const hasChanged = await writeTodoCompletion(context, transaction, todoId, true);
      if (hasChanged) completedTodoIds.push(todoId);
    }
    return { itemId, deletedGradeIds, completedTodoIds };
  });
}

/** Hides the item with its grades. Its to-do or exam stays. */
export function deleteGradeItem({ database, services }: AppContext, itemId: string): Promise<void> {
  return setGradeItemDeletedAt(database, itemId, services.clock.getCurrentTime());
}

/** A newer item for the same source, or its grade as a series' occurrence, is deleted in exchange. */
export function restoreGradeItem(
  { database, services }: AppContext,
  itemId: string,
): Promise<void> {
  const now = services.clock.getCurrentTime();
  return database.runTransaction(async (transaction) => {
    const sourceId = await findGradeItemSourceId(transaction, itemId);
    if (sourceId !== null) {
      await deleteSourceGradeItem(transaction, sourceId, now);
      await deleteOccurrenceGrade(transaction, sourceId, now);
    }
    await setGradeItemDeletedAt(transaction, itemId, null);
  });
}

/** A newer grade for the same part, or its occurrence's own item, is deleted in exchange. */
export function restoreGrade({ database, services }: AppContext, gradeId: string): Promise<void> {
  const now = services.clock.getCurrentTime();
  return database.runTransaction(async (transaction) => {
    const grade = await findGrade(transaction, gradeId);
    if (!grade) return;
    const newerGrade = await findPartGrade(transaction, grade);
    if (newerGrade) await setGradeDeletedAt(transaction, newerGrade.id, now);
    if (grade.occurrenceId !== null)
      await deleteSourceGradeItem(transaction, grade.occurrenceId, now);
    await setGradeDeletedAt(transaction, gradeId, null);
  });
}

export function saveCredits(
  { database }: AppContext,
  modules: readonly { id: string; credits: number | null }[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const { id, credits } of modules) await updateModule(transaction, id, { credits });
  });
}

/**
 * Call it before the source module's rows move. The target takes the source's credits if it has
 * none, and the second copy of a result recorded in both modules goes to Recently deleted.
 */
export async function mergeModuleGrades(
  transaction: QueryExecutor,
  { sourceId, targetId }: { sourceId: string; targetId: string },
  now: Date,
): Promise<void> {
  const creditsById = await getCreditsByModuleId(transaction);
  const credits = creditsById.get(targetId) ?? creditsById.get(sourceId) ?? null;
  await updateModule(transaction, targetId, { credits });

  const targetItems = await listGradeItems(transaction, targetId);
  for (const item of await listGradeItems(transaction, sourceId)) {
    if (targetItems.some((targetItem) => isDuplicateItem(item, targetItem))) {
      await setGradeItemDeletedAt(transaction, item.id, now);
    }
  }
}
