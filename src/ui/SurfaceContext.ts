import { createContext, use } from 'react';

import { useTheme } from './ThemeContext';

export type SurfaceName = 'background' | 'surface';

/** The palette colour behind the current subtree. Screens, cards and sheets provide it. */
export const SurfaceContext = createContext<SurfaceName>('background');

/** Returns a neutral fill that stands out from the colour behind the calling component. */
export function useContrastingFill(): string {
  const { palette, colorScheme } = useTheme();
  if (use(SurfaceContext) === 'background') return palette.surface;
  return colorScheme === 'light' ? palette.background : palette.controlBackground;
}
