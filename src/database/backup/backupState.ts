import * as z from 'zod/mini';

import { backupContentsSchema } from '@/domain/backup/backupFormat';
import { type CloudBackupStatus, cloudBackupStatusSchema } from '@/domain/backup/cloudBackup';

import type { DeviceStateEntry } from '../deviceState';

const undoPointSchema = z.object({
  directoryPath: z.string(),
  createdAtMs: z.number(),
  contents: backupContentsSchema,
});

/** The data that the latest restore replaced, as an unpacked backup. */
export type UndoPoint = z.infer<typeof undoPointSchema>;

export const UNDO_POINT: DeviceStateEntry<UndoPoint | null> = {
  key: 'restoreUndoPoint',
  schema: z.nullable(undoPointSchema),
  defaultValue: null,
};

/** The asset files that a restore adds or replaces. Afterwards, those without a row are deleted. */
export const RESTORE_ASSET_PATHS: DeviceStateEntry<string[]> = {
  key: 'restoreAssetPaths',
  schema: z.array(z.string()),
  defaultValue: [],
};

export const CLOUD_BACKUP_STATUS: DeviceStateEntry<CloudBackupStatus> = {
  key: 'cloudBackupStatus',
  schema: cloudBackupStatusSchema,
  defaultValue: { state: 'pending' },
};

export const IS_CLOUD_BACKUP_STALE: DeviceStateEntry<boolean> = {
  key: 'isCloudBackupStale',
  schema: z.boolean(),
  defaultValue: true,
};

/** The `state` of the cloud backup when the student last opened the app. */
export const LAST_SEEN_CLOUD_BACKUP_STATE: DeviceStateEntry<string> = {
  key: 'lastSeenCloudBackupState',
  schema: z.string(),
  defaultValue: 'pending',
};
