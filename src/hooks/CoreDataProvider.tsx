import { type ReactElement, type ReactNode, useMemo } from 'react';

import { listPurchasedEntitlements } from '@/database/entitlements';
import { listModules } from '@/database/modules';
import { listModuleTerms } from '@/database/moduleTerms';
import { terms, weeks } from '@/database/schema/calendar';
import { modules, moduleTerms } from '@/database/schema/modules';
import { deviceState, settings } from '@/database/schema/settings';
import { getSettings } from '@/database/settings';
import { listWeeks } from '@/database/weeks';
import { getCurrentWeek, type Week } from '@/domain/calendar/week';
import type { Entitlement } from '@/domain/entitlement/entitlement';
import type { Module } from '@/domain/modules/module';
import type { ModuleTerm } from '@/domain/modules/moduleTerms';
import { type ListedModule, sortModulesByTerm } from '@/domain/schedule/listedModules';
import {
  disambiguateTermNames,
  findTermSection,
  splitIntoTermSections,
} from '@/domain/schedule/termSections';
import type { Settings } from '@/domain/settings';
import { createRequiredContext } from '@/services/createRequiredContext';
import { useToday } from '@/ui/TimeProvider';
import type { AppContext } from '@/use-cases/AppContext';

import { useDatabaseQuery } from './useDatabaseQuery';

interface CoreData {
  settings: Settings;
  weeks: Week[];
  modules: Module[];
  moduleTerms: ModuleTerm[];
  purchasedEntitlements: Entitlement[];
}

const [CoreDataContext, useCoreData] = createRequiredContext<CoreData>('CoreDataContext');
const [ListedModulesContext, useListedModules] =
  createRequiredContext<ListedModule[]>('ListedModulesContext');

async function readCoreData({ database }: AppContext): Promise<CoreData> {
  return {
    settings: await getSettings(database),
    weeks: disambiguateTermNames(await listWeeks(database)),
    modules: await listModules(database),
    moduleTerms: await listModuleTerms(database),
    purchasedEntitlements: await listPurchasedEntitlements(database),
  };
}

function ListedModulesProvider({ children }: { children: ReactNode }): ReactElement {
  const coreData = useCoreData();
  const currentWeek = useCurrentWeek();
  const listedModules = useMemo(() => {
    const sections = splitIntoTermSections(coreData.weeks);
    const currentTermId = currentWeek && findTermSection(sections, currentWeek.id)?.termId;
    return sortModulesByTerm(coreData.modules, coreData.moduleTerms, sections, currentTermId);
  }, [coreData.modules, coreData.moduleTerms, coreData.weeks, currentWeek]);
  return <ListedModulesContext value={listedModules}>{children}</ListedModulesContext>;
}

/** Renders `children` once the data that nearly every screen needs is loaded. */
export function CoreDataProvider({ children }: { children: ReactNode }): ReactElement | null {
  const coreData = useDatabaseQuery({
    key: ['coreData'],
    tables: [settings, terms, weeks, modules, moduleTerms, deviceState],
    read: readCoreData,
  });
  if (!coreData) return null;
  return (
    <CoreDataContext value={coreData}>
      <ListedModulesProvider>{children}</ListedModulesProvider>
    </CoreDataContext>
  );
}

export function useSettings(): Settings {
  return useCoreData().settings;
}

/** Returns every week, sorted and contiguous. It is empty before set-up. */
export function useWeeks(): Week[] {
  return useCoreData().weeks;
}

/** Returns the modules that are not deleted, those of the current term first. */
export function useModules(): ListedModule[] {
  return useListedModules();
}

export function useModuleTerms(): ModuleTerm[] {
  return useCoreData().moduleTerms;
}

/** To gate a feature, use `useEntitlement` instead. */
export function usePurchasedEntitlements(): Entitlement[] {
  return useCoreData().purchasedEntitlements;
}

export function useCurrentWeek(): Week | undefined {
  return getCurrentWeek(useWeeks(), useToday());
}
