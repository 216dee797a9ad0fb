import { addDays } from 'date-fns/addDays';
import { unzipSync } from 'fflate';

import { listAssetPaths } from '@/database/backup/backupQueries';
import { CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import {
  getCloudRestoreProblem,
  restoreRecoveredCloudBackup,
  stageUnreadableCloudBackup,
} from '@/use-cases/backup/cloudRestoreProblem';
import { refreshCloudBackup } from '@/use-cases/backup/refreshCloudBackup';
import { restoreBackup, revertToRestorePoint } from '@/use-cases/backup/restoreBackup';
import { cleanUpRestoreFiles } from '@/use-cases/backup/restoreFiles';
import { listRestorePoints } from '@/use-cases/backup/restorePoints';
import { launchApp } from '@/use-cases/launch/launchApp';

import { ContentModel } from './ContentModel';
import { flushNotes } from './noteOperations';
import { readStorage } from './readStorage';
import {
  createCloudRestoreServices,
  exportBackupBytes,
  stageBackupBytes,
  truncateBackupEntry,
} from '../../support/backupFixtures';

const TRANSIENT_FAILURES = [
  ['fileStorage', 'read'],
  ['fileStorage', 'write'],
  ['sqlDriver', 'open'],
  ['sqlDriver', 'statement'],
];

export function expectRestore(simulation, startRestore, backupModel) {
  // The time identifies the restore point, so each restore needs its own.
  simulation.context.services.clock.advanceTime(1);
  simulation.replacedModels.set(simulation.now.getTime(), simulation.model.clone());
  return simulation.expectAtomicChange(startRestore(), (model) => model.restoreBackup(backupModel));
}

export async function stageRandomBackup(simulation) {
  const { bytes, model } = simulation.chooseFrom(simulation.backups);
  return { model, backup: await stageBackupBytes(simulation.context, bytes) };
}

async function restoreRandomBackup(simulation) {
  const { backup, model } = await stageRandomBackup(simulation);
  await expectRestore(simulation, () => restoreBackup(simulation.context, backup), model);
}

function expectRevert(simulation, restorePoint) {
  const model = simulation.replacedModels.get(restorePoint.createdAtMs);
  return expectRestore(
    simulation,
    () => revertToRestorePoint(simulation.context, restorePoint),
    model,
  );
}

/** Launches, and presses "Try again" on whichever screen offers it. */
async function launchWithRetry(services) {
  const context = await launchApp(services).catch(() => launchApp(services));
  services.fileStorage.failures.clear();
  services.sqlDriver.failures.clear();
  if (await getCloudRestoreProblem(context)) {
    // A refresh before the retry must not replace the kept file.
    await refreshCloudBackup(context);
    await restoreRecoveredCloudBackup(context, await stageUnreadableCloudBackup(context));
  }
  return context;
}

export const backupOperations = {
  async exportBackup(simulation) {
    const bytes = await exportBackupBytes(simulation.context);
    simulation.backups.push({ bytes, model: simulation.model.clone() });
  },

  restoreBackup: restoreRandomBackup,

  /** Truncates an image that the device also has, so the result must equal the intact backup. */
  async restoreDamagedBackup(simulation) {
    const { context } = simulation;
    const { bytes, model } = simulation.chooseFrom(simulation.backups);
    const entries = unzipSync(bytes);
    const sharedPaths = (await listAssetPaths(context.database)).filter((path) => path in entries);
    const damagedBytes = truncateBackupEntry(bytes, simulation.chooseFrom(sharedPaths));
    const backup = await stageBackupBytes(context, damagedBytes);
    await expectRestore(simulation, () => restoreBackup(context, backup), model);
  },

  async restoreTwiceAndRevert(simulation) {
    const expectedPoints = await listRestorePoints(simulation.context);
    await restoreRandomBackup(simulation);
    await restoreRandomBackup(simulation);
    const [, originalPoint, ...earlierPoints] = await listRestorePoints(simulation.context);
    const getPath = ({ directoryPath }) => directoryPath;
    expect(earlierPoints.map(getPath)).toEqual(expectedPoints.map(getPath));
    await expectRevert(simulation, originalPoint);
  },

  async revertToRestorePoint(simulation) {
    await expectRevert(
      simulation,
      simulation.chooseFrom(await listRestorePoints(simulation.context)),
    );
  },

  async revertAfterClockJump(simulation) {
    const { context, now: trueTime } = simulation;
    const restorePoint = simulation.chooseFrom(await listRestorePoints(context));
    await flushNotes(simulation);
    context.services.clock.setCurrentTime(
      addDays(trueTime, simulation.chooseFrom([-365, 35, 365])),
    );
    await cleanUpRestoreFiles(context);
    context.services.clock.setCurrentTime(trueTime);
    await cleanUpRestoreFiles(context);
    await expectRevert(simulation, restorePoint);
  },

  /** A second device receives the cloud backup and meets one I/O error at its first launch. */
  async restoreCloudBackup(simulation) {
    await flushNotes(simulation);
    await refreshCloudBackup(simulation.context);
    const expectedModel = new ContentModel();
    expectedModel.restoreBackup(simulation.model);
    const cloudFile = simulation.context.services.fileStorage.getBytes(CLOUD_BACKUP_PATH);
    const services = await createCloudRestoreServices(cloudFile);
    const [serviceName, operation] = simulation.chooseFrom(TRANSIENT_FAILURES);
    const skipCount = simulation.chooseFrom([0, 1, 2, 3, 5, 8]);
    services[serviceName].failures.inject(operation, { skipCount });

    const context = await launchWithRetry(services);

    const storage = await readStorage(context);
    await context.database.close();
    expect([...expectedModel.listViolations(storage), ...storage.inconsistencies]).toEqual([]);
  },
};
