import { updateSettings } from '@/database/settings';
import type { Settings } from '@/domain/settings';

import { useAction } from './useAction';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useAction(({ database }, changes: Partial<Settings>) => updateSettings(database, changes))
    .run;
}
