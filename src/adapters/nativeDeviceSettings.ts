import { getCalendars, getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, PixelRatio } from 'react-native';

import type { DeviceSettings } from '@/services/DeviceSettings';

/** The default of Android's `ViewConfiguration`. React Native exposes neither platform's value. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** The language and optional script of a tag: "en" in "en-US", "zh-Hant" in "zh-Hant-HK". */
const LANGUAGE_PATTERN = /^[a-z]+(?:-[A-Z][a-z]{3})?/;

/** On iOS the Region setting decides formats, and can differ from the region in `languageTag`. */
function getLocale(): string {
  const [{ languageTag, regionCode }] = getLocales();
  const language = LANGUAGE_PATTERN.exec(languageTag)?.[0];
  return language && regionCode ? `${language}-${regionCode}` : languageTag;
}

export const nativeDeviceSettings: DeviceSettings = {
  getLocale,
  getRegionCode: () => getLocales()[0].regionCode,
  is12HourClock: () => getCalendars()[0].uses24hourClock === false,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getFontScale: () => PixelRatio.getFontScale(),
  getDoubleTapTimeoutMs: () => DOUBLE_TAP_TIMEOUT_MS,
  setColorScheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  setWindowColor: (color) => void setBackgroundColorAsync(color),
  openAppSettings: () => Linking.openSettings(),
};
