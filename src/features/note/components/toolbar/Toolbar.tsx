import type { ComponentType, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RevisionBar, useActiveRevision } from '@/features/revision';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { FontScaleLimit } from '@/ui/FontScaleLimit';
import { ToastClearance } from '@/ui/ToastClearance';

import { ChartColumnsBar } from './ChartColumnsBar';
import { FindBar } from './FindBar';
import { FormatBar } from './FormatBar';
import { MathBar } from './MathBar';
import { SelfTestBar } from './SelfTestBar';
import { usePane, usePaneState } from '../../hooks/PaneContext';
import { isReading, type PaneMode } from '../../hooks/paneState';
import { useIsToolbarVisible } from '../../hooks/useIsToolbarVisible';

/** With larger text, a bar and the keyboard would leave no room for the note. */
const MAX_FONT_SCALE = 1.4;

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
  const { store } = usePane();
  const mode = usePaneState((state) => state.mode);
  const isSelfTest = mode === 'selfTest';
  const revision = useActiveRevision();
  const isRevising = (usePaneState(isReading) || isSelfTest) && revision !== null;
  const Bar = BARS[mode];
  if (!isVisible && !isRevising) return null;
  return (
    <ToastClearance style={[styles.toolbar, { paddingBottom: insets.bottom }]}>
      <FontScaleLimit maxScale={MAX_FONT_SCALE}>
        {isRevising ? (
          <RevisionBar
            revision={revision}
            isTextHidden={isSelfTest}
            onToggleText={() => store.setState({ mode: isSelfTest ? 'edit' : 'selfTest' })}
          />
        ) : (
          <Bar />
        )}
      </FontScaleLimit>
    </ToastClearance>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toolbar: { flexShrink: 1, borderTopWidth: 1, borderColor: palette.border },
}));
