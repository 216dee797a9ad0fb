import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/services/PermissionStatus';

export function convertPermission({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  // Android 13 reports notifications as denied before the first prompt, so `status` is not used.
  return canAskAgain ? 'undetermined' : 'denied';
}
