import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useWindowLayout } from './useWindowLayout';

interface TextInputRowProps extends Omit<TextInputProps, 'accessibilityLabel' | 'style'> {
  title: string;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  errorMessage?: string | null;
}

/** A list row with a short typed value, such as a room. Longer text uses `TextField`. */
export function TextInputRow({
  title,
  accessibilityLabel = title,
  errorMessage,
  ...inputProps
}: TextInputRowProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  return (
    <View style={styles.row}>
      <View style={isLargeText ? styles.stacked : styles.inline}>
        <Text aria-hidden>{title}</Text>
        <TextInput
          accessibilityLabel={accessibilityLabel}
          returnKeyType="done"
          style={[styles.input, !isLargeText && styles.inlineInput]}
          {...inputProps}
        />
      </View>
      {Boolean(errorMessage) && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { paddingTop: SPACING.sm },
  input: { minHeight: 54 },
  inlineInput: { flex: 1, minWidth: 0, textAlign: 'right' },
  error: { paddingBottom: SPACING.sm },
});
