import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';

import { useTheme } from './ThemeContext';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: ToneName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  accessibilityLabel,
  fraction,
  tone = 'accent',
  style,
}: ProgressBarProps): ReactElement {
  const { palette } = useTheme();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: palette.border }, style]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: palette.tones[tone].color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.full },
});
