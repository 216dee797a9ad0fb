import type { Token } from 'markdown-it';

import { InlineBuilder } from './InlineBuilder';
import { parseInlineTag } from './inlineHtml';
import { getPlainText } from '../documentText';
import { isAllowedLink } from '../links';
import type { DocumentMark, DocumentNode, MarkType } from '../noteDocument';

const MARK_TYPES_BY_TOKEN_TAG = new Map<string, MarkType>([
  ['strong', 'bold'],
  ['em', 'italic'],
  ['s', 'strike'],
  ['a', 'link'],
]);

function createLinkMark(token: Token, attributeName: string): DocumentMark | null {
  const href = String(token.attrGet(attributeName) ?? '');
  return isAllowedLink(href) ? { type: 'link', attrs: { href } } : null;
}

/** A note loads nothing from the network, so a remote image becomes a link to it. */
function addImage(builder: InlineBuilder, token: Token): void {
  const alt = getPlainText({
    type: 'paragraph',
    content: convertInlineTokens(token.children ?? []),
  });
  const link = createLinkMark(token, 'src');
  if (link) builder.addText(alt || 'Picture', [link]);
  else builder.addText(alt ? `[Picture: ${alt}]` : '[Picture]');
}

function addHtml(builder: InlineBuilder, html: string): void {
  const tag = parseInlineTag(html);
  switch (tag?.type) {
    case 'openMark':
      builder.openMark(tag.mark);
      break;
    case 'closeMark':
      if (!builder.closeMark(tag.markType)) builder.addText(html);
      break;
    case 'lineBreak':
      builder.nodes.push({ type: 'hardBreak' });
      break;
    case 'comment':
      break;
    default:
      builder.addText(html);
  }
}

function addMarkBoundary(builder: InlineBuilder, token: Token, markType: MarkType): void {
  if (token.nesting < 0) {
    builder.closeMark(markType);
    return;
  }
  const mark = markType === 'link' ? createLinkMark(token, 'href') : { type: markType };
  if (mark) builder.openMark(mark);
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
      builder.nodes.push({ type: 'inlineMath', attrs: { latex: token.content } });
      break;
    case 'image':
      addImage(builder, token);
      break;
    case 'html_inline':
      addHtml(builder, token.content);
      break;
    default:
      builder.addText(token.content);
  }
}

export function convertInlineTokens(tokens: readonly Token[]): DocumentNode[] {
  const builder = new InlineBuilder();
  for (const token of tokens) {
    const markType = MARK_TYPES_BY_TOKEN_TAG.get(token.tag);
    if (markType) addMarkBoundary(builder, token, markType);
    else addLeaf(builder, token);
  }
  return builder.nodes;
}
