import { sql } from 'drizzle-orm';
import { zipSync } from 'fflate';

import { DATABASE_PATH } from '@/database/openDatabase';
import { updateSettings } from '@/database/settings';
import { CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';

import { seedMidTerm, seedTimetable } from './midTerm';
import { addSampleCalendars } from './sampleTimetable';
import type { ScenarioMap } from './scenario';

export const scenarios: ScenarioMap = {
  'first-run': addSampleCalendars,
  'mid-term': seedMidTerm,
  'large-text': async ({ database, services }) => {
    services.deviceSettings.fontScale = 2;
    await updateSettings(database, { fontId: 'openDyslexic' });
  },
  /** A cloud restore that never finishes. */
  'launch-progress': async ({ database, services }) => {
    await database.close();
    await services.fileStorage.deleteFile(DATABASE_PATH);
    await services.fileStorage.writeFile(CLOUD_BACKUP_PATH, zipSync({}));
    services.archive.extractArchive = (_archivePath, _directoryPath, { onProgress } = {}) =>
      new Promise(() => onProgress?.(1));
  },
  'launch-database-error': ({ services }) => services.sqlDriver.failures.inject('open'),
  'launch-unexpected-error': async (context) => {
    await seedTimetable(context);
    await context.database.run(sql`DROP TABLE classes`);
  },
};
