import { findModule } from '@/database/modules';
import type { CalendarDate } from '@/domain/calendar/calendarDate';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import { getOrCreateWeekForDate } from '../terms/ensureWeeks';

/** Opens the module's note for the week that contains `date`. */
export async function openClassNote(
  { database, services, noteSessions }: AppContext,
  moduleId: string,
  date: CalendarDate,
): Promise<void> {
  if (!(await findModule(database, moduleId))) {
    throw new UserFacingError(`moduleId ${moduleId} names no active module`, {
      userMessage: 'That module has been deleted.',
    });
  }
  const week = await database.runTransaction((transaction) =>
    getOrCreateWeekForDate(transaction, services.idGenerator, date),
  );
  await noteSessions.open({ moduleId, weekId: week.id });
}
