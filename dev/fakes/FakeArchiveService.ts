import { unzipSync, zipSync } from 'fflate';

import type { ArchiveService, ProgressListener } from '@/services/ArchiveService';

import type { FakeFileStorage } from './FakeFileStorage';

/** Reads and writes real ZIP files, in memory. */
export class FakeArchiveService implements ArchiveService {
  constructor(private readonly fileStorage: FakeFileStorage) {}

  async createArchive(
    directoryPath: string,
    archivePath: string,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const entries: Record<string, Uint8Array> = {};
    for (const path of await this.fileStorage.listFiles(directoryPath)) {
      entries[path.slice(directoryPath.length + 1)] = this.fileStorage.getBytes(path);
    }
    await this.fileStorage.writeFile(archivePath, zipSync(entries, { level: 1 }));
    onProgress?.(1);
  }

  async extractArchive(
    archivePath: string,
    directoryPath: string,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const entries = Object.entries(unzipSync(this.fileStorage.getBytes(archivePath)));
    for (const [index, [name, bytes]] of entries.entries()) {
      if (name.split('/').includes('..')) throw new Error(`Entry ${name} is outside directoryPath`);
      if (!name.endsWith('/'))
        this.fileStorage.writeExtractedFile(`${directoryPath}/${name}`, bytes);
      onProgress?.((index + 1) / entries.length);
    }
  }

  async getUncompressedSize(archivePath: string): Promise<number> {
    let byteCount = 0;
    unzipSync(this.fileStorage.getBytes(archivePath), {
      filter: ({ originalSize }) => {
        byteCount += originalSize;
        return false;
      },
    });
    return byteCount;
  }
}
