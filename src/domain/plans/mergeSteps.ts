import type { PlanStep, StepDraft } from './plan';

function hasProgress({ state, substeps }: PlanStep): boolean {
  return state !== 'todo' || substeps.some(({ isCompleted }) => isCompleted);
}

function findSource<Draft extends StepDraft>(
  drafts: readonly Draft[],
  { sourceKey }: StepDraft,
): Draft | undefined {
  return drafts.find((draft) => draft.sourceKey === sourceKey);
}

/**
 * Applies the difference between two compositions to a plan's steps. A step that the student added,
 * started or finished stays, and one that they deleted does not return.
 */
export function mergeSteps(
  steps: readonly PlanStep[],
  { oldDrafts, newDrafts }: Record<'oldDrafts' | 'newDrafts', readonly StepDraft[]>,
  createStep: (draft: StepDraft) => PlanStep,
): PlanStep[] {
  const mergedSteps = steps.flatMap((step) => {
    const oldDraft = findSource(oldDrafts, step);
    const newDraft = findSource(newDrafts, step);
    if (!oldDraft || hasProgress(step)) return step;
    if (!newDraft) return [];
    const { wordCount, estimatedMinutes } = newDraft;
    const isEstimateFixed =
      step.estimatedMinutes !== oldDraft.estimatedMinutes || step.substeps.length > 0;
    return isEstimateFixed ? { ...step, wordCount } : { ...step, wordCount, estimatedMinutes };
  });

  // Steps stored by version 1.0.0 have no `sourceKey`. New steps precede the last, which submits.
  const firstComposedIndex = mergedSteps.findIndex(({ sourceKey }) => sourceKey !== null);
  let insertionIndex =
    firstComposedIndex === -1 ? Math.max(0, mergedSteps.length - 1) : firstComposedIndex;
  for (const draft of newDrafts) {
    const step = findSource(mergedSteps, draft);
    if (step) {
      insertionIndex = mergedSteps.indexOf(step) + 1;
    } else if (!findSource(oldDrafts, draft)) {
      mergedSteps.splice(insertionIndex, 0, createStep(draft));
      insertionIndex += 1;
    }
  }
  return mergedSteps;
}
