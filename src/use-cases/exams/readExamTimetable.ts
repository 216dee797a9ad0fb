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
import { runInTimeSlices } from '../runInTimeSlices';
import { readCalendarEvents, readIcsFile } from '../timetable/readTimetable';

const MAX_SITTING_COUNT = 5000;

async function createExamFeed(
  sourceId: string,
  events: readonly CalendarEvent[],
): Promise<AssessmentFeed> {
  return {
    sourceId,
    assessments: toAssessments('exam', await runInTimeSlices(detectExamTimetable(events))),
    cancellations: toAssessments('exam', await runInTimeSlices(listCancellations(events))),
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
): Promise<AssessmentFeed> {
  const events = await readCalendarEvents(context, [calendar]);
  return { ...(await createExamFeed(getCalendarSourceId(calendar), events)), calendar };
}

/** Rejects with a `UserFacingError` if `calendar` has no exams. */
export async function readExamCalendar(
  context: AppContext,
  calendar: DeviceCalendar,
): Promise<AssessmentFeed> {
  return validateFeed(await readCalendarFeed(context, calendar), calendar.title);
}

/** Resolves to null if the student cancels. Rejects with a `UserFacingError` if the file has no exams. */
export async function pickExamFile(context: AppContext): Promise<AssessmentFeed | null> {
  const file = await context.services.filePicker.pickDocument(['calendar']);
  if (!file) return null;
  const { events } = await readIcsFile(context, file);
  return validateFeed(await createExamFeed(EXAM_FILE_SOURCE_ID, events), file.fileName);
}

/** Resolves to null without calendar access. */
export async function listDeviceCalendars({
  services,
}: AppContext): Promise<DeviceCalendar[] | null> {
  const hasAccess = (await services.calendar.getPermissionStatus()) === 'granted';
  return hasAccess ? services.calendar.listCalendars() : null;
}
