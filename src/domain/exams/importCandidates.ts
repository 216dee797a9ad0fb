import {
  type Assessment,
  type AssessmentFeed,
  type AssessmentRecord,
  type AssessmentTarget,
  type Booking,
  getSubjectKey,
  isResit,
  TIMETABLE_FILE_SOURCE_ID,
  TIMETABLE_SOURCE_ID,
} from './assessment';
import {
  countDaysApart,
  isBookingPast,
  isSameBooking,
  isSameEvent,
  isSameSitting,
  matchSourceRecords,
  mergeBooking,
  pairAssessments,
} from './matchAssessments';
import type { Module } from '../modules/module';
import { isSameModuleName, type ModuleName } from '../modules/moduleInput';

/** A feed with more unknown modules than this is a whole faculty's timetable. */
const MAX_SUGGESTED_NEW_MODULE_COUNT = 20;
const MAX_NEW_MODULE_TITLE_LENGTH = 120;

export interface ImportState {
  records: readonly AssessmentRecord[];
  targets: readonly AssessmentTarget[];
  modules: readonly Module[];
  moduleIdsByMatchKey: ReadonlyMap<string, string | null>;
  now: Date;
}

/** What the student decides about one candidate. */
export interface ImportChoice {
  key: string;
  isSelected: boolean;
  /** Null creates a module for an exam, and leaves a deadline without one. */
  moduleId: string | null;
}

/** A row of the review list, with the suggested choice. */
export interface ImportCandidate extends ImportChoice {
  assessment: Assessment;
  /** `dismissed`: the student declined or deleted it earlier. */
  status: 'new' | 'moved' | 'unchanged' | 'dismissed';
  /** Whether a sync asks the student to review it. */
  isOffered: boolean;
  /** The time and room after the import. */
  booking: Booking;
  record: AssessmentRecord | undefined;
  target: AssessmentTarget | undefined;
}

type Match = Pick<ImportCandidate, 'assessment' | 'record' | 'target' | 'moduleId'>;

export function getNewModuleName({ module, title }: Assessment): ModuleName {
  return {
    code: module?.code ?? null,
    title: (module?.title ?? title).slice(0, MAX_NEW_MODULE_TITLE_LENGTH) || 'Exam',
  };
}

/** Prefers the module that the student assigned before, then the timetable's key, then the name. */
function findModuleId(
  assessment: Assessment,
  { records, targets, modules, moduleIdsByMatchKey }: ImportState,
): string | null {
  const subjectKey = getSubjectKey(assessment);
  const targetIds = records
    .filter((record) => getSubjectKey(record) === subjectKey)
    .map(({ targetId }) => targetId);
  const knownId =
    targets.find(({ id }) => targetIds.includes(id))?.moduleId ??
    moduleIdsByMatchKey.get(subjectKey);
  const name = getNewModuleName(assessment);
  const module =
    modules.find(({ id }) => id === knownId) ??
    modules.find((other) => isSameModuleName(other, name));
  return module?.id ?? null;
}

function matchFeed(feed: AssessmentFeed, state: ImportState): Match[] {
  const { records, targets, now } = state;
  const sourceRecords = matchSourceRecords(feed, records, now);
  const otherRecords = pairAssessments(
    feed.assessments.filter((assessment) => !sourceRecords.has(assessment)),
    records.filter(({ sourceId }) => sourceId !== feed.sourceId),
    [isSameSitting, isSameEvent],
  );
  const matches = feed.assessments.map((assessment): Match => {
    const record = sourceRecords.get(assessment) ?? otherRecords.get(assessment);
    const target = record && targets.find(({ id }) => id === record.targetId);
    return {
      assessment,
      record,
      target,
      moduleId: target?.moduleId ?? findModuleId(assessment, state),
    };
  });

  // The student may have entered the same exam or deadline manually.
  const moduleIds = new Map(matches.map(({ assessment, moduleId }) => [assessment, moduleId]));
  const isSameModule = (assessment: Assessment, target: AssessmentTarget): boolean =>
    assessment.kind === target.kind && moduleIds.get(assessment) === target.moduleId;
  const linkedTargets = new Set(matches.map(({ target }) => target));
  const manualTargets = pairAssessments(
    matches
      .filter(({ target, moduleId }) => !target && moduleId !== null)
      .map(({ assessment }) => assessment),
    targets.filter((target) => !linkedTargets.has(target)),
    [
      (assessment, target) => isSameModule(assessment, target) && assessment.start === target.start,
      (assessment, target) =>
        isSameModule(assessment, target) && countDaysApart(assessment, target) === 0,
    ],
  );
  return matches.map((match) => ({
    ...match,
    target: match.target ?? manualTargets.get(match.assessment),
  }));
}

function compareWithTarget({
  assessment,
  record,
  target,
}: Match): Pick<ImportCandidate, 'status' | 'booking'> {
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
  matches: readonly Match[],
  { moduleIdsByMatchKey, now }: ImportState,
): (match: Match) => boolean {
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

function shouldOfferForReview(match: Match, feed: AssessmentFeed, state: ImportState): boolean {
  const { assessment, record, target, moduleId } = match;
  if (record || isBookingPast(assessment, state.now)) return false;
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
export function listImportCandidates(feed: AssessmentFeed, state: ImportState): ImportCandidate[] {
  const matches = matchFeed(feed, state);
  const isRelevant = createRelevanceTest(matches, state);
  const isProvisionalResit = createProvisionalResitTest(feed, state.now);
  return matches.map((match) => {
    const { status, booking } = compareWithTarget(match);
    const { kind, eventId, start, title } = match.assessment;
    return {
      ...match,
      key: JSON.stringify([
        feed.sourceId,
        kind,
        eventId,
        start,
        title,
        getSubjectKey(match.assessment),
      ]),
      status,
      booking,
      isOffered: shouldOfferForReview(match, feed, state),
      isSelected:
        status === 'moved' ||
        (status === 'new' && isRelevant(match) && !isProvisionalResit(match.assessment)),
    };
  });
}

/** Returns the upcoming assessments that the student has neither added nor declined, earliest first. */
export function listOfferedCandidates(
  feeds: readonly AssessmentFeed[],
  state: ImportState,
): ImportCandidate[] {
  const offers: ImportCandidate[] = [];
  for (const feed of feeds) {
    const feedOffers = listImportCandidates(feed, state).filter(
      ({ isOffered, assessment }) =>
        isOffered && !offers.some((offer) => isSameSitting(offer.assessment, assessment)),
    );
    const isProvisionalResit = createProvisionalResitTest(feed, state.now);
    for (const offer of feedOffers) {
      const isSelected = offer.status !== 'new' || !isProvisionalResit(offer.assessment);
      offers.push({ ...offer, isSelected });
    }
  }
  return offers.sort((first, second) => first.booking.start.localeCompare(second.booking.start));
}
