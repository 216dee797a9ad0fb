import { getNoteBody } from '@/database/noteBodies';
import { listDeletedNotes, listWeekNotes } from '@/database/notes';
import { listUndoEntries } from '@/database/undoEntries';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import { editNote } from '@dev/scenarios/editNote';
import {
  createNoteTestContext,
  ECONOMICS_KEY,
  getStoredText,
  openInEditor,
} from '@test/support/noteFixtures';

import { deleteNote, restoreNote } from './deleteNote';
import { restoreUndoEntry } from './restoreUndoEntry';
import { replaceNoteBody } from '../note-storage/saveWorkingCopy';

let context;

beforeEach(async () => {
  context = await createNoteTestContext();
});

describe('a deleted note', () => {
  let noteId;

  beforeEach(async () => {
    const page = await openInEditor(context, ECONOMICS_KEY);
    page.typeParagraph('Deleted');
    noteId = await deleteNote(context, ECONOMICS_KEY);
  });

  it('is omitted from the notes of its week', async () => {
    expect(await listWeekNotes(context.database, 'week-4')).toEqual([]);
  });

  it('is closed', () => {
    expect(context.noteSessions.store.getState().request).toBeNull();
  });

  it('is listed with its deletion time', async () => {
    expect(await listDeletedNotes(context.database)).toMatchObject([
      { preview: 'Deleted', deletedAt: new Date(2027, 1, 3, 10, 24) },
    ]);
  });

  it('is restored with the text that was unsaved at deletion', async () => {
    await restoreNote(context, noteId);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Deleted');
  });

  it('is appended to a newer note in the same week', async () => {
    const page = await openInEditor(context, ECONOMICS_KEY);
    page.typeParagraph('Newer');

    await restoreNote(context, noteId);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Newer\nDeleted');
  });
});

describe('a deleted table', () => {
  const getBlockTypes = async () =>
    (await getNoteBody(context.database, ECONOMICS_KEY)).content.map(({ type }) => type);
  let page;

  beforeEach(async () => {
    await editNote(context, ECONOMICS_KEY, parseMarkdown('| Price |\n|---|\n| 2 |\n\nText'));
    page = await openInEditor(context, ECONOMICS_KEY);
    page.deleteBlock(0, 'deletion');
  });

  it('becomes an undo entry', async () => {
    await context.noteSessions.flush();

    expect(await listUndoEntries(context.database)).toMatchObject([
      { ...ECONOMICS_KEY, node: { type: 'table' } },
    ]);
  });

  it('loses its undo entry when the editor restores it', async () => {
    await context.noteSessions.flush();
    page.sendMessage({ type: 'nodesRestored', deletionIds: ['deletion'] });

    await context.noteSessions.flush();

    expect(await listUndoEntries(context.database)).toEqual([]);
  });

  it('is restored at the end of its note', async () => {
    await context.noteSessions.close();

    await restoreUndoEntry(context, 'deletion');

    expect(await getBlockTypes()).toEqual(['paragraph', 'table']);
  });

  it('is not duplicated by a second restore', async () => {
    await context.noteSessions.close();
    await restoreUndoEntry(context, 'deletion');

    await restoreUndoEntry(context, 'deletion');

    expect(await getBlockTypes()).toEqual(['paragraph', 'table']);
  });

  it('is not duplicated after a version has brought it back', async () => {
    await context.noteSessions.runWithNotesUnloaded('all', async () => {
      const [{ node }] = await listUndoEntries(context.database);
      await replaceNoteBody(context, ECONOMICS_KEY, { type: 'doc', content: [node] });
    });

    await restoreUndoEntry(context, 'deletion');

    expect(await getBlockTypes()).toEqual(['table']);
  });

  it('is restored into a new note if its note was deleted', async () => {
    await deleteNote(context, ECONOMICS_KEY);

    await restoreUndoEntry(context, 'deletion');

    expect(await getBlockTypes()).toEqual(['table']);
  });
});
