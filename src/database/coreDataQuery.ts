import type { Week } from '@/domain/calendar/week';
import type { Entitlement } from '@/domain/entitlement/entitlement';
import type { Module } from '@/domain/modules/module';
import type { ModuleTerm } from '@/domain/modules/moduleTerms';
import { disambiguateTermNames } from '@/domain/schedule/termSections';
import type { Settings } from '@/domain/settings';

import { defineQuery } from './defineQuery';
import { listPurchasedEntitlements } from './entitlements';
import { listModules } from './modules';
import { listModuleTerms } from './moduleTerms';
import { terms, weeks } from './schema/calendar';
import { modules, moduleTerms } from './schema/modules';
import { settings, deviceState } from './schema/settings';
import { getSettings } from './settings';
import { listWeeks } from './weeks';

export interface CoreData {
  settings: Settings;
  weeks: Week[];
  modules: Module[];
  moduleTerms: ModuleTerm[];
  purchasedEntitlements: Entitlement[];
}

export const coreDataQuery = defineQuery(
  [settings, terms, weeks, modules, moduleTerms, deviceState],
  async ({ database }): Promise<CoreData> => ({
    settings: await getSettings(database),
    weeks: disambiguateTermNames(await listWeeks(database)),
    modules: await listModules(database),
    moduleTerms: await listModuleTerms(database),
    purchasedEntitlements: await listPurchasedEntitlements(database),
  }),
);
