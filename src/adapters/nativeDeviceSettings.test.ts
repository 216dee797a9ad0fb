import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import { nativeDeviceSettings } from './nativeDeviceSettings';

jest.mock('expo-localization');

it.each([
  ['en-US', 'GB', 'en-GB'],
  ['zh-Hant-HK', 'AU', 'zh-Hant-AU'],
  ['en-US-u-mu-celsius', 'US', 'en-US'],
  ['fr', null, 'fr'],
])('combines language %s and region %s as %s', (languageTag, regionCode, expected) => {
  getLocales.mockReturnValue([{ languageTag, regionCode }]);

  expect(nativeDeviceSettings.getLocale()).toBe(expected);
});

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('passes the preference “%s” to the system as “%s”', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeDeviceSettings.setColorScheme(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
