import { sum } from 'd3-array';

import { foldText } from '../text/normalizeText';
import type { DeviceCalendar } from '../timetable/calendarEvent';
import type { DetectedModule } from '../timetable/detectedTimetable';

/** "My Timetable", "Stundenplan", "ab12@student.example.ac.uk" */
const TIMETABLE_NAME_PATTERN =
  /timetable|timeedit|\bclass|\bcourse|\blecture|\buni\b|universit|stundenplan|rooster|schema|skema|\.ac\.|\.edu\b/;

const CODED_CLASS_SCORE = 3;
const TIMETABLE_NAME_SCORE = 50;
const SUBSCRIPTION_SCORE = 1;

export interface CalendarCandidate {
  calendar: DeviceCalendar;
  moduleCount: number;
  classCount: number;
  score: number;
}

export function scoreCalendar(
  calendar: DeviceCalendar,
  detectedModules: readonly DetectedModule[],
): CalendarCandidate {
  const modules = detectedModules.filter(({ isLikelyModule }) => isLikelyModule);
  const hasTimetableName = TIMETABLE_NAME_PATTERN.test(
    foldText(`${calendar.title} ${calendar.sourceName}`),
  );
  const score = sum([
    ...modules.map(({ code, classes }) => classes.length * (code ? CODED_CLASS_SCORE : 1)),
    hasTimetableName ? TIMETABLE_NAME_SCORE : 0,
    calendar.isSubscribed && modules.length > 0 ? SUBSCRIPTION_SCORE : 0,
  ]);
  const classCount = sum(modules.map(({ classes }) => classes.length));
  return { calendar, moduleCount: modules.length, classCount, score };
}

/** Sorts the likely timetable first. A calendar with classes precedes any without. */
export function rankCalendars(candidates: readonly CalendarCandidate[]): CalendarCandidate[] {
  return [...candidates].sort(
    (first, second) =>
      Number(second.classCount > 0) - Number(first.classCount > 0) || second.score - first.score,
  );
}
