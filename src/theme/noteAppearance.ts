import {
  type BackgroundPattern,
  FONT_IDS,
  type FontId,
  type LineSpacing,
  type TextSize,
} from './appearance';
import { type ColorScheme, DEFAULT_PALETTES, type Palette } from './colors';
import { FONTS, NOTE_FONT_SIZES, NOTE_LINE_HEIGHTS } from './typography';

/** Everything that decides how a note's page looks. */
export interface NoteAppearance {
  colorScheme: ColorScheme;
  palette: Palette;
  fontId: FontId;
  textSize: TextSize;
  lineSpacing: LineSpacing;
  /** The system's text size, where 1 is the default. */
  fontScale: number;
  backgroundPattern: BackgroundPattern;
  isHeadingHighlightEnabled: boolean;
}

export interface FontFile {
  fontId: FontId;
  weight: number;
  isItalic: boolean;
  /** The content of a TrueType or OpenType file. */
  base64: string;
}

export const CHART_SERIES_COLORS: Record<ColorScheme, readonly string[]> = {
  light: ['#2F6FDE', '#E8833A', '#1FA36B', '#9557E8', '#E0529C', '#17A2B4', '#C9A010', '#6B7A99'],
  dark: ['#5E9BFF', '#FFA05C', '#47CF94', '#B68BFF', '#FF82BE', '#45C8D8', '#E8CB62', '#9AA9C7'],
};

const SYSTEM_FONTS = 'system-ui, -apple-system, Roboto, sans-serif';

/**
 * Inter's `ccmp` feature searches for a combining mark after every letter, which takes a third of a
 * note's layout time. The range leaves a letter with such a mark to the system font.
 */
const INTER_DESCRIPTORS =
  'font-feature-settings:"ccmp" 0;unicode-range:U+0-2FF,U+370-20CF,U+2100-10FFFF;';

/** From this size, a long word can be wider than a phone's line. */
const MIN_HYPHENATED_FONT_SIZE = 26;

const PATTERN_IMAGES: Record<BackgroundPattern, string> = {
  plain: 'none',
  grid: 'linear-gradient(var(--paper-line) 1px, transparent 0), linear-gradient(90deg, var(--paper-line) 1px, transparent 0)',
  dots: 'radial-gradient(circle, var(--paper-dot) 1px, transparent 1.4px)',
};

export function getDefaultAppearance(colorScheme: ColorScheme): NoteAppearance {
  return {
    colorScheme,
    palette: DEFAULT_PALETTES[colorScheme],
    fontId: 'inter',
    textSize: 'medium',
    lineSpacing: 'normal',
    fontScale: 1,
    backgroundPattern: 'plain',
    isHeadingHighlightEnabled: false,
  };
}

function getFontFamily(fontId: FontId): string {
  return `note-${fontId}, ${SYSTEM_FONTS}`;
}

export function getFontFaceCss(files: readonly FontFile[]): string {
  const rules = files.map(
    ({ fontId, weight, isItalic, base64 }) =>
      `@font-face{font-family:note-${fontId};font-weight:${weight};` +
      (fontId === 'inter' ? INTER_DESCRIPTORS : '') +
      `font-style:${isItalic ? 'italic' : 'normal'};src:url(data:font/ttf;base64,${base64})}`,
  );
  return rules.join('');
}

function getColorDeclarations({ colorScheme, palette }: NoteAppearance): string[] {
  return [
    `color-scheme:${colorScheme}`,
    `--color-background:${palette.background}`,
    `--color-surface:${palette.surface}`,
    // The dark background is darker than the surface, so panels use the control color.
    `--color-panel:${colorScheme === 'dark' ? palette.controlBackground : palette.background}`,
    `--color-control:${palette.controlBackground}`,
    `--color-border:${palette.border}`,
    `--color-control-border:${palette.controlBorder}`,
    `--color-text:${palette.text}`,
    `--color-secondary-text:${palette.secondaryText}`,
    `--color-on-accent:${palette.onAccent}`,
    // The suffixes are hexadecimal alpha values.
    `--highlight-accent:${palette.tones.accent.color}3D`,
    `--paper-line:${palette.controlBorder}26`,
    `--paper-dot:${palette.controlBorder}66`,
    ...Object.entries(palette.tones).map(
      ([name, { color, tint }]) => `--color-${name}:${color};--color-${name}-tint:${tint}`,
    ),
    ...Object.entries(palette.highlights).map(([name, color]) => `--highlight-${name}:${color}`),
    ...CHART_SERIES_COLORS[colorScheme].map((color, index) => `--series-${index}:${color}`),
  ];
}

/** Returns the CSS variables that webview/renderer/styles reads, and a rule for each font mark. */
export function getAppearanceCss(appearance: NoteAppearance): string {
  const { fontId, textSize, lineSpacing, fontScale } = appearance;
  const { sizeFactor } = FONTS[fontId];
  const fontSize = NOTE_FONT_SIZES[textSize] * fontScale;
  const declarations = [
    ...getColorDeclarations(appearance),
    `--note-font:${getFontFamily(fontId)}`,
    `--note-font-size:${(fontSize * sizeFactor).toFixed(2)}px`,
    `--font-size-factor:${sizeFactor}`,
    `--note-hyphens:${fontSize >= MIN_HYPHENATED_FONT_SIZE ? 'auto' : 'manual'}`,
    `--note-line-height:${NOTE_LINE_HEIGHTS[lineSpacing]}`,
    `--paper-image:${PATTERN_IMAGES[appearance.backgroundPattern]}`,
    `--heading-highlight:${appearance.isHeadingHighlightEnabled ? 'var(--highlight-accent)' : 'transparent'}`,
  ];
  const fontMarkRules = FONT_IDS.map((markFontId) => {
    const relativeSize = (FONTS[markFontId].sizeFactor / sizeFactor).toFixed(3);
    return `[data-font="${markFontId}"]{font-family:${getFontFamily(markFontId)};font-size:${relativeSize}em}`;
  });
  return `:root{${declarations.join(';')}}${fontMarkRules.join('')}`;
}
