import type { Token } from 'markdown-it';

import { InlineBuilder } from './InlineBuilder';
import { parseInlineTag } from './inlineHtml';
import { formatImageLabel } from './linkDestinations';
import { getPlainText } from '../documentText';
import { isAllowedLink } from '../links';
import type { DocumentMark, DocumentNode } from '../noteDocument';

const MARKS_BY_TOKEN_TAG = new Map<string, DocumentMark>([
  ['strong', { type: 'bold' }],
  ['em', { type: 'italic' }],
  ['s', { type: 'strike' }],
  ['mark', { type: 'highlight', attrs: { color: 'yellow' } }],
]);

interface OpenLink {
  token: Token;
  mark: DocumentMark | null;
  /** The index of the first node that can hold the label, which may merge into the node before it. */
  startIndex: number;
}

function createLinkMark(token: Token, attributeName: string): DocumentMark | null {
  const href = String(token.attrGet(attributeName) ?? '');
  return isAllowedLink(href) ? { type: 'link', attrs: { href } } : null;
}

/** A reference link's title stays in its definition. */
function addTitle(builder: InlineBuilder, token: Token): void {
  const title = token.attrGet('title');
  if (title && !token.meta?.label) builder.addText(` (${title})`);
}

function openLink(builder: InlineBuilder, token: Token): OpenLink {
  const mark = createLinkMark(token, 'href');
  if (mark) builder.openMark(mark);
  return { token, mark, startIndex: Math.max(builder.nodes.length - 1, 0) };
}

/** Adds the destination as text if no mark holds it, as for a local file or a label that is code. */
function closeLink(builder: InlineBuilder, { token, mark, startIndex }: OpenLink): void {
  builder.closeMark('link');
  const href = String(token.attrGet('href'));
  const isLinked = builder.nodes
    .slice(startIndex)
    .some(({ marks }) => marks?.some(({ attrs }) => attrs?.href === href));
  if (href && !href.startsWith('#') && !isLinked) {
    builder.addText(' (');
    builder.addText(href, mark ? [mark] : undefined);
    builder.addText(')');
  }
  addTitle(builder, token);
}

/** A note loads nothing from the network, so a remote image becomes a link to it. */
function addImage(builder: InlineBuilder, token: Token): void {
  const alt = getPlainText({
    type: 'paragraph',
    content: convertInlineTokens(token.children ?? []),
  });
  const link = createLinkMark(token, 'src');
  if (link) builder.addText(alt || 'Picture', [link]);
  else builder.addText(formatImageLabel(alt));
  addTitle(builder, token);
}

function addHtml(
  builder: InlineBuilder,
  html: string,
  occursLater: (html: string) => boolean,
): void {
  const tag = parseInlineTag(html, occursLater);
  switch (tag?.type) {
    case 'openMark':
      builder.openMark(tag.mark);
      break;
    case 'closeMark':
      if (!builder.closeMark(tag.markType)) builder.addText(html);
      break;
    case 'openScript':
      builder.scriptTag = tag.scriptTag;
      break;
    case 'closeScript':
      if (builder.scriptTag) builder.scriptTag = null;
      else builder.addText(html);
      break;
    case 'lineBreak':
      builder.nodes.push({ type: 'hardBreak' });
      break;
    case 'emptyComment':
      break;
    default:
      builder.addText(html);
  }
}

function addLeaf(builder: InlineBuilder, token: Token): void {
  switch (token.type) {
    case 'code_inline':
      builder.addText(token.content, [{ type: 'code' }]);
      break;
    case 'softbreak':
    case 'hardbreak':
      builder.nodes.push({ type: 'hardBreak' });
      break;
    case 'math_inline':
      builder.addMath(token.content);
      break;
    case 'image':
      addImage(builder, token);
      break;
    default:
      builder.addText(token.content);
  }
}

/** Returns the nodes between the tokens that satisfy `isBoundary`. Marks continue across those. */
export function convertInlineSegments(
  tokens: readonly Token[],
  isBoundary: (token: Token) => boolean,
): DocumentNode[][] {
  const segments: DocumentNode[][] = [];
  const builder = new InlineBuilder();
  const lastHtmlIndexes = new Map<string, number>();
  tokens.forEach(({ type, content }, index) => {
    if (type === 'html_inline') lastHtmlIndexes.set(content.toLowerCase(), index);
  });

  let link: OpenLink | undefined;
  tokens.forEach((token, index) => {
    const mark = MARKS_BY_TOKEN_TAG.get(token.tag);
    if (isBoundary(token)) segments.push(builder.nodes.splice(0));
    else if (mark && token.nesting > 0) builder.openMark(mark);
    else if (mark) builder.closeMark(mark.type);
    else if (token.type === 'link_open') link = openLink(builder, token);
    else if (token.type === 'link_close' && link) closeLink(builder, link);
    else if (token.type === 'html_inline') {
      addHtml(builder, token.content, (html) => (lastHtmlIndexes.get(html) ?? 0) > index);
    } else addLeaf(builder, token);
  });
  return [...segments, builder.nodes];
}

export function convertInlineTokens(tokens: readonly Token[]): DocumentNode[] {
  return convertInlineSegments(tokens, () => false).flat();
}
