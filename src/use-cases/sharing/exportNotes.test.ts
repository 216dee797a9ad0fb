import { strFromU8, unzipSync } from 'fflate';

import { weeks } from '@/database/schema/calendar';
import { createAssetNode } from '@/domain/notes/asset';
import { editNote } from '@dev/scenarios/editNote';
import { buildImage, buildStroke } from '@test/support/buildDrawingElements';
import { buildDocument, buildMath } from '@test/support/documentBuilders';
import {
  createNoteTestContext,
  EARLIER_ECONOMICS_KEY,
  ECONOMICS_KEY,
  importTestImage,
  saveNoteText,
} from '@test/support/noteFixtures';
import { connectFakeReaderPage } from '@test/support/pdfFixtures';

import { exportMarkdown } from './exportMarkdown';
import { exportPdf } from './exportPdf';
import { loadNoteExport } from './loadNoteExport';
import { saveDrawingElements } from '../note-storage/drawingStorage';
import { TaskAbortedError } from '../runInTimeSlices';

const MODULE_SCOPE = { moduleId: 'economics' };
const PDF_RESOURCES = {
  noteCss: '',
  loadFontFiles: async () => [],
  renderEmbeds: async (nodes) => ({
    fragments: nodes.map(({ attrs }) => `<i>${attrs.latex}</i>`),
    css: '',
  }),
};

let context;
beforeEach(async () => {
  context = await createNoteTestContext();
  await saveNoteText(context, ECONOMICS_KEY, 'Demand');
  await saveNoteText(context, EARLIER_ECONOMICS_KEY, 'Supply');
});

async function saveNoteWithImage() {
  const image = await importTestImage(context);
  await editNote(context, ECONOMICS_KEY, buildDocument(createAssetNode(image)));
  return image;
}

describe('exportMarkdown', () => {
  async function exportArchive(scope) {
    const { path } = await exportMarkdown(context, await loadNoteExport(context, scope));
    const entries = Object.entries(unzipSync(await context.services.fileStorage.readBytes(path)));
    return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
  }

  it('names the file after the module and week', async () => {
    const { path } = await exportMarkdown(context, await loadNoteExport(context, ECONOMICS_KEY));

    expect(path).toMatch(/\/ECON201 Week 4\.md$/);
  });

  it('dates the file name of a vacation note', async () => {
    await context.database.update(weeks).set({ isTeaching: false, label: 'Break' });

    const { path } = await exportMarkdown(context, await loadNoteExport(context, ECONOMICS_KEY));

    expect(path).toMatch(/\/ECON201 Break 2027-02-01\.md$/);
  });

  it('writes a note that has only text as one file', async () => {
    const { path } = await exportMarkdown(context, await loadNoteExport(context, ECONOMICS_KEY));

    expect(await context.services.fileStorage.readText(path)).toBe(
      '# Microeconomics · Week 4 · 1–7 Feb 2027\n\nDemand\n',
    );
  });

  it('archives an image at the path that the note links to', async () => {
    const image = await saveNoteWithImage();

    expect(await exportArchive(ECONOMICS_KEY)).toEqual({
      '2027-02-01 Week 4.md': `# Microeconomics · Week 4 · 1–7 Feb 2027\n\n![](${image.path})\n`,
      [image.path]: 'pixels',
    });
  });

  it('archives a drawing as an SVG file that the note links to', async () => {
    await saveDrawingElements(context, ECONOMICS_KEY, [buildStroke('stroke')]);

    expect(await exportArchive(ECONOMICS_KEY)).toEqual({
      '2027-02-01 Week 4.md': expect.stringContaining('![Pad](assets/pad-2027-02-01.svg)'),
      'assets/pad-2027-02-01.svg': expect.stringMatching(/^<svg .*<path .*<\/svg>$/),
    });
  });

  it('archives one file for each note of a module', async () => {
    expect(Object.keys(await exportArchive(MODULE_SCOPE))).toEqual([
      '2027-01-25 Week 3.md',
      '2027-02-01 Week 4.md',
    ]);
  });
});

describe.each([
  ['exportPdf', (noteExport, task) => exportPdf(context, noteExport, PDF_RESOURCES, task)],
  ['exportMarkdown', (noteExport, task) => exportMarkdown(context, noteExport, task)],
])('%s of handwritten notes', (_name, exportNotes) => {
  it('leaves no file when it is cancelled after the first note', async () => {
    await saveDrawingElements(context, ECONOMICS_KEY, [buildStroke('first')]);
    await saveDrawingElements(context, EARLIER_ECONOMICS_KEY, [buildStroke('second')]);
    const controller = new AbortController();
    const task = { signal: controller.signal, onProgress: () => controller.abort() };

    const result = exportNotes(await loadNoteExport(context, MODULE_SCOPE), task);

    await expect(result).rejects.toThrow(TaskAbortedError);
    expect(await context.services.fileStorage.listFiles('tmp')).toEqual([]);
  });
});

