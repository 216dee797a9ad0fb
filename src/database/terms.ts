import type { Term } from '@/domain/calendar/term';

import type { QueryExecutor } from './Database';
import { terms } from './schema/calendar';

export function listTerms(executor: QueryExecutor): Promise<Term[]> {
  return executor.select().from(terms).orderBy(terms.startDate);
}
