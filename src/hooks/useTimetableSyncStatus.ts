import { useStore } from 'zustand';

import { countSelectedChanges } from '@/domain/setup/timetableOffer';
import { type SyncProblem } from '@/use-cases/syncState';

import { useAppContext } from './AppContextProvider';

interface TimetableSyncStatus {
  problem: SyncProblem | null;
  /** New modules and terms that await confirmation on the `TimetableSettings` screen. */
  pendingChangeCount: number;
  hasPendingTerm: boolean;
  /** Null before the first sync of this launch, and without a connected calendar. */
  lastSyncedAt: Date | null;
}

export function useTimetableSyncStatus(): TimetableSyncStatus {
  const { store } = useAppContext().timetableSync;
  return {
    problem: useStore(store, (state) => state.problem),
    pendingChangeCount: useStore(store, ({ offer }) => (offer ? countSelectedChanges(offer) : 0)),
    hasPendingTerm: useStore(
      store,
      ({ offer }) => offer?.terms.some((term) => term.isSelected) ?? false,
    ),
    lastSyncedAt: useStore(store, (state) => state.lastSyncedAt),
  };
}
