import {
  addCalendarDays,
  type CalendarDate,
  parseCalendarDate,
} from '@/domain/calendar/calendarDate';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';

/** Returns, for example, "More tomorrow". */
export function useNextReviewLabel(nextReviewDate: CalendarDate | null): string | null {
  const { formatLongDate } = useDateFormatter();
  const tomorrow = addCalendarDays(useToday(), 1);
  if (nextReviewDate === null) return null;
  if (nextReviewDate === tomorrow) return 'More tomorrow';
  return `More on ${formatLongDate(parseCalendarDate(nextReviewDate))}`;
}
