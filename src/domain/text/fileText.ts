const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** At four bytes per character, this leaves room within the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 50;
const MIN_PREFIX_LENGTH = 10;

/**
 * Matches whitespace, what a file system forbids in a name, such as ": " or "/", and what Android
 * rejects in a file URI: "[", "]" and "^".
 */
const UNSAFE_CHARACTERS_PATTERN = /[\\/:*?"<>|[\]^\s\p{Cc}\p{Cs}]+/gu;

/** Matches leading and trailing dots and spaces, as in ".. Law.". */
const UNSAFE_ENDS_PATTERN = /^[. ]+|[. ]+$/g;

/** Returns, for example, "340 KB", "1.2 MB" or "24 MB". */
export function formatByteCount(byteCount: number): string {
  let value = Math.ceil(byteCount / 1024);
  let unitIndex = 0;
  while (value >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

/** Returns `text` as one path segment, without an extension. */
export function sanitizeFileName(text: string, maxLength = MAX_FILE_NAME_LENGTH): string {
  const characters = [...text.replace(UNSAFE_CHARACTERS_PATTERN, ' ')];
  const name = characters.slice(0, maxLength).join('').replace(UNSAFE_ENDS_PATTERN, '');
  return name || 'Untitled';
}

/** As `sanitizeFileName`, but shortens `prefix` so that `suffix` is kept. */
export function joinFileName(prefix: string, suffix: string): string {
  const safeSuffix = ` ${sanitizeFileName(suffix)}`;
  const prefixLength = Math.max(MIN_PREFIX_LENGTH, MAX_FILE_NAME_LENGTH - safeSuffix.length);
  return sanitizeFileName(prefix, prefixLength) + safeSuffix;
}
