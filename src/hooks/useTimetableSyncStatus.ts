import { min } from 'date-fns/min';
import { useStore } from 'zustand';

import { calendarLinksQuery } from '@/database/calendarLinks';
import { countSelectedChanges } from '@/domain/setup/timetableOffer';
import type { SyncProblem } from '@/use-cases/syncState';

import { useAppContext } from './AppContextProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

interface TimetableSyncStatus {
  problem: SyncProblem | null;
  /** The changes that await confirmation on the `TimetableChanges` screen. */
  pendingChangeCount: number;
  hasPendingTerm: boolean;
  /** When the least recent source was read. Null before the first sync, and without a source. */
  lastSyncedAt: Date | null;
}

export function useTimetableSyncStatus(): TimetableSyncStatus {
  const { store } = useAppContext().timetableSync;
  const syncedAt = useStore(store, (state) => state.lastSyncedAt);
  const links = useDatabaseQuery(calendarLinksQuery, 'timetable') ?? [];
  return {
    problem: useStore(store, (state) => state.problem),
    pendingChangeCount: useStore(store, ({ offer }) => (offer ? countSelectedChanges(offer) : 0)),
    hasPendingTerm: useStore(
      store,
      ({ offer }) => offer?.terms.some((term) => term.isSelected) ?? false,
    ),
    lastSyncedAt: syncedAt && min([syncedAt, ...links.map(({ status }) => status.succeededAt)]),
  };
}
