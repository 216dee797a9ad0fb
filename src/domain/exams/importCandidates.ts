import {
  type Assessment,
  type AssessmentFeed,
  type Booking,
  getSubjectKey,
  isResit,
  TIMETABLE_FILE_SOURCE_ID,
  TIMETABLE_SOURCE_ID,
} from './assessment';
import { isBookingPast, isSameBooking, isSameSitting, mergeBooking } from './matchAssessments';
import { type FeedMatch, type ImportState, matchFeed } from './matchFeed';
import { getSimilarityKey, inferDeadlineType } from './platformCourses';
import { groupByKey } from '../collections';
import { type Computation, forEachInSteps, mapInSteps } from '../computation';
import type { TodoType } from '../todos/todo';

/** A feed with more unknown modules than this is a whole faculty's timetable. */
const MAX_SUGGESTED_NEW_MODULE_COUNT = 20;

/** What the student decides about one candidate. */
export interface ImportChoice {
  id: string;
  isSelected: boolean;
  /** Null creates a module for an exam, and leaves a deadline without one. */
  moduleId: string | null;
  /** Ignored for an exam. */
  todoType: TodoType;
  /** Whether it replaces its `possibleTarget`. Null until the student answers. */
  isReplacement: boolean | null;
}

/** A row of the review list, with the suggested choice. */
export interface ImportCandidate extends ImportChoice, FeedMatch {
  sourceId: string;
  /** `dismissed`: the student declined or deleted it earlier. */
  status: 'new' | 'moved' | 'unchanged' | 'dismissed';
  /** Whether a sync asks the student to review it. */
  isOffered: boolean;
  /** The time and room after the import. */
  booking: Booking;
}

function compareWithTarget({
  assessment,
  record,
  target,
}: FeedMatch): Pick<ImportCandidate, 'status' | 'booking'> {
  if (!target) return { status: record ? 'dismissed' : 'new', booking: assessment };
  const booking = mergeBooking({ published: assessment, base: record ?? target, current: target });
  return { status: isSameBooking(booking, target) ? 'unchanged' : 'moved', booking };
}

/**
 * Returns a test for a resit that is listed while its module still has an ordinary exam to come,
 * and therefore for the whole class. Any other resit may be the student's own.
 */
function createProvisionalResitTest(
  { assessments }: AssessmentFeed,
  now: Date,
): (assessment: Assessment) => boolean {
  const upcomingExams = assessments.filter(
    (assessment) =>
      assessment.kind === 'exam' && !isResit(assessment) && !isBookingPast(assessment, now),
  );
  const subjectKeys = new Set(upcomingExams.map(getSubjectKey));
  return (assessment) => isResit(assessment) && subjectKeys.has(getSubjectKey(assessment));
}

/** Returns a test for whether a new assessment is likely to be one that the student will sit. */
function createRelevanceTest(
  matches: readonly FeedMatch[],
  { moduleIdsByMatchKey, now }: ImportState,
): (match: FeedMatch) => boolean {
  const unknownMatches = matches.filter(({ moduleId }) => moduleId === null);
  const unknownModuleCount = new Set(
    unknownMatches.map(({ assessment }) => getSubjectKey(assessment)),
  ).size;
  const hasKnownModule = unknownMatches.length < matches.length;
  const hasUpcoming = matches.some(({ assessment }) => !isBookingPast(assessment, now));

  return ({ assessment, moduleId }) => {
    if (hasUpcoming && isBookingPast(assessment, now)) return false;
    if (moduleId !== null) return true;
    const isRemovedModule = moduleIdsByMatchKey.has(getSubjectKey(assessment));
    if (isRemovedModule || unknownModuleCount > MAX_SUGGESTED_NEW_MODULE_COUNT) return false;
    return Boolean(assessment.module?.code) || !hasKnownModule;
  };
}

/** True if the student accepted the course, and has not deleted its module since. */
export function isCourseFollowed({ course }: FeedMatch, { modules }: ImportState): boolean {
  if (!course?.isAccepted) return false;
  return course.moduleId === null || modules.some(({ id }) => id === course.moduleId);
}

