import { addEventListener } from 'expo-linking';

/** Returns whether `url` names a file that the student opened with this app. */
export function isFileUrl(url: string): boolean {
  return url.startsWith('file://') || url.startsWith('content://');
}

/** Returns whether `url` announces a share or an opened file, and so is not a link. */
export function isShareUrl(url: string): boolean {
  return isFileUrl(url) || url.endsWith('://expo-sharing');
}

export function subscribeToIncomingUrls(listener: (url: string) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
