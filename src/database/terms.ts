import { eq, getTableColumns } from 'drizzle-orm';

import type { Term } from '@/domain/calendar/term';

import type { QueryExecutor } from './Database';
import { terms } from './schema/calendar';

const { isDismissed: isDismissedColumn, ...termColumns } = getTableColumns(terms);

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
  const { id, ...fields } = { ...term, isDismissed };
  await executor
    .insert(terms)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: terms.id, set: fields });
}
