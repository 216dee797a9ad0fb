/** Top-level blocks from `startIndex` up to, but not including, `endIndex`. */
export interface BlockRange {
  startIndex: number;
  endIndex: number;
}

export interface HiddenRange extends BlockRange {
  /** The sum of the blocks' heights, in CSS pixels. */
  height: number;
}

/** In CSS pixels from the top of the note. */
export interface VerticalBounds {
  top: number;
  bottom: number;
}

export function containsIndex({ startIndex, endIndex }: BlockRange, index: number): boolean {
  return index >= startIndex && index < endIndex;
}

/** Returns the runs of blocks that have a height and lie outside `renderedBounds` and `pinnedRanges`. */
export function findHiddenRanges(
  blockHeights: readonly (number | undefined)[],
  renderedBounds: VerticalBounds,
  pinnedRanges: readonly BlockRange[],
): HiddenRange[] {
  const ranges: HiddenRange[] = [];
  let blockBottom = 0;
  blockHeights.forEach((height, index) => {
    if (height === undefined) return;
    const blockTop = blockBottom;
    blockBottom += height;

    const isInBounds = blockBottom > renderedBounds.top && blockTop < renderedBounds.bottom;
    if (isInBounds || pinnedRanges.some((range) => containsIndex(range, index))) return;

    const lastRange = ranges.at(-1);
    if (lastRange?.endIndex === index) {
      lastRange.endIndex += 1;
      lastRange.height += height;
    } else {
      ranges.push({ startIndex: index, endIndex: index + 1, height });
    }
  });
  return ranges;
}

/** One block of the range stays in the layout, as a spacer. `first` and `last` are one-based. */
function buildRules(pseudoClass: string, first: number, last: number, height: number): string {
  return `
    .note > :${pseudoClass}(${first}) {
      height: ${height}px; margin: 0 !important; contain: strict; visibility: hidden;
    }
    .note > :${pseudoClass}(n + ${first + 1}):${pseudoClass}(-n + ${last}) {
      display: none !important;
    }`;
}

/**
 * A range after the selection is counted from the end of the note. Elements that the browser adds
 * at the selection, before the editor knows of them, therefore never fall into a range.
 */
export function buildHiddenRangesCss(
  ranges: readonly HiddenRange[],
  selectedRange: BlockRange,
  blockCount: number,
): string {
  return ranges
    .map(({ startIndex, endIndex, height }) =>
      startIndex < selectedRange.startIndex
        ? buildRules('nth-child', startIndex + 1, endIndex, height)
        : buildRules('nth-last-child', blockCount - endIndex + 1, blockCount - startIndex, height),
    )
    .join('');
}
