import {
  addSeries,
  BEFORE_EACH_SEMINAR,
  createSeriesTestContext,
  listDeadlines,
  listSortedTodos,
  setSeminars,
  setWeeks,
} from '@test/support/seriesFixtures';
import { setTimeZone } from '@test/support/setTimeZone';

import { deleteTodoAndLater } from './editSeries';
import { deleteTodo, deleteTodos, editTodo, setTodoDeadline } from './editTodos';
import { refreshAllSeries } from './refreshSeries';
import { listDeletedItems, purgeDeletedItems } from '../deleted-items/deletedItems';

let context;
beforeEach(async () => {
  context = await createSeriesTestContext();
});

describe('a series before each class', () => {
  let occurrences;
  beforeEach(async () => {
    await setSeminars(context, ['02-04 11:00', '02-11 11:00']);
    occurrences = await addSeries(context, { repeatRule: BEFORE_EACH_SEMINAR });
  });

  async function changeSeminars(...times) {
    await setSeminars(context, times);
    await refreshAllSeries(context);
  }

  it.each(['02-11 15:00', '02-08 09:00', '02-16 11:00'])('follows a class to %s', async (time) => {
    await changeSeminars('02-04 11:00', time);

    expect(await listSortedTodos(context)).toMatchObject([
      occurrences[0],
      { id: occurrences[1].id, dueAt: new Date(`2027-${time}`) },
    ]);
  });

  it('hides the occurrence of a cancelled class', async () => {
    await changeSeminars('02-04 11:00');

    expect(await listDeadlines(context)).toEqual(['02-04 11:00']);
  });

  it('shows the same occurrence when its class returns', async () => {
    await changeSeminars('02-04 11:00');

    await changeSeminars('02-04 11:00', '02-11 11:00');

    expect(await listSortedTodos(context)).toEqual(occurrences);
  });

  it('keeps an edited occurrence whose class is cancelled', async () => {
    await editTodo(context, occurrences[1].id, { ...occurrences[1], details: 'Chapter 4' });

    await changeSeminars('02-04 11:00');

    expect(await listDeadlines(context)).toEqual(['02-04 11:00', '02-11 11:00']);
  });

  it('keeps a past occurrence whose class has left the feed', async () => {
    context.services.clock.setCurrentTime(new Date(2027, 1, 8));

    await changeSeminars('02-11 11:00');

    expect(await listSortedTodos(context)).toEqual(occurrences);
  });

  it('keeps a deadline that the student chose', async () => {
    await setTodoDeadline(context, occurrences[1].id, { dueDate: '2027-02-09', dueAt: null });

    await changeSeminars('02-04 11:00', '02-12 11:00');

    expect(await listDeadlines(context)).toEqual(['02-04 11:00', '02-09']);
  });

  it('does not add a purged occurrence again when its class moves', async () => {
    await deleteTodo(context, occurrences[1].id);
    await purgeDeletedItems(context, await listDeletedItems(context));

    await changeSeminars('02-04 11:00', '02-12 11:00');

    expect(await listDeadlines(context)).toEqual(['02-04 11:00']);
  });
});

describe('a weekly series', () => {
  it.each([
    ['a moved break', 'TBTTT-', ['02-05', '02-19', '02-26', '03-05']],
    ['a longer term', 'TTBTTT', ['02-05', '02-12', '02-26', '03-05', '03-12']],
    ['a shorter term', 'TTBT--', ['02-05', '02-12', '02-26']],
  ])('follows %s', async (_, weekPattern, expectedDeadlines) => {
    await addSeries(context);
    await setWeeks(context, weekPattern);

    await refreshAllSeries(context);

    expect(await listDeadlines(context)).toEqual(expectedDeadlines);
  });

  it('stays ended in a longer term after its later occurrences are deleted', async () => {
    const [, second] = await addSeries(context);
    await deleteTodoAndLater(context, second.id);
    await setWeeks(context, 'TTTTTT');

    await refreshAllSeries(context);

    expect(await listDeadlines(context)).toEqual(['02-05']);
  });

  it('continues after its missed occurrences are cleared', async () => {
    const [first, second] = await addSeries(context);
    context.services.clock.setCurrentTime(new Date(2027, 1, 15));
    await deleteTodos(context, [first.id, second.id]);
    await setWeeks(context, 'TTBTTT');

    await refreshAllSeries(context);

    expect(await listDeadlines(context)).toEqual(['02-26', '03-05', '03-12']);
  });

  it('keeps its instants in another time zone', async () => {
    const dueAt = new Date(2027, 1, 5, 23, 59);
    const occurrences = await addSeries(context, { dueDate: '2027-02-05', dueAt });
    setTimeZone('Asia/Tokyo');

    await refreshAllSeries(context);

    expect((await listSortedTodos(context)).map((todo) => todo.dueAt)).toEqual(
      occurrences.map((todo) => todo.dueAt),
    );
  });
});
