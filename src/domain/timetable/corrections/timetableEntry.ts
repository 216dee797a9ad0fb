import { addHours } from 'date-fns/addHours';

import type { DetectedAssessment, DetectedClass, DetectedTimetable } from '../detectedTimetable';

export const EVENT_ROLES = ['class', 'exam', 'deadline', 'ignored'] as const;
export type EventRole = (typeof EVENT_ROLES)[number];

/** One event of a detected timetable, in a shape that suits every role. */
export interface TimetableEntry extends DetectedAssessment {
  role: EventRole;
  classType: string | null;
}

export function listEntries(detected: DetectedTimetable): TimetableEntry[] {
  const toEntries = (role: EventRole, events: DetectedAssessment[]): TimetableEntry[] =>
    events.map((event) => ({ ...event, role, classType: null }));
  const classEntries = detected.modules.flatMap(({ matchKey, code, title, classes }) =>
    classes.map((detectedClass): TimetableEntry => ({
      ...detectedClass,
      role: 'class',
      eventId: `${matchKey}\n${detectedClass.title}`,
      title: detectedClass.title ?? '',
      module: { matchKey, code, title },
      isAllDay: false,
    })),
  );
  return [
    ...classEntries,
    ...toEntries('exam', detected.exams),
    ...toEntries('deadline', detected.deadlines),
    ...toEntries('ignored', detected.ignoredEvents),
  ];
}

/** An `entry` without a duration becomes a class of one hour. */
export function toDetectedClass(entry: TimetableEntry): DetectedClass {
  const { title, classType, location, startsAt } = entry;
  const endsAt = entry.endsAt > startsAt ? entry.endsAt : addHours(startsAt, 1);
  return { title: title || null, classType, location, startsAt, endsAt };
}

export function listRoleEvents(
  entries: readonly TimetableEntry[],
  role: EventRole,
): DetectedAssessment[] {
  return entries
    .filter((entry) => entry.role === role)
    .map(({ eventId, title, module, location, startsAt, endsAt, isAllDay }) => ({
      eventId,
      title,
      module,
      location,
      startsAt,
      endsAt,
      isAllDay,
    }));
}
