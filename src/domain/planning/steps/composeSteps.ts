import { splitIntoChunks, sumValues } from '../../collections';
import { type Deliverable, isQuestion } from '../deliverables/deliverable';
import { isPreparation } from '../deliverables/findDeliverables';
import { MAX_STEP_COUNT, MAX_STEP_TITLE_LENGTH, type StepDraft, sumMinutes } from '../plan';
import { adaptDeliverables, hasMultipleMainTasks, isMainWork } from './adaptDeliverables';
import { createSupportingSteps, type WorkDescription } from './createSupportingSteps';
import { estimateMinutes, roundMinutes } from './estimateMinutes';
import { formatStepTitle } from './formatStepTitle';
import { shortenText } from './shortenText';
import { SUPPORTING_STEPS } from './supportingSteps';
import { toMidSentenceCase } from './toMidSentenceCase';

/** Leaves room for a checking step and a submitting step. */
const MAX_DELIVERABLE_STEP_COUNT = MAX_STEP_COUNT - 2;
/** The share of the word count between the introduction and the conclusion. */
const BODY_WORD_SHARE = 0.8;

function createDeliverableSteps(
  deliverables: readonly Deliverable[],
  { workKind, wordCount }: WorkDescription,
): StepDraft[] {
  const allocatedWordCount = sumValues(deliverables.map((item) => item.wordCount ?? 0));
  const remainingWordCount = (wordCount ?? 0) * BODY_WORD_SHARE - allocatedWordCount;
  const getWeight = ({ marksLabel }: Deliverable): number => Number.parseFloat(marksLabel ?? '10');
  const unsized = deliverables.filter((item) => item.wordCount === null && !isPreparation(item));
  const wordsPerWeight = remainingWordCount / Math.max(1, sumValues(unsized.map(getWeight)));

  return deliverables.map((deliverable) => ({
    title: formatStepTitle(deliverable, workKind),
    estimatedMinutes: estimateMinutes(
      deliverable,
      workKind,
      wordsPerWeight > 0 ? wordsPerWeight * getWeight(deliverable) : null,
    ),
    wordCount: deliverable.wordCount,
    marksLabel: deliverable.marksLabel,
    interimDueDate: null,
  }));
}

/** "Question 7" in "Answer Question 7: …" */
const QUESTION_NAME_PATTERN = /(?:Question|Problem|Exercise) [\w.]+/;

function formatMergedTitle(first: StepDraft, last: StepDraft): string {
  const [firstName, lastName] = [first, last].map(
    ({ title }) => QUESTION_NAME_PATTERN.exec(title)?.[0],
  );
  if (firstName && lastName) return `Work through ${firstName} to ${lastName}`;
  const maxLength = MAX_STEP_TITLE_LENGTH / 2 - 2;
  return `${shortenText(first.title, maxLength)} … ${shortenText(toMidSentenceCase(last.title), maxLength)}`;
}

/** Merges neighbours, so that a sheet of forty questions is still a plan of readable length. */
function mergeExcessSteps(steps: readonly StepDraft[]): StepDraft[] {
  const chunkSize = Math.max(1, Math.ceil(steps.length / MAX_DELIVERABLE_STEP_COUNT));
  return splitIntoChunks(steps, chunkSize).flatMap((chunk) => {
    const [first, last] = [chunk[0], chunk.at(-1)];
    if (!first || !last || first === last) return chunk;
    return {
      ...first,
      title: formatMergedTitle(first, last),
      estimatedMinutes: roundMinutes(sumMinutes(chunk)),
      wordCount: null,
      marksLabel: null,
    };
  });
}

/** Turns deliverables into steps, between the steps that their kind of work needs. */
export function composeSteps(
  briefDeliverables: readonly Deliverable[],
  work: WorkDescription,
): StepDraft[] {
  const deliverables = adaptDeliverables(briefDeliverables, work.workKind);
  const steps = mergeExcessSteps(createDeliverableSteps(deliverables, work));
  const titles = steps.map(({ title }) => title);

  const isQuestionSheet =
    deliverables.filter((item) => isQuestion(item) && !item.wordCount).length > 2 &&
    work.workKind !== 'essay';
  const { before, body, after } = SUPPORTING_STEPS[isQuestionSheet ? 'problemSet' : work.workKind];
  const allocatedWordCount = sumValues(steps.map(({ wordCount }) => wordCount ?? 0));
  const hasWordsLeft = allocatedWordCount < (work.wordCount ?? Infinity);
  const closing = after.filter(({ wordShare }) => hasWordsLeft || !wordShare);

  const bodySteps = hasMultipleMainTasks(deliverables)
    ? []
    : createSupportingSteps(body, work, titles).slice(0, MAX_DELIVERABLE_STEP_COUNT - steps.length);
  const freeCount = MAX_STEP_COUNT - steps.length - bodySteps.length;
  const afterSteps = createSupportingSteps(closing, work, titles).slice(-freeCount);
  const beforeSteps = createSupportingSteps(before, work, titles).slice(
    0,
    freeCount - afterSteps.length,
  );

  const firstMainIndex = deliverables.findIndex(isMainWork);
  const leadingCount = firstMainIndex === -1 ? steps.length : firstMainIndex;
  const preparationCount =
    work.workKind === 'project' || deliverables.slice(0, 1).some(isQuestion) ? 0 : leadingCount;
  return [
    ...steps.slice(0, preparationCount),
    ...beforeSteps,
    ...steps.slice(preparationCount),
    ...bodySteps,
    ...afterSteps,
  ];
}
