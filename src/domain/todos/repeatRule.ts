import { FRIDAY_INDEX } from './deadline';
import type { RepeatRule, TodoInput, WeeklyRule } from './todo';
import { type CalendarDate, parseCalendarDate } from '../calendar/calendarDate';
import { formatInlineClassType, type ModuleClass } from '../modules/moduleClass';
import { formatList } from '../text/formatText';

/** In display order. */
const WEEKDAYS = [
  { index: 1, name: 'Monday' },
  { index: 2, name: 'Tuesday' },
  { index: 3, name: 'Wednesday' },
  { index: 4, name: 'Thursday' },
  { index: 5, name: 'Friday' },
  { index: 6, name: 'Saturday' },
  { index: 0, name: 'Sunday' },
];

/** With no weekday given, the rule takes that of `dueDate`, or else Friday. */
export function createWeeklyRule(
  { weekdayIndexes, ...fields }: Omit<WeeklyRule, 'kind'>,
  dueDate: CalendarDate | null,
): WeeklyRule {
  const defaultIndex = dueDate === null ? FRIDAY_INDEX : parseCalendarDate(dueDate).getDay();
  return {
    ...fields,
    kind: 'weekly',
    weekdayIndexes: weekdayIndexes.length > 0 ? weekdayIndexes : [defaultIndex],
  };
}

/** A null `moduleId` or `classType` matches every class. */
export function filterClasses(
  classes: readonly ModuleClass[],
  { moduleId, classType }: { moduleId: string | null; classType: string | null },
): ModuleClass[] {
  return classes.filter(
    (moduleClass) =>
      (moduleId === null || moduleClass.moduleId === moduleId) &&
      (classType === null || moduleClass.classType === classType),
  );
}

/** Returns "Every Friday", "Every other Mon and Thu", "Before each seminar" or "Never". */
export function formatRepeatRule(rule: RepeatRule | null): string {
  if (!rule) return 'Never';
  if (rule.kind === 'beforeClass')
    return `Before each ${formatInlineClassType(rule.classType ?? 'class')}`;

  const weekdays = WEEKDAYS.filter(({ index }) => rule.weekdayIndexes.includes(index));
  if (weekdays.length === WEEKDAYS.length && rule.intervalWeekCount === 1) return 'Every day';
  const names = weekdays.map(({ name }) => (weekdays.length === 1 ? name : name.slice(0, 3)));
  return `${rule.intervalWeekCount === 1 ? 'Every' : 'Every other'} ${formatList(names)}`;
}

export function isSameRule(first: RepeatRule | null, second: RepeatRule | null): boolean {
  return formatRepeatRule(first) === formatRepeatRule(second) && first?.endDate === second?.endDate;
}

/** Returns the rules to choose from: none, the weekly ones, and one for each of the module's class types. */
export function listRepeatOptions(
  { repeatRule, moduleId, dueDate }: TodoInput,
  upcomingClasses: readonly ModuleClass[],
): { label: string; rule: RepeatRule | null }[] {
  const weekdayIndexes = repeatRule?.kind === 'weekly' ? repeatRule.weekdayIndexes : [];
  const endDate = repeatRule?.endDate;
  const moduleClasses = upcomingClasses.filter((moduleClass) => moduleClass.moduleId === moduleId);
  const classTypes = new Set(moduleClasses.map(({ classType }) => classType));
  if (classTypes.size > 1) classTypes.add(null);
  if (repeatRule?.kind === 'beforeClass') classTypes.add(repeatRule.classType);

  return [
    { label: 'Never', rule: null },
    {
      label: 'Every teaching week',
      rule: createWeeklyRule({ intervalWeekCount: 1, weekdayIndexes, endDate }, dueDate),
    },
    {
      label: 'Every other teaching week',
      rule: createWeeklyRule({ intervalWeekCount: 2, weekdayIndexes, endDate }, dueDate),
    },
    ...Array.from(classTypes, (classType) => {
      const rule: RepeatRule = { kind: 'beforeClass', classType, endDate };
      return { label: formatRepeatRule(rule), rule };
    }),
  ];
}
