import type { LinkedNote } from './noteLink';
import { addCalendarDays } from '../calendar/calendarDate';
import { findWeekContaining, formatWeekTitle, type Week } from '../calendar/week';
import type { Module } from '../modules/module';
import { foldText } from '../text/normalizeText';

const MIDWEEK_OFFSET_DAYS = 3;
/** The separators of "ECON 201" and "econ-201". */
const SEPARATOR_PATTERN = /[\s_-]/g;

export interface LinkDestination {
  /** Null creates the sender's module, in the term of `week`. */
  module: Module | null;
  week: Week;
}

function isSameName(first: string | null, second: string | null): boolean {
  if (first === null || second === null) return false;
  return (
    foldText(first).replace(SEPARATOR_PATTERN, '') ===
    foldText(second).replace(SEPARATOR_PATTERN, '')
  );
}

/** Matches by code. Titles decide only if a code is absent: many modules are "Research Methods". */
export function findLinkedModule(
  { header }: LinkedNote,
  modules: readonly Module[],
): Module | undefined {
  const { code, title } = header.module;
  return (
    modules.find((module) => isSameName(module.code, code)) ??
    modules.find((module) => (!code || !module.code) && isSameName(module.title, title))
  );
}

/**
 * Matches the middle of the sender's week, because the recipient's weeks may start on another
 * weekday. A note from outside the recipient's calendar, such as last year's, matches by title.
 */
export function findLinkedWeek(
  { header, weekStartDate }: LinkedNote,
  weeks: readonly Week[],
): Week | undefined {
  return (
    findWeekContaining(weeks, addCalendarDays(weekStartDate, MIDWEEK_OFFSET_DAYS)) ??
    weeks.findLast((week) => formatWeekTitle(week) === header.weekTitle)
  );
}
