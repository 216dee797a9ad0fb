import { CalendarLinkError } from './linkFailure';

/** "webcal://example.edu/a.ics" in "Subscribe: <webcal://example.edu/a.ics>" */
const URL_PATTERN = /(?:webcals?|https?):\/\/[^\s<>"“”\u200B]+/i;
/** "webcal://" or "WEBCALS://" */
const WEBCAL_SCHEME_PATTERN = /^webcals?:\/\//i;

function parseUrl(reference: string, baseUrl?: string): URL {
  try {
    return new URL(reference.replace(WEBCAL_SCHEME_PATTERN, 'https://'), baseUrl);
  } catch {
    throw new CalendarLinkError('invalidUrl');
  }
}

/** Returns an absolute HTTPS URL without a fragment, or throws `CalendarLinkError`. */
export function resolveHttpsUrl(reference: string, baseUrl?: string): string {
  const url = parseUrl(reference, baseUrl);
  if (url.protocol !== 'https:') throw new CalendarLinkError('insecure');
  url.hash = '';
  return url.href;
}

/** Returns the HTTPS form of the first link in pasted `text`, or throws `CalendarLinkError`. */
export function parseLinkUrl(text: string): string {
  return resolveHttpsUrl(URL_PATTERN.exec(text)?.[0] ?? '');
}

/** The host is the only part of a link that may be shown. */
export function getLinkHost(url: string): string {
  return parseUrl(url).hostname;
}
