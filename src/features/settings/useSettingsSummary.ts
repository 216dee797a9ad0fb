import { isSameDay } from 'date-fns';

import { useSettings } from '@/features/app-data';
import { useTimetableSyncStatus } from '@/features/timetable-settings';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';

/** The value shown at the end of each row. */
interface SettingsSummary {
  timetable: string | undefined;
  backup: string | undefined;
}

export function useSettingsSummary(): SettingsSummary {
  const now = useNow();
  const { formatTime, formatDayMonth, formatRelativeDay } = useDateFormatter();
  const { lastBackupAt } = useSettings();
  const { lastSyncedAt } = useTimetableSyncStatus();
  const formatSyncTime = (time: Date): string =>
    `Synced ${isSameDay(time, now) ? formatTime(time) : formatDayMonth(time)}`;

  return {
    timetable: lastSyncedAt ? formatSyncTime(lastSyncedAt) : undefined,
    backup: lastBackupAt === null ? undefined : formatRelativeDay(new Date(lastBackupAt), now),
  };
}
