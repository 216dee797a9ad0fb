import { Mutex } from 'async-mutex';

import type { Database } from '@/database/Database';
import { PdfError } from '@/domain/pdf/PdfError';
import type { IcsCalendar } from '@/domain/timetable/ics/parseIcsCalendar';
import type { DeviceServices } from '@/services/Services';

import { DocumentReader } from './document-reader/DocumentReader';
import { PageImageCache } from './document-reader/PageImageCache';
import { NoteSessionController } from './note-sessions/NoteSessionController';
import {
  type AssessmentSyncState,
  createSync,
  type Sync,
  type TimetableSyncState,
} from './syncState';

/** The first parameter of every use case. There is one for the lifetime of the app. */
export interface AppContext {
  database: Database;
  services: DeviceServices;
  noteSessions: NoteSessionController;
  pdfReader: DocumentReader;
  pageImageCache: PageImageCache;
  timetableSync: Sync<TimetableSyncState>;
  assessmentSync: Sync<AssessmentSyncState>;
  calendarLinkSync: {
    /** Held during a refresh, so that two never download the same link. */
    mutex: Mutex;
    /** By URL. */
    parsedCopies: Map<string, { icsText: string; utcOffset: number; calendar: IcsCalendar }>;
  };
  reminderSync: {
    mutex: Mutex;
    /** A force stop on Android cancels alarms but leaves them listed, so a launch sets each one again. */
    hasScheduledSinceLaunch: boolean;
  };
  entitlementSync: { hasRequestedDownloadDate: boolean };
  shareIntake: {
    /** Separate from the others, so that the system's slot is emptied while an earlier share waits. */
    collectMutex: Mutex;
    /** Held for one pass over the pending shares. */
    queueMutex: Mutex;
    /** A restore holds it too, so that a share received meanwhile goes into the restored notes. */
    appendMutex: Mutex;
  };
}

export function createAppContext(database: Database, services: DeviceServices): AppContext {
  const pdfReader = new DocumentReader(services.fileStorage, (failure) => new PdfError(failure));
  return {
    database,
    services,
    noteSessions: new NoteSessionController({ database, services }),
    pdfReader,
    pageImageCache: new PageImageCache(services.fileStorage, pdfReader),
    timetableSync: createSync<TimetableSyncState>({
      isSyncing: false,
      problem: null,
      lastSyncedAt: null,
      sourceTimetable: null,
      offer: null,
    }),
    assessmentSync: createSync<AssessmentSyncState>({
      feeds: [],
      hasOversizedSource: false,
      isPlatformSuggested: false,
    }),
    calendarLinkSync: { mutex: new Mutex(), parsedCopies: new Map() },
    reminderSync: { mutex: new Mutex(), hasScheduledSinceLaunch: false },
    entitlementSync: { hasRequestedDownloadDate: false },
    shareIntake: { collectMutex: new Mutex(), queueMutex: new Mutex(), appendMutex: new Mutex() },
  };
}
