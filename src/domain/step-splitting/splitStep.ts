import { SPECIFIC_TEMPLATES } from './specificTemplates';
import { SUBSTEP_TEMPLATES, type SubstepTemplate } from './substepTemplates';
import { getImperativeActivity } from '../brief-analysis/text/instructions';
import { listWords, removeParentheticals } from '../brief-analysis/text/sentences';
import { type Activity, findGerundVerb, getVerbActivity } from '../brief-analysis/vocabulary/verbs';
import { hasWorkNoun, NON_PROSE_PATTERN } from '../brief-analysis/vocabulary/workNouns';
import { type StepDraft, type Substep, sumMinutes } from '../plans/plan';
import { capitalizeFirstLetter } from '../text/formatText';

const FIRST_SUBSTEP_MINUTES = 5;
const MAX_SUBJECT_LENGTH = 30;

/** "Answer Question 2: " */
const PART_PREFIX_PATTERN = /^[^:]{1,25}: /;
/** "Draft Part A: the ", "Write about " or "Draft the " */
const ACTION_PATTERN = /^(?:[^:]{1,25}: |\S+ (?:about |on |up |out )?)(?:the |an? |my )?/;
const QUESTION_PREFIX_PATTERN = /^(?:Answer Question|Solve Problem|Do Exercise|Work through) /i;
const QUOTED_NAME_PATTERN = /“([^“”]+)”/;

function classifyTitle(title: string): Activity {
  // An unnumbered question is treated as a writing task.
  if (title.startsWith('Answer: ')) return 'write';
  const [firstWord = ''] = listWords(title);
  const activity =
    getImperativeActivity(title.replace(PART_PREFIX_PATTERN, '')) ??
    getVerbActivity(findGerundVerb(firstWord) ?? firstWord) ??
    'other';
  if (QUESTION_PREFIX_PATTERN.test(title)) return activity === 'write' ? 'write' : 'solve';
  if (activity !== 'other' || !hasWorkNoun(title)) return activity;
  return NON_PROSE_PATTERN.test(title) ? 'build' : 'write';
}

function selectTemplate(title: string): SubstepTemplate {
  const phrases = [title, title.replace(PART_PREFIX_PATTERN, '')];
  const specificTemplate = SPECIFIC_TEMPLATES.find(({ titlePattern }) =>
    phrases.some((phrase) => titlePattern.test(phrase)),
  );
  return specificTemplate ?? SUBSTEP_TEMPLATES[classifyTitle(title)];
}

/** Returns " for “Method”" for "Draft the method", or nothing if the subject is too long to quote. */
function formatSubject(title: string): string {
  const [firstWord = ''] = listWords(title);
  const object = getVerbActivity(firstWord) ? title.replace(ACTION_PATTERN, '') : title;
  const subject = QUOTED_NAME_PATTERN.exec(title)?.[1] ?? object;
  return subject.length > MAX_SUBJECT_LENGTH ? '' : ` for “${capitalizeFirstLetter(subject)}”`;
}

/** "Make it smaller": splits any step into substeps, the first of which takes five minutes. */
export function splitStep(step: Pick<StepDraft, 'title' | 'estimatedMinutes'>): Substep[] {
  const { estimatedMinutes } = step;
  const title = removeParentheticals(step.title) || step.title;
  const { firstTitle, followUps } = selectTemplate(title);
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
