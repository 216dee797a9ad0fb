import { convertToCommand } from './convertToCommand';
import {
  CELL_SEPARATOR,
  isTitleCase,
  removeParentheticals,
  splitSentences,
  trimPunctuation,
} from './sentences';
import { ADVICE_PATTERN, RULE_PATTERN } from '../vocabulary/listCues';
import { type Activity, AMBIGUOUS_VERBS, canBeVerb, getVerbActivity } from '../vocabulary/verbs';
import { createPrefixPattern, DETERMINER_PATTERN, toAlternation } from '../vocabulary/wordLists';
import { ARTIFACT_LIST } from '../vocabulary/workNouns';

/** A sentence that tells the student to do something, or asks a question. */
export interface Instruction {
  /** From the verb or the question word on. */
  text: string;
  activity: Activity | 'question';
}

/** Later text cannot affect a title, so long sentences are cut before they are analysed. */
const MAX_SENTENCE_LENGTH = 500;
const RULE_SEARCH_LENGTH = 45;

const ADVERBS = toAlternation(
  'please, first, second, third, then, next, now, also, and, afterward, afterwards, hence',
);
/** "Then, critically ", but not the verb of "Apply the model". */
const LEADING_ADVERBS_PATTERN = new RegExp(`^(?:(?:${ADVERBS}|[a-z]{3,}(?<!p)ly),? )+`, 'i');

const SUBJECTS = toAlternation(`you, students, each *, your group,
  your team, groups, teams, candidates, the candidate, the student, learners, answer, response, it, section, part, paragraph, introduction,
  conclusion, analysis, discussion, ${ARTIFACT_LIST}`);
const MODAL_VERBS = toAlternation('must, should, will, shall');
/** "need to", "are also expected to", "will be asked to" */
const OBLIGATION_VERBS =
  '(?:will (?:also |then |first )?)?(?:needs?|have|are|(?:is|are|be) (?:also |then |now )?(?:required|asked|expected|going)) to';
/** "You are required to ", "Your first task is to ", "This part asks you to " */
const OBLIGATION_PATTERN = new RegExp(
  `\\b(?<!which |(?<!after )that )(?:${SUBJECTS} (?:also |then |now |first )?(?:${OBLIGATION_VERBS}|${MODAL_VERBS})|your responsibility to|you[’']ll(?: need to)?|(?:task|job|goal|assignment)\\b[\\w ]{0,30} (?:is|will be) to|(?:asks?|requires?|expects?|invites?|want|like) you to) `,
  'i',
);
const INTRODUCTORY_PHRASE_PATTERN =
  createPrefixPattern(`*ing, based on, with, along with, in, for, from,
  after, once, since, because, although, before,
  given, as, on, by, at, to, through, throughout, within, under, while, when, where`);
const QUESTION_START_PATTERN =
  createPrefixPattern(`what, how, why, when, where, which, who, to what,
  is, are, was, were, do, does, did, can, could, should, would, will, has, have`);
/** "What do you know", which is a question even without its question mark. */
const DIRECT_QUESTION_PATTERN =
  /^(?:what|how|why) (?:do|does|did|(?:will|would|can) you|(?:is|are) the) /i;
/** After a verb-like word, these show that it is a noun or an auxiliary: "Outline of", "Do you". */
const NON_OBJECT_PATTERN = createPrefixPattern(
  'of, is, are, was, were, has, should, must, will, may, can, you, not, due',
);
const OBJECT_START_PATTERN = createPrefixPattern(
  'how, what, why, whether, if, and, up, out, it, for, on',
);
const MAX_NOUN_PHRASE_WORD_COUNT = 4;

