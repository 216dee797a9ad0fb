import { min } from 'd3-array';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import {
  type Assessment,
  type AssessmentFeed,
  type AssessmentRecord,
  type AssessmentTarget,
  type Booking,
  getNewModuleName,
  getSubjectKey,
  parseStart,
} from './assessment';
import { canBeSameExam, canBeSameWork, hasReschedulingWord } from './compareTitles';
import {
  getBookingDate,
  isBookingPast,
  matchOtherRecords,
  matchSourceRecords,
  MAX_EXAM_PERIOD_DAYS,
} from './matchAssessments';
import { findCourseModule, getCourseKey, type PlatformCourse } from './platformCourses';
import { countDaysBetween } from '../calendar/calendarDate';
import { groupByKey } from '../collections';
import { type Computation, mapInSteps } from '../computation';
import type { Module } from '../modules/module';
import { isSameModuleName } from '../modules/moduleInput';
import { foldText } from '../text/normalizeText';
import { memoizeByKey } from '../timetable/memoizeByKey';

/** Less than a week, so that weekly work is not compared with its neighbors. */
const MAX_TYPED_DEADLINE_ERROR_DAYS = 6;
const MAX_EXTENSION_DAYS = 60;

export interface ImportState {
  records: readonly AssessmentRecord[];
  targets: readonly AssessmentTarget[];
  courses: readonly PlatformCourse[];
  modules: readonly Module[];
  moduleIdsByMatchKey: ReadonlyMap<string, string | null>;
  now: Date;
}

export interface FeedMatch {
  assessment: Assessment;
  record: AssessmentRecord | undefined;
  /** The exam or to-do that is certainly this assessment. */
  target: AssessmentTarget | undefined;
  /** An exam or to-do that may be this assessment, about which the student is asked. */
  possibleTarget?: AssessmentTarget;
  /** Undefined outside a learning platform, and until the student has reviewed the course. */
  course: PlatformCourse | undefined;
  moduleId: string | null;
}

type TargetTest = (match: FeedMatch, target: AssessmentTarget) => boolean;

/** Prefers the module that the student assigned before, then the timetable's key, then the name. */
function createModuleFinder(
  { records, modules, moduleIdsByMatchKey }: ImportState,
  targetsById: ReadonlyMap<string | null, AssessmentTarget>,
): (assessment: Assessment) => string | null {
  const recordsBySubject = groupByKey(records, getSubjectKey);
  const findNamedModule = memoizeByKey((text: string) => findCourseModule(text, modules) ?? null);
  return (assessment) => {
    const subjectKey = getSubjectKey(assessment);
    const record = recordsBySubject
      .get(subjectKey)
      ?.find(({ targetId }) => targetsById.has(targetId));
    // "Assignment 1" is the title of a deadline in many modules.
    const hasSubject = assessment.kind === 'exam' || assessment.module !== null;
    const assignedId = hasSubject && record ? targetsById.get(record.targetId)?.moduleId : null;
    const knownId = assignedId ?? moduleIdsByMatchKey.get(subjectKey);
    const name = getNewModuleName(assessment);
    const module =
      modules.find(({ id }) => id === knownId) ??
      (assessment.kind === 'deadline'
        ? findNamedModule(`${name.code ?? ''} ${name.title}`)
        : modules.find((other) => isSameModuleName(other, name)));
    return module?.id ?? null;
  };
}

/** Pairs each match that has no target with an unused one, nearest in time first. */
function* pairTargets(
  matches: readonly FeedMatch[],
  targets: readonly AssessmentTarget[],
  isMatch: TargetTest,
): Computation<Map<FeedMatch, AssessmentTarget>> {
  const usedTargets = new Set(matches.map(({ target }) => target));
  const unusedTargets = targets.filter((target) => !usedTargets.has(target));
  const getTime = ({ start }: Booking): number => parseStart(start).startsAt.getTime();
  const optionsByMatch = yield* mapInSteps(
    matches.filter(({ target }) => !target),
    (match) =>
      unusedTargets
        .filter((target) => target.kind === match.assessment.kind && isMatch(match, target))
        .map((target) => ({
          match,
          target,
          distanceMs: Math.abs(getTime(target) - getTime(match.assessment)),
        })),
  );
  const options = optionsByMatch
    .flat()
    .sort((first, second) => first.distanceMs - second.distanceMs);

  const pairs = new Map<FeedMatch, AssessmentTarget>();
  for (const { match, target } of options) {
    if (pairs.has(match) || usedTargets.has(target)) continue;
    pairs.set(match, target);
    usedTargets.add(target);
  }
  return pairs;
}

