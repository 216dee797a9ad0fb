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