/** The object of an unlisted verb, as in "Reconstruct the argument". */
const DIRECT_OBJECT_PATTERN = /^(?:the|an?|your|his|her|\w+['’]s|them|one of|out|up) [a-z]/;
/** Commands whose object changes the activity of their verb. */
const ACTIVITY_OVERRIDES: readonly (readonly [RegExp, Activity])[] = [
  // "Find the limit", whereas "Find three articles" is research.
  [/^find (?:the|all|its|their) /i, 'solve'],
  // "Make an original argument"
  [/^make (?:\S+ ){0,2}?(?:argument|case|claim|links|recommendations?)\b/i, 'write'],
  // "Write a recursive function"
  [/^write (?:\S+ ){0,3}?(?:program|code|functions?|class|quer(?:y|ies)|tests)\b/i, 'build'],
  // "Develop a clear thesis"
  [/^(?:develop|construct|build) (?:\S+ ){0,2}?thesis\b/i, 'outline'],
];
/** "Consider how…", "Think of a…" */
const INDIRECT_TASK_PATTERN = /^(?:consider (?:how|why|whether)|think of an?)\b/i;

function isNounPhrase(words: readonly string[]): boolean {
  const hasOwnVerb = words.slice(1, 3).some((word) => NON_OBJECT_PATTERN.test(word));
  // After "You should" a short clause is a command, although alone it would be a heading.
  const isShortName =
    words.length <= MAX_NOUN_PHRASE_WORD_COUNT &&
    (words.length < 3 || /^[A-Z]/.test(words[0] ?? ''));
  return isShortName || isTitleCase(words.join(' ')) || hasOwnVerb;
}

function isImperativeWithUnknownVerb(verb: string, object: string): boolean {
  return (
    INDIRECT_TASK_PATTERN.test(`${verb} ${object}`) ||
    (canBeVerb(verb) && DIRECT_OBJECT_PATTERN.test(object))
  );
}

/** Returns the activity of the imperative verb that starts `text`, if one does. */
export function getImperativeActivity(text: string): Activity | null {
  const words = text.split(' ', 12);
  const verb = (words[0] ?? '').replace(/,$/, '').toLowerCase();
  const activity = getVerbActivity(verb);
  const object = words.slice(1).join(' ');
  if (object === '' || NON_OBJECT_PATTERN.test(object) || ADVICE_PATTERN.test(text)) return null;
  if (!activity) return isImperativeWithUnknownVerb(verb, object) ? 'other' : null;
  const override = ACTIVITY_OVERRIDES.find(([pattern]) => pattern.test(text));
  if (override) return override[1];
  if (!AMBIGUOUS_VERBS.has(verb)) return activity;
  if (/^with\b/.test(object)) return null;
  const hasObject = DETERMINER_PATTERN.test(object) || OBJECT_START_PATTERN.test(object);
  return hasObject || !isNounPhrase(words) ? activity : null;
}

/** The task of "Go to the gallery and sketch one bust" is its second command. */
const MINOR_COMMAND_PATTERN = /^(?:go|look|think|swap|pair|join|get|open|sit) .*? and /i;

/** Returns each ending of `sentence` at which its main clause could start. */
function listMainClauses(sentence: string): string[] {
  const clauses = [sentence];
  const obligation = OBLIGATION_PATTERN.exec(sentence);
  const separatorPattern = INTRODUCTORY_PHRASE_PATTERN.test(sentence) ? /[,:] /g : /: /g;
  for (const separator of sentence.slice(0, obligation?.index).matchAll(separatorPattern)) {
    clauses.push(sentence.slice(separator.index + separator[0].length));
  }
  if (obligation) clauses.push(sentence.slice(obligation.index + obligation[0].length));
  if (MINOR_COMMAND_PATTERN.test(sentence))
    clauses.push(sentence.replace(MINOR_COMMAND_PATTERN, ''));
  const mainClauses = clauses.map((clause) => clause.replace(LEADING_ADVERBS_PATTERN, ''));
  return [...mainClauses, ...mainClauses.flatMap((clause) => convertToCommand(clause) ?? [])];
}

/** "Use the model to predict sales" is a task, whereas "Use headings" is advice. */
const TOOL_USE_PATTERN = /^(?:use|utili[sz]e) .{1,80}? to (\w+)/i;

function parseClause(clause: string): Instruction | null {
  if (
    clause.endsWith('?')
      ? QUESTION_START_PATTERN.test(clause)
      : DIRECT_QUESTION_PATTERN.test(clause)
  ) {
    return { text: clause, activity: 'question' };
  }
  const text = trimPunctuation(clause.replace(/\?$/, ''));
  const activity =
    getImperativeActivity(text) ?? getVerbActivity(TOOL_USE_PATTERN.exec(text)?.[1] ?? '');
  // "Review one of the set films from this term in APA style" is a task, although it ends with a rule.
  return activity && !isRuleOrAdvice(text.slice(0, RULE_SEARCH_LENGTH)) ? { text, activity } : null;
}

export function isRuleOrAdvice(sentence: string): boolean {
  return ADVICE_PATTERN.test(sentence) || RULE_PATTERN.test(sentence);
}

/** "Be sure to discuss X" and "Could you please discuss X?" are tasks if "discuss X" is one. */
const REQUEST_PREFIX_PATTERN =
  /^(?:please )?(?:(?:be|make) sure (?:to|(?:that )?you)|remember to|(?:can|could) you please) (?!check|proofread|read)/i;

export function parseInstruction(text: string): Instruction | null {
  const sentence = text.replace(REQUEST_PREFIX_PATTERN, '');
  if (ADVICE_PATTERN.test(sentence)) return null;
  for (const clause of listMainClauses(sentence)) {
    const instruction = parseClause(clause);
    if (instruction) return instruction;
  }
  return sentence.endsWith('?') ? { text: sentence, activity: 'question' } : null;
}

/** "‘Art is useless.’ Critically discuss.", capturing "Art is useless" . */
const QUOTED_CLAIM_PATTERN =
  /(?<!\w)[‘“"']([^|“”"]{15,300}?)\.?[’”"']\.?(?: \([^()]{1,40}\)\.?)?(?: \|)? (?:critically )?(?:discuss|evaluate|assess|(?:how far |to what extent )?do you agree)(?: this \w+)?(?=[.,?]|$| with| in )[^.?|]{0,200}[.?]?/gi;

const STRAY_PUNCTUATION_PATTERN = /^[\s.:–—-]+/;
const QUOTE_PATTERN = /["“”]/g;

/** A quotation of several sentences leaves one mark on its first and its last. */
function removeUnpairedQuote(sentence: string): string {
  return sentence.match(QUOTE_PATTERN)?.length === 1
    ? sentence.replace(QUOTE_PATTERN, '')
    : sentence;
}

/** Returns the sentences of each cell of `text`, without their parentheticals. */
export function listSentences(text: string): string[] {
  return text
    .replace(QUOTED_CLAIM_PATTERN, 'Discuss “$1”.')
    .split(CELL_SEPARATOR)
    .flatMap((cell) => splitSentences(removeParentheticals(cell)))
    .map((sentence) =>
      sentence.slice(0, MAX_SENTENCE_LENGTH).replace(STRAY_PUNCTUATION_PATTERN, ''),
    )
    .map(removeUnpairedQuote)
    .filter((sentence) => /\p{L}{2}/u.test(sentence));
}

export function listInstructions(text: string): Instruction[] {
  return listSentences(text).flatMap((sentence) => parseInstruction(sentence) ?? []);
}
