import type { NoteSummary } from './note';
import { formatCount, joinDetails } from '../text/formatText';

/** The number of details that fit on one line of a module card. */
const MAX_DETAIL_COUNT = 2;

/** Returns, for example, "412 words · 1 chart". */
export function formatNoteContents({
  wordCount,
  chartCount,
  imageCount,
  hasDrawing,
}: NoteSummary): string {
  const details = [
    wordCount > 0 && formatCount(wordCount, 'word'),
    hasDrawing && 'Drawing',
    chartCount > 0 && formatCount(chartCount, 'chart'),
    imageCount > 0 && formatCount(imageCount, 'photo'),
  ];
  return joinDetails(details.filter(Boolean).slice(0, MAX_DETAIL_COUNT));
}

export function formatNotePreview({ preview }: NoteSummary): string {
  return preview || 'No text yet';
}
