import {
  type Assessment,
  type AssessmentFeed,
  type AssessmentRecord,
  type Booking,
  EXAM_FILE_SOURCE_ID,
  getSubjectKey,
  parseStart,
} from './assessment';
import { canBeSameExam, includesTitle, isEitherTitleContained } from './compareTitles';
import { isExamOver } from './exam';
import { type CalendarDate, countDaysBetween, toCalendarDate } from '../calendar/calendarDate';
import { groupByKey } from '../collections';
import type { Computation } from '../computation';

export const MAX_EXAM_PERIOD_DAYS = 28;

interface MatchRule {
  /** An assessment and a record match only if this field is equal. */
  field: 'start' | 'eventId' | 'title';
  isMatch: (assessment: Assessment, record: AssessmentRecord) => boolean;
  /** Skips an assessment or a record if another unpaired one has its subject and title. */
  requiresUniqueTitle?: boolean;
}

function selectUniquelyTitled<Item extends Assessment>(items: readonly Item[]): Item[] {
  const groups = groupByKey(items, (item) => `${getSubjectKey(item)}\n${item.title}`);
  return [...groups.values()].filter(({ length }) => length === 1).flat();
}

/** Pairs each assessment with at most one record. Each rule receives those still unpaired. */
function* pairRecords(
  assessments: readonly Assessment[],
  records: readonly AssessmentRecord[],
  rules: readonly MatchRule[],
): Computation<Map<Assessment, AssessmentRecord>> {
  const pairs = new Map<Assessment, AssessmentRecord>();
  const pairedItems = new Set<Assessment>();
  for (const { field, isMatch, requiresUniqueTitle } of rules) {
    const selectEligible = <Item extends Assessment>(items: readonly Item[]): Item[] => {
      const unpairedItems = items.filter((item) => !pairedItems.has(item));
      return requiresUniqueTitle ? selectUniquelyTitled(unpairedItems) : unpairedItems;
    };
    const recordsByValue = groupByKey(selectEligible(records), (record) => record[field]);
    for (const assessment of selectEligible(assessments)) {
      yield;
      const match = recordsByValue
        .get(assessment[field])
        ?.find((record) => !pairedItems.has(record) && isMatch(assessment, record));
      if (!match) continue;
      pairs.set(assessment, match);
      pairedItems.add(assessment).add(match);
    }
  }
  return pairs;
}

export function getBookingDate({ start }: Booking): CalendarDate {
  return toCalendarDate(parseStart(start).startsAt);
}

function countDaysApart(first: Booking, second: Booking): number {
  return Math.abs(countDaysBetween(getBookingDate(first), getBookingDate(second)));
}

function isSameExamPeriod(first: Booking, second: Booking): boolean {
  return countDaysApart(first, second) <= MAX_EXAM_PERIOD_DAYS;
}

export function isBookingPast({ start }: Booking, now: Date): boolean {
  return isExamOver(parseStart(start), now);
}

function isSameSubject(first: Assessment, second: Assessment): boolean {
  if (first.kind !== second.kind) return false;
  // An extension, or a device calendar, may omit a deadline's course.
  if (first.kind === 'deadline' && !(first.module && second.module)) return true;
  return getSubjectKey(first) === getSubjectKey(second);
}

/** An id alone proves nothing: some exporters, and Android, number their events from 1. */
function isCompatible(first: Assessment, second: Assessment): boolean {
  if (!isSameSubject(first, second)) return false;
  const areTitlesCompatible = first.kind === 'exam' ? canBeSameExam : isEitherTitleContained;
  return first.title === second.title || areTitlesCompatible(first.title, second.title);
}

/** A module has one exam at a time, but often several deadlines. */
export function isSameSitting(first: Assessment, second: Assessment): boolean {
  if (first.start !== second.start) return false;
  if (first.kind === 'exam') return isCompatible(first, second);
  const isSameId = first.eventId === second.eventId;
  if (isSameSubject(first, second)) return isSameId || first.title === second.title;
  return (
    isSameId && second.kind === 'deadline' && isEitherTitleContained(first.title, second.title)
  );
}

function isUnchanged(first: Assessment, second: Assessment): boolean {
  return first.title === second.title && isSameSitting(first, second);
}

const SAME_TIME_RULES: MatchRule[] = [
  { field: 'eventId', isMatch: isUnchanged },
  { field: 'title', isMatch: isUnchanged },
  { field: 'start', isMatch: isSameSitting },
];

