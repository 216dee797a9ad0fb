import { Directory, File, Paths } from 'expo-file-system';

import { isSystemCachePath } from '@/services/FileStorage';

/** Matches what `Paths.join` leaves unencoded and Android rejects in a URI, such as "[". */
const UNENCODED_CHARACTER_PATTERN = /[[\]^|]/g;

/** Returns the percent-encoded `file://` URI of a `FileStorage` path. */
export function resolveUri(path: string): string {
  const segments = path.split('/');
  if (segments.includes('..')) throw new Error(`path must not contain "..", received ${path}`);
  const uri = Paths.join(isSystemCachePath(path) ? Paths.cache : Paths.document, path);
  return uri.replace(UNENCODED_CHARACTER_PATTERN, encodeURIComponent);
}

/** Returns the decoded absolute path, for libraries that do not accept URIs. */
export function resolveAbsolutePath(path: string): string {
  return decodeURIComponent(resolveUri(path).replace('file://', ''));
}

/** Creates the parent directories of `path` and returns its file, which may not exist yet. */
export function prepareDestination(path: string): File {
  // `File.parentDirectory` would undo the encoding of `resolveUri`.
  const directoryPath = path.split('/').slice(0, -1).join('/');
  new Directory(resolveUri(directoryPath)).create({ intermediates: true, idempotent: true });
  return new File(resolveUri(path));
}
