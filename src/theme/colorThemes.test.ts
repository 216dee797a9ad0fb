import { getInkPaint, INK_COLORS } from '@/domain/drawing/ink';

import { COLOR_THEMES } from './colorThemes';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextColorPairs({ text, secondaryText, onAccent, tones, highlights, ...palette }) {
  const backgrounds = [palette.background, palette.surface, palette.controlBackground];
  return [
    ...Object.values(highlights).map((highlight) => [text, highlight]),
    ...Object.values(tones).flatMap(({ color, tint }) => [
      [onAccent, color],
      ...[...backgrounds, tint].flatMap((background) =>
        [color, text, secondaryText].map((foreground) => [foreground, background]),
      ),
    ]),
  ];
}

describe.each(Object.entries(COLOR_THEMES))('theme %s', (_, { palettes }) => {
  it.each(['light', 'dark'])('has a text contrast of at least 4.5:1 in %s', (colorScheme) => {
    const failingPairs = listTextColorPairs(palettes[colorScheme]).filter(
      (colorPair) => getContrastRatio(colorPair) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  it.each(['light', 'dark'])('has a pen contrast of at least 3:1 in %s', (colorScheme) => {
    const failingColors = INK_COLORS.filter((color) => {
      const paint = getInkPaint({ tool: 'pen', color }, colorScheme);
      return getContrastRatio([paint.color, palettes[colorScheme].surface]) < 3;
    });

    expect(failingColors).toEqual([]);
  });
});
