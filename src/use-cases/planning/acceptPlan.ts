import type { QueryExecutor } from '@/database/Database';
import {
  deleteAssignmentPlan,
  findAssignmentPlan,
  insertPlan,
  replaceSteps,
} from '@/database/plans';
import { getTodo, insertTodo, listOpenTodos, updateTodo } from '@/database/todos';
import { parseCalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import { createDeadline, moveDeadline } from '@/domain/todos/deadline';
import { type Todo, type TodoInput, validateTodoInput } from '@/domain/todos/todo';
import type { DeviceServices } from '@/services/Services';

import type { AppContext } from '../AppContext';
import { ensurePlanWeeks } from './ensurePlanWeeks';
import type { PlanProposal } from './proposePlan';

function createAssignmentInput({
  title,
  dueDate,
  dueTime,
  moduleId,
}: Pick<PlanProposal, 'title' | 'dueDate' | 'dueTime' | 'moduleId'>): TodoInput {
  return validateTodoInput({
    title,
    type: 'assignment',
    ...createDeadline(parseCalendarDate(dueDate), dueTime),
    moduleId,
    examId: null,
  });
}

async function listEqualAssignments(executor: QueryExecutor, input: TodoInput): Promise<Todo[]> {
  return (await listOpenTodos(executor)).filter(
    ({ type, title, dueDate, moduleId }) =>
      type === input.type &&
      title === input.title &&
      dueDate === input.dueDate &&
      moduleId === input.moduleId,
  );
}

/**
 * Returns the stored assignment that `proposal` is for. An equal assignment that has a plan for a
 * different brief is other coursework.
 */
async function findAssignment(
  executor: QueryExecutor,
  { todoId, title, dueDate, moduleId, briefText }: PlanProposal,
): Promise<Todo | undefined> {
  const selectedTodo = todoId === null ? null : await getTodo(executor, todoId);
  if (selectedTodo) return selectedTodo;

  const input = createAssignmentInput({ title, dueDate, moduleId });
  let unplannedTodo: Todo | undefined;
  for (const todo of await listEqualAssignments(executor, input)) {
    const plan = await findAssignmentPlan(executor, todo.id);
    if (plan?.briefText === briefText) return todo;
    if (!plan) unplannedTodo ??= todo;
  }
  return unplannedTodo;
}

async function addAssignment(
  transaction: QueryExecutor,
  { clock, idGenerator }: DeviceServices,
  input: TodoInput,
): Promise<string> {
  const id = idGenerator.createId();
  await insertTodo(transaction, { ...input, id, createdAt: clock.getCurrentTime() });
  return id;
}

async function saveAssignment(
  transaction: QueryExecutor,
  services: DeviceServices,
  proposal: PlanProposal,
): Promise<string> {
  const { dueDate, dueTime } = proposal;
  const input = createAssignmentInput(proposal);
  const todo = await findAssignment(transaction, proposal);
  if (!todo) return addAssignment(transaction, services, input);

  const { dueAt } = dueTime === undefined ? moveDeadline(todo, parseCalendarDate(dueDate)) : input;
  await updateTodo(transaction, todo.id, { ...input, dueAt });
  return todo.id;
}

/** Returns the id of the plan that accepting `proposal` would move to Recently deleted. */
export async function findReplacedPlanId(
  { database }: AppContext,
  proposal: PlanProposal,
): Promise<string | undefined> {
  const todo = await findAssignment(database, proposal);
  return todo && (await findAssignmentPlan(database, todo.id))?.id;
}

/** Stores the plan with its assignment and the selected interim deadlines. Returns the plan's id. */
export function acceptPlan(
  { database, services }: AppContext,
  proposal: PlanProposal,
): Promise<string> {
  const { outline, briefText, dueDate, includesHolidays, moduleId } = proposal;
  const selectedDeadlines = proposal.interimDeadlines.filter(({ isSelected }) => isSelected);
  const now = services.clock.getCurrentTime();
  const planId = services.idGenerator.createId();

  return database.runTransaction(async (transaction) => {
    await ensurePlanWeeks(transaction, services.idGenerator, toCalendarDate(now), dueDate);
    const todoId = await saveAssignment(transaction, services, proposal);
    for (const { title, date, time } of selectedDeadlines) {
      const input = createAssignmentInput({ title, dueDate: date, dueTime: time, moduleId });
      const equalAssignments = await listEqualAssignments(transaction, input);
      if (equalAssignments.length === 0) await addAssignment(transaction, services, input);
    }
    await deleteAssignmentPlan(transaction, todoId, now);
    await insertPlan(transaction, {
      id: planId,
      todoId,
      ...outline,
      scheduledDueDate: dueDate,
      includesHolidays,
      createdAt: now,
      briefText,
    });
    await replaceSteps(transaction, planId, proposal.steps);
    return planId;
  });
}
