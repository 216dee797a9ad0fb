import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
// The current API inspects, lists and deletes only synchronously, so a loop over files would block.
import { copyAsync, deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { PickedFile } from '@/services/FilePicker';
import { type FileStorage, TEMPORARY_DIRECTORY } from '@/services/FileStorage';

import { prepareDestination, resolveUri } from './filePaths';

/** Holds this launch's temporary files. */
const LAUNCH_DIRECTORY = `${TEMPORARY_DIRECTORY}/${randomUUID()}`;

function getFile(path: string): File {
  return new File(resolveUri(path));
}

async function isDirectory(path: string): Promise<boolean> {
  return (await getInfoAsync(resolveUri(path))).isDirectory;
}

async function listChildPaths(directoryPath: string): Promise<string[]> {
  if (!(await isDirectory(directoryPath))) return [];
  const names = await readDirectoryAsync(resolveUri(directoryPath));
  return names.map((name) => `${directoryPath}/${name}`);
}

async function listFiles(directoryPath: string): Promise<string[]> {
  const filePaths: string[] = [];
  for (const path of await listChildPaths(directoryPath)) {
    if (await isDirectory(path)) filePaths.push(...(await listFiles(path)));
    else filePaths.push(path);
  }
  return filePaths;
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

async function importFile(sourceUri: string, destinationPath: string): Promise<void> {
  const destination = prepareDestination(destinationPath);
  // A content provider can return a pipe. Its size is 0, so `File.copy` would write an empty file.
  if (sourceUri.startsWith('content:')) await copyAsync({ from: sourceUri, to: destination.uri });
  else await new File(sourceUri).copy(destination, { overwrite: true });
}

export function deleteIfPresent(uri: string): Promise<void> {
  return deleteAsync(uri, { idempotent: true });
}

export const nativeFileStorage: FileStorage = {
  createTemporaryPath: (fileName) => `${LAUNCH_DIRECTORY}/${randomUUID()}/${fileName}`,
  getUri: resolveUri,
  async getFileSize(path) {
    const info = await getInfoAsync(resolveUri(path));
    return info.exists && !info.isDirectory ? info.size : null;
  },
  // On iOS `availableDiskSpace` excludes purgeable space, which the system frees on demand.
  getFreeByteCount: async () => (Platform.OS === 'ios' ? Infinity : Paths.availableDiskSpace),
  listChildPaths,
  listFiles,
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
  importFile,
  copyFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true }),
  moveFile: async (sourcePath, destinationPath) =>
    moveToPath(resolveUri(sourcePath), destinationPath),
  deleteFile: async (path) => deleteIfPresent(resolveUri(path)),
  deleteDirectory: async (path) => deleteIfPresent(resolveUri(path)),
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
  for (const path of await listChildPaths(TEMPORARY_DIRECTORY)) {
    if (path !== LAUNCH_DIRECTORY) await deleteIfPresent(resolveUri(path));
  }
}
