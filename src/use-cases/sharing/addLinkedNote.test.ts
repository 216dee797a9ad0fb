import { findModule } from '@/database/modules';
import { buildLinkedNote } from '@test/support/buildLinkedNote';
import {
  createNoteTestContext,
  ECONOMICS_KEY,
  getStoredText,
  saveNoteText,
} from '@test/support/noteFixtures';

import { addLinkedNote, hasLinkedNote } from './addLinkedNote';

const WEEK = { id: 'week-4', termId: null };

let context;
beforeEach(async () => {
  context = await createNoteTestContext();
});

it('appends to the recipient’s own text', async () => {
  await saveNoteText(context, ECONOMICS_KEY, 'Mine');

  await addLinkedNote(context, buildLinkedNote('Theirs'), {
    module: { id: 'economics' },
    week: WEEK,
  });

  expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Mine\nTheirs');
});

it('creates a module that the recipient lacks', async () => {
  const module = { code: 'HIST110', title: 'Modern Europe' };

  const { moduleId } = await addLinkedNote(context, buildLinkedNote('a', { module }), {
    module: null,
    week: WEEK,
  });

  expect(await findModule(context.database, moduleId)).toMatchObject(module);
});

it.each([
  ['Demand falls', true],
  ['Demand', false],
])('reports whether the note already has the block %j', async (markdown, expected) => {
  await saveNoteText(context, ECONOMICS_KEY, 'Demand falls');

  expect(await hasLinkedNote(context.database, ECONOMICS_KEY, buildLinkedNote(markdown))).toBe(
    expected,
  );
});
