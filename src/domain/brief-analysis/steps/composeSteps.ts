import { sum } from 'd3-array';

import {
  adaptDeliverables,
  hasMultipleMainTasks,
  isScheduledAfterMainWork,
  isMainWork,
} from './adaptDeliverables';
import { createSupportingSteps, type WorkDescription } from './createSupportingSteps';
import { estimateMinutes } from './estimateMinutes';
import { formatStepTitle } from './formatStepTitle';
import { mergeExcessSteps } from './mergeExcessSteps';
import { SUPPORTING_STEPS, type SupportingStep, type SupportingSteps } from './supportingSteps';
import { groupByKey } from '../../collections';
import { MAX_STEP_COUNT, type StepDraft } from '../../plans/plan';
import { type Deliverable, isShortQuestion, listPartWordCounts } from '../deliverables/deliverable';
import { DEFAULT_WORK_NOUN } from '../facts/classifyWork';

/** The share of the word count between the introduction and the conclusion. */
const BODY_WORD_SHARE = 0.8;
/** The marks assumed for a task that states none. */
const DEFAULT_WEIGHT = 10;
const FULL_MARK_COUNT = 100;

function getWeight({ markCount }: Deliverable): number {
  return markCount ?? DEFAULT_WEIGHT;
}

/** Divides each split part's words, and the work's unallocated words, among the tasks without a count. */
function distributeWordCounts(
  deliverables: readonly Deliverable[],
  { workKind, wordCount }: WorkDescription,
): Map<Deliverable, number> {
  const unallocatedWordCount =
    wordCount === null || workKind === 'project' || !hasMultipleMainTasks(deliverables)
      ? 0
      : wordCount * BODY_WORD_SHARE - sum(listPartWordCounts(deliverables));
  const groups = groupByKey(
    deliverables.filter((item) => item.wordCount === null && isMainWork(item)),
    ({ parentName, parentWordCount }) => (parentWordCount === null ? null : parentName),
  );

  const wordCounts = new Map<Deliverable, number>();
  for (const group of groups.values()) {
    const groupWordCount = group[0].parentWordCount ?? unallocatedWordCount;
    if (groupWordCount <= 0) continue;
    const totalWeight = Math.max(1, sum(group.map(getWeight)));
    for (const item of group)
      wordCounts.set(item, (groupWordCount * getWeight(item)) / totalWeight);
  }
  return wordCounts;
}

function createDeliverableSteps(
  deliverables: readonly Deliverable[],
  work: WorkDescription,
): StepDraft[] {
  const sharedWordCounts = distributeWordCounts(deliverables, work);
  return deliverables.map((deliverable) => ({
    title: formatStepTitle(deliverable, work.workKind),
    estimatedMinutes: estimateMinutes(
      deliverable,
      work.workKind,
      sharedWordCounts.get(deliverable) ?? null,
    ),
    wordCount: deliverable.wordCount,
    marksLabel: deliverable.marksLabel,
    interimDueDate: null,
  }));
}

function getSupportingSteps(
  deliverables: readonly Deliverable[],
  { workKind, workNoun }: WorkDescription,
): SupportingSteps {
  // Several tasks that the brief never calls an essay have sections, but no thesis.
  const isUnnamedProse = workKind === 'essay' && workNoun === DEFAULT_WORK_NOUN;
  if (isUnnamedProse && hasMultipleMainTasks(deliverables)) return SUPPORTING_STEPS.report;
  const isQuestionSheet = workKind !== 'essay' && deliverables.filter(isShortQuestion).length > 2;
  return SUPPORTING_STEPS[isQuestionSheet ? 'problemSet' : workKind];
}

/** True if the brief's parts hold all the words or the marks, which leaves none for an introduction. */
function isFullyAllocated(
  deliverables: readonly Deliverable[],
  { wordCount }: WorkDescription,
): boolean {
  return (
    sum(deliverables.map(({ markCount }) => markCount ?? 0)) >= FULL_MARK_COUNT ||
    sum(listPartWordCounts(deliverables)) >= (wordCount ?? Infinity)
  );
}

/** Counts the leading deliverables, such as a choice of topic, that precede even the reading. */
function countPreparations(deliverables: readonly Deliverable[]): number {
  const index = deliverables.findIndex((item) => isMainWork(item) || item.partName !== null);
  return index === -1 ? deliverables.length : index;
}

/** Turns deliverables into steps, between the steps that their kind of work needs. */
export function composeSteps(
  briefDeliverables: readonly Deliverable[],
  work: WorkDescription,
): StepDraft[] {
  const deliverables = adaptDeliverables(briefDeliverables, work.workKind);
  const tasks = deliverables.filter((item) => !isScheduledAfterMainWork(item));
  const followUps = deliverables.filter(isScheduledAfterMainWork);
  const steps = mergeExcessSteps(createDeliverableSteps([...tasks, ...followUps], work));
  const titles = steps.map(({ title }) => title);

  // The groups below are created in order of priority, each within the room that is left.
  let remainingCount = MAX_STEP_COUNT - steps.length;
  const createSteps = (templates: readonly SupportingStep[]): StepDraft[] => {
    const group = createSupportingSteps(templates, work, titles);
    const retainedSteps = group.slice(Math.max(0, group.length - remainingCount));
    remainingCount -= retainedSteps.length;
    return retainedSteps;
  };
  const { before, body, outerSections, after } = getSupportingSteps(deliverables, work);
  const afterSteps = createSteps(after);
  const bodySteps = createSteps(hasMultipleMainTasks(deliverables) ? [] : body);
  const outerSectionSteps = createSteps(isFullyAllocated(deliverables, work) ? [] : outerSections);
  const beforeSteps = createSteps(before);

  const preparationCount = countPreparations(tasks);
  return [
    ...steps.slice(0, preparationCount),
    ...beforeSteps,
    ...steps.slice(preparationCount, tasks.length),
    ...bodySteps,
    ...outerSectionSteps,
    ...steps.slice(tasks.length),
    ...afterSteps,
  ];
}
