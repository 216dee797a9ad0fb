// expo-file-system ships an in-memory implementation of its native module for Jest.
import { Paths } from 'expo-file-system';

import { deleteStaleTemporaryFiles, nativeFileStorage as fileStorage } from './nativeFileStorage';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

it('lists nested files by their decoded paths', async () => {
  await fileStorage.writeFile('export/Law 101/100% #1?.md', 'text');

  expect(await fileStorage.listFiles('export')).toEqual(['export/Law 101/100% #1?.md']);
});

it('drops a byte order mark', async () => {
  await fileStorage.writeFile('note.md', new Uint8Array([0xef, 0xbb, 0xbf, 0x41]));

  expect(await fileStorage.readText('note.md')).toBe('A');
});

it('reads a range of bytes', async () => {
  await fileStorage.writeFile('bytes.bin', new Uint8Array([1, 2, 3, 4]));

  expect([...(await fileStorage.readBytes('bytes.bin', { offset: 1, byteCount: 2 }))]).toEqual([
    2, 3,
  ]);
});

it('replaces the destination of a move', async () => {
  await fileStorage.writeFile('cloud/backup.zip', 'previous');
  await fileStorage.writeFile('tmp/next.zip', 'next');

  await fileStorage.moveFile('tmp/next.zip', 'cloud/backup.zip');

  expect(await fileStorage.readText('cloud/backup.zip')).toBe('next');
});

it('reports no size for a missing file', async () => {
  expect(await fileStorage.getFileSize('missing.jpg')).toBeNull();
});

it('keeps temporary files in the cache directory', () => {
  expect(fileStorage.getUri(fileStorage.createTemporaryPath('a.pdf'))).toContain(Paths.cache.uri);
});

it('deletes only the temporary files of earlier launches', async () => {
  const path = fileStorage.createTemporaryPath('current.pdf');
  await fileStorage.writeFile(path, 'text');
  await fileStorage.writeFile('tmp/earlier-launch/stale.pdf', 'text');

  await deleteStaleTemporaryFiles();

  expect(await fileStorage.listFiles('tmp')).toEqual([path]);
});

it('rejects a path that leaves its directory', async () => {
  await expect(fileStorage.deleteFile('assets/../database/notes.db')).rejects.toThrow(
    'path must not contain',
  );
});
