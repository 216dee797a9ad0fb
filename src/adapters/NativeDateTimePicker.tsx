import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import type { DateTimePickerProps } from '@/services/DateTimePicker';

export function NativeDateTimePicker({
  mode,
  value,
  formattedValue,
  accessibilityLabel,
  appearance,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colorScheme, accentColor, textColor, backgroundColor, fontFamily } = appearance;
  const onValueChange = (_event: unknown, date: Date): void => onChange(date);

  if (Platform.OS === 'ios') {
    return (
      <SystemPicker
        display="compact"
        mode={mode}
        value={value}
        accessibilityLabel={accessibilityLabel}
        themeVariant={colorScheme}
        accentColor={accentColor}
        onValueChange={onValueChange}
      />
    );
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: formattedValue }}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
      onPress={() => DateTimePickerAndroid.open({ mode, value, onValueChange })}
    >
      <Text style={[styles.label, { color: textColor, fontFamily }]}>{formattedValue}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 10 },
  pressed: { opacity: 0.6 },
  label: { fontSize: 16 },
});
