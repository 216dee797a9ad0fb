import type { FontId } from '@/theme/appearance';
import { estimateTextWidth } from '@/theme/textWidth';
import { getScaledFont } from '@/theme/typography';

/** From the largest to the smallest. */
const TITLE_VARIANTS = ['headline', 'section'] as const;
const MIN_TEXT_WIDTH = 126;
/** A space or hyphen, as in "Evidence-Based Medicine". */
const LINE_BREAK_PATTERN = /[\s-]/;

interface CardLayout {
  columnCount: 1 | 2;
  titleVariant: (typeof TITLE_VARIANTS)[number];
}

/**
 * Returns the densest layout in which no word of `titles` is expected to break across lines.
 * `textWidth` is the width inside a card when there are two columns.
 */
export function getCardLayout(
  titles: readonly string[],
  textWidth: number,
  theme: { fontId: FontId; fontScale: number },
): CardLayout {
  const words = titles.flatMap((title) => title.split(LINE_BREAK_PATTERN));
  const titleVariant = TITLE_VARIANTS.find((variant) =>
    words.every((word) => estimateTextWidth(word, getScaledFont(variant, theme)) <= textWidth),
  );

  if (!titleVariant || textWidth < MIN_TEXT_WIDTH * theme.fontScale)
    return { columnCount: 1, titleVariant: 'headline' };
  return { columnCount: 2, titleVariant };
}
