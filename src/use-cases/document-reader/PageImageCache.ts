import { sum } from 'd3-array';

import type { Asset } from '@/domain/notes/asset';
import { getPageImageKey, type PageImageSpec } from '@/domain/pdf/pageImages';
import { CACHE_DIRECTORY, type FileStorage } from '@/services/FileStorage';

import type { DocumentReader, RequestOptions } from './DocumentReader';

const DIRECTORY_PATH = `${CACHE_DIRECTORY}/pdf-pages`;
const MAX_BYTE_COUNT = 64 * 1024 * 1024;
/** Bounds the time that listing the files takes after a launch. */
const MAX_FILE_COUNT = 500;

/** Keeps rendered pages as files, and deletes the least recently used. The system may delete any. */
export class PageImageCache {
  /** Each file's size by its path, least recently used first. */
  private byteCounts = new Map<string, number>();
  private hasListedFiles = false;

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly reader: DocumentReader,
  ) {}

  /** Returns the path of a JPEG, which it renders unless it is cached. */
  async loadImage(asset: Asset, spec: PageImageSpec, options?: RequestOptions): Promise<string> {
    const { fileStorage } = this;
    const path = `${DIRECTORY_PATH}/${asset.id}/${getPageImageKey(spec)}.jpg`;
    const isCached = (await fileStorage.getFileSize(path)) !== null;
    if (!isCached) {
      // The move keeps a partly written file out of the cache.
      const outputPath = fileStorage.createTemporaryPath('page.jpg');
      const request = { type: 'renderPage', file: asset, spec } as const;
      await this.reader.runRequest(request, 'written', { ...options, outputPath });
      await fileStorage.moveFile(outputPath, path);
    }
    const byteCount = (await fileStorage.getFileSize(path)) ?? 0;
    this.byteCounts.delete(path);
    this.byteCounts.set(path, byteCount);
    if (!isCached) await this.deleteExcessFiles();
    return path;
  }

  deleteAssetImages(assetId: string): Promise<void> {
    return this.fileStorage.deleteDirectory(`${DIRECTORY_PATH}/${assetId}`);
  }

  private async addFilesOfEarlierLaunches(): Promise<void> {
    this.hasListedFiles = true;
    const entries: [string, number][] = [];
    for (const path of await this.fileStorage.listFiles(DIRECTORY_PATH)) {
      if (this.byteCounts.has(path)) continue;
      entries.push([path, (await this.fileStorage.getFileSize(path)) ?? 0]);
    }
    this.byteCounts = new Map([...entries, ...this.byteCounts]);
  }

  private async deleteExcessFiles(): Promise<void> {
    if (!this.hasListedFiles) await this.addFilesOfEarlierLaunches();
    for (const path of this.byteCounts.keys()) {
      const { size: fileCount } = this.byteCounts;
      if (fileCount <= MAX_FILE_COUNT && sum(this.byteCounts.values()) <= MAX_BYTE_COUNT) return;
      this.byteCounts.delete(path);
      await this.fileStorage.deleteFile(path);
    }
  }
}
