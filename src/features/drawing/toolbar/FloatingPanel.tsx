import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';

export function FloatingPanel({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().panel, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
