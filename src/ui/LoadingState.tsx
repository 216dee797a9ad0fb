import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { ListGroup } from './ListGroup';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

const LINE_WIDTHS = ['62%', '44%', '72%', '52%'] as const;
const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

interface LoadingStateProps {
  label: string;
  /** Adds the shape of a `ScreenHeader`, for a screen whose title is also loading. */
  hasHeader?: boolean;
  rowCount?: number;
  /** From 0 to 1. */
  progressFraction?: number;
}

/** The skeleton of a list, with `label` as its section title. */
export function LoadingState({
  label,
  hasHeader,
  rowCount = 3,
  progressFraction,
}: LoadingStateProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-live="polite" style={styles.container}>
      {hasHeader && <View style={styles.title} />}
      <Text variant="section" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      {progressFraction !== undefined && (
        <ProgressBar
          accessibilityLabel={label}
          fraction={progressFraction}
          style={styles.progress}
        />
      )}
      <Animated.View aria-hidden style={!isMotionReduced && PULSE_ANIMATION}>
        <ListGroup>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.tile} />
              <View style={styles.lines}>
                <View style={[styles.line, { width: LINE_WIDTHS[index % LINE_WIDTHS.length] }]} />
                <View style={[styles.line, styles.caption]} />
              </View>
            </View>
          ))}
        </ListGroup>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { gap: SPACING.sm },
  title: {
    width: '64%',
    height: 32,
    marginVertical: SPACING.lg,
    marginLeft: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.border,
  },
  label: { paddingHorizontal: SPACING.xs },
  progress: { margin: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  tile: { width: 36, height: 36, borderRadius: RADIUS.tile, backgroundColor: palette.border },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.full, backgroundColor: palette.border },
  caption: { width: '30%', height: 8 },
}));
