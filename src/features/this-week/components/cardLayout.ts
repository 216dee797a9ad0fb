import type { FontId } from '@/theme/appearance';
import { TEXT_VARIANTS } from '@/theme/typography';

/** From the largest to the smallest. */
const TITLE_VARIANTS = ['headline', 'section'] as const;
const MIN_TEXT_WIDTH = 126;
/** The average width of a semibold letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.59;
const OPEN_DYSLEXIC_LETTER_WIDTH_RATIO = 0.7;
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
  { fontId, fontScale }: { fontId: FontId; fontScale: number },
): CardLayout {
  const words = titles.flatMap((title) => title.split(LINE_BREAK_PATTERN));
  const maxWordLength = Math.max(0, ...words.map((word) => word.length));
  const widthRatio =
    fontId === 'openDyslexic' ? OPEN_DYSLEXIC_LETTER_WIDTH_RATIO : LETTER_WIDTH_RATIO;
  const unscaledWidth = textWidth / fontScale;
  const titleVariant = TITLE_VARIANTS.find(
    (variant) => maxWordLength * widthRatio * TEXT_VARIANTS[variant].fontSize <= unscaledWidth,
  );

  if (!titleVariant || unscaledWidth < MIN_TEXT_WIDTH)
    return { columnCount: 1, titleVariant: 'headline' };
  return { columnCount: 2, titleVariant };
}
