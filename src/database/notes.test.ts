import {
  createNoteTestContext,
  EARLIER_ECONOMICS_KEY,
  ECONOMICS_KEY,
  insertDrawingRow,
  saveNoteText,
} from '@test/support/noteFixtures';

import { listModuleNotes, listWeekNotes } from './notes';
import { modules } from './schema/modules';

let context;

beforeEach(async () => {
  context = await createNoteTestContext();
});

it('lists a note that has only a drawing', async () => {
  await insertDrawingRow(context, ECONOMICS_KEY);
  await saveNoteText(context, ECONOMICS_KEY, '');

  expect(await listWeekNotes(context.database, 'week-4')).toMatchObject([
    { preview: '', hasDrawing: true },
  ]);
});

it('lists the notes of a module by week', async () => {
  await saveNoteText(context, ECONOMICS_KEY, 'Later');
  await saveNoteText(context, EARLIER_ECONOMICS_KEY, 'Earlier');

  expect(await listModuleNotes(context.database, 'economics')).toMatchObject([
    { preview: 'Earlier' },
    { preview: 'Later' },
  ]);
});

it('omits the notes of a deleted module', async () => {
  await saveNoteText(context, ECONOMICS_KEY, 'Hidden');
  await context.database.update(modules).set({ deletedAt: new Date(0) });

  expect(await listWeekNotes(context.database, 'week-4')).toEqual([]);
});
