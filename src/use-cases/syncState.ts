import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AssessmentFeed } from '@/domain/exams/assessment';
import type { SourceTimetable } from '@/domain/setup/sourceTimetable';
import type { TimetableOffer } from '@/domain/setup/timetableOffer';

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

export interface AssessmentSyncState {
  /** The sources that held an exam or a deadline at the last sync. */
  feeds: AssessmentFeed[];
  /** True if the last sync skipped a learning platform that has too many deadlines. */
  hasOversizedSource: boolean;
  /** True after set-up. It is not stored, so that the next launch suggests nothing. */
  isPlatformSuggested: boolean;
}

export interface Sync<State> {
  store: StoreApi<State>;
  /** Serializes the operations that update `store`, so that an older result never replaces a newer one. */
  mutex: Mutex;
}

export function createSync<State>(initialState: State): Sync<State> {
  return { store: createStore<State>(() => initialState), mutex: new Mutex() };
}
