import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/DateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  value,
  formattedValue,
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

  // The input is transparent because it would show the browser's date format, not the device's.
  return (
    <span
      style={{
        position: 'relative',
        padding: '0 12px',
        borderRadius: 12,
        fontSize: 16,
        lineHeight: '44px',
        color: textColor,
        colorScheme,
        backgroundColor,
        fontFamily,
      }}
    >
      <span aria-hidden>{formattedValue}</span>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={parts[mode]}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => handleInput(target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', padding: 0, border: 0, opacity: 0 }}
      />
    </span>
  );
}
