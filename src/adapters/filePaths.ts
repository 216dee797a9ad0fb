import { Directory, File, Paths } from 'expo-file-system';

import { isSystemCachePath } from '@/services/FileStorage';

// Each ends with a slash.
const CACHE_URI = Paths.cache.uri;
const DOCUMENT_URI = Paths.document.uri;

/** Returns the percent-encoded `file://` URI of a `FileStorage` path. */
export function resolveUri(path: string): string {
  const segments = path.split('/');
  if (segments.includes('..')) throw new Error(`path must not contain "..", received ${path}`);
  // `Paths.join` parses a URL in JavaScript, and leaves "[" unencoded, which Android rejects.
  const rootUri = isSystemCachePath(path) ? CACHE_URI : DOCUMENT_URI;
  return rootUri + segments.map(encodeURIComponent).join('/');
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
