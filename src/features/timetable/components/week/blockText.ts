import { getModuleShortName } from '@/domain/modules/module';
import { shortenLocation, shortenTopic } from '@/domain/schedule/classLabels';
import { getScaledFont, type ScaledFont } from '@/theme/typography';
import type { Theme } from '@/ui/ThemeContext';

import { type TextArea, wrapText } from './wrapText';
import type { EventSummary } from '../../hooks/useEventSummarizer';

const BLOCK_PADDING = 4;
const WIDE_BLOCK_INDENT = 8;
const MIN_LINE_END_GAP = 1;

/** A narrower block cuts most words, so its text is rotated. */
const MIN_HORIZONTAL_WIDTH = 40;
/** A block of this width shows its module's title and its whole topic and room, in larger text. */
const MIN_WIDE_BLOCK_WIDTH = 112;
const MAX_TITLE_LINE_COUNT = 3;

export interface BlockContent {
  title: string;
  details: string[];
  textVariant: 'tag' | 'tabLabel';
  font: ScaledFont;
  /** The space before each line. */
  indent: number;
}

interface BlockTextLayout extends TextArea {
  isRotated: boolean;
  lineCount: number;
  /** The space before the first line. It shrinks in a block that fits only one line. */
  inset: number;
}

export function getBlockTextLayout(
  block: { width: number; height: number },
  { font, indent }: Pick<BlockContent, 'font' | 'indent'>,
): BlockTextLayout {
  const { lineHeight } = font;
  const isRotated = block.width < MIN_HORIZONTAL_WIDTH && block.height > block.width;
  const [width, height] = isRotated ? [block.height, block.width] : [block.width, block.height];
  const lineCount = Math.max(1, Math.floor((height - BLOCK_PADDING) / lineHeight));
  const centeredInset = (height - lineCount * lineHeight) / 2;
  const topInset = Math.min(BLOCK_PADDING, (height - lineHeight) / 2);
  const inset = isRotated ? centeredInset : topInset;
  return { isRotated, lineCount, inset, font, width: width - indent - MIN_LINE_END_GAP };
}

export function getBlockContent(
  { module, description, location, statusLabel, variant }: EventSummary,
  blockWidth: number,
  theme: Theme,
): BlockContent {
  const isWide = blockWidth >= MIN_WIDE_BLOCK_WIDTH * theme.fontScale;
  const textVariant = isWide ? 'tag' : 'tabLabel';
  const details = [
    // The fill and the line across the grid already mark the class in progress.
    variant === 'inProgress' ? null : statusLabel,
    description && !isWide ? shortenTopic(description, module) : description,
    location && !isWide ? shortenLocation(location) : location,
  ];
  return {
    title: isWide ? module.title : getModuleShortName(module),
    details: details.filter((detail) => detail !== null),
    textVariant,
    font: getScaledFont(textVariant, theme),
    indent: isWide ? WIDE_BLOCK_INDENT : BLOCK_PADDING,
  };
}

function wrapTitle(title: string, { width, font }: TextArea, maxLineCount: number): string[] {
  return wrapText(title, { width, font: { ...font, weight: 700 } }, maxLineCount);
}

/** Returns the height that shows all of `content`, or 0 if `blockWidth` makes the text rotate. */
export function getContentHeight(content: BlockContent, blockWidth: number): number {
  if (blockWidth < MIN_HORIZONTAL_WIDTH) return 0;
  const area = { width: blockWidth - content.indent - MIN_LINE_END_GAP, font: content.font };
  const lines = [
    ...wrapTitle(content.title, area, MAX_TITLE_LINE_COUNT),
    ...content.details.flatMap((detail) => wrapText(detail, area)),
  ];
  return lines.length * content.font.lineHeight + 2 * BLOCK_PADDING;
}

/** Shares a block's lines among `title` and `details`. The title may use the last detail's line. */
export function splitBlockLines(
  title: string,
  details: readonly string[],
  layout: BlockTextLayout,
): { titleLines: string[]; detailLines: string[] } {
  const titleLimit = Math.min(
    MAX_TITLE_LINE_COUNT,
    Math.max(1, layout.lineCount - Math.max(0, details.length - 1)),
  );
  const titleLines = wrapTitle(title, layout, titleLimit);
  const detailLines: string[] = [];
  for (const [index, detail] of details.entries()) {
    const freeCount = layout.lineCount - titleLines.length - detailLines.length;
    const laterCount = details.length - index - 1;
    const limit = Math.min(freeCount, Math.max(1, freeCount - laterCount));
    detailLines.push(...wrapText(detail, layout, limit));
  }
  return { titleLines, detailLines };
}
