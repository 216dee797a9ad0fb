import { isWrittenWork, MAX_STEP_TITLE_LENGTH, type WorkKind } from '../../plans/plan';
import { capitalizeFirstLetter } from '../../text/formatText';
import { type Deliverable, isQuestion } from '../deliverables/deliverable';
import { MAX_PARENT_NAME_LENGTH } from '../deliverables/findWording';
import { DATE_PATTERN } from '../text/parseDates';
import { trimPunctuation } from '../text/sentences';
import { shortenText } from '../text/shortenText';
import { toMidSentenceCase } from '../text/toMidSentenceCase';
import { convertGerundPhrase, GUIDANCE_VERB_PATTERN, VERB_BY_NOUN } from '../vocabulary/verbs';
import {
  createPhrasePattern,
  createPrefixPattern,
  DETERMINER_PATTERN,
} from '../vocabulary/wordLists';
import { hasWorkNoun, NON_PROSE_PATTERN } from '../vocabulary/workNouns';

const MAX_SECTION_NAME_WORD_COUNT = 4;
const MIN_DESCRIPTION_LENGTH = 30;

const VERB_BY_PART_NOUN = new Map([
  ['Question', 'Answer'],
  ['Problem', 'Solve'],
  ['Exercise', 'Do'],
  ['Slide', 'Make'],
  ['Slides', 'Make'],
  ['Paragraph', 'Draft'],
  ['Paragraphs', 'Draft'],
]);

/** "A brief analysis of X", capturing "analysis" and X. */
const NOMINALIZATION_PATTERN =
  /^(?:an? |the )?(?:brief |short |clear |detailed |critical )?(\w+) (?:of|(?<=answers )to) (.+)/i;
/** "load_data", "main()" or "board.py" */
const IDENTIFIER_PATTERN = /^\w+[_(.]/;
/** These name work only as the last word: "Site map", but not "Map projections". */
const OUTPUT_NOUN_PATTERN = /\b(?:map|log|model|section)$/i;
/** " on " in "a report on the video" */
const MODIFIER_START_PATTERN = / (?:on|for|with|that|in) /;
const PROJECT_STAGE_PATTERN = createPhrasePattern('testing$, implementation$');
const VERSION_PATTERN = createPhrasePattern('draft, final');
const INDIRECT_QUESTION_PATTERN = createPrefixPattern('how, what, why, which, whether, who, where');
/** "Your topic must be approved" */
const REQUIREMENT_PATTERN = /^(?:\S+ ){1,5}(?:must|should|is required|needs)\b/;
/** Text that makes no sense outside the brief, or that the step shows separately, in order of removal. */
const OMITTED_TEXT_PATTERNS = [
  // "Submission of a report", "2 Results"
  /^(?:(?:[Ss]ubmission|[Pp]rovision) of |\d (?=[A-Z]))/,
  /[ -]*https?:\S+/g,
  // "… – 10 marks", "…: 40%", "…the treaty. 20"
  /(?:[ ,:–—-]{1,3}\d+ ?(?:marks|points|pts)|(?::| [–—-]) \d+ ?%|(?<=[a-z]{4}[.?]) \d\d?)$/i,
  // "… by 19/03/2027", "… by Friday 5 May"
  new RegExp(`,? (?:by|before|no later than) [\\w ,:]{0,25}?(?:${DATE_PATTERN.source}).*`, 'i'),
  // "…; and"
  /[,;]? (?:and|or)$/,
  // "… shown below", "… for the following cases"
  /,? (?:as follows|(?:given |shown |listed |described )?(?:below|above)|(?:but )?(?:for|on|of|with|using) the following(?: \w+)?)$/,
  // The end of a lead-in.
  / (?:if|for|that|to|with|of)$/,
];
/** The brief's author in "Email me" or "Show us". */
const AUTHOR_PRONOUN_PATTERN = /(?<=^\w+ | (?:to|with) )(?:me|us)\b/;

/** "use two sources", capturing the verb and its object, but not "use of sources". */
const VERB_AND_OBJECT_PATTERN = /^(\w+) (?!of )(.+)/;
/** "two sources", but not the end of "use cases" or "Focus Group". */
const OBJECT_PATTERN = /^(?!cases?\b)[a-z]/;
/** "a calibration curve", "three sketches" */
const INDEFINITE_PATTERN = /^(?:an?|at least|one|two|three|four|five) /;
/** "P" in "Plot", but not in "PID". */
const SENTENCE_CAPITAL_PATTERN = /^[A-Z](?=[a-z ])/;

function normalizeWording(text: string): string {
  const trimmedText = OMITTED_TEXT_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, ''),
    trimPunctuation(text),
  );
  return trimPunctuation(trimmedText.replace(AUTHOR_PRONOUN_PATTERN, 'your tutor'));
}

/** Returns `phrase` as a command if it already implies its verb, as "choosing a topic" does. */
function convertToImperative(phrase: string): string | null {
  const [, firstWord = '', remainder = ''] = VERB_AND_OBJECT_PATTERN.exec(phrase) ?? [];
  if (GUIDANCE_VERB_PATTERN.test(firstWord) && OBJECT_PATTERN.test(remainder)) return phrase;

  if (phrase.endsWith('?')) return `answer: ${phrase}`;
  if (INDIRECT_QUESTION_PATTERN.test(phrase)) return `explain ${phrase}`;

  const [, noun = '', object = ''] = NOMINALIZATION_PATTERN.exec(phrase) ?? [];
  const verb = VERB_BY_NOUN.get(noun.toLowerCase());
  return verb ? `${verb} ${object}` : convertGerundPhrase(phrase);
}

