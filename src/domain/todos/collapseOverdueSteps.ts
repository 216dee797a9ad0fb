import type { TodoListItem } from './todoListItem';
import type { CalendarDate } from '../calendar/calendarDate';
import { groupByKey } from '../collections';

/** Stands for the overdue steps of one plan. */
export interface OverdueSteps {
  kind: 'overdueSteps';
  /** The plan's id. */
  id: string;
  assignmentTitle: string;
  stepCount: number;
}

/** Replaces two or more overdue steps of a plan with one row, at the index of the first. */
export function collapseOverdueSteps(
  items: readonly TodoListItem[],
  today: CalendarDate,
): (TodoListItem | OverdueSteps)[] {
  const overdueSteps = items
    .filter(({ kind }) => kind === 'step')
    .filter(({ completedAt, dueDate }) => !completedAt && dueDate !== null && dueDate < today);

  const replacementsById = new Map<string, OverdueSteps[]>();
  for (const [id, steps] of groupByKey(overdueSteps, ({ planId }) => planId)) {
    if (id === null || steps.length === 1) continue;
    for (const step of steps) replacementsById.set(step.id, []);
    const [{ id: firstId, assignmentTitle = '' }] = steps;
    replacementsById.set(firstId, [
      { kind: 'overdueSteps', id, assignmentTitle, stepCount: steps.length },
    ]);
  }
  return items.flatMap<TodoListItem | OverdueSteps>(
    (item) => replacementsById.get(item.id) ?? item,
  );
}
