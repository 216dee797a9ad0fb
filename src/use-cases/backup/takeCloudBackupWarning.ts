import { CLOUD_BACKUP_STATUS, LAST_SEEN_CLOUD_BACKUP_STATE } from '@/database/backup/backupState';
import { getDeviceState, setDeviceState } from '@/database/deviceState';
import type { IncompleteStatus } from '@/domain/backup/cloudBackup';

import type { AppContext } from '../AppContext';

/** Returns the status once each time that the cloud backup becomes incomplete. */
export async function takeCloudBackupWarning({
  database,
}: AppContext): Promise<IncompleteStatus | null> {
  const status = await getDeviceState(database, CLOUD_BACKUP_STATUS);
  if (status.state === (await getDeviceState(database, LAST_SEEN_CLOUD_BACKUP_STATE))) return null;

  await setDeviceState(database, LAST_SEEN_CLOUD_BACKUP_STATE, status.state);
  return status.state === 'partial' || status.state === 'failed' ? status : null;
}
