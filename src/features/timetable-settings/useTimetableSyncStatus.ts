import { useStore } from 'zustand';

import { countSelectedChanges } from '@/domain/setup/timetableOffer';
import { useAction, useAppContext } from '@/features/app-data';
import { restoreCalendarAccess } from '@/use-cases/timetable/syncTimetable';
import { getTimetableSync } from '@/use-cases/timetable/timetableSyncState';

interface TimetableSyncStatus {
  isAccessRevoked: boolean;
  isCalendarMissing: boolean;
  /** New modules and terms that await confirmation on the `TimetableSettings` screen. */
  pendingChangeCount: number;
  /** Null before the first sync of this launch, and without a connected calendar. */
  lastSyncedAt: Date | null;
  restoreAccess: () => void;
}

export function useTimetableSyncStatus(): TimetableSyncStatus {
  const { store } = getTimetableSync(useAppContext());
  const problem = useStore(store, (state) => state.problem);
  return {
    isAccessRevoked: problem === 'accessRevoked',
    isCalendarMissing: problem === 'calendarMissing',
    pendingChangeCount: useStore(store, ({ offer }) => (offer ? countSelectedChanges(offer) : 0)),
    lastSyncedAt: useStore(store, (state) => state.lastSyncedAt),
    restoreAccess: useAction(restoreCalendarAccess).run,
  };
}
