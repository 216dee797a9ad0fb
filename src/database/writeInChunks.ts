import { splitIntoChunks } from '@/domain/collections';

// SQLite accepts 32,766 parameters per statement.
const MAX_ROW_COUNT = 500;

/** Calls `writeChunk` with at most 500 rows at a time, and not at all if `rows` is empty. */
export async function writeInChunks<Row>(
  rows: readonly Row[],
  writeChunk: (chunk: Row[]) => PromiseLike<unknown>,
): Promise<void> {
  for (const chunk of splitIntoChunks(rows, MAX_ROW_COUNT)) await writeChunk(chunk);
}
