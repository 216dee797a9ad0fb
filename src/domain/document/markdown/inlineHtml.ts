import { FONT_IDS, HIGHLIGHT_COLORS } from '@/theme/appearance';

import type { DocumentMark, MarkType } from '../noteDocument';
import type { ScriptTag } from '../scriptText';

type InlineTag =
  | { type: 'openMark'; mark: DocumentMark }
  | { type: 'closeMark'; markType: MarkType }
  | { type: 'openScript' | 'closeScript'; scriptTag: ScriptTag }
  | { type: 'lineBreak' }
  | { type: 'emptyComment' };

/** `<em>`, `</em>`, `<br />` or `<mark data-color="green">` */
const TAG_PATTERN = /^<(\/?)([a-z]+)(?: data-(?:color|font)="(\w+)")?\s*\/?>$/i;
/** The `<!-- -->` that Pandoc writes between lists. */
const EMPTY_COMMENT_PATTERN = /^<!--\s*-->$/;

const MARK_TYPES_BY_TAG = new Map<string, MarkType>([
  ['strong', 'bold'],
  ['b', 'bold'],
  ['em', 'italic'],
  ['i', 'italic'],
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

/**
 * Reads the few tags that a note can represent. Returns null for other HTML, which stays text, as
 * does an opening tag for whose closing tag `occursLater` is false.
 */
export function parseInlineTag(
  html: string,
  occursLater: (html: string) => boolean,
): InlineTag | null {
  if (EMPTY_COMMENT_PATTERN.test(html)) return { type: 'emptyComment' };
  const [, slash, sourceName = '', value] = TAG_PATTERN.exec(html) ?? [];
  const name = sourceName.toLowerCase();
  if (name === 'br') return { type: 'lineBreak' };
  if (!slash && !occursLater(`</${name}>`)) return null;
  if (name === 'sub' || name === 'sup') {
    return { type: slash ? 'closeScript' : 'openScript', scriptTag: name };
  }

  const markType = MARK_TYPES_BY_TAG.get(name);
  if (!markType) return null;
  if (slash) return { type: 'closeMark', markType };
  const mark = createMark(markType, value);
  return mark && { type: 'openMark', mark };
}
