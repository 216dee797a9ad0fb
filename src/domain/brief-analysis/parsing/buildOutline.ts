import { type Block, BOLD_HEADING_LEVEL } from './block';

export interface OutlineNode extends Block {
  children: OutlineNode[];
}

/** Deeper items stay flat. */
const MAX_LIST_DEPTH = 4;
/** Right-aligned numbers and PDF positions shift an indent by this many spaces. */
const INDENT_TOLERANCE = 1;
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

function startsNewList(item: Block, { marker }: Block): boolean {
  // Markdown and Word's automatic numbering write every item as "1.".
  return FIRST_MARKER_PATTERN.test(marker?.text ?? '') && marker?.text !== item.marker?.text;
}

/** Returns the index after the last block that belongs to `item`, which is at `itemIndex`. */
function findItemEnd(blocks: readonly Block[], item: Block, itemIndex: number): number {
  let nestedEndIndex = itemIndex + 1;
  for (let index = itemIndex + 1; index < blocks.length; index += 1) {
    const block = blocks[index];
    if (!block) break;
    // Everything between two items of an ordered list belongs to the first.
    if (isSibling(item, block)) return startsNewList(item, block) ? nestedEndIndex : index;
    if (index === nestedEndIndex && isNested(item, block)) nestedEndIndex += 1;
    else if (!hasOrderedMarker(item)) break;
  }
  return nestedEndIndex;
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

/** Among inferred headings, "Question 1" belongs to the preceding "Part A". */
function getRank({ headingLevel, part }: Block): number {
  const isMinorPart = part && !MAJOR_PART_NOUNS.has(part.noun);
  return isMinorPart && headingLevel >= BOLD_HEADING_LEVEL ? headingLevel + 0.5 : headingLevel;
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
  for (const block of blocks) {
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
