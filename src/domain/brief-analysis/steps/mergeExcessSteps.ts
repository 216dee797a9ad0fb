import { roundMinutes } from './estimateMinutes';
import { groupByKey, splitIntoChunks } from '../../collections';
import {
  MAX_STEP_COUNT,
  MAX_STEP_TITLE_LENGTH,
  type StepDraft,
  sumMinutes,
} from '../../plans/plan';
import { shortenText } from '../text/shortenText';
import { toMidSentenceCase } from '../text/toMidSentenceCase';

/** Leaves room for a checking step and a submitting step. */
const MAX_DELIVERABLE_STEP_COUNT = MAX_STEP_COUNT - 2;
/** "Question 7" in "Answer Question 7: …" */
const QUESTION_NAME_PATTERN = /(?:Question|Problem|Exercise) [\w.()]+/;

/** "Question 7" in "Question 7b" or "Question 7.2" */
const QUESTION_NUMBER_PATTERN = /(?:Question|Problem|Exercise) \d+(?=[a-h]|\.\d)/;
const MIN_GROUP_COUNT = 3;

function formatMergedTitle(first: StepDraft, last: StepDraft): string {
  const [firstName, lastName] = [first, last].map(
    ({ title }) => QUESTION_NAME_PATTERN.exec(title)?.[0],
  );
  if (firstName && lastName) return `Work through ${firstName} to ${lastName}`;
  const maxLength = Math.floor((MAX_STEP_TITLE_LENGTH - ', then '.length) / 2);
  return `${shortenText(first.title, maxLength)}, then ${shortenText(toMidSentenceCase(last.title), maxLength)}`;
}

/** Groups "Question 2a" with "Question 2b" if that is enough, or else makes groups of equal size. */
function groupSteps(steps: readonly StepDraft[]): StepDraft[][] {
  const questions = groupByKey(
    steps,
    ({ title }) => QUESTION_NUMBER_PATTERN.exec(title)?.[0] ?? title,
  );
  if (questions.size >= MIN_GROUP_COUNT && questions.size <= MAX_DELIVERABLE_STEP_COUNT)
    return [...questions.values()];
  return splitIntoChunks(steps, Math.ceil(steps.length / MAX_DELIVERABLE_STEP_COUNT));
}

/** Merges adjacent steps, so that a sheet of forty questions is still a plan of readable length. */
export function mergeExcessSteps(steps: readonly StepDraft[]): StepDraft[] {
  if (steps.length <= MAX_DELIVERABLE_STEP_COUNT) return [...steps];
  return groupSteps(steps).flatMap((chunk) => {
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
