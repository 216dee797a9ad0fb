import type { ListMarker } from './listMarker';
import type { PartLabel } from './partLabel';

export interface Block {
  kind: 'heading' | 'item' | 'row' | 'paragraph';
  /** Position in the brief. */
  index: number;
  /** Without markup or list marker. A row's cells are joined by `CELL_SEPARATOR`. */
  text: string;
  /** The start of `text` that names the block: a heading, a run-in label or a first cell. */
  label: string | null;
  part: PartLabel | null;
  marker: ListMarker | null;
  indent: number;
  /** A heading contains the following headings of a greater level. */
  headingLevel: number;
}

/** Levels 1 to 6 are Markdown's. These two are inferred from a line's weight and length. */
export const BOLD_HEADING_LEVEL = 7;
export const PLAIN_HEADING_LEVEL = 8;
