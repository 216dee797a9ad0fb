import { SPECIFIC_TEMPLATES } from './specificTemplates';
import { SUBSTEP_TEMPLATES, type SubstepTemplate } from './substepTemplates';
import { listWords, removeParentheticals } from '../brief-analysis/text/sentences';
import {
  type Activity,
  getInstructionActivity,
  getVerbActivity,
} from '../brief-analysis/vocabulary/verbs';
import { createPhrasePattern } from '../brief-analysis/vocabulary/wordLists';
import { type StepDraft, type Substep, sumMinutes } from '../plans/plan';
import { capitalizeFirstLetter } from '../text/formatText';

const FIRST_SUBSTEP_MINUTES = 5;
const MAX_SUBJECT_LENGTH = 30;

/** "Answer Question 2: " */
const PART_PREFIX_PATTERN = /^[^:]{1,25}: /;
/** "Draft Part A: the ", "Write about " or "Draft the " */
const ACTION_PATTERN = /^(?:[^:]{1,25}: |\S+ (?:about |on |up |out )?)(?:the |an? |my )?/;
/** "Question 2", "Answer Question 2" or "4. " */
const QUESTION_PREFIX_PATTERN = /^(?:(?:\w+ )?(?:Question|Problem|Exercise) \d|\(?\w{1,2}[.)] )/i;
/** "“Method”" */
const QUOTED_NAME_PATTERN = /“([^“”]+)”/;
const PROSE_NOUN_PATTERN =
  createPhrasePattern(`essay, report, paper, proposal, reflection, review, summary,
  memo, background, method, methods, methodology, results, findings, discussion, recommendations`);

type SplittableStep = Pick<StepDraft, 'title' | 'estimatedMinutes' | 'wordCount'>;

function classifyStep({ title, wordCount }: SplittableStep): Activity {
  const activity =
    getInstructionActivity(title.replace(PART_PREFIX_PATTERN, '')) ??
    getVerbActivity(listWords(title)[0] ?? '') ??
    'other';
  if (QUESTION_PREFIX_PATTERN.test(title)) return activity === 'write' ? 'write' : 'solve';
  const isProse = Boolean(wordCount) || title.endsWith('?') || PROSE_NOUN_PATTERN.test(title);
  return activity === 'other' && isProse ? 'write' : activity;
}

function selectTemplate(step: SplittableStep): SubstepTemplate {
  const phrases = [step.title, step.title.replace(PART_PREFIX_PATTERN, '')];
  const specificTemplate = SPECIFIC_TEMPLATES.find(({ titlePattern }) =>
    phrases.some((phrase) => titlePattern.test(phrase)),
  );
  return specificTemplate ?? SUBSTEP_TEMPLATES[classifyStep(step)];
}

/** Returns " for “Method”" for "Draft the method", or nothing if the subject is too long to quote. */
function formatSubject(title: string): string {
  const [firstWord = ''] = listWords(title);
  const object = getVerbActivity(firstWord) ? title.replace(ACTION_PATTERN, '') : title;
  const subject = QUOTED_NAME_PATTERN.exec(title)?.[1] ?? object;
  return subject.length > MAX_SUBJECT_LENGTH ? '' : ` for “${capitalizeFirstLetter(subject)}”`;
}

/** "Make it smaller": splits any step into substeps, the first of which takes five minutes. */
export function splitStep(step: SplittableStep): Substep[] {
  const { estimatedMinutes } = step;
  const title = removeParentheticals(step.title) || step.title;
  const { firstTitle, followUps } = selectTemplate({ ...step, title });
  const substeps = [
    {
      title: firstTitle.replace('{subject}', () => formatSubject(title)),
      estimatedMinutes: FIRST_SUBSTEP_MINUTES,
      isCompleted: false,
    },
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
