import { isSameDay } from 'date-fns/isSameDay';

import { useSettings } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTimetableSyncStatus } from '@/hooks/useTimetableSyncStatus';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { deletedItemsQuery } from '@/use-cases/deleted-items/deletedItems';

import { useReminderStatusLabel } from './useReminderStatusLabel';

/** The value shown at the end of each row. */
interface SettingsSummary {
  timetable: string | undefined;
  reminders: string | undefined;
  backup: string | undefined;
  deletedItems: string | undefined;
}

export function useSettingsSummary(): SettingsSummary {
  const now = useNow();
  const { formatTime, formatDayMonth, formatRelativeDay } = useDateFormatter();
  const { lastBackupAt } = useSettings();
  const { lastSyncedAt } = useTimetableSyncStatus();
  const reminderStatusLabel = useReminderStatusLabel();
  const deletedItemCount = useDatabaseQuery(deletedItemsQuery)?.length;
  const formatSyncTime = (time: Date): string =>
    `Synced ${isSameDay(time, now) ? formatTime(time) : formatDayMonth(time)}`;

  return {
    deletedItems: deletedItemCount ? String(deletedItemCount) : undefined,
    timetable: lastSyncedAt ? formatSyncTime(lastSyncedAt) : undefined,
    reminders: reminderStatusLabel,
    backup: lastBackupAt === null ? undefined : formatRelativeDay(new Date(lastBackupAt), now),
  };
}
