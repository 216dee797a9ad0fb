import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { DeletedItemSummary } from '@/domain/deleted-items/deletedItem';
import { buildGradeItems, listUnweightedSources } from '@/domain/grades/buildGradeItems';
import { formatScore } from '@/domain/grades/formatGrades';
import type { Grade, GradeItem, GradeSource } from '@/domain/grades/gradeItem';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { listAllExams, listExams } from './exams';
import { gradeItems, grades } from './schema/grades';
import { modules } from './schema/modules';
import { todoSeries } from './schema/todos';
import { listTodos, listWeightedTodos, TODO_TABLES } from './todos';

type GradeItemRow = typeof gradeItems.$inferSelect;
type PartKey = Pick<Grade, 'itemId' | 'occurrenceId'>;

/** The tables that a query for `GradeItem` values reads. */
export const GRADE_TABLES = [gradeItems, grades, ...TODO_TABLES];

/** Returns the items of one module or of all, in the order in which they were added. */
export async function listGradeItems(
  executor: QueryExecutor,
  moduleId?: string,
): Promise<GradeItem[]> {
  const rows = await executor
    .select()
    .from(gradeItems)
    .where(isNull(gradeItems.deletedAt))
    .orderBy(sql`rowid`);
  if (rows.length === 0) return [];

  const gradeRows = await executor.select().from(grades).where(isNull(grades.deletedAt));
  const items = buildGradeItems(rows, gradeRows, {
    todos: await listWeightedTodos(executor),
    exams: await listAllExams(executor),
  });
  return items.filter((item) => moduleId === undefined || item.moduleId === moduleId);
}

/** Returns what can be given a weight. `items` are those of every module. */
export async function listGradeSources(
  executor: QueryExecutor,
  items: readonly GradeItem[],
): Promise<GradeSource[]> {
  const records = { todos: await listTodos(executor), exams: await listExams(executor) };
  return listUnweightedSources(records, await executor.select().from(todoSeries), items);
}

export async function getCreditsByModuleId(
  executor: QueryExecutor,
): Promise<Map<string, number | null>> {
  const rows = await executor.select({ id: modules.id, credits: modules.credits }).from(modules);
  return new Map(rows.map(({ id, credits }) => [id, credits]));
}

/** An existing item changes only its title and weight. */
export async function upsertGradeItem(
  executor: QueryExecutor,
  row: Omit<GradeItemRow, 'deletedAt'>,
): Promise<void> {
  await executor
    .insert(gradeItems)
    .values(row)
    .onConflictDoUpdate({ target: gradeItems.id, set: { title: row.title, weight: row.weight } });
}

export async function setGradeItemDeletedAt(
  executor: QueryExecutor,
  itemId: string,
  deletedAt: Date | null,
): Promise<void> {
  await executor.update(gradeItems).set({ deletedAt }).where(eq(gradeItems.id, itemId));
}

/** Includes a deleted item. */
export async function findGradeItemSourceId(
  executor: QueryExecutor,
  itemId: string,
): Promise<string | null> {
  const [item] = await executor.select().from(gradeItems).where(eq(gradeItems.id, itemId));
  return item?.sourceId ?? null;
}

export async function deleteSourceGradeItem(
  executor: QueryExecutor,
  sourceId: string,
  deletedAt: Date,
): Promise<void> {
  await executor
    .update(gradeItems)
    .set({ deletedAt })
    .where(and(eq(gradeItems.sourceId, sourceId), isNull(gradeItems.deletedAt)));
}

export async function deleteOccurrenceGrade(
  executor: QueryExecutor,
  occurrenceId: string,
  deletedAt: Date,
): Promise<void> {
  await executor
    .update(grades)
    .set({ deletedAt })
    .where(and(eq(grades.occurrenceId, occurrenceId), isNull(grades.deletedAt)));
}

/** Includes a deleted grade. */
export async function findGrade(
  executor: QueryExecutor,
  gradeId: string,
): Promise<Grade | undefined> {
  const [grade] = await executor.select().from(grades).where(eq(grades.id, gradeId));
  return grade;
}

export async function findPartGrade(
  executor: QueryExecutor,
  { itemId, occurrenceId }: PartKey,
): Promise<Grade | undefined> {
  const [grade] = await executor
    .select()
    .from(grades)
    .where(
      and(
        eq(grades.itemId, itemId),
        sql`${grades.occurrenceId} is ${occurrenceId}`,
        isNull(grades.deletedAt),
      ),
    );
  return grade;
}

export async function upsertGrade(executor: QueryExecutor, grade: Grade): Promise<void> {
  await executor.insert(grades).values(grade).onConflictDoUpdate({ target: grades.id, set: grade });
}

export async function setGradeDeletedAt(
  executor: QueryExecutor,
  gradeId: string,
  deletedAt: Date | null,
): Promise<void> {
  await executor.update(grades).set({ deletedAt }).where(eq(grades.id, gradeId));
}

export function listDeletedGradeItems(executor: QueryExecutor): Promise<DeletedItemSummary[]> {
  return executor
    .select({ id: gradeItems.id, title: gradeItems.title, moduleId: gradeItems.moduleId })
    .from(gradeItems)
    .where(isNotNull(gradeItems.deletedAt));
}

export async function listDeletedGrades(executor: QueryExecutor): Promise<DeletedItemSummary[]> {
  const rows = await executor
    .select({ grade: grades, title: gradeItems.title, moduleId: gradeItems.moduleId })
    .from(grades)
    .innerJoin(gradeItems, eq(gradeItems.id, grades.itemId))
    .where(and(isNotNull(grades.deletedAt), isNull(gradeItems.deletedAt)));
  return rows.map(({ grade, title, moduleId }) => ({
    id: grade.id,
    title: `${title}: ${formatScore(grade)}`,
    moduleId,
  }));
}

export const hasGradeItemsQuery = defineQuery(
  [gradeItems],
  async ({ database }) => (await database.$count(gradeItems, isNull(gradeItems.deletedAt))) > 0,
);
