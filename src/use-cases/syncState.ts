import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AssessmentFeed } from '@/domain/exams/assessment';
import type { SourceTimetable } from '@/domain/setup/sourceTimetable';
import type { TimetableOffer } from '@/domain/setup/timetableOffer';

import { TaskAbortedError, type TaskOptions } from './runInTimeSlices';

/** Work that outlives the screen that started it, so that any screen can show or cancel it. */
export interface RunningTask {
  /** Null until the task has run for longer than one time slice. */
  progressFraction: number | null;
  cancel: () => void;
}

export type SyncProblem = 'accessRevoked' | 'calendarMissing' | 'readFailed';

export interface TimetableSyncState {
  isSyncing: boolean;
  /** The part of a sync that reads the sources. The writes that follow cannot be cancelled. */
  readTask: RunningTask | null;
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

export interface CalendarLinkSyncState {
  /** By link id. */
  downloadTasks: Record<string, RunningTask | null>;
}

export interface Sync<State> {
  store: StoreApi<State>;
  /** Serializes the operations that update `store`, so that an older result never replaces a newer one. */
  mutex: Mutex;
}

export function createSync<State>(initialState: State): Sync<State> {
  return { store: createStore<State>(() => initialState), mutex: new Mutex() };
}

/** Publishes the progress of `operation`, then null. Resolves to `undefined` if it is cancelled. */
export async function runPublishedTask<Result>(
  operation: (task: TaskOptions) => Promise<Result>,
  publishTask: (task: RunningTask | null) => void,
): Promise<Result | undefined> {
  const controller = new AbortController();
  const publishProgress = (progressFraction: number | null): void =>
    publishTask({ progressFraction, cancel: () => controller.abort() });
  publishProgress(null);
  try {
    return await operation({ signal: controller.signal, onProgress: publishProgress });
  } catch (error) {
    if (error instanceof TaskAbortedError) return undefined;
    throw error;
  } finally {
    publishTask(null);
  }
}
