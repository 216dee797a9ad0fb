import type { LinkCopy } from '@/domain/calendar-links/calendarLink';
import { parseLinkResponse } from '@/domain/calendar-links/parseLinkResponse';
import { type IcsCalendar, parseIcsCalendarInSteps } from '@/domain/timetable/ics/parseIcsCalendar';
import type { DownloadResponse } from '@/services/DownloadService';

import type { AppContext } from '../AppContext';
import { getTimeZoneKey } from '../getTimeZoneKey';
import { runInTimeSlices, type TaskOptions } from '../runInTimeSlices';

/** Rejects with `CalendarLinkError` unless `response` is a calendar, which `parseLinkCopy` then reuses. */
export async function parseDownload(
  context: AppContext,
  url: string,
  response: DownloadResponse,
  task?: TaskOptions,
): Promise<IcsCalendar> {
  const timeZoneKey = getTimeZoneKey(context.services);
  const calendar = await runInTimeSlices(parseLinkResponse(response), task);
  context.calendarLinkSync.parsedCopies.set(url, { icsText: response.text, timeZoneKey, calendar });
  return calendar;
}

/** Floating times are parsed in the device's time zone, so a new zone invalidates the cache. */
export async function parseLinkCopy(
  context: AppContext,
  { url, icsText }: LinkCopy,
  task?: TaskOptions,
): Promise<IcsCalendar> {
  const { parsedCopies } = context.calendarLinkSync;
  const timeZoneKey = getTimeZoneKey(context.services);
  const cached = parsedCopies.get(url);
  if (cached?.icsText === icsText && cached.timeZoneKey === timeZoneKey) return cached.calendar;
  const calendar = await runInTimeSlices(parseIcsCalendarInSteps(icsText), task);
  parsedCopies.set(url, { icsText, timeZoneKey, calendar });
  return calendar;
}
