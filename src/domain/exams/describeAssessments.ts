import {
  type Assessment,
  type AssessmentTarget,
  type Booking,
  getNewModuleName,
  inferExamName,
  parseStart,
} from './assessment';
import { formatExamListTitle, formatExamTime } from './exam';
import { getPlatformName } from './platformCourses';
import type { ModuleName } from '../modules/moduleInput';
import type { DateFormatter } from '../text/dateFormatter';
import { formatCount, joinDetails } from '../text/formatText';
import { listGroupNames } from '../timetable/detection/text/listGroupNames';

/** Returns "Mon 15 Feb, 09:30 · Sports Hall". */
export function formatBooking(
  { start, location }: Booking,
  now: Date,
  formatter: DateFormatter,
): string {
  return joinDetails([formatExamTime(parseStart(start), now, formatter), location]);
}

/** Returns "Statistics: Paper 2 (Group B)". An exam's own title can list every invigilator and cohort. */
export function formatAssessmentTitle(
  assessment: Assessment,
  module: ModuleName = getNewModuleName(assessment),
): string {
  if (assessment.kind === 'deadline') return assessment.title;
  const groupNames = listGroupNames(assessment.title);
  const title = formatExamListTitle({ module, name: inferExamName(assessment, module.title) });
  return groupNames.length > 0 ? `${title} (Group\u00a0${groupNames.join(', ')})` : title;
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

export interface ChangeNotice {
  recordId: string;
  sourceId: string;
  change: 'added' | 'moved' | 'cancelled';
  target: AssessmentTarget;
  /** Set for a move. */
  previousBooking: Booking | null;
}

/** Returns "Statistics exam has moved" or "3 new deadlines from Canvas". `notices` share one `change`. */
export function formatNoticeTitle(notices: readonly [ChangeNotice, ...ChangeNotice[]]): string {
  const [{ change, sourceId, target }] = notices;
  const { length } = notices;
  if (change === 'added')
    return `${formatCount(length, 'new deadline')} from ${getPlatformName(sourceId)}`;
  const subject = length === 1 ? `${target.title} has` : `${formatCount(length, target.kind)} have`;
  return `${subject} ${change === 'moved' ? 'moved' : 'been cancelled'}`;
}

export function formatNoticeTimes(
  { change, target, previousBooking }: ChangeNotice,
  now: Date,
  formatter: DateFormatter,
): string {
  const bookingText = formatBooking(target, now, formatter);
  if (previousBooking)
    return `Now ${bookingText}\nWas ${formatBooking(previousBooking, now, formatter)}`;
  return change === 'cancelled' ? `Was ${bookingText}` : bookingText;
}
