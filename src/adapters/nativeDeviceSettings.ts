import { getCalendars, getLocales } from 'expo-localization';
import { Linking, PixelRatio } from 'react-native';

import type { DeviceSettings } from '@/services/DeviceSettings';

export const nativeDeviceSettings: DeviceSettings = {
  getLocale: () => getLocales()[0].languageTag,
  getRegionCode: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getFontScale: () => PixelRatio.getFontScale(),
  openAppSettings: () => Linking.openSettings(),
};
