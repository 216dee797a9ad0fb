import { screen } from '@testing-library/react-native';

import { createAssetNode } from '@/domain/notes/asset';
import { appendToNote } from '@/use-cases/notes/applyNoteEdit';
import { findNoteKey, seedTimetable } from '@dev/scenarios/midTerm';
import { importTestImage } from '@test/support/noteFixtures';
import { renderAppWithEditor } from '@test/support/renderAppWithEditor';

async function seedImageOnlyNote(context) {
  await seedTimetable(context);
  const imageNode = createAssetNode(await importTestImage(context));
  await appendToNote(context, await findNoteKey(context, 'ECON201'), [imageNode]);
}

it('offers no link to a note without text', async () => {
  const { openNote, pressButtons } = await renderAppWithEditor({ scenario: seedImageOnlyNote });
  await openNote('Microeconomics');

  await pressButtons('More', 'Share');
  await screen.findByRole('button', { name: /^PDF/ });

  expect(screen.queryAllByText(/link/)).toHaveLength(0);
});
