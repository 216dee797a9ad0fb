import { parseISO } from 'date-fns/parseISO';

import { listModules } from '@/database/modules';
import { listWeeks } from '@/database/weeks';
import { findWeekContaining } from '@/domain/calendar/week';
import { applySelection, listChanges } from '@/domain/setup/timetableOffer';
import { findUniversity } from '@/domain/terms/calendarCatalog';
import { createCalendarProfile } from '@/domain/terms/calendarProfile';
import { completeSetup } from '@/use-cases/timetable/completeSetup';
import { createDraftFromCalendars } from '@/use-cases/timetable/readTimetable';
import { syncTimetable } from '@/use-cases/timetable/syncTimetable';

import { buildEventSeries } from './buildCalendarEvents';
import { createTestContext } from './createTestContext';

export const TIMETABLE_CALENDAR = { id: 'timetable', title: 'My Timetable' };

/** `start` is a local date and time. `skippedWeeks` are one-based. */
export function buildWeeklyEvents(title, start, weekCount, { skippedWeeks = [], ...fields } = {}) {
  const firstEvent = { title, location: 'Room 2', startsAt: parseISO(start), ...fields };
  return buildEventSeries(firstEvent, weekCount).filter(
    (_, index) => !skippedWeeks.includes(index + 1),
  );
}

export function buildTerm(startDate, weekCount, overrides = {}) {
  return {
    id: startDate,
    name: 'Autumn',
    startDate,
    weekCount,
    breakStartDates: [],
    firstWeekNumber: null,
    editScope: 'none',
    ...overrides,
  };
}

export function buildUniversityProfile(universityId) {
  return createCalendarProfile({ universityId, systemId: findUniversity(universityId).systemId });
}

export function buildSystemProfile(systemId, numbering = {}) {
  const profile = createCalendarProfile({ universityId: null, systemId });
  return { ...profile, numbering: { ...profile.numbering, ...numbering } };
}

/** Mondays from 5 October 2026. */
export function buildEconomicsEvents(weekCount = 10, options = {}) {
  return buildWeeklyEvents(
    'ECON201 Microeconomics Lecture',
    '2026-10-05T10:00',
    weekCount,
    options,
  );
}

/** Ten Thursdays from 8 October 2026. */
export function buildLawEvents() {
  return buildWeeklyEvents('LAW204 Contract Law Lecture', '2026-10-08T14:00', 10);
}

/** Returns a context on Wednesday of week 4 that was set up from a calendar with `events`. */
export async function createTimetableContext(
  events = [...buildEconomicsEvents(), ...buildLawEvents()],
) {
  const context = await createTestContext({ now: new Date(2026, 9, 28, 12) });
  const { calendar } = context.services;
  calendar.permissionStatus = 'granted';
  calendar.setCalendar(TIMETABLE_CALENDAR, events);
  await completeSetup(
    context,
    await createDraftFromCalendars(context, await calendar.listCalendars()),
  );
  return context;
}

/** Syncs, after replacing the calendar's events if `events` is given, and returns the sync state. */
export async function syncEvents(context, events) {
  if (events) context.services.calendar.setCalendar(TIMETABLE_CALENDAR, events);
  await syncTimetable(context);
  return context.timetableSync.store.getState();
}

export function selectAllChanges(changes, isSelected) {
  const entries = listChanges(changes).map(({ id }) => [id, isSelected]);
  return applySelection(changes, Object.fromEntries(entries));
}

export async function findModuleByCode({ database }, code) {
  return (await listModules(database)).find((module) => module.code === code);
}

export async function listModuleCodes({ database }) {
  return (await listModules(database)).map(({ code }) => code);
}

export async function getNoteKey(context, code, date = '2026-10-28') {
  const module = await findModuleByCode(context, code);
  return {
    moduleId: module.id,
    weekId: findWeekContaining(await listWeeks(context.database), date).id,
  };
}
