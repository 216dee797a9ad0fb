import { getNoteBody } from '@/database/noteBodies';
import { findNote } from '@/database/notes';
import { listNoteVersions } from '@/database/noteVersions';
import { pendingNoteEdits } from '@/database/schema/notes';
import { todos } from '@/database/schema/todos';
import { createDocument, createParagraph } from '@/domain/document/documentContent';
import { editNote } from '@dev/scenarios/editNote';
import { restartTestContext } from '@test/support/createTestContext';
import {
  attachEditorPage,
  createNoteTestContext,
  ECONOMICS_KEY,
  getStoredText,
  LAW_KEY,
  openInEditor,
  saveNoteText,
} from '@test/support/noteFixtures';

import { appendToNote, applyNoteEdit } from './applyNoteEdit';
import { moveNote } from './moveNote';
import { restoreNoteVersion } from './restoreNoteVersion';
import { getOrCreateNoteId } from '../note-storage/noteStorage';

let context;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createNoteTestContext();
});

afterEach(() => jest.useRealTimers());

async function appendText(text) {
  await appendToNote(context, ECONOMICS_KEY, [createParagraph(text)]);
  await jest.advanceTimersByTimeAsync(0);
}

describe('appending to a closed note', () => {
  it('creates the note', async () => {
    await appendText('Shared');

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Shared');
  });

  it('adds to the end', async () => {
    await saveNoteText(context, ECONOMICS_KEY, 'Typed');

    await appendText('Shared');

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Typed\nShared');
  });

  it('keeps an edit that commits while the note is loading', async () => {
    const [page] = await Promise.all([openInEditor(context, ECONOMICS_KEY), appendText('Shared')]);
    page.typeParagraph('Typed');

    await context.noteSessions.flush();

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Shared\nTyped');
  });
});

describe('appending to the open note', () => {
  let page;

  beforeEach(async () => {
    page = await openInEditor(context, ECONOMICS_KEY);
    page.typeParagraph('Typed');
  });

  it('reaches the page', async () => {
    await appendText('Shared');

    expect(page.text).toBe('Typed\nShared');
  });

  it('stores each edit once', async () => {
    await appendText('First');
    await appendText('Second');

    await context.noteSessions.flush();

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Typed\nFirst\nSecond');
  });

  it('deletes the pending row in the save that contains the edit', async () => {
    await appendText('Shared');

    await context.noteSessions.flush();

    expect(await context.database.$count(pendingNoteEdits)).toBe(0);
  });

  it('survives an autosave while the page is suspended', async () => {
    page.suspend();
    await appendText('Shared');

    await jest.advanceTimersByTimeAsync(500);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Typed\nShared');
  });

  it('reaches the page that replaces a terminated one', async () => {
    page.suspend();
    await appendText('Shared');
    context.noteSessions.closeEditorInstances();

    const remountedPage = attachEditorPage(context);
    await jest.advanceTimersByTimeAsync(0);

    expect(remountedPage.text).toBe('Typed\nShared');
  });

  it('is applied once after a crash', async () => {
    await context.noteSessions.flush();
    page.suspend();
    await appendText('Shared');
    context = await restartTestContext(context);

    const relaunchedPage = await openInEditor(context, ECONOMICS_KEY);
    await jest.advanceTimersByTimeAsync(0);
    relaunchedPage.typeParagraph('Later');
    await context.noteSessions.flush();

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Typed\nShared\nLater');
  });

  it('does not reach the page when its transaction rolls back', async () => {
    context.services.sqlDriver.failures.inject('write');

    await expect(appendText('Shared')).rejects.toThrow('Injected failure');
    await context.noteSessions.flush();

    expect(page.text).toBe('Typed');
  });
});

describe('a checkbox linked to a to-do', () => {
  const buildTaskList = (checked) => ({
    type: 'taskList',
    content: [
      { type: 'taskItem', attrs: { checked, todoId: 'todo' }, content: [createParagraph('Read')] },
    ],
  });
  const getTodoRow = async () => (await context.database.select().from(todos))[0];
  let page;

  beforeEach(async () => {
    const noteId = await getOrCreateNoteId(context, context.database, ECONOMICS_KEY);
    await context.database
      .insert(todos)
      .values({ id: 'todo', title: 'Read', type: 'reading', noteId, createdAt: new Date(0) });
    await editNote(context, ECONOMICS_KEY, createDocument([buildTaskList(false)]));
    page = await openInEditor(context, ECONOMICS_KEY);
  });

  it('completes the to-do when checked', async () => {
    page.spliceBlocks(0, 1, [buildTaskList(true)]);

    await context.noteSessions.flush();

    expect((await getTodoRow()).completedAt).toEqual(new Date(2027, 1, 3, 10, 24));
  });

  it('stays checked after an external edit when the stale copy is saved', async () => {
    const { noteId } = await getTodoRow();
    page.typeParagraph('Typed');
    page.suspend();
    await context.database.runTransaction((transaction) =>
      applyNoteEdit(context, transaction, noteId, {
        type: 'setTodoChecked',
        todoId: 'todo',
        isChecked: true,
      }),
    );

    await jest.advanceTimersByTimeAsync(500);

    expect((await getNoteBody(context.database, ECONOMICS_KEY)).content).toEqual([
      buildTaskList(true),
      createParagraph('Typed'),
    ]);
  });

  it('only unlinks the to-do when its line is removed', async () => {
    page.replaceText('No checkbox');

    await context.noteSessions.flush();

    expect(await getTodoRow()).toMatchObject({ noteId: null, deletedAt: null });
  });

  it('leaves the to-do completed when an unchecked version is restored', async () => {
    const [version] = await listNoteVersions(context.database, ECONOMICS_KEY);
    page.spliceBlocks(0, 1, [buildTaskList(true)]);

    await restoreNoteVersion(context, version.id);

    expect((await getTodoRow()).completedAt).toEqual(new Date(2027, 1, 3, 10, 24));
  });

  it('stays linked when its note is merged into another', async () => {
    await saveNoteText(context, LAW_KEY, 'Offer');

    await moveNote(context, ECONOMICS_KEY, LAW_KEY);

    expect((await getTodoRow()).noteId).toBe((await findNote(context.database, LAW_KEY)).id);
  });
});
