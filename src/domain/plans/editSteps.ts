import type { CalendarDate } from '../calendar/calendarDate';
import { collapseWhitespace } from '../text/normalizeText';
import { UserFacingError } from '../UserFacingError';
import {
  createStepDraft,
  MAX_STEP_TITLE_LENGTH,
  type PlanStep,
  type StepDraft,
  type StepState,
  type Substep,
} from './plan';

/** The fields that a student edits. */
export type StepInput = Pick<PlanStep, 'title' | 'estimatedMinutes' | 'dueDate'>;

export type StepEdit = { stepId: string } & (
  | { type: 'add'; input: StepInput }
  | { type: 'update'; input: StepInput }
  | { type: 'delete' }
  | { type: 'restore'; step: PlanStep; index: number }
  | { type: 'reorder'; offset: -1 | 1; today: CalendarDate }
  | { type: 'setState'; state: StepState; now: Date }
  | { type: 'setSubsteps'; substeps: Substep[] }
  | { type: 'toggleSubstep'; substepIndex: number }
);

export function createPlanStep(draft: StepDraft, id: string, dueDate: CalendarDate): PlanStep {
  return { ...draft, id, dueDate, state: 'todo', completedAt: null, substeps: [] };
}

/** Returns the message for an invalid title, or null. */
export function findStepTitleError(title: string): string | null {
  const { length } = collapseWhitespace(title);
  if (length === 0) return 'Say what this step is.';
  return length > MAX_STEP_TITLE_LENGTH
    ? `Shorten it to ${MAX_STEP_TITLE_LENGTH} characters.`
    : null;
}

function validateInput(input: StepInput): StepInput {
  const userMessage = findStepTitleError(input.title);
  if (userMessage !== null) {
    throw new UserFacingError(
      `title must have 1 to ${MAX_STEP_TITLE_LENGTH} characters, received ${input.title.length}`,
      { userMessage },
    );
  }
  const { estimatedMinutes, dueDate } = input;
  return { title: collapseWhitespace(input.title), estimatedMinutes, dueDate };
}

/** False at either end of the plan, and if the step would take its neighbour's past date. */
export function canReorderStep(
  steps: readonly PlanStep[],
  index: number,
  offset: -1 | 1,
  today: CalendarDate,
): boolean {
  const newDate = steps[index + offset]?.dueDate;
  return newDate !== undefined && (newDate >= today || newDate === steps[index]?.dueDate);
}

/** Substeps are written for a title, so a new title removes them. A new estimate rescales them. */
function updateSubsteps(step: PlanStep, { title, estimatedMinutes }: StepInput): Substep[] {
  const [firstSubstep, ...laterSubsteps] = step.substeps;
  if (!firstSubstep || title !== step.title) return [];
  const firstMinutes = firstSubstep.estimatedMinutes;
  const factor = (estimatedMinutes - firstMinutes) / (step.estimatedMinutes - firstMinutes);
  return [
    firstSubstep,
    ...laterSubsteps.map((substep) => ({
      ...substep,
      estimatedMinutes: Math.max(1, Math.round(substep.estimatedMinutes * factor)),
    })),
  ];
}

/** Within a week, swaps the step with its neighbour. At the edge of one, joins the neighbour's week. */
function reorderStep(
  steps: readonly PlanStep[],
  { stepId, offset, today }: Extract<StepEdit, { type: 'reorder' }>,
): PlanStep[] {
  const index = steps.findIndex(({ id }) => id === stepId);
  const [step, neighbor] = [steps[index], steps[index + offset]];
  const result = [...steps];
  if (!step || !neighbor || !canReorderStep(steps, index, offset, today)) return result;
  if (step.dueDate === neighbor.dueDate) [result[index], result[index + offset]] = [neighbor, step];
  else result[index] = { ...step, dueDate: neighbor.dueDate };
  return result;
}

function applyEditWithoutSorting(steps: readonly PlanStep[], edit: StepEdit): PlanStep[] {
  const otherSteps = steps.filter(({ id }) => id !== edit.stepId);
  const updateStep = (getChanges: (step: PlanStep) => Partial<PlanStep>): PlanStep[] =>
    steps.map((step) => (step.id === edit.stepId ? { ...step, ...getChanges(step) } : step));

  switch (edit.type) {
    case 'add': {
      const { title, estimatedMinutes, dueDate } = validateInput(edit.input);
      const draft = createStepDraft(title, estimatedMinutes);
      return [...otherSteps, createPlanStep(draft, edit.stepId, dueDate)];
    }
    case 'update': {
      const input = validateInput(edit.input);
      return updateStep((step) => ({ ...input, substeps: updateSubsteps(step, input) }));
    }
    case 'delete':
      return otherSteps;
    case 'restore':
      return [...otherSteps.slice(0, edit.index), edit.step, ...otherSteps.slice(edit.index)];
    case 'reorder':
      return reorderStep(steps, edit);
    case 'setState':
      return updateStep(() => ({
        state: edit.state,
        completedAt: edit.state === 'done' ? edit.now : null,
      }));
    case 'setSubsteps':
      return updateStep(() => ({ substeps: edit.substeps }));
    case 'toggleSubstep':
      return updateStep(({ substeps }) => ({
        substeps: substeps.map((substep, index) =>
          index === edit.substepIndex ? { ...substep, isCompleted: !substep.isCompleted } : substep,
        ),
      }));
  }
}

/** Applies one edit to a proposal or a plan. The result is in order of date. */
export function applyStepEdit(steps: readonly PlanStep[], edit: StepEdit): PlanStep[] {
  return applyEditWithoutSorting(steps, edit).sort((first, second) =>
    first.dueDate.localeCompare(second.dueDate),
  );
}
