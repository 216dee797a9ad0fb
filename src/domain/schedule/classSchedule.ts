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
 * Returns the modules with no class or note in a week when others are taught. A course taught in
 * blocks, such as medicine, has classes in only a few of a term's modules each week.
 */
export function listInactiveModules<Item extends { id: string }>(
  modules: readonly Item[],
  { classes, notes }: Record<'classes' | 'notes', readonly { moduleId: string }[]>,
): Item[] {
  if (classes.length === 0) return [];
  const activeIds = new Set([...classes, ...notes].map(({ moduleId }) => moduleId));
  return modules.filter(({ id }) => !activeIds.has(id));
}
