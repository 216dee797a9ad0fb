import { findLinkCopy, listCalendarLinks } from '@/database/calendarLinks';
import type { CalendarLink, LinkPurpose } from '@/domain/calendar-links/calendarLink';
import { type IcsCalendar, parseIcsCalendar } from '@/domain/timetable/ics/parseIcsCalendar';

import type { AppContext } from '../AppContext';

export interface LinkedCalendar {
  link: CalendarLink;
  calendar: IcsCalendar;
}

/** Floating times are parsed in the device's time zone, so a new offset invalidates the cache. */
function parseCopy(
  { calendarLinkSync: { parsedCopies }, services }: AppContext,
  linkId: string,
  icsText: string,
): IcsCalendar {
  const utcOffset = services.clock.getCurrentTime().getTimezoneOffset();
  const cached = parsedCopies.get(linkId);
  if (cached?.icsText === icsText && cached.utcOffset === utcOffset) return cached.calendar;
  const calendar = parseIcsCalendar(icsText);
  parsedCopies.set(linkId, { icsText, utcOffset, calendar });
  return calendar;
}

/** Reads the stored copy of each link of `purpose`, without the network. */
export async function readLinkedCalendars(
  context: AppContext,
  purpose: LinkPurpose,
): Promise<LinkedCalendar[]> {
  const linkedCalendars: LinkedCalendar[] = [];
  for (const link of await listCalendarLinks(context.database, purpose)) {
    const copy = await findLinkCopy(context.database, link.id);
    if (copy) linkedCalendars.push({ link, calendar: parseCopy(context, link.id, copy.icsText) });
  }
  return linkedCalendars;
}
