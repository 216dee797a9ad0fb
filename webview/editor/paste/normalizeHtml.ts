import { MAX_HEADING_LEVEL } from '@/domain/document/nodeAttributes';

import { createInertElement, renameElement, selectElements } from './htmlElements';
import { normalizeImages, type PastedImage } from './normalizeImages';
import { normalizeLists } from './normalizeLists';
import { normalizeMath } from './normalizeMath';
import { normalizeTables } from './normalizeTables';
import { normalizeTextStyles } from './normalizeTextStyles';

/** Controls and metadata that a selection includes, such as a chat's "Copy" buttons. */
const NON_CONTENT_SELECTOR =
  'script, style, template, noscript, iframe, svg, button, select, textarea, [hidden], img[aria-roledescription="checkbox"], br.Apple-interchange-newline';

function normalizeHeadings(body: HTMLElement): void {
  selectElements(body, 'h4, h5, h6').forEach((heading) => renameElement(heading, 'h3'));
  selectElements(body, 'p.MsoTitle').forEach((title) => renameElement(title, 'h1'));
  for (const heading of selectElements(body, 'p[role="heading"], div[role="heading"]')) {
    const level = Number.parseInt(heading.getAttribute('aria-level') ?? '', 10) || 1;
    renameElement(heading, `h${Math.min(Math.abs(level), MAX_HEADING_LEVEL)}`);
  }
}

/** Chat apps put a title bar and syntax coloring inside `<pre>`. */
function normalizeCodeBlocks(body: HTMLElement): void {
  for (const block of selectElements(body, 'pre')) {
    const [firstCode, secondCode] = selectElements(block, 'code:not(code code)');
    const hasOwnText = [...block.childNodes].some(
      (node) => node instanceof Text && node.data.trim() !== '',
    );
    const source = firstCode && !secondCode && !hasOwnText ? firstCode : block;
    selectElements(source, 'br').forEach((lineBreak) => lineBreak.replaceWith('\n'));
    const code = createInertElement(block, 'code', { class: source.className });
    code.textContent = source.textContent.trimEnd();
    block.replaceChildren(code);
  }
}

/** Word processors space paragraphs with blank lines, and a note's paragraphs have margins. */
function removeBlankLines(body: HTMLElement): void {
  const candidates = selectElements(body, 'p[class^="Mso"], b[id^="docs-internal-guid"] > br');
  for (const element of candidates) {
    const isBlank = element.textContent.trim() === '' && !element.querySelector('img');
    if (isBlank && !element.closest('td, th')) element.remove();
  }
}

/** Browsers copy a space next to formatted text as a no-break space, which would not wrap. */
function restoreSpaces(body: HTMLElement): void {
  for (const span of selectElements(body, 'span')) {
    if (span.childElementCount === 0 && span.textContent === '\u00a0') span.textContent = ' ';
  }
}

/**
 * Rewrites the HTML of other apps, in place, into the markup that the schema parses. Returns the
 * images that it replaced with placeholders.
 */
export function normalizeHtml(body: HTMLElement, firstPlaceholderNumber: number): PastedImage[] {
  selectElements(body, NON_CONTENT_SELECTOR).forEach((element) => element.remove());
  removeBlankLines(body);
  restoreSpaces(body);
  normalizeCodeBlocks(body);
  normalizeMath(body);
  const images = normalizeImages(body, firstPlaceholderNumber);
  normalizeHeadings(body);
  normalizeLists(body);
  normalizeTables(body);
  normalizeTextStyles(body);
  return images;
}
