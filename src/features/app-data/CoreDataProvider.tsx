import type { ReactElement, ReactNode } from 'react';

import { listPurchasedEntitlements } from '@/database/entitlements';
import { listModules } from '@/database/modules';
import { terms, weeks } from '@/database/schema/calendar';
import { modules } from '@/database/schema/modules';
import { deviceState, settings } from '@/database/schema/settings';
import { getSettings } from '@/database/settings';
import { listWeeks } from '@/database/weeks';
import { getCurrentWeek, type Week } from '@/domain/calendar/week';
import type { Entitlement } from '@/domain/entitlement/entitlement';
import type { Module } from '@/domain/modules/module';
import type { Settings } from '@/domain/settings/settings';
import { createRequiredContext } from '@/services/createRequiredContext';
import { useToday } from '@/ui/TimeProvider';
import type { AppContext } from '@/use-cases/AppContext';

import { useDatabaseQuery } from './useDatabaseQuery';

interface CoreData {
  settings: Settings;
  weeks: Week[];
  modules: Module[];
  purchasedEntitlements: Entitlement[];
}

const [CoreDataContext, useCoreData] = createRequiredContext<CoreData>('CoreDataContext');

async function readCoreData({ database }: AppContext): Promise<CoreData> {
  return {
    settings: await getSettings(database),
    weeks: await listWeeks(database),
    modules: await listModules(database),
    purchasedEntitlements: await listPurchasedEntitlements(database),
  };
}

/** Renders `children` once the data that nearly every screen needs is loaded. */
export function CoreDataProvider({ children }: { children: ReactNode }): ReactElement | null {
  const coreData = useDatabaseQuery({
    key: ['coreData'],
    tables: [settings, terms, weeks, modules, deviceState],
    read: readCoreData,
  });
  return coreData ? <CoreDataContext value={coreData}>{children}</CoreDataContext> : null;
}

export function useSettings(): Settings {
  return useCoreData().settings;
}

/** Returns every week, sorted and contiguous. It is empty before set-up. */
export function useWeeks(): Week[] {
  return useCoreData().weeks;
}

/** Returns the modules that are not deleted, in the student's order. */
export function useModules(): Module[] {
  return useCoreData().modules;
}

/** To gate a feature, use `useEntitlement` instead. */
export function usePurchasedEntitlements(): Entitlement[] {
  return useCoreData().purchasedEntitlements;
}

export function useCurrentWeek(): Week | undefined {
  return getCurrentWeek(useWeeks(), useToday());
}
