import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/DateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  appearance,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colorScheme, textColor, backgroundColor, fontFamily } = appearance;
  const parts = {
    date: format(value, INPUT_FORMATS.date),
    time: format(value, INPUT_FORMATS.time),
  };

  function handleInput(text: string): void {
    const dateTime = mode === 'date' ? `${text} ${parts.time}` : `${parts.date} ${text}`;
    const nextValue = parse(dateTime, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value);
    if (isValid(nextValue)) onChange(nextValue);
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={parts[mode]}
      onChange={({ target }) => handleInput(target.value)}
      style={{
        height: 44,
        padding: '0 12px',
        border: 0,
        borderRadius: 12,
        fontSize: 16,
        color: textColor,
        colorScheme,
        backgroundColor,
        fontFamily,
      }}
    />
  );
}
