import type { AppContext } from '../AppContext';

export interface ExportedFile {
  /** A temporary file in `FileStorage`. */
  path: string;
  mimeType: string;
}

/** Returns a ZIP of what `writeFiles` puts in `directoryPath`. `fileName` has no extension. */
export async function createExportedArchive(
  { services: { fileStorage, archive } }: AppContext,
  fileName: string,
  writeFiles: (directoryPath: string) => Promise<void>,
): Promise<ExportedFile> {
  const directoryPath = fileStorage.createTemporaryPath('archive');
  const path = fileStorage.createTemporaryPath(`${fileName}.zip`);
  try {
    await writeFiles(directoryPath);
    await archive.createArchive(directoryPath, path);
  } finally {
    await fileStorage.deleteDirectory(directoryPath);
  }
  return { path, mimeType: 'application/zip' };
}
