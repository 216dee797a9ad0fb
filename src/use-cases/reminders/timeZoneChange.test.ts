import { buildTodo } from '@test/support/buildTodo';
import { restartTestContext } from '@test/support/createTestContext';
import { createTodoTestContext } from '@test/support/createTodoTestContext';
import { setTimeZone } from '@test/support/setTimeZone';

import { reconcileNotifications } from './reconcileNotifications';
import { addTodo } from '../todos/editTodos';

let context;
beforeEach(async () => {
  context = await createTodoTestContext();
  // The first reminders are at 09:00 on 12 and 19 February.
  await addTodo(context, buildTodo({ type: 'assignment', dueDate: '2027-02-26' }));
  await reconcileNotifications(context);
});

async function launchInTimeZone(timeZone, isoTime) {
  setTimeZone(timeZone);
  context.services.clock.setCurrentTime(new Date(isoTime));
  context = await restartTestContext(context);
  await reconcileNotifications(context);
}

const getNextFireTime = () => context.services.notifications.getPendingNotifications()[0].fireAt;

it('delivers that day’s reminder soon after a flight east', async () => {
  await launchInTimeZone('Asia/Tokyo', '2027-02-12T06:00Z');

  expect(getNextFireTime()).toEqual(new Date('2027-02-12T06:15Z'));
});

it('does not postpone that reminder at the next launch', async () => {
  await launchInTimeZone('Asia/Tokyo', '2027-02-12T06:00Z');

  await launchInTimeZone('Asia/Tokyo', '2027-02-12T06:10Z');

  expect(getNextFireTime()).toEqual(new Date('2027-02-12T06:15Z'));
});

it('does not repeat a delivered reminder after a flight west', async () => {
  await launchInTimeZone('America/Los_Angeles', '2027-02-12T15:00Z');
  await launchInTimeZone('America/Los_Angeles', '2027-02-12T16:00Z');

  expect(getNextFireTime()).toEqual(new Date('2027-02-19T17:00Z'));
});
