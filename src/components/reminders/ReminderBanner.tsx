import BellIcon from 'lucide-react-native/icons/bell';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { SCHEDULING_STATUS } from '@/database/reminders';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { Banner } from '@/ui/Banner';
import {
  reconcileNotifications,
  requestReminderPermission,
} from '@/use-cases/reminders/reconcileNotifications';

/** Says why reminders are not being scheduled and offers the fix. Renders nothing when they are. */
export function ReminderBanner(): ReactElement | null {
  const status = useDeviceState(SCHEDULING_STATUS);
  const permissionAction = useAction(requestReminderPermission);
  const retryAction = useAction(reconcileNotifications);
  const settingsAction = useAction(({ services }) => services.deviceSettings.openAppSettings());

  switch (status) {
    case 'permissionRequired':
      return (
        <Banner
          icon={BellIcon}
          title="Reminders aren’t on yet"
          message="Allow notifications to hear before something is due."
          action={{ label: 'Turn on', onPress: permissionAction.run }}
        />
      );
    case 'permissionDenied':
      return (
        <Banner
          icon={BellOffIcon}
          tone="orange"
          title="Notifications are off"
          message="You won’t be reminded of deadlines until you allow them for this app."
          action={{ label: 'Open Settings', onPress: settingsAction.run }}
        />
      );
    case 'failed':
      return (
        <Banner
          icon={CircleAlertIcon}
          tone="danger"
          title="Some reminders couldn’t be set"
          message="Your to-dos are safe, but you may not hear about them."
          action={{ label: 'Try again', onPress: retryAction.run }}
        />
      );
    default:
      return null;
  }
}
