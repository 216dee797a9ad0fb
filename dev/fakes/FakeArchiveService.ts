import CRC32 from 'crc-32';
import { unzipSync, zipSync } from 'fflate';

import type { ArchiveOptions, ArchiveService } from '@/services/ArchiveService';

import type { FakeFileStorage } from './FakeFileStorage';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTE_COUNT = 22;
const ENTRY_HEADER_BYTE_COUNT = 46;

/** Returns the CRC-32 values in the central directory, which fflate neither checks nor exposes. */
function readChecksums(archive: Uint8Array): Set<number> {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  let endOffset = archive.length - END_RECORD_BYTE_COUNT;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset -= 1;

  const checksums = new Set<number>();
  const entryCount = readUint16(endOffset + 10);
  let entryOffset = view.getUint32(endOffset + 16, true);
  for (let index = 0; index < entryCount; index += 1) {
    checksums.add(view.getInt32(entryOffset + 16, true));
    const nameLength = readUint16(entryOffset + 28);
    const extraFieldLength = readUint16(entryOffset + 30);
    const commentLength = readUint16(entryOffset + 32);
    entryOffset += ENTRY_HEADER_BYTE_COUNT + nameLength + extraFieldLength + commentLength;
  }
  return checksums;
}

/** Reads and writes real ZIP files, in memory. */
export class FakeArchiveService implements ArchiveService {
  constructor(private readonly fileStorage: FakeFileStorage) {}

  async createArchive(
    directoryPath: string,
    archivePath: string,
    { signal, onProgress }: ArchiveOptions = {},
  ): Promise<void> {
    const entries: Record<string, Uint8Array> = {};
    for (const path of await this.fileStorage.listFiles(directoryPath)) {
      signal?.throwIfAborted();
      entries[path.slice(directoryPath.length + 1)] = this.fileStorage.getBytes(path);
    }
    await this.fileStorage.writeFile(archivePath, zipSync(entries, { level: 1 }));
    onProgress?.(1);
  }

  async extractArchive(
    archivePath: string,
    directoryPath: string,
    { signal, onProgress }: ArchiveOptions = {},
  ): Promise<void> {
    const archive = this.fileStorage.getBytes(archivePath);
    const entries = Object.entries(unzipSync(archive));
    const checksums = readChecksums(archive);
    for (const [index, [name, bytes]] of entries.entries()) {
      signal?.throwIfAborted();
      if (name.split('/').includes('..')) throw new Error(`Entry ${name} is outside directoryPath`);
      if (!checksums.has(CRC32.buf(bytes))) throw new Error(`Entry ${name} fails its CRC-32`);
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
