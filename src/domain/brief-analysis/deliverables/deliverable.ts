import {
  findDescription,
  findFullName,
  findName,
  findWording,
  getContent,
  type Wording,
} from './findWording';
import { flattenOutline, type OutlineNode } from '../parsing/buildOutline';
import { getWordOverlap, removeParentheticals } from '../text/sentences';
import { parseMarksLabel, parsePageCount, parseWordCount } from '../text/sizes';

/** A task or artifact that the brief requires, with its original wording. */
export interface Deliverable extends Wording {
  /** "Question 2" */
  partName: string | null;
  /** "3" or "c" for the third item of an ordered list. */
  itemLabel: string | null;
  /** The part or heading that was split to give this deliverable. */
  parentName: string | null;
  /** What the brief says about a bare name: "two types of enemy" for "Enemies". */
  description: string | null;
  wordCount: number | null;
  /** The word count that it shares with the other deliverables of the same `parentName`. */
  parentWordCount: number | null;
  pageCount: number | null;
  marksLabel: string | null;
  /** Its marks or percentage, or an equal share of its parent's. */
  markCount: number | null;
  /** False when it comes from a sentence of prose. */
  isListed: boolean;
  blockIndex: number;
}

/** Only the start of a long section is searched for its instruction and size. */
const MAX_SEARCHED_BLOCK_COUNT = 30;
const MAX_DISTINCT_NAME_OVERLAP = 0.5;

/** "200 words each" is not the length of the part. */
const PER_ITEM_PATTERN = /\beach\b/i;

export function createDeliverable(node: OutlineNode): Deliverable {
  const texts = flattenOutline([node]).slice(0, MAX_SEARCHED_BLOCK_COUNT).map(getContent);
  const wording = findWording(node, texts);
  const name = findName(node);
  const hasDistinctName =
    name !== null && getWordOverlap(name, wording.text) <= MAX_DISTINCT_NAME_OVERLAP;
  const nestedWordCounts = texts
    .filter((text) => !PER_ITEM_PATTERN.test(text))
    .flatMap((text) => parseWordCount(text) ?? []);
  const [onlyWordCount = null] = nestedWordCounts.length === 1 ? nestedWordCounts : [];
  // "[10 marks]" on a line of its own.
  const sizeNotes = texts.filter((text) => removeParentheticals(text) === '');
  const marksLabel = parseMarksLabel(node.text) ?? parseMarksLabel(sizeNotes.at(-1) ?? '');
  return {
    ...wording,
    partName: node.part && (hasDistinctName ? findFullName(node) : node.part.name),
    itemLabel: null,
    parentName: hasDistinctName && node.part === null ? name : null,
    description: wording.activity === null && name !== null ? findDescription(name, texts) : null,
    wordCount: parseWordCount(node.text) ?? onlyWordCount,
    parentWordCount: null,
    pageCount: parsePageCount(node.text),
    marksLabel,
    markCount: marksLabel === null ? null : Number.parseFloat(marksLabel),
    isListed: true,
    blockIndex: node.index,
  };
}

export function createProseDeliverable(wording: Wording, blockIndex: number): Deliverable {
  return {
    ...wording,
    partName: null,
    itemLabel: null,
    parentName: null,
    description: null,
    wordCount: parseWordCount(wording.text),
    parentWordCount: null,
    pageCount: parsePageCount(wording.text),
    marksLabel: null,
    markCount: null,
    isListed: false,
    blockIndex,
  };
}

/** Names the third item of a numbered list "Question 3". */
export function nameAsQuestion(deliverable: Deliverable): Deliverable {
  const { partName, itemLabel } = deliverable;
  return partName === null && itemLabel !== null
    ? { ...deliverable, partName: `Question ${itemLabel}` }
    : deliverable;
}

const QUESTION_NAME_PATTERN = /^(?:Question|Problem|Exercise)/;

export function isQuestion({ partName }: Deliverable): boolean {
  return QUESTION_NAME_PATTERN.test(partName ?? '');
}

/** An answer of this length needs sources and an outline, as an essay does. */
const MIN_ESSAY_WORD_COUNT = 500;

export function isShortQuestion(deliverable: Deliverable): boolean {
  return isQuestion(deliverable) && (deliverable.wordCount ?? 0) < MIN_ESSAY_WORD_COUNT;
}

/** True for a calculation or a thing to make, which cannot be a section of an essay. */
export function hasNonWritingActivity({ activity }: Deliverable): boolean {
  return activity === 'build' || activity === 'solve' || activity === 'prepare';
}

/** Returns the word count of each part that has one. A part that was split is listed once. */
export function listPartWordCounts(deliverables: readonly Deliverable[]): number[] {
  const parentCounts = new Map(deliverables.map((item) => [item.parentName, item.parentWordCount]));
  return [...deliverables.map(({ wordCount }) => wordCount), ...parentCounts.values()].filter(
    (count) => count !== null,
  );
}
