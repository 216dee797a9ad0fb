import type { ProgressListener } from '@/domain/progress';

export interface ArchiveOptions {
  /** Stops early where the platform can, and then rejects. The call never settles while it writes. */
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

/** ZIP files. Paths are those of `FileStorage`, and no file content enters JavaScript. */
export interface ArchiveService {
  /** Entry names are relative to `directoryPath`. */
  createArchive(
    directoryPath: string,
    archivePath: string,
    options?: ArchiveOptions,
  ): Promise<void>;
  /** Rejects if an entry fails its checksum. Earlier entries may have been written. */
  extractArchive(
    archivePath: string,
    directoryPath: string,
    options?: ArchiveOptions,
  ): Promise<void>;
  /** Returns the total size of the entries in bytes. Rejects if the file is not a readable ZIP. */
  getUncompressedSize(archivePath: string): Promise<number>;
}
