// expo-file-system ships an in-memory implementation of its native module for Jest.
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { legacyFileSystemModule } from '@test/support/nativeModules';

import { deleteStaleTemporaryFiles, nativeFileStorage as fileStorage } from './nativeFileStorage';

it('lists nested files by their decoded paths', async () => {
  await fileStorage.writeFile('export/Law 101/100% #1?.md', 'text');

  expect(await fileStorage.listFiles('export')).toEqual(['export/Law 101/100% #1?.md']);
});

it('lists only the direct children of a directory', async () => {
  await fileStorage.writeFile('points/first/assets/1.jpg', 'pixels');

  expect(await fileStorage.listChildPaths('points')).toEqual(['points/first']);
});

it('imports a content URI with the copy that reads until the end of the stream', async () => {
  const sourceUri = 'content://provider/document/1';

  await fileStorage.importFile(sourceUri, 'inbox/Week 1.pdf');

  expect(legacyFileSystemModule.copyAsync).toHaveBeenCalledWith({
    from: sourceUri,
    to: fileStorage.getUri('inbox/Week 1.pdf'),
  });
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

it('appends base64 chunks to a new file', async () => {
  await fileStorage.appendBase64('tmp/output.bin', 'AQI=');
  await fileStorage.appendBase64('tmp/output.bin', 'Aw==');

  expect([...(await fileStorage.readBytes('tmp/output.bin'))]).toEqual([1, 2, 3]);
});

it('keeps cached files in the cache directory', () => {
  expect(fileStorage.getUri('cache/page.jpg')).toContain(Paths.cache.uri);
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

describe('a path with punctuation', () => {
  const PATH = 'tmp/ !"#$%&\'()*+,:;<=>?@[]^`{|}~é/slides[1].pdf';
  /** Matches what `java.net.URI` accepts, such as "file:///slides%5B1%5D.pdf". */
  const VALID_URI_PATTERN = /^([\w!$&'()*+,./:;=@~-]|%[\dA-F]{2})+$/;

  it('has a URI that Android accepts', () => {
    expect(fileStorage.getUri(PATH)).toMatch(VALID_URI_PATTERN);
  });

  it('has its directory created by a URI that Android accepts', async () => {
    const createDirectory = jest.spyOn(Directory.prototype, 'create');

    await fileStorage.writeFile(PATH, 'text');

    expect(createDirectory.mock.contexts[0].uri).toMatch(VALID_URI_PATTERN);
  });
});

it('reports free space only where the figure is complete', async () => {
  expect(await fileStorage.getFreeByteCount()).toBe(
    Platform.select({ ios: Infinity, android: 500_000_000 }),
  );
});
