import type { QueryExecutor } from '@/database/Database';
import { linkTodoToNote, listNoteLinks, updateTodo, updateTodoCompletion } from '@/database/todos';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { NoteEdit } from '@/domain/notes/noteEdit';
import { applyCheckboxStates, getCheckboxStates } from '@/domain/todos/linkedCheckboxes';

/**
 * Updates to-dos from the linked checkboxes in `body`. Call it in every transaction that writes a
 * note's body. Only a checkbox that changed since the previous body changes its to-do, so a body
 * that has not yet received a tick from the to-do list cannot undo that tick.
 *
 * Returns an edit for each newly linked checkbox that disagrees with its to-do, as when Undo brings
 * a line back after its to-do was ticked in the list.
 */
export async function syncLinkedTodos(
  transaction: QueryExecutor,
  { noteId, body, now }: { noteId: string; body: NoteDocument; now: Date },
): Promise<NoteEdit[]> {
  const checkboxStates = getCheckboxStates(body);
  const links = await listNoteLinks(transaction, noteId);

  for (const { id, isCheckedInNote } of links) {
    const isChecked = checkboxStates.get(id) ?? null;
    if (isChecked === isCheckedInNote) continue;

    if (isChecked === null) {
      await updateTodo(transaction, id, { noteId: null, isCheckedInNote: null });
    } else {
      await updateTodo(transaction, id, { isCheckedInNote: isChecked });
      await updateTodoCompletion(transaction, id, isChecked, now);
    }
  }

  const linkedTodoIds = new Set(links.map(({ id }) => id));
  const corrections: NoteEdit[] = [];
  for (const [todoId, isChecked] of checkboxStates) {
    if (linkedTodoIds.has(todoId)) continue;
    const isCompleted = await linkTodoToNote(transaction, todoId, noteId);
    if (isCompleted !== null && isCompleted !== isChecked) {
      corrections.push({ type: 'setTodoChecked', todoId, isChecked: isCompleted });
    }
  }
  return corrections;
}

/**
 * Returns `body` with each linked checkbox set from its to-do. A checkbox whose to-do is not linked
 * to `noteId` becomes a plain one. Call it on an old body before that body is written again.
 */
export async function applyLinkedTodoStates(
  executor: QueryExecutor,
  noteId: string,
  body: NoteDocument,
): Promise<NoteDocument> {
  const links = await listNoteLinks(executor, noteId);
  const checkboxStates = new Map(links.map(({ id, completedAt }) => [id, completedAt !== null]));
  return applyCheckboxStates(body, checkboxStates);
}
