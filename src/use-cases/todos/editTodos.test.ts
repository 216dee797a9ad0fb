import { findNote } from '@/database/notes';
import { getTodo, updateTodo } from '@/database/todos';
import { buildTodo } from '@test/support/buildTodo';
import { createTodoTestContext, LAW_NOTE_KEY } from '@test/support/createTodoTestContext';

import { addTodo, editTodo } from './editTodos';
import { todoEditorQuery } from './todoEditorQuery';
import { appendToNote } from '../notes/applyNoteEdit';
import { deleteNote } from '../notes/deleteNote';

const INPUT = buildTodo({ dueDate: '2027-02-10', details: 'Chapter 4' });

let context;
let todoId;
beforeEach(async () => {
  context = await createTodoTestContext();
  todoId = await addTodo(context, INPUT);
});

it('keeps the line breaks of details', async () => {
  await editTodo(context, todoId, { ...INPUT, details: 'One\n\nTwo\n' });

  expect((await getTodo(context.database, todoId)).details).toBe('One\n\nTwo');
});

it('rejects details over the limit', async () => {
  await expect(
    editTodo(context, todoId, { ...INPUT, details: 'a'.repeat(20_001) }),
  ).rejects.toMatchObject({
    userMessage: 'Shorten the details to 20,000 characters.',
  });
});

it.each([
  [{ title: 'Quiz' }, true],
  [{ dueDate: '2027-02-17' }, false],
])('after the edit %j of a cancelled to-do, isCancelled is %s', async (changes, expected) => {
  await updateTodo(context.database, todoId, { isCancelled: true });

  await editTodo(context, todoId, { ...INPUT, ...changes });

  expect((await getTodo(context.database, todoId)).isCancelled).toBe(expected);
});

it('gives the editor no note to open once the note is deleted', async () => {
  await appendToNote(context, LAW_NOTE_KEY, [
    { type: 'paragraph', content: [{ type: 'text', text: 'Offer' }] },
  ]);
  await updateTodo(context.database, todoId, {
    noteId: (await findNote(context.database, LAW_NOTE_KEY)).id,
  });

  await deleteNote(context, LAW_NOTE_KEY);

  expect((await todoEditorQuery.read(context, todoId)).todo.noteId).toBeNull();
});
