import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type FontWeight, getScaledFont, type TextVariant } from '@/theme/typography';

import type { ColorName } from './resolveColor';
import { Text } from './Text';
import { useTheme } from './ThemeContext';
import { truncateToLines } from './truncateToLines';
import { useLayoutWidth } from './useLayoutWidth';

/** Leaves room for the error of `estimateTextWidth`. */
const USABLE_WIDTH_FRACTION = 0.98;

interface PreviewTextProps {
  text: string;
  lineCount: number;
  variant: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
}

/**
 * Prose that ends between words, where `numberOfLines` would end inside one. If the estimate of its
 * width is too low, it takes one more line.
 */
export function PreviewText({
  text,
  lineCount,
  variant,
  color,
  weight = 400,
}: PreviewTextProps): ReactElement {
  const font = { ...getScaledFont(variant, useTheme()), weight };
  const [width, handleLayout] = useLayoutWidth(0);
  const isMeasured = width > 0;
  const area = { lineCount, font, width: width * USABLE_WIDTH_FRACTION };

  return (
    <View onLayout={handleLayout}>
      <Text
        variant={variant}
        weight={weight}
        color={color}
        numberOfLines={isMeasured ? lineCount + 1 : lineCount}
      >
        {isMeasured ? truncateToLines(text, area) : text}
      </Text>
    </View>
  );
}