/** Pairs the assessments of `feed` with the records of the same source, also after a move. */
export function* matchSourceRecords(
  { sourceId, platform, assessments }: AssessmentFeed,
  records: readonly AssessmentRecord[],
  now: Date,
): Computation<Map<Assessment, AssessmentRecord>> {
  const occurrences = groupByKey(assessments, ({ eventId }) => eventId);

  function isMovedEvent(assessment: Assessment, record: AssessmentRecord): boolean {
    if (!isCompatible(assessment, record)) return false;
    if (!isBookingPast(record, now)) return true;
    // The app may not be opened between a postponement and the original date.
    const isSingleEvent = occurrences.get(assessment.eventId)?.length === 1;
    return isSingleEvent && (platform !== undefined || isSameExamPeriod(assessment, record));
  }

  /** Many exporters generate new ids for each download, and two files may cover two exam periods. */
  function isMovedUnderNewId(assessment: Assessment, record: AssessmentRecord): boolean {
    return (
      isSameSubject(assessment, record) &&
      !isBookingPast(record, now) &&
      !isBookingPast(assessment, now) &&
      (sourceId !== EXAM_FILE_SOURCE_ID || isSameExamPeriod(assessment, record))
    );
  }

  return yield* pairRecords(
    assessments,
    records.filter((record) => record.sourceId === sourceId),
    [
      ...SAME_TIME_RULES,
      // Only a learning platform's ids are trusted to distinguish two events with one title.
      { field: 'eventId', isMatch: isMovedEvent, requiresUniqueTitle: platform === undefined },
      { field: 'title', isMatch: isMovedUnderNewId, requiresUniqueTitle: true },
    ],
  );
}

/** Pairs the assessments that `sourceRecords` lacks with what other sources publish for the same time. */
export function* matchOtherRecords(
  feed: AssessmentFeed,
  records: readonly AssessmentRecord[],
  sourceRecords: ReadonlyMap<Assessment, AssessmentRecord>,
): Computation<Map<Assessment, AssessmentRecord>> {
  const linkedIds = new Set([...sourceRecords.values()].map(({ targetId }) => targetId));
  return yield* pairRecords(
    feed.assessments.filter((assessment) => !sourceRecords.has(assessment)),
    records.filter(
      ({ sourceId, targetId }) =>
        sourceId !== feed.sourceId && (targetId === null || !linkedIds.has(targetId)),
    ),
    SAME_TIME_RULES,
  );
}

/** Returns the records that `feed` no longer lists, each with the cancelled event that it lists instead. */
export function* matchCancellations(
  feed: AssessmentFeed,
  records: readonly AssessmentRecord[],
  now: Date,
): Computation<Map<Assessment, AssessmentRecord>> {
  if (feed.cancellations.length === 0) return new Map();
  const listedRecords = new Set((yield* matchSourceRecords(feed, records, now)).values());
  const hasSameTitle = (first: Assessment, second: Assessment): boolean =>
    includesTitle(first.title, second.title) && canBeSameExam(first.title, second.title);
  return yield* pairRecords(
    feed.cancellations,
    records.filter((record) => record.sourceId === feed.sourceId && !listedRecords.has(record)),
    [
      { field: 'start', isMatch: hasSameTitle },
      {
        field: 'eventId',
        isMatch: (event, record) =>
          event.start === record.start ||
          (hasSameTitle(event, record) && !isBookingPast(record, now)),
      },
    ],
  );
}

export function isSameBooking(first: Booking, second: Booking): boolean {
  return first.start === second.start && first.location === second.location;
}

/** True if `assessment` changes nothing that `record` has given its exam or to-do. */
export function isRecordCurrent(record: AssessmentRecord, assessment: Assessment): boolean {
  return (
    !record.isCancelled &&
    isSameBooking(assessment, record) &&
    assessment.title === record.title &&
    assessment.durationMinutes === record.durationMinutes
  );
}

/**
 * A three-way merge: a field takes the `published` value only if that differs from `base`, the value
 * published before. The student's own edits in `current` therefore survive a sync.
 */
export function mergeBooking({
  published,
  base,
  current,
}: Record<'published' | 'base' | 'current', Booking>): Booking {
  const isLessPrecise =
    parseStart(published.start).isAllDay && countDaysApart(published, current) === 0;
  const hasNewStart = published.start !== base.start && !isLessPrecise;
  const hasNewLocation = published.location !== base.location && published.location !== null;
  return {
    start: hasNewStart ? published.start : current.start,
    location: hasNewLocation ? published.location : current.location,
  };
}
