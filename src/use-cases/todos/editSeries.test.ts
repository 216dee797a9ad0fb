import { todos, todoSeries } from '@/database/schema/todos';
import { buildTodo } from '@test/support/buildTodo';
import {
  addSeries,
  BEFORE_EACH_SEMINAR,
  createSeriesTestContext,
  EVERY_FRIDAY,
  listDeadlines,
  listSortedTodos,
  setSeminars,
} from '@test/support/seriesFixtures';

import { deleteTodoAndLater, editTodoAndLater } from './editSeries';
import { addTodo, deleteTodo, editTodo, restoreTodo } from './editTodos';
import { setTodoCompleted } from './setTodoCompleted';
import { listDeletedItems, purgeDeletedItems } from '../deleted-items/deletedItems';

let context;
beforeEach(async () => {
  context = await createSeriesTestContext();
});

const listValues = async (field) => (await listSortedTodos(context)).map((todo) => todo[field]);

describe('the end date of a rule', () => {
  const repeatRule = { ...EVERY_FRIDAY, endDate: '2027-02-26' };

  it('is the last day with an occurrence', async () => {
    await addSeries(context, { repeatRule });

    expect(await listDeadlines(context)).toEqual(['02-05', '02-12', '02-26']);
  });

  it.each([
    ['2027-02-12', ['02-05', '02-12']],
    [undefined, ['02-05', '02-12', '02-26', '03-05']],
  ])('can be changed to %s', async (endDate, expectedDeadlines) => {
    const [, todo] = await addSeries(context, { repeatRule });

    await editTodoAndLater(context, todo.id, { ...todo, repeatRule: { ...repeatRule, endDate } });

    expect(await listDeadlines(context)).toEqual(expectedDeadlines);
  });
});

describe('a new series', () => {
  it.each([
    ['every teaching week', {}, ['02-05', '02-12', '02-26', '03-05']],
    ['every other', { intervalWeekCount: 2 }, ['02-05', '02-26']],
    [
      'chosen weekdays',
      { intervalWeekCount: 2, weekdayIndexes: [4, 1] },
      ['02-04', '02-22', '02-25'],
    ],
  ])('repeats on %s until the term ends', async (_, ruleOverrides, expectedDeadlines) => {
    await addSeries(context, { repeatRule: { ...EVERY_FRIDAY, ...ruleOverrides } });

    expect(await listDeadlines(context)).toEqual(expectedDeadlines);
  });

  it('starts with the next term in a vacation', async () => {
    await addSeries(context, { dueDate: '2027-03-09', dueAt: new Date(2027, 2, 9, 23, 59) });

    expect(await listDeadlines(context)).toEqual(['03-19 23:59', '03-26 23:59']);
  });

  it('is due at the first matching class of each future day', async () => {
    await setSeminars(context, ['02-03 09:00', '02-04 11:00', '02-04 15:00', '02-11 11:00']);

    await addSeries(context, { repeatRule: BEFORE_EACH_SEMINAR });

    expect(await listDeadlines(context)).toEqual(['02-04 11:00', '02-11 11:00']);
  });

  it('stores nothing if its rule gives no deadline', async () => {
    await expect(addSeries(context, { repeatRule: BEFORE_EACH_SEMINAR })).rejects.toThrow(
      'no deadline',
    );

    expect(await listDeadlines(context)).toEqual([]);
  });

  it('keeps an existing to-do as its first occurrence', async () => {
    const todoId = await addTodo(context, buildTodo());

    await editTodo(context, todoId, buildTodo({ dueDate: '2027-02-26', repeatRule: EVERY_FRIDAY }));

    expect(await listValues('id')).toEqual([todoId, expect.any(String)]);
  });
});

describe('one occurrence', () => {
  it('is completed separately', async () => {
    const [first] = await addSeries(context);

    await setTodoCompleted(context, first.id, true);

    expect((await listValues('completedAt')).map(Boolean)).toEqual([true, false, false, false]);
  });

  it('is edited separately', async () => {
    const [, second] = await addSeries(context);

    await editTodo(context, second.id, { ...second, title: 'Quiz' });

    expect(await listValues('title')).toEqual(['Essay', 'Quiz', 'Essay', 'Essay']);
  });
});

