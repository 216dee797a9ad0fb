import type { ReactElement, ReactNode } from 'react';

import { ThemeContext, useTheme } from './ThemeContext';

interface FontScaleLimitProps {
  maxScale: number;
  children: ReactNode;
}

/** Limits the system text size for `children` whose width is fixed. */
export function FontScaleLimit({ maxScale, children }: FontScaleLimitProps): ReactElement {
  const theme = useTheme();
  const fontScale = Math.min(theme.fontScale, maxScale);
  return <ThemeContext value={{ ...theme, fontScale }}>{children}</ThemeContext>;
}
