/** "https://example.com/a" or "mailto:tutor@example.com" */
const ALLOWED_LINK_PATTERN = /^(?:https?:\/\/|mailto:)\S/i;

/** Returns true for the `http`, `https` and `mailto` URLs that a note may link to. */
export function isAllowedLink(href: string): boolean {
  return ALLOWED_LINK_PATTERN.test(href);
}
