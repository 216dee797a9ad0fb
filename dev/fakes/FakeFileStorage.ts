import { strFromU8, strToU8 } from 'fflate';

import type { AppConfiguration } from '@/services/AppConfiguration';
import type { PickedFile } from '@/services/FilePicker';
import { type FileStorage, isSystemCachePath, TEMPORARY_DIRECTORY } from '@/services/FileStorage';
import type { IdGenerator } from '@/services/IdGenerator';
import { ListenerSet } from '@/services/ListenerSet';

import { FailureInjector } from './FailureInjector';

/** A file outside the app, as a picker or another app would provide it. */
export interface ExternalFile {
  fileName: string;
  content: string | Uint8Array;
  mimeType?: string;
}

/** Matches what Android rejects in a file URI, such as "[" in "slides[1].pdf". */
const INVALID_PATH_PATTERN = /[[\]^|]/;

const DISK_FULL_MESSAGES = {
  android: {
    write: 'ENOSPC (No space left on device)',
    extract: 'ENOSPC (No space left on device)',
  },
  ios: {
    write: 'The file couldn’t be saved because there isn’t enough space.',
    extract: 'failed to write extracted file',
  },
};

function encodeContent(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? strToU8(content) : content;
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true));
}

export class FakeFileStorage implements FileStorage {
  /** `write` covers every method that creates a file. */
  readonly failures = new FailureInjector<'read' | 'write' | 'delete'>();
  /** A larger write rejects. Writes do not reduce it. */
  freeByteCount = 8 * 1024 ** 3;
  loadBundledAsset = async (moduleId: number): Promise<Uint8Array> => strToU8(`asset ${moduleId}`);

  /** Values are functions so that an open database is serialized only when it is read. */
  private readonly files = new Map<string, () => Uint8Array>();
  private readonly externalFiles = new Map<string, Uint8Array>();
  private readonly changeListeners = new ListenerSet();

  constructor(
    private readonly idGenerator: IdGenerator,
    private readonly configuration: AppConfiguration,
  ) {}

  createTemporaryPath(fileName: string): string {
    return `${TEMPORARY_DIRECTORY}/${this.idGenerator.createId()}/${fileName}`;
  }

  getUri(path: string): string {
    const bytes = this.findBytes(path) ?? new Uint8Array();
    return `data:image/${path.endsWith('.png') ? 'png' : 'jpeg'};base64,${encodeBase64(bytes)}`;
  }

  async getFileSize(path: string): Promise<number | null> {
    return this.findBytes(path)?.length ?? null;
  }

  async getFreeByteCount(): Promise<number> {
    return this.configuration.platform === 'ios' ? Infinity : this.freeByteCount;
  }

  async listChildPaths(directoryPath: string): Promise<string[]> {
    const segmentCount = directoryPath.split('/').length + 1;
    const filePaths = await this.listFiles(directoryPath);
    return [...new Set(filePaths.map((path) => path.split('/', segmentCount).join('/')))];
  }

  async listFiles(directoryPath: string): Promise<string[]> {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`)).sort();
  }

  async readText(path: string): Promise<string> {
    return new TextDecoder().decode(await this.readBytes(path));
  }

  async readBase64(path: string): Promise<string> {
    return encodeBase64(await this.readBytes(path));
  }

  async readBytes(
    path: string,
    range?: { offset: number; byteCount: number },
  ): Promise<Uint8Array> {
    this.failures.throwIfInjected('read');
    return this.getBytes(path).slice(range?.offset, range && range.offset + range.byteCount);
  }

  async readBundledAssetBase64(moduleId: number): Promise<string> {
    return encodeBase64(await this.loadBundledAsset(moduleId));
  }

  async writeFile(path: string, content: string | Uint8Array): Promise<void> {
    if (INVALID_PATH_PATTERN.test(path)) throw new Error(`Illegal character in path ${path}`);
    this.storeContent(path, content, DISK_FULL_MESSAGES[this.configuration.platform].write);
  }

  async appendBase64(path: string, base64: string): Promise<void> {
    const existingBytes = this.findBytes(path) ?? new Uint8Array();
    const addedBytes = strToU8(atob(base64), true);
    const bytes = new Uint8Array(existingBytes.length + addedBytes.length);
    bytes.set(existingBytes);
    bytes.set(addedBytes, existingBytes.length);
    await this.writeFile(path, bytes);
  }

  /** Writes as the archive library does, which accepts any name. */
  writeExtractedFile(path: string, content: string | Uint8Array): void {
    this.storeContent(path, content, DISK_FULL_MESSAGES[this.configuration.platform].extract);
  }

  async importFile(sourceUri: string, destinationPath: string): Promise<void> {
    const bytes = this.externalFiles.get(sourceUri);
    if (!bytes) throw new Error(`No file exists at sourceUri ${sourceUri}`);
    await this.writeFile(destinationPath, bytes);
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeFile(destinationPath, this.getBytes(sourcePath));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.copyFile(sourcePath, destinationPath);
    this.files.delete(sourcePath);
  }

  async deleteFile(path: string): Promise<void> {
    this.deletePaths([path]);
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    this.deletePaths(await this.listFiles(directoryPath));
  }

  findBytes(path: string): Uint8Array | undefined {
    return this.files.get(path)?.();
  }

  /** Reads as native code would, bypassing injected `read` failures. */
  getBytes(path: string): Uint8Array {
    const bytes = this.findBytes(path);
    if (!bytes) throw new Error(`No file exists at path ${path}`);
    return bytes;
  }

  setFileSource(path: string, getBytes: () => Uint8Array): void {
    this.files.set(path, getBytes);
    this.changeListeners.emit();
  }

  /** Returns a URI for `importFile`. */
  addExternalFile(content: string | Uint8Array): { uri: string; byteCount: number } {
    const uri = `content://external/${this.idGenerator.createId()}`;
    const bytes = encodeContent(content);
    this.externalFiles.set(uri, bytes);
    return { uri, byteCount: bytes.length };
  }

  deleteExternalFile(uri: string): void {
    this.externalFiles.delete(uri);
  }

  /** Stores `file` at a temporary path, as a picker does. */
  addPickedFile({ fileName, content, mimeType }: ExternalFile): PickedFile {
    const path = this.createTemporaryPath(fileName);
    const bytes = encodeContent(content);
    this.setFileSource(path, () => bytes);
    return { path, fileName, mimeType: mimeType ?? null, byteCount: bytes.length };
  }

  /** Returns every file by path, with open databases and without the system cache. */
  exportFiles(): Map<string, Uint8Array> {
    const entries = [...this.files].filter(([path]) => !isSystemCachePath(path));
    return new Map(entries.map(([path, getBytes]) => [path, getBytes()]));
  }

  /** Replaces every file. Call it before a database is opened. */
  importFiles(files: ReadonlyMap<string, Uint8Array>): void {
    this.files.clear();
    for (const [path, bytes] of files) this.files.set(path, () => bytes);
  }

  /** Calls `listener` after each file change and database commit. Returns a function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void {
    return this.changeListeners.subscribe(listener);
  }

  private storeContent(path: string, content: string | Uint8Array, diskFullMessage: string): void {
    this.failures.throwIfInjected('write');
    const bytes = encodeContent(content);
    if (bytes.length > this.freeByteCount) throw new Error(diskFullMessage);
    this.setFileSource(path, () => bytes);
  }

  private deletePaths(paths: string[]): void {
    this.failures.throwIfInjected('delete');
    for (const path of paths) this.files.delete(path);
    this.changeListeners.emit();
  }
}
