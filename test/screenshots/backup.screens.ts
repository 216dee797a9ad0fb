import { createSettingsSteps } from '../support/createSettingsSteps';
import { defineScreenStates } from '../support/defineScreenStates';

const openBackup = createSettingsSteps('Back up and restore');
const exportBackup = createSettingsSteps('Back up and restore', 'Export backup');
const chooseFile = createSettingsSteps(
  'Back up and restore',
  'Restore from a backup',
  'Choose a backup file',
);

async function startPendingExport(page) {
  await page.evaluate(() => {
    window.preview.services.archive.createArchive = () => new Promise(() => {});
  });
  await exportBackup(page);
}

defineScreenStates('backup', [
  { name: 'overview', scenario: 'mid-term', prepare: openBackup },
  {
    name: 'progress',
    scenario: 'mid-term',
    prepare: startPendingExport,
  },
  {
    name: 'cancelling',
    scenario: 'mid-term',
    prepare: async (page) => {
      await startPendingExport(page);
      await page.getByRole('button', { name: 'Cancel' }).click();
    },
  },
  { name: 'confirm-save', scenario: 'mid-term', prepare: exportBackup },
  {
    name: 'success',
    scenario: 'mid-term',
    prepare: createSettingsSteps('Back up and restore', 'Export backup', 'Yes, it’s saved'),
  },
  { name: 'failure', scenario: 'backup-disk-full', prepare: exportBackup },
  {
    name: 'android-partial',
    scenario: 'backup-android-partial',
    prepare: async (page) => {
      await openBackup(page);
      await page.getByRole('button', { name: 'Export everything' }).scrollIntoViewIfNeeded();
    },
  },
]);

const openRestorePoint = createSettingsSteps('Back up and restore', 'Kept until 3 Mar');

defineScreenStates('backup-restore-points', [
  {
    name: 'list',
    scenario: 'backup-restored',
    prepare: async (page) => {
      await openBackup(page);
      await page.getByText(/^Each restore keeps/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'revert', scenario: 'backup-restored', prepare: openRestorePoint },
  {
    name: 'delete',
    scenario: 'backup-restored',
    prepare: async (page) => {
      await openRestorePoint(page);
      await page.getByRole('button', { name: 'Delete', exact: true }).click();
    },
  },
]);

defineScreenStates('backup-cloud-unreadable', [
  {
    name: 'launch',
    scenario: 'backup-cloud-unreadable',
    prepare: (page) => page.getByRole('button', { name: 'Try again' }).waitFor(),
  },
  {
    name: 'retry-failed',
    scenario: 'backup-cloud-unreadable',
    prepare: (page) => page.getByRole('button', { name: 'Try again' }).click(),
  },
]);

defineScreenStates('backup-cloud-partial', [
  {
    name: 'launch',
    scenario: 'backup-cloud-partial',
    prepare: (page) => page.getByRole('button', { name: 'Restore a full backup' }).waitFor(),
  },
]);

function createRestoreSteps(changeServices) {
  return async (page) => {
    await chooseFile(page);
    const button = page.getByRole('button', { name: 'Replace with this backup' });
    await button.waitFor();
    await page.evaluate(changeServices);
    await button.click();
  };
}

const startPendingRestore = createRestoreSteps(() => {
  window.preview.services.fileStorage.writeFile = () => new Promise(() => {});
});

defineScreenStates('restore', [
  { name: 'confirmation', scenario: 'backup-file', prepare: chooseFile },
  {
    name: 'choose-file',
    scenario: 'mid-term',
    prepare: createSettingsSteps('Back up and restore', 'Restore from a backup'),
  },
  { name: 'damaged-assets', scenario: 'backup-damaged-assets', prepare: chooseFile },
  {
    name: 'disk-full',
    scenario: 'backup-restored',
    prepare: async (page) => {
      await page.evaluate(() => {
        window.preview.services.fileStorage.freeByteCount = 0;
      });
      await chooseFile(page);
    },
  },
  { name: 'damaged-file', scenario: 'backup-truncated-file', prepare: chooseFile },
  {
    name: 'progress',
    scenario: 'backup-file',
    prepare: startPendingRestore,
  },
  {
    name: 'cancelling',
    scenario: 'backup-file',
    prepare: async (page) => {
      await startPendingRestore(page);
      await page.getByRole('button', { name: 'Cancel' }).click();
    },
  },
  {
    name: 'failure',
    scenario: 'backup-restored',
    prepare: createRestoreSteps(() => {
      window.preview.services.fileStorage.freeByteCount = 0;
    }),
  },
]);

defineScreenStates('privacy', [
  {
    name: 'overview',
    scenario: 'mid-term',
    prepare: createSettingsSteps('Privacy and diagnostics'),
  },
]);

defineScreenStates('about', [
  { name: 'overview', scenario: 'mid-term', prepare: createSettingsSteps('About') },
  {
    name: 'libraries',
    scenario: 'mid-term',
    prepare: createSettingsSteps('About', 'Open-source licences'),
  },
  { name: 'license', scenario: 'mid-term', prepare: createSettingsSteps('About', 'Literata') },
]);
