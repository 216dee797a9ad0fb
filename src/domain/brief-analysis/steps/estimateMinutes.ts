import { isFinalSection, isMainArtifactTask } from './adaptDeliverables';
import { type StepDraft, sumMinutes, type WorkKind } from '../../plans/plan';
import { type Deliverable, isQuestion } from '../deliverables/deliverable';
import { findArtifactNoun, NON_PROSE_PATTERN } from '../vocabulary/workNouns';

/** About 270 words an hour, with thinking and looking things up. */
const DRAFTING_MINUTES_PER_WORD = 0.22;
const WORDS_PER_PAGE = 250;
const MINUTES_PER_MARK = 3;
const MAIN_ARTIFACT_MINUTES = 10 * 60;
const ARTIFACT_MINUTES = 150;
const SHORT_SECTION_MINUTES = 45;
const MIN_STEP_MINUTES = 15;
export const MAX_STEP_MINUTES = 20 * 60;

const OUTER_SECTION_PATTERN = /^(?:an? |the )?(?:introduction|conclusions?)$/i;

const MINUTES_BY_WORK_KIND: Record<WorkKind, number> = {
  essay: 60,
  report: 90,
  lab: 45,
  problemSet: 60,
  presentation: 45,
  project: 120,
};

const MINUTES_BY_ACTIVITY = new Map<Deliverable['activity'], number>([
  ['choose', 30],
  ['read', 90],
  ['collect', 60],
  ['send', 15],
]);

/** Rounds to a quarter of an hour, or to half an hour above two hours. */
export function roundMinutes(minutes: number): number {
  const increment = minutes > 120 ? 30 : 15;
  const roundedMinutes = Math.round(minutes / increment) * increment;
  return Math.min(MAX_STEP_MINUTES, Math.max(MIN_STEP_MINUTES, roundedMinutes));
}

export function estimateDraftingMinutes(wordCount: number): number {
  return roundMinutes(Math.max(30, wordCount * DRAFTING_MINUTES_PER_WORD));
}

/** `sharedWordCount` is this deliverable's share of the words that the brief does not allocate. */
export function estimateMinutes(
  deliverable: Deliverable,
  workKind: WorkKind,
  sharedWordCount: number | null,
): number {
  const { wordCount, pageCount, activity, marksLabel, markCount, text } = deliverable;
  if (workKind === 'project' && isMainArtifactTask(deliverable)) return MAIN_ARTIFACT_MINUTES;
  if (wordCount !== null) return estimateDraftingMinutes(wordCount);
  if (isFinalSection(deliverable)) return SHORT_SECTION_MINUTES;
  if (pageCount !== null && !NON_PROSE_PATTERN.test(text))
    return estimateDraftingMinutes(pageCount * WORDS_PER_PAGE);
  const activityMinutes = MINUTES_BY_ACTIVITY.get(activity);
  if (activityMinutes && marksLabel === null) return activityMinutes;
  if (sharedWordCount !== null) return estimateDraftingMinutes(sharedWordCount);
  if (OUTER_SECTION_PATTERN.test(text)) return SHORT_SECTION_MINUTES;
  if (markCount === null) {
    return activity !== null && !isQuestion(deliverable) && findArtifactNoun(text)
      ? ARTIFACT_MINUTES
      : MINUTES_BY_WORK_KIND[workKind];
  }
  const workKindFactor = Math.max(1, MINUTES_BY_WORK_KIND[workKind] / 60);
  return roundMinutes((MIN_STEP_MINUTES + markCount * MINUTES_PER_MARK) * workKindFactor);
}

/** Raises all estimates in proportion if the brief expects the work to take longer than their sum. */
export function scaleToWorkload(steps: readonly StepDraft[], workloadMinutes: number): StepDraft[] {
  const factor = Math.max(1, workloadMinutes / sumMinutes(steps));
  return steps.map((step) => ({
    ...step,
    estimatedMinutes: roundMinutes(step.estimatedMinutes * factor),
  }));
}
