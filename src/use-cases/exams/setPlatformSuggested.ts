import { IS_PLATFORM_SUGGESTED } from '@/database/assessmentCalendars';
import { setDeviceState } from '@/database/deviceState';

import type { AppContext } from '../AppContext';

export function setPlatformSuggested(
  { database }: AppContext,
  isSuggested: boolean,
): Promise<void> {
  return setDeviceState(database, IS_PLATFORM_SUGGESTED, isSuggested);
}
