import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { RADIUS } from '@/theme/layout';
import { useContrastingFill } from '@/ui/SurfaceContext';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { Touchable } from '@/ui/Touchable';

export const TOGGLE_GAP = 6;
const MAX_DIAMETER = 52;

interface ToggleCircleProps {
  label: string;
  accessibilityLabel: string;
  isChecked: boolean;
  onToggle: () => void;
}

/** A checkbox for one weekday or week. It fills a cell of a `Grid`. */
export function ToggleCircle({
  label,
  accessibilityLabel,
  isChecked,
  onToggle,
}: ToggleCircleProps): ReactElement {
  const { haptics } = useServices();
  const checkedColor = useTheme().palette.tones.accent.color;
  const uncheckedColor = useContrastingFill();

  function handlePress(): void {
    haptics.playFeedback('selection');
    onToggle();
  }

  return (
    <View style={styles.frame}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        accessibilityLabel={accessibilityLabel}
        hitSlop={TOGGLE_GAP / 2}
        style={[styles.circle, { backgroundColor: isChecked ? checkedColor : uncheckedColor }]}
        onPress={handlePress}
      >
        <Text variant="section" color={isChecked ? 'onAccent' : 'text'} numberOfLines={1}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // On one view, Yoga would apply `aspectRatio` before `maxWidth` and draw an oval.
  frame: { width: '100%', maxWidth: MAX_DIAMETER, alignSelf: 'center' },
  circle: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
