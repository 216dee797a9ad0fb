import { listAssessmentCalendars } from '@/database/assessmentCalendars';
import { listLinkCopies } from '@/database/calendarLinks';
import { getImportedAssessments } from '@/database/importedAssessments';
import {
  type AssessmentFeed,
  type AssessmentKind,
  TIMETABLE_FILE_SOURCE_ID,
  TIMETABLE_SOURCE_ID,
  toAssessments,
} from '@/domain/exams/assessment';
import { createPlatformFeeds, type PlatformSource } from '@/domain/exams/platformCourses';
import { findDeviceCalendar } from '@/domain/setup/connectedCalendar';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import type { DetectedTimetable } from '@/domain/timetable/detectedTimetable';

import { applyCancellations, applyFeedChanges } from './applyFeedChanges';
import { writeFeedChanges } from './compareFeeds';
import { detectPlatformSource, isWithinDeadlineLimit } from './connectPlatform';
import { addNewDeadlines } from './importAssessments';
import { listDeviceCalendars, readCalendarFeed } from './readExamTimetable';
import type { AppContext } from '../AppContext';
import { parseLinkCopy } from '../calendar-links/parseLinkCopy';
import type { AssessmentSyncState } from '../syncState';
import { readCalendarEvents } from '../timetable/readTimetable';

function createTimetableFeed(
  sourceId: string,
  { exams = [], deadlines = [], cancellations = [] }: Partial<DetectedTimetable> = {},
): AssessmentFeed {
  return {
    sourceId,
    assessments: [...toAssessments('exam', exams), ...toAssessments('deadline', deadlines)],
    cancellations: toAssessments('exam', cancellations),
  };
}

/** Each calendar has its stored title, which keeps the source id of one that was renamed. */
async function listReadableCalendars(
  context: AppContext,
  kind: AssessmentKind,
): Promise<DeviceCalendar[]> {
  const storedCalendars = await listAssessmentCalendars(context.database, kind);
  if (storedCalendars.length === 0) return [];
  const deviceCalendars = (await listDeviceCalendars(context)) ?? [];
  return storedCalendars.flatMap((stored) => {
    const calendar = findDeviceCalendar(deviceCalendars, stored);
    return calendar ? { ...calendar, title: stored.title } : [];
  });
}

async function readLinkSources(context: AppContext): Promise<PlatformSource[]> {
  const copies = await listLinkCopies(context.database, 'deadlines');
  if (copies.length === 0) {
    await context.deadlineLinkCache.clearResult();
    return [];
  }
  return context.deadlineLinkCache.getOrCompute(
    copies.map(({ icsText }) => icsText),
    async () => {
      const sources: PlatformSource[] = [];
      for (const copy of copies) {
        const { events } = await parseLinkCopy(context, copy);
        sources.push(await detectPlatformSource(events));
      }
      return sources;
    },
  );
}

async function readPlatformSources(
  context: AppContext,
  timetable?: DetectedTimetable,
): Promise<PlatformSource[]> {
  const sources = [...(await readLinkSources(context))];
  for (const calendar of await listReadableCalendars(context, 'deadline')) {
    sources.push(await detectPlatformSource(await readCalendarEvents(context, [calendar])));
  }
  return timetable ? [...sources, timetable] : sources;
}

async function readFeeds(
  context: AppContext,
): Promise<Pick<AssessmentSyncState, 'feeds' | 'hasOversizedSource'>> {
  const timetable = context.timetableSync.store.getState().sourceTimetable?.detected;
  const platformSources = await readPlatformSources(context, timetable);
  const feeds = [
    createTimetableFeed(TIMETABLE_SOURCE_ID, timetable),
    createTimetableFeed(TIMETABLE_FILE_SOURCE_ID, await getImportedAssessments(context.database)),
    ...createPlatformFeeds(platformSources.filter(isWithinDeadlineLimit)),
  ];
  for (const calendar of await listReadableCalendars(context, 'exam')) {
    feeds.push(await readCalendarFeed(context, calendar));
  }
  return {
    feeds: feeds.filter(
      ({ assessments, cancellations }) => assessments.length + cancellations.length > 0,
    ),
    hasOversizedSource: !platformSources.every(isWithinDeadlineLimit),
  };
}

export function syncFeed(context: AppContext, feed: AssessmentFeed): Promise<void> {
  const { services } = context;
  return writeFeedChanges(context, [feed], async (transaction, comparison) => {
    await applyFeedChanges(transaction, comparison);
    await applyCancellations(transaction, services.idGenerator, comparison);
    if (feed.platform) await addNewDeadlines(transaction, services, comparison);
  });
}

/** Applies every source's changes and publishes the feeds for offers. Call it after a timetable sync. It never rejects. */
export function syncAssessments(context: AppContext): Promise<void> {
  const { store, mutex } = context.assessmentSync;
  return mutex.runExclusive(async () => {
    try {
      const { feeds, hasOversizedSource } = await readFeeds(context);
      for (const feed of feeds) await syncFeed(context, feed);
      const previous = store.getState();
      if (feeds.length > 0 || previous.feeds.length > 0) store.setState({ feeds });
      if (hasOversizedSource !== previous.hasOversizedSource)
        store.setState({ hasOversizedSource });
    } catch (error) {
      context.services.diagnostics.reportError(error);
    }
  });
}
