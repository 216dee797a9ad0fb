import type { ComponentType } from 'react';

import type { ColorScheme } from '@/theme/colors';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** `value` as text, for platforms whose picker is a dialog behind a button. */
  formattedValue: string;
  accessibilityLabel: string;
  appearance: {
    colorScheme: ColorScheme;
    accentColor: string;
    textColor: string;
    backgroundColor: string;
    fontFamily: string;
  };
  onChange: (value: Date) => void;
}

/** A compact control that shows `value` and opens the system picker when pressed. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
