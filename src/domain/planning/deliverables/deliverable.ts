import { hasLength, parseMarksLabel, parsePageCount, parseWordCount } from '../facts/sizes';
import { flattenOutline, type OutlineNode } from '../parsing/buildOutline';
import {
  type Instruction,
  listInstructions,
  listSentences,
  parseInstruction,
} from '../parsing/instructions';
import {
  getWordOverlap,
  listWords,
  removeParentheticals,
  trimPunctuation,
} from '../parsing/sentences';
import { createPhrasePattern } from '../vocabulary/wordLists';
import { findArtifactNoun, hasWorkNoun } from '../vocabulary/workNouns';

/** Something that the brief asks for, in the brief's own words. */
export interface Deliverable {
  text: string;
  /** Null when `text` is a noun phrase or a statement. */
  activity: Instruction['activity'] | null;
  /** "Question 2" */
  partName: string | null;
  /** Its position in a numbered list. */
  itemNumber: number | null;
  /** The part or heading that was split to give this deliverable. */
  parentName: string | null;
  wordCount: number | null;
  pageCount: number | null;
  marksLabel: string | null;
  /** False when it comes from a sentence of prose. */
  isListed: boolean;
  blockIndex: number;
}

export type Wording = Pick<Deliverable, 'text' | 'activity'>;

const MAX_NAME_WORD_COUNT = 12;
/** Only the start of a long section is searched for its instruction and size. */
const MAX_SEARCHED_BLOCK_COUNT = 30;

/** Instructions that say nothing about the subject. */
const VAGUE_INSTRUCTION_PATTERN =
  createPhrasePattern(`fill in, your answer*, your reasoning, why not,
  following questions, questions below, following tasks, following steps, following points,
  do the following, address the following, answer the following, complete the following`);

/** " due Friday 5 May" at the end of a milestone, or "5 May: " at its start. */
const DEADLINE_PATTERN =
  /(?: is| are)? due\b(?! to)[^|]{0,60}|^(?:(?:[A-Z][a-z]+,? ){1,2}\d\d?|\d\d?(?:st|nd|rd|th)? [A-Z][a-z]+)[\w, ]{0,8}(?::| [|–—-]) /g;

/** Returns what `node` says, without its part label or deadline. */
export function getContent({ text, part }: OutlineNode): string {
  return (part?.remainder ?? text).replace(DEADLINE_PATTERN, '');
}

export function isSpecific({ text }: Instruction): boolean {
  return listWords(text).length > 2 && !VAGUE_INSTRUCTION_PATTERN.test(text.slice(0, 50));
}

/** Returns the short name that starts `node`, such as "Market analysis", if it has one. */
export function findName(node: OutlineNode): string | null {
  if (!node.part) {
    const isTitle = node.children.length > 0 && /^[\w ]{1,40}$/.test(node.text);
    const label = removeParentheticals(node.label ?? (isTitle ? node.text : ''));
    const isName =
      /\p{L}{2}/u.test(label) && removeParentheticals(getContent(node)).startsWith(label);
    return isName ? label : null;
  }
  const [firstSentence = ''] = listSentences(getContent(node));
  const [name = ''] = firstSentence.split(/: | [–—-] /, 1);
  const maxWordCount = /[.?]$/.test(name) ? 4 : MAX_NAME_WORD_COUNT;
  return name !== '' && listWords(name).length <= maxWordCount ? trimPunctuation(name) : null;
}

function findWording(node: OutlineNode, texts: readonly string[]): Wording {
  const name = findName(node);
  const nameInstruction = name === null ? null : parseInstruction(name);
  if (nameInstruction) return nameInstruction;
  // A heading such as "Game engine" says less than the instruction below it.
  const isNameSufficient =
    node.part !== null || hasWorkNoun(name ?? '') || hasLength(node.label ?? '');
  if (name !== null && isNameSufficient) return { text: name, activity: null };

  const instructions = texts
    .flatMap((text) =>
      listInstructions(name && text.startsWith(name) ? text.slice(name.length) : text),
    )
    .filter(isSpecific);
  const instruction =
    instructions.slice(0, 2).find(({ text }) => findArtifactNoun(text)) ?? instructions[0];
  if (instruction) return instruction;
  const [firstSentence = ''] = texts.flatMap(listSentences);
  return { text: trimPunctuation(firstSentence), activity: null };
}

export function createDeliverable(node: OutlineNode): Deliverable {
  const texts = flattenOutline([node]).slice(0, MAX_SEARCHED_BLOCK_COUNT).map(getContent);
  const wording = findWording(node, texts);
  const name = findName(node);
  const nestedWordCounts = texts.flatMap((text) => parseWordCount(text) ?? []);
  const [onlyWordCount = null] = nestedWordCounts.length === 1 ? nestedWordCounts : [];
  return {
    ...wording,
    partName: node.part?.name ?? null,
    itemNumber: null,
    parentName: name !== null && getWordOverlap(name, wording.text) < 1 ? name : null,
    wordCount: parseWordCount(node.text) ?? onlyWordCount,
    pageCount: parsePageCount(node.text),
    marksLabel: parseMarksLabel(node.text),
    isListed: true,
    blockIndex: node.index,
  };
}

export function createProseDeliverable(wording: Wording, blockIndex: number): Deliverable {
  return {
    ...wording,
    partName: null,
    itemNumber: null,
    parentName: null,
    wordCount: parseWordCount(wording.text),
    pageCount: parsePageCount(wording.text),
    marksLabel: null,
    isListed: false,
    blockIndex,
  };
}

/** Names the third item of a numbered list "Question 3". */
export function nameAsQuestion(deliverable: Deliverable): Deliverable {
  const { partName, itemNumber } = deliverable;
  return partName === null && itemNumber !== null
    ? { ...deliverable, partName: `Question ${itemNumber}` }
    : deliverable;
}

const QUESTION_NAME_PATTERN = /^(?:Question|Problem|Exercise)/;

export function isQuestion({ partName }: Deliverable): boolean {
  return QUESTION_NAME_PATTERN.test(partName ?? '');
}
