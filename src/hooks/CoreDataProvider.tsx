import { type ReactElement, type ReactNode, useMemo } from 'react';

import {
  type CalendarData,
  calendarDataQuery,
  type PreferenceData,
  preferenceDataQuery,
} from '@/database/coreDataQueries';
import { getCurrentWeek, type Week } from '@/domain/calendar/week';
import type { Entitlement } from '@/domain/entitlement/entitlement';
import type { ModuleTerm } from '@/domain/modules/moduleTerms';
import { type ListedModule, sortModulesByTerm } from '@/domain/schedule/listedModules';
import { findTermSection, splitIntoTermSections } from '@/domain/schedule/termSections';
import type { Settings } from '@/domain/settings';
import { createRequiredContext } from '@/services/createRequiredContext';
import { useToday } from '@/ui/TimeProvider';

import { useDatabaseQuery } from './useDatabaseQuery';

const [CalendarDataContext, useCalendarData] =
  createRequiredContext<CalendarData>('CalendarDataContext');
const [PreferenceDataContext, usePreferenceData] =
  createRequiredContext<PreferenceData>('PreferenceDataContext');
const [ListedModulesContext, useListedModules] =
  createRequiredContext<ListedModule[]>('ListedModulesContext');

function ListedModulesProvider({ children }: { children: ReactNode }): ReactElement {
  const { weeks, modules, moduleTerms } = useCalendarData();
  const currentWeek = useCurrentWeek();
  const listedModules = useMemo(() => {
    const sections = splitIntoTermSections(weeks);
    const currentTermId = currentWeek && findTermSection(sections, currentWeek.id)?.termId;
    return sortModulesByTerm(modules, moduleTerms, sections, currentTermId);
  }, [modules, moduleTerms, weeks, currentWeek]);
  return <ListedModulesContext value={listedModules}>{children}</ListedModulesContext>;
}

/** Renders `children` once the data that nearly every screen needs is loaded. */
export function CoreDataProvider({ children }: { children: ReactNode }): ReactElement | null {
  const calendarData = useDatabaseQuery(calendarDataQuery);
  const preferenceData = useDatabaseQuery(preferenceDataQuery);
  if (!calendarData || !preferenceData) return null;
  return (
    <PreferenceDataContext value={preferenceData}>
      <CalendarDataContext value={calendarData}>
        <ListedModulesProvider>{children}</ListedModulesProvider>
      </CalendarDataContext>
    </PreferenceDataContext>
  );
}

export function useSettings(): Settings {
  return usePreferenceData().settings;
}

/** Returns every week, sorted and contiguous. It is empty before set-up. */
export function useWeeks(): Week[] {
  return useCalendarData().weeks;
}

/** Returns the modules that are not deleted, those of the current term first. */
export function useModules(): ListedModule[] {
  return useListedModules();
}

export function useModuleTerms(): ModuleTerm[] {
  return useCalendarData().moduleTerms;
}

/** To gate a feature, use `useEntitlement` instead. */
export function usePurchasedEntitlements(): Entitlement[] {
  return usePreferenceData().purchasedEntitlements;
}

export function useCurrentWeek(): Week | undefined {
  return getCurrentWeek(useWeeks(), useToday());
}
