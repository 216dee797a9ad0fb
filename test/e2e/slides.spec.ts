import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, mergeTests } from '@playwright/test';

import { PdfError } from '@/domain/pdf/PdfError';
import { DocumentReader } from '@/use-cases/document-reader/DocumentReader';

import { connectReaderPage } from '../support/connectReaderPage';
import { dragThrough, getDrawing } from '../support/drawingPage';
import { drawJapaneseText } from '../support/drawJapaneseText';
import { getEditor, openNote, selectRadio } from '../support/notePage';
import { dragOnPdf, getPdfCanvas, openSlides } from '../support/pdfPage';
import { pressExactButtons } from '../support/pressButtons';
import { test as previewTest } from '../support/previewTest';
import { test as readerTest } from '../support/readerTest';
import { readPageColor } from '../support/readPdfPixel';

const test = mergeTests(previewTest, readerTest);

/** A phone shows this many page units across, with the margin off screen. */
const PHONE_VISIBLE_WIDTH = 512;

async function readSentFile(page) {
  await page.waitForFunction(() => window.preview.services.share.sentFiles.length > 0);
  return new Uint8Array(
    await page.evaluate(() => [...window.preview.services.share.sentFiles[0].content]),
  );
}

test('shared slides are written on, found after a restart and exported with their ink', async ({
  page,
  context,
  openScenario,
  fileStorage,
  storeFile,
}) => {
  await openScenario('mid-term,plus,slides-shared');

  await test.step('two taps start the writing', async () => {
    await pressExactButtons(page, 'Open');
    await selectRadio(page, 'Pen');
    // The first page is at (8, 6) and measures 496 × 372, so this crosses (0.75, 0.9) of it.
    await dragOnPdf(page, '340,340.8 420,340.8', PHONE_VISIBLE_WIDTH);
    await expect(getPdfCanvas(page)).toHaveAccessibleName(/1 stroke, Price elasticity/);
  });

  await test.step('Search opens page 12 after a restart', async () => {
    // The preview copies its in-memory files to IndexedDB after a short delay.
    await page.waitForTimeout(1500);
    await page.reload();
    await pressExactButtons(page, 'Search');
    await page.getByPlaceholder(/^Search/).fill('veblen');
    await pressExactButtons(page, /Lecture 7\.pdf.+Page 12/);
    await expect(page.getByText('1 of 1', { exact: true })).toBeVisible();
    await expect(page.getByText('Page 12 of 14')).toBeVisible();
  });

  await test.step('the export has the ink where it was drawn', async () => {
    await pressExactButtons(page, 'PDF options', 'Export PDF', /^With your writing/);
    const file = storeFile(await readSentFile(page));
    const reader = new DocumentReader(fileStorage, (failure) => new PdfError(failure));
    const fixtures = { page: await context.newPage(), reader, fileStorage };
    await connectReaderPage(fixtures.page, reader);
    expect(await readPageColor(fixtures, file, 0, [0.75, 0.9])).toBe('black');
  });
});

test('finds Japanese text through the bundled resource archive', async ({ page, openScenario }) => {
  const pdfDocument = await PDFDocument.create();
  drawJapaneseText(pdfDocument.addPage(), pdfDocument);
  await openScenario('mid-term');
  await page.evaluate(
    (bytes) =>
      window.preview.services.share.receiveShare([
        {
          kind: 'file',
          fileName: 'Cells.pdf',
          mimeType: 'application/pdf',
          content: new Uint8Array(bytes),
        },
      ]),
    [...(await pdfDocument.save())],
  );

  await pressExactButtons(page, 'Open', 'Find in PDF');
  await page.getByPlaceholder('Find in PDF').fill('細胞');

  await page.getByText('1 of 1', { exact: true }).waitFor();
  await expect(getPdfCanvas(page)).toHaveAccessibleName(/細胞/);
});

test('reopens at the last page', async ({ page, openScenario }) => {
  await openScenario('mid-term,slides');
  await openSlides(page);
  await pressExactButtons(page, 'Pages', 'Page 6');
  await page.getByText('Page 6 of 14').waitFor();

  await pressExactButtons(page, 'Close PDF');
  await getEditor(page).getByText('14 pages').click();

  await expect(page.getByText('Page 6 of 14')).toBeVisible();
});

test('Find closes the page grid', async ({ page, openScenario }) => {
  await openScenario('mid-term,slides');
  await openSlides(page);

  await pressExactButtons(page, 'Pages', 'Find in PDF');

  await expect(getPdfCanvas(page)).toBeVisible();
});

test('adds the current page to the note as an image', async ({ page, openScenario }) => {
  await openScenario('mid-term,slides-with-ink');
  await openSlides(page);

  await pressExactButtons(page, 'PDF options', 'Add this page to the note', 'Close PDF');

  await expect(getEditor(page).locator('.attachment + .image img')).toBeVisible();
});

test.describe('on a landscape tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('the note follows the ink on the slides beside it', async ({ page, openScenario }) => {
    await openScenario('mid-term,plus,slides');
    await openSlides(page);
    await selectRadio(page, 'Pen');

    await dragOnPdf(page, '560,100 660,120', 720);

    await expect(getEditor(page).getByText('written on 1')).toBeVisible();
  });

  test('the text stays editable beside the drawing', async ({ page, openScenario }) => {
    await openScenario('week-no-notes,plus');
    await openNote(page, 'Microeconomics');
    await selectRadio(page, 'Both');
    await getDrawing(page).hover();

    await dragThrough(page, '100,100 300,100');
    await getEditor(page).pressSequentially('Typed');

    await expect(getDrawing(page)).toHaveAccessibleName('Drawing, 1 stroke');
    await expect(getEditor(page)).toHaveText('Typed');
  });
});
