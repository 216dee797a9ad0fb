import { getCalendarProfile } from '@/database/calendarProfiles';
import { calendarProfiles, terms } from '@/database/schema/calendar';
import { listTerms } from '@/database/terms';
import type { CalendarProfile } from '@/domain/terms/calendarProfile';
import type { Term } from '@/domain/terms/term';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useStoredCalendar(): { profile: CalendarProfile; terms: Term[] } | undefined {
  return useDatabaseQuery({
    key: ['storedCalendar'],
    tables: [calendarProfiles, terms],
    read: async ({ database }) => ({
      profile: await getCalendarProfile(database),
      terms: await listTerms(database),
    }),
  });
}
