import { createRequiredContext } from '@/services/createRequiredContext';
import type { FontId } from '@/theme/appearance';
import type { ColorScheme, Palette } from '@/theme/colors';

export interface Theme {
  colorScheme: ColorScheme;
  palette: Palette;
  /** A font that is loaded. */
  fontId: FontId;
  /** The system text size as a multiplier. */
  fontScale: number;
}

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
