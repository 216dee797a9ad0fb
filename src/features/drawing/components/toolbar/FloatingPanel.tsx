import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { useTheme } from '@/ui/ThemeContext';

export function FloatingPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const { palette, colorScheme } = useTheme();
  // In dark mode the shadow is invisible, so the fill separates the panel from the page.
  const backgroundColor = colorScheme === 'dark' ? palette.background : palette.surface;
  return <View style={[styles.panel, { backgroundColor }, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
}));
