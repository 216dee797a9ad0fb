import { getSettings, updateSettings } from '@/database/settings';
import { getReminderKindChanges, type ReminderKind } from '@/domain/reminders/reminder';

import type { AppContext } from '../AppContext';

/** Switching a kind on asks for permission. `isBlocked` is true if it is on but cannot deliver. */
export async function setReminderKindEnabled(
  { database, services: { notifications } }: AppContext,
  kind: ReminderKind,
  isEnabled: boolean,
): Promise<{ isBlocked: boolean }> {
  // The prompt precedes the write, which would otherwise open the permission sheet beneath it.
  if (isEnabled && (await notifications.getPermissionStatus()) === 'undetermined') {
    await notifications.requestPermission();
  }
  await database.runTransaction(async (transaction) => {
    const settings = await getSettings(transaction);
    await updateSettings(transaction, getReminderKindChanges(settings, kind, isEnabled));
  });
  return { isBlocked: isEnabled && (await notifications.getPermissionStatus()) !== 'granted' };
}
