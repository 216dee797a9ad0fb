import type { ReactElement } from 'react';

import { useServices } from '@/services/ServicesContext';

import { ControlRow, type ControlRowProps } from './ControlRow';
import { useTheme } from './ThemeContext';
import { useDateFormatter } from './TimeProvider';
import { getFontFamily } from './useLoadedFont';

interface DateTimeProps {
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

/** A compact control that opens the system's date or time picker. */
export function DateTimeControl({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimeProps & { accessibilityLabel: string }): ReactElement {
  const { DateTimePicker } = useServices();
  const { colorScheme, palette, fontId } = useTheme();
  const { formatDayMonthYear, formatTime } = useDateFormatter();

  return (
    <DateTimePicker
      mode={mode}
      value={value}
      formattedValue={mode === 'date' ? formatDayMonthYear(value) : formatTime(value)}
      accessibilityLabel={accessibilityLabel}
      appearance={{
        colorScheme,
        accentColor: palette.tones.accent.color,
        textColor: palette.text,
        backgroundColor: palette.controlBackground,
        fontFamily: getFontFamily(fontId, 400),
      }}
      onChange={onChange}
    />
  );
}

export function DateTimeRow({
  mode,
  value,
  onChange,
  ...rowProps
}: DateTimeProps & Omit<ControlRowProps, 'children'>): ReactElement {
  return (
    <ControlRow {...rowProps}>
      <DateTimeControl
        mode={mode}
        value={value}
        accessibilityLabel={rowProps.title}
        onChange={onChange}
      />
    </ControlRow>
  );
}
