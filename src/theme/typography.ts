import type { FontId, LineSpacing, TextSize } from './appearance';

export const FONT_WEIGHTS = [400, 500, 600, 700] as const;
export type FontWeight = (typeof FONT_WEIGHTS)[number];

export interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing: number;
  /** The largest system font scale that applies. Large styles grow less, as in Dynamic Type. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 52, lineHeight: 58, weight: 700, letterSpacing: -2, maxScale: 1.2 },
  largeTitle: { fontSize: 34, lineHeight: 40, weight: 700, letterSpacing: -1, maxScale: 1.2 },
  mediumTitle: { fontSize: 26, lineHeight: 32, weight: 700, letterSpacing: -0.6, maxScale: 1.35 },
  title: { fontSize: 22, lineHeight: 28, weight: 700, letterSpacing: -0.4, maxScale: 1.55 },
  headline: { fontSize: 17, lineHeight: 22, weight: 600, letterSpacing: -0.2, maxScale: 2 },
  barTitle: { fontSize: 17, lineHeight: 22, weight: 600, letterSpacing: -0.2, maxScale: 1.3 },
  body: { fontSize: 16, lineHeight: 22, weight: 400, letterSpacing: 0, maxScale: 2 },
  section: { fontSize: 15, lineHeight: 20, weight: 600, letterSpacing: 0, maxScale: 2 },
  detail: { fontSize: 14, lineHeight: 20, weight: 400, letterSpacing: 0, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 400, letterSpacing: 0, maxScale: 2 },
  tag: { fontSize: 12, lineHeight: 16, weight: 600, letterSpacing: 0, maxScale: 2 },
  tabLabel: { fontSize: 11, lineHeight: 14, weight: 500, letterSpacing: 0, maxScale: 1.2 },
} as const satisfies Record<string, TextMetrics>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const NOTE_FONT_SIZES: Record<TextSize, number> = {
  small: 15,
  medium: 17,
  large: 20,
  extraLarge: 24,
};
export const NOTE_LINE_HEIGHTS: Record<LineSpacing, number> = {
  compact: 1.3,
  normal: 1.55,
  wide: 1.85,
};

export interface FontDefinition {
  displayName: string;
  /** Multiplies the font size so that every font has a similar apparent size. */
  sizeFactor: number;
}

export const FONTS: Record<FontId, FontDefinition> = {
  inter: { displayName: 'Inter', sizeFactor: 1 },
  literata: { displayName: 'Literata', sizeFactor: 1 },
  lora: { displayName: 'Lora', sizeFactor: 1 },
  nunito: { displayName: 'Nunito', sizeFactor: 1.04 },
  jetBrainsMono: { displayName: 'JetBrains Mono', sizeFactor: 0.9 },
  caveat: { displayName: 'Caveat', sizeFactor: 1.28 },
  atkinsonHyperlegible: { displayName: 'Atkinson Hyperlegible', sizeFactor: 1.04 },
  openDyslexic: { displayName: 'OpenDyslexic', sizeFactor: 0.82 },
};

export interface ScaledFont {
  fontId: FontId;
  weight: FontWeight;
  fontSize: number;
  lineHeight: number;
}

/** Returns the font of `variant` at the system's text size. */
export function getScaledFont(
  variant: TextVariant,
  { fontId, fontScale }: { fontId: FontId; fontScale: number },
): ScaledFont {
  const { fontSize, lineHeight, weight, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale);
  return {
    fontId,
    weight,
    fontSize: fontSize * scale * FONTS[fontId].sizeFactor,
    lineHeight: Math.round(lineHeight * scale),
  };
}
