import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import type { ToneName } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { GuardedTouchable } from './GuardedTouchable';
import { Icon } from './Icon';
import { useTextStyle } from './Text';
import { useTheme } from './ThemeContext';
import { Touchable } from './Touchable';

const BOX_SIZE = 22;
const MAX_BOX_SCALE = 1.5;
/** With this vertical padding, the first line of the label beside a `Checkbox` aligns with its box. */
export const CHECKBOX_LABEL_PADDING = (MIN_TOUCH_SIZE - BOX_SIZE) / 2;

interface CheckboxIndicatorProps {
  isChecked: boolean;
  /** Usually the module's colour. */
  tone?: ToneName;
}

/** As tall as a line of body text, so at the top of a row it aligns with the label's first line. */
export function CheckboxIndicator({ isChecked, tone }: CheckboxIndicatorProps): ReactElement {
  const { palette, fontScale } = useTheme();
  const { lineHeight } = useTextStyle({ variant: 'body' });
  const size = Math.round(BOX_SIZE * Math.min(Math.max(fontScale, 1), MAX_BOX_SCALE));
  const { color } = palette.tones[tone ?? 'accent'];
  return (
    <View style={[styles.firstLine, { minHeight: lineHeight }]}>
      <View
        style={[
          styles.box,
          { width: size, height: size, borderRadius: size * 0.32 },
          { borderColor: isChecked || tone ? color : palette.controlBorder },
          isChecked && { backgroundColor: color },
        ]}
      >
        {isChecked && <Icon icon={CheckIcon} color="onAccent" size={size * 0.68} strokeWidth={3} />}
      </View>
    </View>
  );
}

interface CheckboxProps extends CheckboxIndicatorProps {
  accessibilityLabel: string;
  /** Ignores the second tap of a double tap. Set it where the next item replaces a checked one. */
  isGuarded?: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Sits at the top of its row, beside a label that has `CHECKBOX_LABEL_PADDING`. */
export function Checkbox({
  accessibilityLabel,
  isChecked,
  tone,
  isGuarded,
  onChange,
}: CheckboxProps): ReactElement {
  const { haptics } = useServices();
  const Control = isGuarded ? GuardedTouchable : Touchable;

  function toggleValue(): void {
    haptics.playFeedback(isChecked ? 'selection' : 'success');
    onChange(!isChecked);
  }

  return (
    <Control
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={accessibilityLabel}
      style={styles.target}
      onPress={toggleValue}
    >
      <CheckboxIndicator isChecked={isChecked} tone={tone} />
    </Control>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', padding: CHECKBOX_LABEL_PADDING },
  firstLine: { justifyContent: 'center' },
  box: { borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
});
