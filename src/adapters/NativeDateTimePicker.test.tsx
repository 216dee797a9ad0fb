import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePickerModule } from '@test/support/nativeModules';

import { NativeDateTimePicker } from './NativeDateTimePicker';

it('reports the date chosen in the system picker', async () => {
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
  const timestamp = new Date(2027, 1, 26).getTime();

  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Due'), 'change', { nativeEvent: { timestamp } });
  } else {
    datePickerModule.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
    fireEvent.press(screen.getByRole('button', { name: 'Due' }));
  }

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(new Date(2027, 1, 26)));
});
