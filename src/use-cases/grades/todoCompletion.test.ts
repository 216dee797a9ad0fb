import { listOpenTodos } from '@/database/todos';
import { buildTodo } from '@test/support/buildTodo';
import { saveGrade } from '@test/support/saveGrade';
import { addSeries, createSeriesTestContext } from '@test/support/seriesFixtures';

import { addTodo } from '../todos/editTodos';
import { setTodoCompleted } from '../todos/setTodoCompleted';

let context;
beforeEach(async () => {
  context = await createSeriesTestContext();
});

const addAssignment = () => addTodo(context, buildTodo({ type: 'assignment', moduleId: 'law' }));
const listOpenIds = async () => (await listOpenTodos(context.database)).map(({ id }) => id).sort();

it('completes a to-do that is graded', async () => {
  await saveGrade(context, await addAssignment(), 64);

  expect(await listOpenIds()).toEqual([]);
});

it('accepts a grade for a task whose title states a weight', async () => {
  const task = buildTodo({ type: 'task', title: 'Quiz (10%)', moduleId: 'law' });

  await saveGrade(context, await addTodo(context, task), 64);

  expect(await listOpenIds()).toEqual([]);
});

it('completes only the graded occurrence of a series', async () => {
  const [firstId, ...laterIds] = (await addSeries(context)).map(({ id }) => id);

  await saveGrade(context, firstId, 64);

  expect(await listOpenIds()).toEqual(laterIds.sort());
});

it('leaves a to-do open if it has only a weight', async () => {
  const todoId = await addAssignment();

  await saveGrade(context, todoId, null);

  expect(await listOpenIds()).toEqual([todoId]);
});

it('leaves a reopened to-do open when its grade is corrected', async () => {
  const todoId = await addAssignment();
  await saveGrade(context, todoId, 64);
  await setTodoCompleted(context, todoId, false);

  await saveGrade(context, todoId, 66);

  expect(await listOpenIds()).toEqual([todoId]);
});
