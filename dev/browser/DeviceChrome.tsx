import { format } from 'date-fns/format';
import BatteryIcon from 'lucide-react-native/icons/battery-full';
import SignalIcon from 'lucide-react-native/icons/signal';
import WifiIcon from 'lucide-react-native/icons/wifi';
import { type CSSProperties, type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Clock } from '@/services/Clock';

const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const TABLET_INSETS = { top: 24, bottom: 20, left: 0, right: 0 };

const STATUS_BAR_STYLE: CSSProperties = {
  position: 'fixed',
  inset: '0 28px auto 44px',
  display: 'flex',
  alignItems: 'center',
  gap: 6,
  font: '15px inter600, sans-serif',
  color: 'white',
  mixBlendMode: 'difference',
  pointerEvents: 'none',
};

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
      <div aria-hidden style={{ ...STATUS_BAR_STYLE, height: insets.top }}>
        <span style={{ flex: 1 }}>{time}</span>
        <SignalIcon size={17} color="white" />
        <WifiIcon size={17} color="white" />
        <BatteryIcon size={20} color="white" />
      </div>
    </SafeAreaFrameContext>
  );
}
