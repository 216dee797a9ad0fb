import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';

import {
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '@/domain/calendar/calendarDate';
import {
  type ClassTimes,
  MAX_LOCATION_LENGTH,
  moveStartMinute,
  validateClassTimes,
} from '@/domain/schedule/classInput';
import { createInstant, getMinuteOfDay } from '@/domain/schedule/classSeries';
import { SPACING } from '@/theme/layout';
import { ControlRow } from '@/ui/ControlRow';
import { DateTimeControl, DateTimeRow } from '@/ui/DateTimeRow';
import { Text } from '@/ui/Text';
import { TextInputRow } from '@/ui/TextInputRow';
import { useToday } from '@/ui/TimeProvider';

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function ClassDateRow({ value, onChange }: FieldProps<CalendarDate>): ReactElement {
  return (
    <DateTimeRow
      title="Date"
      mode="date"
      value={parseCalendarDate(value)}
      onChange={(day) => onChange(toCalendarDate(day))}
    />
  );
}

export function ClassTimesRow({ value, onChange }: FieldProps<ClassTimes>): ReactElement {
  const today = useToday();
  const { startMinute, endMinute } = value;
  return (
    <View>
      <ControlRow title="Time">
        <View style={styles.times}>
          <DateTimeControl
            mode="time"
            accessibilityLabel="Start time"
            value={createInstant(today, startMinute)}
            onChange={(time) => onChange(moveStartMinute(value, getMinuteOfDay(time)))}
          />
          <Text aria-hidden>–</Text>
          <DateTimeControl
            mode="time"
            accessibilityLabel="End time"
            value={createInstant(today, endMinute)}
            onChange={(time) => onChange({ startMinute, endMinute: getMinuteOfDay(time) })}
          />
        </View>
      </ControlRow>
      <FieldError message={validateClassTimes(value)} style={styles.rowError} />
    </View>
  );
}

export function ClassLocationRow({ value, onChange }: FieldProps<string | null>): ReactElement {
  return (
    <TextInputRow
      title="Room"
      placeholder="Optional"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_LOCATION_LENGTH}
      value={value ?? ''}
      onChangeText={onChange}
    />
  );
}

export function FieldError({
  message,
  style = styles.error,
}: {
  message: string | null;
  style?: StyleProp<TextStyle>;
}): ReactElement | null {
  if (message === null) return null;
  return (
    <Text role="alert" variant="caption" color="danger" style={style}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowError: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  error: { paddingHorizontal: SPACING.xs },
});
