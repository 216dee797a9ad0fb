import { addAssessmentCalendar } from '@/database/assessmentCalendars';
import { upsertAssessmentRecord, upsertPlatformCourse } from '@/database/assessmentRecords';
import type { QueryExecutor } from '@/database/Database';
import { updateTodo } from '@/database/todos';
import { groupByKey, splitIntoChunks } from '@/domain/collections';
import type { AssessmentFeed, AssessmentRecord } from '@/domain/exams/assessment';
import {
  isCourseFollowed,
  type ImportCandidate,
  type ImportChoice,
} from '@/domain/exams/importCandidates';
import { isBookingPast, isRecordCurrent } from '@/domain/exams/matchAssessments';
import { getCourseKey, type PlatformCourse } from '@/domain/exams/platformCourses';
import type { DeviceServices } from '@/services/Services';

import { applyCancellations } from './applyFeedChanges';
import { type FeedComparison, writeFeedChanges } from './compareFeeds';
import type { AppContext } from '../AppContext';
import { forEachAsSubtask, type TaskOptions, throwIfAborted } from '../runInTimeSlices';
import { createRecord, writeTarget } from './writeTarget';

/** Each step reports progress, which renders the screen. */
const CANDIDATES_PER_STEP = 200;

/** `recordsByTargetId` holds the records of the candidate's own source. */
async function applyCandidate(
  transaction: QueryExecutor,
  services: DeviceServices,
  candidate: ImportCandidate,
  recordsByTargetId: ReadonlyMap<string | null, AssessmentRecord[]>,
): Promise<void> {
  const { assessment, record, sourceId } = candidate;
  const targetId = await writeTarget(transaction, services, candidate);
  const targetRecord = targetId === null ? undefined : recordsByTargetId.get(targetId)?.[0];
  const sourceRecord = record?.sourceId === sourceId ? record : targetRecord;
  await upsertAssessmentRecord(transaction, {
    ...createRecord(services, candidate, targetId),
    ...sourceRecord,
    ...assessment,
    targetId,
    isCancelled: false,
  });
}

function isAlreadyRecorded({ assessment, record, target, sourceId }: ImportCandidate): boolean {
  return (
    record?.sourceId === sourceId &&
    record.targetId === target?.id &&
    record.eventId === assessment.eventId &&
    getCourseKey(record) === getCourseKey(assessment) &&
    isRecordCurrent(record, assessment)
  );
}

function shouldRecordChoice(suggestion: ImportCandidate, { isSelected }: ImportChoice): boolean {
  if (isSelected) return true;
  if (isAlreadyRecorded(suggestion)) return false;
  // Leaving another student's exam unselected does not decline it.
  if (suggestion.status === 'new') return suggestion.isSelected || suggestion.isOffered;
  // The old record lets the next import suggest the move again.
  return suggestion.status !== 'moved' || !suggestion.record;
}

/** Stores `course`, and moves the to-dos that are still in its previous module. */
async function saveCourse(
  transaction: QueryExecutor,
  course: PlatformCourse,
  candidates: readonly ImportCandidate[],
): Promise<void> {
  await upsertPlatformCourse(transaction, course);
  if (course.moduleId === null) return;
  for (const { assessment, target, course: previous } of candidates) {
    const isInCourse = assessment.module !== null && getCourseKey(assessment) === course.courseKey;
    if (
      target &&
      isInCourse &&
      target.moduleId === previous?.moduleId &&
      target.moduleId !== course.moduleId
    ) {
      await updateTodo(transaction, target.id, { moduleId: course.moduleId });
    }
  }
}

/**
 * Applies the reviewed `choices` and `courses` in one transaction. It compares `feeds` with the
 * database again, so repeating a call adds nothing. An unselected suggestion is recorded as declined.
 */
export function importAssessments(
  context: AppContext,
  feeds: readonly AssessmentFeed[],
  choices: readonly ImportChoice[],
  courses: readonly PlatformCourse[] = [],
  task: TaskOptions = {},
): Promise<void> {
  const choicesById = new Map(choices.map((choice) => [choice.id, choice]));
  const { services } = context;
  return writeFeedChanges(context, feeds, async (transaction, comparison) => {
    const { feed, state, candidates } = comparison;
    const sourceRecords = state.records.filter(({ sourceId }) => sourceId === feed.sourceId);
    const recordsByTargetId = groupByKey(sourceRecords, ({ targetId }) => targetId);
    await applyCancellations(transaction, services.idGenerator, comparison);
    await forEachAsSubtask(
      splitIntoChunks(candidates, CANDIDATES_PER_STEP),
      task,
      async (chunk) => {
        for (const candidate of chunk) {
          const choice = choicesById.get(candidate.id);
          if (!choice || !shouldRecordChoice(candidate, choice)) continue;
          const { isSelected, moduleId, todoType, isReplacement } = choice;
          const reviewed = { ...candidate, isSelected, moduleId, todoType, isReplacement };
          await applyCandidate(transaction, services, reviewed, recordsByTargetId);
        }
      },
    );
    for (const course of courses.filter(({ sourceId }) => sourceId === feed.sourceId)) {
      await saveCourse(transaction, course, candidates);
    }
    if (feed.calendar) await addAssessmentCalendar(transaction, 'exam', feed.calendar);
    throwIfAborted(task);
  });
}

/** Adds the new deadlines of accepted courses, except those that may replace a to-do. */
export async function addNewDeadlines(
  transaction: QueryExecutor,
  services: DeviceServices,
  { feed, state, candidates }: FeedComparison,
): Promise<void> {
  for (const candidate of candidates) {
    const { assessment, record, possibleTarget, status } = candidate;
    if (record?.sourceId === feed.sourceId || possibleTarget) continue;
    if (!isCourseFollowed(candidate, state) || isBookingPast(assessment, state.now)) continue;
    const isNew = status === 'new';
    const targetId = await writeTarget(transaction, services, { ...candidate, isSelected: isNew });
    await upsertAssessmentRecord(transaction, {
      ...createRecord(services, candidate, targetId),
      notice: isNew ? 'added' : null,
    });
  }
}
