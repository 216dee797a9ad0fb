import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { SHARED_CALENDARS } from '@/database/shareInbox';
import type { SharedCalendarFile } from '@/domain/share-intake/sharedCalendar';
import type { PickedFile } from '@/services/FilePicker';

import type { AppContext } from '../AppContext';
import { getShareDirectory } from './collectShare';

/** Returns a temporary copy, which outlasts `removeSharedCalendar`. */
export async function copySharedCalendar(
  { services: { fileStorage } }: AppContext,
  { path, fileName, byteCount }: SharedCalendarFile,
): Promise<PickedFile> {
  const temporaryPath = fileStorage.createTemporaryPath('shared.ics');
  await fileStorage.copyFile(path, temporaryPath);
  return { path: temporaryPath, fileName, byteCount, mimeType: 'text/calendar' };
}

export async function removeSharedCalendar(
  { database, services }: AppContext,
  calendarId: string,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const calendars = await getDeviceState(transaction, SHARED_CALENDARS);
    const remainingCalendars = calendars.filter(({ id }) => id !== calendarId);
    await setDeviceState(transaction, SHARED_CALENDARS, remainingCalendars);
  });
  await services.fileStorage.deleteDirectory(getShareDirectory(calendarId));
}
