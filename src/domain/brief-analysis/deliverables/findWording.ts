import { NUMBER_WORDS } from '../../text/formatText';
import type { OutlineNode } from '../parsing/buildOutline';
import { parseListMarker } from '../parsing/listMarker';
import {
  type Instruction,
  isRuleOrAdvice,
  listInstructions,
  listSentences,
  parseInstruction,
} from '../text/instructions';
import { DATE_PATTERN } from '../text/parseDates';
import {
  CELL_SEPARATOR,
  getWordOverlap,
  listWords,
  removeParentheticals,
  trimPunctuation,
} from '../text/sentences';
import { hasStatedLength } from '../text/sizes';
import { convertGerundPhrase } from '../vocabulary/verbs';
import { createPhrasePattern, FUNCTION_WORDS, parseWordList } from '../vocabulary/wordLists';
import { findArtifactNoun, hasWorkNoun } from '../vocabulary/workNouns';

export interface Wording {
  text: string;
  /** Null for a noun phrase or a statement. `prepare` is any task that precedes the writing. */
  activity: Instruction['activity'] | 'prepare' | null;
}

const MAX_NAME_WORD_COUNT = 12;
/** With a full stop after it, a longer text is a sentence. */
const MAX_PUNCTUATED_NAME_WORD_COUNT = 4;
/** A longer name and its instruction would exceed the title length limit. */
export const MAX_PARENT_NAME_LENGTH = 30;
/** Above this instruction count, the first instruction is not used as the section's summary. */
const MAX_SUMMARIZED_INSTRUCTION_COUNT = 2;

/** Matches instructions that only cross-reference the task. */
const REFERRING_INSTRUCTION_PATTERN = createPhrasePattern(`fill in, your answer*, your reasoning,
  following questions, following tasks, following steps, following points, questions below,
  do the following, address the following, answer the following, complete the following,
  ^\\w+ the following \\w+$`);
/** An object that has only these words is generic: "Do three things", "Read the whole document". */
const GENERIC_OBJECT_WORDS = new Set([
  ...FUNCTION_WORDS,
  ...NUMBER_WORDS,
  ...parseWordList(`thing, things, something, interesting, them, both, whole, entire, document,
    assignment, task, tasks, parts, questions, following, below, above, before, begin, start, first,
    carefully, briefly, detail, fully, well, best, table`),
]);
const SCENARIO_START_PATTERN = /^(?:let|suppose|assume|consider|given|imagine)\b/i;
/** Words of a whole sentence, of a size or of a phrase that continues the name. */
const NON_DESCRIPTION_PATTERN = createPhrasePattern(
  'is, are, should, must, will, can, may, has, have, it, we, you, words, page*, paragraph*, marks, points, ^with, ^that, ^which',
);
/** "10 marks" or "500 words" */
const SIZE_CELL_PATTERN = /^[\d,]+ \w+$/;
/** Generic project stage names. The instruction below one takes precedence. */
const STAGE_NAME_PATTERN = /^(?:design|implementation|testing)$/i;

/** " due Friday 5 May" or "(due Mar. 5" */
const TRAILING_DEADLINE_PATTERN = /(?:(?: is| are)? |(?<=\())due\b(?! to)(?:[^|).]|\. ?\d){0,100}/g;
/** "5 May: ", "Friday May 5 – " or "Weeks 6-7: " */
const LEADING_DEADLINE_PATTERN =
  /^(?:(?:[A-Z][a-z]+,? ){1,2}\d\d?(?:[–-]\d\d?)?|\d\d?(?:st|nd|rd|th)? [A-Z][a-z]+)[\w, ]{0,8}(?::| [|–—-]) /;
/** "(Rank and nullity)" after a part label, but not "(10 marks)". */
const PARENTHESIZED_NAME_PATTERN = /^\((\p{Lu}[^()\d]{3,40})\)/u;

/** ": " in "Method: two surveys" */
const NAME_SEPARATOR_PATTERN = /: | [–—-] /;
/** "Market analysis", with no punctuation. */
const SHORT_TITLE_PATTERN = /^[\w ]{1,40}$/;
/** ": | " in "Determine: | the work done" */
const BROKEN_SENTENCE_PATTERN = /(?<!following): \| (?=[a-z])/g;
/** "Required:" */
const TASK_MARKER_PATTERN = /^required\b/i;

/** Returns what `node` says, without its part label or deadline. */
export function getContent({ text, part }: OutlineNode): string {
  return (part?.remainder ?? text)
    .replace(LEADING_DEADLINE_PATTERN, '')
    .replace(TRAILING_DEADLINE_PATTERN, '');
}

export function hasSpecificObject({ text }: Instruction): boolean {
  const [, ...objectWords] = listWords(text);
  return (
    objectWords.some((word) => !GENERIC_OBJECT_WORDS.has(word)) &&
    !REFERRING_INSTRUCTION_PATTERN.test(text.slice(0, 50))
  );
}

export function isPreparation({ activity }: Wording): boolean {
  return (
    activity === 'choose' || activity === 'read' || activity === 'collect' || activity === 'prepare'
  );
}

