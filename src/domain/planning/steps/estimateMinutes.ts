import { isProductTask } from './adaptDeliverables';
import type { Deliverable } from '../deliverables/deliverable';
import type { WorkKind } from '../plan';

/** About 270 words an hour, with thinking and looking things up. */
const DRAFTING_MINUTES_PER_WORD = 0.22;
const WORDS_PER_PAGE = 250;
const MINUTES_PER_MARK = 3;
const PRODUCT_MINUTES = 10 * 60;
const MIN_STEP_MINUTES = 15;
export const MAX_STEP_MINUTES = 20 * 60;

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
  const { wordCount, pageCount, activity, marksLabel } = deliverable;
  if (workKind === 'project' && isProductTask(deliverable)) return PRODUCT_MINUTES;
  if (wordCount !== null) return estimateDraftingMinutes(wordCount);
  if (pageCount !== null) return estimateDraftingMinutes(pageCount * WORDS_PER_PAGE);
  const activityMinutes = MINUTES_BY_ACTIVITY.get(activity);
  if (activityMinutes && marksLabel === null) return activityMinutes;
  if (sharedWordCount !== null) return estimateDraftingMinutes(sharedWordCount);
  if (marksLabel === null) return MINUTES_BY_WORK_KIND[workKind];
  const workKindFactor = Math.max(1, MINUTES_BY_WORK_KIND[workKind] / 60);
  return roundMinutes(
    MIN_STEP_MINUTES + Number.parseFloat(marksLabel) * MINUTES_PER_MARK * workKindFactor,
  );
}
