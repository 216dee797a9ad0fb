import { createTestContext } from '@test/support/createTestContext';

import { openPdf, sendAsset } from './exportAsset';
import { importPdf } from './importAsset';

let context;
let asset;

beforeEach(async () => {
  context = await createTestContext();
  asset = await importPdf(
    context,
    context.services.fileStorage.addPickedFile({ fileName: 'Week 4.pdf', content: '%PDF-1.7' }),
  );
});

it('sends a file under its original name', async () => {
  await sendAsset(context, asset.id);

  expect(context.services.share.sentFiles).toMatchObject([
    { fileName: 'Week 4.pdf', mimeType: 'application/pdf' },
  ]);
});

describe('openPdf', () => {
  it('shows the file under its original name', async () => {
    await openPdf(context, asset.id);

    expect(context.services.pdfViewer.shownFileNames).toEqual(['Week 4.pdf']);
  });

  it('shows a file whose stored name has brackets', async () => {
    const file = context.services.fileStorage.addPickedFile({
      fileName: 'slides[1].pdf',
      content: '%PDF-1.7',
    });

    await openPdf(context, (await importPdf(context, file)).id);

    expect(context.services.pdfViewer.shownFileNames).toEqual(['slides 1.pdf']);
  });

  it.each([
    [0, true],
    [1, false],
  ])('opens %d share sheets when isInstalled is %s', async (expectedCount, isInstalled) => {
    context.services.pdfViewer.isInstalled = isInstalled;

    await openPdf(context, asset.id);

    expect(context.services.share.sentFiles).toHaveLength(expectedCount);
  });

  it('explains a missing file', async () => {
    await context.services.fileStorage.deleteFile(asset.path);

    await expect(openPdf(context, asset.id)).rejects.toMatchObject({
      userMessage: expect.stringContaining('isn’t on this device'),
    });
  });
});
