import type { BriefLine } from '../parsing/briefLines';
import { trimPunctuation } from '../text/sentences';

/** Stands for consecutive lines that look like policy. */
interface PolicyRow {
  kind: 'policy';
  /** The index of its first line. */
  index: number;
  title: string;
  lineCount: number;
  isExpanded: boolean;
}

export type BriefRow = BriefLine | PolicyRow;

const MAX_UNCOLLAPSED_LINE_COUNT = 30;
const MIN_POLICY_LINE_COUNT = 3;

export function isLongBrief(lines: readonly BriefLine[]): boolean {
  return lines.length > MAX_UNCOLLAPSED_LINE_COUNT;
}

/** Splits `lines` where policy starts or ends, and at each heading. */
function splitSections(lines: readonly BriefLine[]): [BriefLine, ...BriefLine[]][] {
  const sections: [BriefLine, ...BriefLine[]][] = [];
  for (const line of lines) {
    const section = sections.at(-1);
    if (section?.[0].isPolicy === line.isPolicy && line.kind !== 'heading') section.push(line);
    else sections.push([line]);
  }
  return sections;
}

/** Collapses the policy sections of a long brief, except those that have a line in `visibleIndexes`. */
export function listBriefRows(
  lines: readonly BriefLine[],
  visibleIndexes: ReadonlySet<number>,
  expandedIndexes: readonly number[],
): BriefRow[] {
  if (!isLongBrief(lines)) return [...lines];
  return splitSections(lines).flatMap((section): BriefRow[] => {
    const [{ index, isPolicy, label, text }] = section;
    const lineCount = section.length;
    const isCollapsible = isPolicy && lineCount >= MIN_POLICY_LINE_COUNT;
    if (!isCollapsible || section.some((line) => visibleIndexes.has(line.index))) return section;
    const isExpanded = expandedIndexes.includes(index);
    const title = trimPunctuation(label ?? text);
    return [
      { kind: 'policy', index, title, lineCount, isExpanded },
      ...(isExpanded ? section : []),
    ];
  });
}
