import type { QueryExecutor } from '@/database/Database';
import type { CalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import type { IdGenerator } from '@/services/IdGenerator';

import { ensureWeeksThrough } from '../terms/ensureWeeks';

/** Creates any missing weeks from `today` to `dueDate`, and returns all weeks. */
export async function ensurePlanWeeks(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  today: CalendarDate,
  dueDate: CalendarDate,
): Promise<Week[]> {
  await ensureWeeksThrough(transaction, idGenerator, today);
  return ensureWeeksThrough(transaction, idGenerator, dueDate);
}
