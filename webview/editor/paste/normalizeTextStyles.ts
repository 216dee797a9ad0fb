import type { HighlightColor } from '@/domain/appearance/appearance';

import { createInertElement, selectElements } from './htmlElements';

/** "rgb(255, 255, 0)" */
const RGB_PATTERN = /^rgb\((\d+), (\d+), (\d+)\)$/;
/** A smaller difference between the color channels is a page's gray or off-white background. */
const MIN_HIGHLIGHT_CHROMA = 40;
const MIN_HIGHLIGHT_BRIGHTNESS = 200;

/** Word names its highlighter colors. */
const NAMED_HIGHLIGHTS = new Map<string, HighlightColor>([
  ['yellow', 'yellow'],
  ['lime', 'green'],
  ['aqua', 'blue'],
  ['fuchsia', 'pink'],
]);

const BASELINE_CHARACTERS = '0123456789+-−()';
const SCRIPT_STYLES = [
  { tagName: 'sup', verticalAlign: 'super', characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁽⁾', prefix: '^' },
  { tagName: 'sub', verticalAlign: 'sub', characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋₍₎', prefix: '_' },
];
/** Raised text that reads the same on the baseline: the "th" of "4th", "[12]", or no letter at all. */
const UNAMBIGUOUS_SCRIPT_PATTERN = /^(?:st|nd|rd|th|\[.*\]|[^\p{L}\d]*)$/u;

function matchHighlightColor(cssColor: string): HighlightColor | undefined {
  const [red = 0, green = 0, blue = 0] = RGB_PATTERN.exec(cssColor)?.slice(1).map(Number) ?? [];
  const brightest = Math.max(red, green, blue);
  const darkest = Math.min(red, green, blue);
  if (brightest < MIN_HIGHLIGHT_BRIGHTNESS || brightest - darkest < MIN_HIGHLIGHT_CHROMA) {
    return NAMED_HIGHLIGHTS.get(cssColor);
  }
  if (red === brightest) return green > blue ? 'yellow' : 'pink';
  return blue === brightest ? 'blue' : 'green';
}

function convertHighlight(element: HTMLElement): void {
  const color = matchHighlightColor(element.style.backgroundColor);
  if (!color) return;
  const mark = createInertElement(element, 'mark', { 'data-color': color });
  element.replaceWith(mark);
  mark.append(element);
}

/** A note has no superscript or subscript mark, and dropping it would turn 10³ into 103. */
function convertScriptText(element: HTMLElement): void {
  const style = SCRIPT_STYLES.find(
    ({ tagName, verticalAlign }) =>
      element.matches(tagName) || element.style.verticalAlign === verticalAlign,
  );
  if (!style) return;
  const text = element.textContent.trim();
  if (UNAMBIGUOUS_SCRIPT_PATTERN.test(text)) return;

  const characters = [...text].map(
    (character) => style.characters[BASELINE_CHARACTERS.indexOf(character)],
  );
  const prefixedText = text.length === 1 ? style.prefix + text : `${style.prefix}(${text})`;
  const convertedText = characters.every(Boolean) ? characters.join('') : prefixedText;
  element.textContent = element.textContent.replace(text, () => convertedText);
}

export function normalizeTextStyles(body: HTMLElement): void {
  selectElements(body, 'sup, sub, span[style]').forEach(convertScriptText);
  selectElements(body, 'span[style]').forEach(convertHighlight);
}
