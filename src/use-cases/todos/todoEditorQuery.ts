import { defineQuery } from '@/database/defineQuery';
import { listExams } from '@/database/exams';
import { PLAN_TABLES, getPlanProgressByTodoId } from '@/database/planSteps';
import { TODO_TABLES, getTodo } from '@/database/todos';

export const todoEditorQuery = defineQuery(
  [...TODO_TABLES, ...PLAN_TABLES],
  async ({ database }, todoId: string | undefined) => {
    const todo = todoId === undefined ? null : await getTodo(database, todoId);
    const progress = todo && (await getPlanProgressByTodoId(database)).get(todo.id);
    return { todo, planId: progress?.planId ?? null, exams: await listExams(database) };
  },
);
