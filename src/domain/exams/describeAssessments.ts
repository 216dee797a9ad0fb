import { type Assessment, type Booking, parseStart } from './assessment';
import { formatExamTime } from './exam';
import type { DateFormatter } from '../text/dateFormatter';
import { formatCount, joinDetails } from '../text/formatText';

/** Returns "Mon 15 Feb, 09:30 · Sports Hall". */
export function formatBooking(
  { start, location }: Booking,
  now: Date,
  formatter: DateFormatter,
): string {
  return joinDetails([formatExamTime(parseStart(start), now, formatter), location]);
}

/** Returns "2 exams" or "2 exams and 1 deadline". */
export function formatAssessmentCounts(items: readonly { assessment: Assessment }[]): string {
  const examCount = items.filter(({ assessment }) => assessment.kind === 'exam').length;
  const deadlineCount = items.length - examCount;
  return [
    examCount > 0 && formatCount(examCount, 'exam'),
    deadlineCount > 0 && formatCount(deadlineCount, 'deadline'),
  ]
    .filter(Boolean)
    .join(' and ');
}
