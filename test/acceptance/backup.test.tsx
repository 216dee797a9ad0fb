import { screen } from '@testing-library/react-native';

import { countContents } from '@/database/backup/backupQueries';
import { listModules } from '@/database/modules';
import { listWeeks } from '@/database/weeks';
import { createDocument, createParagraph } from '@/domain/document/documentContent';
import { createAssetNode } from '@/domain/notes/asset';
import { importPdf } from '@/use-cases/assets/importAsset';
import { editNote } from '@dev/scenarios/editNote';
import { seedTimetable } from '@dev/scenarios/midTerm';
import { createSampleDrawing, seedDrawing } from '@dev/scenarios/sampleDrawing';

import { dumpData } from '../support/backupFixtures';
import { openTestContext } from '../support/createTestContext';
import { importTestImage } from '../support/noteFixtures';
import { renderApp } from '../support/renderApp';

async function seedTwentyNotes(context) {
  await seedTimetable(context);
  for (const week of (await listWeeks(context.database)).slice(0, 5)) {
    for (const module of await listModules(context.database)) {
      const noteKey = { moduleId: module.id, weekId: week.id };
      const pdfFile = context.services.fileStorage.addPickedFile({
        fileName: 'slides.pdf',
        content: `%PDF-${week.id}`,
      });
      const assets = [await importTestImage(context), await importPdf(context, pdfFile)];
      await editNote(
        context,
        noteKey,
        createDocument([createParagraph(module.title), ...assets.map(createAssetNode)]),
      );
      await seedDrawing(context, noteKey, [
        ...createSampleDrawing(),
        {
          kind: 'picture',
          assetId: assets[0].id,
          bounds: { x: 60, y: 1000, width: 600, height: 400 },
        },
      ]);
    }
  }
}

async function exportThroughSettings() {
  const { services, user } = await renderApp({ scenario: seedTwentyNotes });
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(await screen.findByRole('button', { name: /^Back up and restore/ }));
  await user.press(await screen.findByRole('button', { name: 'Export backup' }));
  await user.press(await screen.findByRole('button', { name: 'Yes, it’s saved' }));
  await screen.findByText('Exported 3 Feb 2027');
  screen.unmount();
  return {
    file: services.share.sentFiles[0],
    data: await dumpData(await openTestContext(services)),
  };
}

describe('acceptance check 11: a backup survives a reinstall', () => {
  it('returns 20 notes with their drawings and assets', async () => {
    const { file, data: expectedData } = await exportThroughSettings();
    const { services, user } = await renderApp();
    services.filePicker.queueFile(file);

    await user.press(screen.getByRole('button', { name: /Restore/ }));
    await user.press(await screen.findByRole('button', { name: 'Choose a backup file' }));
    await user.press(await screen.findByRole('button', { name: 'Restore this backup' }));
    await screen.findByText('Backup restored');

    const context = await openTestContext(services);
    const data = await dumpData(context);
    expect(data).toEqual(expectedData);
    expect(data.tables.notes).toHaveLength(20);
    expect((await countContents(context.database)).drawingCount).toBe(20);
    expect(data.files).toHaveLength(40);
  });
});
