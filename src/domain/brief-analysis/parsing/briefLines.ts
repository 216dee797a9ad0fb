import type { Block } from './block';
import { buildOutline, type OutlineNode } from './buildOutline';
import { isPolicyLabel } from './isPolicyLabel';
import { getMarkerNumber } from './listMarker';
import { splitSentences } from '../text/sentences';
import { hasLengthOrMarks } from '../text/sizes';

/** What the student can select: a heading, an item, a table row, or one sentence of a long block. */
export interface BriefLine extends Block {
  /** As displayed: "•", "2." or "(a)". */
  markerText: string | null;
  /** `text` with any later sentences that belong to it. They may state its marks. */
  fullText: string;
  listDepth: number;
  isPolicy: boolean;
  /** The line's sub-points. */
  children: BriefLine[];
}

type LineScope = Pick<BriefLine, 'listDepth' | 'isPolicy'>;

const MAX_UNSPLIT_LENGTH = 140;
/** "You will be able to:" or "It is assessed on your use of:", before outcomes or criteria. */
const POLICY_LEAD_IN_PATTERN = /\b(?:able to|outcomes|(?:assessed|graded|marked) on)\b.{0,40}:$/i;

function isPolicyNode({ index, kind, label, text, part }: OutlineNode): boolean {
  const isDocumentTitle = index === 0 && kind === 'heading';
  if (!part && text.length <= MAX_UNSPLIT_LENGTH && POLICY_LEAD_IN_PATTERN.test(text)) return true;
  if (label === null || isDocumentTitle) return false;
  if (part && part.noun !== 'Section') return false;
  return isPolicyLabel(label) && !hasLengthOrMarks(kind === 'heading' ? text : label);
}

function convertNode(node: OutlineNode, markerText: string | null, scope: LineScope): BriefLine[] {
  const isPolicy = scope.isPolicy || isPolicyNode(node);
  const childScope = { isPolicy, listDepth: scope.listDepth + (node.kind === 'item' ? 1 : 0) };
  const isWhole = node.kind === 'row' || node.text.length <= MAX_UNSPLIT_LENGTH;
  const [text = '', ...laterSentences] = isWhole ? [node.text] : splitSentences(node.text);
  const line = { ...node, ...scope, isPolicy, markerText, text, fullText: text, children: [] };
  const laterLines = laterSentences.map((sentence): BriefLine => ({
    ...line,
    ...childScope,
    kind: 'paragraph',
    text: sentence,
    fullText: sentence,
    label: null,
    part: null,
    marker: null,
    markerText: null,
    children: [],
  }));
  if (node.kind === 'paragraph' && node.label === null) return [line, ...laterLines];
  const children = [...laterLines, ...convertNodes(node.children, childScope)];
  return [{ ...line, fullText: node.text, children }];
}

function convertNodes(nodes: readonly OutlineNode[], scope: LineScope): BriefLine[] {
  const lines: BriefLine[] = [];
  let itemNumber = 0;
  for (const [index, node] of nodes.entries()) {
    const { kind, marker } = node;
    // Markdown and Word's automatic numbering write every item as "1.".
    itemNumber = getMarkerNumber(nodes[index - 1]?.marker ?? null) === 1 ? itemNumber + 1 : 1;
    const writtenText = marker?.style === 'bullet' ? '•' : (marker?.text.trim() ?? null);
    const markerText = getMarkerNumber(marker) === 1 ? `${itemNumber}.` : writtenText;

    const previousLine = lines.at(-1);
    const hasLeadIn =
      kind === 'item' && previousLine?.kind === 'paragraph' && previousLine.text.endsWith(':');
    const siblings = hasLeadIn ? previousLine.children : lines;
    const nodeScope = hasLeadIn ? { ...scope, isPolicy: previousLine.isPolicy } : scope;
    for (const line of convertNode(node, markerText, nodeScope)) siblings.push(line);
  }
  return lines;
}

/** Returns `lines` and their descendants in document order. */
export function flattenLines(lines: readonly BriefLine[]): BriefLine[] {
  return lines.flatMap((line) => [line, ...flattenLines(line.children)]);
}

/** Returns the top-level lines. Each line's `index` is its position in `flattenLines` of the result. */
export function buildLineTree(blocks: readonly Block[]): BriefLine[] {
  const rootLines = convertNodes(buildOutline(blocks), { listDepth: 0, isPolicy: false });
  for (const [index, line] of flattenLines(rootLines).entries()) line.index = index;
  return rootLines;
}
