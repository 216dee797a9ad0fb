import { capitalizeFirstLetter } from '../../text/formatText';
import { listWords, removeParentheticals } from '../parsing/sentences';
import type { StepDraft, Substep } from '../plan';
import { shortenText } from '../steps/shortenText';
import { type Activity, findGerundVerb, getVerbActivity } from '../vocabulary/verbs';
import { namesWork, NON_PROSE_PATTERN } from '../vocabulary/workNouns';
import { SUBSTEP_TEMPLATES } from './substepTemplates';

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
  const activity = getVerbActivity(findGerundVerb(firstWord) ?? firstWord) ?? 'other';
  if (activity !== 'other' || !namesWork(title)) return activity;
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
  const remainingUnitCount = estimatedMinutes / FIRST_MOVE_MINUTES - 1;
  return [
    {
      title: firstMove.replace('{subject}', () => getSubject(title)),
      estimatedMinutes: FIRST_MOVE_MINUTES,
      isCompleted: false,
    },
    ...followUps.map(([followUpTitle, share]) => ({
      title: followUpTitle,
      estimatedMinutes: Math.max(1, Math.round(remainingUnitCount * share)) * FIRST_MOVE_MINUTES,
      isCompleted: false,
    })),
  ];
}
