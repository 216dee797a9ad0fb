import type { OverdueSteps } from './collapseOverdueSteps';
import { isRoutineWork, wasCompletedBefore } from './groupTodos';
import type { TodoListItem } from './todoListItem';
import type { CalendarDate } from '../calendar/calendarDate';
import { groupByKey } from '../collections';

/** Stands for the overdue occurrences of one series. */
export interface MissedOccurrences extends Pick<TodoListItem, 'title' | 'module'> {
  kind: 'missedOccurrences';
  id: string;
  openTodoIds: string[];
  isExpanded: boolean;
}

type Row = TodoListItem | OverdueSteps | MissedOccurrences;

interface CollapseOptions {
  today: CalendarDate;
  /** An occurrence completed since then stays in its group, so that no row moves. */
  shownAt: Date;
  expandedIds: readonly string[];
}

function isMissedOccurrence(item: TodoListItem, { today, shownAt }: CollapseOptions): boolean {
  const isPast = item.dueDate !== null && item.dueDate < today;
  return isPast && isRoutineWork(item) && !wasCompletedBefore(item, shownAt);
}

/** Replaces a series' two or more missed occurrences of one title with a row, at the index of the first. */
export function collapseMissedOccurrences(
  rows: readonly (TodoListItem | OverdueSteps)[],
  options: CollapseOptions,
): Row[] {
  const groups = groupByKey(
    rows
      .filter((row) => row.kind !== 'overdueSteps')
      .filter((item) => isMissedOccurrence(item, options)),
    ({ seriesId, title }) => `${seriesId} ${title}`,
  );

  const replacementsById = new Map<string, Row[]>();
  for (const [id, items] of groups) {
    if (items.length === 1) continue;
    const [{ id: firstId, title, module }] = items;
    const openTodoIds = items.flatMap((item) => (item.completedAt ? [] : item.id));
    const isExpanded = options.expandedIds.includes(id);
    const row: Row = { kind: 'missedOccurrences', id, title, module, openTodoIds, isExpanded };
    for (const item of items) replacementsById.set(item.id, []);
    replacementsById.set(firstId, isExpanded ? [row, ...items] : [row]);
  }
  return rows.flatMap((row) => replacementsById.get(row.id) ?? row);
}
