import { upsertAssessmentRecord } from '@/database/assessmentRecords';
import type { QueryExecutor } from '@/database/Database';
import { updateExam } from '@/database/exams';
import { updateTodo } from '@/database/todos';
import type { Assessment, AssessmentRecord, AssessmentTarget } from '@/domain/exams/assessment';
import { isRecordCurrent, isSameBooking, mergeBooking } from '@/domain/exams/matchAssessments';
import type { IdGenerator } from '@/services/IdGenerator';

import { getTodoTitle, moveTarget, setTargetCancelled } from './assessmentTargets';
import type { FeedComparison } from './compareFeeds';

/** Applies the end of a cancellation, a new duration, and a new title unless the student changed it. */
export async function applyPublishedDetails(
  transaction: QueryExecutor,
  assessment: Assessment,
  record: AssessmentRecord,
  target: AssessmentTarget,
): Promise<void> {
  if (record.isCancelled) await setTargetCancelled(transaction, target, false);
  const { durationMinutes } = assessment;
  if (target.kind === 'exam' && durationMinutes !== record.durationMinutes)
    await updateExam(transaction, target.id, { durationMinutes });
  if (
    target.kind === 'deadline' &&
    target.title === record.title &&
    assessment.title !== record.title
  ) {
    await updateTodo(transaction, target.id, { title: getTodoTitle(assessment) });
  }
}

async function applyChange(
  transaction: QueryExecutor,
  assessment: Assessment,
  record: AssessmentRecord,
  target: AssessmentTarget | undefined,
): Promise<void> {
  let { previousBooking } = record;
  if (target) {
    await applyPublishedDetails(transaction, assessment, record, target);
    const booking = mergeBooking({ published: assessment, base: record, current: target });
    if (!isSameBooking(booking, target)) {
      await moveTarget(transaction, target, booking);
      previousBooking ??= { start: target.start, location: target.location };
    }
  }
  await upsertAssessmentRecord(transaction, {
    ...record,
    ...assessment,
    previousBooking,
    isCancelled: false,
  });
}

/** Updates the exams and to-dos whose events have changed. It writes nothing if none has. */
export async function applyFeedChanges(
  transaction: QueryExecutor,
  { feed, candidates }: FeedComparison,
): Promise<void> {
  for (const { assessment, record, target } of candidates) {
    if (record?.sourceId !== feed.sourceId || isRecordCurrent(record, assessment)) continue;
    const linkedTarget = target?.id === record.targetId ? target : undefined;
    await applyChange(transaction, assessment, record, linkedTarget);
  }
}

export async function applyCancellations(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  { feed, cancellations }: FeedComparison,
): Promise<void> {
  for (const { event, record, target, isPostponement } of cancellations) {
    if (record && isPostponement) {
      const postponed = { ...record, title: event.title, start: event.start };
      await applyChange(transaction, postponed, record, target);
      continue;
    }
    await setTargetCancelled(transaction, target, true);
    await upsertAssessmentRecord(transaction, {
      ...(record ?? { ...event, id: idGenerator.createId() }),
      sourceId: feed.sourceId,
      targetId: target.id,
      previousBooking: null,
      isCancelled: true,
      notice: target.isCancelled ? null : 'cancelled',
    });
  }
}
