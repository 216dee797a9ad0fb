import type { ComponentType, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/ui/createThemedStyles';
import { ToastClearance } from '@/ui/ToastClearance';

import { ChartColumnsBar } from './ChartColumnsBar';
import { FindBar } from './FindBar';
import { FormatBar } from './FormatBar';
import { MathBar } from './MathBar';
import { SelfTestBar } from './SelfTestBar';
import { usePaneState } from '../../hooks/PaneContext';
import type { PaneMode } from '../../hooks/paneState';
import { useIsToolbarVisible } from '../../hooks/useIsToolbarVisible';

const BARS: Record<PaneMode, ComponentType> = {
  edit: FormatBar,
  chartColumns: ChartColumnsBar,
  find: FindBar,
  math: MathBar,
  selfTest: SelfTestBar,
};

/** The controls under the note. `Screen` keeps them above the keyboard. */
export function Toolbar(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isVisible = useIsToolbarVisible();
  const Bar = BARS[usePaneState(({ mode }) => mode)];
  if (!isVisible) return null;
  return (
    <ToastClearance style={[styles.toolbar, { paddingBottom: insets.bottom }]}>
      <Bar />
    </ToastClearance>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toolbar: { flexShrink: 1, borderTopWidth: 1, borderColor: palette.border },
}));
