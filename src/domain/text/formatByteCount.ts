const UNITS = ['KB', 'MB', 'GB'];
const BYTES_PER_KILOBYTE = 1024;

/** Returns, for example, "48 KB" or "1.2 MB". */
export function formatByteCount(byteCount: number): string {
  let size = Math.max(byteCount / BYTES_PER_KILOBYTE, 1);
  let unitIndex = 0;
  while (size >= 1000 && unitIndex < UNITS.length - 1) {
    size /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  return `${Number(size.toFixed(unitIndex > 0 && size < 100 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
