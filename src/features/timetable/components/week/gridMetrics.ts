/** The width of the column of hours. */
export const HOUR_COLUMN_WIDTH = 36;
export const GRID_END_PADDING = 4;
/** The space between adjacent blocks. */
export const BLOCK_GAP = 3;
