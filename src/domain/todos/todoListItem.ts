import { formatExamCountdown, formatShortDeadline, isOverdue } from './deadline';
import { parseTitleWeight } from './parseTitleWeight';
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
import { formatWeight, joinDetails } from '../text/formatText';

/** A row of a to-do list: a to-do, or a step of an assignment's plan. */
export interface TodoListItem
  extends Deadline, Pick<Todo, 'seriesId' | 'repeatRule' | 'isCancelled'> {
  kind: 'todo' | 'step';
  id: string;
  title: string;
  /** A step has its assignment's type. */
  type: TodoType;
  /** "Reading", "Canvas", "40%", "1 of 7 steps" or "Essay step 2 of 7". */
  description: string;
  module: Module | null;
  planId: string | null;
  /** True if it counts towards its module's grade. */
  isWeighted: boolean;
  /** Set on a step. */
  assignmentTitle?: string;
  examStartsAt: Date | null;
  completedAt: Date | null;
}

interface DueLabel {
  text: string;
  emphasis: 'overdue' | 'soon' | 'none';
}

export function buildTodoListItems(sources: {
  todos: readonly Todo[];
  steps: readonly PlanStepListItem[];
  modules: readonly Module[];
  progressByTodoId: ReadonlyMap<string, PlanProgress>;
  /** Percentages of the module. */
  weightsByTodoId: ReadonlyMap<string | null, number>;
}): TodoListItem[] {
  const modulesById = new Map<string | null, Module>(
    sources.modules.map((module) => [module.id, module]),
  );
  const todoItems = sources.todos.map((todo): TodoListItem => {
    const progress = sources.progressByTodoId.get(todo.id);
    const isModuleTask = todo.type === 'task' && todo.moduleId !== null;
    const weight = sources.weightsByTodoId.get(todo.id);
    const isTypeImplied = isModuleTask || weight !== undefined || progress !== undefined;
    return {
      ...todo,
      kind: 'todo',
      description: joinDetails([
        todo.platformName ?? (!isTypeImplied && TODO_TYPE_LABELS[todo.type]),
        weight !== undefined && formatWeight(weight),
        progress && formatPlanProgress(progress),
      ]),
      module: modulesById.get(todo.moduleId) ?? null,
      planId: progress?.planId ?? null,
      isWeighted: (weight ?? parseTitleWeight(todo.title)) !== undefined,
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
    seriesId: null,
    repeatRule: null,
    isCancelled: false,
    isWeighted: false,
  }));
  return [...todoItems, ...stepItems];
}

function getEmphasis(deadline: Deadline, now: Date): DueLabel['emphasis'] {
  if (isOverdue(deadline, now)) return 'overdue';
  const tomorrow = addCalendarDays(toCalendarDate(now), 1);
  return deadline.dueDate !== null && deadline.dueDate <= tomorrow ? 'soon' : 'none';
}

/** Returns a row's texts. With both a deadline and an exam, the countdown joins the caption. */
export function getTodoLabels(
  item: TodoListItem,
  now: Date,
  formatter: DateFormatter,
): { caption: string; dueLabel: DueLabel | null } {
  const caption = joinDetails([item.module?.title, item.description]);
  if (item.completedAt) return { caption, dueLabel: null };
  if (item.isCancelled) return { caption, dueLabel: { text: 'Cancelled', emphasis: 'none' } };

  const countdown = item.examStartsAt && formatExamCountdown(item.examStartsAt, now);
  const deadlineText = formatShortDeadline(item, now, formatter);
  const text = deadlineText ?? countdown;
  return {
    caption: joinDetails([caption, deadlineText && countdown]),
    dueLabel: text === null ? null : { text, emphasis: getEmphasis(item, now) },
  };
}
