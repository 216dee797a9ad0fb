import { addAssessmentCalendar, deleteDeadlineCalendar } from '@/database/assessmentCalendars';
import type { DownloadedLink } from '@/domain/calendar-links/calendarLink';
import type { AssessmentFeed } from '@/domain/exams/assessment';
import { createPlatformFeeds, type PlatformSource } from '@/domain/exams/platformCourses';
import type { ConnectedCalendar } from '@/domain/setup/connectedCalendar';
import type { CalendarEvent, DeviceCalendar } from '@/domain/timetable/calendarEvent';
import { listCancellations } from '@/domain/timetable/detection/listCancellations';
import { detectPlatformDeadlines } from '@/domain/timetable/platforms/separatePlatformEvents';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import { addCalendarLink } from '../calendar-links/editCalendarLinks';
import { createSubtask, runInTimeSlices, type TaskOptions } from '../runInTimeSlices';
import { readCalendarEvents, readIcsFile } from '../timetable/readTimetable';

const MAX_DEADLINE_COUNT = 5000;

export async function detectPlatformSource(
  events: readonly CalendarEvent[],
  task?: TaskOptions,
): Promise<PlatformSource> {
  return {
    platformDeadlines: await runInTimeSlices(detectPlatformDeadlines(events), task),
    cancellations: await runInTimeSlices(listCancellations(events), { signal: task?.signal }),
  };
}

export function isWithinDeadlineLimit({ platformDeadlines }: PlatformSource): boolean {
  return platformDeadlines.length <= MAX_DEADLINE_COUNT;
}

async function detectFeeds(
  events: readonly CalendarEvent[],
  task?: TaskOptions,
): Promise<AssessmentFeed[]> {
  const source = await detectPlatformSource(events, task);
  if (isWithinDeadlineLimit(source)) return createPlatformFeeds([source]);
  throw new UserFacingError(
    `deadlineCount must be at most ${MAX_DEADLINE_COUNT}, received ${source.platformDeadlines.length}`,
    {
      userMessage:
        'That calendar has over 5,000 deadlines. Export just your own courses and try again.',
    },
  );
}

async function detectRequiredFeeds(
  events: readonly CalendarEvent[],
  sourceName: string,
  task?: TaskOptions,
): Promise<AssessmentFeed[]> {
  const feeds = await detectFeeds(events, task);
  if (feeds.length > 0) return feeds;
  throw new UserFacingError(`source has ${events.length} events and no deadlines`, {
    userMessage: `There are no deadlines in “${sourceName}”. Try another calendar or file.`,
  });
}

/** Stores `link` even if it has no deadlines, which is usual before a term starts. */
export async function connectDeadlineLink(
  context: AppContext,
  link: DownloadedLink,
  task?: TaskOptions,
): Promise<AssessmentFeed[]> {
  const feeds = await detectFeeds(link.calendar.events, task);
  await addCalendarLink(context, link, { purpose: 'deadlines' });
  return feeds;
}

/** Rejects with a `UserFacingError` if `calendar` has no deadlines. */
export async function connectDeadlineCalendar(
  context: AppContext,
  calendar: DeviceCalendar,
  task?: TaskOptions,
): Promise<AssessmentFeed[]> {
  const feeds = await detectRequiredFeeds(
    await readCalendarEvents(context, [calendar]),
    calendar.title,
    task,
  );
  await context.database.runTransaction((transaction) =>
    addAssessmentCalendar(transaction, 'deadline', calendar),
  );
  return feeds;
}

/** The to-dos that came from `calendar` stay. */
export function disconnectDeadlineCalendar(
  { database }: AppContext,
  calendar: ConnectedCalendar,
): Promise<void> {
  return deleteDeadlineCalendar(database, calendar);
}

/** Resolves to null if the student cancels. Rejects with a `UserFacingError` if the file has no deadlines. */
export async function pickDeadlineFile(
  context: AppContext,
  task: TaskOptions = {},
): Promise<AssessmentFeed[] | null> {
  const file = await context.services.filePicker.pickDocument(['calendar']);
  if (!file) return null;
  const { events } = await readIcsFile(context, file, createSubtask(task, 0, 0.5));
  return detectRequiredFeeds(events, file.fileName, createSubtask(task, 0.5, 1));
}
