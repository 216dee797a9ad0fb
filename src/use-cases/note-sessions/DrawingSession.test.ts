import fc from 'fast-check';

import { listDrawingSizes } from '@/database/backup/storedSizes';
import { findNote, listWeekNotes } from '@/database/notes';
import { assets } from '@/database/schema/assets';
import { sortByPaintOrder } from '@/domain/drawing/drawingElement';
import { buildStroke, parsePoints, PEN } from '@test/support/buildDrawingElements';
import {
  createNoteTestContext,
  ECONOMICS_KEY,
  importTestImage,
  LAW_KEY,
  saveNoteText,
} from '@test/support/noteFixtures';

import { listDeletedItems, purgeExpiredItems } from '../deleted-items/deletedItems';
import { restoreSelection, undoSelectionDeletion } from '../drawing/restoreSelection';
import { loadDrawingElements, saveDrawingElements } from '../note-storage/drawingStorage';
import { deleteNote, restoreNote } from '../notes/deleteNote';
import { moveNote } from '../notes/moveNote';

const PAGE = { x: 0, y: 0, width: 720, height: 5000 };
const POINTS = parsePoints('100,100 200,100');

let context;
let session;
let editor;

async function openDrawing() {
  await context.noteSessions.open(ECONOMICS_KEY);
  session = context.noteSessions.store.getState().session.drawing;
  await session.load();
  editor = session.store.getState().editor;
}

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createNoteTestContext();
  await openDrawing();
});

afterEach(() => jest.useRealTimers());

const getStoredElements = (noteKey = ECONOMICS_KEY) => loadDrawingElements(context, noteKey);

async function drawStroke() {
  editor.addStroke(PEN, POINTS);
  await jest.advanceTimersByTimeAsync(0);
}

it('stores a stroke without a delay', async () => {
  await drawStroke();

  expect(await getStoredElements()).toMatchObject([{ ink: PEN, points: POINTS }]);
});

it('lists a note that has only a stroke after it closes', async () => {
  await drawStroke();

  await context.noteSessions.close();

  expect(await listWeekNotes(context.database, 'week-4')).toMatchObject([{ hasDrawing: true }]);
});

it('removes the note when its only stroke is undone', async () => {
  await drawStroke();

  editor.undoChange();
  await session.save();

  expect(await findNote(context.database, ECONOMICS_KEY)).toBeUndefined();
});

it('restores the drawing with a deleted note', async () => {
  editor.addStroke(PEN, POINTS);

  await restoreNote(context, await deleteNote(context, ECONOMICS_KEY));

  expect(await getStoredElements()).toHaveLength(1);
});

it('puts a moved drawing below the one in the target note', async () => {
  await saveDrawingElements(context, LAW_KEY, [buildStroke('existing', '50,20 50,500')]);
  editor.addStroke(PEN, POINTS);

  await moveNote(context, ECONOMICS_KEY, LAW_KEY);

  expect(await getStoredElements(LAW_KEY)).toMatchObject([
    { id: 'existing' },
    { points: parsePoints('100,556 200,556') },
  ]);
});

it('stores an image that undo restores after its asset was deleted', async () => {
  editor.addImage(await importTestImage(context), PAGE);
  editor.deleteSelection();
  await session.save();
  await context.database.delete(assets);

  editor.undoChange();
  await session.save();

  expect(await getStoredElements()).toMatchObject([{ kind: 'picture' }]);
});

