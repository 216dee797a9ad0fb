import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import { expect } from '@playwright/test';

import { createStrokeContent } from '@/domain/drawing/drawingElement';

import { buildPdf } from '../support/buildBriefFiles';
import { parsePoints } from '../support/buildDrawingElements';
import { drawJapaneseText } from '../support/drawJapaneseText';
import { test as readerTest } from '../support/readerTest';
import { measureLayout, readPageColor, readSpecColor } from '../support/readPdfPixel';

const RED_PEN = { tool: 'pen', color: 'red', size: 6 };
const YELLOW_HIGHLIGHTER = { tool: 'highlighter', color: 'yellow', size: 14 };
// A square first page is at (8, 6) and 496 page units wide. This crosses (0.25, 0.1) of it.
const PAGE_POINTS = parsePoints('122,55.6 142,55.6');
const STROKE_ON_PAGE = createStrokeContent(RED_PEN, PAGE_POINTS);
const HIGHLIGHT_ON_PAGE = createStrokeContent(YELLOW_HIGHLIGHTER, PAGE_POINTS);
const STROKE_IN_MARGIN = createStrokeContent(RED_PEN, parsePoints('630,254 650,254'));

const test = readerTest.extend({
  pdf: async ({ page, reader, fileStorage, storeFile }, provide) => {
    const fixtures = { page, reader, fileStorage };
    await provide({
      readColor: (file, point, pageIndex = 0) => readPageColor(fixtures, file, pageIndex, point),
      readSpecColor: (...parameters) => readSpecColor(fixtures, ...parameters),
      measurePages: async (file) =>
        (await reader.runRequest({ type: 'measurePages', file }, 'measured')).pageSizes,
      readTexts: async (file, endIndex = 1) =>
        (
          await reader.runRequest(
            { type: 'readPageTexts', file, startIndex: 0, endIndex },
            'pageTexts',
          )
        ).texts,
      async exportInk(file, stroke, appendedFiles = []) {
        const [part, ...appendedParts] = [file, ...appendedFiles].map((partFile) => ({
          file: partFile,
          inkFile: storeFile(JSON.stringify([stroke])),
        }));
        const outputPath = fileStorage.createTemporaryPath('output.pdf');
        await reader.runRequest({ type: 'writePdf', ...part, appendedParts }, 'written', {
          outputPath,
        });
        return storeFile(fileStorage.getBytes(outputPath));
      },
      /** Its page is cropped to the 400-point square at (100, 200). */
      async createFile(editPage) {
        const pdfDocument = await PDFDocument.create();
        const pdfPage = pdfDocument.addPage([800, 900]);
        pdfPage.setCropBox(100, 200, 400, 400);
        await editPage?.(pdfPage, pdfDocument);
        return storeFile(await pdfDocument.save());
      },
    });
  },
});

const drawTitle = (page) => page.drawText('Price elasticity', { x: 150, y: 400, size: 20 });
const fillWithBlack = (page) => page.drawRectangle({ width: 800, height: 900 });

function restrictEditing(page, pdfDocument) {
  drawTitle(page);
  pdfDocument.encrypt({ ownerPassword: 'secret' });
}

