import type { ProgressListener } from '@/domain/progress';

/** Visits `rows` in sequence and reports progress after each. */
export async function forEachRow<Row>(
  rows: readonly Row[],
  onProgress: ProgressListener | undefined,
  visitRow: (row: Row) => Promise<void>,
): Promise<void> {
  for (const [index, row] of rows.entries()) {
    await visitRow(row);
    onProgress?.((index + 1) / rows.length);
  }
}