describe('a deleted selection', () => {
  let deletionId;

  beforeEach(async () => {
    editor.addStroke(PEN, POINTS);
    editor.selectInRect(PAGE);
    deletionId = editor.deleteSelection();
    await session.save();
  });

  it('is listed after its otherwise empty note closes', async () => {
    await context.noteSessions.close();

    expect(await listDeletedItems(context)).toMatchObject([ECONOMICS_KEY]);
  });

  it('leaves the list on undo', async () => {
    editor.undoChange();
    await session.save();

    expect(await listDeletedItems(context)).toEqual([]);
  });

  it('is listed again on redo', async () => {
    editor.undoChange();
    editor.redoChange();
    await session.save();

    expect(await listDeletedItems(context)).toMatchObject([{ id: deletionId }]);
  });

  it('is undone without reverting a later stroke', async () => {
    await drawStroke();

    await undoSelectionDeletion(context, editor, deletionId);

    expect(editor.findStaticElements(PAGE)).toHaveLength(2);
  });

  it('is undone at its position after the note closes', async () => {
    await context.noteSessions.close();

    await undoSelectionDeletion(context, editor, deletionId);

    expect(await getStoredElements()).toMatchObject([{ points: POINTS }]);
  });

  it('is restored below a stroke that has taken its area', async () => {
    await drawStroke();

    await restoreSelection(context, deletionId);

    const [stroke, restoredStroke] = await getStoredElements();
    expect(restoredStroke.bounds.y).toBeGreaterThan(stroke.bounds.y + stroke.bounds.height);
  });

  it('counts as drawing data, which a size-limited backup can omit', async () => {
    await saveNoteText(context, LAW_KEY, 'No drawing');
    const { id } = await findNote(context.database, ECONOMICS_KEY);

    expect(await listDrawingSizes(context.database)).toMatchObject([{ id }]);
  });

  it('keeps the file of its image', async () => {
    editor.addImage(await importTestImage(context), PAGE);
    editor.deleteSelection();
    await context.noteSessions.close();
    context.services.clock.advanceTime(48 * 60 * 60 * 1000);

    await purgeExpiredItems(context);

    expect(await context.services.fileStorage.listFiles('assets')).toHaveLength(1);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    context.services.sqlDriver.failures.inject('write', { failureCount: Infinity });
    await drawStroke();
  });

  it('reports the failure', () => {
    expect(session.store.getState().saveError).toEqual(new Error('Injected failure of write'));
  });

  it('reports the note as unsaved after it closes', async () => {
    await context.noteSessions.close();

    expect(context.noteSessions.store.getState().unsavedNoteKey).toEqual(ECONOMICS_KEY);
  });

  it('shows the stroke when the note reopens', async () => {
    await context.noteSessions.close();

    await openDrawing();

    expect(editor.findStaticElements(PAGE)).toHaveLength(1);
  });

  it('retries after the note closes', async () => {
    await context.noteSessions.close();
    context.services.sqlDriver.failures.clear();

    await jest.advanceTimersByTimeAsync(5000);

    expect(await getStoredElements()).toHaveLength(1);
  });

  it('rejects the flush before an export', async () => {
    await expect(context.noteSessions.flush()).rejects.toThrow('could not be written');
  });
});

it('stores what the editor shows after any edits and failures', async () => {
  const commands = {
    draw: () => editor.addStroke(PEN, POINTS),
    select: () => editor.selectWithLasso(parsePoints('150,100'), 60),
    move: () => editor.transformSelection({ scale: 1, translateX: 0, translateY: 20 }),
    recolor: () => editor.recolorSelection('red'),
    duplicate: () => editor.duplicateSelection(),
    delete: () => editor.deleteSelection(),
    undo: () => editor.undoChange(),
    redo: () => editor.redoChange(),
    fail: () => context.services.sqlDriver.failures.inject('write', { failureCount: 1 }),
    save: () => session.save(),
  };
  const namesArbitrary = fc.array(fc.constantFrom(...Object.keys(commands)), {
    minLength: 20,
    maxLength: 40,
  });

  await fc.assert(
    fc.asyncProperty(namesArbitrary, async (commandNames) => {
      context = await createNoteTestContext();
      await openDrawing();

      for (const name of commandNames) await commands[name]();
      context.services.sqlDriver.failures.clear();
      await session.save();

      editor.clearSelection();
      expect(sortByPaintOrder(await getStoredElements())).toEqual(editor.findStaticElements(PAGE));
    }),
    { numRuns: 25 },
  );
});
