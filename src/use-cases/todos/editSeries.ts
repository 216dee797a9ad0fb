import type { QueryExecutor } from '@/database/Database';
import { getTodo, updateTodo } from '@/database/todos';
import {
  deleteOccurrences,
  insertSeries,
  listOccurrences,
  updateSeries,
  upsertOccurrence,
} from '@/database/todoSeries';
import { listWeeks } from '@/database/weeks';
import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import { createDeadline, isOverdue } from '@/domain/todos/deadline';
import type { Occurrence } from '@/domain/todos/matchOccurrences';
import {
  createSchedule,
  describeEmptySchedule,
  getEditedSchedule,
  listSeriesDeadlines,
  type OccurrencePosition,
  type SeriesSchedule,
} from '@/domain/todos/seriesSchedule';
import {
  type DatedDeadline,
  type Todo,
  type TodoInput,
  validateTodoInput,
} from '@/domain/todos/todo';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import { loadSeriesCalendar, refreshSeries } from './refreshSeries';

const SHARED_FIELDS = ['title', 'type', 'details', 'moduleId', 'examId'] as const;
type SharedFields = Partial<Pick<TodoInput, (typeof SHARED_FIELDS)[number]>>;

interface SeriesTodo extends Todo, OccurrencePosition {
  seriesId: string;
  laterOccurrences: Occurrence[];
}

/** Returns null if the to-do is deleted or belongs to no series. */
export async function findSeriesTodo(
  executor: QueryExecutor,
  todoId: string,
): Promise<SeriesTodo | null> {
  const todo = await getTodo(executor, todoId);
  if (!todo?.seriesId) return null;

  const occurrences = await listOccurrences(executor, todo.seriesId);
  const occurrence = occurrences.find((candidate) => candidate.todoId === todoId);
  if (!occurrence) return null;
  const index = occurrences.indexOf(occurrence);
  const previous = occurrences.slice(0, index).findLast(({ isCancelled }) => !isCancelled);
  return {
    ...todo,
    seriesId: todo.seriesId,
    scheduledDate: occurrence.scheduled.dueDate,
    previousDate: previous?.scheduled.dueDate ?? null,
    laterOccurrences: occurrences.slice(index + 1),
  };
}

/** Throws `UserFacingError` if `schedule` gives no deadline after `now`. */
async function getFirstDeadline(
  executor: QueryExecutor,
  schedule: SeriesSchedule,
  now: Date,
): Promise<DatedDeadline> {
  const calendar = await loadSeriesCalendar(executor, schedule.startDate);
  const deadline = listSeriesDeadlines(schedule, calendar).find(
    (candidate) => !isOverdue(candidate, now),
  );
  if (deadline) return deadline;
  throw new UserFacingError(`repeatRule gives no deadline from ${schedule.startDate}`, {
    userMessage: describeEmptySchedule(schedule),
  });
}

async function scheduleOccurrence(
  transaction: QueryExecutor,
  ids: { todoId: string; seriesId: string },
  deadline: DatedDeadline,
): Promise<void> {
  await upsertOccurrence(transaction, ids, deadline);
  await updateTodo(transaction, ids.todoId, deadline);
}

/** Creates a series from `input`, with the stored to-do `todoId` as its first occurrence. */
export async function startSeries(
  transaction: QueryExecutor,
  services: AppContext['services'],
  todoId: string,
  input: TodoInput,
): Promise<void> {
  const now = services.clock.getCurrentTime();
  const { title, type, details = '', examId } = validateTodoInput(input);
  const schedule = createSchedule(input, toCalendarDate(now));
  const series = { id: services.idGenerator.createId(), title, type, details, examId, ...schedule };
  const deadline = await getFirstDeadline(transaction, schedule, now);

  await insertSeries(transaction, series);
  await scheduleOccurrence(transaction, { todoId, seriesId: series.id }, deadline);
  await refreshSeries(transaction, services, series);
}

async function rescheduleSeries(
  transaction: QueryExecutor,
  services: AppContext['services'],
  { id: todoId, seriesId, scheduledDate, laterOccurrences }: SeriesTodo,
  schedule: SeriesSchedule,
): Promise<void> {
  const now = services.clock.getCurrentTime();
  const series = await updateSeries(transaction, seriesId, schedule);
  if (!schedule.repeatRule) {
    return refreshSeries(transaction, services, series, addCalendarDays(scheduledDate, 1));
  }
  const firstDeadline = await getFirstDeadline(transaction, schedule, now);
  const savedTodo = await getTodo(transaction, todoId);
  if (savedTodo && !isOverdue(savedTodo, now)) {
    await scheduleOccurrence(transaction, { todoId, seriesId }, firstDeadline);
  }
  // The refresh changes a time only together with its day.
  for (const later of laterOccurrences) {
    if (later.isRescheduled || isOverdue(later.scheduled, now)) continue;
    const deadline = createDeadline(parseCalendarDate(later.scheduled.dueDate), schedule.dueTime);
    await scheduleOccurrence(transaction, { todoId: later.todoId, seriesId }, deadline);
  }
  // A series that now starts later must cancel the occurrences that it skips.
  const isPostponed = scheduledDate >= toCalendarDate(now) && scheduledDate < schedule.startDate;
  await refreshSeries(
    transaction,
    services,
    series,
    isPostponed ? scheduledDate : schedule.startDate,
  );
}

/** Only the changed fields spread, so a later occurrence keeps its own details after a rename. */
function getChangedFields(todo: Todo, input: TodoInput): SharedFields {
  const fields = SHARED_FIELDS.filter(
    (field) => input[field] !== undefined && input[field] !== todo[field],
  );
  return Object.fromEntries(fields.map((field) => [field, input[field]]));
}

/** If `input` is already stored for this occurrence, `previousTodo` has the values that it replaced. */
export function editTodoAndLater(
  { database, services }: AppContext,
  todoId: string,
  input: TodoInput,
  previousTodo?: TodoInput,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const storedTodo = await findSeriesTodo(transaction, todoId);
    if (!storedTodo) throw new Error(`todoId ${todoId} is not an occurrence of a series`);
    const todo = { ...storedTodo, ...previousTodo };
    const fields = validateTodoInput(input);
    const changes = getChangedFields(todo, fields);

    await updateTodo(transaction, todoId, fields);
    if (Object.keys(changes).length > 0) {
      await updateSeries(transaction, todo.seriesId, changes);
      for (const later of todo.laterOccurrences)
        await updateTodo(transaction, later.todoId, changes);
    }
    const schedule = getEditedSchedule(todo, input, {
      weeks: await listWeeks(transaction),
      today: toCalendarDate(services.clock.getCurrentTime()),
    });
    if (schedule) await rescheduleSeries(transaction, services, todo, schedule);
  });
}

/** `restoreTodo` with the same id restores them all. */
export function deleteTodoAndLater(
  { database, services }: AppContext,
  todoId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const todo = await findSeriesTodo(transaction, todoId);
    if (!todo) return;
    const todoIds = [todoId, ...todo.laterOccurrences.map((later) => later.todoId)];
    await deleteOccurrences(
      transaction,
      { firstTodoId: todoId, todoIds },
      services.clock.getCurrentTime(),
    );
  });
}
