/** The width of the column of hours. */
export const HOUR_COLUMN_WIDTH = 38;
export const GRID_END_PADDING = 2;
/** The space between adjacent blocks. */
export const BLOCK_GAP = 3;
