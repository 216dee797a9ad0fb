import { findNote, listModuleNotes, listWeekNotes } from '@/database/notes';
import { drawingElements } from '@/database/schema/drawings';
import { listTopicRatings } from '@/database/topicRatings';
import { insertTestExam } from '@test/support/createTodoTestContext';
import {
  createNoteTestContext,
  EARLIER_ECONOMICS_KEY,
  ECONOMICS_KEY,
  getStoredText,
  getVersionTexts,
  insertDrawingRow,
  LAW_KEY,
  openInEditor,
  saveNoteText,
} from '@test/support/noteFixtures';

import { moveNote } from './moveNote';
import { rateTopic } from '../revision/editRevision';

let context;

beforeEach(async () => {
  context = await createNoteTestContext();
  await saveNoteText(context, ECONOMICS_KEY, 'Moved');
});

it('gives the note another week', async () => {
  await moveNote(context, ECONOMICS_KEY, EARLIER_ECONOMICS_KEY);

  expect(await listModuleNotes(context.database, 'economics')).toMatchObject([
    { weekId: 'week-3', preview: 'Moved' },
  ]);
});

it('includes unsaved text', async () => {
  const page = await openInEditor(context, ECONOMICS_KEY);
  page.typeParagraph('Unsaved');

  await moveNote(context, ECONOMICS_KEY, LAW_KEY);

  expect(await getStoredText(context, LAW_KEY)).toBe('Moved\nUnsaved');
});

it('keeps the moved note open', async () => {
  await openInEditor(context, ECONOMICS_KEY);

  await moveNote(context, ECONOMICS_KEY, LAW_KEY);

  expect(context.noteSessions.store.getState().session.noteKey).toEqual(LAW_KEY);
});

describe('onto an existing note', () => {
  beforeEach(() => saveNoteText(context, LAW_KEY, 'Existing'));

  it('keeps the later revision rating of a topic', async () => {
    await insertTestExam(context, { moduleId: 'law' });
    const { id: targetId } = await findNote(context.database, LAW_KEY);
    const { id: sourceId } = await findNote(context.database, ECONOMICS_KEY);
    await rateTopic(context, 'exam', { noteId: targetId, headingKey: '' }, 'shaky');
    context.services.clock.advanceTime(1000);
    await rateTopic(context, 'exam', { noteId: sourceId, headingKey: '' }, 'solid');

    await moveNote(context, ECONOMICS_KEY, LAW_KEY);

    expect(await listTopicRatings(context.database, 'exam')).toMatchObject([
      { noteId: targetId, confidence: 'solid' },
    ]);
  });

  it('appends the body', async () => {
    await moveNote(context, ECONOMICS_KEY, LAW_KEY);

    expect(await getStoredText(context, LAW_KEY)).toBe('Existing\nMoved');
  });

  it('leaves one note', async () => {
    await moveNote(context, ECONOMICS_KEY, LAW_KEY);

    expect(await listWeekNotes(context.database, 'week-4')).toMatchObject([{ moduleId: 'law' }]);
  });

  it('keeps both histories', async () => {
    await moveNote(context, ECONOMICS_KEY, LAW_KEY);

    expect(await getVersionTexts(context, LAW_KEY)).toEqual([
      'Existing\nMoved',
      'Existing',
      'Moved',
    ]);
  });

  describe('with a full history', () => {
    beforeEach(async () => {
      await saveNoteText(context, LAW_KEY, 'Existing, revised');
      for (let number = 1; number <= 50; number += 1) {
        await saveNoteText(context, ECONOMICS_KEY, `Draft ${number}`);
      }
      await moveNote(context, ECONOMICS_KEY, LAW_KEY);
    });

    it('keeps the oldest version of each note', async () => {
      const texts = await getVersionTexts(context, LAW_KEY);

      expect(texts.slice(-2)).toEqual(['Draft 1', 'Existing']);
    });

    describe('after ten more versions', () => {
      beforeEach(async () => {
        for (let number = 1; number <= 10; number += 1) {
          await saveNoteText(context, LAW_KEY, `Edit ${number}`);
        }
      });

      it('still has both bodies from before the move', async () => {
        const texts = await getVersionTexts(context, LAW_KEY);

        expect(texts.slice(11, 13)).toEqual(['Existing, revised', 'Draft 50']);
      });

      it('has 50 versions again', async () => {
        expect(await getVersionTexts(context, LAW_KEY)).toHaveLength(50);
      });
    });
  });

  it('sorts the moved drawing after the existing one', async () => {
    await insertDrawingRow(context, ECONOMICS_KEY, { id: 'moved' });
    await insertDrawingRow(context, LAW_KEY, { id: 'existing' });

    await moveNote(context, ECONOMICS_KEY, LAW_KEY);

    expect(
      await context.database.select().from(drawingElements).orderBy(drawingElements.sortIndex),
    ).toMatchObject([
      { id: 'existing', sortIndex: 0 },
      { id: 'moved', sortIndex: 1 },
    ]);
  });
});
