import { expect } from '@playwright/test';

import { createNoteLink } from '@/domain/share-link/noteLink';

import { buildLinkedNote } from '../support/buildLinkedNote';
import { pressButtons } from '../support/pressButtons';
import { test as previewTest } from '../support/previewTest';
import { printToPdf } from '../support/printToPdf';
import { getPrintedHtml } from '../support/sharingSteps';

const NUMBERS = Array.from({ length: 40 }, (_, index) => String(1893 + index));
const SUM = NUMBERS.join(' + ');
/** Each is wider than the page and cannot wrap. */
const FRACTIONS = [0, 12, 24].map(
  (index) => `\\dfrac{${NUMBERS.slice(index, index + 16).join('+')}}{n}`,
);
const LONG_URL = `https://example.com/${NUMBERS.join('x')}`;

const test = previewTest.extend({
  printNote: ({ page, sharePageUrl }, provide) =>
    provide(async (markdown) => {
      await page.goto(createNoteLink(buildLinkedNote(markdown), sharePageUrl));
      await expect(page.locator('.math-source')).toHaveCount(0);
      await page.evaluate(() => document.fonts.ready);
      return printToPdf(page);
    }),
});

function buildTable(headings, ...rows) {
  return [headings, headings.map(() => '-'), ...rows].map((row) => `|${row.join('|')}|`).join('\n');
}

for (const [name, markdown] of [
  ['a long formula', `$$${SUM}\\tag{1}$$`],
  [
    'wide fractions in a list',
    `- One${FRACTIONS.map((latex) => `\n  - Mean $${latex}$`).join('')}`,
  ],
  ['a list with four-digit markers', NUMBERS.map((year) => `${year}. Case`).join('\n')],
  ['a fraction too wide to scale', `$$\\frac{${SUM}}{n}$$`],
  [
    'wide fractions in cells',
    buildTable(['Name', 'Value'], ...FRACTIONS.map((latex) => ['Mean', `$${latex}$`])),
  ],
  [
    'a wide table',
    buildTable(
      NUMBERS.map(() => 'Year'),
      NUMBERS,
    ),
  ],
  [
    'a column beside long cells',
    buildTable(['Year', 'Held'], ...NUMBERS.map((year) => [year, 'the offer stood '.repeat(10)])),
  ],
]) {
  test(`prints every number of ${name} whole`, async ({ printNote }) => {
    const sheets = await printNote(markdown);

    expect(sheets.join('\n').match(/\d+/g)).toEqual(expect.arrayContaining(NUMBERS));
  });
}

test('prints all of a long URL in any block', async ({ printNote }) => {
  const blocks = [
    `- [ ] ${LONG_URL}`,
    `\`\`\`\n${LONG_URL}\n\`\`\``,
    buildTable(['Year', 'Source'], ['1893', LONG_URL]),
  ];

  const [sheet] = await printNote(blocks.join('\n\n'));

  expect(sheet.replace(/\s/g, '').split(LONG_URL)).toHaveLength(blocks.length + 1);
});

test('leaves no header row alone at the end of a page', async ({ printNote }) => {
  const tallRow = ['1893', 'the offer stood '.repeat(120)];
  const table = buildTable(['Year', 'Held'], tallRow, ...Array(12).fill(['1932', 'duty']));

  const sheets = await printNote(`${'Line\n\n'.repeat(24)}${table}`);

  expect(sheets.find((sheet) => sheet.includes('Held'))).toContain('1893');
});

test('an exported PDF fits wide fractions without JavaScript', async ({
  page,
  openScenario,
  browser,
}) => {
  await openScenario('link-with-pictures');
  await pressButtons(page, ['Microeconomics note']);
  const note = page
    .frameLocator('iframe[title="Note editor"]')
    .locator('.note', { hasText: 'Seminar' });
  await note.evaluate(
    (element, text) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', text);
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
    },
    FRACTIONS.map((latex) => `$$${latex}$$`).join('\n\n'),
  );
  const printPage = await browser.newPage({ javaScriptEnabled: false });

  await pressButtons(page, [/^More$/, /^Share$/, /^PDF/]);
  await printPage.setContent(await getPrintedHtml(page));

  const sheets = await printToPdf(printPage);
  expect(sheets.join('\n').match(/\d+/g)).toEqual(expect.arrayContaining(NUMBERS));
  await printPage.close();
});
