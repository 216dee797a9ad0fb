import { groupByKey } from '../collections';
import { collapseWhitespace, foldText } from '../text/normalizeText';
import type { CalendarEvent } from './calendarEvent';
import type { DetectedAssessment, DetectedTimetable, ModuleIdentity } from './detectedTimetable';
import { detectTerms } from './detectTerms';

/** "ECON2061", "MATH 231" */
const CODE_PATTERN = /\b[A-Z]{2,5} ?\d{3,5}[A-Z]?\b/;
const CLASS_TYPE_PATTERN = /\b(Lecture|Seminar|Lab|Tutorial|Workshop|Practical)\b/;
const EXAM_PATTERN = /\bexam\b/i;
const DEADLINE_PATTERN = /\b(due|deadline)\b/i;

function identifyModule(event: CalendarEvent): ModuleIdentity {
  const code = CODE_PATTERN.exec(event.title)?.[0] ?? null;
  const name = collapseWhitespace(
    event.title.replace(CODE_PATTERN, '').replace(CLASS_TYPE_PATTERN, ''),
  );
  return { matchKey: foldText(code ?? name), code, title: name || (code ?? event.title) };
}

function toAssessment(event: CalendarEvent): DetectedAssessment {
  const { id, title, startsAt, endsAt, isAllDay } = event;
  return {
    eventId: id,
    title,
    module: identifyModule(event),
    location: event.location || null,
    startsAt,
    endsAt,
    isAllDay,
  };
}

export function detectTimetable(events: readonly CalendarEvent[]): DetectedTimetable {
  const classEvents = events.filter(
    ({ title, isAllDay }) =>
      !isAllDay && !EXAM_PATTERN.test(title) && !DEADLINE_PATTERN.test(title),
  );
  const modules = [
    ...groupByKey(classEvents, (event) => identifyModule(event).matchKey).values(),
  ].map((group) => ({
    ...identifyModule(group[0]),
    isLikelyModule: CODE_PATTERN.test(group[0].title),
    classes: group.map((event) => ({
      classType: CLASS_TYPE_PATTERN.exec(event.title)?.[0] ?? null,
      location: event.location || null,
      startsAt: event.startsAt,
      endsAt: event.endsAt,
    })),
  }));
  return {
    modules,
    terms: detectTerms(
      modules.filter((module) => module.isLikelyModule).flatMap((module) => module.classes),
    ),
    exams: events.filter(({ title }) => EXAM_PATTERN.test(title)).map(toAssessment),
    deadlines: events.filter(({ title }) => DEADLINE_PATTERN.test(title)).map(toAssessment),
  };
}

/** Reads `events` that the student has declared to be an exam timetable. */
export function detectExamTimetable(events: readonly CalendarEvent[]): DetectedAssessment[] {
  return events.filter((event) => !event.isAllDay).map(toAssessment);
}
