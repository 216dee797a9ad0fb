import type { ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NextStepPanel } from '@/features/planning';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { screenStyles } from '@/ui/Screen';
import { ToastClearance } from '@/ui/ToastClearance';

/** The foot of the side column. While a note is open, it stays above the keyboard. */
export function PinnedNextStep(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { openNoteKey } = useNoteNavigation();
  if (!useSettings().isNextStepPinned) return null;

  return (
    <KeyboardStickyView enabled={openNoteKey !== null} offset={{ opened: insets.bottom }}>
      <ToastClearance>
        <NextStepPanel
          style={[screenStyles.column, styles.panel, { paddingBottom: insets.bottom + SPACING.sm }]}
        />
      </ToastClearance>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
}));
