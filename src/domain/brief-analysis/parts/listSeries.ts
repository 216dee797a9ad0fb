import { groupByKey } from '../../collections';
import type { BriefLine } from '../parsing/briefLines';
import { DATE_PATTERN } from '../text/parseDates';
import { hasLengthOrMarks } from '../text/sizes';

/** Sibling lines of one form, such as the items of a list or "Part A" to "Part C". */
export interface Series {
  lines: BriefLine[];
  /** The line that introduces them. */
  leadIn: string;
  /** True inside one of several lines that each state a length or marks. */
  isSubdivision: boolean;
}

type SeriesScope = Omit<Series, 'lines'>;

const ROOT_SCOPE: SeriesScope = { leadIn: '', isSubdivision: false };

/** Returns a key that the lines of one series share, or null for prose. */
function getSeriesKey(line: BriefLine, runIndex: number): string | null {
  const { kind, part, marker, label, headingLevel } = line;
  if (part) return part.noun;
  if (kind === 'heading') {
    if (line.index === 0 || DATE_PATTERN.test(line.text)) return null;
    return `heading ${headingLevel} ${marker?.style ?? hasLengthOrMarks(line.text)}`;
  }
  if (kind === 'paragraph') return label === null || line.text.endsWith(':') ? null : 'label';
  return `${kind} ${runIndex}`;
}

function startsRun(line: BriefLine, previousLine: BriefLine | undefined): boolean {
  return line.kind !== previousLine?.kind || line.marker?.style !== previousLine.marker?.style;
}

export function listSeries(siblings: readonly BriefLine[], scope = ROOT_SCOPE): Series[] {
  let runIndex = 0;
  const entries = siblings.map((line, index) => {
    const previousLine = siblings[index - 1];
    if (startsRun(line, previousLine)) runIndex += 1;
    // A paragraph with sub-points introduces those, not the next line.
    const followsProse = previousLine?.kind === 'paragraph' && previousLine.children.length === 0;
    const leadIn = followsProse ? previousLine.fullText : scope.leadIn;
    return { line, leadIn, key: getSeriesKey(line, runIndex) };
  });
  const siblingSeries = [...groupByKey(entries, ({ key }) => key)]
    .filter(([key, members]) => key !== null && members.length > 1)
    .map(([, members]) => ({
      ...scope,
      lines: members.map(({ line }) => line),
      leadIn: members[0].leadIn,
    }));
  const sizedLines = new Set(
    siblingSeries
      .map(({ lines }) => lines.filter(({ text }) => hasLengthOrMarks(text)))
      .filter((lines) => lines.length > 1)
      .flat(),
  );
  const nestedSeries = siblings.flatMap((line) =>
    listSeries(line.children, {
      leadIn: line.text,
      isSubdivision: scope.isSubdivision || sizedLines.has(line),
    }),
  );
  return [...siblingSeries, ...nestedSeries];
}
