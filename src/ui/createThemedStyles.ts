import { StyleSheet } from 'react-native';

import type { Palette } from '@/theme/colors';

import { useTheme } from './ThemeContext';

/** Returns a hook that builds the styles once for each palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const cache = new WeakMap<Palette, Styles>();

  return function useStyles() {
    const { palette } = useTheme();
    const styles = cache.get(palette) ?? StyleSheet.create(buildStyles(palette));
    cache.set(palette, styles);
    return styles;
  };
}