function selectVerb(phrase: string, hasWordCount: boolean): string {
  const [head = ''] = phrase.split(MODIFIER_START_PATTERN, 1);
  if (PROJECT_STAGE_PATTERN.test(head) && !hasWordCount) return 'Do';
  if (NON_PROSE_PATTERN.test(head) && !hasWordCount) return 'Prepare';
  return VERSION_PATTERN.test(head) ? 'Write' : 'Draft';
}

function formatNounPhrase(text: string, workKind: WorkKind, hasWordCount: boolean): string {
  const phrase = toMidSentenceCase(text);
  if (REQUIREMENT_PATTERN.test(phrase)) return `Check: ${phrase}`;
  const hasDeterminer =
    (DETERMINER_PATTERN.test(phrase) && !/^\w+-/.test(phrase)) || /^\d+ /.test(phrase);
  if (hasWorkNoun(phrase) || OUTPUT_NOUN_PATTERN.test(phrase)) {
    return `${selectVerb(phrase, hasWordCount)} ${hasDeterminer ? '' : 'the '}${phrase}`;
  }
  // "A calibration curve" is a thing to make, whereas "the role of the unions" is a topic.
  if (INDEFINITE_PATTERN.test(phrase)) return `Prepare ${phrase}`;
  const isSectionName = phrase.split(' ').length <= MAX_SECTION_NAME_WORD_COUNT && !hasDeterminer;
  if (workKind === 'presentation') {
    return isSectionName
      ? `Prepare the “${formatName(text)}” section`
      : `Prepare what you’ll say on ${phrase}`;
  }
  if (workKind === 'essay' || workKind === 'report' || hasWordCount) {
    return isSectionName ? `Draft the “${formatName(text)}” section` : `Write about ${phrase}`;
  }
  // Quotation marks spare the choice of an article.
  return hasDeterminer ? `Work on ${phrase}` : `Work on “${formatName(text)}”`;
}

/** Returns "Site survey" for "SITE SURVEY" or "site survey". */
function formatName(name: string): string {
  if (IDENTIFIER_PATTERN.test(name)) return name;
  return capitalizeFirstLetter(name === name.toUpperCase() ? toMidSentenceCase(name) : name);
}

function getPartVerb({ partName, wordCount, text }: Deliverable, workKind: WorkKind): string {
  const [noun = ''] = partName?.split(' ') ?? [];
  const isProseSection =
    isWrittenWork(workKind) &&
    (noun === 'Part' || noun === 'Section') &&
    !NON_PROSE_PATTERN.test(text);
  return (
    VERB_BY_PART_NOUN.get(noun) ?? (wordCount !== null || isProseSection ? 'Draft' : 'Complete')
  );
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
  const text = normalizeWording(deliverable.text);
  if (startsWithPartName(deliverable)) {
    const action = `${getPartVerb(deliverable, workKind)} ${partName}`;
    const phrase =
      activity === null || activity === 'question'
        ? toMidSentenceCase(text)
        : text.replace(SENTENCE_CAPITAL_PATTERN, (letter) => letter.toLowerCase());
    return text === '' ? action : `${action}: ${phrase}`;
  }
  if (activity === 'question') return `Answer: ${toMidSentenceCase(text)}`;
  if (activity !== null) return text;
  return (
    convertToImperative(toMidSentenceCase(text)) ??
    formatNounPhrase(text, workKind, wordCount !== null)
  );
}

/** Returns, for example, " (Part 1, Task 2)". */
function formatSource(deliverable: Deliverable): string {
  const names = [
    deliverable.parentName &&
      shortenText(formatName(deliverable.parentName), MAX_PARENT_NAME_LENGTH),
    !startsWithPartName(deliverable) && deliverable.partName,
  ].filter(Boolean);
  return names.length > 0 ? ` (${names.join(', ')})` : '';
}

/** Appends `description` only if it fits without an ellipsis. */
function appendDescription(title: string, description: string | null, maxLength: number): string {
  const availableLength = maxLength - `${title}: `.length;
  if (description === null || title.includes(':') || availableLength < MIN_DESCRIPTION_LENGTH)
    return title;
  const text = shortenText(toMidSentenceCase(description), availableLength);
  return text.endsWith('…') ? title : `${title}: ${text}`;
}

/** Returns a title that starts with a verb and keeps the brief's own words. */
export function formatStepTitle(deliverable: Deliverable, workKind: WorkKind): string {
  const source = formatSource(deliverable);
  // One character is reserved for the question mark.
  const maxLength = MAX_STEP_TITLE_LENGTH - source.length - 1;
  const title = shortenText(capitalizeFirstLetter(formatAction(deliverable, workKind)), maxLength);
  const needsQuestionMark = deliverable.activity === 'question' && !/[?…]$/.test(title);
  if (needsQuestionMark) return `${title}?${source}`;
  return appendDescription(title, deliverable.description, maxLength) + source;
}
