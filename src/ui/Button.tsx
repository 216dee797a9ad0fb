import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { GuardedTouchable } from './GuardedTouchable';
import { Icon, type IconComponent } from './Icon';
import { resolveColor } from './resolveColor';
import { Text } from './Text';
import { useTheme } from './ThemeContext';
import { Touchable } from './Touchable';
import { useWindowLayout } from './useWindowLayout';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where the label alone is ambiguous, such as "Add". */
  accessibilityLabel?: string;
  variant?: 'filled' | 'tinted' | 'plain';
  tone?: ToneName;
  icon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Ignores the second tap of a double tap. Set it on a button that saves or shows the next item. */
  isGuarded?: boolean;
  /** Aligns the lines of a label that wraps. */
  textAlign?: 'center' | 'left';
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'filled',
  tone = 'accent',
  icon,
  isDisabled = false,
  isLoading = false,
  isGuarded = false,
  textAlign = 'center',
  style,
}: ButtonProps): ReactElement {
  const { palette } = useTheme();
  const { isLargeText } = useWindowLayout();
  const { color, tint } = palette.tones[tone];
  const isPlain = variant === 'plain';
  const appearances = {
    filled: { backgroundColor: color, contentColor: 'onAccent' },
    tinted: { backgroundColor: tint, contentColor: tone },
    plain: { backgroundColor: 'transparent', contentColor: tone },
    disabled: { backgroundColor: palette.controlBackground, contentColor: 'secondaryText' },
  } as const;
  const { backgroundColor, contentColor } =
    appearances[isDisabled && !isPlain ? 'disabled' : variant];
  const Control = isGuarded ? GuardedTouchable : Touchable;

  return (
    <Control
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.solid, { backgroundColor }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={resolveColor(palette, contentColor)} />}
      {icon && !isLoading && !isLargeText && <Icon icon={icon} color={contentColor} size={20} />}
      <Text
        variant={isPlain ? 'section' : 'headline'}
        color={contentColor}
        style={[styles.label, { textAlign }]}
      >
        {label}
      </Text>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  solid: {
    minHeight: 52,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    // Overrides Touchable's disabled opacity: a loading or disabled label must keep its contrast.
    opacity: 1,
  },
  label: { flexShrink: 1 },
});
