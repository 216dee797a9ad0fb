import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { useContrastingFill } from './SurfaceContext';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'accessibilityLabel' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string | null;
}

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useContrastingFill();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(errorMessage);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" weight={600} color="secondaryText" style={styles.caption}>
        {label}
      </Text>
      <TextInput
        accessibilityLabel={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { backgroundColor },
          isFocused && styles.focused,
          hasError && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {hasError && (
        <Text role="alert" variant="caption" color="danger" style={styles.caption}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: SPACING.xs },
  caption: { paddingHorizontal: SPACING.xs },
  input: {
    minHeight: 50,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  focused: { borderColor: palette.tones.accent.color },
  invalid: { borderColor: palette.tones.danger.color },
}));
