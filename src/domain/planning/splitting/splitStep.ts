import { capitalizeFirstLetter } from '../../text/formatText';
import { getImperativeActivity } from '../parsing/instructions';
import { listWords, removeParentheticals } from '../parsing/sentences';
import { type StepDraft, type Substep, sumMinutes } from '../plan';
import { SUBSTEP_TEMPLATES } from './substepTemplates';
import { shortenText } from '../steps/shortenText';
import { type Activity, findGerundVerb, getVerbActivity } from '../vocabulary/verbs';
import { hasWorkNoun, NON_PROSE_PATTERN } from '../vocabulary/workNouns';

const FIRST_MOVE_MINUTES = 5;
const MAX_SUBJECT_LENGTH = 40;

/** Titles whose first verb alone would mislead. */
const ACTIVITY_OVERRIDES: readonly (readonly [RegExp, Activity])[] = [
  [/^(?:revise the|tidy|write up and submit)\b/i, 'check'],
  [/^review your notes\b/i, 'read'],
  [/^(?:submit|upload|hand in)\b/i, 'send'],
  [/^unpack\b/i, 'outline'],
  [/^do exercise\b/i, 'solve'],
  [/^(?:write (?:\S+ ){0,3}(?:program|code|function|script|tests)|analyse the data)\b/i, 'build'],
];
/** "Draft Part A: ", "Write about " or "Draft " */
const ACTION_PATTERN = /^(?:[^:]{1,25}: |\S+ (?:about |on |up |out )?)/;

function classifyTitle(title: string): Activity {
  const override = ACTIVITY_OVERRIDES.find(([pattern]) => pattern.test(title));
  if (override) return override[1];
  const [firstWord = ''] = listWords(title);
  const activity =
    getImperativeActivity(title) ??
    getVerbActivity(findGerundVerb(firstWord) ?? firstWord) ??
    'other';
  if (activity !== 'other' || !hasWorkNoun(title)) return activity;
  return NON_PROSE_PATTERN.test(title) ? 'build' : 'write';
}

function getSubject(title: string): string {
  const [firstWord = ''] = listWords(title);
  const text = removeParentheticals(title) || title;
  const subject = getVerbActivity(firstWord) ? text.replace(ACTION_PATTERN, '') : text;
  return capitalizeFirstLetter(shortenText(subject, MAX_SUBJECT_LENGTH));
}

/** "Make it smaller": splits any step into substeps, the first of which takes five minutes. */
export function splitStep({
  title,
  estimatedMinutes,
}: Pick<StepDraft, 'title' | 'estimatedMinutes'>): Substep[] {
  const { firstMove, followUps } = SUBSTEP_TEMPLATES[classifyTitle(title)];
  const firstTitle = firstMove.replace('{subject}', () => getSubject(title));
  const substeps = [
    { title: firstTitle, estimatedMinutes: FIRST_MOVE_MINUTES, isCompleted: false },
  ];

  // Rounding each end time, not each duration, keeps the total equal to the step's estimate.
  const increment = estimatedMinutes >= 45 ? 5 : 1;
  let elapsedShare = 0;
  for (const [followUpTitle, share] of followUps) {
    elapsedShare += share;
    const endTime = FIRST_MOVE_MINUTES + (estimatedMinutes - FIRST_MOVE_MINUTES) * elapsedShare;
    const minutes = Math.round(endTime / increment) * increment - sumMinutes(substeps);
    substeps.push({ title: followUpTitle, estimatedMinutes: minutes, isCompleted: false });
  }
  return substeps;
}
