import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SourceTimetable } from '@/domain/setup/sourceTimetable';
import type { TimetableOffer } from '@/domain/setup/timetableOffer';

import { createContextState } from './createContextState';

export type SyncProblem = 'accessRevoked' | 'calendarMissing' | 'readFailed';

export interface TimetableSyncState {
  isSyncing: boolean;
  problem: SyncProblem | null;
  /** Null until the first sync of this launch. It is not stored, so that an idle sync writes nothing. */
  lastSyncedAt: Date | null;
  /** The connected calendars' events and detection result, replaced by each successful sync. */
  sourceTimetable: SourceTimetable | null;
  offer: TimetableOffer | null;
}

interface TimetableSync {
  store: StoreApi<TimetableSyncState>;
  /** Serializes syncs and confirmations, so that an older result never replaces a newer one. */
  mutex: Mutex;
}

function createTimetableSync(): TimetableSync {
  const store = createStore<TimetableSyncState>(() => ({
    isSyncing: false,
    problem: null,
    lastSyncedAt: null,
    sourceTimetable: null,
    offer: null,
  }));
  return { store, mutex: new Mutex() };
}

/** Returns the in-memory sync state of this app instance. */
export const getTimetableSync = createContextState(createTimetableSync);
