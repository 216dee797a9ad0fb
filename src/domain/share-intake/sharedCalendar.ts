import * as z from 'zod/mini';

export const sharedCalendarSchema = z.union([
  z.object({ id: z.string(), url: z.string() }),
  z.object({ id: z.string(), path: z.string(), fileName: z.string(), byteCount: z.number() }),
]);

/** A `webcal:` link or an `.ics` file from another app. It is offered for import, never put in a note. */
export type SharedCalendar = z.infer<typeof sharedCalendarSchema>;
export type SharedCalendarLink = Extract<SharedCalendar, { url: string }>;
export type SharedCalendarFile = Extract<SharedCalendar, { path: string }>;

/** "webcal://example.edu/a.ics", with no other text */
const WEBCAL_LINK_PATTERN = /^webcals?:\/\/\S+$/i;

export function isWebcalLink(text: string): boolean {
  return WEBCAL_LINK_PATTERN.test(text.trim());
}

export function isCalendarFile(fileName: string, mimeType: string | null): boolean {
  return fileName.toLowerCase().endsWith('.ics') || mimeType === 'text/calendar';
}
