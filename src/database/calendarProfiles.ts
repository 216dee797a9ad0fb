import { type CalendarProfile, DEFAULT_CALENDAR_PROFILE } from '@/domain/terms/calendarProfile';
import type { StoredCalendar } from '@/domain/terms/compareTerms';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { calendarProfiles, terms } from './schema/calendar';
import { getDeclinedChangeKeys, listTerms } from './terms';

export async function getCalendarProfile(executor: QueryExecutor): Promise<CalendarProfile> {
  const [profile] = await executor.select().from(calendarProfiles);
  return profile ?? DEFAULT_CALENDAR_PROFILE;
}

export async function setCalendarProfile(
  transaction: QueryExecutor,
  profile: CalendarProfile,
): Promise<void> {
  await transaction.delete(calendarProfiles);
  await transaction.insert(calendarProfiles).values(profile);
}

export async function getStoredCalendar(executor: QueryExecutor): Promise<StoredCalendar> {
  return {
    profile: await getCalendarProfile(executor),
    terms: await listTerms(executor),
    declinedChangeKeys: await getDeclinedChangeKeys(executor),
  };
}

export const storedCalendarQuery = defineQuery([calendarProfiles, terms], ({ database }) =>
  getStoredCalendar(database),
);
