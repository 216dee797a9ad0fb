import type { Block } from './block';
import { CELL_SEPARATOR } from '../text/sentences';

/** "Marks available", "Word count", "Weighting" */
const UNIT_PATTERNS: readonly (readonly [RegExp, string])[] = [
  [/%|\bweight/i, '%'],
  [/\bwords?\b/i, ' words'],
  [/\b(?:marks?|points)\b/i, ' marks'],
];
/** "700" or "1,000-1,200" */
const NUMBER_CELL_PATTERN = /^\d[\d,–-]*$/;

function findUnit(headerCell: string): string {
  return UNIT_PATTERNS.find(([pattern]) => pattern.test(headerCell))?.[1] ?? '';
}

/** Rewrites "700" as "700 words" in a column headed "Words", so that a row can be read alone. */
export function addColumnUnits(blocks: readonly Block[]): Block[] {
  let units: string[] = [];
  return blocks.map((block, index) => {
    if (block.kind !== 'row') return block;
    const cells = block.text.split(CELL_SEPARATOR);
    // One table can directly follow another, which has a different number of columns.
    const isHeader = blocks[index - 1]?.kind !== 'row' || cells.length > units.length;
    if (isHeader) units = cells.map(findUnit);
    const text = cells
      .map((cell, column) => (NUMBER_CELL_PATTERN.test(cell) ? cell + (units[column] ?? '') : cell))
      .join(CELL_SEPARATOR);
    return { ...block, text };
  });
}
