import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';

/** Wednesdays from 09:00 to 10:00. */
export function buildClassPattern(overrides = {}) {
  return {
    classType: 'Lecture',
    location: 'LT 1',
    startMinute: 540,
    endMinute: 600,
    weekdays: [3],
    recurrence: { kind: 'everyWeek' },
    ...overrides,
  };
}

/** `start` is a local date and time, and also the id. */
export function buildClass(start, { durationMinutes = 60, ...overrides } = {}) {
  const startsAt = parseISO(start);
  return {
    id: start,
    moduleId: 'economics',
    title: null,
    classType: 'Lecture',
    location: null,
    startsAt,
    endsAt: addMinutes(startsAt, durationMinutes),
    ...overrides,
  };
}
