import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import {
  type Assessment,
  type AssessmentFeed,
  type AssessmentRecord,
  type Booking,
  EXAM_FILE_SOURCE_ID,
  getSubjectKey,
  parseStart,
} from './assessment';
import { isExamOver } from './exam';
import { groupByKey } from '../collections';

const MAX_EXAM_PERIOD_DAYS = 28;

type MatchRule<Item> = (assessment: Assessment, item: Item) => boolean;

/** Pairs each assessment with at most one item. Each rule receives the items still unpaired. */
export function pairAssessments<Item>(
  assessments: readonly Assessment[],
  items: readonly Item[],
  rules: readonly MatchRule<Item>[],
): Map<Assessment, Item> {
  const pairs = new Map<Assessment, Item>();
  let unpairedItems = items;
  for (const isMatch of rules) {
    for (const assessment of assessments) {
      if (pairs.has(assessment)) continue;
      const match = unpairedItems.find((item) => isMatch(assessment, item));
      if (!match) continue;
      pairs.set(assessment, match);
      unpairedItems = unpairedItems.filter((item) => item !== match);
    }
  }
  return pairs;
}

export function countDaysApart(first: Booking, second: Booking): number {
  return Math.abs(
    differenceInCalendarDays(parseStart(first.start).startsAt, parseStart(second.start).startsAt),
  );
}

function isSameExamPeriod(first: Booking, second: Booking): boolean {
  return countDaysApart(first, second) <= MAX_EXAM_PERIOD_DAYS;
}

export function isBookingPast({ start }: Booking, now: Date): boolean {
  return isExamOver(parseStart(start), now);
}

function isSameSubject(first: Assessment, second: Assessment): boolean {
  return first.kind === second.kind && getSubjectKey(first) === getSubjectKey(second);
}

export function isSameSitting(first: Assessment, second: Assessment): boolean {
  return first.start === second.start && isSameSubject(first, second);
}

/** The id alone is not enough: some exporters, and Android, number their events from 1. */
export function isSameEvent(first: Assessment, second: Assessment): boolean {
  return first.eventId === second.eventId && isSameSubject(first, second);
}

/** Pairs the assessments of `feed` with the records of the same source, also after a move. */
export function matchSourceRecords(
  { sourceId, assessments }: AssessmentFeed,
  records: readonly AssessmentRecord[],
  now: Date,
): Map<Assessment, AssessmentRecord> {
  const occurrences = groupByKey(assessments, ({ eventId }) => eventId);
  // The app may not be opened between a postponement and the original date.
  const canBePostponement: MatchRule<AssessmentRecord> = (assessment, record) =>
    occurrences.get(assessment.eventId)?.length === 1 && isSameExamPeriod(assessment, record);
  // A removed past sitting and a newly published one are not matched as a move.
  const canBeMove: MatchRule<AssessmentRecord> = (assessment, record) =>
    !isBookingPast(record, now) || isBookingPast(assessment, now);

  return pairAssessments(
    assessments,
    records.filter((record) => record.sourceId === sourceId),
    [
      (assessment, record) =>
        isSameSitting(assessment, record) && assessment.title === record.title,
      (assessment, record) =>
        isSameEvent(assessment, record) &&
        (canBeMove(assessment, record) || canBePostponement(assessment, record)),
      isSameSitting,
      // Many exporters generate new ids for each download, and two files may cover two exam periods.
      (assessment, record) =>
        assessment.title === record.title &&
        isSameSubject(assessment, record) &&
        canBeMove(assessment, record) &&
        (sourceId !== EXAM_FILE_SOURCE_ID || isSameExamPeriod(assessment, record)),
    ],
  );
}

export function isSameBooking(first: Booking, second: Booking): boolean {
  return first.start === second.start && first.location === second.location;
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
