import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import { toCalendarDate } from '../calendar/calendarDate';
import type { Module } from '../modules/module';
import type { DateFormatter } from '../text/dateFormatter';
import { formatCount } from '../text/formatText';
import { formatFullDeadline, type TimeOfDay } from '../todos/deadline';
import type { Deadline } from '../todos/todo';

export const EXAM_FORMATS = [
  'essay',
  'problems',
  'multipleChoice',
  'practical',
  'oral',
  'other',
] as const;
export type ExamFormat = (typeof EXAM_FORMATS)[number];

export const EXAM_FORMAT_LABELS: Record<ExamFormat, string> = {
  essay: 'Essay',
  problems: 'Problems',
  multipleChoice: 'Multiple choice',
  practical: 'Practical',
  oral: 'Oral',
  other: 'Other',
};

const ASSUMED_DURATION_MINUTES = 180;
const NOON = { hours: 12, minutes: 0 };

export interface ExamTime {
  startsAt: Date;
  /** True when only the day is known. `startsAt` is then noon, which keeps its day in nearby zones. */
  isAllDay: boolean;
  /** Null or absent if the exam's length is unknown. */
  durationMinutes?: number | null;
}

export interface Exam extends ExamTime {
  id: string;
  module: Module;
  /** Distinguishes the exams of one module: "Paper 2". */
  name: string | null;
  isCancelled: boolean;
  format: ExamFormat;
  location: string | null;
}

/** The fields that a student edits. */
export interface ExamInput extends Omit<Exam, 'id' | 'module' | 'name' | 'isCancelled'> {
  moduleId: string;
  name?: string | null;
}

export const MAX_EXAM_NAME_LENGTH = 60;

interface NamedExam {
  module: Pick<Module, 'title'>;
  name: string | null;
}

/** Returns "Statistics: Paper 2", or "Statistics exam" if `name` is null. */
export function formatExamTitle({ module, name }: NamedExam): string {
  return name ? `${module.title}: ${name}` : `${module.title} exam`;
}

/** For a list of exams only: returns "Statistics: Paper 2", or "Statistics" if `name` is null. */
export function formatExamListTitle(exam: NamedExam): string {
  return exam.name ? formatExamTitle(exam) : exam.module.title;
}

/** A null `time` gives an all-day exam. */
export function createExamTime(day: Date, time: TimeOfDay | null): ExamTime {
  return { startsAt: set(startOfDay(day), time ?? NOON), isAllDay: time === null };
}

export function getExamEnd({ startsAt, isAllDay, durationMinutes }: ExamTime): Date {
  if (isAllDay) return endOfDay(startsAt);
  return addMinutes(startsAt, durationMinutes ?? ASSUMED_DURATION_MINUTES);
}

export function isExamOver(time: ExamTime, now: Date): boolean {
  return now > getExamEnd(time);
}

export function countDaysToExam({ startsAt }: ExamTime, now: Date): number {
  return Math.max(0, differenceInCalendarDays(startsAt, now));
}

/** Returns "Today", "Tomorrow" or "12 days". */
export function formatDaysToExam(exam: ExamTime, now: Date): string {
  const dayCount = countDaysToExam(exam, now);
  return ['Today', 'Tomorrow'][dayCount] ?? formatCount(dayCount, 'day');
}

/** Returns "Cancelled", "Finished", or null for an exam that is still to come. */
export function getExamEndLabel(exam: Exam, now: Date): string | null {
  if (exam.isCancelled) return 'Cancelled';
  return isExamOver(exam, now) ? 'Finished' : null;
}

/** Returns the format's name for a caption, or null for `other`. */
export function getFormatCaption(format: ExamFormat): string | null {
  return format === 'other' ? null : EXAM_FORMAT_LABELS[format];
}

export function toDeadline({ startsAt, isAllDay }: ExamTime): Deadline {
  return { dueDate: toCalendarDate(startsAt), dueAt: isAllDay ? null : startsAt };
}

/** Returns "Mon 15 Feb, 09:30", without the time if it is unknown. */
export function formatExamTime(time: ExamTime, now: Date, formatter: DateFormatter): string {
  return formatFullDeadline(toDeadline(time), now, formatter) ?? '';
}
