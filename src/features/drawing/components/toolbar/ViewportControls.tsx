import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { IconButton } from '@/ui/IconButton';

import { FloatingPanel } from './FloatingPanel';
import type { Viewport } from '../../hooks/useViewport';

const CONTROLS = [
  { label: 'Scroll up', icon: ChevronUpIcon, command: 'scrollByStep', direction: -1 },
  { label: 'Scroll down', icon: ChevronDownIcon, command: 'scrollByStep', direction: 1 },
  { label: 'Zoom out', icon: ZoomOutIcon, command: 'zoomByStep', direction: -1 },
  { label: 'Zoom in', icon: ZoomInIcon, command: 'zoomByStep', direction: 1 },
] as const;

export function ViewportControls({
  viewport,
  children,
}: {
  viewport: Viewport;
  children?: ReactNode;
}): ReactElement {
  return (
    <FloatingPanel style={styles.panel}>
      {CONTROLS.map(({ label, icon, command, direction }) => (
        <IconButton
          key={label}
          variant="plain"
          icon={icon}
          accessibilityLabel={label}
          onPress={() => scheduleOnUI(viewport[command], direction)}
        />
      ))}
      {children}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', paddingVertical: 0 },
});
