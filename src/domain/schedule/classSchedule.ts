import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';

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

/** Ignores classes of the same module, which at the same time are sessions for different groups. */
export function hasOverlap(
  { moduleId, startsAt, endsAt }: ModuleClass,
  classes: readonly ModuleClass[],
): boolean {
  return classes.some(
    (other) =>
      other.moduleId !== moduleId &&
      areIntervalsOverlapping(
        { start: startsAt, end: endsAt },
        { start: other.startsAt, end: other.endsAt },
      ),
  );
}

/**
 * Moves the modules that have one of `weekClasses` to the front when they are at most half. A course
 * taught in blocks, such as medicine, has classes in only a few of a term's modules each week.
 */
export function prioritizeTaughtModules<Item extends { id: string }>(
  modules: Item[],
  weekClasses: readonly Pick<ModuleClass, 'moduleId'>[],
): Item[] {
  const taughtIds = new Set(weekClasses.map(({ moduleId }) => moduleId));
  if (taughtIds.size > modules.length / 2) return modules;
  return [
    ...modules.filter(({ id }) => taughtIds.has(id)),
    ...modules.filter(({ id }) => !taughtIds.has(id)),
  ];
}
