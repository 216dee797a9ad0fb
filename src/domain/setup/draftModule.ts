import { type CalendarDate, parseCalendarDate } from '../calendar/calendarDate';
import type { TermClass } from '../calendar/observeTermDates';
import type { Module } from '../modules/module';
import { getNextModuleColor } from '../modules/moduleInput';
import { formatCount } from '../text/formatText';
import type { DetectedClass, DetectedModule } from '../timetable/detectedTimetable';
import { getWeekIndex } from '../timetable/weekIndex';

const MIN_WEEKLY_WEEK_COUNT = 3;
/** A timetable with more modules is a whole department's, from which the student picks a few. */
const MAX_SUGGESTED_COUNT = 40;
/** A personal calendar has thousands of one-off events, and each would be a row to review. */
const MAX_UNSUGGESTED_COUNT = 150;

/** A module that awaits the student's confirmation. Its id is provisional. */
export interface DraftModule extends Module {
  /** Null for a module that the student typed. */
  matchKey: string | null;
  /** Whether it started selected. Only then does leaving it unselected decline it for good. */
  isSuggested: boolean;
  isSelected: boolean;
  classes: DetectedClass[];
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

/** Selects the likely modules that have a class on or after `sinceDate`, and lists them first. */
export function createDraftModules(
  detectedModules: readonly DetectedModule[],
  sinceDate: CalendarDate,
  existingModules: readonly Module[] = [],
): DraftModule[] {
  const since = parseCalendarDate(sinceDate);
  const currentModules = detectedModules.filter(
    ({ isLikelyModule, classes }) =>
      isLikelyModule && classes.some(({ startsAt }) => startsAt >= since),
  );
  const suggested = new Set(currentModules.length <= MAX_SUGGESTED_COUNT ? currentModules : []);
  const unsuggested = limitUnsuggested(detectedModules.filter((module) => !suggested.has(module)));

  const draftModules: DraftModule[] = [];
  for (const module of [...suggested, ...unsuggested]) {
    const { matchKey, code, title, classes } = module;
    const isSuggested = suggested.has(module);
    const color = getNextModuleColor([...existingModules, ...draftModules]);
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
  const weekIndexes = new Set(classes.map(({ startsAt }) => getWeekIndex(startsAt)));
  const consecutiveCount = [...weekIndexes].filter((index) => weekIndexes.has(index - 1)).length;
  const isWeekly =
    weekIndexes.size >= MIN_WEEKLY_WEEK_COUNT && consecutiveCount > weekIndexes.size / 2;
  if (!isWeekly) return formatCount(classes.length, 'class', 'classes');
  return `${formatCount(Math.round(classes.length / weekIndexes.size), 'class', 'classes')} a week`;
}
