import { mean, sum } from 'd3-array';

import { CHOOSE_QUESTION, SUPPORTING_STEPS, type SupportingStep } from './supportingSteps';
import {
  createStepDraft,
  MAX_STEP_COUNT,
  type StepDraft,
  sumMinutes,
  WORK_KIND_LABELS,
  type WorkOutline,
} from '../../plans/plan';
import type { StatedDeadline } from '../facts/findDeadlines';
import type { BriefLine } from '../parsing/briefLines';
import { describePart, type PartDescription } from '../parts/describePart';
import { containsEveryWord } from '../text/sentences';

export interface BriefContent {
  lines: BriefLine[];
  /** True if the brief offers alternative questions or topics. */
  hasChoice: boolean;
  interimDeadlines: StatedDeadline[];
}

/** About 270 words an hour, with thinking and looking things up. */
const DRAFTING_MINUTES_PER_WORD = 0.22;
const MIN_STEP_MINUTES = 30;
const MAX_STEP_MINUTES = 20 * 60;
/** One supporting step before the parts and two after them, however many parts there are. */
const MIN_SUPPORTING_STEP_COUNT = 3;
/** The ", " and " and " of "Plan, poster and report" */
const NAME_SEPARATOR_PATTERN = /, | and /;

/** Rounds to a quarter of an hour, or to half an hour above two hours. */
function roundMinutes(minutes: number): number {
  const increment = minutes > 120 ? 30 : 15;
  const roundedMinutes = Math.round(minutes / increment) * increment;
  return Math.min(MAX_STEP_MINUTES, Math.max(MIN_STEP_MINUTES, roundedMinutes));
}

function createSupportingStep(
  { title: template, minutes, wordShare }: SupportingStep,
  outline: WorkOutline,
): StepDraft {
  const title = template.replace(
    '{work}',
    `the ${WORK_KIND_LABELS[outline.workKind].toLowerCase()}`,
  );
  const wordCount =
    wordShare && outline.wordCount ? Math.round(outline.wordCount * wordShare) : null;
  const draftingMinutes = wordCount === null ? minutes : wordCount * DRAFTING_MINUTES_PER_WORD;
  return {
    ...createStepDraft(title, roundMinutes(draftingMinutes)),
    wordCount,
    sourceKey: template,
  };
}

/** A part's time follows its word count, or else its share of `bodyMinutes` by marks. */
function createPartSteps(
  { lines }: BriefContent,
  { parts, workKind }: WorkOutline,
  bodyMinutes: number,
): StepDraft[] {
  const getMarks = ({ marksLabel }: PartDescription): number => Number.parseFloat(marksLabel ?? '');
  const entries = parts.map((part) => ({ part, description: describePart(lines, part, workKind) }));
  const meanMarks = mean(entries, ({ description }) => getMarks(description)) ?? 1;

  return entries.map(({ part, description }) => {
    const minutes = description.wordCount
      ? description.wordCount * DRAFTING_MINUTES_PER_WORD
      : (bodyMinutes / Math.max(2, parts.length)) * (getMarks(description) / meanMarks || 1);
    return {
      ...description,
      estimatedMinutes: roundMinutes(minutes),
      interimDueDate: null,
      sourceKey: `${part.lineIndex} ${description.title}`,
    };
  });
}

/** Gives each interim deadline to the first step that names everything the deadline is for. */
function linkInterimDeadlines(
  steps: StepDraft[],
  deadlines: readonly StatedDeadline[],
): StepDraft[] {
  const links = deadlines.flatMap(({ title, date }) =>
    title.split(NAME_SEPARATOR_PATTERN).map((name) => ({
      date,
      step: steps.find((step) => containsEveryWord(step.title, name)),
    })),
  );
  return steps.map((step) => ({
    ...step,
    interimDueDate: links.find((link) => link.step === step)?.date ?? null,
  }));
}

/** Returns the steps for the parts of `outline`, between those that its kind of work needs. */
export function composeSteps(brief: BriefContent, outline: WorkOutline): StepDraft[] {
  const { before, body, after } = SUPPORTING_STEPS[outline.workKind];
  const createSteps = (templates: readonly SupportingStep[]): StepDraft[] =>
    templates.map((template) => createSupportingStep(template, outline));

  const partSteps = createPartSteps(brief, outline, sumMinutes(createSteps(body)));
  const hasWordsLeft =
    sum(partSteps, ({ wordCount }) => wordCount) < (outline.wordCount ?? Infinity);
  const isNeeded = ({ wordShare, coveredBy }: SupportingStep): boolean =>
    (hasWordsLeft || !wordShare) && !partSteps.some(({ title }) => coveredBy?.test(title));

  const openingSteps = createSteps(brief.hasChoice ? [CHOOSE_QUESTION, ...before] : before);
  // One part does not divide the work, so the usual main steps stay.
  const mainSteps = [
    ...partSteps,
    ...(partSteps.length > 1 ? [] : createSteps(body.filter(isNeeded))),
  ];
  const closingSteps = createSteps(after.filter(isNeeded));

  const freeCount = Math.max(MIN_SUPPORTING_STEP_COUNT, MAX_STEP_COUNT - mainSteps.length);
  const openingCount = Math.min(openingSteps.length, freeCount - 2);
  return linkInterimDeadlines(
    [
      ...openingSteps.slice(0, openingCount),
      ...mainSteps,
      ...closingSteps.slice(openingCount - freeCount),
    ],
    brief.interimDeadlines,
  );
}
