import { formatScriptText, type ScriptTag } from '@/domain/document/scriptText';
import type { HighlightColor } from '@/theme/appearance';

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

const SCRIPT_STYLES: { tagName: ScriptTag; verticalAlign: string }[] = [
  { tagName: 'sup', verticalAlign: 'super' },
  { tagName: 'sub', verticalAlign: 'sub' },
];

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

function convertScriptText(element: HTMLElement): void {
  const style = SCRIPT_STYLES.find(
    ({ tagName, verticalAlign }) =>
      element.localName === tagName || element.style.verticalAlign === verticalAlign,
  );
  if (!style) return;
  const text = formatScriptText(element.textContent, style.tagName);
  if (text !== element.textContent) element.textContent = text;
}

export function normalizeTextStyles(body: HTMLElement): void {
  selectElements(body, 'sup, sub, span[style]').forEach(convertScriptText);
  selectElements(body, 'span[style]').forEach(convertHighlight);
}
