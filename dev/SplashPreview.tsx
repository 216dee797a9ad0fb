import type { ReactElement } from 'react';
import { Image, StyleSheet, useColorScheme, View } from 'react-native';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { COLOR_THEMES } from '@/theme/colorThemes';

import splashIcon from '../assets/images/splash-icon.png';

/** Mirrors the native splash screen in `app.config.ts` while the dev entry point loads. */
export function SplashPreview(): ReactElement {
  const { palettes } = COLOR_THEMES[DEFAULT_SETTINGS.colorThemeId];
  const { background } = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return (
    <View style={[styles.screen, { backgroundColor: background }]}>
      <Image source={splashIcon} style={styles.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  icon: { width: 120, height: 120 },
});
