import { format } from 'date-fns/format';
import BatteryIcon from 'lucide-react-native/icons/battery-full';
import SignalIcon from 'lucide-react-native/icons/signal';
import WifiIcon from 'lucide-react-native/icons/wifi';
import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Clock } from '@/services/Clock';

const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const TABLET_INSETS = { top: 24, bottom: 20, left: 0, right: 0 };

/** Draws a status bar and provides the safe-area insets of a device of the window's size. */
export function DeviceChrome({
  clock,
  children,
}: {
  clock: Clock;
  children: ReactNode;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const phoneInsets = height < 700 ? SMALL_PHONE_INSETS : PHONE_INSETS;
  const insets = width > 500 ? TABLET_INSETS : phoneInsets;
  const time = useSyncExternalStore(
    (listener) => clock.subscribeToMinuteChange(listener),
    () => format(clock.getCurrentTime(), 'HH:mm'),
  );

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <div aria-hidden className="status-bar" style={{ height: insets.top }}>
        <span style={{ flex: 1 }}>{time}</span>
        <SignalIcon size={17} />
        <WifiIcon size={17} />
        <BatteryIcon size={20} />
      </div>
    </SafeAreaFrameContext>
  );
}
