import { type CalendarDate, parseCalendarDate } from '../calendar/calendarDate';
import type { Module } from '../modules/module';
import { getNextModuleColor } from '../modules/moduleInput';
import type { TermClass } from '../terms/observeTermDates';
import { formatCount } from '../text/formatText';
import type { DetectedClass, DetectedModule } from '../timetable/detectedTimetable';
import { findMode } from '../timetable/statistics';
import { getWeekIndex } from '../timetable/weekIndex';

const MIN_WEEKLY_WEEK_COUNT = 3;
const MAX_WEEKLY_MODULE_COUNT = 25;
/** A personal calendar has thousands of one-off events, and each would be a row to review. */
const MAX_UNSUGGESTED_COUNT = 150;

/** A module that awaits the student's confirmation. Its id is provisional. */
export interface DraftModule extends Module {
  /** Null for a module that the student typed. */
  matchKey: string | null;
  /** Whether it started selected. Only then is leaving it unselected stored as a dismissal. */
  isSuggested: boolean;
  isSelected: boolean;
  classes: DetectedClass[];
}

function collectWeekIndexes(classes: readonly DetectedClass[]): Set<number> {
  return new Set(classes.map(({ startsAt }) => getWeekIndex(startsAt)));
}

/** Returns the `MAX_UNSUGGESTED_COUNT` groups that most resemble modules, in their given order. */
function limitUnsuggested(groups: readonly DetectedModule[]): DetectedModule[] {
  const rankedGroups = [...groups].sort(
    (first, second) =>
      Number(second.isLikelyModule) - Number(first.isLikelyModule) ||
      second.classes.length - first.classes.length,
  );
  const listedGroups = new Set(rankedGroups.slice(0, MAX_UNSUGGESTED_COUNT));
  return groups.filter((group) => listedGroups.has(group));
}

/** A whole department's timetable has more modules in one week than a student can take. */
function isDepartmentTimetable(modules: readonly DetectedModule[]): boolean {
  const weekIndexes = modules
    .filter(({ isLikelyModule }) => isLikelyModule)
    .flatMap(({ classes }) => [...collectWeekIndexes(classes)]);
  return (findMode(weekIndexes)?.count ?? 0) > MAX_WEEKLY_MODULE_COUNT;
}

/**
 * Returns the `detectedModules` that are not in `known`. Selects the likely ones that have a class
 * on or after `sinceDate`, and lists them first.
 */
export function createDraftModules(
  detectedModules: readonly DetectedModule[],
  sinceDate: CalendarDate,
  known: { modules: readonly Module[]; matchKeys: ReadonlySet<string> } = {
    modules: [],
    matchKeys: new Set(),
  },
): DraftModule[] {
  const since = parseCalendarDate(sinceDate);
  const newModules = detectedModules.filter(({ matchKey }) => !known.matchKeys.has(matchKey));
  const currentModules = newModules.filter(
    ({ isLikelyModule, classes }) =>
      isLikelyModule && classes.some(({ startsAt }) => startsAt >= since),
  );
  const suggested = new Set(isDepartmentTimetable(detectedModules) ? [] : currentModules);
  const unsuggested = limitUnsuggested(newModules.filter((module) => !suggested.has(module)));

  const draftModules: DraftModule[] = [];
  for (const module of [...suggested, ...unsuggested]) {
    const { matchKey, code, title, classes } = module;
    const isSuggested = suggested.has(module);
    const color = getNextModuleColor([...known.modules, ...draftModules]);
    draftModules.push({
      id: matchKey,
      matchKey,
      code,
      title,
      classes,
      color,
      isSuggested,
      isSelected: isSuggested,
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
  const weekIndexes = collectWeekIndexes(classes);
  const consecutiveCount = [...weekIndexes].filter((index) => weekIndexes.has(index - 1)).length;
  const isWeekly =
    weekIndexes.size >= MIN_WEEKLY_WEEK_COUNT && consecutiveCount > weekIndexes.size / 2;
  if (!isWeekly) return formatCount(classes.length, 'class', 'classes');
  return `${formatCount(Math.round(classes.length / weekIndexes.size), 'class', 'classes')} a week`;
}
