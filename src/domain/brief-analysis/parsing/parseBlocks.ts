import { type Block, BOLD_HEADING_LEVEL, PLAIN_HEADING_LEVEL } from './block';
import { listVisibleLines, removeEmphasis } from './cleanMarkup';
import { joinWrappedLines } from './joinWrappedLines';
import { getMarkerNumber, parseListMarker } from './listMarker';
import { parsePartLabel } from './partLabel';
import { type Computation, mapInSteps } from '../../computation';
import { collapseWhitespace } from '../../text/normalizeText';
import { CELL_SEPARATOR, removeParentheticals, trimPunctuation } from '../text/sentences';

const MAX_LABEL_WORD_COUNT = 14;
const MAX_PLAIN_LABEL_WORD_COUNT = 6;

const MARKDOWN_HEADING_PATTERN = /^(#{1,6})\s*/;
const BOLD_START_PATTERN = /^\*\*/;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\d]/u;
/** "**Method:** describe…" or "*Method*." */
const EMPHASIZED_LABEL_PATTERN = /^\*{1,3}([^*]{2,160})\*/;
/** "Method (approx. 500 words): describe…" or "Method – describe…" */
const PLAIN_LABEL_PATTERN = /^([^:.?!]{2,80}?(?: \([^():]{1,40}\))?)(?:(?<! ):(?: |$)| [–—-] )/;
/** Starts with a capital and does not end as a sentence does. */
const TITLE_PATTERN = /^\p{Lu}[^=]*[^.,;?!=]$/u;
/** Words that make a short line a sentence or a lead-in, not a name. */
const CLAUSE_PATTERN = /\b(?:should|must|will|following|are|is)\b/;

function countWords(text: string): number {
  return removeParentheticals(text).split(' ').length;
}

function findLabel(content: string, text: string): string | null {
  const emphasizedLabel = collapseWhitespace(EMPHASIZED_LABEL_PATTERN.exec(content)?.[1] ?? '');
  if (emphasizedLabel && countWords(emphasizedLabel) <= MAX_LABEL_WORD_COUNT) {
    return trimPunctuation(emphasizedLabel);
  }
  const plainLabel = PLAIN_LABEL_PATTERN.exec(text)?.[1];
  if (!plainLabel || CLAUSE_PATTERN.test(plainLabel)) return null;
  return countWords(plainLabel) <= MAX_PLAIN_LABEL_WORD_COUNT ? plainLabel : null;
}

/** Most Word files and all PDFs mark headings only by weight or length. Returns 0 for body text. */
function inferHeadingLevel(content: string, { text, label, part }: Block): number {
  const isBold = content.startsWith('**');
  if (part) return isBold ? BOLD_HEADING_LEVEL : PLAIN_HEADING_LEVEL;
  const isOnlyLabel =
    label !== null && trimPunctuation(removeParentheticals(text.slice(label.length))) === '';
  if (isBold && isOnlyLabel) {
    const isSentence = text.endsWith('.') && countWords(text) > 3;
    const isParenthetical = removeParentheticals(text) === '';
    return isSentence || isParenthetical ? 0 : BOLD_HEADING_LEVEL;
  }
  if (label !== null && !isOnlyLabel) return 0;
  const isShort = countWords(text) <= MAX_PLAIN_LABEL_WORD_COUNT;
  const isName =
    TITLE_PATTERN.test(removeParentheticals(text)) &&
    !text.endsWith('.') &&
    !CLAUSE_PATTERN.test(text);
  return isShort && isName ? PLAIN_HEADING_LEVEL : 0;
}

const COLUMN_GAP_PATTERN = /\t|(?<=\S) {4,}/;

/** A table is written with pipes in Markdown, and with tabs or spaces when pasted. */
function splitCells(content: string): string[] {
  return content
    .split(content.startsWith('|') ? '|' : COLUMN_GAP_PATTERN)
    .map((cell) => collapseWhitespace(removeEmphasis(cell)))
    .filter((cell) => cell !== '');
}

function parseBlock(line: string, index: number): Block {
  const trimmedLine = line.trimStart();
  const markdownLevel = MARKDOWN_HEADING_PATTERN.exec(trimmedLine)?.[1]?.length ?? 0;
  const markedContent = trimmedLine.replace(MARKDOWN_HEADING_PATTERN, '');
  const marker = parseListMarker(markedContent.replace(BOLD_START_PATTERN, ''));
  const content = marker ? markedContent.replace(marker.text, '') : markedContent;
  const cells = splitCells(content);
  const text = cells.join(CELL_SEPARATOR);
  const block: Block = {
    kind: 'paragraph',
    index,
    text,
    label: findLabel(content, text),
    part: parsePartLabel(text),
    marker,
    indent: line.slice(0, -trimmedLine.length).replaceAll('\t', '    ').length,
    headingLevel: 0,
  };

  if (markdownLevel === 0 && marker) {
    // "3. **Tasks**" is a numbered heading.
    const isHeading =
      marker.style !== 'bullet' &&
      TITLE_PATTERN.test(text) &&
      !block.part &&
      inferHeadingLevel(content, block) === BOLD_HEADING_LEVEL;
    if (!isHeading) return { ...block, kind: 'item' };
  }
  if (markdownLevel === 0 && cells.length > 1) {
    return { ...block, kind: 'row', label: trimPunctuation(cells[0] ?? '') };
  }
  const headingLevel = markdownLevel || inferHeadingLevel(content, block);
  if (headingLevel === 0) return block;
  return { ...block, kind: 'heading', label: trimPunctuation(text), headingLevel };
}

/** A short line between items 4 and 5 is a figure's label or a table's cell, not a heading. */
function removeHeadingsInsideLists(blocks: readonly Block[]): Block[] {
  const items = blocks.filter(({ marker }) => marker?.style === 'number');
  const enclosedBlocks = new Set(
    items.flatMap((item, index) => {
      const nextItem = items[index + 1];
      const nextNumber = (getMarkerNumber(item.marker) ?? 0) + 1;
      const isContinued = nextItem && getMarkerNumber(nextItem.marker) === nextNumber;
      // "2. Tasks" is itself a title, and may have headings below it.
      const isTitle =
        item.kind === 'heading' || countWords(item.text) <= MAX_PLAIN_LABEL_WORD_COUNT;
      return isContinued && !isTitle ? blocks.slice(item.index, nextItem.index) : [];
    }),
  );
  return blocks.map((block) =>
    block.headingLevel >= BOLD_HEADING_LEVEL && !block.part && enclosedBlocks.has(block)
      ? { ...block, kind: 'paragraph', label: null, headingLevel: 0 }
      : block,
  );
}

/** Parses Markdown, extracted text or pasted plain text. */
export function* parseBlocks(text: string): Computation<Block[]> {
  const lines = joinWrappedLines(yield* listVisibleLines(text)).filter((line) =>
    LETTER_OR_DIGIT_PATTERN.test(line),
  );
  const blocks = yield* mapInSteps([...lines.entries()], ([index, line]) =>
    parseBlock(line, index),
  );
  return removeHeadingsInsideLists(blocks);
}
