import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import type { FontId } from '@/theme/appearance';
import { FONT_WEIGHTS, type FontWeight } from '@/theme/typography';

import { FONT_ASSETS } from './fontAssets';

/** Each weight is its own family: Android cannot select a weight of a font loaded at run time. */
export function getFontFamily(fontId: FontId, weight: FontWeight): string {
  return `${fontId}${weight}`;
}

async function loadFont(fontId: FontId): Promise<FontId> {
  // Text in a face that fails to load appears in the system font, so a failure blocks nothing.
  await Promise.allSettled(
    FONT_WEIGHTS.map((weight) =>
      loadAsync(getFontFamily(fontId, weight), FONT_ASSETS[fontId][weight]),
    ),
  );
  return fontId;
}

/** Loads `fontId` and returns it once loaded. Until then, returns the previous font, if any. */
export function useLoadedFont(fontId: FontId): FontId | undefined {
  return useQuery({
    queryKey: ['font', fontId],
    queryFn: () => loadFont(fontId),
    placeholderData: keepPreviousData,
  }).data;
}
