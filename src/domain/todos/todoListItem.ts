import { formatExamCountdown, formatShortDeadline } from './deadline';
import { type Deadline, type Todo, TODO_TYPE_LABELS, type TodoType } from './todo';
import { addCalendarDays, toCalendarDate } from '../calendar/calendarDate';
import type { Module } from '../modules/module';
import {
  formatPlanProgress,
  formatStepPosition,
  type PlanProgress,
  type PlanStepListItem,
} from '../plans/plan';
import type { DateFormatter } from '../text/dateFormatter';
import { joinDetails } from '../text/formatText';

/** A row of a to-do list: a to-do, or a step of an assignment's plan. */
export interface TodoListItem extends Deadline {
  kind: 'todo' | 'step';
  id: string;
  title: string;
  /** A step has its assignment's type. */
  type: TodoType;
  /** "Reading", "Assignment · 1 of 7 steps" or "Essay step 2 of 7". */
  description: string;
  module: Module | null;
  planId: string | null;
  examStartsAt: Date | null;
  completedAt: Date | null;
}

export interface DueLabel {
  text: string;
  emphasis: 'urgent' | 'countdown' | 'none';
}

export function buildTodoListItems(sources: {
  todos: readonly Todo[];
  steps: readonly PlanStepListItem[];
  modules: readonly Module[];
  progressByTodoId: ReadonlyMap<string, PlanProgress>;
}): TodoListItem[] {
  const modulesById = new Map<string | null, Module>(
    sources.modules.map((module) => [module.id, module]),
  );
  const todoItems = sources.todos.map((todo): TodoListItem => {
    const progress = sources.progressByTodoId.get(todo.id);
    return {
      ...todo,
      kind: 'todo',
      description: joinDetails([
        TODO_TYPE_LABELS[todo.type],
        progress && formatPlanProgress(progress),
      ]),
      module: modulesById.get(todo.moduleId) ?? null,
      planId: progress?.planId ?? null,
    };
  });
  const stepItems = sources.steps.map((step): TodoListItem => ({
    ...step,
    kind: 'step',
    type: 'assignment',
    // With no module beside it, only the assignment's title identifies the plan.
    description: joinDetails([
      step.moduleId === null && step.assignmentTitle,
      formatStepPosition(step),
    ]),
    module: modulesById.get(step.moduleId) ?? null,
    dueAt: null,
    examStartsAt: null,
  }));
  return [...todoItems, ...stepItems];
}

/** Returns a row's texts. With both a deadline and an exam, the countdown joins the caption. */
export function getTodoLabels(
  item: TodoListItem,
  now: Date,
  formatter: DateFormatter,
): { caption: string; dueLabel: DueLabel | null } {
  if (item.completedAt) return { caption: item.description, dueLabel: null };

  const countdown = item.examStartsAt && formatExamCountdown(item.examStartsAt, now);
  const deadlineText = formatShortDeadline(item, now, formatter);
  if (item.dueDate === null || deadlineText === null) {
    return {
      caption: item.description,
      dueLabel: countdown === null ? null : { text: countdown, emphasis: 'countdown' },
    };
  }
  const isUrgent = item.dueDate <= addCalendarDays(toCalendarDate(now), 1);
  return {
    caption: joinDetails([item.description, countdown]),
    dueLabel: { text: deadlineText, emphasis: isUrgent ? 'urgent' : 'none' },
  };
}
