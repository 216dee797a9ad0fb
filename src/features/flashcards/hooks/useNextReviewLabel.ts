import {
  addCalendarDays,
  type CalendarDate,
  parseCalendarDate,
} from '@/domain/calendar/calendarDate';
import { preventDetailBreaks } from '@/domain/text/formatText';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';

/** Returns, for example, "More tomorrow". */
export function useNextReviewLabel(nextReviewDate: CalendarDate | null): string | null {
  const { formatDate } = useDateFormatter();
  const tomorrow = addCalendarDays(useToday(), 1);
  if (nextReviewDate === null) return null;
  if (nextReviewDate === tomorrow) return 'More tomorrow';
  return `More on ${preventDetailBreaks(formatDate(parseCalendarDate(nextReviewDate)))}`;
}
