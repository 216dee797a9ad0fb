import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import * as z from 'zod/mini';

import { LINK_FAILURES } from './linkFailure';
import type { IcsCalendar } from '../timetable/ics/parseIcsCalendar';

export const LINK_PURPOSES = ['timetable', 'deadlines'] as const;
export type LinkPurpose = (typeof LINK_PURPOSES)[number];

/** The result of this device's last download of a link. Times are epoch milliseconds. */
export const linkStatusSchema = z.object({
  attemptedAt: z.number(),
  succeededAt: z.number(),
  /** `since` is the first of the consecutive failures. */
  failure: z.nullable(z.object({ cause: z.enum(LINK_FAILURES), since: z.number() })),
});

export type LinkStatus = z.infer<typeof linkStatusSchema>;

/** What screens may show. It omits the URL, which gives anyone who has it the student's calendar. */
export interface CalendarLink {
  id: string;
  purpose: LinkPurpose;
  title: string;
  host: string;
  status: LinkStatus;
}

/** A complete and valid download. */
export interface LinkCopy {
  url: string;
  icsText: string;
  entityTag: string | null;
}

export interface DownloadedLink extends LinkCopy {
  calendar: IcsCalendar;
}

/** An attempt in the future means that the clock has changed, and must not block refreshes. */
export function isRefreshDue({ attemptedAt }: LinkStatus, now: Date): boolean {
  return Math.abs(now.getTime() - attemptedAt) >= millisecondsInHour;
}

/** True if every attempt has failed for a week. */
export function hasPersistentFailure({ attemptedAt, failure }: LinkStatus): boolean {
  return failure !== null && attemptedAt - failure.since >= millisecondsInWeek;
}

export function createSuccessStatus(succeededAt: Date): LinkStatus {
  return { attemptedAt: succeededAt.getTime(), succeededAt: succeededAt.getTime(), failure: null };
}
