import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

it('reports the date chosen in the system picker', () => {
  const onChange = jest.fn();
  render(
    <NativeDateTimePicker
      mode="date"
      value={new Date(2027, 1, 3)}
      accessibilityLabel="Due"
      appearance={{}}
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button', { name: 'Due' }));
  const picker = Platform.select({ ios: SystemPicker, android: DateTimePickerAndroid.open });

  picker.mock.lastCall[0].onValueChange({}, new Date(2027, 1, 26));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 1, 26));
});
