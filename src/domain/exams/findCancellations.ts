import type { Assessment, AssessmentFeed, AssessmentRecord, AssessmentTarget } from './assessment';
import { canBeSameExam } from './compareTitles';
import { matchCancellations } from './matchAssessments';
import type { ImportState } from './matchFeed';
import { findCourseModule } from './platformCourses';
import type { Computation } from '../computation';
import { KIND_KEYWORDS } from '../timetable/vocabulary/eventKinds';
import { splitWords } from '../timetable/vocabulary/Vocabulary';

export interface Cancellation {
  event: Assessment;
  /** Undefined if the exam was entered manually or came from another source. */
  record?: AssessmentRecord;
  target: AssessmentTarget;
  /** True if `event` gives the new date of a sitting that is still to take place. */
  isPostponement: boolean;
}

/** "Postponed" on the original date is a cancellation. The record of an applied move has the event's title. */
function isPostponedToNewDate(event: Assessment, record: AssessmentRecord): boolean {
  return (
    splitWords(event.title).includes('postponed') &&
    (event.start !== record.start || event.title === record.title)
  );
}

/** Returns the exams that `feed` lists only as cancelled, and has never listed before. */
function findUnrecordedCancellations(
  feed: AssessmentFeed,
  { records, targets, modules }: ImportState,
): Cancellation[] {
  const isCancellationOf = (event: Assessment, target: AssessmentTarget): boolean =>
    event.start === target.start &&
    KIND_KEYWORDS.findMatches(splitWords(event.title)).some(({ value }) => value === 'exam') &&
    findCourseModule(event.title, modules)?.id === target.moduleId &&
    canBeSameExam(event.title, target.title) &&
    !feed.assessments.some(
      ({ start, title }) =>
        start === target.start && findCourseModule(title, modules)?.id === target.moduleId,
    ) &&
    !records.some(({ sourceId, targetId }) => sourceId === feed.sourceId && targetId === target.id);
  return targets
    .filter(({ kind }) => kind === 'exam')
    .flatMap((target) => {
      const event = feed.cancellations.find((cancellation) =>
        isCancellationOf(cancellation, target),
      );
      return event ? { event, target, isPostponement: false } : [];
    });
}

/** Returns the exams and to-dos that `feed` has cancelled or postponed since it was last applied. */
export function* findCancellations(
  feed: AssessmentFeed,
  state: ImportState,
): Computation<Cancellation[]> {
  const { records, targets, now } = state;
  const recordsByEvent = yield* matchCancellations(feed, records, now);
  const recordedCancellations = [...recordsByEvent].flatMap(([event, record]) => {
    const target = targets.find(({ id }) => id === record.targetId);
    if (!target || record.isCancelled) return [];
    const isPostponement = isPostponedToNewDate(event, record);
    if (isPostponement && event.start === record.start) return [];
    // Another source may already have supplied the sitting that replaces the cancelled one.
    const isReplaced =
      target.start !== record.start &&
      records.some(({ targetId, start }) => targetId === target.id && start === target.start);
    return isReplaced ? [] : { event, record, target, isPostponement };
  });
  return [...recordedCancellations, ...findUnrecordedCancellations(feed, state)];
}
