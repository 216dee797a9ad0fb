import { FONT_IDS, HIGHLIGHT_COLORS } from '../../appearance/appearance';
import type { DocumentMark, MarkType } from '../noteDocument';

type InlineTag =
  | { type: 'openMark'; mark: DocumentMark }
  | { type: 'closeMark'; markType: MarkType }
  | { type: 'lineBreak' }
  | { type: 'comment' };

/** `<em>`, `</em>`, `<br />` or `<mark data-color="green">` */
const TAG_PATTERN = /^<(\/?)([a-z]+)(?: data-(?:color|font)="(\w+)")?\s*\/?>$/i;

const MARK_TYPES_BY_TAG = new Map<string, MarkType>([
  ['strong', 'bold'],
  ['em', 'italic'],
  ['del', 'strike'],
  ['mark', 'highlight'],
  ['span', 'font'],
]);

function createMark(type: MarkType, value: string | undefined): DocumentMark | null {
  if (type === 'highlight') {
    return {
      type,
      attrs: { color: HIGHLIGHT_COLORS.find((color) => color === value) ?? 'yellow' },
    };
  }
  if (type !== 'font') return { type };
  const fontId = FONT_IDS.find((id) => id === value);
  return fontId ? { type, attrs: { fontId } } : null;
}

/** Reads the few tags that our Markdown uses. Returns null for other HTML, which stays text. */
export function parseInlineTag(html: string): InlineTag | null {
  if (html.startsWith('<!--')) return { type: 'comment' };
  const [, slash, name = '', value] = TAG_PATTERN.exec(html) ?? [];
  if (name.toLowerCase() === 'br') return { type: 'lineBreak' };

  const markType = MARK_TYPES_BY_TAG.get(name.toLowerCase());
  if (!markType) return null;
  if (slash) return { type: 'closeMark', markType };
  const mark = createMark(markType, value);
  return mark && { type: 'openMark', mark };
}
