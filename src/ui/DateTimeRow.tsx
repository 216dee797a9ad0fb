import type { ReactElement } from 'react';

import { useServices } from '@/services/ServicesContext';

import { ControlRow, type ControlRowProps } from './ControlRow';
import { useTheme } from './ThemeContext';
import { useDateFormatter } from './TimeProvider';
import { getFontFamily } from './useLoadedFont';

interface DateTimeRowProps extends Omit<ControlRowProps, 'children'> {
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

/** A list row that opens the system's date or time picker. */
export function DateTimeRow({
  mode,
  value,
  onChange,
  ...rowProps
}: DateTimeRowProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { colorScheme, palette, fontId } = useTheme();
  const { formatDayMonthYear, formatTime } = useDateFormatter();

  return (
    <ControlRow {...rowProps}>
      <DateTimePicker
        mode={mode}
        value={value}
        formattedValue={mode === 'date' ? formatDayMonthYear(value) : formatTime(value)}
        accessibilityLabel={rowProps.title}
        appearance={{
          colorScheme,
          accentColor: palette.tones.accent.color,
          textColor: palette.text,
          backgroundColor: palette.controlBackground,
          fontFamily: getFontFamily(fontId, 400),
        }}
        onChange={onChange}
      />
    </ControlRow>
  );
}
