import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '@/services/FilePicker';
import { type FileStorage, TEMPORARY_DIRECTORY } from '@/services/FileStorage';

import { prepareDestination, resolveUri } from './filePaths';

/** Names the directory of this launch's temporary files. */
const LAUNCH_ID = randomUUID();

function getFile(path: string): File {
  return new File(resolveUri(path));
}

function listEntries(directoryPath: string): (Directory | File)[] {
  const directory = new Directory(resolveUri(directoryPath));
  return directory.exists ? directory.list() : [];
}

function listFilePaths(directoryPath: string): string[] {
  return listEntries(directoryPath).flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listFilePaths(path) : [path];
  });
}

function readRange(file: File, offset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export const nativeFileStorage: FileStorage = {
  createTemporaryPath: (fileName) =>
    `${TEMPORARY_DIRECTORY}/${LAUNCH_ID}/${randomUUID()}/${fileName}`,
  getUri: resolveUri,
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  // On iOS `availableDiskSpace` excludes purgeable space, which the system frees on demand.
  getFreeByteCount: async () => (Platform.OS === 'ios' ? Infinity : Paths.availableDiskSpace),
  listFiles: async (directoryPath) => listFilePaths(directoryPath),
  // File.text() rejects invalid UTF-8 on iOS and keeps the byte order mark on Android.
  readText: async (path) => new TextDecoder().decode(await getFile(path).bytes()),
  readBase64: async (path) => getFile(path).base64(),
  async readBytes(path, range) {
    const file = getFile(path);
    return range ? readRange(file, range.offset, range.byteCount) : file.bytes();
  },
  async readBundledAssetBase64(moduleId) {
    // In a release build this copies from the app package and makes no network request.
    const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
    if (localUri === null) throw new Error(`The asset with moduleId ${moduleId} has no localUri`);
    return new File(localUri).base64();
  },
  writeFile: async (path, content) => prepareDestination(path).write(content),
  async appendBase64(path, base64) {
    const file = prepareDestination(path);
    file.write(base64, { encoding: 'base64', append: file.exists });
  },
  importFile: async (sourceUri, destinationPath) =>
    new File(sourceUri).copy(prepareDestination(destinationPath), { overwrite: true }),
  copyFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true }),
  moveFile: async (sourcePath, destinationPath) =>
    moveToPath(resolveUri(sourcePath), destinationPath),
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(resolveUri(path))),
};

/** Moves the file at `sourceUri`, which this app owns, to a `FileStorage` path. */
export function moveToPath(sourceUri: string, destinationPath: string): Promise<void> {
  return new File(sourceUri).move(prepareDestination(destinationPath), { overwrite: true });
}

/** Moves a picker's cached copy to a temporary path. */
export async function storePickedFile(
  uri: string,
  fileName: string,
  mimeType: string | null = null,
): Promise<PickedFile> {
  // `fileName` comes from another app and may contain a slash, so it is not part of the path.
  const path = nativeFileStorage.createTemporaryPath(`picked${Paths.extname(uri)}`);
  await moveToPath(uri, path);
  return { path, fileName, mimeType, byteCount: getFile(path).size };
}

/** Deletes the temporary files of earlier launches. */
export async function deleteStaleTemporaryFiles(): Promise<void> {
  for (const entry of listEntries(TEMPORARY_DIRECTORY)) {
    if (entry.name !== LAUNCH_ID) entry.delete();
  }
}
