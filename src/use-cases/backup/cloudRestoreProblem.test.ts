import { CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import {
  createCloudRestoreServices,
  createPopulatedContext,
  exportBackupBytes,
  restoreBackupBytes,
} from '@test/support/backupFixtures';
import { getStoredText, insertDrawingRow, LAW_KEY, saveNoteText } from '@test/support/noteFixtures';

import {
  acknowledgeCloudRestore,
  getCloudRestoreProblem,
  getLaunchCloudRestoreProblem,
  restoreRecoveredCloudBackup,
  sendUnreadableCloudBackup,
  stageUnreadableCloudBackup,
} from './cloudRestoreProblem';
import { refreshCloudBackup } from './refreshCloudBackup';
import { launchApp } from '../launch/launchApp';

let context;

beforeEach(async () => {
  context = await createPopulatedContext();
});

function getCloudFile() {
  return context.services.fileStorage.getBytes(CLOUD_BACKUP_PATH);
}

describe('after a transient I/O error during the first launch', () => {
  let newContext;

  async function retryRestore() {
    await restoreRecoveredCloudBackup(newContext, await stageUnreadableCloudBackup(newContext));
  }

  beforeEach(async () => {
    await saveNoteText(context, LAW_KEY, 'Offer');
    await refreshCloudBackup(context);
    const services = await createCloudRestoreServices(getCloudFile());
    services.fileStorage.failures.inject('write');
    newContext = await launchApp(services);
  });

  it('reports the file as unreadable', async () => {
    expect(await getLaunchCloudRestoreProblem(newContext)).toEqual({ kind: 'unreadable' });
  });

  it('exports the original file after a refresh', async () => {
    await refreshCloudBackup(newContext);

    await sendUnreadableCloudBackup(newContext);

    expect(newContext.services.share.sentFiles[0].content).toBe(getCloudFile());
  });

  it('restores the notes on a retry', async () => {
    await retryRestore();

    expect(await getStoredText(newContext, LAW_KEY)).toBe('Offer');
  });

  it('clears the problem after a retry', async () => {
    await retryRestore();

    expect(await getCloudRestoreProblem(newContext)).toBeNull();
  });
});

describe('after restoring a partial cloud backup', () => {
  let newContext;

  beforeEach(async () => {
    await refreshCloudBackup(context);
    for (let index = 0; index < 500; index += 1) await insertDrawingRow(context, LAW_KEY);
    await refreshCloudBackup(context, getCloudFile().length + 500);
    newContext = await launchApp(await createCloudRestoreServices(getCloudFile()));
  });

  it('states the omissions on the new device', async () => {
    expect(await getLaunchCloudRestoreProblem(newContext)).toMatchObject({
      kind: 'partial',
      omissions: { drawingCount: 1 },
    });
  });

  it('does not interrupt a launch once acknowledged', async () => {
    await acknowledgeCloudRestore(newContext);

    expect(await getLaunchCloudRestoreProblem(newContext)).toBeNull();
  });

  it('clears the problem when a full backup is restored', async () => {
    await restoreBackupBytes(newContext, await exportBackupBytes(context));

    expect(await getCloudRestoreProblem(newContext)).toBeNull();
  });
});
