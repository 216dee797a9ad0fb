import {
  findLinkCopy,
  listCalendarLinks,
  setLinkStatus,
  updateCalendarLink,
} from '@/database/calendarLinks';
import {
  type CalendarLink,
  createSuccessStatus,
  isRefreshDue,
  type LinkCopy,
  type LinkPurpose,
} from '@/domain/calendar-links/calendarLink';
import { CalendarLinkError } from '@/domain/calendar-links/linkFailure';

import type { AppContext } from '../AppContext';
import type { TaskOptions } from '../runInTimeSlices';
import { runPublishedTask } from '../syncState';
import { waitForAll } from '../waitForAll';
import { requestLink } from './downloadCalendarLink';
import { parseDownload } from './parseLinkCopy';

const NOT_MODIFIED_STATUS = 304;
/** "DTSTAMP:20270203T102400Z", which many servers set to the time of the request. */
const TIMESTAMP_LINE_PATTERN = /^DTSTAMP[:;].*/gm;

function removeTimestamps(icsText: string): string {
  return icsText.replace(TIMESTAMP_LINE_PATTERN, '');
}

/** Returns null if the calendar is unchanged. */
async function downloadNewCopy(
  context: AppContext,
  copy: LinkCopy,
  task: TaskOptions,
): Promise<LinkCopy | null> {
  const response = await requestLink(context, copy, task);
  if (response.status === NOT_MODIFIED_STATUS || response.text === copy.icsText) return null;
  if (removeTimestamps(response.text) === removeTimestamps(copy.icsText)) return null;
  // Only a calendar that parses may replace the stored copy.
  await parseDownload(context, copy.url, response, task);
  return { url: copy.url, icsText: response.text, entityTag: response.entityTag };
}

async function refreshLink(
  context: AppContext,
  { id, status }: CalendarLink,
  task: TaskOptions,
): Promise<void> {
  const { database, services } = context;
  const now = services.clock.getCurrentTime();
  const copy = await findLinkCopy(database, id);
  if (!copy) return;
  try {
    const newCopy = await downloadNewCopy(context, copy, task);
    await database.runTransaction(async (transaction) => {
      if (newCopy) await updateCalendarLink(transaction, id, { ...newCopy, downloadedAt: now });
      await setLinkStatus(transaction, id, createSuccessStatus(now));
    });
  } catch (error) {
    if (!(error instanceof CalendarLinkError)) throw error;
    const attemptedAt = now.getTime();
    const since = Math.min(status.failure?.since ?? attemptedAt, attemptedAt);
    const failedStatus = { ...status, attemptedAt, failure: { cause: error.failure, since } };
    await database.runTransaction((transaction) => setLinkStatus(transaction, id, failedStatus));
  }
}

/**
 * Downloads the links of `purpose` that were last tried over an hour ago, or all if `isForced`. A
 * failed download keeps the stored copy and is recorded in the link's status.
 */
export function refreshCalendarLinks(
  context: AppContext,
  purpose: LinkPurpose,
  { isForced = false } = {},
): Promise<void> {
  const { store, mutex } = context.calendarLinkSync;
  const runDownload = (link: CalendarLink): Promise<void> =>
    runPublishedTask(
      (task) => refreshLink(context, link, task),
      (task) =>
        store.setState((state) => ({ downloadTasks: { ...state.downloadTasks, [link.id]: task } })),
    );
  return mutex.runExclusive(async () => {
    const now = context.services.clock.getCurrentTime();
    const links = await listCalendarLinks(context.database, purpose);
    const dueLinks = links.filter(({ status }) => isForced || isRefreshDue(status, now));
    await waitForAll(dueLinks.map(runDownload));
  });
}
