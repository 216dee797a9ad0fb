import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Week } from '@/domain/calendar/week';

import type { QueryExecutor } from './Database';
import { terms, weeks } from './schema/calendar';
import { writeInChunks } from './writeInChunks';

/** Returns every week, vacations included. The result is sorted by `startDate` and contiguous. */
export function listWeeks(executor: QueryExecutor): Promise<Week[]> {
  return executor
    .select({ ...getTableColumns(weeks), termName: terms.name })
    .from(weeks)
    .leftJoin(terms, eq(terms.id, weeks.termId))
    .orderBy(weeks.startDate);
}

export function upsertWeeks(
  executor: QueryExecutor,
  rows: readonly Omit<Week, 'termName'>[],
): Promise<void> {
  const set = {
    termId: sql`excluded.term_id`,
    startDate: sql`excluded.start_date`,
    isTeaching: sql`excluded.is_teaching`,
    number: sql`excluded.number`,
    label: sql`excluded.label`,
  };
  return writeInChunks(rows, (chunk) =>
    executor.insert(weeks).values(chunk).onConflictDoUpdate({ target: weeks.id, set }),
  );
}
