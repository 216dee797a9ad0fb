import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pdfInkPagesQuery } from '@/database/pdfStrokes';
import { splitIntoChunks } from '@/domain/collections';
import { clampNumber } from '@/domain/drawing/geometry';
import { getPage, type PageLayout } from '@/domain/pdf/pdfLayout';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTheme } from '@/ui/ThemeContext';
import type { LoadedPdf } from '@/use-cases/pdf/loadPdf';

import { PageThumbnail } from './PageThumbnail';

const SIDE_PADDING = 8;
/** A cell's total padding around its image, in each direction. */
const CELL_PADDING = 12;
const CAPTION_HEIGHT = 16;
/** The rows that stay visible above the current page. */
const LEADING_ROW_COUNT = 2;

interface PageListProps {
  pdf: LoadedPdf;
  width: number;
  columnCount: number;
  currentPageIndex: number;
  onSelect: (pageIndex: number) => void;
}

/** A rail or a grid of thumbnails, which follows the current page. */
export function PageList({
  pdf: { asset, layout },
  width,
  columnCount,
  currentPageIndex,
  onSelect,
}: PageListProps): ReactElement {
  const { fontScale } = useTheme();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<PageLayout[]>>(null);
  const inkPageIndexes = useDatabaseQuery(pdfInkPagesQuery, asset.id) ?? [];
  const rows = useMemo(() => splitIntoChunks(layout, columnCount), [layout, columnCount]);

  const { contentRect } = getPage(layout, 0);
  const heightRatio = clampNumber(contentRect.height / contentRect.width, 0.5, 1.5);
  const cellWidth = (width - 2 * SIDE_PADDING) / columnCount;
  const imageHeight = (cellWidth - CELL_PADDING) * heightRatio;
  const rowHeight = Math.round(imageHeight + CELL_PADDING + CAPTION_HEIGHT * fontScale);

  const topRowIndex = Math.max(0, Math.floor(currentPageIndex / columnCount) - LEADING_ROW_COUNT);
  const [initialRowIndex] = useState(topRowIndex);
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: topRowIndex * rowHeight }),
    [topRowIndex, rowHeight],
  );

  return (
    <FlatList
      ref={listRef}
      data={rows}
      initialScrollIndex={initialRowIndex}
      windowSize={3}
      style={[styles.list, { width }]}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      showsVerticalScrollIndicator={columnCount > 1}
      keyboardShouldPersistTaps="handled"
      getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      renderItem={({ item: pages }) => (
        <View style={styles.row}>
          {pages.map((page) => (
            <PageThumbnail
              key={page.pageIndex}
              asset={asset}
              page={page}
              size={{ width: cellWidth, height: rowHeight }}
              isCurrent={page.pageIndex === currentPageIndex}
              hasInk={inkPageIndexes.includes(page.pageIndex)}
              onPress={() => onSelect(page.pageIndex)}
            />
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', paddingHorizontal: SIDE_PADDING },
});
