import { collapseWhitespace } from '@/domain/text/normalizeText';

export interface TextRun {
  text: string;
  isEmphasized: boolean;
}

/** Smaller text, in points, is hidden from the reader and is not part of the brief. */
export const MIN_VISIBLE_FONT_SIZE = 4;

function joinRuns(runs: readonly TextRun[]): string {
  return runs.map(({ text }) => text).join('');
}

/** Returns one line of Markdown. Only leading emphasis is kept: it marks a heading or a label. */
export function formatRuns(runs: readonly TextRun[]): string {
  const plainIndex = runs.findIndex((run) => !run.isEmphasized && run.text.trim() !== '');
  const label = collapseWhitespace(joinRuns(plainIndex === -1 ? runs : runs.slice(0, plainIndex)));
  const text = collapseWhitespace(joinRuns(runs));
  return label === '' ? text : `**${label}**${text.slice(label.length)}`;
}
