import { sort } from 'd3-array';

import { type EventCorrections, groupEntries, listCorrectedEntries } from './eventGroups';
import { listEntries, listRoleEvents, toDetectedClass } from './timetableEntry';
import { groupByKey } from '../../collections';
import type { DetectedModule, DetectedTimetable } from '../detectedTimetable';

/** Returns `detected` with each corrected group of events in its chosen role and module. */
export function applyCorrections(
  detected: DetectedTimetable,
  corrections: EventCorrections,
): DetectedTimetable {
  if (corrections.size === 0) return detected;
  const entries = sort(
    groupEntries(listEntries(detected), corrections).flatMap(listCorrectedEntries),
    ({ startsAt }) => startsAt.getTime(),
  );
  const detectedModules = new Map(detected.modules.map((module) => [module.matchKey, module]));
  const classesByModule = groupByKey(
    entries.filter(({ role }) => role === 'class'),
    ({ module }) => module?.matchKey,
  );
  const modules = [...classesByModule.values()].flatMap((classes): DetectedModule[] => {
    const [{ module }] = classes;
    if (!module) return [];
    const identity = detectedModules.get(module.matchKey) ?? { ...module, isLikelyModule: true };
    return [{ ...identity, classes: classes.map(toDetectedClass) }];
  });
  return {
    ...detected,
    modules: sort(modules, ({ isLikelyModule }) => Number(!isLikelyModule)),
    exams: listRoleEvents(entries, 'exam'),
    deadlines: listRoleEvents(entries, 'deadline'),
    ignoredEvents: listRoleEvents(entries, 'ignored'),
  };
}
