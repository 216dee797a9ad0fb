import { Mutex } from 'async-mutex';

import type { Database } from '@/database/Database';
import type { PlatformSource } from '@/domain/exams/platformCourses';
import { PdfError } from '@/domain/pdf/PdfError';
import type { FeedDetection } from '@/domain/setup/sourceTimetable';
import type { IcsCalendar } from '@/domain/timetable/ics/parseIcsCalendar';
import type { DeviceServices } from '@/services/Services';

import { DetectionCache } from './DetectionCache';
import { DocumentReader } from './document-reader/DocumentReader';
import { PageImageCache } from './document-reader/PageImageCache';
import { NoteSessionController } from './note-sessions/NoteSessionController';
import {
  type AssessmentSyncState,
  type CalendarLinkSyncState,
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
  timetableCache: DetectionCache<FeedDetection>;
  deadlineLinkCache: DetectionCache<PlatformSource[]>;
  calendarLinkSync: Sync<CalendarLinkSyncState> & {
    /** By URL. */
    parsedCopies: Map<string, { icsText: string; timeZoneKey: string; calendar: IcsCalendar }>;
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
      readTask: null,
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
    timetableCache: new DetectionCache(services, 'timetable.jsonl'),
    deadlineLinkCache: new DetectionCache(services, 'deadlines.jsonl'),
    calendarLinkSync: {
      ...createSync<CalendarLinkSyncState>({ downloadTasks: {} }),
      parsedCopies: new Map(),
    },
    reminderSync: { mutex: new Mutex(), hasScheduledSinceLaunch: false },
    entitlementSync: { hasRequestedDownloadDate: false },
    shareIntake: { collectMutex: new Mutex(), queueMutex: new Mutex(), appendMutex: new Mutex() },
  };
}
