import { screen } from '@testing-library/react-native';

import { UNREADABLE_CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import { scenarios } from '@dev/scenarios/backup.scenarios';
import { CURRENT_WEEK_DATE, seedNote, seedTimetable } from '@dev/scenarios/midTerm';
import { exportBackupBytes } from '@test/support/backupFixtures';
import { createTestContext } from '@test/support/createTestContext';
import { renderApp } from '@test/support/renderApp';

async function seedOneNote(context, text) {
  await seedTimetable(context);
  await seedNote(context, 'ECON201', CURRENT_WEEK_DATE, text);
}

async function pressInBackupScreen(user, ...buttonNames) {
  await user.press(await screen.findByRole('tab', { name: 'Settings' }));
  for (const name of [/^Back up and restore/, ...buttonNames]) {
    await user.press(await screen.findByRole('button', { name }));
  }
}

async function createBackupBytes() {
  const source = await createTestContext();
  await seedOneNote(source, 'From the backup');
  return exportBackupBytes(source);
}

async function chooseBackupFile(byteCount) {
  const content = (await createBackupBytes()).slice(0, byteCount);
  const { services, user } = await renderApp({
    scenario: (context) => seedOneNote(context, 'Written here'),
  });
  services.filePicker.queueFile({ fileName: 'backup.zip', content });
  await pressInBackupScreen(user, 'Restore from a backup', 'Choose a backup file');
  return user;
}

it('opens This Week with the restored notes', async () => {
  const user = await chooseBackupFile();

  await user.press(await screen.findByRole('button', { name: 'Replace with this backup' }));

  expect(await screen.findByText('From the backup')).toBeOnTheScreen();
});

it('undoes a restore', async () => {
  const user = await chooseBackupFile();
  await user.press(await screen.findByRole('button', { name: 'Replace with this backup' }));

  await pressInBackupScreen(user, /Kept until/, 'Go back to this');
  await screen.findByText('Earlier data restored');

  expect(await screen.findByText('Written here')).toBeOnTheScreen();
});

it('names the cause when a file is refused', async () => {
  await chooseBackupFile(1000);

  expect(await screen.findByText(/^This backup is incomplete or damaged/)).toBeOnTheScreen();
});

it('offers earlier data for removal when unpacking fills the disk', async () => {
  const { services, user } = await renderApp({ scenario: scenarios['backup-restored'] });
  services.fileStorage.freeByteCount = 0;

  await pressInBackupScreen(user, 'Restore from a backup', 'Choose a backup file');

  expect(await screen.findByText('No room to restore it')).toBeOnTheScreen();
  expect(await screen.findByText(/To make room, tap any/)).toBeOnTheScreen();
});

it('restores an unreadable cloud backup on a retry at launch', async () => {
  const content = await createBackupBytes();
  const { user } = await renderApp({
    scenario: ({ services }) =>
      services.fileStorage.writeFile(UNREADABLE_CLOUD_BACKUP_PATH, content),
  });

  await user.press(await screen.findByRole('button', { name: 'Try again' }));
  await user.press(await screen.findByRole('button', { name: 'Restore this backup' }));

  expect(await screen.findByText('From the backup')).toBeOnTheScreen();
});
