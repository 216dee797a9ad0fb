import type { QueryExecutor } from '@/database/Database';
import { deleteAssignmentPlan, insertPlan, replaceSteps } from '@/database/plans';
import { getTodo, insertTodo, listOpenTodos, updateTodo } from '@/database/todos';
import { type CalendarDate, parseCalendarDate } from '@/domain/calendar/calendarDate';
import { moveDeadline } from '@/domain/todos/deadline';
import { type TodoInput, validateTodoInput } from '@/domain/todos/todo';
import type { DeviceServices } from '@/services/Services';

import type { AppContext } from '../AppContext';
import type { PlanProposal } from './proposePlan';

function createAssignmentInput(
  title: string,
  dueDate: CalendarDate,
  moduleId: string | null,
): TodoInput {
  return validateTodoInput({
    title,
    type: 'assignment',
    dueDate,
    dueAt: null,
    moduleId,
    examId: null,
  });
}

/** Returns the id of the open assignment that equals `input`, adding it if there is none. */
async function ensureAssignment(
  transaction: QueryExecutor,
  { clock, idGenerator }: DeviceServices,
  input: TodoInput,
): Promise<string> {
  const existingTodo = (await listOpenTodos(transaction)).find(
    ({ type, title, dueDate, moduleId }) =>
      type === input.type &&
      title === input.title &&
      dueDate === input.dueDate &&
      moduleId === input.moduleId,
  );
  if (existingTodo) return existingTodo.id;
  const id = idGenerator.createId();
  await insertTodo(transaction, { ...input, id, createdAt: clock.getCurrentTime() });
  return id;
}

async function saveAssignment(
  transaction: QueryExecutor,
  services: DeviceServices,
  { todoId, title, dueDate, moduleId }: PlanProposal,
): Promise<string> {
  const input = createAssignmentInput(title, dueDate, moduleId);
  const todo = todoId === null ? null : await getTodo(transaction, todoId);
  if (!todo) return ensureAssignment(transaction, services, input);

  const { dueAt } = moveDeadline(todo, parseCalendarDate(dueDate));
  await updateTodo(transaction, todo.id, { ...input, dueAt });
  return todo.id;
}

/** Stores the plan with its assignment and the selected interim deadlines. Returns the plan's id. */
export function acceptPlan(
  { database, services }: AppContext,
  proposal: PlanProposal,
): Promise<string> {
  const { analysis, briefText, dueDate, includesHolidays, moduleId } = proposal;
  const selectedDeadlines = proposal.interimDeadlines.filter(({ isSelected }) => isSelected);
  const now = services.clock.getCurrentTime();
  const planId = services.idGenerator.createId();

  return database.runTransaction(async (transaction) => {
    const todoId = await saveAssignment(transaction, services, proposal);
    for (const { title, date } of selectedDeadlines) {
      await ensureAssignment(transaction, services, createAssignmentInput(title, date, moduleId));
    }
    await deleteAssignmentPlan(transaction, todoId, now);
    await insertPlan(transaction, {
      id: planId,
      todoId,
      workKind: analysis.workKind,
      wordCount: analysis.wordCount,
      scheduledDueDate: dueDate,
      includesHolidays,
      createdAt: now,
      briefText,
    });
    await replaceSteps(transaction, planId, proposal.steps);
    return planId;
  });
}
