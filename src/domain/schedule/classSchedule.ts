import { areIntervalsOverlapping } from 'date-fns';

import type { ModuleClass } from '../modules/moduleClass';

export function isClassInProgress({ startsAt, endsAt }: ModuleClass, now: Date): boolean {
  return startsAt <= now && now < endsAt;
}

/** Returns the class in progress that started last, else the next. `classes` is in time order. */
export function findCurrentOrNextClass(
  classes: readonly ModuleClass[],
  now: Date,
): ModuleClass | undefined {
  return (
    classes.findLast((candidate) => isClassInProgress(candidate, now)) ??
    classes.find(({ startsAt }) => startsAt > now)
  );
}

export function hasOverlap(
  { id, startsAt, endsAt }: ModuleClass,
  classes: readonly ModuleClass[],
): boolean {
  return classes.some(
    (other) =>
      other.id !== id &&
      areIntervalsOverlapping(
        { start: startsAt, end: endsAt },
        { start: other.startsAt, end: other.endsAt },
      ),
  );
}
