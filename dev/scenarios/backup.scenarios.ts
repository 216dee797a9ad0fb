import { subDays } from 'date-fns/subDays';

import { CLOUD_BACKUP_STATUS, LAST_SEEN_CLOUD_BACKUP_STATE } from '@/database/backup/backupState';
import { setDeviceState } from '@/database/deviceState';
import type { CloudBackupStatus } from '@/domain/backup/cloudBackup';
import { createBackupFile } from '@/use-cases/backup/exportBackup';
import { restoreBackup } from '@/use-cases/backup/restoreBackup';
import { stageBackup } from '@/use-cases/backup/stageBackup';

import { seedMidTerm } from './midTerm';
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
  'backup-restored': async (context) => {
    await restoreBackup(
      context,
      await stageBackup(context.services, await seedBackupFile(context)),
    );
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
