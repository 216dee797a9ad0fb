import { getCalendars, getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, PixelRatio } from 'react-native';

import type { DeviceSettings } from '@/services/DeviceSettings';

/** The default of Android's `ViewConfiguration`. React Native exposes neither platform's value. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

export const nativeDeviceSettings: DeviceSettings = {
  getLocale: () => getLocales()[0].languageTag,
  getRegionCode: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getFontScale: () => PixelRatio.getFontScale(),
  getDoubleTapTimeoutMs: () => DOUBLE_TAP_TIMEOUT_MS,
  setColorScheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  setWindowColor: (color) => void setBackgroundColorAsync(color),
  openAppSettings: () => Linking.openSettings(),
};
