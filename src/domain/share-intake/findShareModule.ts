import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { ModuleClass } from '../modules/moduleClass';
import { isClassInProgress } from '../schedule/classSchedule';

const MAX_DISTANCE_MS = hoursToMilliseconds(2);

function listNearestClasses(classes: readonly ModuleClass[], time: Date): ModuleClass[] {
  const getDistance = ({ startsAt, endsAt }: ModuleClass): number =>
    Math.max(startsAt.getTime() - time.getTime(), time.getTime() - endsAt.getTime());
  const nearestDistance = Math.min(MAX_DISTANCE_MS, ...classes.map(getDistance));
  return classes.filter((candidate) => getDistance(candidate) === nearestDistance);
}

/**
 * Returns the module of the class in progress at `time`, else of the class that starts or ends
 * nearest to it within two hours. Returns null if there is none or if modules tie.
 */
export function findShareModuleId(classes: readonly ModuleClass[], time: Date): string | null {
  const currentClasses = classes.filter((candidate) => isClassInProgress(candidate, time));
  const candidates = currentClasses.length > 0 ? currentClasses : listNearestClasses(classes, time);
  const [moduleId = null, ...otherModuleIds] = new Set(
    candidates.map((candidate) => candidate.moduleId),
  );
  return otherModuleIds.length === 0 ? moduleId : null;
}
