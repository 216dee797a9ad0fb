import { addWeeks } from 'date-fns/addWeeks';

import { getCalendarProfile } from '@/database/calendarProfiles';
import { listClassesBetween } from '@/database/classes';
import type { QueryExecutor } from '@/database/Database';
import { listTerms } from '@/database/terms';
import { listWeeks, upsertWeeks } from '@/database/weeks';
import { type CalendarDate, parseCalendarDate } from '@/domain/calendar/calendarDate';
import { findWeekContaining, type Week } from '@/domain/calendar/week';
import {
  alignWeekStartDate,
  countWeeksBetween,
  getWeekStartDate,
} from '@/domain/calendar/weekGrid';
import { MAX_WEEK_DISTANCE } from '@/domain/terms/editTerms';
import { type LabeledWeek, labelWeeks } from '@/domain/terms/labelWeeks';
import { UserFacingError } from '@/domain/UserFacingError';
import type { IdGenerator } from '@/services/IdGenerator';

function areWeeksEqual(first: LabeledWeek, second: LabeledWeek): boolean {
  return (
    first.startDate === second.startDate &&
    first.termId === second.termId &&
    first.isTeaching === second.isTeaching &&
    first.number === second.number &&
    first.label === second.label
  );
}

/**
 * Brings the week rows in line with the stored terms and profile, and adds rows up to each of
 * `coveredDates`. Rows keep their ids, none is deleted, and an unchanged row is not written.
 */
export async function reconcileWeeks(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  coveredDates: readonly CalendarDate[] = [],
): Promise<void> {
  const profile = await getCalendarProfile(transaction);
  const terms = await listTerms(transaction);
  const storedWeeks = new Map(
    (await listWeeks(transaction)).map((week) => [
      alignWeekStartDate(week.startDate, profile.numbering.firstWeekday),
      week,
    ]),
  );
  const changedWeeks = labelWeeks(terms, profile, [...storedWeeks.keys(), ...coveredDates]).flatMap(
    (week) => {
      const storedWeek = storedWeeks.get(week.startDate);
      if (storedWeek && areWeeksEqual(storedWeek, week)) return [];
      return { ...week, id: storedWeek?.id ?? idGenerator.createId() };
    },
  );
  await upsertWeeks(transaction, changedWeeks);
}

function validateWeekDistance(weeks: readonly Week[], date: CalendarDate): void {
  const nearestWeek = weeks.find(({ startDate }) => startDate > date) ?? weeks.at(-1);
  if (nearestWeek && Math.abs(countWeeksBetween(nearestWeek.startDate, date)) > MAX_WEEK_DISTANCE) {
    throw new UserFacingError(
      `date must be within ${MAX_WEEK_DISTANCE} weeks of ${nearestWeek.startDate}, received ${date}`,
      { userMessage: 'That date is more than ten years from your terms.' },
    );
  }
}

/** Returns the weeks as they would be if they covered `dates`, and stores none. */
export async function previewWeeksThrough(
  executor: QueryExecutor,
  dates: readonly CalendarDate[],
): Promise<Week[]> {
  const weeks = await listWeeks(executor);
  for (const date of dates) validateWeekDistance(weeks, date);
  return labelWeeks(await listTerms(executor), await getCalendarProfile(executor), dates).map(
    (week) =>
      findWeekContaining(weeks, week.startDate) ?? { ...week, id: week.startDate, termName: null },
  );
}

/** Creates any weeks that are missing up to `date`, earlier or later, and returns all weeks. */
export async function ensureWeeksThrough(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  date: CalendarDate,
): Promise<Week[]> {
  const weeks = await listWeeks(transaction);
  if (findWeekContaining(weeks, date)) return weeks;

  validateWeekDistance(weeks, date);
  await reconcileWeeks(transaction, idGenerator, [date]);
  return listWeeks(transaction);
}

export async function getOrCreateWeekForDate(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  date: CalendarDate,
): Promise<Week> {
  const week = findWeekContaining(await ensureWeeksThrough(transaction, idGenerator, date), date);
  if (!week) throw new Error(`date must be a valid calendar date, received "${date}"`);
  return week;
}

/** Creates the week of `today` if it lies outside every term and has classes, so that the app opens on it. */
export async function ensureClassWeek(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  today: CalendarDate,
): Promise<void> {
  if (findWeekContaining(await listWeeks(transaction), today)) return;
  const { numbering } = await getCalendarProfile(transaction);
  const weekStart = parseCalendarDate(getWeekStartDate(today, numbering.firstWeekday));
  const classes = await listClassesBetween(transaction, weekStart, addWeeks(weekStart, 1));
  if (classes.length > 0) await reconcileWeeks(transaction, idGenerator, [today]);
}
