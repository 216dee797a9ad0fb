import { useEffect, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isStroke } from '@/domain/drawing/drawingElement';
import { PAGE_WIDTH, type Rect, type Size } from '@/domain/drawing/geometry';
import { isMarginUsed } from '@/domain/pdf/pageInk';
import {
  CONTENT_FIT_ZOOM,
  findCurrentPage,
  getPage,
  getPageTop,
  getReadingPosition,
  getReadingPositionY,
} from '@/domain/pdf/pdfLayout';
import { useViewport, type Viewport } from '@/features/drawing';
import { useAppContext } from '@/hooks/AppContextProvider';
import { AutosaveTimer } from '@/use-cases/note-sessions/AutosaveTimer';
import { saveReadingPosition } from '@/use-cases/pdf/loadPdf';

import type { OpenedPdf } from './useOpenedPdf';

const MAX_ZOOM = 8;
/** In a narrower view, a page beside its margin is too small to read. */
const MIN_WIDTH_WITH_MARGIN = 520;
/** In screen points. The last page can scroll this far above the bottom edge, clear of the tools. */
const END_CLEARANCE = 120;
/** In page units. React hears of scrolling once for each such distance. */
const SCROLL_REPORT_DISTANCE = 12;

interface PdfViewportOptions {
  size: Size;
  initialPosition: number;
  onPageChange: (pageIndex: number) => void;
}

/** A narrow view starts with the margin off screen, unless that would hide ink. */
function getInitialZoom({ layout, editor }: OpenedPdf, { width }: Size): number {
  const isMarginShown =
    width >= MIN_WIDTH_WITH_MARGIN ||
    layout.some((page) =>
      isMarginUsed(page, editor.findStaticElements(page.sheetRect).filter(isStroke)),
    );
  return isMarginShown ? 1 : CONTENT_FIT_ZOOM;
}

/** Returns a viewport over the PDF's pages, which reports the current page and saves the position. */
export function usePdfViewport(
  pdf: OpenedPdf,
  { size, initialPosition, onPageChange }: PdfViewportOptions,
): Viewport {
  const context = useAppContext();
  const { asset, layout } = pdf;
  const [initialZoom] = useState(() => getInitialZoom(pdf, size));
  const scale = (size.width / PAGE_WIDTH) * initialZoom;
  const lastPage = getPage(layout, layout.length - 1);
  // Every page can scroll to the top, where it becomes the current page.
  const endHeight = Math.max(
    size.height / scale,
    lastPage.contentRect.height + END_CLEARANCE / scale,
  );
  const viewport = useViewport({
    size,
    pageHeight: getPageTop(lastPage) + endHeight,
    maxZoom: MAX_ZOOM,
    initialZoom,
    initialY: getReadingPositionY(layout, initialPosition),
  });
  const { visibleRect } = viewport;

  const [savePosition] = useState(() => () => {
    saveReadingPosition(context, asset.id, getReadingPosition(layout, visibleRect.get().y)).catch(
      (error: unknown) => context.services.diagnostics.reportError(error),
    );
  });
  const [saveTimer] = useState(() => new AutosaveTimer(savePosition));
  useEffect(() => {
    saveTimer.scheduleSave();
    return () => {
      saveTimer.cancel();
      savePosition();
    };
  }, [saveTimer, savePosition]);

  function handleScroll(rect: Rect): void {
    onPageChange(findCurrentPage(layout, rect).pageIndex);
    saveTimer.scheduleSave();
  }
  useAnimatedReaction(
    () => Math.round(visibleRect.get().y / SCROLL_REPORT_DISTANCE),
    (step, previousStep) => {
      if (step !== previousStep) scheduleOnRN(handleScroll, visibleRect.get());
    },
  );
  return viewport;
}
