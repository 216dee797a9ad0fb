import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, resolveColor } from './resolveColor';
import { useTheme } from './ThemeContext';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { palette } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={resolveColor(palette, color)} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
