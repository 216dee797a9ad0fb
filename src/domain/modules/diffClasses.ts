import { sort } from 'd3-array';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { getCalendarReadRange } from '../calendar/getCalendarReadRange';
import { groupByKey } from '../collections';
import { getSlotKey, type CachedClass, type ClassSource, type ModuleClass } from './moduleClass';

export type IncomingClass = Omit<ModuleClass, 'id'>;

interface DiffOptions {
  source: ClassSource;
  /** `false` if a connected calendar was unavailable, so an absent module does not imply a removal. */
  isComplete: boolean;
  now: Date;
}

type ClassSlot = Pick<ModuleClass, 'moduleId' | 'startsAt'>;
type ClassPredicate = (cachedClass: CachedClass) => boolean;

function getSeriesKey({ moduleId, classType }: IncomingClass): string {
  return `${moduleId}\n${classType}`;
}

function getContentKey(moduleClass: IncomingClass): string {
  const { endsAt, classType, location, title } = moduleClass;
  return `${getSlotKey(moduleClass)}\n${endsAt.getTime()}\n${classType}\n${location}\n${title}`;
}

/**
 * A feed is authoritative for every class that has not ended. Many feeds omit past events, so an
 * ended class counts only if its series still starts earlier, or at a new time in the same week.
 */
function createFeedScope(
  cached: readonly CachedClass[],
  incoming: readonly IncomingClass[],
  options: DiffOptions,
): ClassPredicate {
  const moduleIds = new Set(incoming.map(({ moduleId }) => moduleId));
  const slotKeys = new Set(incoming.map(getSlotKey));
  const cachedSlotKeys = new Set(cached.map(getSlotKey));
  const sortedClasses = sort(incoming, ({ startsAt }) => startsAt.getTime());
  const seriesStarts = new Map(
    [...groupByKey(sortedClasses, getSeriesKey)].map(([seriesKey, [firstClass]]) => [
      seriesKey,
      cachedSlotKeys.has(getSlotKey(firstClass))
        ? firstClass.startsAt
        : startOfISOWeek(firstClass.startsAt),
    ]),
  );
  const readRangeEnd = getCalendarReadRange(options.now).end;
  return (cachedClass) => {
    if (slotKeys.has(getSlotKey(cachedClass))) return true;
    // A clock that is set back leaves cached classes beyond the range that was read.
    if (cachedClass.startsAt >= readRangeEnd) return false;
    const seriesStart = seriesStarts.get(getSeriesKey(cachedClass));
    if (cachedClass.endsAt <= options.now) {
      return seriesStart !== undefined && cachedClass.startsAt >= seriesStart;
    }
    if (seriesStart) return true;
    return (
      options.isComplete &&
      (cachedClass.source === 'calendar' || moduleIds.has(cachedClass.moduleId))
    );
  };
}

/** A file covers only its own modules and weeks: students import one per semester or per module. */
export function createFileScope(incoming: readonly ClassSlot[]): (slot: ClassSlot) => boolean {
  const moduleIds = new Set(incoming.map(({ moduleId }) => moduleId));
  const startTimes = incoming.map(({ startsAt }) => startsAt);
  const start = startOfISOWeek(min(startTimes));
  const end = endOfISOWeek(max(startTimes));
  return ({ moduleId, startsAt }) =>
    moduleIds.has(moduleId) && start <= startsAt && startsAt <= end;
}

/** Returns the writes that bring `cached` up to date. Empty `incoming` removes nothing. */
export function diffClasses(
  cached: readonly CachedClass[],
  incoming: readonly IncomingClass[],
  options: DiffOptions,
): { addedClasses: IncomingClass[]; removedIds: string[] } {
  if (incoming.length === 0) return { addedClasses: [], removedIds: [] };
  const unmatchedClasses = new Map(
    incoming.map((moduleClass) => [getContentKey(moduleClass), moduleClass]),
  );
  const changedClasses = cached.filter(
    (cachedClass) => !unmatchedClasses.delete(getContentKey(cachedClass)),
  );
  const addedClasses = [...unmatchedClasses.values()];
  // Most syncs change nothing, and the scope costs more than the comparison.
  if (changedClasses.length === 0) return { addedClasses, removedIds: [] };

  const isInScope =
    options.source === 'file'
      ? createFileScope(incoming)
      : createFeedScope(cached, incoming, options);
  return { addedClasses, removedIds: changedClasses.filter(isInScope).map(({ id }) => id) };
}
