import { useQuery } from '@tanstack/react-query';
import PenIcon from 'lucide-react-native/icons/pen';
import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
} from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { pdfPageTextQuery } from '@/database/pdfDocuments';
import type { Rect, Size } from '@/domain/drawing/geometry';
import { CONTENT_FIT_ZOOM, getReadingPositionY, getRevealOffset } from '@/domain/pdf/pdfLayout';
import { InkView, ViewportControls } from '@/features/drawing';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useEntitlement } from '@/hooks/useEntitlement';
import { IconButton } from '@/ui/IconButton';

import type { PageImageSource } from './canvas/PageImageLoader';
import type { OpenedPdf } from '../hooks/useOpenedPdf';
import type { MatchHighlights } from '../hooks/usePdfFind';
import { usePdfViewport } from '../hooks/usePdfViewport';

/** A page is narrower than the drawing, and ink has to fit between its lines of text. */
const TOOL_SCALE = 0.45;

export interface PdfCanvasHandle {
  showPage: (pageIndex: number) => void;
  toggleMargin: () => void;
}

interface PdfCanvasProps {
  ref: Ref<PdfCanvasHandle>;
  pdf: OpenedPdf;
  size: Size;
  initialPosition: number;
  pageIndex: number;
  highlights: MatchHighlights;
  onPageChange: (pageIndex: number) => void;
  /** Must keep its identity between renders. */
  onRenderError: (error: unknown) => void;
}

export function PdfCanvas({
  ref,
  pdf,
  pageIndex,
  highlights,
  onRenderError,
  ...viewportOptions
}: PdfCanvasProps): ReactElement {
  const { asset, layout, editor } = pdf;
  const { pageImageCache, services } = useAppContext();
  const { requirePlus } = useEntitlement();
  const viewport = usePdfViewport(pdf, viewportOptions);
  const pageText = useDatabaseQuery(pdfPageTextQuery, { assetId: asset.id, pageIndex });
  const { data: pagesModule } = useQuery({
    queryKey: ['pdfPagesModule'],
    // The import is dynamic, so that launch does not load Skia.
    queryFn: () => import('./canvas/PdfPages'),
    throwOnError: true,
  });

  const imageSource = useMemo<PageImageSource>(
    () => ({
      async loadUri(spec, signal) {
        const path = await pageImageCache.loadImage(asset, spec, { priority: 'high', signal });
        return services.fileStorage.getUri(path);
      },
      onError: onRenderError,
    }),
    [pageImageCache, services, asset, onRenderError],
  );

  useImperativeHandle(ref, () => ({
    showPage: (index) =>
      scheduleOnUI(viewport.scrollToOffset, 0, getReadingPositionY(layout, index)),
    toggleMargin() {
      const zoom = viewport.zoom.get();
      scheduleOnUI(viewport.zoomByFactor, (zoom > 1 ? 1 : CONTENT_FIT_ZOOM) / zoom, 0, 0);
    },
  }));

  const activeRect = highlights.activeRects?.[0];
  const revealRect = useEffectEvent((rect: Rect) => {
    const { x, y } = getRevealOffset(layout, rect, viewport.visibleRect.get());
    scheduleOnUI(viewport.scrollToOffset, x, y);
  });
  useEffect(() => activeRect && revealRect(activeRect), [activeRect]);

  return (
    <InkView
      editor={editor}
      viewport={viewport}
      surface={{
        name: `PDF page ${pageIndex + 1}`,
        accessibleText: pageText,
        colorScheme: 'light',
        toolScale: TOOL_SCALE,
        renderBackground: (range) =>
          pagesModule && (
            <pagesModule.PdfPages {...{ layout, range, pageIndex, imageSource, highlights }} />
          ),
      }}
      readOnlyBar={
        <ViewportControls viewport={viewport}>
          <IconButton
            variant="plain"
            color="accent"
            icon={PenIcon}
            accessibilityLabel="Get Plus to write"
            onPress={() => requirePlus()}
          />
        </ViewportControls>
      }
    />
  );
}
