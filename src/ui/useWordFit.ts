import { max } from 'd3-array';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { estimateTextWidth } from '@/theme/textWidth';
import type { ScaledFont } from '@/theme/typography';

/** "Microeconomics" or "Pharmacology…", in a script whose lines break only between words. */
const LONG_WORD_PATTERN = /[A-Za-z\u00c0-\u052f]{7,}[….,:;?!)]*/g;
/** A word of this size fits any column, so smaller text is neither measured nor reduced. */
const MIN_FONT_SIZE = 18;
/** Leaves room for the error of `estimateTextWidth`. */
const USABLE_WIDTH_FRACTION = 0.96;

interface WordFit {
  fontSize: number;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** Reduces large `text` until its longest word fits on a line, which would otherwise split it. */
export function useWordFit(text: string, font: ScaledFont): WordFit {
  const [lineWidth, setLineWidth] = useState(Infinity);
  const { fontSize, lineHeight } = font;
  const words = fontSize > MIN_FONT_SIZE ? text.match(LONG_WORD_PATTERN) : null;
  const wordWidth = max(words ?? [], (word) => estimateTextWidth(word, font));
  if (wordWidth === undefined) return { fontSize };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A single line can be narrower than the space that it has.
    const isWrapped = Math.round(layout.height / lineHeight) > 1;
    setLineWidth((previousWidth) =>
      isWrapped ? layout.width : Math.max(previousWidth, layout.width),
    );
  }

  const scale = Math.min(1, (lineWidth * USABLE_WIDTH_FRACTION) / wordWidth);
  return { fontSize: Math.max(MIN_FONT_SIZE, fontSize * scale), onLayout: handleLayout };
}
