import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/ui/createThemedStyles';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { FindBar } from './FindBar';
import { FormatBar } from './FormatBar';
import { MathBar } from './MathBar';
import { SelfTestBar } from './SelfTestBar';
import { usePaneState } from '../PaneContext';
import { isReading, type PaneMode } from '../paneState';

const BARS: Record<PaneMode, ComponentType> = {
  edit: FormatBar,
  find: FindBar,
  math: MathBar,
  selfTest: SelfTestBar,
};

/** The controls under the note. `Screen` keeps them above the keyboard. */
export function Toolbar(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isSplitView } = useWindowLayout();
  const isVisible = !usePaneState(isReading) || isSplitView;
  const Bar = BARS[usePaneState(({ mode }) => mode)];
  return (
    <View style={[isVisible && styles.toolbar, { paddingBottom: insets.bottom }]}>
      {isVisible && <Bar />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toolbar: { flexShrink: 1, borderTopWidth: 1, borderColor: palette.border },
}));
