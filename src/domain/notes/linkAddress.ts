import { isAllowedLink } from '../document/links';

/** "tutor@example.ac.uk" */
const EMAIL_ADDRESS_PATTERN = /^[^\s@/:]+@[^\s@/:.]+(?:\.[^\s@/:.]+)+$/;
/** "example.com", "www.example.com:8080/reading?week=4" */
const BARE_WEB_ADDRESS_PATTERN = /^[^\s@/:.?#]+(?:\.[^\s@/:.?#]+)+(?::\d+)?(?:[/?#].*)?$/;
/** "10.1000/182" or "doi:10.1000/182" */
const DOI_PATTERN = /^(?:doi:\s*)?(10\.\d{4,}\/\S+)$/i;

/** Returns the URL for an address as a student types it, or null if a note may not link to it. */
export function parseLinkAddress(input: string): string | null {
  const address = input.trim();
  const doi = DOI_PATTERN.exec(address)?.[1];
  if (doi) return `https://doi.org/${doi}`;
  if (EMAIL_ADDRESS_PATTERN.test(address)) return `mailto:${address}`;
  const url = BARE_WEB_ADDRESS_PATTERN.test(address) ? `https://${address}` : address;
  return isAllowedLink(url) ? url.replaceAll(' ', '%20') : null;
}
