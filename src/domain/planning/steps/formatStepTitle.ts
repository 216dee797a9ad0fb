import { capitalizeFirstLetter } from '../../text/formatText';
import { type Deliverable, isQuestion } from '../deliverables/deliverable';
import { trimPunctuation } from '../parsing/sentences';
import { isWrittenWork, MAX_STEP_TITLE_LENGTH, type WorkKind } from '../plan';
import { shortenText } from './shortenText';
import { toMidSentenceCase } from './toMidSentenceCase';
import { findGerundVerb, GUIDANCE_VERB_PATTERN, VERB_BY_NOUN } from '../vocabulary/verbs';
import { createPrefixPattern, DETERMINER_PATTERN } from '../vocabulary/wordLists';
import { hasWorkNoun, NON_PROSE_PATTERN } from '../vocabulary/workNouns';

const MAX_PARENT_NAME_LENGTH = 30;

const VERB_BY_PART_NOUN = new Map([
  ['Question', 'Answer'],
  ['Problem', 'Solve'],
  ['Exercise', 'Do'],
  ['Paragraph', 'Draft'],
  ['Paragraphs', 'Draft'],
]);

/** "A brief analysis of X", capturing "analysis" and X. */
const NOMINALIZATION_PATTERN =
  /^(?:an? |the )?(?:brief |short |clear |detailed |critical )?(\w+) of (.+)/i;
const INDIRECT_QUESTION_PATTERN = createPrefixPattern('how, what, why, which, whether, who, where');
/** "Your topic must be approved" */
const REQUIREMENT_PATTERN = /^(?:\S+ ){1,5}(?:must|should|is required|needs)\b/;
/** Text that makes no sense outside the brief, or that the step shows separately. */
const NOISE_PATTERN =
  /^(?:submission|provision) of |^\d (?=[A-Z])| (?:if|for|that|to|with|of)$|[ -]*https?:\S+|,? (?:as follows|(?:given |shown |listed |described )?(?:below|above))$|[ ,:–—-]{1,3}\d+ ?(?:marks|points|pts)$|(?::| [–—-]) \d+ ?%$|[,;]? (?:and|or)$/gi;

/** Returns `phrase` as a command if it already implies its verb, as "choosing a topic" does. */
function convertToImperative(phrase: string): string | null {
  const [, firstWord = '', remainder = ''] = /^(\w+) (?!of )(.+)/.exec(phrase) ?? [];
  if (GUIDANCE_VERB_PATTERN.test(firstWord) && /^[a-z]/.test(remainder)) return phrase;
  const gerundVerb = findGerundVerb(firstWord);
  if (gerundVerb && DETERMINER_PATTERN.test(remainder)) return `${gerundVerb} ${remainder}`;
  if (INDIRECT_QUESTION_PATTERN.test(phrase)) return `explain ${phrase}`;

  const [, noun = '', object = ''] = NOMINALIZATION_PATTERN.exec(phrase) ?? [];
  const verb = VERB_BY_NOUN.get(noun.toLowerCase());
  return verb ? `${verb} ${object}` : null;
}

function formatNounPhrase(phrase: string, workKind: WorkKind, hasWordCount: boolean): string {
  if (REQUIREMENT_PATTERN.test(phrase)) return `Check: ${phrase}`;
  if (!hasWorkNoun(phrase)) {
    if (!isWrittenWork(workKind))
      return `${workKind === 'presentation' ? 'Cover' : 'Work on'} ${phrase}`;
    const isSectionName = phrase.split(' ').length <= 2 && !DETERMINER_PATTERN.test(phrase);
    return isSectionName ? `Draft the ${phrase} section` : `Write about ${phrase}`;
  }
  const hasDeterminer = DETERMINER_PATTERN.test(phrase) || /^\d+ /.test(phrase);
  const [head = ''] = phrase.split(/ (?:of|on|for|with|that|in) /, 1);
  const verb = NON_PROSE_PATTERN.test(head) && !hasWordCount ? 'Prepare' : 'Draft';
  return `${verb} ${hasDeterminer ? '' : 'the '}${phrase}`;
}

function getPartVerb({ partName, wordCount, text }: Deliverable, workKind: WorkKind): string {
  const [noun = ''] = partName?.split(' ') ?? [];
  const isProseSection =
    isWrittenWork(workKind) &&
    (noun === 'Part' || noun === 'Section') &&
    !NON_PROSE_PATTERN.test(text);
  return VERB_BY_PART_NOUN.get(noun) ?? (wordCount !== null || isProseSection ? 'Draft' : 'Do');
}

/** "Draft Part A: the theory" needs the part's name for its verb. "Plot the data (Task 2)" does not. */
function startsWithPartName(deliverable: Deliverable): boolean {
  const { partName, activity } = deliverable;
  return (
    partName !== null && (isQuestion(deliverable) || activity === null || activity === 'question')
  );
}

function formatAction(deliverable: Deliverable, workKind: WorkKind): string {
  const { activity, partName, wordCount } = deliverable;
  const text = trimPunctuation(deliverable.text.replace(NOISE_PATTERN, ''));
  if (startsWithPartName(deliverable)) {
    const action = `${getPartVerb(deliverable, workKind)} ${partName}`;
    return text === '' ? action : `${action}: ${toMidSentenceCase(text)}`;
  }
  if (activity === 'question') return `Answer: ${toMidSentenceCase(text)}`;
  if (activity !== null) return text;
  const phrase = toMidSentenceCase(text);
  return convertToImperative(phrase) ?? formatNounPhrase(phrase, workKind, wordCount !== null);
}

/** Returns, for example, " (Part 1, Task 2)". */
function formatSource(deliverable: Deliverable): string {
  const names = [
    deliverable.parentName && shortenText(deliverable.parentName, MAX_PARENT_NAME_LENGTH),
    !startsWithPartName(deliverable) && deliverable.partName,
  ].filter(Boolean);
  return names.length > 0 ? ` (${names.join(', ')})` : '';
}

/** Returns a title that starts with a verb and keeps the brief's own words. */
export function formatStepTitle(deliverable: Deliverable, workKind: WorkKind): string {
  const source = formatSource(deliverable);
  // One character is reserved for the question mark.
  const maxLength = MAX_STEP_TITLE_LENGTH - source.length - 1;
  const title = shortenText(capitalizeFirstLetter(formatAction(deliverable, workKind)), maxLength);
  const needsQuestionMark = deliverable.activity === 'question' && !/[?…]$/.test(title);
  return `${title}${needsQuestionMark ? '?' : ''}${source}`;
}
