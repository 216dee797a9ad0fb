import { CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import { createCloudRestoreServices, createPopulatedContext } from '@test/support/backupFixtures';
import { restartTestContext } from '@test/support/createTestContext';
import { getStoredText, LAW_KEY, saveNoteText } from '@test/support/noteFixtures';

import { CloudBackupScheduler } from './CloudBackupScheduler';
import {
  getDiagnosticsPreference,
  setDiagnosticsPreference,
} from '../diagnostics/diagnosticsPreference';
import { launchApp } from '../launch/launchApp';

let context;
let scheduler;

beforeEach(async () => {
  context = await createPopulatedContext();
  context.services.configuration.platform = 'android';
});

function getCloudFile() {
  return context.services.fileStorage.findBytes(CLOUD_BACKUP_PATH);
}

async function launchNewDevice() {
  return launchApp(await createCloudRestoreServices(getCloudFile()));
}

async function startScheduler() {
  scheduler = new CloudBackupScheduler(context);
  scheduler.start();
  await scheduler.waitUntilIdle();
}

function moveToBackground() {
  context.services.appLifecycle.setState('background');
  return scheduler.waitUntilIdle();
}

function advanceOneMinute() {
  context.services.clock.advanceTime(60_000);
  return scheduler.waitUntilIdle();
}

it('does not rewrite the file when nothing has changed', async () => {
  await startScheduler();
  await moveToBackground();
  const previousFile = getCloudFile();

  await moveToBackground();

  expect(getCloudFile()).toBe(previousFile);
});

it('backs up a change that an earlier launch left out', async () => {
  await startScheduler();
  await moveToBackground();
  await saveNoteText(context, LAW_KEY, 'Offer');
  scheduler.stop();
  await scheduler.waitUntilIdle();
  context = await restartTestContext(context);
  await startScheduler();

  await moveToBackground();

  expect(await getStoredText(await launchNewDevice(), LAW_KEY)).toBe('Offer');
});

it('backs up a diagnostics opt-out', async () => {
  await startScheduler();
  await moveToBackground();
  await setDiagnosticsPreference(context, false);

  await moveToBackground();

  expect(await getDiagnosticsPreference(await launchNewDevice())).toBe(false);
});

it('refreshes after an idle minute in the foreground', async () => {
  await startScheduler();

  await advanceOneMinute();

  expect(getCloudFile()).toBeDefined();
});

it('waits while the student is writing', async () => {
  await startScheduler();
  await saveNoteText(context, LAW_KEY, 'Offer');

  await advanceOneMinute();

  expect(getCloudFile()).toBeUndefined();
});

it('writes no file on iOS', async () => {
  context.services.configuration.platform = 'ios';
  await startScheduler();

  await moveToBackground();

  expect(getCloudFile()).toBeUndefined();
});
