import { getDeviceState } from '@/database/deviceState';
import { SCHEDULING_STATUS } from '@/database/reminders';
import { listOpenTodos } from '@/database/todos';
import { buildTodo } from '@test/support/buildTodo';
import { createTodoTestContext, insertTestExam } from '@test/support/createTodoTestContext';

import { reconcileNotifications } from './reconcileNotifications';
import { deleteExam } from '../exams/deleteExam';
import { addTodo, deleteTodo } from '../todos/editTodos';
import { setTodoCompleted } from '../todos/setTodoCompleted';

let context;
let todoId;

beforeEach(async () => {
  context = await createTodoTestContext();
  await addTodo(context, buildTodo({ type: 'task', dueDate: '2027-02-05' }));
  [{ id: todoId }] = await listOpenTodos(context.database);
  await insertTestExam(context);
  await reconcileNotifications(context);
  context.services.clock.setCurrentTime(new Date(2027, 6, 1));
});

async function listRemainingTargetTypes() {
  await reconcileNotifications(context);
  return context.services.notifications.getDeliveredNotifications().map(({ data }) => data.type);
}

it('keeps the delivered notifications of existing items', async () => {
  expect(await listRemainingTargetTypes()).toEqual(['todo', 'exam']);
});

it('dismisses the notification of a completed to-do', async () => {
  await setTodoCompleted(context, todoId, true);

  expect(await listRemainingTargetTypes()).toEqual(['exam']);
});

it('dismisses the notification of a deleted to-do', async () => {
  await deleteTodo(context, todoId);

  expect(await listRemainingTargetTypes()).toEqual(['exam']);
});

it('dismisses the notification of a deleted exam', async () => {
  await deleteExam(context, 'exam');

  expect(await listRemainingTargetTypes()).toEqual(['todo']);
});

it('does not report a failed dismissal as a scheduling failure', async () => {
  await deleteTodo(context, todoId);
  context.services.notifications.failures.inject('dismiss');

  await reconcileNotifications(context);

  expect(await getDeviceState(context.database, SCHEDULING_STATUS)).toBe('upToDate');
});
