import { eq, getTableColumns } from 'drizzle-orm';

import type { Week } from '@/domain/calendar/week';

import type { QueryExecutor } from './Database';
import { terms, weeks } from './schema/calendar';

/** Returns every week, vacations included. The result is sorted by `startDate` and contiguous. */
export function listWeeks(executor: QueryExecutor): Promise<Week[]> {
  return executor
    .select({ ...getTableColumns(weeks), termName: terms.name })
    .from(weeks)
    .leftJoin(terms, eq(terms.id, weeks.termId))
    .orderBy(weeks.startDate);
}
