import { type ReactElement, type ReactNode, useMemo } from 'react';

import { type CoreData, coreDataQuery } from '@/database/coreDataQuery';
import { getCurrentWeek, type Week } from '@/domain/calendar/week';
import type { Entitlement } from '@/domain/entitlement/entitlement';
import type { ModuleTerm } from '@/domain/modules/moduleTerms';
import { type ListedModule, sortModulesByTerm } from '@/domain/schedule/listedModules';
import { findTermSection, splitIntoTermSections } from '@/domain/schedule/termSections';
import type { Settings } from '@/domain/settings';
import { createRequiredContext } from '@/services/createRequiredContext';
import { useToday } from '@/ui/TimeProvider';

import { useDatabaseQuery } from './useDatabaseQuery';

const [CoreDataContext, useCoreData] = createRequiredContext<CoreData>('CoreDataContext');
const [ListedModulesContext, useListedModules] =
  createRequiredContext<ListedModule[]>('ListedModulesContext');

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
  const coreData = useDatabaseQuery(coreDataQuery);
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
