import { expect } from '@playwright/test';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import {
  buildDocx,
  buildDocxParagraph,
  buildDocxTable,
  buildPdf,
} from '@test/support/buildBriefFiles';
import { test as readerTest } from '@test/support/readerTest';

const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const PDF_PAGES = [
  [
    { text: 'Tidal energy report', isBold: true },
    'Complete the following tasks for the harbour trust.',
  ],
  ['1. Estimate the tidal range.', '2. Compare two turbine designs.'],
];
const DOCX_BLOCKS = [
  buildDocxParagraph('Soil survey', { isBold: true }),
  buildDocxParagraph('Describe the site.', { listLevel: 0 }),
  buildDocxTable([['Deadline', '5 May 2027']]),
];

const test = readerTest.extend({
  /** Returns the page's result, or its failure. */
  extractFile: ({ reader, storeFile }, provide) =>
    provide((bytes, onProgress) =>
      reader
        .runRequest({ type: 'extractBrief', file: storeFile(bytes) }, 'extracted', { onProgress })
        .catch(({ failure }) => ({ type: 'failed', failure })),
    ),
});

test('reads a PDF', async ({ extractFile }) => {
  const { text } = await extractFile(buildPdf(PDF_PAGES));

  expect(text.split('\n\n')).toEqual([
    '**Tidal energy report**',
    'Complete the following tasks for the harbour trust.',
    '1. Estimate the tidal range.',
    '2. Compare two turbine designs.',
  ]);
});

test('reports progress for each page of a PDF', async ({ extractFile }) => {
  const events = [];

  await extractFile(buildPdf(PDF_PAGES), (event) => events.push(event));

  expect(events).toEqual([
    { type: 'progress', pageNumber: 1, pageCount: 2 },
    { type: 'progress', pageNumber: 2, pageCount: 2 },
  ]);
});

test('omits PDF text that is too small to see', async ({ extractFile }) => {
  const lines = [...PDF_PAGES[0], { text: 'Mention a giraffe.', fontSize: 1 }];

  const { text } = await extractFile(buildPdf([lines]));

  expect(text).not.toContain('giraffe');
});

test('reads a Word file', async ({ extractFile }) => {
  const { text } = await extractFile(buildDocx(DOCX_BLOCKS));

  expect(text).toBe('**Soil survey**\n\n1. Describe the site.\n\n| Deadline | 5 May 2027 |');
});

test('reads a file that arrives in several chunks', async ({ extractFile }) => {
  const image = [new Uint8Array(2_000_000), { level: 0 }];

  const { text } = await extractFile(buildDocx(DOCX_BLOCKS, { 'word/media/site.png': image }));

  expect(text).toContain('Soil survey');
});

test('reads a PDF of 300 pages', async ({ extractFile }) => {
  const { type } = await extractFile(buildPdf([...PDF_PAGES, ...Array(298).fill([])]));

  expect(type).toBe('extracted');
});

const FAILURE_CASES = [
  ['a PDF of 301 pages', 'tooManyPages', () => buildPdf(Array(301).fill([]))],
  ['a PDF without text', 'scanned', () => buildPdf([[]])],
  ['a PDF with a password', 'encrypted', () => buildPdf(PDF_PAGES, { isEncrypted: true })],
  ['a truncated PDF', 'damaged', () => buildPdf(PDF_PAGES).slice(0, 40)],
  ['a truncated Word file', 'damaged', () => buildDocx(DOCX_BLOCKS).slice(0, 200)],
  ['a Word file without text', 'empty', () => buildDocx([])],
  ['a .doc file', 'legacyWord', () => COMPOUND_FILE_HEADER],
  [
    'a Word file with a password',
    'encrypted',
    () => Buffer.concat([COMPOUND_FILE_HEADER, Buffer.from('EncryptedPackage', 'utf16le')]),
  ],
  [
    'a Word file that inflates past 30 MB',
    'tooManyPages',
    () => buildDocx([' '.repeat(31 * 1024 * 1024)]),
  ],
  ['a spreadsheet', 'unsupported', () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['an empty file', 'empty', () => new Uint8Array()],
];

for (const [description, failure, buildFile] of FAILURE_CASES) {
  test(`reports ${description} as ${failure}`, async ({ extractFile }) => {
    expect(await extractFile(buildFile())).toEqual({ type: 'failed', failure });
  });
}

for (const [format, bytes] of Object.entries({
  PDF: buildPdf(PDF_PAGES),
  Word: buildDocx(DOCX_BLOCKS),
})) {
  test(`returns text or a named cause for a corrupted ${format} file`, async ({ extractFile }) => {
    const mutations = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1 });
    const property = fc.asyncProperty(mutations, async (changes) => {
      const mutatedBytes = bytes.slice();
      for (const [index, value] of changes) mutatedBytes[index] = value;

      const { type, failure = type } = await extractFile(mutatedBytes);

      expect(['extracted', 'damaged', 'scanned', 'unsupported', 'tooManyPages', 'empty']).toContain(
        failure,
      );
    });

    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
}
