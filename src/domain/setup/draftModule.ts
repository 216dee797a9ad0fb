import type { CalendarDate } from '../calendar/calendarDate';
import { parseCalendarDate } from '../calendar/calendarDate';
import type { Module } from '../modules/module';
import { getNextModuleColor } from '../modules/moduleInput';
import type { DetectedClass, DetectedModule } from '../timetable/detectedTimetable';

/** A module that awaits the student's confirmation. Its id is provisional. */
export interface DraftModule extends Module {
  /** Null for a module that the student typed. */
  matchKey: string | null;
  isSelected: boolean;
  classes: DetectedClass[];
}

/** Selects the likely modules that have a class on or after `sinceDate`, and lists them first. */
export function createDraftModules(
  detectedModules: readonly DetectedModule[],
  sinceDate: CalendarDate,
  existingModules: readonly Module[] = [],
): DraftModule[] {
  const since = parseCalendarDate(sinceDate);
  const candidates = detectedModules
    .map(({ isLikelyModule, ...module }) => ({
      ...module,
      id: module.matchKey,
      isSelected: isLikelyModule && module.classes.some(({ startsAt }) => startsAt >= since),
    }))
    .sort((first, second) => Number(second.isSelected) - Number(first.isSelected));

  const draftModules: DraftModule[] = [];
  for (const candidate of candidates) {
    draftModules.push({
      ...candidate,
      color: getNextModuleColor([...existingModules, ...draftModules]),
    });
  }
  return draftModules;
}

export function listSelectedClasses(modules: readonly DraftModule[]): DetectedClass[] {
  return modules.filter(({ isSelected }) => isSelected).flatMap(({ classes }) => classes);
}
