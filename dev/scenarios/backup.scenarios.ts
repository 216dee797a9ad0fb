import { subDays } from 'date-fns/subDays';

import {
  CLOUD_BACKUP_STATUS,
  CLOUD_RESTORE_OMISSIONS,
  LAST_SEEN_CLOUD_BACKUP_STATE,
} from '@/database/backup/backupState';
import { setDeviceState } from '@/database/deviceState';
import type { CloudBackupStatus } from '@/domain/backup/cloudBackup';
import { UNREADABLE_CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import { createDocument } from '@/domain/document/documentContent';
import { createAssetNode } from '@/domain/notes/asset';
import { importPdf } from '@/use-cases/assets/importAsset';
import { createBackupFile } from '@/use-cases/backup/exportBackup';
import { restoreBackup } from '@/use-cases/backup/restoreBackup';
import { stageBackup } from '@/use-cases/backup/stageBackup';

import { editNote } from './editNote';
import { findNoteKey, seedMidTerm, seedNote } from './midTerm';
import { DEFAULT_TIME, type Scenario, type ScenarioContext, type ScenarioMap } from './scenario';

/** Returns the path of a three-day-old backup of the mid-term data. */
async function seedBackupFile(context: ScenarioContext): Promise<string> {
  await seedMidTerm(context);
  context.services.clock.setCurrentTime(subDays(DEFAULT_TIME, 3));
  const { path } = await createBackupFile(context);
  context.services.clock.setCurrentTime(DEFAULT_TIME);
  return path;
}

/** Makes the file picker return a backup, cut to `byteCount` bytes if given. */
function createPickerScenario(byteCount?: number): Scenario {
  return async (context) => {
    const { filePicker, fileStorage } = context.services;
    const content = fileStorage.getBytes(await seedBackupFile(context)).slice(0, byteCount);
    filePicker.queueFile({ fileName: 'Notes backup.zip', content });
  };
}

/** Restores one backup twice, two days apart, with a note written in between. */
async function seedRestorePoints(context: ScenarioContext): Promise<void> {
  const { clock, filePicker, fileStorage } = context.services;
  const path = await seedBackupFile(context);
  clock.setCurrentTime(subDays(DEFAULT_TIME, 2));
  await restoreBackup(context, await stageBackup(context.services, path));
  clock.setCurrentTime(DEFAULT_TIME);
  await seedNote(context, 'STAT210', '2027-02-08', 'Written between two restores');
  await restoreBackup(context, await stageBackup(context.services, path));
  filePicker.queueFile({ fileName: 'Notes backup.zip', content: fileStorage.getBytes(path) });
}

function createAndroidScenario(status: CloudBackupStatus): Scenario {
  return async (context) => {
    await seedMidTerm(context);
    context.services.configuration.platform = 'android';
    await setDeviceState(context.database, CLOUD_BACKUP_STATUS, status);
    await setDeviceState(context.database, LAST_SEEN_CLOUD_BACKUP_STATE, status.state);
  };
}

export const scenarios: ScenarioMap = {
  'backup-file': createPickerScenario(),
  'backup-truncated-file': createPickerScenario(1000),
  'backup-damaged-assets': async (context) => {
    const { filePicker, fileStorage } = context.services;
    await seedMidTerm(context);
    const file = fileStorage.addPickedFile({ fileName: 'Slides.pdf', content: '%PDF-1.7' });
    const asset = await importPdf(context, file);
    const noteKey = await findNoteKey(context, 'ECON201');
    await editNote(context, noteKey, createDocument([createAssetNode(asset)]));
    await fileStorage.writeFile(asset.path, '%PDF');
    const content = fileStorage.getBytes((await createBackupFile(context)).path);
    filePicker.queueFile({ fileName: 'Notes backup.zip', content });
  },
  'backup-restored': seedRestorePoints,
  'backup-cloud-unreadable': async ({ services }) => {
    services.configuration.platform = 'android';
    await services.fileStorage.writeFile(UNREADABLE_CLOUD_BACKUP_PATH, 'PK truncated');
  },
  'backup-cloud-partial': async (context) => {
    await seedMidTerm(context);
    context.services.configuration.platform = 'android';
    const omissions = { drawingCount: 2, imageCount: 38, pdfCount: 4 };
    await setDeviceState(context.database, CLOUD_RESTORE_OMISSIONS, omissions);
  },
  'backup-disk-full': async (context) => {
    await seedMidTerm(context);
    context.services.fileStorage.freeByteCount = 0;
  },
  'backup-android-partial': createAndroidScenario({
    state: 'partial',
    updatedAtMs: DEFAULT_TIME.getTime(),
    omissions: { drawingCount: 0, imageCount: 38, pdfCount: 4, byteCount: 61_000_000 },
  }),
};
