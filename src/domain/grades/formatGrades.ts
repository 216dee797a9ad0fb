import { type GradeItem, listScores, type Score } from './gradeItem';
import { getBand, type GradeBand, type GradeScale } from './gradeScale';
import { getMeanPercentage } from './moduleResult';
import { roundDown } from './rounding';
import { parseCalendarDate } from '../calendar/calendarDate';
import type { DateFormatter } from '../text/dateFormatter';
import { formatWeight, joinDetails } from '../text/formatText';

/** Rounds down, so that a result below a boundary never shows as that boundary. */
export function formatPercentage(percentage: number): string {
  return `${roundDown(percentage, 1)}%`;
}

/** Returns "64%" or "18 / 25". */
export function formatScore({ points, maxPoints }: Score): string {
  return maxPoints === null ? `${points}%` : `${points} / ${maxPoints}`;
}

/** Returns the only score or the mean of several, or null if there is none. */
export function formatScores(scores: readonly Score[]): string | null {
  const [firstScore] = scores;
  if (!firstScore) return null;
  return scores.length === 1
    ? formatScore(firstScore)
    : formatPercentage(getMeanPercentage(scores));
}

/** Returns "66% · 2:1". */
export function formatAverage(average: number, scale: GradeScale): string {
  return joinDetails([formatPercentage(average), getBand(scale, average).name]);
}

/** Returns "A First", "An A−" or "70% overall". */
export function formatBandTarget({ name, boundary }: GradeBand): string {
  if (name === undefined) return `${boundary}% overall`;
  return `${name.startsWith('A') ? 'An' : 'A'} ${name}`;
}

export function formatItemCaption(item: GradeItem, formatter: DateFormatter): string {
  const weight = formatWeight(item.weight);
  const gradedCount = listScores(item).length;
  if (item.parts.length === 0) return joinDetails([weight, 'It has no to-dos left']);
  if (item.sourceKind === 'series') {
    return joinDetails([weight, `${gradedCount} of ${item.parts.length} marked`]);
  }
  if (gradedCount === 0 && item.isCancelled) return joinDetails([weight, 'Cancelled, not counted']);
  if (gradedCount === 0 && item.date !== null) {
    return joinDetails([weight, formatter.formatDayMonth(parseCalendarDate(item.date))]);
  }
  return `${weight} of the module`;
}