test.describe('reading', () => {
  test('measures each page after its rotation and crop', async ({ pdf }) => {
    const file = await pdf.createFile((_page, pdfDocument) =>
      pdfDocument.addPage([600, 800]).setRotation(degrees(90)),
    );

    expect(await pdf.measurePages(file)).toEqual([
      { width: 400, height: 400 },
      { width: 800, height: 600 },
    ]);
  });

  test('renders a part of a page in its position', async ({ pdf, reader }) => {
    const file = await pdf.createFile((page) =>
      page.drawRectangle({ x: 299, y: 399, width: 2, height: 2 }),
    );
    const [page] = await measureLayout(reader, file);
    const spec = { page, rect: { x: 246, y: 224, width: 40, height: 40 }, resolution: 12 };

    expect(await pdf.readSpecColor(file, spec, [0.25, 0.75])).toBe('black');
  });

  test('reads only the bytes that a page needs', async ({ pdf, fileStorage }) => {
    const file = await pdf.createFile((_page, { context }) =>
      context.register(context.stream(new Uint8Array(5_000_000))),
    );
    const readBytes = fileStorage.readBytes.bind(fileStorage);
    let readByteCount = 0;
    fileStorage.readBytes = (path, range) => {
      readByteCount += range?.byteCount ?? 0;
      return readBytes(path, range);
    };

    await pdf.readColor(file, [0.5, 0.5]);

    expect(readByteCount).toBeLessThan(50_000);
  });

  test('reads Japanese text through a bundled CMap', async ({ pdf }) => {
    const file = await pdf.createFile(drawJapaneseText);

    expect(await pdf.readTexts(file)).toEqual(['細胞']);
  });

  test('locates a word in page units', async ({ pdf, reader }) => {
    const file = await pdf.createFile(drawTitle);
    const [page] = await measureLayout(reader, file);
    const request = { type: 'locateText', file, page, ranges: [{ start: 6, end: 16 }] };

    const {
      rectsByRange: [[{ x, y, width }]],
    } = await reader.runRequest(request, 'located');

    expect([x, y, width]).toEqual([133, 231, 95].map((length) => expect.closeTo(length, -1)));
  });

  test('runs no script of a PDF', async ({ pdf, page }) => {
    const file = await pdf.createFile((_page, pdfDocument) =>
      pdfDocument.addJavaScript('main', 'globalThis.hasScriptRun = true'),
    );

    await pdf.readColor(file, [0.5, 0.5]);

    expect(await page.evaluate(() => globalThis.hasScriptRun)).toBeUndefined();
  });

  for (const [description, failure, content] of [
    ['a PDF with a password', 'encrypted', buildPdf([[]], { isEncrypted: true })],
    ['a truncated PDF', 'damaged', buildPdf([[]]).slice(0, 40)],
    ['a PDF of 1,001 pages', 'tooManyPages', buildPdf(Array(1001).fill([]))],
  ]) {
    test(`reports ${description} as ${failure}`, async ({ pdf, storeFile }) => {
      await expect(pdf.measurePages(storeFile(content))).rejects.toMatchObject({ failure });
    });
  }
});

test.describe('export', () => {
  for (const rotation of [0, 90, 180, 270]) {
    test(`keeps ink in position on a cropped page rotated by ${rotation}°`, async ({ pdf }) => {
      const file = await pdf.createFile((page) => page.setRotation(degrees(rotation)));

      const output = await pdf.exportInk(file, STROKE_ON_PAGE);

      expect(await pdf.readColor(output, [0.25, 0.1])).toBe('red');
    });
  }

  test('keeps black content black under the highlighter', async ({ pdf }) => {
    const file = await pdf.createFile(fillWithBlack);

    const output = await pdf.exportInk(file, HIGHLIGHT_ON_PAGE);

    expect(await pdf.readColor(output, [0.25, 0.1])).toBe('black');
  });

  test('adds the margin only to a page that uses it', async ({ pdf }) => {
    const file = await pdf.createFile((page, pdfDocument) => {
      page.setRotation(degrees(90));
      pdfDocument.addPage([400, 400]);
    });

    const output = await pdf.exportInk(file, STROKE_IN_MARGIN);

    expect(await pdf.measurePages(output)).toEqual([
      { width: expect.closeTo(567.74), height: 400 },
      { width: 400, height: 400 },
    ]);
  });

  test('keeps cropped content out of the margin', async ({ pdf }) => {
    const file = await pdf.createFile(fillWithBlack);

    const output = await pdf.exportInk(file, STROKE_IN_MARGIN);

    expect(await pdf.readColor(output, [0.9, 0.1])).toBe('white');
  });

  test('keeps the text of a PDF that restricts editing', async ({ pdf }) => {
    const output = await pdf.exportInk(await pdf.createFile(restrictEditing), STROKE_ON_PAGE);

    expect(await pdf.readTexts(output)).toEqual(['Price elasticity']);
  });

  test('adds ink to a PDF that restricts editing', async ({ pdf }) => {
    const output = await pdf.exportInk(await pdf.createFile(restrictEditing), STROKE_ON_PAGE);

    expect(await pdf.readColor(output, [0.25, 0.1])).toBe('red');
  });

  test('appends another PDF with its ink', async ({ pdf }) => {
    const output = await pdf.exportInk(await pdf.createFile(), STROKE_ON_PAGE, [
      await pdf.createFile(drawTitle),
    ]);

    expect(await pdf.readColor(output, [0.25, 0.1], 1)).toBe('red');
  });
});
