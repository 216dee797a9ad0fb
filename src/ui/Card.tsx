import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { SurfaceContext } from './SurfaceContext';

interface CardProps {
  children: ReactNode;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded = true, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]}>
      <SurfaceContext value="surface">{children}</SurfaceContext>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { backgroundColor: palette.surface, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
