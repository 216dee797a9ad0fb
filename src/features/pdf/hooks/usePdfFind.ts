import { useQueries } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { pdfPageTextsQuery } from '@/database/pdfDocuments';
import { groupByKey } from '@/domain/collections';
import type { Rect } from '@/domain/drawing/geometry';
import {
  createSearchablePages,
  findPdfMatches,
  formatFindStatus,
  type PdfMatch,
} from '@/domain/pdf/findInPdf';
import { getPage } from '@/domain/pdf/pdfLayout';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { FindControlsProps } from '@/ui/FindControls';
import type { OpenPdfOptions } from '@/use-cases/note-sessions/NoteSessionController';
import type { LoadedPdf } from '@/use-cases/pdf/loadPdf';

/** Matches are highlighted on this many pages before and after the current one. */
const HIGHLIGHT_PAGE_RADIUS = 5;

export interface MatchHighlights {
  rects: Rect[];
  activeRects: Rect[] | undefined;
}

interface PdfFind {
  /** Null while Find is closed. */
  controlsProps: Omit<FindControlsProps, 'label'> | null;
  highlights: MatchHighlights;
  openFind: () => void;
  closeFind: () => void;
}

function useMatchHighlights(
  { asset, layout }: LoadedPdf,
  matches: readonly PdfMatch[],
  activeMatch: PdfMatch | undefined,
): MatchHighlights {
  const { pdfReader } = useAppContext();
  const groups = [...groupByKey(matches, ({ pageIndex }) => pageIndex)];
  const results = useQueries({
    queries: groups.map(([pageIndex, ranges]) => ({
      queryKey: ['pdfMatchRects', asset.id, ranges],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        pdfReader.runRequest(
          { type: 'locateText', file: asset, page: getPage(layout, pageIndex), ranges },
          'located',
          { priority: 'high', signal },
        ),
    })),
  });
  const entries = groups.flatMap(([, pageMatches], groupIndex) =>
    pageMatches.map((match, index) => ({
      match,
      rects: results[groupIndex]?.data?.rectsByRange[index],
    })),
  );
  return {
    rects: entries.flatMap(({ rects }) => rects ?? []),
    activeRects: entries.find(({ match }) => match === activeMatch)?.rects,
  };
}

/** Finds text in the indexed pages. A new search starts from the current page. */
export function usePdfFind(
  pdf: LoadedPdf,
  options: OpenPdfOptions,
  currentPageIndex: number,
): PdfFind {
  const [isOpen, setIsOpen] = useState(Boolean(options.findText));
  const [search, setSearch] = useState({
    findText: options.findText ?? '',
    startPageIndex: currentPageIndex,
    stepCount: 0,
  });
  const { findText, startPageIndex, stepCount } = search;
  const pageTexts = useDatabaseQuery(pdfPageTextsQuery, pdf.asset.id, { isEnabled: isOpen });
  const pages = useMemo(() => createSearchablePages(pageTexts ?? []), [pageTexts]);
  const matches = useMemo(
    () => findPdfMatches(pages, findText, startPageIndex),
    [pages, findText, startPageIndex],
  );

  const firstIndex = matches.filter(({ pageIndex }) => pageIndex < startPageIndex).length;
  const activeMatch = matches.at((firstIndex + stepCount) % matches.length);
  const nearMatches = matches.filter(
    ({ pageIndex }) =>
      pageIndex === activeMatch?.pageIndex ||
      Math.abs(pageIndex - currentPageIndex) <= HIGHLIGHT_PAGE_RADIUS,
  );
  const highlights = useMatchHighlights(pdf, nearMatches, activeMatch);

  function setFindText(text: string): void {
    setSearch({ findText: text, startPageIndex: currentPageIndex, stepCount: 0 });
  }

  function closeFind(): void {
    setIsOpen(false);
    setFindText('');
  }

  const progress = {
    findText,
    pageCount: pdf.layout.length,
    matchCount: matches.length,
    activeIndex: activeMatch ? matches.indexOf(activeMatch) : 0,
  };
  const controlsProps = {
    findText,
    statusLabel: pageTexts ? formatFindStatus({ ...progress, pageTexts }) : '',
    hasMatches: matches.length > 0,
    onChangeText: setFindText,
    onStep: (direction: number) => setSearch({ ...search, stepCount: stepCount + direction }),
    onDone: closeFind,
  };
  return {
    controlsProps: isOpen ? controlsProps : null,
    highlights,
    openFind: () => setIsOpen(true),
    closeFind,
  };
}
