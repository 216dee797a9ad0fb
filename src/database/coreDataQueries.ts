import type { Week } from '@/domain/calendar/week';
import type { Entitlement } from '@/domain/entitlement/entitlement';
import type { Module } from '@/domain/modules/module';
import type { ModuleTerm } from '@/domain/modules/moduleTerms';
import { disambiguateTermNames } from '@/domain/schedule/termSections';
import type { Settings } from '@/domain/settings';
import { annotateWeeks } from '@/domain/terms/annotateWeeks';

import { getCalendarProfile } from './calendarProfiles';
import { CLASS_TABLES } from './classes';
import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { listPurchasedEntitlements } from './entitlements';
import { listExtraClassDates } from './listExtraClassDates';
import { listModules } from './modules';
import { listModuleTerms } from './moduleTerms';
import { calendarProfiles } from './schema/calendar';
import { settings, deviceState } from './schema/settings';
import { getSettings } from './settings';
import { listTerms } from './terms';
import { listWeeks } from './weeks';

export interface CalendarData {
  weeks: Week[];
  modules: Module[];
  moduleTerms: ModuleTerm[];
}

export interface PreferenceData {
  settings: Settings;
  purchasedEntitlements: Entitlement[];
}

async function listDisplayedWeeks(executor: QueryExecutor): Promise<Week[]> {
  const weeks = disambiguateTermNames(await listWeeks(executor));
  return annotateWeeks(weeks, {
    terms: await listTerms(executor),
    profile: await getCalendarProfile(executor),
    classDates: await listExtraClassDates(executor, weeks),
  });
}

export const calendarDataQuery = defineQuery(
  [calendarProfiles, ...CLASS_TABLES],
  async ({ database }): Promise<CalendarData> => ({
    weeks: await listDisplayedWeeks(database),
    modules: await listModules(database),
    moduleTerms: await listModuleTerms(database),
  }),
);

/** Separate from the calendar, which grows each year, because each foreground writes `deviceState`. */
export const preferenceDataQuery = defineQuery(
  [settings, deviceState],
  async ({ database }): Promise<PreferenceData> => ({
    settings: await getSettings(database),
    purchasedEntitlements: await listPurchasedEntitlements(database),
  }),
);
