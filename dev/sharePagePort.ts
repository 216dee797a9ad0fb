/** `npm run dev` serves the recipient page on this port. */
export const SHARE_PAGE_PORT = 8090;
