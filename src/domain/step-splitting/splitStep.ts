import { SUBSTEP_TEMPLATES, type StepKind } from './substepTemplates';
import { listWords, removeParentheticals } from '../brief-analysis/text/sentences';
import { getInstructionActivity, getVerbActivity } from '../brief-analysis/vocabulary/verbs';
import { createPhrasePattern, toAlternation } from '../brief-analysis/vocabulary/wordLists';
import { type StepDraft, type Substep, sumMinutes } from '../plans/plan';

const FIRST_SUBSTEP_MINUTES = 5;

/** "Answer Question 2: " */
const PART_PREFIX_PATTERN = /^[^:]{1,25}: /;
/** "Question 2", "Answer Question 2" or "4. " */
const QUESTION_PREFIX_PATTERN = /^(?:(?:\w+ )?(?:Question|Problem|Exercise) \d|\(?\w{1,2}[.)] )/i;
const PROSE_NOUN_PATTERN =
  createPhrasePattern(`essay, report, paper, proposal, reflection, review, summary,
  memo, background, method, methods, methodology, results, findings, discussion, recommendations`);
/** "Proofread and submit the essay" */
const SUBMISSION_PATTERN = /^(?:(?:\w+ ){1,2}and )?(?:submit|upload|hand in)\b/i;
const PRODUCTION_VERBS = toAlternation('draft, write, prepare, make, create, design, do, finish');

/** Matches "Slides" or "Make the final slides" for the noun "slides", but not "Read the slides". */
function createProductPattern(nounList: string): RegExp {
  return new RegExp(`^(?:${PRODUCTION_VERBS} (?:\\S+ ){0,3}?)?${toAlternation(nounList)}\\b`, 'i');
}

/** The steps whose verb does not determine the substeps. The first match is used. */
const TITLE_PATTERNS: readonly (readonly [StepKind, RegExp])[] = [
  ['submission', SUBMISSION_PATTERN],
  ['citations', createProductPattern('check the citations, references, reference list')],
  ['summary', createProductPattern('intro, introduction, conclusion, conclusions, abstract')],
  ['slides', createProductPattern('slide, slides, presentation, poster')],
];

type SplittableStep = Pick<StepDraft, 'title' | 'estimatedMinutes' | 'wordCount'>;

function classifyStep({ title, wordCount }: SplittableStep): StepKind {
  const task = title.replace(PART_PREFIX_PATTERN, '');
  const match = TITLE_PATTERNS.find(([, pattern]) => pattern.test(title) || pattern.test(task));
  if (match) return match[0];
  const activity =
    getInstructionActivity(task) ?? getVerbActivity(listWords(title)[0] ?? '') ?? 'other';
  if (QUESTION_PREFIX_PATTERN.test(title)) return activity === 'write' ? 'write' : 'solve';
  const isProse = Boolean(wordCount) || title.endsWith('?') || PROSE_NOUN_PATTERN.test(title);
  return activity === 'other' && isProse ? 'write' : activity;
}

/** "Make it smaller": splits any step into substeps, the first of which takes five minutes. */
export function splitStep(step: SplittableStep): Substep[] {
  const { estimatedMinutes } = step;
  const title = removeParentheticals(step.title) || step.title;
  const { firstTitle, followUps } = SUBSTEP_TEMPLATES[classifyStep({ ...step, title })];
  const substeps = [
    { title: firstTitle, estimatedMinutes: FIRST_SUBSTEP_MINUTES, isCompleted: false },
  ];

  // Rounding each end time, not each duration, keeps the total equal to the step's estimate.
  const increment = estimatedMinutes >= 45 ? 5 : 1;
  let elapsedShare = 0;
  for (const [followUpTitle, share] of followUps) {
    elapsedShare += share;
    const endTime =
      FIRST_SUBSTEP_MINUTES + (estimatedMinutes - FIRST_SUBSTEP_MINUTES) * elapsedShare;
    const minutes = Math.round(endTime / increment) * increment - sumMinutes(substeps);
    substeps.push({ title: followUpTitle, estimatedMinutes: minutes, isCompleted: false });
  }
  return substeps;
}
