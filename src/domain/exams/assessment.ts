import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { findExamName } from './compareTitles';
import { createExamTime, type ExamFormat, type ExamTime } from './exam';
import { parseCalendarDate, toCalendarDate } from '../calendar/calendarDate';
import type { ModuleName } from '../modules/moduleInput';
import { foldText } from '../text/normalizeText';
import type { DeviceCalendar } from '../timetable/calendarEvent';
import type {
  DetectedAssessment,
  LearningPlatform,
  ModuleIdentity,
} from '../timetable/detectedTimetable';
import { RESIT_WORDS } from '../timetable/vocabulary/eventKinds';
import { splitWords } from '../timetable/vocabulary/Vocabulary';
import type { TodoType } from '../todos/todo';

export const ASSESSMENT_KINDS = ['exam', 'deadline'] as const;
export type AssessmentKind = (typeof ASSESSMENT_KINDS)[number];

/** The connected calendars. */
export const TIMETABLE_SOURCE_ID = 'timetable';
/** The last teaching timetable that was imported from a file. */
export const TIMETABLE_FILE_SOURCE_ID = 'timetableFile';
/** Shared by all exam timetable files, because a new download often has a new name. */
export const EXAM_FILE_SOURCE_ID = 'examFile';

const MAX_NEW_MODULE_TITLE_LENGTH = 120;

/** Each matches a word of an event title, such as "viva" in "LAW204 viva". */
const FORMAT_PATTERNS: [ExamFormat, RegExp][] = [
  ['multipleChoice', /\b(mcqs?|multiple.choice|qcm)\b/],
  ['oral', /\b(oral|viva|speaking)\b/],
  ['practical', /\b(practical|osces?|ospe|lab)\b/],
  ['essay', /\bessay\b/],
];

export interface Booking {
  /** An ISO instant, or `YYYY-MM-DD` for an all-day event. Neither changes with the time zone. */
  start: string;
  location: string | null;
}

/** An exam sitting or a hand-in deadline, as one source publishes it. */
export interface Assessment extends Booking {
  kind: AssessmentKind;
  eventId: string;
  title: string;
  module: ModuleIdentity | null;
  /** Null for a deadline, and for an exam that has no end time. */
  durationMinutes: number | null;
  /** A learning platform's page and description. A record holds neither. */
  url?: string | null;
  details?: string;
}

/** The result of reading one source once. */
export interface AssessmentFeed {
  sourceId: string;
  /** Set when the source is a device calendar that the student chose for exams or deadlines. */
  calendar?: DeviceCalendar;
  platform?: LearningPlatform;
  assessments: Assessment[];
  /** The source's cancelled events of any kind. Only `eventId`, `title` and `start` are meaningful. */
  cancellations: Assessment[];
}

/** What a source last published for an assessment that the student has reviewed. */
export interface AssessmentRecord extends Assessment {
  id: string;
  sourceId: string;
  /** The exam or to-do, which may since have been deleted. Null if the student declined it. */
  targetId: string | null;
  /** The target's booking before a sync moved it, until the student dismisses the notice. */
  previousBooking: Booking | null;
  isCancelled: boolean;
  /** What else a sync did to the target, until the student dismisses the notice. */
  notice: 'added' | 'cancelled' | null;
}

/** An exam or a to-do that is not deleted. */
export interface AssessmentTarget extends Booking {
  id: string;
  kind: AssessmentKind;
  title: string;
  moduleId: string | null;
  isCancelled: boolean;
  isCompleted: boolean;
  /** Null for an exam. */
  todoType: TodoType | null;
}

export function serializeStart({ startsAt, isAllDay }: ExamTime): string {
  return isAllDay ? toCalendarDate(startsAt) : startsAt.toISOString();
}

export function parseStart(start: string): ExamTime {
  if (start.includes('T')) return { startsAt: new Date(start), isAllDay: false };
  return createExamTime(parseCalendarDate(start), null);
}

function getDurationMinutes({ startsAt, endsAt, isAllDay }: DetectedAssessment): number | null {
  const durationMinutes = differenceInMinutes(endsAt, startsAt);
  return !isAllDay && durationMinutes > 0 ? durationMinutes : null;
}

export function toAssessments(
  kind: AssessmentKind,
  detected: readonly DetectedAssessment[],
): Assessment[] {
  return detected.map((event) => ({
    kind,
    eventId: event.eventId,
    title: event.title,
    module: event.module,
    start: serializeStart(event),
    // A to-do has no duration or location.
    durationMinutes: kind === 'exam' ? getDurationMinutes(event) : null,
    location: kind === 'exam' ? event.location : null,
  }));
}

export function getCalendarSourceId({
  sourceName,
  title,
}: Pick<DeviceCalendar, 'sourceName' | 'title'>): string {
  return JSON.stringify([sourceName, title]);
}

/** Equal for assessments that name the same module, or that name none and have the same title. */
export function getSubjectKey({ module, title }: Assessment): string {
  return module?.matchKey ?? title;
}

/** Omits the module's own title, so that an exam in "Oral Biology" is not an oral. */
function getDescriptiveText({ title, module }: Assessment): string {
  return foldText(title).replace(foldText(module?.title ?? ''), '');
}

export function inferExamFormat(assessment: Assessment): ExamFormat {
  const text = getDescriptiveText(assessment);
  return FORMAT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}

/** Ignores `moduleTitle`, so that an exam in "Final Year Project" is not named "Final". */
export function inferExamName({ title }: Assessment, moduleTitle: string): string | null {
  return findExamName(foldText(title).replace(foldText(moduleTitle), ''));
}

export function getNewModuleName({ module, title }: Assessment): ModuleName {
  return {
    code: module?.code ?? null,
    title: (module?.title ?? title).slice(0, MAX_NEW_MODULE_TITLE_LENGTH) || 'Exam',
  };
}

export function isResit(assessment: Assessment): boolean {
  return (
    assessment.kind === 'exam' && RESIT_WORDS.hasMatch(splitWords(getDescriptiveText(assessment)))
  );
}
