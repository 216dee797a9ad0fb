import { findModule } from '@/database/modules';
import { buildLinkedNote } from '@test/support/buildLinkedNote';
import {
  createNoteTestContext,
  ECONOMICS_KEY,
  getStoredText,
  saveNoteText,
} from '@test/support/noteFixtures';

import { addLinkedNote, hasLinkedNote, undoAddLinkedNote } from './addLinkedNote';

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

  const { noteKey } = await addLinkedNote(context, buildLinkedNote('a', { module }), {
    module: null,
    week: WEEK,
  });

  expect(await findModule(context.database, noteKey.moduleId)).toMatchObject(module);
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

function addMarkdown(markdown) {
  return addLinkedNote(context, buildLinkedNote(markdown), {
    module: { id: 'economics' },
    week: WEEK,
  });
}

it.each([
  ['ticking a checkbox', 'Demand\n\n- [x] Read'],
  ['highlighting', '==Demand==\n\n- [ ] Read'],
  ['inserting a line', 'Demand\n\nMine\n\n- [ ] Read'],
])('recognizes an added link after %s', async (_name, editedMarkdown) => {
  await addMarkdown(editedMarkdown);

  const linkedNote = buildLinkedNote('Demand\n\n- [ ] Read');

  expect(await hasLinkedNote(context.database, ECONOMICS_KEY, linkedNote)).toBe(true);
});

it('adds only the new text of an updated link', async () => {
  await addMarkdown('One\n\nTwo');

  await addMarkdown('One\n\nTwo\n\nThree');

  expect(await getStoredText(context, ECONOMICS_KEY)).toBe('One\nTwo\nThree');
});

it('keeps a heading that the recipient also wrote', async () => {
  await addMarkdown('## Summary\n\nMine');

  await addMarkdown('## Summary\n\nTheirs');

  expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Summary\nMine\nSummary\nTheirs');
});

it('removes the added text on Undo', async () => {
  await saveNoteText(context, ECONOMICS_KEY, 'Mine');

  await undoAddLinkedNote(context, await addMarkdown('Theirs'));

  expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Mine');
});
