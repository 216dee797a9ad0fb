import { type CalendarDate, parseCalendarDate } from '../calendar/calendarDate';
import { findWeekContaining, getWeekEndDate, type Week } from '../calendar/week';
import { groupByKey } from '../collections';
import { getGridWeekStartDate } from './groupTodos';
import type { TodoListItem } from './todoListItem';
import type { DateFormatter } from '../text/dateFormatter';
import { formatCount, joinDetails } from '../text/formatText';

const MAX_UNCOLLAPSED_COUNT = 12;

/** Stands for the items that are due in one week. */
export interface WeekRow {
  kind: 'week';
  /** The week's first day. */
  id: CalendarDate;
  title: string;
  summary: string;
  openCount: number;
  isExpanded: boolean;
}

interface CollapseOptions {
  weeks: readonly Week[];
  expandedIds: readonly string[];
  formatter: DateFormatter;
}

function createWeekRow(
  startDate: CalendarDate,
  items: readonly TodoListItem[],
  { weeks, expandedIds, formatter }: CollapseOptions,
): WeekRow {
  const week = findWeekContaining(weeks, startDate);
  const label = week?.termId ? week.label : null;
  const endDate = getWeekEndDate({ startDate });
  const dateRange = formatter.formatDateRange(
    parseCalendarDate(startDate),
    parseCalendarDate(endDate),
  );
  const openItems = items.filter(({ completedAt }) => completedAt === null);
  const assignmentCount = openItems.filter(({ type }) => type === 'assignment').length;
  return {
    kind: 'week',
    id: startDate,
    title: label ?? dateRange,
    summary: joinDetails([
      label && dateRange,
      assignmentCount > 0 && formatCount(assignmentCount, 'assignment'),
    ]),
    openCount: openItems.length,
    isExpanded: expandedIds.includes(startDate),
  };
}

/** Replaces a long list's dated items with a row for each week. `items` must be sorted by deadline. */
export function collapseByWeek(
  items: readonly TodoListItem[],
  options: CollapseOptions,
): readonly (TodoListItem | WeekRow)[] {
  if (items.filter(({ dueDate }) => dueDate !== null).length <= MAX_UNCOLLAPSED_COUNT) return items;

  const itemsByStartDate = groupByKey(
    items,
    ({ dueDate }) => dueDate && getGridWeekStartDate(options.weeks, dueDate),
  );
  return [...itemsByStartDate].flatMap<TodoListItem | WeekRow>(([startDate, weekItems]) => {
    if (startDate === null) return weekItems;
    const row = createWeekRow(startDate, weekItems, options);
    return row.isExpanded ? [row, ...weekItems] : row;
  });
}