/** Returns the tests for an exam or to-do that no record joins to the assessment. */
function createTargetTests(
  feed: AssessmentFeed,
  { records, now }: ImportState,
): Record<'isCertain' | 'isPossible', TargetTest> {
  const recordsByTargetId = groupByKey(records, ({ targetId }) => targetId);
  const listRecords = ({ id }: AssessmentTarget): AssessmentRecord[] =>
    recordsByTargetId.get(id) ?? [];
  const isFromFeed = (target: AssessmentTarget): boolean =>
    listRecords(target).some(({ sourceId }) => sourceId === feed.sourceId);
  // Each assessment is tested against each target.
  const isPast = memoizeByKey((booking: Booking) => isBookingPast(booking, now));
  const getDate = memoizeByKey(getBookingDate);
  const countDaysApart = (first: Booking, second: Booking): number =>
    Math.abs(countDaysBetween(getDate(first), getDate(second)));
  const windowStart = min(feed.assessments, ({ start }) => start) ?? '';

  const isCompatibleExam: TargetTest = ({ assessment, moduleId }, target) =>
    moduleId === target.moduleId &&
    canBeSameExam(assessment.title, (listRecords(target)[0] ?? target).title);

  const isPossibleExam: TargetTest = (match, target) => {
    if (!isCompatibleExam(match, target)) return false;
    const { assessment } = match;
    if (
      hasReschedulingWord(assessment.title) ||
      countDaysApart(assessment, target) <= MAX_EXAM_PERIOD_DAYS
    )
      return true;
    const isRecent =
      differenceInCalendarDays(now, parseStart(target.start).startsAt) <= MAX_EXAM_PERIOD_DAYS;
    return listRecords(target).some(({ eventId }) => isRecent || eventId === assessment.eventId);
  };

  const isPossibleDeadline: TargetTest = ({ assessment, moduleId }, target) => {
    if (target.isCompleted || (moduleId && target.moduleId && moduleId !== target.moduleId))
      return false;
    if (!isFromFeed(target)) {
      const hasPublishedTitle = assessment.title === target.title || listRecords(target).length > 0;
      const maxDayCount = hasPublishedTitle ? MAX_EXTENSION_DAYS : MAX_TYPED_DEADLINE_ERROR_DAYS;
      return (
        countDaysApart(assessment, target) <= maxDayCount &&
        canBeSameWork(assessment.title, target.title)
      );
    }
    const hasLeftWindow = target.start < windowStart && isPast(target);
    return !hasLeftWindow && canBeSameWork(assessment.title, target.title);
  };

  return {
    isCertain(match, target) {
      const { assessment, moduleId } = match;
      if (getDate(assessment) !== getDate(target) || target.isCancelled || isFromFeed(target))
        return false;
      return target.kind === 'exam'
        ? isCompatibleExam(match, target)
        : moduleId === target.moduleId && foldText(assessment.title) === foldText(target.title);
    },
    isPossible(match, target) {
      if (match.record || isPast(match.assessment)) return false;
      return target.kind === 'exam'
        ? isPossibleExam(match, target)
        : isPossibleDeadline(match, target);
    },
  };
}

/** Compares each assessment of `feed` with what the student already has. */
export function* matchFeed(feed: AssessmentFeed, state: ImportState): Computation<FeedMatch[]> {
  const { records, targets, courses, modules, now } = state;
  const targetsById = new Map<string | null, AssessmentTarget>(
    targets.map((target) => [target.id, target]),
  );
  const findModuleId = createModuleFinder(state, targetsById);
  const sourceRecords = yield* matchSourceRecords(feed, records, now);
  const otherRecords = yield* matchOtherRecords(feed, records, sourceRecords);
  const recordMatches = yield* mapInSteps(feed.assessments, (assessment): FeedMatch => {
    const record = sourceRecords.get(assessment) ?? otherRecords.get(assessment);
    const target = record && targetsById.get(record.targetId);
    const course = courses.find(
      ({ sourceId, courseKey }) =>
        sourceId === feed.sourceId && courseKey === getCourseKey(assessment),
    );
    const courseModuleId = modules.find(({ id }) => id === course?.moduleId)?.id ?? null;
    const moduleId =
      target?.moduleId ?? (course && assessment.module ? courseModuleId : findModuleId(assessment));
    return { assessment, record, target, course, moduleId };
  });

  const { isCertain, isPossible } = createTargetTests(feed, state);
  const certainTargets = yield* pairTargets(recordMatches, targets, isCertain);
  const matches = yield* mapInSteps(recordMatches, (match) => ({
    ...match,
    target: match.target ?? certainTargets.get(match),
  }));
  const possibleTargets = yield* pairTargets(matches, targets, isPossible);
  return yield* mapInSteps(matches, (match) => ({
    ...match,
    possibleTarget: possibleTargets.get(match),
  }));
}
