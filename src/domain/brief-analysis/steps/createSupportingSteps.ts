import { estimateDraftingMinutes, roundMinutes } from './estimateMinutes';
import { SET_READING_PATTERN, type SupportingStep } from './supportingSteps';
import { isWrittenWork, MAX_STEP_TITLE_LENGTH, type StepDraft } from '../../plans/plan';
import { formatSmallNumber } from '../../text/formatText';
import type { WorkType } from '../facts/classifyWork';
import { createPhrasePattern } from '../vocabulary/wordLists';

export interface WorkDescription extends WorkType {
  topic: string | null;
  wordCount: number | null;
  sourceCount: number | null;
  /** The brief's visible text. */
  text: string;
}

/** The supporting steps' minutes suit work of this length. */
const TYPICAL_WORD_COUNT = 2000;

/** A brief of this length would mention sources if the work needed any. */
const MIN_FULL_BRIEF_LENGTH = 600;

const SOURCES_PATTERN = createPhrasePattern(
  'sources, literature, bibliography, scholarly, references, referencing, peer reviewed, journal articles',
);
/** "Do not use outside sources", "no additional research" */
const NO_SOURCES_PATTERN =
  /\b(?:no|not|n[’']t)\b[\w ]{0,30}\b(?:outside|external|secondary|additional) (?:sources|research|reading)/i;

/** "Read chapter 3", "Watch the film" */
const SET_MATERIAL_TITLE_PATTERN = /^(?:Read|Watch|Listen) /;

function needsSourceSearch({ text }: WorkDescription, titles: readonly string[]): boolean {
  if (NO_SOURCES_PATTERN.test(text)) return false;
  const hasSetReading =
    SET_READING_PATTERN.test(text) ||
    titles.some((title) => SET_MATERIAL_TITLE_PATTERN.test(title));
  return SOURCES_PATTERN.test(text) || (!hasSetReading && text.length < MIN_FULL_BRIEF_LENGTH);
}

function isStepRequired(
  step: SupportingStep,
  work: WorkDescription,
  titles: readonly string[],
): boolean {
  const { coveredBy, requiredBy, isSourceSearch, minWordCount, maxWordCount } = step;
  if (titles.some((title) => coveredBy?.test(title))) return false;
  if (minWordCount && work.wordCount) return work.wordCount >= minWordCount;
  if (maxWordCount) return (work.wordCount ?? Infinity) < maxWordCount;
  if (isSourceSearch) return needsSourceSearch(work, titles);
  return requiredBy?.test(work.text.replace(NO_SOURCES_PATTERN, '')) ?? true;
}

function formatSupportingTitle(template: string, work: WorkDescription): string {
  const { workNoun, topic, sourceCount } = work;
  const title = template
    .replace('{sources}', sourceCount ? `${formatSmallNumber(sourceCount)} sources` : 'sources')
    .replace('{work}', `the ${workNoun}`);
  const topicTitle = title.replace('{subject}', () => `on ${topic}`);
  return topic !== null && topicTitle.length <= MAX_STEP_TITLE_LENGTH
    ? topicTitle
    : title.replace('{subject}', `for the ${workNoun}`);
}

function createSupportingStep(step: SupportingStep, work: WorkDescription): StepDraft {
  const wordCount = step.wordShare && work.wordCount ? step.wordShare * work.wordCount : null;
  const lengthFactor =
    isWrittenWork(work.workKind) && work.wordCount
      ? Math.sqrt(work.wordCount / TYPICAL_WORD_COUNT)
      : 1;
  return {
    title: formatSupportingTitle(step.template, work),
    estimatedMinutes: wordCount
      ? estimateDraftingMinutes(wordCount)
      : roundMinutes(step.minutes * lengthFactor),
    // Only a count that the brief states is shown.
    wordCount: null,
    marksLabel: null,
    interimDueDate: null,
  };
}

/** Returns those of `steps` that the work needs beside the brief's own steps, named in `titles`. */
export function createSupportingSteps(
  steps: readonly SupportingStep[],
  work: WorkDescription,
  titles: readonly string[],
): StepDraft[] {
  return steps
    .filter((step) => isStepRequired(step, work, titles))
    .map((step) => createSupportingStep(step, work));
}
