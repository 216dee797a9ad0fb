import type { DownloadedLink, LinkCopy } from '@/domain/calendar-links/calendarLink';
import { CalendarLinkError } from '@/domain/calendar-links/linkFailure';
import { parseLinkUrl, resolveHttpsUrl } from '@/domain/calendar-links/linkUrl';
import { MAX_ICS_BYTE_COUNT } from '@/domain/timetable/ics/parseIcsCalendar';
import type { DownloadResponse } from '@/services/DownloadService';

import type { AppContext } from '../AppContext';
import { type TaskOptions, throwIfAborted } from '../runInTimeSlices';
import { parseDownload } from './parseLinkCopy';

const TIMEOUT_MS = 30_000;
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

/** Follows redirects itself, so that no request goes to a URL other than HTTPS. */
export async function requestLink(
  { services }: AppContext,
  { url, entityTag }: Pick<LinkCopy, 'url' | 'entityTag'>,
  task: TaskOptions,
): Promise<DownloadResponse> {
  const controller = new AbortController();
  task.signal?.addEventListener('abort', () => controller.abort());
  const timeoutId = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    let requestUrl = resolveHttpsUrl(url);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const result = await services.downloads.downloadText({
        url: requestUrl,
        entityTag,
        maxByteCount: MAX_ICS_BYTE_COUNT,
        abortSignal: controller.signal,
      });
      throwIfAborted(task);
      if ('failure' in result) throw new CalendarLinkError(result.failure);
      if (!REDIRECT_STATUSES.has(result.status) || result.location === null) return result;
      requestUrl = resolveHttpsUrl(result.location, requestUrl);
    }
    throw new CalendarLinkError('tooManyRedirects');
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Downloads the link in `pastedText` and stores nothing. Rejects with `CalendarLinkError`. */
export async function downloadCalendarLink(
  context: AppContext,
  pastedText: string,
  task: TaskOptions = {},
): Promise<DownloadedLink> {
  const url = parseLinkUrl(pastedText);
  const response = await requestLink(context, { url, entityTag: null }, task);
  const calendar = await parseDownload(context, url, response, task);
  return { url, icsText: response.text, entityTag: response.entityTag, calendar };
}
