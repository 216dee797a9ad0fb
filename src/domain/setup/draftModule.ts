import { MODULE_COLORS } from '../appearance/appearance';
import { type CalendarDate, parseCalendarDate } from '../calendar/calendarDate';
import type { TermClass } from '../calendar/observeTermDates';
import type { Module } from '../modules/module';
import { getNextModuleColor } from '../modules/moduleInput';
import { formatCount } from '../text/formatText';
import type { DetectedClass, DetectedModule } from '../timetable/detectedTimetable';
import { getWeekIndex } from '../timetable/weekIndex';

const MIN_WEEKLY_WEEK_COUNT = 3;

/** A module that awaits the student's confirmation. Its id is provisional. */
export interface DraftModule extends Module {
  /** Null for a module that the student typed. */
  matchKey: string | null;
  /** Whether it started selected. Only then does leaving it unselected decline it for good. */
  isSuggested: boolean;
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
    .map(({ isLikelyModule, ...module }) => {
      const isSuggested =
        isLikelyModule && module.classes.some(({ startsAt }) => startsAt >= since);
      return { ...module, id: module.matchKey, isSuggested, isSelected: isSuggested };
    })
    .sort((first, second) => Number(second.isSelected) - Number(first.isSelected));

  const draftModules: DraftModule[] = [];
  for (const candidate of candidates) {
    // A calendar can have thousands of groups, and the latest ones decide the next color.
    const latestModules = draftModules.slice(1 - MODULE_COLORS.length);
    draftModules.push({
      ...candidate,
      color: getNextModuleColor([...existingModules, ...latestModules]),
    });
  }
  return draftModules;
}

export function createTypedModule(module: Module): DraftModule {
  return { ...module, matchKey: null, isSuggested: false, isSelected: true, classes: [] };
}

export function listDraftClasses(modules: readonly DraftModule[]): TermClass[] {
  return modules.flatMap(({ id, isSelected, classes }) =>
    classes.map((draftClass) => ({ ...draftClass, matchKey: id, isUnselected: !isSelected })),
  );
}

/** Returns "3 classes a week" if most weeks with classes are consecutive, otherwise the total. */
export function formatClassFrequency(classes: readonly DetectedClass[]): string {
  const weekIndexes = new Set(classes.map(({ startsAt }) => getWeekIndex(startsAt)));
  const consecutiveCount = [...weekIndexes].filter((index) => weekIndexes.has(index - 1)).length;
  const isWeekly =
    weekIndexes.size >= MIN_WEEKLY_WEEK_COUNT && consecutiveCount > weekIndexes.size / 2;
  if (!isWeekly) return formatCount(classes.length, 'class', 'classes');
  return `${formatCount(Math.round(classes.length / weekIndexes.size), 'class', 'classes')} a week`;
}
