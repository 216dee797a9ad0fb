import { and, eq, getTableColumns, isNotNull } from 'drizzle-orm';

import { groupByKey } from '@/domain/collections';
import type { Term } from '@/domain/terms/term';
import type { TermChange } from '@/domain/terms/termChanges';

import type { QueryExecutor } from './Database';
import { terms } from './schema/calendar';

const {
  isDismissed: isDismissedColumn,
  deletedAt: deletedAtColumn,
  declinedChangeKeys: declinedChangeKeysColumn,
  ...termColumns
} = getTableColumns(terms);

/** Returns the student's terms in date order, or with `isDismissed` those deleted or declined. */
export function listTerms(executor: QueryExecutor, { isDismissed = false } = {}): Promise<Term[]> {
  return executor
    .select(termColumns)
    .from(terms)
    .where(eq(isDismissedColumn, isDismissed))
    .orderBy(terms.startDate);
}

export async function upsertTerm(
  executor: QueryExecutor,
  term: Term,
  { isDismissed = false } = {},
): Promise<void> {
  const { id, ...fields } = { ...term, isDismissed, deletedAt: null };
  await executor
    .insert(terms)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: terms.id, set: fields });
}

export async function markTermDeleted(
  executor: QueryExecutor,
  termId: string,
  deletedAt: Date,
): Promise<void> {
  await executor.update(terms).set({ isDismissed: true, deletedAt }).where(eq(terms.id, termId));
}

export async function findDeletedTerm(
  executor: QueryExecutor,
  termId: string,
): Promise<Term | undefined> {
  const [term] = await executor
    .select(termColumns)
    .from(terms)
    .where(and(eq(terms.id, termId), isNotNull(deletedAtColumn)));
  return term;
}

/** Returns the keys of the declined changes by term id. */
export async function getDeclinedChangeKeys(
  executor: QueryExecutor,
): Promise<Map<string, string[]>> {
  const rows = await executor.select({ id: terms.id, keys: declinedChangeKeysColumn }).from(terms);
  return new Map(rows.map(({ id, keys }) => [id, keys]));
}

export async function declineTermChanges(
  transaction: QueryExecutor,
  changes: readonly TermChange[],
): Promise<void> {
  const storedKeys = await getDeclinedChangeKeys(transaction);
  for (const [termId, termChanges] of groupByKey(changes, (change) => change.termId)) {
    const keys = new Set([...(storedKeys.get(termId) ?? []), ...termChanges.map(({ key }) => key)]);
    await transaction
      .update(terms)
      .set({ declinedChangeKeys: [...keys] })
      .where(eq(terms.id, termId));
  }
}
