import { getCalendars, getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, PixelRatio } from 'react-native';

import type { DeviceSettings } from '@/services/DeviceSettings';

export const nativeDeviceSettings: DeviceSettings = {
  getLocale: () => getLocales()[0].languageTag,
  getRegionCode: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getFontScale: () => PixelRatio.getFontScale(),
  setColorScheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  setWindowColor: (color) => void setBackgroundColorAsync(color),
  openAppSettings: () => Linking.openSettings(),
};