describe('exportPdf', () => {
  async function printNotes(scope) {
    const writePdf = jest.spyOn(context.services.printer, 'writePdf');
    await exportPdf(context, await loadNoteExport(context, scope), PDF_RESOURCES);
    const [html, , paperSize] = writePdf.mock.lastCall;
    return { html, paperSize };
  }

  it('prints a module’s notes in week order', async () => {
    expect((await printNotes(MODULE_SCOPE)).html).toMatch(/Week 3.*Supply.*Week 4.*Demand/);
  });

  it('heads a note with the dates of its week', async () => {
    expect((await printNotes(ECONOMICS_KEY)).html).toContain('Week 4 · 1–7 Feb 2027');
  });

  describe('with large images', () => {
    /** Each image encodes to one byte a pixel. */
    async function saveNoteWithImages(imageCount) {
      const image = createAssetNode(await importTestImage(context));
      await editNote(context, ECONOMICS_KEY, buildDocument(...Array(imageCount).fill(image)));
      context.services.imageProcessor.createDataUrl = async (_path, maxDimension) =>
        `data:image/png;base64,${'A'.repeat(maxDimension ** 2)}`;
    }

    it('scales images down to keep the HTML under 14 MB', async () => {
      await saveNoteWithImages(20);

      const { html } = await printNotes(ECONOMICS_KEY);

      expect(html.match(/src="data:image/g)).toHaveLength(20);
      expect(Buffer.byteLength(html)).toBeLessThan(14_000_000);
    });

    it('refuses images that do not fit at a legible size', async () => {
      await saveNoteWithImages(100);

      await expect(printNotes(ECONOMICS_KEY)).rejects.toMatchObject({
        userMessage: expect.stringContaining('too large for one PDF'),
      });
    });
  });

  it('prints the drawing after the text', async () => {
    await saveDrawingElements(context, ECONOMICS_KEY, [buildStroke('stroke')]);

    expect((await printNotes(ECONOMICS_KEY)).html).toMatch(
      /Demand.*<figure class="drawing"><svg .*<path /,
    );
  });

  it('inlines an image that only the drawing uses', async () => {
    const { id: assetId } = await importTestImage(context);
    await saveDrawingElements(context, ECONOMICS_KEY, [{ ...buildImage('picture'), assetId }]);

    expect((await printNotes(ECONOMICS_KEY)).html).toContain('href="data:image/');
  });

  it('inlines an image', async () => {
    await saveNoteWithImage();

    expect((await printNotes(ECONOMICS_KEY)).html).toContain('src="data:image/');
  });

  it('marks an image whose file is missing', async () => {
    await context.services.fileStorage.deleteFile((await saveNoteWithImage()).path);

    expect((await printNotes(ECONOMICS_KEY)).html).toContain('This picture is missing');
  });

  it('inserts each rendered formula in order', async () => {
    await editNote(
      context,
      ECONOMICS_KEY,
      buildDocument(buildMath('a', 'blockMath'), buildMath('b', 'blockMath')),
    );

    expect((await printNotes(ECONOMICS_KEY)).html).toMatch(/<i>a<\/i>.*<i>b<\/i>/);
  });

  it.each([
    ['GB', 'a4'],
    ['US', 'letter'],
    [null, 'a4'],
  ])('uses the paper of region %s', async (regionCode, expected) => {
    context.services.deviceSettings.regionCode = regionCode;

    expect((await printNotes(ECONOMICS_KEY)).paperSize).toBe(expected);
  });
});

describe('exportPdf of a drawing that exceeds the printer’s limit', () => {
  /** The style sheet leaves room for one page with an image in each batch. */
  const resources = { ...PDF_RESOURCES, noteCss: ' '.repeat(13_600_000) };
  let readerPage;

  beforeEach(async () => {
    readerPage = connectFakeReaderPage(context);
    const images = [0, 1000, 2000].map((y) =>
      buildImage(`at-${y}`, { x: 0, y, width: 99, height: 800 }),
    );
    await saveDrawingElements(context, ECONOMICS_KEY, images);
  });

  afterEach(() => context.pdfReader.cancelAllRequests());

  const exportNote = async () =>
    exportPdf(context, await loadNoteExport(context, ECONOMICS_KEY), resources);

  it('prints each page once, in order', async () => {
    await exportNote();

    const contents = context.services.printer.printedHtml.map((html) =>
      html.match(/Demand|viewBox="0 \d+/g),
    );
    expect(contents).toEqual([['Demand', 'viewBox="0 0'], ['viewBox="0 984'], ['viewBox="0 1984']]);
  });

  it('appends the later batches to the first', async () => {
    await exportNote();

    expect(readerPage.requests[0].appendedParts).toHaveLength(2);
  });

  it('archives batches that total over 100 MB', async () => {
    context.services.fileStorage.getFileSize = async () => 40_000_000;

    const { path } = await exportNote();

    expect(Object.keys(unzipSync(context.services.fileStorage.getBytes(path)))).toEqual([
      'ECON201 Week 4, part 1.pdf',
      'ECON201 Week 4, part 2.pdf',
      'ECON201 Week 4, part 3.pdf',
    ]);
  });
});
