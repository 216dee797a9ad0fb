import { useMemo } from 'react';

import type { NoteTypography } from '@/domain/notes/note';
import type { NoteAppearance } from '@/theme/noteAppearance';
import { useTheme } from '@/ui/ThemeContext';

import { useSettings } from './CoreDataProvider';
import { useActiveAppearance } from './useActiveAppearance';

/** Returns the app's theme and text settings with a note's overrides. The result is memoized. */
export function useNoteAppearance(typography?: Partial<NoteTypography>): NoteAppearance {
  const { colorScheme, palette, fontScale } = useTheme();
  const settings = useSettings();
  const { backgroundPattern, isHeadingHighlightEnabled } = useActiveAppearance();
  const fontId = typography?.fontId ?? settings.fontId;
  const textSize = typography?.textSize ?? settings.textSize;
  const lineSpacing = typography?.lineSpacing ?? settings.lineSpacing;

  return useMemo(
    () => ({
      colorScheme,
      palette,
      fontId,
      textSize,
      lineSpacing,
      fontScale,
      backgroundPattern,
      isHeadingHighlightEnabled,
    }),
    [
      colorScheme,
      palette,
      fontId,
      textSize,
      lineSpacing,
      fontScale,
      backgroundPattern,
      isHeadingHighlightEnabled,
    ],
  );
}