function findLeadingName(content: string): string | null {
  const parenthesizedName = PARENTHESIZED_NAME_PATTERN.exec(content)?.[1];
  if (parenthesizedName) return parenthesizedName;
  const [firstSentence = ''] = listSentences(content);
  const [name = ''] = firstSentence.split(NAME_SEPARATOR_PATTERN, 1);
  const words = listWords(name);
  const maxWordCount = /[.?]$/.test(name) ? MAX_PUNCTUATED_NAME_WORD_COUNT : MAX_NAME_WORD_COUNT;
  // "Suppose f" and "Write notes on" are the starts of sentences.
  const isFragment = SCENARIO_START_PATTERN.test(name) || FUNCTION_WORDS.has(words.at(-1) ?? '');
  return name === '' || isFragment || words.length > maxWordCount ? null : trimPunctuation(name);
}

/** Returns the short name that starts `node`, such as "Market analysis", if it has one. */
export function findName(node: OutlineNode): string | null {
  const content = getContent(node);
  const isTitle = node.children.length > 0 && SHORT_TITLE_PATTERN.test(node.text);
  const label = removeParentheticals(node.label ?? (isTitle ? node.text : ''));
  const isLabelRemoved = node.part !== null || !removeParentheticals(content).startsWith(label);
  if (isLabelRemoved) return findLeadingName(content);
  // A table's first cell keeps its list marker.
  const name = trimPunctuation(label.slice(parseListMarker(label)?.text.length));
  return /\p{L}{2}/u.test(name) ? name : null;
}

/** Returns "Part A: Causes", or as much of that as exists and fits. */
export function findFullName(node: OutlineNode): string | null {
  const name = findName(node);
  if (node.part === null) return name;
  const fullName = `${node.part.name}: ${name}`;
  return name !== null && fullName.length <= MAX_PARENT_NAME_LENGTH ? fullName : node.part.name;
}

/** Joins `texts` as cells, except that "Determine:" and "the work done" become one sentence. */
function joinTexts(texts: readonly string[]): string {
  return texts.join(CELL_SEPARATOR).replace(BROKEN_SENTENCE_PATTERN, ' ');
}

function removeName(name: string, texts: readonly string[]): string[] {
  return texts.map((text) => (text.startsWith(name) ? text.slice(name.length) : text));
}

/** Returns what `texts` ask of `name`: their first command, or a noun phrase that is all they say. */
export function findDescription(name: string, texts: readonly string[]): string | null {
  const bodyTexts = removeName(name, texts);
  const instructions = bodyTexts.flatMap(listInstructions);
  if (instructions.length > MAX_SUMMARIZED_INSTRUCTION_COUNT) return null;
  const command = instructions.find(
    (item) => hasSpecificObject(item) && item.activity !== 'question',
  );
  // "Give a demonstration" adds nothing to "Demonstration".
  if (command) return getWordOverlap(name, command.text) === 0 ? command.text : null;

  const [sentence, ...otherSentences] = bodyTexts
    .flatMap(listSentences)
    .map(trimPunctuation)
    .filter((text) => !SIZE_CELL_PATTERN.test(text));
  if (!sentence || otherSentences.length > 0 || instructions.length > 0) return null;
  const isOtherText =
    DATE_PATTERN.test(sentence) ||
    NON_DESCRIPTION_PATTERN.test(sentence) ||
    isRuleOrAdvice(sentence);
  return isOtherText ? null : sentence;
}

function selectInstruction(
  node: OutlineNode,
  instructions: readonly Instruction[],
): Instruction | undefined {
  const artifactTask = instructions.slice(0, 2).find(({ text }) => findArtifactNoun(text));
  const mainTask = node.part ? instructions.find((item) => !isPreparation(item)) : undefined;
  return artifactTask ?? mainTask ?? instructions[0];
}

/** Returns the words that best describe `node`. `texts` are its content and its descendants'. */
export function findWording(node: OutlineNode, texts: readonly string[]): Wording {
  const name = findName(node);
  const nameInstruction =
    name === null ? null : parseInstruction(convertGerundPhrase(name) ?? name);
  if (nameInstruction) return nameInstruction;

  const bodyTexts = removeName(name ?? '', texts);
  // An accounting or law question gives its scenario first, and its task after "Required".
  const taskIndex = Math.max(
    0,
    bodyTexts.findIndex((text) => TASK_MARKER_PATTERN.test(text)),
  );
  const instructions = listInstructions(joinTexts(bodyTexts.slice(taskIndex))).filter(
    hasSpecificObject,
  );
  const instruction = selectInstruction(node, instructions);
  if (name === null) {
    const [firstSentence = ''] = texts.flatMap(listSentences);
    return instruction ?? { text: trimPunctuation(firstSentence), activity: null };
  }

  const isNameSufficient =
    hasStatedLength(node.label ?? '') ||
    (hasWorkNoun(name) && !STAGE_NAME_PATTERN.test(name)) ||
    name.length > MAX_PARENT_NAME_LENGTH ||
    instructions.length > MAX_SUMMARIZED_INSTRUCTION_COUNT;
  return instruction && !isNameSufficient ? instruction : { text: name, activity: null };
}
