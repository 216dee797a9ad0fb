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

export interface CoreData {
  settings: Settings;
  weeks: Week[];
  modules: Module[];
  moduleTerms: ModuleTerm[];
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

export const coreDataQuery = defineQuery(
  [settings, calendarProfiles, deviceState, ...CLASS_TABLES],
  async ({ database }): Promise<CoreData> => ({
    settings: await getSettings(database),
    weeks: await listDisplayedWeeks(database),
    modules: await listModules(database),
    moduleTerms: await listModuleTerms(database),
    purchasedEntitlements: await listPurchasedEntitlements(database),
  }),
);
