import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { isStroke } from '@/domain/drawing/drawingElement';
import type { Size } from '@/domain/drawing/geometry';
import { getPage } from '@/domain/pdf/pdfLayout';
import { useInitialPanTool } from '@/features/drawing';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { FindControls } from '@/ui/FindControls';
import type { MenuItem } from '@/ui/MenuSheet';
import { PaneTopBar } from '@/ui/PaneTopBar';
import { useBackHandler } from '@/ui/useBackHandler';
import { useWindowLayout } from '@/ui/useWindowLayout';
import type { OpenPdfOptions } from '@/use-cases/note-sessions/NoteSessionController';
import type { AnnotatedPage } from '@/use-cases/pdf/importPageImage';

import { PageList } from './PageList';
import { PdfActions } from './PdfActions';
import { PdfCanvas, type PdfCanvasHandle } from './PdfCanvas';
import { RenderFailureBanner } from './RenderFailureBanner';
import type { OpenedPdf } from '../hooks/useOpenedPdf';
import { usePdfFind } from '../hooks/usePdfFind';

const RAIL_WIDTH = 100;
const GRID_COLUMN_WIDTH = 170;

export interface OpenedPdfViewProps {
  pdf: OpenedPdf;
  options: OpenPdfOptions;
  /** Shown between the top bar and the pages. */
  banner: ReactNode;
  extraMenuItems: MenuItem[];
  onAddPage: (page: AnnotatedPage) => void;
  onClose: () => void;
}

/** The page list is a rail beside the pages on a tablet, and a grid that covers them on a phone. */
export function OpenedPdfView({
  pdf,
  options,
  banner,
  extraMenuItems,
  onAddPage,
  onClose,
}: OpenedPdfViewProps): ReactElement {
  const { asset, layout, editor } = pdf;
  const styles = useStyles();
  const { isSplitView } = useWindowLayout();
  const canvasRef = useRef<PdfCanvasHandle>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [canvas, setCanvas] = useState({
    key: 0,
    position: options.pageIndex ?? pdf.readingPosition,
  });
  const [pageIndex, setPageIndex] = useState(Math.floor(canvas.position));
  const [isRailOpen, setIsRailOpen] = useState(true);
  const [isGridOpen, setIsGridOpen] = useState(false);
  const [renderError, setRenderError] = useState<unknown>(null);
  const { controlsProps, highlights, openFind, closeFind } = usePdfFind(pdf, options, pageIndex);
  useInitialPanTool();
  useBackHandler(controlsProps !== null, closeFind);
  useBackHandler(isGridOpen, () => setIsGridOpen(false));

  function showPage(index: number): void {
    setIsGridOpen(false);
    canvasRef.current?.showPage(index);
  }

  function showFind(): void {
    setIsGridOpen(false);
    openFind();
  }

  function addCurrentPage(): void {
    const page = getPage(layout, pageIndex);
    editor.clearSelection();
    onAddPage({ asset, page, strokes: editor.findStaticElements(page.sheetRect).filter(isStroke) });
  }

  function remountCanvas(): void {
    setRenderError(null);
    setCanvas({ key: canvas.key + 1, position: pageIndex });
  }

  const listProps = { pdf, currentPageIndex: pageIndex, onSelect: showPage };
  return (
    <>
      <PaneTopBar
        closeLabel="Close PDF"
        title={asset.fileName}
        subtitle={`Page ${pageIndex + 1} of ${layout.length}`}
        onClose={onClose}
      >
        <PdfActions
          pdf={pdf}
          extraMenuItems={extraMenuItems}
          onFind={showFind}
          onTogglePages={() =>
            isSplitView ? setIsRailOpen(!isRailOpen) : setIsGridOpen(!isGridOpen)
          }
          onToggleMargin={() => canvasRef.current?.toggleMargin()}
          onAddPage={addCurrentPage}
        />
      </PaneTopBar>
      {banner}
      {renderError !== null && <RenderFailureBanner error={renderError} onRetry={remountCanvas} />}
      {controlsProps && <FindControls label="Find in PDF" {...controlsProps} />}
      <View style={styles.body}>
        {isSplitView && isRailOpen && (
          <PageList {...listProps} width={RAIL_WIDTH} columnCount={1} />
        )}
        <View
          testID="pdfPages"
          aria-hidden={isGridOpen}
          style={styles.pages}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
          {size.width > 0 && (
            <PdfCanvas
              key={canvas.key}
              ref={canvasRef}
              pdf={pdf}
              size={size}
              initialPosition={canvas.position}
              pageIndex={pageIndex}
              highlights={highlights}
              onPageChange={setPageIndex}
              onRenderError={setRenderError}
            />
          )}
        </View>
        {isGridOpen && (
          <View style={styles.grid}>
            <PageList
              {...listProps}
              width={size.width}
              columnCount={Math.max(2, Math.floor(size.width / GRID_COLUMN_WIDTH))}
            />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  body: { flex: 1, flexDirection: 'row' },
  pages: { flex: 1, overflow: 'hidden' },
  grid: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    backgroundColor: palette.background,
  },
}));
