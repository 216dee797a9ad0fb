import * as fc from 'fast-check';

import { ATTACHMENT_NODE, expect, IMAGE_NODE, TABLE_MARKDOWN, test } from './editorFixture';
import {
  LONG_PARAGRAPH,
  openInMiddle,
  PARAGRAPHS,
  scrollPage,
  SHORT_PARAGRAPHS,
  waitForFrames,
} from './longNoteHelpers';

const EVERY_BLOCK_TYPE = [
  `## Heading\n\n${'Text that wraps. '.repeat(9)}\n\n- One\n  - Two\n\n> Quote\n\n1. First\n\n---`,
  TABLE_MARKDOWN,
  IMAGE_NODE,
  '- [ ] Read\n\n```\ncode\n```\n\n$$\n\\frac{a}{b}\n$$',
  ATTACHMENT_NODE,
  'Summary',
];
const MIXED_CONTENT = [...Array(8).fill(EVERY_BLOCK_TYPE).flat(), LONG_PARAGRAPH];

/** Returns the index and position of each block in the viewport, for each screenful of the note. */
async function readViewports({ page, note }) {
  const viewports = [];
  for (let top = await page.evaluate(() => document.body.scrollHeight); top > 0; top -= 700) {
    await scrollPage(page, top);
    const blocks = await note.evaluate(({ children }) =>
      [...children].flatMap((block, index) => {
        const { y, bottom } = block.getBoundingClientRect();
        const isShown = block.checkVisibility({ visibilityProperty: true });
        return isShown && bottom > 0 && y < innerHeight ? [{ index, y }] : [];
      }),
    );
    viewports.push(blocks);
  }
  return viewports;
}

test('renders the whole of a note that is only read', async ({ editor, page }) => {
  await editor.openDocument(PARAGRAPHS, { shouldFocus: false });

  await scrollPage(page, 3000);

  await expect(editor.note.locator('p:visible')).toHaveCount(300);
});

test('renders the whole of a short note while writing', async ({ editor, page }) => {
  await editor.openDocument(SHORT_PARAGRAPHS);

  await editor.typeText('a');
  await waitForFrames(page);

  await expect(editor.note.locator('p:visible')).toHaveCount(SHORT_PARAGRAPHS.length);
});

test('hides distant blocks once a note grows past 5,000 words', async ({ editor, page }) => {
  await editor.openDocument(SHORT_PARAGRAPHS);

  await page.keyboard.insertText(LONG_PARAGRAPH);

  await expect(page.getByText('Paragraph 2.')).toBeHidden();
});

test('renders every block once a note shrinks below 5,000 words', async ({ editor, page }) => {
  await openInMiddle(editor, PARAGRAPHS);
  await editor.selectText(LONG_PARAGRAPH);

  await editor.typeText('a');
  await waitForFrames(page);

  await expect(editor.note.locator('p:visible')).toHaveCount(PARAGRAPHS.length);
});

test('shows every block where it is without virtualization', async ({ editor, page }) => {
  await editor.openDocument(MIXED_CONTENT, { shouldFocus: false });
  await editor.answerResourceRequests();
  await page.evaluate(() => document.fonts.ready);
  const expectedViewports = await readViewports(editor);

  await editor.sendMessage({ type: 'focus' });
  await expect(editor.note.locator('> :nth-child(3)')).toBeHidden();

  expect(await readViewports(editor)).toEqual(expectedViewports);
});

test('types the same text as without virtualization', async ({ editor, page }) => {
  const keys = ['a', 'Enter', 'Backspace', 'Delete', 'ArrowUp', 'Shift+ArrowDown', 'Control+End'];
  const action = fc.oneof(fc.constantFrom(...keys), fc.constantFrom(...keys), fc.nat(8000));
  const actions = fc.sample(action, { seed: 20270109, numRuns: 90, unbiased: true });
  async function runActions({ isScreenReaderEnabled }) {
    await openInMiddle(editor, [IMAGE_NODE, ...MIXED_CONTENT, IMAGE_NODE]);
    await editor.sendMessage({ type: 'setScreenReader', isEnabled: isScreenReaderEnabled });
    for (const keyOrScrollTop of actions) {
      if (typeof keyOrScrollTop === 'string') await editor.pressKey(keyOrScrollTop);
      else await scrollPage(page, keyOrScrollTop);
      await waitForFrames(page);
    }
    return editor.getMarkdown();
  }
  const expectedMarkdown = await runActions({ isScreenReaderEnabled: true });

  expect(await runActions({ isScreenReaderEnabled: false })).toBe(expectedMarkdown);
});

