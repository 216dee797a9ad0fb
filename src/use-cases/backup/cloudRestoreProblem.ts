import {
  CLOUD_RESTORE_OMISSIONS,
  IS_CLOUD_RESTORE_ACKNOWLEDGED,
} from '@/database/backup/backupState';
import { defineQuery } from '@/database/defineQuery';
import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { deviceState } from '@/database/schema/settings';
import { getSettings } from '@/database/settings';
import { UNREADABLE_CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import type { Omissions } from '@/domain/backup/omissions';

import type { AppContext } from '../AppContext';
import { restoreBackup, type RestoreOptions } from './restoreBackup';
import { stageBackup, type StagedBackup } from './stageBackup';
import type { TaskOptions } from '../runInTimeSlices';

/** Why the first launch did not restore everything from Android's cloud backup. */
export type CloudRestoreProblem =
  { kind: 'unreadable' } | { kind: 'partial'; omissions: Omissions };

export async function getCloudRestoreProblem({
  database,
  services,
}: AppContext): Promise<CloudRestoreProblem | null> {
  const omissions = await getDeviceState(database, CLOUD_RESTORE_OMISSIONS);
  if (omissions) return { kind: 'partial', omissions };
  const byteCount = await services.fileStorage.getFileSize(UNREADABLE_CLOUD_BACKUP_PATH);
  return byteCount === null ? null : { kind: 'unreadable' };
}

/** Returns the problem to show at launch: an unreadable file until set-up, omissions until acknowledged. */
export async function getLaunchCloudRestoreProblem(
  context: AppContext,
): Promise<CloudRestoreProblem | null> {
  const problem = await getCloudRestoreProblem(context);
  if (!problem) return null;
  const isDismissed =
    problem.kind === 'unreadable'
      ? (await getSettings(context.database)).isSetupComplete
      : await getDeviceState(context.database, IS_CLOUD_RESTORE_ACKNOWLEDGED);
  return isDismissed ? null : problem;
}

export function acknowledgeCloudRestore({ database }: AppContext): Promise<void> {
  return setDeviceState(database, IS_CLOUD_RESTORE_ACKNOWLEDGED, true);
}

export function sendUnreadableCloudBackup({ services }: AppContext): Promise<void> {
  return services.share.sendFile(UNREADABLE_CLOUD_BACKUP_PATH, 'application/zip');
}

export function stageUnreadableCloudBackup(
  { services }: AppContext,
  task?: TaskOptions,
): Promise<StagedBackup> {
  return stageBackup(services, UNREADABLE_CLOUD_BACKUP_PATH, task);
}

/** Restores the result of `stageUnreadableCloudBackup`, and only then deletes the kept file. */
export async function restoreRecoveredCloudBackup(
  context: AppContext,
  backup: StagedBackup,
  task?: RestoreOptions,
): Promise<void> {
  const { diagnostics, fileStorage } = context.services;
  await restoreBackup(context, backup, task);
  try {
    await fileStorage.deleteFile(UNREADABLE_CLOUD_BACKUP_PATH);
    // This write also refreshes the queries that show the problem.
    await acknowledgeCloudRestore(context);
  } catch (error) {
    // A rejection would tell the student that nothing has changed.
    diagnostics.reportError(error);
  }
}

export const cloudRestoreProblemQuery = defineQuery([deviceState], getCloudRestoreProblem);
