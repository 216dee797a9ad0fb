import { archiveModule } from '@test/support/nativeModules';

import { nativeArchive } from './nativeArchive';
import { nativeFileStorage } from './nativeFileStorage';

it('passes the library decoded absolute paths', async () => {
  await nativeArchive.createArchive('tmp/backup', 'tmp/Notes backup.zip');

  expect(archiveModule.zipFolder).toHaveBeenLastCalledWith(
    '/mock/cache/tmp/backup',
    '/mock/cache/tmp/Notes backup.zip',
    1,
  );
});

it('deletes an existing archive, to which Android would append', async () => {
  await nativeFileStorage.writeFile('tmp/backup.zip', 'previous');

  await nativeArchive.createArchive('tmp/backup', 'tmp/backup.zip');

  expect(await nativeFileStorage.getFileSize('tmp/backup.zip')).toBeNull();
});

it('waits for the native operation that an abort cancels', async () => {
  const controller = new AbortController();
  const nativeError = new Error('The native operation stopped');
  archiveModule.zipFolder.mockImplementationOnce(
    () =>
      new Promise((_resolve, reject) => {
        archiveModule.cancel.mockImplementationOnce(async () => reject(nativeError));
        controller.abort();
      }),
  );

  await expect(
    nativeArchive.createArchive('tmp/backup', 'tmp/backup.zip', { signal: controller.signal }),
  ).rejects.toBe(nativeError);
});