describe('editTodoAndLater', () => {
  it('leaves earlier occurrences unchanged', async () => {
    const [, second] = await addSeries(context);

    await editTodoAndLater(context, second.id, { ...second, title: 'Quiz' });

    expect(await listValues('title')).toEqual(['Essay', 'Quiz', 'Quiz', 'Quiz']);
  });

  it('keeps the details of a later occurrence after a rename', async () => {
    const [first, second] = await addSeries(context);
    await editTodo(context, second.id, { ...second, details: 'Chapter 4' });

    await editTodoAndLater(context, first.id, { ...first, title: 'Quiz' });

    expect(await listValues('details')).toEqual(['', 'Chapter 4', '', '']);
  });

  it.each([
    ['an earlier day', { dueDate: '2027-02-11' }, ['02-11', '02-25', '03-04']],
    ['a later week', { dueDate: '2027-03-05' }, ['03-05']],
    ['a time', { dueAt: new Date(2027, 1, 12, 16) }, ['02-12 16:00', '02-26 16:00', '03-05 16:00']],
    [
      'Mondays',
      { repeatRule: { ...EVERY_FRIDAY, weekdayIndexes: [1] } },
      ['02-08', '02-22', '03-01'],
    ],
    ['classes', { repeatRule: BEFORE_EACH_SEMINAR }, ['02-11 11:00', '02-25 11:00']],
    ['no rule', { repeatRule: null }, ['02-12']],
  ])('reschedules the series to %s', async (_, changes, expectedDeadlines) => {
    await setSeminars(context, ['02-04 11:00', '02-11 11:00', '02-25 11:00']);
    const [, second] = await addSeries(context);

    await editTodoAndLater(context, second.id, { ...second, ...changes });

    expect(await listDeadlines(context)).toEqual(['02-05', ...expectedDeadlines]);
  });

  it('keeps each id in its week when the weekday changes', async () => {
    const occurrences = await addSeries(context);

    await editTodoAndLater(context, occurrences[1].id, {
      ...occurrences[1],
      dueDate: '2027-02-08',
    });

    expect(await listValues('id')).toEqual(occurrences.map(({ id }) => id));
  });

  it('leaves past occurrences unchanged when an overdue one gets a new rule', async () => {
    const [first] = await addSeries(context);
    context.services.clock.setCurrentTime(new Date(2027, 1, 22, 8));
    const repeatRule = { ...EVERY_FRIDAY, weekdayIndexes: [2] };

    await editTodoAndLater(context, first.id, { ...first, repeatRule });

    expect(await listDeadlines(context)).toEqual(['02-05', '02-12', '02-23', '03-02']);
  });
});

describe('deleteTodoAndLater', () => {
  let occurrences;
  beforeEach(async () => {
    occurrences = await addSeries(context);
  });

  it('keeps earlier occurrences', async () => {
    await deleteTodoAndLater(context, occurrences[1].id);

    expect(await listDeadlines(context)).toEqual(['02-05']);
  });

  it('is one item in Recently deleted', async () => {
    await deleteTodoAndLater(context, occurrences[1].id);

    expect(await listDeletedItems(context)).toMatchObject([{ title: 'Essay and later ones' }]);
  });

  it('is undone without an occurrence that was deleted before', async () => {
    await deleteTodo(context, occurrences[2].id);
    await deleteTodoAndLater(context, occurrences[1].id);

    await restoreTodo(context, occurrences[1].id);

    expect(await listDeadlines(context)).toEqual(['02-05', '02-12', '03-05']);
  });

  it('leaves no row after a whole series is purged', async () => {
    await deleteTodoAndLater(context, occurrences[0].id);

    await purgeDeletedItems(context, await listDeletedItems(context));

    expect(await context.database.select().from(todos)).toEqual([]);
    expect(await context.database.select().from(todoSeries)).toEqual([]);
  });
});
