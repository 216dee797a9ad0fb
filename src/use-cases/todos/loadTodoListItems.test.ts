import { modules } from '@/database/schema/modules';
import { buildTodo } from '@test/support/buildTodo';
import { createTodoTestContext } from '@test/support/createTodoTestContext';
import { setTimeZone } from '@test/support/setTimeZone';

import { addTodo } from './editTodos';
import { loadActiveTodoItems, loadDueTodoItems } from './loadTodoListItems';
import { setTodoCompleted } from './setTodoCompleted';

const WEEK_5 = { startDate: '2027-02-08', endDate: '2027-02-14', includesEarlier: false };

let context;
beforeEach(async () => {
  context = await createTodoTestContext();
});

describe('loadActiveTodoItems', () => {
  it('includes a to-do completed today', async () => {
    await setTodoCompleted(context, await addTodo(context, buildTodo()), true);

    expect(await loadActiveTodoItems(context)).toHaveLength(1);
  });

  it('omits a to-do completed yesterday', async () => {
    await setTodoCompleted(context, await addTodo(context, buildTodo()), true);

    context.services.clock.setCurrentTime(new Date(2027, 1, 4));

    expect(await loadActiveTodoItems(context)).toEqual([]);
  });

  it('omits the to-dos of a deleted module', async () => {
    await addTodo(context, buildTodo({ moduleId: 'law' }));

    await context.database.update(modules).set({ deletedAt: new Date(2027, 1, 3) });

    expect(await loadActiveTodoItems(context)).toEqual([]);
  });
});

describe('loadDueTodoItems', () => {
  it.each([
    [false, ['2027-02-08', '2027-02-14']],
    [true, ['2027-02-07', '2027-02-08', '2027-02-14']],
  ])('with includesEarlier %s returns %j', async (includesEarlier, expectedDates) => {
    for (const dueDate of ['2027-02-07', '2027-02-08', '2027-02-14', '2027-02-15', null]) {
      await addTodo(context, buildTodo({ dueDate }));
    }

    const items = await loadDueTodoItems(context, { ...WEEK_5, includesEarlier });

    expect(items.map(({ dueDate }) => dueDate)).toEqual(expectedDates);
  });

  it('lists a timed deadline on its day in the current time zone', async () => {
    await addTodo(context, buildTodo({ dueDate: '2027-02-07', dueAt: new Date(2027, 1, 7, 23) }));

    setTimeZone('Asia/Tokyo');

    expect(await loadDueTodoItems(context, WEEK_5)).toMatchObject([{ dueDate: '2027-02-08' }]);
  });
});
