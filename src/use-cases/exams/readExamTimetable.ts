import {
  type AssessmentFeed,
  EXAM_FILE_SOURCE_ID,
  getCalendarSourceId,
  toAssessments,
} from '@/domain/exams/assessment';
import type { CalendarEvent, DeviceCalendar } from '@/domain/timetable/calendarEvent';
import { detectExamTimetable } from '@/domain/timetable/detection/detectTimetable';
import { listCancellations } from '@/domain/timetable/detection/listCancellations';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import { createSubtask, runInTimeSlices, type TaskOptions } from '../runInTimeSlices';
import { readCalendarEvents, readIcsFile } from '../timetable/readTimetable';

const MAX_SITTING_COUNT = 5000;

async function createExamFeed(
  sourceId: string,
  events: readonly CalendarEvent[],
  task?: TaskOptions,
): Promise<AssessmentFeed> {
  return {
    sourceId,
    assessments: toAssessments('exam', await runInTimeSlices(detectExamTimetable(events), task)),
    cancellations: toAssessments(
      'exam',
      await runInTimeSlices(listCancellations(events), { signal: task?.signal }),
    ),
  };
}

function validateFeed(feed: AssessmentFeed, sourceName: string): AssessmentFeed {
  const sittingCount = feed.assessments.length;
  if (sittingCount + feed.cancellations.length > 0 && sittingCount <= MAX_SITTING_COUNT)
    return feed;
  throw new UserFacingError(
    `sittingCount must be between 1 and ${MAX_SITTING_COUNT}, received ${sittingCount}`,
    {
      userMessage:
        sittingCount === 0
          ? `There are no exams in “${sourceName}”. Try another calendar or file.`
          : `“${sourceName}” has over 5,000 exams. Export just your own and try again.`,
    },
  );
}

export async function readCalendarFeed(
  context: AppContext,
  calendar: DeviceCalendar,
  task?: TaskOptions,
): Promise<AssessmentFeed> {
  const events = await readCalendarEvents(context, [calendar]);
  return { ...(await createExamFeed(getCalendarSourceId(calendar), events, task)), calendar };
}

/** Rejects with a `UserFacingError` if `calendar` has no exams. */
export async function readExamCalendar(
  context: AppContext,
  calendar: DeviceCalendar,
  task?: TaskOptions,
): Promise<AssessmentFeed> {
  return validateFeed(await readCalendarFeed(context, calendar, task), calendar.title);
}

/** Resolves to null if the student cancels. Rejects with a `UserFacingError` if the file has no exams. */
export async function pickExamFile(
  context: AppContext,
  task: TaskOptions = {},
): Promise<AssessmentFeed | null> {
  const file = await context.services.filePicker.pickDocument(['calendar']);
  if (!file) return null;
  const { events } = await readIcsFile(context, file, createSubtask(task, 0, 0.5));
  const feed = await createExamFeed(EXAM_FILE_SOURCE_ID, events, createSubtask(task, 0.5, 1));
  return validateFeed(feed, file.fileName);
}

/** Resolves to null without calendar access. */
export async function listDeviceCalendars({
  services,
}: AppContext): Promise<DeviceCalendar[] | null> {
  const hasAccess = (await services.calendar.getPermissionStatus()) === 'granted';
  return hasAccess ? services.calendar.listCalendars() : null;
}
