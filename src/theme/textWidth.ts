import { sum } from 'd3-array';

import type { FontId } from './appearance';
import type { ScaledFont } from './typography';

const NARROW_CHARACTER_PATTERN = /[ijltfrI1 .,:'’·/()-]/;
const WIDE_CHARACTER_PATTERN = /[mwMW%…]/;
const CAPITAL_PATTERN = /[A-Z]/;
/** "経" or "🧠", which a system font draws at the font size or wider. */
const FULL_WIDTH_PATTERN = /[\u2e80-\uffff]/;
const BOLD_WIDTH_FACTOR = 1.06;

type WidthRatios = Record<'narrow' | 'regular' | 'capital' | 'wide', number>;

/** The mean advance of each class of character in English prose, as a fraction of the font size. */
const WIDTH_RATIOS: Record<FontId, WidthRatios> = {
  inter: { narrow: 0.31, regular: 0.58, capital: 0.69, wide: 0.9 },
  literata: { narrow: 0.31, regular: 0.56, capital: 0.71, wide: 0.93 },
  lora: { narrow: 0.31, regular: 0.55, capital: 0.65, wide: 0.86 },
  nunito: { narrow: 0.29, regular: 0.54, capital: 0.66, wide: 0.86 },
  jetBrainsMono: { narrow: 0.6, regular: 0.6, capital: 0.6, wide: 0.6 },
  caveat: { narrow: 0.26, regular: 0.38, capital: 0.5, wide: 0.55 },
  atkinsonHyperlegible: { narrow: 0.29, regular: 0.53, capital: 0.62, wide: 0.76 },
  openDyslexic: { narrow: 0.68, regular: 0.81, capital: 1.05, wide: 1.13 },
};

function getWidthRatio(character: string, ratios: WidthRatios): number {
  if (NARROW_CHARACTER_PATTERN.test(character)) return ratios.narrow;
  if (WIDE_CHARACTER_PATTERN.test(character)) return ratios.wide;
  if (FULL_WIDTH_PATTERN.test(character)) return 1;
  return CAPITAL_PATTERN.test(character) ? ratios.capital : ratios.regular;
}

/** React Native cannot measure text before drawing it. A line of prose is usually within 5% of this. */
export function estimateTextWidth(text: string, { fontId, weight, fontSize }: ScaledFont): number {
  const ratioSum = sum(text, (character) => getWidthRatio(character, WIDTH_RATIOS[fontId]));
  return ratioSum * fontSize * (weight === 700 ? BOLD_WIDTH_FACTOR : 1);
}
