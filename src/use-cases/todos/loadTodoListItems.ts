import { startOfDay } from 'date-fns/startOfDay';

import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import { listExams } from '@/database/exams';
import { GRADE_TABLES, listGradeItems } from '@/database/grades';
import { listModules } from '@/database/modules';
import { getPlanProgressByTodoId, listPlanStepItems, PLAN_TABLES } from '@/database/planSteps';
import {
  listOpenTodos,
  listTodos,
  listTodosByIds,
  listTodosDueBetween,
  TODO_TABLES,
} from '@/database/todos';
import { getWeightsById } from '@/domain/grades/gradeItem';
import type { PlanStepListItem } from '@/domain/plans/plan';
import type { DueRange } from '@/domain/todos/groupTodos';
import type { Todo } from '@/domain/todos/todo';
import { buildTodoListItems, type TodoListItem } from '@/domain/todos/todoListItem';

import type { AppContext } from '../AppContext';

const TODO_LIST_TABLES = [...TODO_TABLES, ...PLAN_TABLES, ...GRADE_TABLES];

async function buildItems(
  executor: QueryExecutor,
  todos: Todo[],
  includesStep: (step: PlanStepListItem) => boolean,
): Promise<TodoListItem[]> {
  const [steps, modules, progressByTodoId, gradeItems] = await Promise.all([
    listPlanStepItems(executor),
    listModules(executor),
    getPlanProgressByTodoId(executor),
    listGradeItems(executor),
  ]);
  return buildTodoListItems({
    todos,
    steps: steps.filter(includesStep),
    modules,
    progressByTodoId,
    weightsByTodoId: getWeightsById(gradeItems),
  });
}

/** Returns the open items and those completed today. */
export async function loadActiveTodoItems({
  database,
  services,
}: AppContext): Promise<TodoListItem[]> {
  const startOfToday = startOfDay(services.clock.getCurrentTime());
  return buildItems(
    database,
    await listOpenTodos(database, startOfToday),
    ({ completedAt }) => completedAt === null || completedAt >= startOfToday,
  );
}

export async function loadDueTodoItems(
  context: AppContext,
  { startDate, endDate, includesEarlier }: DueRange,
): Promise<TodoListItem[]> {
  if (includesEarlier) {
    const items = await loadActiveTodoItems(context);
    return items.filter(({ dueDate }) => dueDate !== null && dueDate <= endDate);
  }
  return buildItems(
    context.database,
    await listTodosDueBetween(context.database, startDate, endDate),
    ({ dueDate }) => dueDate >= startDate && dueDate <= endDate,
  );
}

export const activeTodoItemsQuery = defineQuery(TODO_LIST_TABLES, loadActiveTodoItems);

export const allTodoItemsQuery = defineQuery(TODO_LIST_TABLES, async ({ database }) =>
  buildItems(database, await listTodos(database), () => true),
);

/** The to-dos with `todoIds`, and every plan step. */
export const todoItemsByIdsQuery = defineQuery(
  TODO_LIST_TABLES,
  async ({ database }, todoIds: string[]) =>
    buildItems(database, await listTodosByIds(database, todoIds), () => true),
);

export const dueTodoItemsQuery = defineQuery(TODO_LIST_TABLES, loadDueTodoItems);

export const examTodoItemsQuery = defineQuery(
  TODO_LIST_TABLES,
  async ({ database }, examId: string) => ({
    items: await buildItems(database, await listTodos(database, { examId }), () => false),
    exam: (await listExams(database)).find(({ id }) => id === examId),
  }),
);
