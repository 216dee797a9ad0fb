import { findLinkCopy, listCalendarLinks } from '@/database/calendarLinks';
import type { CalendarLink, LinkPurpose } from '@/domain/calendar-links/calendarLink';
import type { IcsCalendar } from '@/domain/timetable/ics/parseIcsCalendar';

import type { AppContext } from '../AppContext';
import { parseLinkCopy } from './parseLinkCopy';

export interface LinkedCalendar {
  link: CalendarLink;
  calendar: IcsCalendar;
}

/** Reads the stored copy of each link of `purpose`, without the network. */
export async function readLinkedCalendars(
  context: AppContext,
  purpose: LinkPurpose,
): Promise<LinkedCalendar[]> {
  const linkedCalendars: LinkedCalendar[] = [];
  for (const link of await listCalendarLinks(context.database, purpose)) {
    const copy = await findLinkCopy(context.database, link.id);
    if (copy) linkedCalendars.push({ link, calendar: await parseLinkCopy(context, copy) });
  }
  return linkedCalendars;
}
