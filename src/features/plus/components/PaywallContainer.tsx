import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { useToastClearance } from '@/ui/ToastClearance';
import { useWindowLayout } from '@/ui/useWindowLayout';

const CARD_WIDTH = 480;
const MAX_CARD_HEIGHT = 820;

/** Centres the paywall as a card on a tablet, which its content would not fill. */
export function PaywallContainer({ children }: { children: ReactElement }): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { isSplitView } = useWindowLayout();
  const paddingVertical = Math.max(SPACING.xxl, (height - MAX_CARD_HEIGHT) / 2);
  useToastClearance('screen', isSplitView ? paddingVertical : 0);
  if (!isSplitView) return children;

  return (
    <View style={[styles.backdrop, { paddingVertical }]}>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: palette.background },
  card: {
    flex: 1,
    width: CARD_WIDTH,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.sheet,
  },
}));