/** Returns a function that gives a deadline the type of the latest one like it, or else its title's. */
function* createTypeSelector(
  { platform }: AssessmentFeed,
  matches: readonly FeedMatch[],
): Computation<(match: FeedMatch) => TodoType> {
  const typesByKey = new Map<string, TodoType>();
  yield* forEachInSteps(matches, ({ assessment, target }) => {
    if (target?.todoType) typesByKey.set(getSimilarityKey(assessment), target.todoType);
  });
  // A timetable lists only major hand-ins, whereas a platform lists every small exercise.
  const defaultType = platform ? 'task' : 'assignment';
  return ({ assessment, target }) => {
    if (assessment.kind === 'exam') return defaultType;
    return (
      target?.todoType ??
      typesByKey.get(getSimilarityKey(assessment)) ??
      inferDeadlineType(assessment.title) ??
      defaultType
    );
  };
}

function shouldOfferForReview(match: FeedMatch, feed: AssessmentFeed, state: ImportState): boolean {
  const { assessment, record, target, moduleId } = match;
  if (record || isBookingPast(assessment, state.now)) return false;
  if (feed.platform)
    return !match.course || (isCourseFollowed(match, state) && match.possibleTarget !== undefined);
  // The student entered this exam with another time.
  if (target)
    return target.kind === 'exam' && compareWithTarget(match).booking.start !== target.start;
  if (moduleId !== null) return true;
  // Any single event in an exam timetable counts as a sitting, a dental appointment included.
  const isTeachingTimetable = [TIMETABLE_SOURCE_ID, TIMETABLE_FILE_SOURCE_ID].includes(
    feed.sourceId,
  );
  return isTeachingTimetable && !state.moduleIdsByMatchKey.has(getSubjectKey(assessment));
}

/** Compares `feed` with what the student already has. */
export function* listImportCandidates(
  feed: AssessmentFeed,
  state: ImportState,
): Computation<ImportCandidate[]> {
  const matches = yield* matchFeed(feed, state);
  const isRelevant = createRelevanceTest(matches, state);
  const isProvisionalResit = createProvisionalResitTest(feed, state.now);
  const selectType = yield* createTypeSelector(feed, matches);
  const isSuggested = (match: FeedMatch): boolean =>
    feed.platform
      ? !isBookingPast(match.assessment, state.now)
      : isRelevant(match) && !isProvisionalResit(match.assessment);
  const copyCounts = new Map<string, number>();
  return yield* mapInSteps(matches, (match) => {
    const { status, booking } = compareWithTarget(match);
    const { kind, eventId, start, title } = match.assessment;
    const identity = JSON.stringify([
      feed.sourceId,
      kind,
      eventId,
      start,
      title,
      getSubjectKey(match.assessment),
    ]);
    const copyIndex = copyCounts.get(identity) ?? 0;
    copyCounts.set(identity, copyIndex + 1);
    return {
      ...match,
      id: `${identity}${copyIndex}`,
      sourceId: feed.sourceId,
      status,
      booking,
      todoType: selectType(match),
      isReplacement: null,
      isOffered: shouldOfferForReview(match, feed, state),
      isSelected: status === 'moved' || (status === 'new' && isSuggested(match)),
    };
  });
}

export function isUnanswered({
  possibleTarget,
  isSelected,
  isReplacement,
}: ImportCandidate): boolean {
  return possibleTarget !== undefined && isSelected && isReplacement === null;
}

/** Returns the upcoming assessments that the student has neither added nor declined, earliest first. */
export function* listOfferedCandidates(
  feeds: readonly AssessmentFeed[],
  state: ImportState,
): Computation<ImportCandidate[]> {
  const offers: ImportCandidate[] = [];
  for (const feed of feeds) {
    const offersByStart = groupByKey(offers, ({ assessment }) => assessment.start);
    const feedOffers = (yield* listImportCandidates(feed, state)).filter(
      ({ isOffered, assessment }) =>
        isOffered &&
        !offersByStart
          .get(assessment.start)
          ?.some((offer) => isSameSitting(offer.assessment, assessment)),
    );
    const isProvisionalResit = createProvisionalResitTest(feed, state.now);
    for (const offer of feedOffers) {
      const isSelected = offer.status !== 'new' || !isProvisionalResit(offer.assessment);
      offers.push({ ...offer, isSelected });
    }
  }
  return offers.sort((first, second) => first.booking.start.localeCompare(second.booking.start));
}