test.describe('while writing in the middle of a long note', () => {
  test.beforeEach(({ editor }) => openInMiddle(editor, PARAGRAPHS));

  test('renders every block for a screen reader', async ({ editor }) => {
    await editor.sendMessage({ type: 'setScreenReader', isEnabled: true });

    await expect(editor.note.locator('p:visible')).toHaveCount(300);
  });

  test('renders every block in a revealed self-test', async ({ editor, page }) => {
    await editor.sendMessage({ type: 'setSelfTest', isEnabled: true });

    await page.getByRole('button', { name: 'Tap to check' }).click();

    await expect(editor.note.locator('p:visible')).toHaveCount(300);
  });

  test('renders every block of the next note', async ({ editor }) => {
    await editor.openDocument(PARAGRAPHS, { shouldFocus: false });

    await expect(editor.note.locator('p:visible')).toHaveCount(300);
  });

  test('scrolls to a match in a hidden block', async ({ editor, page }) => {
    await editor.sendMessage({ type: 'find', text: 'Paragraph 20.', offset: 0 });

    await expect(page.getByText('Paragraph 20.')).toBeInViewport();
  });

  test('keeps distant blocks hidden during Find', async ({ editor, page }) => {
    await editor.sendMessage({ type: 'find', text: 'Paragraph 20.', offset: 0 });

    expect(await page.getByText('Paragraph 250.').isHidden()).toBe(true);
  });

  test('scrolls to a hidden block of the outline', async ({ editor, page }) => {
    await editor.sendMessage({ type: 'revealBlock', blockIndex: 250 });

    await expect(page.getByText('Paragraph 255.')).toBeInViewport();
  });

  test('returns to the caret on typing after a scroll', async ({ editor, page }) => {
    await scrollPage(page, 0);

    await editor.typeText(' More');

    await expect(page.getByText('Paragraph 150. More')).toBeInViewport();
  });

  test('continues a composition after a scroll', async ({ editor, page }) => {
    await editor.composeText('ela');
    await scrollPage(page, 0);

    await page.keyboard.insertText('elastic');

    expect(await editor.getMarkdown()).toContain('Paragraph 150.elastic\n');
  });

  test('hides no more of the earlier text during a composition', async ({ editor, page }) => {
    await editor.composeText('ela');
    await waitForFrames(page);

    await expect(page.getByText('Paragraph 130.')).toBeVisible();
  });

  test('hides the blocks outside the viewport after a keystroke', async ({ editor, page }) => {
    await editor.typeText('a');

    await expect(page.getByText('Paragraph 130.')).toBeHidden();
  });

  test('renders more blocks when a touch may start a scroll', async ({ editor, page }) => {
    await editor.typeText('a');
    await waitForFrames(page);

    await editor.note.dispatchEvent('pointerdown');

    await expect(page.getByText('Paragraph 130.')).toBeVisible();
  });

  test('keeps every line that the browser inserts before the editor reads the change', async ({
    editor,
    page,
  }) => {
    const lines = Array.from({ length: 120 }, (_, index) => `Line ${index}`);

    await page.evaluate(
      (text) => document.execCommand('insertText', false, text),
      `\n${lines.join('\n')}`,
    );

    const markdownLines = (await editor.getMarkdown()).split(/\s*\n/);
    expect(markdownLines).toEqual(PARAGRAPHS.toSpliced(151, 0, ...lines));
  });

  test('gives the system’s Select All the whole text', async ({ page }) => {
    await page.evaluate(() => document.execCommand('selectAll'));

    await expect
      .poll(() => page.evaluate(() => getSelection().toString()))
      .toBe(PARAGRAPHS.join('\n\n'));
  });

  test('keeps the caret in view after a rotation', async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });

    await expect(page.getByText('Paragraph 150.')).toBeInViewport();
  });
});
