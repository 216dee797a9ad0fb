export const FONT_IDS = [
  'inter',
  'literata',
  'lora',
  'nunito',
  'jetBrainsMono',
  'caveat',
  'atkinsonHyperlegible',
  'openDyslexic',
] as const;
export type FontId = (typeof FONT_IDS)[number];

export const TEXT_SIZES = ['small', 'medium', 'large', 'extraLarge'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

export const LINE_SPACINGS = ['compact', 'normal', 'wide'] as const;
export type LineSpacing = (typeof LINE_SPACINGS)[number];

export const BACKGROUND_PATTERNS = ['plain', 'grid', 'dots'] as const;
export type BackgroundPattern = (typeof BACKGROUND_PATTERNS)[number];

export const COLOR_THEME_IDS = [
  'indigo',
  'forest',
  'ocean',
  'plum',
  'rose',
  'sepia',
  'graphite',
] as const;
export type ColorThemeId = (typeof COLOR_THEME_IDS)[number];

export const COLOR_SCHEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ColorSchemePreference = (typeof COLOR_SCHEME_PREFERENCES)[number];

export const MODULE_COLORS = [
  'blue',
  'green',
  'orange',
  'purple',
  'pink',
  'teal',
  'ochre',
  'slate',
] as const;
export type ModuleColor = (typeof MODULE_COLORS)[number];

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];
