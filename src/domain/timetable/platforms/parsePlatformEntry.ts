import { millisecondsInMinute } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';

import { type EntryRole, parseBrightspaceWording, parseMoodleWording } from './platformWording';
import { collapseWhitespace } from '../../text/normalizeText';
import { type CalendarEvent, LONGEST_DAY_MS } from '../calendarEvent';
import type { LearningPlatform } from '../detectedTimetable';
import { COURSEWORK_WORDS, KIND_KEYWORDS } from '../vocabulary/eventKinds';
import { createWordList, splitWords } from '../vocabulary/Vocabulary';

export interface PlatformEntry {
  event: CalendarEvent;
  platform: LearningPlatform;
  /** True if an id or a URL identifies the platform. Otherwise only the event's shape suggests it. */
  isCertain: boolean;
  /** Null for a class, a meeting or a notice. */
  role: EntryRole | null;
  title: string;
  course: string | null;
  /** Set where it outlasts `event.id`. */
  itemId?: string;
  url?: string;
}

/** "event-assignment-12", "event-assignment-override-7" or "event-calendar-event-3" */
const CANVAS_ID_PATTERN = /^event-(?:((?:sub.)?assignment)(.override)?|calendar.event)-/;
/** "Essay [LAW204 Contract Law]". The course may hold one level of brackets. */
const CANVAS_COURSE_PATTERN = / \[((?:[^[\]]|\[[^[\]]*\])+)\]$/;
/** " (2 students)" or " (Section 1 (Fall))" */
const CANVAS_OVERRIDE_PATTERN = / \((?:[^()]|\([^()]*\))+\)$/;
/** "https://canvas.example.edu/calendar?include_contexts=course_5&month=02#assignment_12" */
const CANVAS_URL_PATTERN =
  /^(https:\/\/[^/]+)\/calendar\?include_contexts=course_(\d+)[^#]*#assignment_(\d+)$/;
/** "https://learn.example.edu/d2l/lms/quizzing/quizzing.d2l?ou=1" */
const BRIGHTSPACE_URL_PATTERN = /https:\/\/[^\s/]+\/d2l\/\S+/;
const BRIGHTSPACE_CALENDAR_PATH = '/d2l/le/calendar/';
/** "123@moodle.example.edu" or "123@example.edu/moodle" */
const MOODLE_ID_PATTERN = /^(\d+)@([\w-]+\.[\w./:-]+)$/;
/** The line that the `.ics` reader adds to the notes for CATEGORIES. */
export const CATEGORIES_LINE_PATTERN = /^Categories: (.+)$/m;

export const MEETING_WORDS = createWordList(`office hour, office hours, student hours, drop-in
  help session, help desk, tutoring, attendance, sprechstunde, anwesenheit, asistencia, présence`);

function hasZeroDuration({ startsAt, endsAt, isAllDay }: CalendarEvent): boolean {
  return !isAllDay && endsAt.getTime() - startsAt.getTime() <= millisecondsInMinute;
}

/** Every platform writes a deadline as an instant or as a single date. */
export function hasDeadlineShape(event: CalendarEvent): boolean {
  const durationMs = event.endsAt.getTime() - event.startsAt.getTime();
  return event.isAllDay ? durationMs <= LONGEST_DAY_MS : hasZeroDuration(event);
}

/** For an entry that a teacher typed. An instant needs no keyword, but a date alone does. */
function inferRole(event: CalendarEvent, title: string): EntryRole | null {
  if (!hasDeadlineShape(event)) return null;
  if (parseMoodleWording(title)?.role === 'opening') return 'opening';
  const words = splitWords(title);
  const keywords = KIND_KEYWORDS.findMatches(words).map(({ value }) => value);
  if (keywords.includes('deadline') || COURSEWORK_WORDS.hasMatch(words)) return 'due';
  const isNotice = keywords.some((keyword) => keyword !== 'exam') || MEETING_WORDS.hasMatch(words);
  return hasZeroDuration(event) && !isNotice ? 'due' : null;
}

function parseCanvasEntry(event: CalendarEvent, text: string): PlatformEntry | null {
  const [id, assignmentTag, overrideTag] = CANVAS_ID_PATTERN.exec(event.id) ?? [];
  const [url, origin, courseId, assignmentId] = CANVAS_URL_PATTERN.exec(event.url ?? '') ?? [];
  const course = CANVAS_COURSE_PATTERN.exec(text)?.[1]?.trim() ?? null;
  const isCertain = Boolean(id ?? url);
  if (!isCertain && !(course && hasDeadlineShape(event))) return null;

  const name = text.replace(CANVAS_COURSE_PATTERN, '');
  const title = overrideTag ? name.replace(CANVAS_OVERRIDE_PATTERN, '') : name;
  return {
    event,
    platform: 'canvas',
    isCertain,
    role: id && !assignmentTag ? inferRole(event, title) : 'due',
    title,
    course,
    itemId: url && `event-assignment-${assignmentId}`,
    url: url && `${origin}/courses/${courseId}/assignments/${assignmentId}`,
  };
}

function parseBlackboardEntry(event: CalendarEvent, title: string): PlatformEntry | null {
  if (!event.id.includes('_blackboard.')) return null;
  const role = event.id.includes('GradableItem') ? 'due' : inferRole(event, title);
  return { event, platform: 'blackboard', isCertain: true, role, title, course: null };
}

function parseBrightspaceEntry(event: CalendarEvent, title: string): PlatformEntry | null {
  const isCertain = event.notes.includes(BRIGHTSPACE_CALENDAR_PATH);
  const course = collapseWhitespace(event.location) || null;
  const wording = hasDeadlineShape(event) ? parseBrightspaceWording(title) : null;
  if (!isCertain && !(wording && course)) return null;
  return {
    ...(wording ?? { role: inferRole(event, title), title }),
    event,
    platform: 'brightspace',
    isCertain,
    course,
    url: BRIGHTSPACE_URL_PATTERN.exec(event.notes)?.[0],
  };
}

function parseMoodleEntry(event: CalendarEvent, title: string): PlatformEntry | null {
  const [id, eventNumber, site] = MOODLE_ID_PATTERN.exec(event.id) ?? [];
  const wording = hasZeroDuration(event) ? parseMoodleWording(title) : null;
  if (!id && !wording) return null;
  const course = CATEGORIES_LINE_PATTERN.exec(event.notes)?.[1]?.trim() ?? null;
  if (!wording && !course) return null;
  return {
    ...(wording ?? { role: inferRole(event, title), title }),
    event,
    platform: 'moodle',
    isCertain: Boolean(id && wording),
    course,
    url:
      id &&
      `https://${site}/calendar/view.php?view=day&time=${getUnixTime(event.startsAt)}#event_${eventNumber}`,
  };
}

const ENTRY_PARSERS = [
  parseBlackboardEntry,
  parseCanvasEntry,
  parseBrightspaceEntry,
  parseMoodleEntry,
];

/** Returns null if `event` resembles no platform's entries. */
export function parsePlatformEntry(event: CalendarEvent): PlatformEntry | null {
  const title = collapseWhitespace(event.title);
  const entries = ENTRY_PARSERS.flatMap((parseEntry) => parseEntry(event, title) ?? []);
  return entries.find(({ isCertain }) => isCertain) ?? entries[0] ?? null;
}

/** For a calendar that the student declared to hold deadlines, and whose platform is unknown. */
export function parseGenericEntry(event: CalendarEvent): PlatformEntry {
  const title = collapseWhitespace(event.title);
  return {
    event,
    platform: 'other',
    isCertain: false,
    role: inferRole(event, title),
    title,
    course: null,
  };
}
