/** Parsing more strokes than this in one task would drop frames. */
const BATCH_ROW_COUNT = 500;

/** Reads every row with one statement for each batch. Call it in a transaction, so that no offset shifts. */
export async function readInBatches<Row>(
  readBatch: (limit: number, offset: number) => PromiseLike<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let offset = 0; rows.length === offset; offset += BATCH_ROW_COUNT) {
    rows.push(...(await readBatch(BATCH_ROW_COUNT, offset)));
  }
  return rows;
}
