export const TEMPORARY_DIRECTORY = 'tmp';
/** Its files outlast a launch, but the system deletes them when it needs space. */
export const CACHE_DIRECTORY = 'cache';

/** No backup includes the system cache. */
export function isSystemCachePath(path: string): boolean {
  const [directoryName] = path.split('/');
  return directoryName === TEMPORARY_DIRECTORY || directoryName === CACHE_DIRECTORY;
}

/**
 * Each `path` is relative to the document directory and is not percent-encoded. A write creates
 * missing parent directories and replaces an existing file. Reading a missing file rejects.
 * Pass each name that is written through `sanitizeFileName`. Any name can be read.
 */
export interface FileStorage {
  /** Returns an unused path that ends in `fileName`. Temporary files are deleted at the next launch. */
  createTemporaryPath(fileName: string): string;
  /** Returns a URI that expo-image and Skia can load. It changes between launches: never store it. */
  getUri(path: string): string;
  /** Returns the size in bytes, or `null` if no file exists at `path`. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns `Infinity` on iOS, where only a failed write shows that the disk is full. */
  getFreeByteCount(): Promise<number>;
  /** Returns the paths of the files and directories directly in `directoryPath`, if it exists. */
  listChildPaths(directoryPath: string): Promise<string[]>;
  /** Returns the paths of all files below `directoryPath`, or none if it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Decodes UTF-8 and drops a byte order mark. */
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  readBytes(path: string, range?: { offset: number; byteCount: number }): Promise<Uint8Array>;
  /** Reads a bundled asset, such as a font. `moduleId` is the value of its import. */
  readBundledAssetBase64(moduleId: number): Promise<string>;
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Appends the decoded bytes, and creates the file if it does not exist. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** Copies a file that another app provided, by its `file://` or `content://` URI. */
  importFile(sourceUri: string, destinationPath: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if the directory does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
}
