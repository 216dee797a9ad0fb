import type { ReactElement } from 'react';

import { setDeviceState } from '@/database/deviceState';
import { IS_PERMISSION_SHEET_DISMISSED, SCHEDULING_STATUS } from '@/database/reminders';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { requestReminderPermission } from '@/use-cases/reminders/reconcileNotifications';

/** Opens once, when the first reminder exists, to say why the system is about to ask. */
export function ReminderPermissionSheet(): ReactElement | null {
  const status = useDeviceState(SCHEDULING_STATUS);
  const isDismissed = useDeviceState(IS_PERMISSION_SHEET_DISMISSED) ?? true;
  const permissionAction = useAction(requestReminderPermission);
  const dismissAction = useAction(({ database }) =>
    setDeviceState(database, IS_PERMISSION_SHEET_DISMISSED, true),
  );
  if (status !== 'permissionRequired' || isDismissed) return null;

  return (
    <ConfirmSheet
      title="Want a reminder in good time?"
      message="Allow notifications and you’ll hear before each deadline and exam. You choose which kinds in Settings, and nothing leaves this device."
      confirmLabel="Turn on reminders"
      cancelLabel="Not now"
      tone="accent"
      onConfirm={permissionAction.run}
      onClose={dismissAction.run}
    />
  );
}
