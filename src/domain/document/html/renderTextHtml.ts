import escapeHtml from 'escape-html';

import { isAllowedLink } from '../links';
import { getFontId, getHighlightColor, getStringAttribute } from '../nodeAttributes';
import type { DocumentMark, DocumentNode } from '../noteDocument';

const MARK_TAGS = { bold: 'strong', italic: 'em', strike: 's', code: 'code' };

function wrapInMark(html: string, mark: DocumentMark): string {
  switch (mark.type) {
    case 'link': {
      const href = getStringAttribute(mark, 'href') ?? '';
      if (!isAllowedLink(href)) return html;
      return `<a href="${escapeHtml(href)}" rel="noreferrer nofollow">${html}</a>`;
    }
    case 'highlight':
      return `<mark data-color="${getHighlightColor(mark)}">${html}</mark>`;
    case 'font':
      return `<span data-font="${getFontId(mark) ?? ''}">${html}</span>`;
    default:
      return `<${MARK_TAGS[mark.type]}>${html}</${MARK_TAGS[mark.type]}>`;
  }
}

export function wrapInMarks(html: string, { marks = [] }: DocumentNode): string {
  return marks.reduceRight(wrapInMark, html);
}

export function renderTextHtml(node: DocumentNode): string {
  return wrapInMarks(escapeHtml(node.text ?? ''), node);
}
