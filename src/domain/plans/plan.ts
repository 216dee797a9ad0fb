import { sum } from 'd3-array';

import type { CalendarDate } from '../calendar/calendarDate';
import type { Module } from '../modules/module';
import { formatCount, joinDetails } from '../text/formatText';

export const WORK_KINDS = [
  'essay',
  'report',
  'lab',
  'problemSet',
  'code',
  'presentation',
  'literatureReview',
  'reflection',
  'proposal',
  'legalProblem',
  'project',
] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

export const STEP_STATES = ['todo', 'doing', 'done'] as const;
export type StepState = (typeof STEP_STATES)[number];

export const WORK_KIND_LABELS: Record<WorkKind, string> = {
  essay: 'Essay',
  report: 'Report',
  lab: 'Lab report',
  problemSet: 'Problem set',
  code: 'Code',
  presentation: 'Presentation',
  literatureReview: 'Literature review',
  reflection: 'Reflection',
  proposal: 'Proposal',
  legalProblem: 'Problem question',
  project: 'Project',
};

/** A line of the brief that the student selected, or a part that they typed. */
export interface BriefPart {
  text: string;
  /** Null for a typed part. */
  lineIndex: number | null;
}

/** What the student confirms about the work. The steps are composed from it. */
export interface WorkOutline {
  workKind: WorkKind;
  wordCount: number | null;
  parts: BriefPart[];
}

export const MAX_STEP_TITLE_LENGTH = 600;
/** The most steps that a planner proposes. The student can add more. */
export const MAX_STEP_COUNT = 18;

/** A step before it has an id or a date. */
export interface StepDraft {
  title: string;
  estimatedMinutes: number;
  wordCount: number | null;
  /** As displayed: "40% of marks", "15 marks". */
  marksLabel: string | null;
  /** The brief's own earlier deadline for this step. */
  interimDueDate: CalendarDate | null;
  /** The sub-points of the step's part, in the brief's words. */
  details: string[];
  /** Identifies the part or template that the step was composed from, whatever its title is now. */
  sourceKey: string | null;
}

export function createStepDraft(title: string, estimatedMinutes: number): StepDraft {
  const emptyFields = { wordCount: null, marksLabel: null, interimDueDate: null, sourceKey: null };
  return { ...emptyFields, title, estimatedMinutes, details: [] };
}

export interface Substep {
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

export interface Plan {
  id: string;
  todoId: string;
  /** The assignment's title. */
  title: string;
  module: Module | null;
  /** The assignment's due date, or `scheduledDueDate` if the student removed it. */
  dueDate: CalendarDate;
  scheduledDueDate: CalendarDate;
  /** When the assignment was completed, whatever the state of its steps. */
  completedAt: Date | null;
  wordCount: number | null;
  includesHolidays: boolean;
  steps: PlanStep[];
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
  assignmentTitle: string;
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

/** Returns, for example, "30 min", "2 h" or "2 h 30 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Returns, for example, "800 words · 40% of marks". */
export function formatPartSize({
  wordCount,
  marksLabel,
}: Pick<StepDraft, 'wordCount' | 'marksLabel'>): string {
  return joinDetails([wordCount !== null && formatCount(wordCount, 'word'), marksLabel]);
}

/** Returns, for example, "800 words · 40% of marks · 3 h". */
export function formatStepSize(step: StepDraft): string {
  return joinDetails([formatPartSize(step), formatMinutes(step.estimatedMinutes)]);
}

export function sumMinutes(steps: readonly Pick<StepDraft, 'estimatedMinutes'>[]): number {
  return sum(steps.map(({ estimatedMinutes }) => estimatedMinutes));
}
