import type { CalendarDate } from '../calendar/calendarDate';
import { formatCount } from '../text/formatText';

export const WORK_KINDS = [
  'essay',
  'report',
  'lab',
  'problemSet',
  'presentation',
  'project',
] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

export const STEP_STATES = ['todo', 'doing', 'done'] as const;
export type StepState = (typeof STEP_STATES)[number];

export const WORK_KIND_LABELS: Record<WorkKind, string> = {
  essay: 'Essay',
  report: 'Report',
  lab: 'Lab',
  problemSet: 'Problem set',
  presentation: 'Presentation',
  project: 'Project',
};

export const MAX_STEP_TITLE_LENGTH = 90;

/** A step before it has an id or a date. */
export interface StepDraft {
  title: string;
  estimatedMinutes: number;
  wordCount: number | null;
  /** As displayed: "40% of marks", "15 marks". */
  marksLabel: string | null;
}

export interface Substep {
  id: string;
  title: string;
  estimatedMinutes: number;
  isCompleted: boolean;
}

export interface PlanStep extends StepDraft {
  id: string;
  /** The step belongs to the week that contains this date, so it survives term edits. */
  dueDate: CalendarDate;
  state: StepState;
  completedAt: Date | null;
  /** Empty until the step is split. The first substep takes about five minutes. */
  substeps: Substep[];
}

export interface PlanProgress {
  planId: string;
  stepCount: number;
  completedStepCount: number;
}

/** A step with what a list outside its plan shows about it. */
export interface PlanStepListItem {
  id: string;
  planId: string;
  todoId: string;
  moduleId: string | null;
  title: string;
  dueDate: CalendarDate;
  state: StepState;
  completedAt: Date | null;
  workKind: WorkKind;
  /** One-based position in the plan. */
  stepNumber: number;
  stepCount: number;
}

/** Returns, for example, "Essay step 2 of 7". */
export function formatStepPosition({ workKind, stepNumber, stepCount }: PlanStepListItem): string {
  return `${WORK_KIND_LABELS[workKind]} step ${stepNumber} of ${stepCount}`;
}

/** Returns, for example, "1 of 7 steps". */
export function formatPlanProgress({ completedStepCount, stepCount }: PlanProgress): string {
  return `${completedStepCount} of ${formatCount(stepCount, 'step')}`;
}
