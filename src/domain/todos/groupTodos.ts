import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
} from '../calendar/calendarDate';
import { DAYS_PER_WEEK, getCurrentWeek, getWeekEndDate, type Week } from '../calendar/week';
import { addCalendarWeeks, getWeekStartDate } from '../calendar/weekGrid';
import { groupByKey } from '../collections';
import { compareDeadlines, isOverdue } from './deadline';
import type { TodoType } from './todo';
import type { TodoListItem } from './todoListItem';
import { buildMatchPattern, matchesEveryTerm } from '../search/matchPattern';
import { parseSearchTerms } from '../search/searchTerms';

export interface TodoGroup {
  id: 'overdue' | 'thisWeek' | 'later';
  title: string;
  isGroupedByWeek?: boolean;
  items: TodoListItem[];
}

const TODO_GROUPS: Omit<TodoGroup, 'items'>[] = [
  { id: 'overdue', title: 'Overdue' },
  { id: 'thisWeek', title: 'This week' },
  { id: 'later', title: 'Later', isGroupedByWeek: true },
];

export interface TodoFilter {
  moduleId: string | null;
  type: TodoType | null;
}

export const EMPTY_TODO_FILTER: TodoFilter = { moduleId: null, type: null };

/** The days whose to-dos a week lists. */
export interface DueRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** Whether open to-dos due before `startDate` are listed too. */
  includesEarlier: boolean;
}

/** Monday's deadline must already show on Friday, Saturday and Sunday. */
const LOOKAHEAD_DAY_COUNT = 3;
const MONDAY_INDEX = 1;

/** `weeks` only supplies the first weekday, so `date` may lie outside them. */
export function getGridWeekStartDate(weeks: readonly Week[], date: CalendarDate): CalendarDate {
  const [week] = weeks;
  if (!week) return getWeekStartDate(date, MONDAY_INDEX);
  const weekOffset = Math.floor(countDaysBetween(week.startDate, date) / DAYS_PER_WEEK);
  return addCalendarWeeks(week.startDate, weekOffset);
}

/** Returns the last day that counts as "this week". */
export function getThisWeekEndDate(weeks: readonly Week[], today: CalendarDate): CalendarDate {
  const weekEndDate = getWeekEndDate({ startDate: getGridWeekStartDate(weeks, today) });
  const lookaheadEndDate = addCalendarDays(today, LOOKAHEAD_DAY_COUNT);
  return weekEndDate > lookaheadEndDate ? weekEndDate : lookaheadEndDate;
}

/** Of each series' occurrences after this week, keeps those up to the first open one. */
export function omitLaterOccurrences(
  items: readonly TodoListItem[],
  thisWeekEndDate: CalendarDate,
): TodoListItem[] {
  const listedSeriesIds = new Set<string>();
  return [...items].sort(compareDeadlines).filter(({ seriesId, dueDate, completedAt }) => {
    if (seriesId === null || dueDate === null || dueDate <= thisWeekEndDate) return true;
    if (listedSeriesIds.has(seriesId)) return false;
    if (completedAt === null) listedSeriesIds.add(seriesId);
    return true;
  });
}

/** The week that the app opens on follows `today`, also outside the terms. Others list their own days. */
export function getDueRange(week: Week, weeks: readonly Week[], today: CalendarDate): DueRange {
  const weekEndDate = getWeekEndDate(week);
  if (getCurrentWeek(weeks, today)?.id !== week.id) {
    return { startDate: week.startDate, endDate: weekEndDate, includesEarlier: false };
  }
  const endDate = today < week.startDate ? weekEndDate : getThisWeekEndDate(weeks, today);
  return { startDate: today, endDate, includesEarlier: true };
}

export function filterTodoItems(
  items: readonly TodoListItem[],
  { moduleId, type }: TodoFilter,
): TodoListItem[] {
  return items.filter(
    (item) =>
      (moduleId === null || item.module?.id === moduleId) && (type === null || item.type === type),
  );
}

/** Returns the items whose title matches `query` as the text of a note would. */
export function searchTodoItems<Item extends { title: string }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];

  const matchPattern = buildMatchPattern(terms);
  return items.filter(({ title }) => matchesEveryTerm(title, matchPattern));
}

export function wasCompletedBefore({ completedAt }: TodoListItem, instant: Date): boolean {
  return completedAt !== null && completedAt < instant;
}

/**
 * Sorts by deadline, with the items completed before `shownAt` last. An item ticked since the list
 * was shown keeps its position, so that no row moves under the student's finger.
 */
export function sortTodoItems(items: readonly TodoListItem[], shownAt: Date): TodoListItem[] {
  const getRank = (item: TodoListItem): number => Number(wasCompletedBefore(item, shownAt));
  return [...items].sort(
    (first, second) => getRank(first) - getRank(second) || compareDeadlines(first, second),
  );
}

function hasExamPassed({ examStartsAt }: TodoListItem, now: Date): boolean {
  return examStartsAt !== null && toCalendarDate(examStartsAt) < toCalendarDate(now);
}

/** Returns the non-empty groups. Items completed before `shownAt` are at the end of `thisWeek`. */
export function groupTodoItems(
  items: readonly TodoListItem[],
  { now, shownAt, weeks }: { now: Date; shownAt: Date; weeks: readonly Week[] },
): TodoGroup[] {
  const thisWeekEndDate = getThisWeekEndDate(weeks, toCalendarDate(now));

  function getGroupId(item: TodoListItem): TodoGroup['id'] | null {
    if (wasCompletedBefore(item, shownAt)) return 'thisWeek';
    if (item.dueDate === null) return hasExamPassed(item, now) ? 'overdue' : 'later';
    // A plan's later steps would hide the deadlines. Its assignment's row represents them.
    if (item.dueDate > thisWeekEndDate) return item.kind === 'step' ? null : 'later';
    return isOverdue(item, now) && !item.isCancelled ? 'overdue' : 'thisWeek';
  }

  const listedItems = omitLaterOccurrences(items, thisWeekEndDate);
  const itemsByGroupId = groupByKey(sortTodoItems(listedItems, shownAt), getGroupId);
  return TODO_GROUPS.flatMap((group) => {
    const groupItems = itemsByGroupId.get(group.id);
    return groupItems ? [{ ...group, items: groupItems }] : [];
  });
}

/** Groups the completed items by their day of completion, latest first. */
export function groupByCompletionDate(
  items: readonly TodoListItem[],
): Map<CalendarDate, TodoListItem[]> {
  const completedItems = items
    .flatMap(({ completedAt, ...item }) => (completedAt ? [{ ...item, completedAt }] : []))
    .sort((first, second) => second.completedAt.getTime() - first.completedAt.getTime());
  return groupByKey(completedItems, ({ completedAt }) => toCalendarDate(completedAt));
}

/** False for an assignment and for work with a weight, which are still owed after their deadlines. */
export function isRoutineWork({ seriesId, type, isWeighted }: TodoListItem): boolean {
  return seriesId !== null && type !== 'assignment' && !isWeighted;
}

/** Returns, for example, "4 left this week". Overdue items count too, routine work once a series. */
export function formatRemainingCount(groups: readonly TodoGroup[]): string {
  const remainingIds = groups
    .filter(({ id }) => id !== 'later')
    .flatMap(({ id, items }) =>
      items
        .filter(({ completedAt, isCancelled }) => completedAt === null && !isCancelled)
        .map((item) => (id === 'overdue' && isRoutineWork(item) ? item.seriesId : item.id)),
    );
  return `${new Set(remainingIds).size || 'Nothing'} left this week`;
}
