import { setConnectedCalendars } from '@/database/connectedCalendars';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import type { DownloadedLink } from '@/domain/calendar-links/calendarLink';
import type { TimetableChanges, TimetableOffer } from '@/domain/setup/timetableOffer';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import { UserFacingError } from '@/domain/UserFacingError';
import type { PickedFile } from '@/services/FilePicker';

import type { AppContext } from '../AppContext';
import { applySourceTimetable, type SyncedClasses } from './applySourceTimetable';
import { refreshTimetableOffer } from './loadTimetableOffer';
import { readConnectedTimetable } from './readConnectedTimetable';
import { readFileTimetable } from './readTimetable';
import { storeFileEvents } from './storeFileEvents';
import { storeSelection } from './storeSelection';
import { addCalendarLink } from '../calendar-links/editCalendarLinks';
import { refreshCalendarLinks } from '../calendar-links/refreshCalendarLinks';
import { type TaskOptions, throwIfAborted } from '../runInTimeSlices';
import { runPublishedTask } from '../syncState';
import { ensureClassWeek } from '../terms/ensureWeeks';
import { waitForAll } from '../waitForAll';

/** Resolves to `undefined` if no source can be read or the student cancels. */
async function syncConnectedCalendars(context: AppContext): Promise<SyncedClasses | undefined> {
  const { database, services } = context;
  const { store } = context.timetableSync;
  const result = await runPublishedTask(
    (task) => readConnectedTimetable(context, task),
    (readTask) => store.setState({ readTask }),
  );
  if (!result) return undefined;
  const { sourceTimetable, problem } = result;
  if (!sourceTimetable) {
    store.setState(problem ? { problem } : { problem, sourceTimetable: null, lastSyncedAt: null });
    return undefined;
  }

  const syncedClasses = await database.runTransaction((transaction) =>
    applySourceTimetable(transaction, services, sourceTimetable),
  );
  store.setState({ problem, sourceTimetable, lastSyncedAt: services.clock.getCurrentTime() });
  return syncedClasses;
}

/** Updates what depends on the stored classes: the current week and the offer. */
async function finishSync(
  context: AppContext,
  syncedClasses?: SyncedClasses,
): Promise<TimetableOffer> {
  const { clock, idGenerator } = context.services;
  await context.database.runTransaction((transaction) =>
    ensureClassWeek(transaction, idGenerator, toCalendarDate(clock.getCurrentTime())),
  );
  return refreshTimetableOffer(context, syncedClasses);
}

/** Reads the connected calendars and publishes the result in the sync store. It never rejects. */
export function syncTimetable(context: AppContext): Promise<void> {
  const { store, mutex } = context.timetableSync;
  return mutex.runExclusive(async () => {
    store.setState({ isSyncing: true });
    try {
      await finishSync(context, await syncConnectedCalendars(context));
      store.setState({ isSyncing: false });
    } catch (error) {
      context.services.diagnostics.reportError(error);
      store.setState({ problem: 'readFailed', isSyncing: false });
    }
  });
}

/** Syncs while it downloads the links. `TimetableSyncHost` syncs again if a copy changes. */
export function refreshTimetable(context: AppContext, { isForced = false } = {}): Promise<void> {
  return waitForAll([
    syncTimetable(context),
    refreshCalendarLinks(context, 'timetable', { isForced }),
  ]);
}

/** Replaces the connected calendars, which `TimetableSyncHost` then syncs. Modules and terms stay. */
export function connectCalendars(
  { database, services }: AppContext,
  calendars: readonly DeviceCalendar[],
): Promise<void> {
  return database.runTransaction((transaction) =>
    setConnectedCalendars(transaction, services.idGenerator, calendars),
  );
}

/** Stores `link`, syncs, and returns the resulting offer. */
export async function addTimetableLink(
  context: AppContext,
  link: DownloadedLink,
): Promise<TimetableOffer | null> {
  await addCalendarLink(context, link, { purpose: 'timetable' });
  await syncTimetable(context);
  return context.timetableSync.store.getState().offer;
}

/** Prompts for access, or opens the system settings once the system no longer prompts. */
export async function restoreCalendarAccess(context: AppContext): Promise<void> {
  const { calendar, deviceSettings } = context.services;
  const previousStatus = await calendar.getPermissionStatus();
  if ((await calendar.requestPermission()) === 'granted') await syncTimetable(context);
  else if (previousStatus === 'denied') await deviceSettings.openAppSettings();
}

/** Updates the classes of known modules from an `.ics` file, and returns the resulting offer. */
export async function importTimetableFile(
  context: AppContext,
  file: PickedFile,
  task: TaskOptions = {},
): Promise<TimetableOffer> {
  const sourceTimetable = await readFileTimetable(context, file, task);
  if (sourceTimetable.detected.modules.length === 0) {
    throw new UserFacingError(`file has ${sourceTimetable.events.length} events and no classes`, {
      userMessage: 'There are no classes in that file. Nothing has changed.',
    });
  }
  return context.timetableSync.mutex.runExclusive(async () => {
    const { sourceTimetable: feed, offer: previousOffer } = context.timetableSync.store.getState();
    await context.database.runTransaction(async (transaction) => {
      await storeFileEvents(transaction, sourceTimetable);
      await applySourceTimetable(transaction, context.services, sourceTimetable);
      // A feed is authoritative for its own modules.
      if (feed) await applySourceTimetable(transaction, context.services, feed);
      throwIfAborted(task);
    });
    const previousIds = new Set(previousOffer?.modules.map(({ id }) => id));
    const offer = await finishSync(context);
    return { ...offer, hasNewModules: offer.modules.some(({ id }) => !previousIds.has(id)) };
  });
}

/** Applies the selected `changes`. The others move to the offer's `declined`. */
export function confirmTimetableOffer(
  context: AppContext,
  changes: TimetableChanges,
): Promise<void> {
  const { database, services } = context;
  const { store, mutex } = context.timetableSync;
  return mutex.runExclusive(async () => {
    const { sourceTimetable } = store.getState();
    await database.runTransaction(async (transaction) => {
      await storeSelection(transaction, services.idGenerator, changes);
      if (sourceTimetable) await applySourceTimetable(transaction, services, sourceTimetable);
    });
    await finishSync(context);
  });
}
