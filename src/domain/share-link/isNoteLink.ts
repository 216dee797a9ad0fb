/** The "?" or "#" that ends the path of a URL. */
const PATH_END_PATTERN = /[?#]/;

/** Returns true for the recipient page's URL, and for the URL behind its "Open in the app". */
export function isNoteLink(
  url: string,
  { scheme, sharePageBaseUrl }: { scheme: string; sharePageBaseUrl: string },
): boolean {
  const [address] = url.split(PATH_END_PATTERN);
  return [`${sharePageBaseUrl}/n`, `${scheme}://n`].some(
    (pageUrl) => address === pageUrl || address === `${pageUrl}/`,
  );
}
