import { upsertAssessmentRecord } from '@/database/assessmentRecords';
import type { QueryExecutor } from '@/database/Database';
import { listExamCalendars } from '@/database/examCalendars';
import { getImportedAssessments } from '@/database/importedAssessments';
import {
  type AssessmentFeed,
  TIMETABLE_FILE_SOURCE_ID,
  TIMETABLE_SOURCE_ID,
  toAssessments,
} from '@/domain/exams/assessment';
import { isSameBooking, matchSourceRecords, mergeBooking } from '@/domain/exams/matchAssessments';
import { findDeviceCalendar } from '@/domain/setup/connectedCalendar';
import type { DetectedTimetable } from '@/domain/timetable/detectedTimetable';

import { loadImportState, moveTarget } from './assessmentTargets';
import { listDeviceCalendars, readCalendarFeed } from './readExamTimetable';
import type { AppContext } from '../AppContext';

function createTimetableFeed(
  sourceId: string,
  { exams = [], deadlines = [] }: Partial<DetectedTimetable> = {},
): AssessmentFeed {
  return {
    sourceId,
    assessments: [...toAssessments('exam', exams), ...toAssessments('deadline', deadlines)],
  };
}

async function readFeeds(context: AppContext): Promise<AssessmentFeed[]> {
  const { sourceTimetable } = context.timetableSync.store.getState();
  const feeds = [
    createTimetableFeed(TIMETABLE_SOURCE_ID, sourceTimetable?.detected),
    createTimetableFeed(TIMETABLE_FILE_SOURCE_ID, await getImportedAssessments(context.database)),
  ];
  for (const examCalendar of await listExamCalendars(context.database)) {
    const calendar = findDeviceCalendar((await listDeviceCalendars(context)) ?? [], examCalendar);
    // The stored title keeps the source id of a renamed calendar.
    if (calendar)
      feeds.push(await readCalendarFeed(context, { ...calendar, title: examCalendar.title }));
  }
  return feeds.filter(({ assessments }) => assessments.length > 0);
}

/** Moves the exams and to-dos whose events have moved. It writes nothing if none has. */
async function applyFeedChanges(
  transaction: QueryExecutor,
  feed: AssessmentFeed,
  now: Date,
): Promise<void> {
  const { records, targets } = await loadImportState(transaction, now);
  for (const [assessment, record] of matchSourceRecords(feed, records, now)) {
    if (isSameBooking(assessment, record)) continue;
    let { previousBooking } = record;
    const target = targets.find(({ id }) => id === record.targetId);
    const booking =
      target && mergeBooking({ published: assessment, base: record, current: target });
    if (booking && !isSameBooking(booking, target)) {
      await moveTarget(transaction, target, booking);
      previousBooking ??= { start: target.start, location: target.location };
    }
    await upsertAssessmentRecord(transaction, { ...record, ...assessment, previousBooking });
  }
}

/** Applies every source's changes and publishes the feeds for offers. Call it after a timetable sync. It never rejects. */
export function syncAssessments(context: AppContext): Promise<void> {
  const { database, services } = context;
  const { store, mutex } = context.assessmentSync;
  return mutex.runExclusive(async () => {
    try {
      const feeds = await readFeeds(context);
      for (const feed of feeds) {
        await database.runTransaction((transaction) =>
          applyFeedChanges(transaction, feed, services.clock.getCurrentTime()),
        );
      }
      const previous = store.getState();
      if (feeds.length > 0 || previous.feeds.length > 0) store.setState({ feeds });
    } catch (error) {
      services.diagnostics.reportError(error);
    }
  });
}
