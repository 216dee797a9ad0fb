import { expect } from './editorFixture';

/** Makes any note long enough to be virtualized. */
export const LONG_PARAGRAPH = 'Lorem ipsum. '.repeat(2500).trim();
export const SHORT_PARAGRAPHS = Array.from({ length: 299 }, (_, index) => `Paragraph ${index}.`);
export const PARAGRAPHS = [...SHORT_PARAGRAPHS, LONG_PARAGRAPH];

export function waitForFrames(page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

export async function scrollPage(page, top) {
  await page.evaluate((y) => window.scrollTo(0, y), top);
  await waitForFrames(page);
}

/** Opens `content` with the caret in the middle of the note. */
export async function openInMiddle(editor, content) {
  await editor.openDocument(content, { shouldFocus: false });
  await editor.note.evaluate((note) => {
    const paragraphs = note.querySelectorAll(':scope > p');
    const paragraph = paragraphs[Math.floor(paragraphs.length / 2)];
    note.focus();
    getSelection().collapse(paragraph, 1);
    document.dispatchEvent(new Event('selectionchange'));
    paragraph.scrollIntoView({ block: 'center' });
  });
  await expect(editor.note.locator('> :nth-child(3)')).toBeHidden();
}
