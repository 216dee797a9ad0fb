import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { findNote } from '@/database/notes';
import { exams } from '@/database/schema/exams';
import { modules } from '@/database/schema/modules';
import { getSettings, updateSettings } from '@/database/settings';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { getReminderKindChanges, REMINDER_KINDS } from '@/domain/reminders/reminder';
import { TODO_TYPES } from '@/domain/todos/todo';
import { insertTestExam } from '@test/support/createTodoTestContext';
import { createReminderModel, reconcileModel } from '@test/support/reminderModel';
import { addSeries, createSeriesTestContext } from '@test/support/seriesFixtures';
import { setTimeZone } from '@test/support/setTimeZone';

import { startReminderSync } from './startReminderSync';
import { appendToNote } from '../notes/applyNoteEdit';
import { deleteNote } from '../notes/deleteNote';
import { addTodo, deleteTodo, editTodo, restoreTodo } from '../todos/editTodos';
import { setTodoCompleted } from '../todos/setTodoCompleted';

const MODULE_IDS = ['law', 'statistics'];
const LATEST_SERIES_START = new Date(2027, 2, 14);
const HALF_HOURS_PER_DAY = 48;

const getNow = ({ services }) => services.clock.getCurrentTime();
const getInstant = (context, { halfHourOffset }) =>
  addMinutes(getNow(context), halfHourOffset * 30);
const selectItem = (items, { index }) => items[index % items.length];

/** Returns whether `values` contains `value` afterwards. */
function toggleMembership(values, value) {
  if (!values.delete(value)) values.add(value);
  return values.has(value);
}

function buildTodoInput(context, parameters) {
  const { index, type, moduleId, precision, hasExam } = parameters;
  const instant = getInstant(context, parameters);
  return {
    title: `To-do ${index}`,
    type,
    moduleId,
    examId: hasExam ? `${moduleId}Exam` : null,
    dueDate: precision === 'none' ? null : toCalendarDate(instant),
    dueAt: precision === 'time' ? instant : null,
  };
}

/** Each operation changes the app and the model in the same way. */
const OPERATIONS = {
  async addTodo(context, model, parameters) {
    const input = buildTodoInput(context, parameters);
    model.todos.push({ ...input, id: await addTodo(context, input) });
  },
  async addSeries(context, model, parameters) {
    if (getNow(context) > LATEST_SERIES_START || model.deletedModuleIds.size > 0) return;
    const weekdayIndexes = [...new Set([parameters.index % 7, parameters.index % 5])];
    const todos = await addSeries(context, {
      ...buildTodoInput(context, parameters),
      dueDate: null,
      repeatRule: { kind: 'weekly', intervalWeekCount: 1, weekdayIndexes },
    });
    model.todos.push(...todos.filter(({ id }) => !model.todos.some((todo) => todo.id === id)));
  },
  async editTodo(context, model, parameters) {
    const todo = Object.assign(
      selectItem(model.todos, parameters),
      buildTodoInput(context, parameters),
    );
    await editTodo(context, todo.id, todo);
  },
  async renameTodo(context, model, parameters) {
    const todo = selectItem(model.todos, parameters);
    todo.title += ' renamed';
    await editTodo(context, todo.id, todo);
  },
  async toggleTodoCompleted(context, model, parameters) {
    const todo = selectItem(model.todos, parameters);
    if (todo.isDeleted || model.deletedModuleIds.has(todo.moduleId)) return;
    todo.isCompleted = !todo.isCompleted;
    await setTodoCompleted(context, todo.id, todo.isCompleted);
  },
  async toggleTodoDeleted(context, model, parameters) {
    const todo = selectItem(model.todos, parameters);
    todo.isDeleted = !todo.isDeleted;
    await (todo.isDeleted ? deleteTodo : restoreTodo)(context, todo.id);
  },
  async moveExam(context, model, parameters) {
    const exam = selectItem(model.exams, parameters);
    exam.startsAt = getInstant(context, parameters);
    await context.database
      .update(exams)
      .set({ startsAt: exam.startsAt })
      .where(eq(exams.id, exam.id));
  },
  async toggleExamDeleted(context, model, parameters) {
    const exam = selectItem(model.exams, parameters);
    exam.isDeleted = !exam.isDeleted;
    const deletedAt = exam.isDeleted ? getNow(context) : null;
    await context.database.update(exams).set({ deletedAt }).where(eq(exams.id, exam.id));
  },
  async toggleModuleDeleted(context, model, { moduleId }) {
    const deletedAt = toggleMembership(model.deletedModuleIds, moduleId) ? getNow(context) : null;
    await context.database.update(modules).set({ deletedAt }).where(eq(modules.id, moduleId));
  },
  async writeNote(context, model, { moduleId }) {
    const noteKey = { moduleId, weekId: 'week4' };
    await appendToNote(context, noteKey, [
      { type: 'paragraph', content: [{ type: 'text', text: 'Text' }] },
    ]);
    if (model.notes.some((note) => note.moduleId === moduleId)) return;
    const { id } = await findNote(context.database, noteKey);
    model.notes.push({ id, moduleId, createdAt: getNow(context) });
  },
  async deleteNote(context, model, { moduleId }) {
    model.notes = model.notes.filter((note) => note.moduleId !== moduleId);
    await deleteNote(context, { moduleId, weekId: 'week4' });
  },
  async toggleKind({ database }, model, { kind }) {
    const isEnabled = !toggleMembership(model.disabledKinds, kind);
    await updateSettings(
      database,
      getReminderKindChanges(await getSettings(database), kind, isEnabled),
    );
  },
  toggleRecall: (context, model) => OPERATIONS.toggleKind(context, model, { kind: 'recall' }),
  async changeTimeZone(context, model, { timeZone, verifyModel }) {
    await verifyModel();
    setTimeZone(timeZone);
    context.services.appLifecycle.setState('foreground');
    await OPERATIONS.advanceClock(context, model, { index: 0, verifyModel });
  },
  // What has been delivered depends on what was pending, so the app is idle on both sides.
  async advanceClock(context, model, { index, verifyModel }) {
    await verifyModel();
    context.services.clock.setCurrentTime(getInstant(context, { halfHourOffset: 1 + index * 3 }));
    context.services.appLifecycle.setState('foreground');
    await verifyModel();
  },
};

