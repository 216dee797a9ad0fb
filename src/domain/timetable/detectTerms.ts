import { parseCalendarDate } from '../calendar/calendarDate';
import { groupByKey } from '../collections';
import type { DetectedModule, ObservedTerm } from './detectedTimetable';
import { getShare } from './statistics';
import { isAcademicClassType, isTeachingClass } from './vocabulary/classTypes';
import { getMondayOfWeekIndex, getWeekIndex } from './weekIndex';

interface TermClass {
  startsAt: Date;
  classType?: string | null;
  /** Identifies the module. Without it, only the length of a gap separates two terms. */
  matchKey?: string;
}

type ClassGroup = Pick<DetectedModule, 'matchKey' | 'classes'>;

interface WeekSpan {
  firstWeekIndex: number;
  lastWeekIndex: number;
  classes: TermClass[];
}

/** A shorter gap is usually a break inside a term, and a longer one is always a vacation. */
const AMBIGUOUS_GAP_WEEK_COUNT = 3;
const MIN_SEMESTER_WEEK_COUNT = 10;
const MIN_NEW_TERM_WEEK_COUNT = 4;
/** A longer span after a three-week gap is a term of its own. */
const MAX_REMAINDER_WEEK_COUNT = 6;
/** The share of the classes after a break whose modules were taught before it. */
const MIN_SHORT_BREAK_CONTINUING_SHARE = 0.25;
const MIN_LONG_BREAK_CONTINUING_SHARE = 0.8;
/** This many classes alone in a vacation make no term. */
const MAX_ISOLATED_CLASS_COUNT = 2;

function countSpanWeeks({ firstWeekIndex, lastWeekIndex }: WeekSpan): number {
  return lastWeekIndex - firstWeekIndex + 1;
}

function countGapWeeks(earlier: WeekSpan, later: WeekSpan): number {
  return later.firstWeekIndex - earlier.lastWeekIndex - 1;
}

/** Returns the share of the classes in `later` whose module also has classes in `earlier`. */
function getContinuingShare(earlier: WeekSpan, later: WeekSpan): number {
  const earlierKeys = new Set(earlier.classes.map(({ matchKey }) => matchKey));
  return getShare(later.classes, ({ matchKey }) => earlierKeys.has(matchKey));
}

function isAdjacent(earlier: WeekSpan, later: WeekSpan): boolean {
  return countGapWeeks(earlier, later) === 0;
}

/** A gap of one or two weeks is a break, unless a semester ends and other modules begin. */
function isAfterShortBreak(earlier: WeekSpan, later: WeekSpan): boolean {
  if (countGapWeeks(earlier, later) >= AMBIGUOUS_GAP_WEEK_COUNT) return false;
  return (
    countSpanWeeks(earlier) < MIN_SEMESTER_WEEK_COUNT ||
    countSpanWeeks(later) < MIN_NEW_TERM_WEEK_COUNT ||
    getContinuingShare(earlier, later) >= MIN_SHORT_BREAK_CONTINUING_SHARE
  );
}

/** A gap of three weeks is a break if the same modules resume for a few weeks, as after Easter. */
function isAfterLongBreak(earlier: WeekSpan, later: WeekSpan): boolean {
  return (
    countGapWeeks(earlier, later) === AMBIGUOUS_GAP_WEEK_COUNT &&
    countSpanWeeks(later) <= MAX_REMAINDER_WEEK_COUNT &&
    getContinuingShare(earlier, later) >= MIN_LONG_BREAK_CONTINUING_SHARE
  );
}

function mergeSpans(
  spans: readonly WeekSpan[],
  isSameTerm: (earlier: WeekSpan, later: WeekSpan) => boolean,
): WeekSpan[] {
  const mergedSpans: WeekSpan[] = [];
  for (const span of spans) {
    const previous = mergedSpans.at(-1);
    if (previous && isSameTerm(previous, span)) {
      previous.lastWeekIndex = span.lastWeekIndex;
      for (const termClass of span.classes) previous.classes.push(termClass);
    } else {
      mergedSpans.push({ ...span, classes: [...span.classes] });
    }
  }
  return mergedSpans;
}

/** Returns the spans of weeks in which `classes` are taught, in the device's time zone. */
export function detectTerms(classes: readonly TermClass[]): ObservedTerm[] {
  const taughtClasses = classes.filter(isTeachingClass);
  const classesByWeek = groupByKey(taughtClasses, ({ startsAt }) => getWeekIndex(startsAt));
  const weeks: WeekSpan[] = [...classesByWeek]
    .sort(([left], [right]) => left - right)
    .map(([index, weekClasses]) => ({
      firstWeekIndex: index,
      lastWeekIndex: index,
      classes: weekClasses,
    }));

  const spans = [isAdjacent, isAfterShortBreak, isAfterLongBreak].reduce(mergeSpans, weeks);
  const fullSpans = spans.filter((span) => span.classes.length > MAX_ISOLATED_CLASS_COUNT);
  return (fullSpans.length > 0 ? fullSpans : spans).map((span) => ({
    startDate: getMondayOfWeekIndex(span.firstWeekIndex),
    lastTeachingWeekStartDate: getMondayOfWeekIndex(span.lastWeekIndex),
    nonTeachingWeekStartDates: Array.from(
      { length: countSpanWeeks(span) },
      (_, offset) => span.firstWeekIndex + offset,
    )
      .filter((weekIndex) => !classesByWeek.has(weekIndex))
      .map(getMondayOfWeekIndex),
  }));
}

/**
 * Returns the terms of `modules`. A change of modules can separate two terms. An academic class of
 * one of the `otherGroups`, as in a project week, extends no term but shows that its week is no break.
 */
export function detectModuleTerms(
  modules: readonly ClassGroup[],
  otherGroups: readonly ClassGroup[] = [],
): ObservedTerm[] {
  const terms = detectTerms(
    modules.flatMap(({ matchKey, classes }) =>
      classes.map(({ startsAt, classType }) => ({ startsAt, classType, matchKey })),
    ),
  );
  const otherClasses = otherGroups
    .flatMap(({ classes }) => classes)
    .filter(({ classType }) => isAcademicClassType(classType));
  const otherWeeks = new Set(otherClasses.map(({ startsAt }) => getWeekIndex(startsAt)));
  return terms.map((term) => ({
    ...term,
    nonTeachingWeekStartDates: term.nonTeachingWeekStartDates.filter(
      (date) => !otherWeeks.has(getWeekIndex(parseCalendarDate(date))),
    ),
  }));
}

/** Returns the terms of the likely `modules`, before a calendar system is applied. */
export function detectLikelyTerms(modules: readonly DetectedModule[]): ObservedTerm[] {
  return detectModuleTerms(
    modules.filter(({ isLikelyModule }) => isLikelyModule),
    modules.filter(({ isLikelyModule }) => !isLikelyModule),
  );
}
