import type { HighlightColor } from '@/theme/appearance';

import { getFlashcardId, getHighlightColor } from './nodeAttributes';
import type { DocumentMark, DocumentNode } from './noteDocument';

/** Consecutive inline nodes that read as one highlight. */
export interface HighlightRun {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  color: HighlightColor;
  flashcardId: string | null;
}

export function findHighlight({ marks }: DocumentNode): DocumentMark | undefined {
  return marks?.find(({ type }) => type === 'highlight');
}

/** A mark without an id extends the highlight beside it. */
function continuesRun(run: HighlightRun, highlight: DocumentMark): boolean {
  const flashcardId = getFlashcardId(highlight);
  const hasOtherId = flashcardId && run.flashcardId && flashcardId !== run.flashcardId;
  return run.color === getHighlightColor(highlight) && !hasOtherId;
}

/** Code cannot have a highlight mark and a formula may lack one, so neither ends a run. */
function isCodeOrMath({ type, marks }: DocumentNode): boolean {
  return type === 'inlineMath' || marks?.[0]?.type === 'code';
}

export function findHighlightRuns(nodes: readonly DocumentNode[]): HighlightRun[] {
  const runs: HighlightRun[] = [];
  let openRun: HighlightRun | undefined;
  nodes.forEach((node, index) => {
    const highlight = findHighlight(node);
    if (!highlight) {
      if (openRun && !isCodeOrMath(node)) openRun = undefined;
      return;
    }
    if (!openRun || !continuesRun(openRun, highlight)) {
      const color = getHighlightColor(highlight);
      openRun = { startIndex: index, endIndex: index, color, flashcardId: null };
      runs.push(openRun);
    }
    openRun.endIndex = index + 1;
    openRun.flashcardId ??= getFlashcardId(highlight);
  });
  return runs;
}
