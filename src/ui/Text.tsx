import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { FontId } from '@/theme/appearance';
import {
  type FontWeight,
  getScaledFont,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/theme/typography';

import { Announcement } from './Announcement';
import { type ColorName, resolveColor } from './resolveColor';
import { useTheme } from './ThemeContext';
import { getFontFamily } from './useLoadedFont';
import { useWordFit } from './useWordFit';

interface TextOptions {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Overrides the app's font. Load it first with `useLoadedFont`. */
  fontId?: FontId;
}

export function useTextStyle(options: TextOptions): TextStyle {
  const theme = useTheme();
  const { variant = 'body', color = 'text', fontId = theme.fontId } = options;
  const metrics = TEXT_VARIANTS[variant];
  const { fontSize, lineHeight } = getScaledFont(variant, { ...theme, fontId });

  return {
    color: resolveColor(theme.palette, color),
    fontFamily: getFontFamily(fontId, options.weight ?? metrics.weight),
    fontSize,
    lineHeight,
    // The tight tracking is tuned for Inter and would harm the legibility fonts.
    letterSpacing: fontId === 'inter' ? metrics.letterSpacing : 0,
  };
}

export function Text({
  variant = 'body',
  color,
  weight,
  fontId,
  style,
  ...textProps
}: TextOptions & NativeTextProps): ReactElement {
  const theme = useTheme();
  const textStyle = useTextStyle({ variant, color, weight, fontId });
  const { role, children } = textProps;
  const font = getScaledFont(variant, { ...theme, fontId: fontId ?? theme.fontId });
  const { fontSize, onLayout } = useWordFit(typeof children === 'string' ? children : '', font);
  return (
    <>
      {/* `useTextStyle` has already applied the system font scale. */}
      <NativeText
        allowFontScaling={false}
        style={[textStyle, { fontSize }, style]}
        onLayout={onLayout}
        {...textProps}
      />
      {/* Unlike a browser, a phone does not speak an alert when it appears. */}
      {role === 'alert' && typeof children === 'string' && <Announcement message={children} />}
    </>
  );
}
