import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { listRecallNotes } from '@/database/reminders';
import { drawingElements } from '@/database/schema/drawings';
import { notes } from '@/database/schema/notes';

import type { AppContext } from '../AppContext';
import { notificationScheduleQuery } from './loadNotificationSchedule';
import { reconcileNotifications } from './reconcileNotifications';

const AUTOSAVED_TABLES: SQLiteTable[] = [notes, drawingElements];

interface ReminderSync {
  /** Resolves when every change so far has been reconciled. */
  waitUntilIdle(): Promise<void>;
  stop(): void;
}

/** Reconciles now, on foreground, on a time zone change and after each write that affects reminders. */
export function startReminderSync(context: AppContext): ReminderSync {
  const { database, services } = context;
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isScheduleStale = false;
  let recallNotesJson = '';
  let timeZone = services.deviceSettings.getTimeZone();

  // Autosave writes every 2 s. Unless it adds or removes a note, it costs one query.
  async function reconcileIfStale(): Promise<void> {
    const wasScheduleStale = isScheduleStale;
    isRunQueued = false;
    isScheduleStale = false;

    const previousJson = recallNotesJson;
    const recallNotes = await listRecallNotes(database, services.clock.getCurrentTime());
    recallNotesJson = JSON.stringify(recallNotes);
    if (wasScheduleStale || recallNotesJson !== previousJson) {
      await reconcileNotifications(context);
    }
  }

  /** A burst of writes shares one run, which starts after the last of them. */
  function queueRun(): void {
    if (isRunQueued) return;
    isRunQueued = true;
    lastRun = lastRun.then(reconcileIfStale).catch(services.diagnostics.reportError);
  }

  function invalidateSchedule(): void {
    isScheduleStale = true;
    timeZone = services.deviceSettings.getTimeZone();
    queueRun();
  }

  const scheduleTables = notificationScheduleQuery.tables.filter(
    (table) => !AUTOSAVED_TABLES.includes(table),
  );
  const unsubscribeFunctions = [
    database.subscribeToTables(scheduleTables, invalidateSchedule),
    database.subscribeToTables(AUTOSAVED_TABLES, queueRun),
    services.appLifecycle.subscribeToStateChange((state) => {
      if (state === 'foreground') invalidateSchedule();
    }),
    services.clock.subscribeToMinuteChange(() => {
      if (services.deviceSettings.getTimeZone() !== timeZone) invalidateSchedule();
    }),
  ];
  invalidateSchedule();

  return {
    async waitUntilIdle() {
      // A run that stores its result queues another.
      let awaitedRun;
      while (awaitedRun !== lastRun) {
        awaitedRun = lastRun;
        await awaitedRun;
      }
    },
    stop: () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
  };
}
