import { least, sort } from 'd3-array';

import { isOverdue, isSameDeadline } from './deadline';
import type { DatedDeadline, RepeatRule } from './todo';
import { countDaysBetween } from '../calendar/calendarDate';
import { DAYS_PER_WEEK } from '../calendar/week';

export interface Occurrence {
  todoId: string;
  /** The deadline that the rule gave. */
  scheduled: DatedDeadline;
  isCancelled: boolean;
  /** The student gave it another deadline, which the series never overwrites. */
  isRescheduled: boolean;
  /** The student has ticked, edited, planned or deleted it, so the series never cancels it. */
  isModified: boolean;
  /** Deleted as "this and later ones", so the series adds nothing after it. */
  endsSeries: boolean;
}

interface OccurrenceChanges {
  addedDeadlines: DatedDeadline[];
  /** Each has a new deadline, or is no longer cancelled. */
  updates: { occurrence: Occurrence; deadline: DatedDeadline }[];
  cancelledIds: string[];
}

function countDaysApart(first: DatedDeadline, second: DatedDeadline): number {
  return Math.abs(countDaysBetween(first.dueDate, second.dueDate));
}

/** Pairs by instant, then by day, then with the nearest future deadline less than a week away. */
function pairWithDeadlines(
  occurrences: readonly Occurrence[],
  deadlines: readonly DatedDeadline[],
  now: Date,
): Map<Occurrence, DatedDeadline> {
  const pairs = new Map<Occurrence, DatedDeadline>();
  const unpairedDeadlines = new Set(deadlines);
  let candidates = sort(occurrences, ({ isCancelled }) => isCancelled);

  function pairRemaining(findMatch: (deadline: DatedDeadline) => Occurrence | undefined): void {
    for (const deadline of unpairedDeadlines) {
      const match = findMatch(deadline);
      if (!match) continue;
      pairs.set(match, deadline);
      unpairedDeadlines.delete(deadline);
      candidates = candidates.filter((candidate) => candidate !== match);
    }
  }

  pairRemaining((deadline) =>
    candidates.find(({ scheduled }) => isSameDeadline(scheduled, deadline)),
  );
  pairRemaining(({ dueDate }) => candidates.find(({ scheduled }) => scheduled.dueDate === dueDate));
  pairRemaining((deadline) => {
    const nearest = least(candidates, ({ scheduled }) => countDaysApart(scheduled, deadline));
    const isNear = nearest && countDaysApart(nearest.scheduled, deadline) < DAYS_PER_WEEK;
    return isNear && !isOverdue(deadline, now) ? nearest : undefined;
  });
  return pairs;
}

/**
 * Returns what makes `occurrences` agree with `deadlines`, both in time order. An occurrence keeps
 * its id when its class moves. Nothing is added or cancelled in the past.
 */
export function matchOccurrences(
  occurrences: readonly Occurrence[],
  deadlines: readonly DatedDeadline[],
  { repeatRule, now }: { repeatRule: RepeatRule | null; now: Date },
): OccurrenceChanges {
  const pairs = pairWithDeadlines(occurrences, deadlines, now);
  const pairedDeadlines = new Set(pairs.values());
  // A weekly rule gives another instant in each time zone, but a stored deadline does not travel.
  const hasMoved = ({ scheduled }: Occurrence, deadline: DatedDeadline): boolean =>
    repeatRule?.kind === 'weekly'
      ? scheduled.dueDate !== deadline.dueDate
      : !isSameDeadline(scheduled, deadline);

  return {
    addedDeadlines: deadlines.filter(
      (deadline) => !pairedDeadlines.has(deadline) && !isOverdue(deadline, now),
    ),
    updates: Array.from(pairs, ([occurrence, deadline]) => ({ occurrence, deadline })).filter(
      ({ occurrence, deadline }) => occurrence.isCancelled || hasMoved(occurrence, deadline),
    ),
    cancelledIds: occurrences
      .filter((occurrence) => !pairs.has(occurrence) && !isOverdue(occurrence.scheduled, now))
      .filter(({ isCancelled, isModified }) => !isCancelled && !isModified)
      .map(({ todoId }) => todoId),
  };
}
