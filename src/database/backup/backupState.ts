import * as z from 'zod/mini';

import { backupContentsSchema } from '@/domain/backup/backupFormat';
import { type CloudBackupStatus, cloudBackupStatusSchema } from '@/domain/backup/cloudBackup';
import { type Omissions, omissionsSchema } from '@/domain/backup/omissions';

import type { DeviceStateEntry } from '../deviceState';

const restorePointSchema = z.object({
  directoryPath: z.string(),
  createdAtMs: z.number(),
  contents: backupContentsSchema,
  /** Absent from a restore point made by 1.0.0. */
  byteCount: z.optional(z.number()),
});

/** The data that a restore replaced, as an unpacked backup. */
export type RestorePoint = z.infer<typeof restorePointSchema>;

/** Newest first. Version 1.0.0 stored a single restore point under this key. */
export const RESTORE_POINTS: DeviceStateEntry<RestorePoint[]> = {
  key: 'restoreUndoPoint',
  schema: z.pipe(
    z.transform((value): unknown => [value].flat()),
    z.array(restorePointSchema),
  ),
  defaultValue: [],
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

/**
 * The size of the latest cloud backup beyond the estimates of its optional items: mostly its text.
 * Null before the first refresh and after a restore.
 */
export const CLOUD_BACKUP_BASE_BYTE_COUNT: DeviceStateEntry<number | null> = {
  key: 'cloudBackupBaseByteCount',
  schema: z.nullable(z.number()),
  defaultValue: null,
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

/** What the cloud backup that the first launch restored had left out. The next restore clears it. */
export const CLOUD_RESTORE_OMISSIONS: DeviceStateEntry<Omissions | null> = {
  key: 'cloudRestoreOmissions',
  schema: z.nullable(omissionsSchema),
  defaultValue: null,
};

export const IS_CLOUD_RESTORE_ACKNOWLEDGED: DeviceStateEntry<boolean> = {
  key: 'isCloudRestoreAcknowledged',
  schema: z.boolean(),
  defaultValue: false,
};
