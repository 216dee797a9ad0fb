import { Appearance } from 'react-native';

import { nativeDeviceSettings } from './nativeDeviceSettings';

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('passes the preference “%s” to the system as “%s”', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeDeviceSettings.setColorScheme(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