const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  index: fc.nat(99),
  type: fc.constantFrom(...TODO_TYPES),
  kind: fc.constantFrom(...REMINDER_KINDS),
  moduleId: fc.constantFrom(...MODULE_IDS),
  hasExam: fc.boolean(),
  precision: fc.constantFrom('day', 'time', 'none'),
  halfHourOffset: fc.integer({ min: -HALF_HOURS_PER_DAY, max: 40 * HALF_HOURS_PER_DAY }),
  timeZone: fc.constantFrom(
    'Europe/London',
    'America/Los_Angeles',
    'Asia/Kathmandu',
    'Pacific/Auckland',
  ),
  // When false, the next operation overlaps the reconciliation.
  shouldWait: fc.boolean(),
});

function expectPendingToMatchModel(context, model) {
  const { notifications, diagnostics } = context.services;
  const { reminders, notificationTimes } = reconcileModel(model, getNow(context));
  const reminderKeys = new Set(
    reminders.map(({ targetId, time, title }) => [targetId, time, title].join()),
  );
  const pendingNotifications = notifications.getPendingNotifications();
  const getTitle = (todoId) => model.todos.find(({ id }) => id === todoId).title;
  const pendingKeys = pendingNotifications.flatMap(({ data, fireAt, title }) =>
    data.todoIds
      ? data.todoIds.split(',').map((todoId) => [todoId, fireAt.getTime(), getTitle(todoId)].join())
      : [data.todoId ?? data.examId ?? data.noteId, fireAt.getTime(), data.todoId && title].join(),
  );

  // Reminders with equal times can tie for the last slot, so times and identities are checked apart.
  expect(pendingNotifications.map(({ fireAt }) => fireAt.getTime())).toEqual(notificationTimes);
  expect(pendingKeys).toEqual([...new Set(pendingKeys)].filter((key) => reminderKeys.has(key)));
  expect(notifications.droppedCount).toBe(0);
  expect(diagnostics.reportedErrors).toEqual([]);
}

async function createInitialState(assignmentCount) {
  setTimeZone('Europe/London');
  const context = await createSeriesTestContext();
  const model = createReminderModel();
  for (const moduleId of MODULE_IDS) {
    const exam = { id: `${moduleId}Exam`, moduleId, startsAt: new Date(2027, 1, 15, 9, 30) };
    model.exams.push(exam);
    await insertTestExam(context, exam);
  }
  for (let index = 0; index < assignmentCount; index += 1) {
    const halfHourOffset = (20 + index) * HALF_HOURS_PER_DAY;
    const parameters = {
      index,
      type: 'assignment',
      moduleId: 'law',
      precision: 'time',
      halfHourOffset,
    };
    await OPERATIONS.addTodo(context, model, parameters);
  }
  return { context, model };
}

describe('pending notifications', () => {
  it.each([
    { assignmentCount: 1, reminderCount: 5, numRuns: 40 },
    { assignmentCount: 11, reminderCount: 55, numRuns: 15 },
    { assignmentCount: 50, reminderCount: 250, numRuns: 10 },
  ])(
    'match the model after any operations, starting from $reminderCount reminders',
    async ({ assignmentCount, numRuns }) => {
      const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 40, size: 'max' });

      await fc.assert(
        fc.asyncProperty(operationsArbitrary, async (operations) => {
          const { context, model } = await createInitialState(assignmentCount);
          const sync = startReminderSync(context);
          async function verifyModel() {
            await sync.waitUntilIdle();
            expectPendingToMatchModel(context, model);
          }

          for (const operation of operations) {
            await OPERATIONS[operation.name](context, model, { ...operation, verifyModel });
            if (operation.shouldWait) await verifyModel();
          }

          await verifyModel();
          await context.database.close();
        }),
        { numRuns },
      );
    },
  );
});
