import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import { useSettings } from './CoreDataProvider';
import { useActiveEntitlement } from './useEntitlement';

export type PlusAppearance = Pick<
  Settings,
  'colorThemeId' | 'backgroundPattern' | 'isHeadingHighlightEnabled'
>;

/** Returns the defaults without Plus. The stored choices apply again when Plus returns. */
export function useActiveAppearance(): PlusAppearance {
  const settings = useSettings();
  const { colorThemeId, backgroundPattern, isHeadingHighlightEnabled } = useActiveEntitlement()
    ? settings
    : DEFAULT_SETTINGS;
  return { colorThemeId, backgroundPattern, isHeadingHighlightEnabled };
}
