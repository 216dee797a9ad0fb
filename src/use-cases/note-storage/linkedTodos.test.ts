import { getNoteBody } from '@/database/noteBodies';
import { getTodo, updateTodo } from '@/database/todos';
import { editNote } from '@dev/scenarios/editNote';
import { buildTodo } from '@test/support/buildTodo';
import {
  createTodoTestContext,
  LAW_NOTE_KEY,
  STATISTICS_NOTE_KEY,
} from '@test/support/createTodoTestContext';

import { applyLinkedTodoStates } from './linkedTodos';
import { moveNote } from '../notes/moveNote';
import { addTodo } from '../todos/editTodos';
import { setTodoCompleted } from '../todos/setTodoCompleted';

const PARAGRAPH = { type: 'paragraph', content: [{ type: 'text', text: 'Read chapter 6' }] };

function buildBody(attrs) {
  const taskItem = { type: 'taskItem', attrs, content: [PARAGRAPH] };
  return { type: 'doc', content: [{ type: 'taskList', content: [taskItem] }] };
}

describe('a to-do linked to a checkbox', () => {
  let context;
  let todoId;
  const loadTodo = () => getTodo(context.database, todoId);
  const saveCheckbox = (checked, noteKey = LAW_NOTE_KEY) =>
    editNote(context, noteKey, buildBody({ todoId, checked }));
  const removeCheckbox = () =>
    editNote(context, LAW_NOTE_KEY, { type: 'doc', content: [PARAGRAPH] });

  beforeEach(async () => {
    context = await createTodoTestContext();
    todoId = await addTodo(context, buildTodo());
    await saveCheckbox(false);
  });

  it('is completed when the checkbox is ticked', async () => {
    await saveCheckbox(true);

    expect((await loadTodo()).completedAt).toEqual(new Date(2027, 1, 3, 10, 24));
  });

  it('is reopened when the checkbox is unticked', async () => {
    await setTodoCompleted(context, todoId, true);

    await saveCheckbox(false);

    expect((await loadTodo()).completedAt).toBeNull();
  });

  it('ticks the checkbox when it is completed', async () => {
    await setTodoCompleted(context, todoId, true);

    expect(await getNoteBody(context.database, LAW_NOTE_KEY)).toEqual(
      buildBody({ todoId, checked: true }),
    );
  });

  it('stays completed when a stale body is saved', async () => {
    await updateTodo(context.database, todoId, { completedAt: new Date(2027, 1, 2) });

    await saveCheckbox(false);

    expect((await loadTodo()).completedAt).toEqual(new Date(2027, 1, 2));
  });

  it('is only unlinked when the checkbox is removed', async () => {
    await removeCheckbox();

    expect(await loadTodo()).toMatchObject({ title: 'Essay', noteId: null, completedAt: null });
  });

  it('ticks a checkbox that returns after it was completed', async () => {
    await removeCheckbox();
    await setTodoCompleted(context, todoId, true);

    await saveCheckbox(false);

    expect(await getNoteBody(context.database, LAW_NOTE_KEY)).toEqual(
      buildBody({ todoId, checked: true }),
    );
  });

  it('follows its note to another module', async () => {
    await updateTodo(context.database, todoId, { moduleId: 'law' });

    await moveNote(context, LAW_NOTE_KEY, STATISTICS_NOTE_KEY);

    expect((await loadTodo()).moduleId).toBe('statistics');
  });

  it('ignores a copy of the checkbox in another note', async () => {
    await saveCheckbox(false, STATISTICS_NOTE_KEY);

    await saveCheckbox(true, STATISTICS_NOTE_KEY);

    expect((await loadTodo()).completedAt).toBeNull();
  });

  it('overrides the checkbox of an old body', async () => {
    await setTodoCompleted(context, todoId, true);
    const { noteId } = await loadTodo();

    const body = await applyLinkedTodoStates(
      context.database,
      noteId,
      buildBody({ todoId, checked: false }),
    );

    expect(body).toEqual(buildBody({ todoId, checked: true }));
  });

  it('is not linked again by an old body', async () => {
    const { noteId } = await loadTodo();
    await removeCheckbox();

    const body = await applyLinkedTodoStates(
      context.database,
      noteId,
      buildBody({ todoId, checked: false }),
    );

    expect(body).toEqual(buildBody({ todoId: null, checked: false }));
  });
});
