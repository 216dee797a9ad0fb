import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/** Returns whether `url` names a file that the student opened with this app. */
export function isFileUrl(url: string): boolean {
  return url.startsWith('file://') || url.startsWith('content://');
}

/** Returns whether `url` announces a share or an opened file, and so is not a link. */
export function isShareUrl(url: string): boolean {
  return isFileUrl(url) || url.endsWith('://expo-sharing');
}

type UrlPredicate = (url: string) => boolean;

/**
 * Returns the latest URL that opened the app, once, if it matches. expo-linking keeps that URL for
 * the life of the process, which on Android can outlast several activities.
 */
export function takePendingUrl(isMatch: UrlPredicate): string | null {
  const url = getLinkingURL();
  if (!url || !isMatch(url)) return null;
  clearInitialURL();
  return url;
}

/** A URL that starts a new Android activity emits no event. Read it with `takePendingUrl`. */
export function subscribeToIncomingUrls(
  isMatch: UrlPredicate,
  listener: (url: string) => void,
): () => void {
  const subscription = addEventListener('url', ({ url }) => {
    if (!isMatch(url)) return;
    takePendingUrl(isMatch);
    listener(url);
  });
  return () => subscription.remove();
}
