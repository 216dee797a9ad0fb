import type { NoteSummary } from './note';
import { formatCount, joinDetails } from '../text/formatText';

/** Returns, for example, "412 words · Drawing · 1 chart". */
export function formatNoteContents({
  wordCount,
  chartCount,
  imageCount,
  hasDrawing,
}: NoteSummary): string {
  return joinDetails([
    wordCount > 0 && formatCount(wordCount, 'word'),
    hasDrawing && 'Drawing',
    chartCount > 0 && formatCount(chartCount, 'chart'),
    imageCount > 0 && formatCount(imageCount, 'photo'),
  ]);
}

export function formatNotePreview({ preview }: NoteSummary): string {
  return preview || 'No text yet';
}
