import { type Block, BOLD_HEADING_LEVEL, PLAIN_HEADING_LEVEL } from './block';
import { listInstructions } from '../text/instructions';
import { listWords, removeParentheticals } from '../text/sentences';
import { TASK_LEAD_IN_PATTERN } from '../vocabulary/listCues';

export interface OutlineNode extends Block {
  children: OutlineNode[];
}

/** Deeper items stay flat. */
const MAX_LIST_DEPTH = 4;
/** Right-aligned numbers and PDF positions shift an indent by this many spaces. */
const INDENT_TOLERANCE = 1;
const MAX_ITEM_TITLE_WORD_COUNT = 4;
const MAJOR_PART_NOUNS = new Set(['Part', 'Section', 'Stage', 'Phase', 'Milestone', 'Component']);

export function hasOrderedMarker({ marker }: Block): boolean {
  return marker !== null && marker.style !== 'bullet';
}

function isSibling(item: Block, block: Block): boolean {
  return (
    block.marker?.style === item.marker?.style && block.indent <= item.indent + INDENT_TOLERANCE
  );
}

function isNested(item: Block, block: Block): boolean {
  if (block.indent > item.indent + INDENT_TOLERANCE) return true;
  const isAligned = block.indent >= item.indent - INDENT_TOLERANCE;
  return block.kind === 'item' && isAligned && hasOrderedMarker(item) && !isSibling(item, block);
}

/** "1.", "(a)" or "i)" */
const FIRST_MARKER_PATTERN = /^\(?[1ai]\W+$/i;

function startsNewList(item: Block, sibling: Block, blockBeforeSibling: Block): boolean {
  if (!FIRST_MARKER_PATTERN.test(sibling.marker?.text ?? '')) return false;
  if (sibling.marker?.text !== item.marker?.text) return true;
  // Markdown and Word's automatic numbering write every item as "1.".
  const { kind, text } = blockBeforeSibling;
  return kind === 'paragraph' && text.endsWith(':') && TASK_LEAD_IN_PATTERN.test(text);
}

function isSubquestion(item: Block, block: Block, previousBlock: Block): boolean {
  const hasOwnLeadIn = previousBlock.text.endsWith(':');
  return item.marker?.style === 'number' && block.marker?.style === 'letter' && !hasOwnLeadIn;
}

/** Returns the index after the last block that belongs to `item`, which is at `itemIndex`. */
function findItemEnd(blocks: readonly Block[], item: Block, itemIndex: number): number {
  let nestedEndIndex = itemIndex + 1;
  let previousBlock = item;
  for (let index = itemIndex + 1; index < blocks.length; index += 1) {
    const block = blocks[index];
    if (!block) break;
    // Everything between two items of an ordered list belongs to the first.
    if (isSibling(item, block)) {
      return startsNewList(item, block, previousBlock) ? nestedEndIndex : index;
    }
    const isBody = index === itemIndex + 1 && isTitleOnlyItem(item);
    if (index === nestedEndIndex && (isBody || isNested(item, block))) nestedEndIndex += 1;
    else if (!hasOrderedMarker(item)) break;
    // The last question's parts can follow a table or a formula.
    else if (isSubquestion(item, block, previousBlock)) nestedEndIndex = index + 1;
    previousBlock = block;
  }
  return nestedEndIndex;
}

/** True for "3. (10 marks)" and "3. **Method**", whose content is the next block. */
function isTitleOnlyItem(item: Block): boolean {
  const maxWordCount = item.label === null ? 0 : MAX_ITEM_TITLE_WORD_COUNT;
  return (
    hasOrderedMarker(item) && listWords(removeParentheticals(item.text)).length <= maxWordCount
  );
}

function nestItems(blocks: readonly Block[], depth = 0): OutlineNode[] {
  const nodes: OutlineNode[] = [];
  let nextIndex = 0;
  blocks.forEach((block, index) => {
    if (index < nextIndex) return;
    const canNest = block.kind === 'item' && depth < MAX_LIST_DEPTH;
    nextIndex = canNest ? findItemEnd(blocks, block, index) : index + 1;
    nodes.push({ ...block, children: nestItems(blocks.slice(index + 1, nextIndex), depth + 1) });
  });
  return nodes;
}

/** Headings inside an accounting or law question. */
const QUESTION_SUBHEADING_PATTERN = /^(?:required|notes?|hints?):?$/i;

/** Among headings that look alike, "Question 1" belongs to the preceding "Part A", and "3.1" to "3". */
function getRank({ headingLevel, part, marker, text }: Block): number {
  if (headingLevel < BOLD_HEADING_LEVEL) return headingLevel;
  if (QUESTION_SUBHEADING_PATTERN.test(text)) return PLAIN_HEADING_LEVEL + 1;
  const isMinorPart = part ? !MAJOR_PART_NOUNS.has(part.noun) : marker?.style === 'decimal';
  return isMinorPart ? headingLevel + 0.5 : headingLevel;
}

/** "Submit a report", "With your code, turn in a log" or "You must also sign the form" */
const CLOSING_PATTERN =
  /^(?:[^.]*, )?(?:submit|upload|hand in|turn in|write up)\b|^[^.]* must also /i;

/** After the last part, "Submit a report…" is about the whole work, although no heading says so. */
function isClosingParagraph({ kind, text }: Block): boolean {
  return kind === 'paragraph' && CLOSING_PATTERN.test(text);
}

/** Nests blocks under their headings and list items. */
export function buildOutline(blocks: readonly Block[]): OutlineNode[] {
  const roots: OutlineNode[] = [];
  let openHeadings: OutlineNode[] = [];
  let bodyBlocks: Block[] = [];
  const appendNode = (node: OutlineNode): void => {
    (openHeadings.at(-1)?.children ?? roots).push(node);
  };
  const flushBodyBlocks = (): void => {
    nestItems(bodyBlocks).forEach(appendNode);
    bodyBlocks = [];
  };
  const lastPartIndex = blocks.findLast(({ part }) => part !== null)?.index ?? Infinity;

  for (const block of blocks) {
    if (block.index > lastPartIndex && isClosingParagraph(block)) {
      flushBodyBlocks();
      openHeadings = openHeadings.filter(({ part }) => part === null);
    }
    if (block.kind !== 'heading') {
      bodyBlocks.push(block);
      continue;
    }
    flushBodyBlocks();
    const heading: OutlineNode = { ...block, children: [] };
    openHeadings = openHeadings.filter((openHeading) => getRank(openHeading) < getRank(block));
    appendNode(heading);
    openHeadings.push(heading);
  }
  flushBodyBlocks();
  return roots;
}

/** Returns `nodes` and their descendants in document order. */
export function flattenOutline(nodes: readonly OutlineNode[]): OutlineNode[] {
  return nodes.flatMap((node) => [node, ...flattenOutline(node.children)]);
}

export function containsInstruction(node: OutlineNode): boolean {
  return listInstructions(node.text).length > 0 || node.children.some(containsInstruction);
}
