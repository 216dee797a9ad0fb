import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { useServices } from '@/services/ServicesContext';
import type { ColorSchemePreference, FontId } from '@/theme/appearance';
import { type ColorScheme, DEFAULT_PALETTES, type Palette } from '@/theme/colors';
import { ThemeContext } from '@/ui/ThemeContext';
import { useLoadedFont } from '@/ui/useLoadedFont';

interface ThemeProviderProps {
  fontId?: FontId;
  colorSchemePreference?: ColorSchemePreference;
  palettes?: Record<ColorScheme, Palette>;
  children: ReactNode;
}

function useFontScale(): number {
  // A change of the system text size is reported as a change of the window's dimensions.
  useWindowDimensions();
  return useServices().deviceSettings.getFontScale();
}

/** Renders `children` once the font is loaded. */
export function ThemeProvider({
  fontId = DEFAULT_SETTINGS.fontId,
  colorSchemePreference = 'system',
  palettes = DEFAULT_PALETTES,
  children,
}: ThemeProviderProps): ReactElement | null {
  const systemColorScheme: ColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme =
    colorSchemePreference === 'system' ? systemColorScheme : colorSchemePreference;
  const palette = palettes[colorScheme];
  const loadedFontId = useLoadedFont(fontId);
  const fontScale = useFontScale();

  const theme = useMemo(
    () => loadedFontId && { colorScheme, palette, fontId: loadedFontId, fontScale },
    [colorScheme, palette, loadedFontId, fontScale],
  );

  const { deviceSettings } = useServices();
  useEffect(
    () => deviceSettings.setColorScheme(colorSchemePreference),
    [deviceSettings, colorSchemePreference],
  );
  useEffect(() => deviceSettings.setWindowColor(palette.background), [deviceSettings, palette]);

  if (!theme) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
