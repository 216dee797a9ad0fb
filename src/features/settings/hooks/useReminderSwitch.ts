import BellOffIcon from 'lucide-react-native/icons/bell-off';

import type { ReminderKind } from '@/domain/reminders/reminder';
import { useAction } from '@/hooks/useAction';
import { showToast } from '@/ui/showToast';
import { setReminderKindEnabled } from '@/use-cases/reminders/setReminderKindEnabled';

/** Returns a function that switches a kind of reminder, and says so if the system blocks it. */
export function useReminderSwitch(): (kind: ReminderKind, isEnabled: boolean) => void {
  const settingsAction = useAction(({ services }) => services.deviceSettings.openAppSettings());
  return useAction(setReminderKindEnabled, {
    onSuccess({ isBlocked }) {
      if (!isBlocked) return;
      showToast({
        message: 'Notifications are off for this app',
        icon: BellOffIcon,
        actions: [{ label: 'Allow', onPress: () => settingsAction.run() }],
      });
    },
  }).run;
}
