import type { FileStorage } from '@/services/FileStorage';

/**
 * Mirrors the preference for a launch that cannot open the database. The file exists only while
 * reporting is enabled, so an unknown preference sends nothing.
 */
const MARKER_PATH = 'diagnostics-enabled';

export async function hasDiagnosticsMarker(fileStorage: FileStorage): Promise<boolean> {
  return (await fileStorage.getFileSize(MARKER_PATH)) !== null;
}

export async function setDiagnosticsMarker(
  fileStorage: FileStorage,
  isEnabled: boolean,
): Promise<void> {
  if (!isEnabled) await fileStorage.deleteFile(MARKER_PATH);
  else if (!(await hasDiagnosticsMarker(fileStorage))) await fileStorage.writeFile(MARKER_PATH, '');
}
