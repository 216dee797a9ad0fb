import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { useContrastingFill } from '@/ui/SurfaceContext';
import { Text } from '@/ui/Text';
import { TextInput, type TextInputProps } from '@/ui/TextInput';
import { useWindowLayout } from '@/ui/useWindowLayout';

const MAX_TEXT_LENGTH = 16;

interface NumberInputProps extends TextInputProps {
  /** Shown after the field, such as "%". */
  suffix?: string;
}

export function NumberInput({ suffix, ...inputProps }: NumberInputProps): ReactElement {
  const backgroundColor = useContrastingFill();
  const { isLargeText } = useWindowLayout();
  return (
    <>
      <TextInput
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={MAX_TEXT_LENGTH}
        style={[styles.input, isLargeText && styles.largeInput, { backgroundColor }]}
        {...inputProps}
      />
      {suffix !== undefined && (
        <Text aria-hidden color="secondaryText">
          {suffix}
        </Text>
      )}
    </>
  );
}

interface NumberRowProps {
  title: string;
  subtitle?: string;
  errorMessage?: string;
  /** One or two `NumberInput` elements. */
  children: ReactNode;
}

export function NumberRow({
  title,
  subtitle,
  errorMessage,
  children,
}: NumberRowProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  return (
    <View style={styles.row}>
      <View style={!isLargeText && styles.inline}>
        <View style={!isLargeText && styles.inlineLabels}>
          <Text>{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondaryText">
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.inline}>{children}</View>
      </View>
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inlineLabels: { flex: 1 },
  input: { width: 68, minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.field, textAlign: 'center' },
  largeInput: { width: 112 },
});
