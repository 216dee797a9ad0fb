import { convertInlineTokens } from './convertInlineTokens';
import { escapeText, formatDestination, getBacktickFence } from './escapeMarkdown';
import { tokenizeInlineMarkdown } from './tokenizeMarkdown';
import { collapseWhitespace } from '../../text/normalizeText';
import { isAllowedLink } from '../links';
import { getFontId, getHighlightColor, getLatex, getStringAttribute } from '../nodeAttributes';
import { type DocumentMark, type DocumentNode, MARK_TYPES, type MarkType } from '../noteDocument';

type Delimiters = Record<'bold' | 'italic' | 'strike' | 'math', readonly [string, string]>;

/** The usual syntax. Whether it is valid depends on the adjacent characters: `**a **b` is not. */
const SHORT_DELIMITERS: Delimiters = {
  bold: ['**', '**'],
  italic: ['*', '*'],
  strike: ['~~', '~~'],
  math: ['$', '$'],
};

const EXPLICIT_DELIMITERS: Delimiters = {
  bold: ['<strong>', '</strong>'],
  italic: ['<em>', '</em>'],
  strike: ['<del>', '</del>'],
  math: ['\\(', '\\)'],
};

/** Code such as "`a" or " a ", which needs a space between it and its backticks. */
const PADDED_CODE_PATTERN = /^`|`$|^ .*\S.* $/;

/** Consecutive nodes that have an equal mark of one type, or no mark of that type. */
interface MarkRun {
  mark: DocumentMark | undefined;
  nodes: DocumentNode[];
}

function splitIntoRuns(nodes: readonly DocumentNode[], markType: MarkType): MarkRun[] {
  const runs: MarkRun[] = [];
  for (const node of nodes) {
    const canHaveMark =
      node.type === 'text' || (node.type === 'inlineMath' && markType === 'highlight');
    const mark = canHaveMark ? node.marks?.find(({ type }) => type === markType) : undefined;
    const lastRun = runs.at(-1);
    if (lastRun && JSON.stringify(lastRun.mark) === JSON.stringify(mark)) lastRun.nodes.push(node);
    else runs.push({ mark, nodes: [node] });
  }
  return runs;
}

function serializeCode(nodes: readonly DocumentNode[]): string {
  const code = nodes.map(({ text }) => text).join('');
  const fence = getBacktickFence(code, 1);
  return PADDED_CODE_PATTERN.test(code) ? `${fence} ${code} ${fence}` : `${fence}${code}${fence}`;
}

function wrapRun({ mark, nodes }: MarkRun, content: string, delimiters: Delimiters): string {
  if (!mark) return content;
  switch (mark.type) {
    case 'code':
      return serializeCode(nodes);
    case 'link': {
      const href = getStringAttribute(mark, 'href') ?? '';
      return isAllowedLink(href) ? `[${content}](${formatDestination(href)})` : content;
    }
    case 'highlight':
      return `<mark data-color="${getHighlightColor(mark)}">${content}</mark>`;
    case 'font': {
      const fontId = getFontId(mark);
      return fontId ? `<span data-font="${fontId}">${content}</span>` : content;
    }
    default:
      return delimiters[mark.type].join(content);
  }
}

function serializeLeaf(node: DocumentNode, delimiters: Delimiters): string {
  if (node.type === 'hardBreak') return '\n';
  if (node.type === 'inlineMath') {
    const latex = collapseWhitespace(getLatex(node));
    return latex && delimiters.math.join(latex);
  }
  const isLinkLabel = node.marks?.some(({ type }) => type === 'link') ?? false;
  return escapeText(node.text ?? '', { isLinkLabel });
}

function serializeRuns(
  nodes: readonly DocumentNode[],
  markTypes: readonly MarkType[],
  delimiters: Delimiters,
): string {
  const [outerMarkType, ...innerMarkTypes] = markTypes;
  if (!outerMarkType) return nodes.map((node) => serializeLeaf(node, delimiters)).join('');
  return splitIntoRuns(nodes, outerMarkType)
    .map((run, index, runs) => {
      const markdown = wrapRun(
        run,
        serializeRuns(run.nodes, innerMarkTypes, delimiters),
        delimiters,
      );
      // "!" followed by a link would be read as an image.
      const needsEscape = markdown.endsWith('!') && runs[index + 1]?.mark?.type === 'link';
      return needsEscape ? `${markdown.slice(0, -1)}\\!` : markdown;
    })
    .join('');
}

function parseToJson(markdown: string): string {
  return JSON.stringify(convertInlineTokens(tokenizeInlineMarkdown(markdown)));
}

/** Uses the short delimiters if they parse correctly. Each hard break becomes a line feed. */
export function serializeInline(nodes: readonly DocumentNode[]): string {
  const markTypes = MARK_TYPES.filter((markType) =>
    nodes.some(({ marks }) => marks?.some(({ type }) => type === markType)),
  );
  const shortMarkdown = serializeRuns(nodes, markTypes, SHORT_DELIMITERS);
  const explicitMarkdown = serializeRuns(nodes, markTypes, EXPLICIT_DELIMITERS);
  const isEquivalent =
    shortMarkdown === explicitMarkdown ||
    parseToJson(shortMarkdown) === parseToJson(explicitMarkdown);
  return isEquivalent ? shortMarkdown : explicitMarkdown;
}
