import { setConnectedCalendars } from '@/database/connectedCalendars';
import { setImportedAssessments } from '@/database/importedAssessments';
import type { TimetableOffer } from '@/domain/setup/timetableOffer';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import { UserFacingError } from '@/domain/UserFacingError';
import type { PickedFile } from '@/services/FilePicker';

import type { AppContext } from '../AppContext';
import { applySourceTimetable } from './applySourceTimetable';
import { readConnectedTimetable } from './readConnectedTimetable';
import { readFileTimetable } from './readTimetable';
import { storeSelection } from './storeSelection';
import { type TimetableSyncState } from '../syncState';

async function syncConnectedCalendars(context: AppContext): Promise<Partial<TimetableSyncState>> {
  const { database, services } = context;
  const { sourceTimetable, problem } = await readConnectedTimetable(context);
  if (!sourceTimetable)
    return problem ? { problem } : context.timetableSync.store.getInitialState();

  const offer = await database.runTransaction((transaction) =>
    applySourceTimetable(transaction, services, sourceTimetable),
  );
  return { problem, sourceTimetable, offer, lastSyncedAt: services.clock.getCurrentTime() };
}

/** Reads the connected calendars and publishes the result in the sync store. It never rejects. */
export function syncTimetable(context: AppContext): Promise<void> {
  const { store, mutex } = context.timetableSync;
  return mutex.runExclusive(async () => {
    store.setState({ isSyncing: true });
    try {
      store.setState({ ...(await syncConnectedCalendars(context)), isSyncing: false });
    } catch (error) {
      context.services.diagnostics.reportError(error);
      store.setState({ problem: 'readFailed', isSyncing: false });
    }
  });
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

/** Prompts for access, or opens the system settings once the system no longer prompts. */
export async function restoreCalendarAccess(context: AppContext): Promise<void> {
  const { calendar, deviceSettings } = context.services;
  const previousStatus = await calendar.getPermissionStatus();
  if ((await calendar.requestPermission()) === 'granted') await syncTimetable(context);
  else if (previousStatus === 'denied') await deviceSettings.openAppSettings();
}

/** Updates the classes of known modules from an `.ics` file, and returns its new modules and terms. */
export async function importTimetableFile(
  context: AppContext,
  file: PickedFile,
): Promise<TimetableOffer> {
  const sourceTimetable = await readFileTimetable(context, file);
  if (sourceTimetable.detected.modules.length === 0) {
    throw new UserFacingError(`file has ${sourceTimetable.events.length} events and no classes`, {
      userMessage: 'There are no classes in that file. Nothing has changed.',
    });
  }
  return context.database.runTransaction(async (transaction) => {
    await setImportedAssessments(transaction, sourceTimetable.detected);
    return applySourceTimetable(transaction, context.services, sourceTimetable);
  });
}

/** Adds the selected modules and terms of `offer`. Unselected suggestions are never offered again. */
export function confirmTimetableOffer(context: AppContext, offer: TimetableOffer): Promise<void> {
  const { database, services } = context;
  const { store, mutex } = context.timetableSync;
  return mutex.runExclusive(async () => {
    const isFromCalendar = offer.sourceTimetable.source === 'calendar';
    const sourceTimetable =
      (isFromCalendar && store.getState().sourceTimetable) || offer.sourceTimetable;
    const remainingOffer = await database.runTransaction(async (transaction) => {
      await storeSelection(transaction, services.idGenerator, offer);
      return applySourceTimetable(transaction, services, sourceTimetable);
    });
    if (isFromCalendar) store.setState({ offer: remainingOffer });
  });
}
