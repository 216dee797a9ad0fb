import { useQuery } from '@tanstack/react-query';

import { SCHEDULING_STATUS } from '@/database/reminders';
import { isReminderKindEnabled } from '@/domain/reminders/reminder';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useServices } from '@/services/ServicesContext';
import { useForegroundEffect } from '@/ui/useForegroundEffect';

import { useReminderKinds } from './useReminderKinds';

/** Returns `undefined` while permission is missing but no reminder needs it. */
export function useReminderStatusLabel(): string | undefined {
  const { notifications } = useServices();
  const settings = useSettings();
  const kinds = useReminderKinds();
  const schedulingStatus = useDeviceState(SCHEDULING_STATUS);
  const { data: permissionStatus, refetch } = useQuery({
    // Answering the permission prompt changes `schedulingStatus`.
    queryKey: ['notificationPermission', schedulingStatus],
    queryFn: () => notifications.getPermissionStatus(),
    gcTime: 0,
  });
  useForegroundEffect(() => void refetch());

  if (!kinds.some((kind) => isReminderKindEnabled(kind, settings))) return 'Off';
  switch (schedulingStatus) {
    case 'permissionRequired':
    case 'permissionDenied':
      return 'Off';
    case 'failed':
      return 'Some not set';
    default:
      return permissionStatus === 'granted' ? 'On' : undefined;
  }
}
