import { getTodo } from '@/database/todos';
import {
  addSeries,
  createSeriesTestContext,
  EVERY_FRIDAY,
  listDeadlines,
  listSortedTodos,
} from '@test/support/seriesFixtures';

import { autosaveTodo } from './autosaveTodo';
import { editTodoAndLater } from './editSeries';
import { deleteTodo, restoreTodo } from './editTodos';

const EVERY_THURSDAY = { ...EVERY_FRIDAY, weekdayIndexes: [4] };

let context;
let todo;
beforeEach(async () => {
  context = await createSeriesTestContext();
  [todo] = await addSeries(context, { title: 'Sheet' });
});

const listTitles = async () => (await listSortedTodos(context)).map(({ title }) => title);

describe('autosaveTodo', () => {
  it('stores the other edits if the title is empty', async () => {
    await autosaveTodo(context, todo, { ...todo, title: ' ', details: 'Odd questions' });

    expect(await getTodo(context.database, todo.id)).toMatchObject({
      title: 'Sheet',
      details: 'Odd questions',
    });
  });

  it('changes only the edited occurrence', async () => {
    await autosaveTodo(context, todo, { ...todo, title: 'Quiz' });

    expect(await listTitles()).toEqual(['Quiz', 'Sheet', 'Sheet', 'Sheet']);
  });

  it('applies a new rule to the later occurrences', async () => {
    await autosaveTodo(context, todo, { ...todo, repeatRule: EVERY_THURSDAY });

    expect(await listDeadlines(context)).toEqual(['02-04', '02-11', '02-25', '03-04']);
  });

  it('keeps the edits of a deleted to-do for its restoration', async () => {
    await deleteTodo(context, todo.id);

    await autosaveTodo(context, todo, { ...todo, title: 'Quiz', repeatRule: EVERY_THURSDAY });
    await restoreTodo(context, todo.id);

    expect(await listTitles()).toEqual(['Quiz', 'Sheet', 'Sheet', 'Sheet']);
  });
});

describe('editTodoAndLater after an autosave', () => {
  it('renames the later occurrences', async () => {
    const { savedInput } = await autosaveTodo(context, todo, { ...todo, title: 'Quiz' });

    await editTodoAndLater(context, todo.id, savedInput, todo);

    expect(await listTitles()).toEqual(['Quiz', 'Quiz', 'Quiz', 'Quiz']);
  });

  it('moves the later occurrences', async () => {
    const { savedInput } = await autosaveTodo(context, todo, { ...todo, dueDate: '2027-02-04' });

    await editTodoAndLater(context, todo.id, savedInput, todo);

    expect(await listDeadlines(context)).toEqual(['02-04', '02-11', '02-25', '03-04']);
  });
});
