import { sum } from 'd3-array';

import { foldText } from '../text/normalizeText';
import type { DeviceCalendar } from '../timetable/calendarEvent';
import type { DetectedModule } from '../timetable/detectedTimetable';
import { isAcademicClassType } from '../timetable/vocabulary/classTypes';

/** "My Timetable", "Stundenplan", "ab12@student.example.ac.uk" */
const TIMETABLE_NAME_PATTERN =
  /timetable|timeedit|\bclass|\bcourse|\blecture|\buni\b|universit|stundenplan|rooster|schema|skema|\.ac\.|\.edu\b/;

const MODULE_SCORE = 2;
const LOCATION_SCORE = 2;
const CLASS_TYPE_SCORE = 6;
const CODE_SCORE = 6;
const TIMETABLE_NAME_SCORE = 10;
const SUBSCRIPTION_SCORE = 1;

export interface CalendarCandidate {
  calendar: DeviceCalendar;
  moduleCount: number;
  classCount: number;
  score: number;
}

/** A series counts once, so that a daily reminder cannot outweigh weekly classes. */
function scoreModule({ code, classes }: DetectedModule): number {
  return sum([
    MODULE_SCORE,
    code ? CODE_SCORE : 0,
    classes.some(({ classType }) => isAcademicClassType(classType)) ? CLASS_TYPE_SCORE : 0,
    classes.some(({ location }) => location) ? LOCATION_SCORE : 0,
  ]);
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
    ...modules.map(scoreModule),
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
