import {
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Points,
  Rect,
  RoundedRect,
  type SkPoint,
} from '@shopify/react-native-skia';
import { cross, range as createRange } from 'd3-array';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { inflateRect } from '@/domain/drawing/geometry';
import { getTileRangeRect, type TileRange } from '@/domain/drawing/tiles';
import { listPageImageSpecs } from '@/domain/pdf/pageImages';
import { listPagesInRect, type PageLayout, type PdfLayout } from '@/domain/pdf/pdfLayout';
import { DEFAULT_PALETTES } from '@/theme/colors';

import {
  getSlotKey,
  type PageImage,
  PageImageLoader,
  type PageImageSource,
} from './PageImageLoader';
import type { MatchHighlights } from '../../hooks/usePdfFind';

/** A page is white in both color schemes. */
const PALETTE = DEFAULT_PALETTES.light;
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
const CORNER_RADIUS = 8;
const LINE_WIDTH = 1;
const DOT_SPACING = 20;
const DOT_DIAMETER = 1.8;

function getMarginDots({ contentRect, sheetRect }: PageLayout): SkPoint[] {
  const listPositions = (start: number, end: number): number[] =>
    createRange(start + DOT_SPACING * 0.7, end - DOT_SPACING / 4, DOT_SPACING);
  return cross(
    listPositions(contentRect.x + contentRect.width, sheetRect.x + sheetRect.width),
    listPositions(sheetRect.y, sheetRect.y + sheetRect.height),
    (x, y) => ({ x, y }),
  );
}

function PageSheet({ page, images }: { page: PageLayout; images: PageImage[] }): ReactElement {
  const { contentRect, sheetRect } = page;
  const dots = useMemo(() => getMarginDots(page), [page]);
  const outline = { rect: sheetRect, rx: CORNER_RADIUS, ry: CORNER_RADIUS };
  const dividerRect = { ...contentRect, x: contentRect.x + contentRect.width, width: LINE_WIDTH };
  return (
    <Group clip={outline}>
      <Rect rect={sheetRect} color={PALETTE.surface} />
      {images.map((entry) => (
        <Image
          key={getSlotKey(entry)}
          image={entry.image}
          rect={entry.rect}
          fit="fill"
          sampling={SAMPLING}
        />
      ))}
      <Points
        mode="points"
        points={dots}
        color={PALETTE.controlBorder}
        opacity={0.45}
        strokeWidth={DOT_DIAMETER}
        strokeCap="round"
      />
      <Rect rect={dividerRect} color={PALETTE.border} />
      <RoundedRect rect={outline} style="stroke" strokeWidth={LINE_WIDTH} color={PALETTE.border} />
    </Group>
  );
}

function Highlights({ rects, activeRects }: MatchHighlights): ReactElement[] {
  return rects.map((rect, index) => {
    const outline = { rect: inflateRect(rect, LINE_WIDTH), rx: 2, ry: 2 };
    return (
      <Group key={index} color={PALETTE.tones.accent.color}>
        <RoundedRect rect={outline} opacity={0.2} />
        {activeRects?.includes(rect) && (
          <RoundedRect rect={outline} style="stroke" strokeWidth={LINE_WIDTH * 1.5} />
        )}
      </Group>
    );
  });
}

interface PdfPagesProps {
  layout: PdfLayout;
  range: TileRange;
  /** The current page, which loads first. */
  pageIndex: number;
  /** A new source loads every image again. */
  imageSource: PageImageSource;
  highlights: MatchHighlights;
}

/** The Skia elements of the pages in `range`, with their margins and Find's matches. */
export function PdfPages({
  layout,
  range,
  pageIndex,
  imageSource,
  highlights,
}: PdfPagesProps): ReactElement {
  const loader = useMemo(() => new PageImageLoader(imageSource), [imageSource]);
  const { images } = useStore(loader.store);
  useEffect(
    () => loader.showImages(listPageImageSpecs(layout, range, pageIndex)),
    [loader, layout, range, pageIndex],
  );
  useEffect(() => () => loader.showImages([]), [loader]);

  return (
    <>
      {listPagesInRect(layout, getTileRangeRect(range)).map((page) => (
        <PageSheet
          key={page.pageIndex}
          page={page}
          images={images.filter((image) => image.page === page)}
        />
      ))}
      <Highlights {...highlights} />
    </>
  );
}
