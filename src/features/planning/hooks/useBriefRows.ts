import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { BriefLine } from '@/domain/brief-analysis/parsing/briefLines';
import { type BriefRow, listBriefRows } from '@/domain/brief-analysis/parts/listBriefRows';
import { toggleItem } from '@/domain/toggleItem';

interface BriefRowsState {
  rows: BriefRow[];
  listRef: RefObject<FlashListRef<BriefRow> | null>;
  toggleSection: (lineIndex: number) => void;
  scrollToTop: () => void;
  /** Shows the first selected line, unless it is already near the top. */
  scrollToTask: () => void;
  /** Shows the next or the previous selected line, wrapping at each end. */
  scrollToPart: (offset: -1 | 1) => void;
}

/** This many rows fit under the title on the smallest phone. */
const INITIAL_ROW_COUNT = 4;

export function useBriefRows(
  lines: readonly BriefLine[],
  selectedIndexes: ReadonlySet<number>,
): BriefRowsState {
  const listRef = useRef<FlashListRef<BriefRow>>(null);
  const currentLineIndex = useRef(-1);
  const isMotionReduced = useReducedMotion();
  // A section must not collapse when its last line is deselected, so later selections are ignored.
  const [initialIndexes] = useState(selectedIndexes);
  const [expandedIndexes, setExpandedIndexes] = useState<number[]>([]);
  const rows = listBriefRows(lines, initialIndexes, expandedIndexes);
  const partRows = rows.filter(
    ({ kind, index }) => kind !== 'policy' && selectedIndexes.has(index),
  );

  function scrollToRow(row: BriefRow | undefined, animated: boolean): void {
    if (!row) return;
    currentLineIndex.current = row.index;
    // The preceding row usually introduces the part.
    void listRef.current?.scrollToIndex({ index: Math.max(0, rows.indexOf(row) - 1), animated });
  }

  return {
    rows,
    listRef,
    toggleSection: (lineIndex) => setExpandedIndexes((indexes) => toggleItem(indexes, lineIndex)),
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced }),
    scrollToTask() {
      const [firstRow] = partRows;
      if (firstRow && rows.indexOf(firstRow) >= INITIAL_ROW_COUNT) scrollToRow(firstRow, false);
    },
    scrollToPart(offset) {
      const orderedRows = offset === 1 ? partRows : [...partRows].reverse();
      const nextRow = orderedRows.find(
        ({ index }) => (index - currentLineIndex.current) * offset > 0,
      );
      scrollToRow(nextRow ?? orderedRows[0], !isMotionReduced);
    },
  };
}
