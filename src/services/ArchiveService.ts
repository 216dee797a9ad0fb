import type { ProgressListener } from '@/domain/progress';

/** ZIP files. Paths are those of `FileStorage`, and no file content enters JavaScript. */
export interface ArchiveService {
  /** Entry names are relative to `directoryPath`. */
  createArchive(
    directoryPath: string,
    archivePath: string,
    onProgress?: ProgressListener,
  ): Promise<void>;
  /** Rejects if an entry fails its checksum. Earlier entries may have been written. */
  extractArchive(
    archivePath: string,
    directoryPath: string,
    onProgress?: ProgressListener,
  ): Promise<void>;
  /** Returns the total size of the entries in bytes. Rejects if the file is not a readable ZIP. */
  getUncompressedSize(archivePath: string): Promise<number>;
}
