import { getEffectiveDueDate, type ReviewFlashcard } from './examDeadlines';
import { type RecallRating, REPEAT_DELAY_MINUTES } from './schedule';
import { applyAnswer } from './scheduler';
import { countDaysBetween, toCalendarDate } from '../calendar/calendarDate';
import { formatCount } from '../text/formatText';

const DAYS_PER_MONTH = 30;
const MAX_DAY_COUNT = 99;

/**
 * Returns the interval that `rating` would give: "10 min", "5 days" or "4 months". Returns null if
 * the flashcard would not be asked again before its exam.
 */
export function formatInterval(
  { schedule, deadline }: ReviewFlashcard,
  rating: RecallRating,
  now: Date,
): string | null {
  const today = toCalendarDate(now);
  const nextSchedule = applyAnswer(schedule, {
    action: rating,
    reviewedAt: now,
    reviewDate: today,
  });
  const dueDate = getEffectiveDueDate(nextSchedule, deadline);
  if (deadline && dueDate > deadline.examDate) return null;
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount === 0) return `${REPEAT_DELAY_MINUTES[rating === 'again' ? 'again' : 'hard']} min`;
  if (dayCount <= MAX_DAY_COUNT) return formatCount(dayCount, 'day');
  return formatCount(Math.round(dayCount / DAYS_PER_MONTH), 'month');
}
