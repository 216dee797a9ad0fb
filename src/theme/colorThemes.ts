import type { ColorThemeId } from './appearance';
import { type ColorScheme, DEFAULT_PALETTES, type Palette } from './colors';

interface ThemeColors extends Pick<
  Palette,
  'background' | 'surface' | 'controlBackground' | 'border'
> {
  accent: string;
  accentTint: string;
}

interface ColorTheme {
  displayName: string;
  palettes: Record<ColorScheme, Palette>;
}

function createPalette(
  colorScheme: ColorScheme,
  { accent, accentTint, ...colors }: ThemeColors,
): Palette {
  const basePalette = DEFAULT_PALETTES[colorScheme];
  return {
    ...basePalette,
    ...colors,
    tones: { ...basePalette.tones, accent: { color: accent, tint: accentTint } },
  };
}

function createColorTheme(
  displayName: string,
  { light, dark }: Record<ColorScheme, ThemeColors>,
): ColorTheme {
  return {
    displayName,
    palettes: { light: createPalette('light', light), dark: createPalette('dark', dark) },
  };
}

export const COLOR_THEMES: Record<ColorThemeId, ColorTheme> = {
  indigo: { displayName: 'Indigo', palettes: DEFAULT_PALETTES },
  forest: createColorTheme('Forest', {
    light: {
      background: '#F1F6F1',
      surface: '#FDFFFD',
      controlBackground: '#E3ECE4',
      border: '#D9E4DA',
      accent: '#1B6B3A',
      accentTint: '#DDF0E1',
    },
    dark: {
      background: '#0C110E',
      surface: '#161E19',
      controlBackground: '#232E27',
      border: '#29352D',
      accent: '#7FD79B',
      accentTint: '#17361F',
    },
  }),
  ocean: createColorTheme('Ocean', {
    light: {
      background: '#EFF6F9',
      surface: '#FDFFFF',
      controlBackground: '#E0ECF1',
      border: '#D5E3EA',
      accent: '#00658F',
      accentTint: '#DAEEF8',
    },
    dark: {
      background: '#0A1116',
      surface: '#141E25',
      controlBackground: '#202E38',
      border: '#26353F',
      accent: '#6FCBF2',
      accentTint: '#123345',
    },
  }),
  plum: createColorTheme('Plum', {
    light: {
      background: '#F6F3FA',
      surface: '#FFFEFF',
      controlBackground: '#ECE7F3',
      border: '#E3DCEC',
      accent: '#7030B8',
      accentTint: '#EFE4FC',
    },
    dark: {
      background: '#110D16',
      surface: '#1D1825',
      controlBackground: '#2C2538',
      border: '#322A3F',
      accent: '#CDA8FF',
      accentTint: '#33214F',
    },
  }),
  rose: createColorTheme('Rose', {
    light: {
      background: '#FBF3F5',
      surface: '#FFFEFE',
      controlBackground: '#F4E6EA',
      border: '#EEDCE1',
      accent: '#B01F56',
      accentTint: '#FCE2EB',
    },
    dark: {
      background: '#150D10',
      surface: '#23181C',
      controlBackground: '#35252B',
      border: '#3C2A31',
      accent: '#FF9DBE',
      accentTint: '#45192A',
    },
  }),
  sepia: createColorTheme('Sepia', {
    light: {
      background: '#F6F0E4',
      surface: '#FFFCF5',
      controlBackground: '#EEE6D5',
      border: '#E5DBC7',
      accent: '#8A4B12',
      accentTint: '#F6E5CD',
    },
    dark: {
      background: '#14100B',
      surface: '#211C15',
      controlBackground: '#322A20',
      border: '#393025',
      accent: '#E9B877',
      accentTint: '#3D2C15',
    },
  }),
  graphite: createColorTheme('Graphite', {
    light: {
      background: '#F4F4F4',
      surface: '#FFFFFF',
      controlBackground: '#E9E9EA',
      border: '#E0E0E2',
      accent: '#2B2D35',
      accentTint: '#E4E5E9',
    },
    dark: {
      background: '#000000',
      surface: '#161617',
      controlBackground: '#262628',
      border: '#2D2D30',
      accent: '#DADCE4',
      accentTint: '#2E3037',
    },
  }),
};
