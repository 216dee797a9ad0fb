import { groupByKey } from '../../collections';
import type { BriefLine } from '../parsing/briefLines';
import { DATE_PATTERN } from '../text/parseDates';
import { hasLengthOrMarks, parseMarksLabel } from '../text/sizes';

/** Sibling lines of one form, such as the items of a list or "Part A" to "Part C". */
export interface Series {
  lines: BriefLine[];
  /** The line that introduces them. */
  leadIn: string;
  /** True inside one of several lines that each state a length or marks. */
  isSubdivision: boolean;
}

/** Returns a key that the lines of one series share, or null for prose. */
function getSeriesKey(line: BriefLine, runIndex: number): string | null {
  const { kind, part, marker, label, headingLevel } = line;
  if (part) return part.noun;
  if (kind === 'heading') {
    if (line.index === 0 || DATE_PATTERN.test(line.text)) return null;
    const sizeKind = parseMarksLabel(line.text) ? 'marks' : hasLengthOrMarks(line.text);
    return `heading ${headingLevel} ${marker?.style ?? sizeKind}`;
  }
  if (kind === 'paragraph') return label === null || line.text.endsWith(':') ? null : 'label';
  return `${kind} ${runIndex}`;
}

export function listSeries(
  siblings: readonly BriefLine[],
  parentText = '',
  isSubdivision = false,
): Series[] {
  let runIndex = 0;
  const entries = siblings.map((line, index) => {
    const previousLine = siblings[index - 1];
    const isSameStyle = line.marker?.style === previousLine?.marker?.style;
    if (line.kind !== previousLine?.kind || !isSameStyle) runIndex += 1;
    // A paragraph with sub-points introduces those, not the next line.
    const followsProse = previousLine?.kind === 'paragraph' && previousLine.children.length === 0;
    const leadIn = followsProse ? previousLine.fullText : parentText;
    return { line, leadIn, key: getSeriesKey(line, runIndex) };
  });
  const siblingSeries = [...groupByKey(entries, ({ key }) => key)]
    .filter(([key, members]) => key !== null && members.length > 1)
    .map(([, members]) => ({
      isSubdivision,
      lines: members.map(({ line }) => line),
      leadIn: members[0].leadIn,
    }));
  const sizedLines = new Set(siblings.filter(({ text }) => hasLengthOrMarks(text)));
  const isSizedPart = (line: BriefLine): boolean => sizedLines.size > 1 && sizedLines.has(line);
  const nestedSeries = siblings.flatMap((line) =>
    listSeries(line.children, line.text, isSubdivision || isSizedPart(line)),
  );
  return [...siblingSeries, ...nestedSeries];
}
