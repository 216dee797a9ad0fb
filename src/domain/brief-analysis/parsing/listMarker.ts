type ListStyle = 'bullet' | 'number' | 'decimal' | 'letter' | 'roman';

export interface ListMarker {
  style: ListStyle;
  /** The marker as written, with the space after it. */
  text: string;
}

const MARKER_PATTERNS: readonly (readonly [ListStyle, RegExp])[] = [
  // "- ", "•", a symbol such as "☐" or an emoji, and the private-use characters of Word's symbol fonts.
  ['bullet', /^(?:[-*+–—o§]\s+|[•‣⁃∙·→\p{So}\uf000-\uf0ff]\ufe0f?\s*)/u],
  // "2.1 Method", "C1 Design the slab"
  ['decimal', /^(?:\d{1,2}\.\d{1,2}\.?\s+(?=[A-Z*])|[A-CE-H]\d\.?\s+(?=[A-Z][a-z]))/],
  // "1. ", "1) ", "(1) ", "1- ", "1.Explain"
  ['number', /^\(?\d{1,2}(?:(?:\.\)|[.)]|\s?[-–](?!\s*\d))\s+|[.)](?=[A-Z(]))/],
  // "ii. ", "(iv) "
  ['roman', /^\(?(?:i{1,3}|iv|vi{0,3}|ix|I{1,3}|IV|VI{0,3})[.)]\s+/],
  // "a) ", "(b) ", "C. "
  ['letter', /^\(?[a-hA-H][.)]\s+/],
];

/** Returns the list marker at the start of `line`, if it has one. */
export function parseListMarker(line: string): ListMarker | null {
  for (const [style, pattern] of MARKER_PATTERNS) {
    const match = pattern.exec(line);
    if (match) return { style, text: match[0] };
  }
  return null;
}

/** Returns 3 for "3.", and null for any style of marker other than a number. */
export function getMarkerNumber(marker: ListMarker | null): number | null {
  return marker?.style === 'number' ? Number.parseInt(marker.text.replace('(', ''), 10) : null;
}
