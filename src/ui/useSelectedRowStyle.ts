import type { ViewStyle } from 'react-native';

import { useTheme } from './ThemeContext';

/** Returns the background of the row whose detail is shown beside its list. */
export function useSelectedRowStyle(isSelected: boolean): ViewStyle | null {
  const { palette } = useTheme();
  return isSelected ? { backgroundColor: palette.tones.accent.tint } : null;
}
