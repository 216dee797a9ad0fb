import { sort } from 'd3-array';

import { type BriefPart, MAX_STEP_TITLE_LENGTH, type StepDraft } from '../../plans/plan';
import { capitalizeFirstLetter } from '../../text/formatText';
import { type BriefLine, flattenLines } from '../parsing/briefLines';
import { parsePartLabel } from '../parsing/partLabel';
import {
  CELL_SEPARATOR,
  containsWord,
  listWords,
  splitSentences,
  trimPunctuation,
} from '../text/sentences';
import { parseMarksLabel, parseWordCount, removeSizeNotes } from '../text/sizes';
import { getInstructionActivity } from '../vocabulary/verbs';
import { createPrefixPattern, FUNCTION_WORDS } from '../vocabulary/wordLists';

export type PartDescription = Pick<StepDraft, 'title' | 'details' | 'wordCount' | 'marksLabel'>;

const MAX_DETAIL_COUNT = 30;
/** A longer line that ends in a colon is an unfinished sentence, not a name. */
const MAX_NAME_WORD_COUNT = 4;
const MAX_COMPLETED_LENGTH = 300;
/** "It sags.", "Why?" or "(See below.)" */
const SENTENCE_END_PATTERN = /[.?!]["”)]?$/;
/** "(that is, x = 2", with no closing parenthesis. */
const OPEN_PARENTHESIS_PATTERN = /\([^)]{0,100}$/;
/** The first word of a sentence that sets the scene for a question. */
const PREMISE_PATTERN = createPrefixPattern('a, an, the, this, let, suppose, assume, consider');
/** The punctuation that ends a sentence or joins an item to the next: ".", ";" or ", and". */
const ITEM_ENDING_PATTERN = /(?:[,;] (?:and|or)| ?[.,;])$/;

export function createLinePart({ index, text }: BriefLine): BriefPart {
  return { lineIndex: index, text };
}

/** Returns undefined for a part that the student typed, or whose line now has another text. */
export function findPartLine(
  lines: readonly BriefLine[],
  { lineIndex, text }: BriefPart,
): BriefLine | undefined {
  const line = lineIndex === null ? undefined : lines[lineIndex];
  return line?.text === text ? line : undefined;
}

/** Adds or removes `part`. The result is in the brief's order, with typed parts last. */
export function togglePart(parts: readonly BriefPart[], part: BriefPart): BriefPart[] {
  const otherParts = parts.filter((otherPart) =>
    part.lineIndex === null ? otherPart !== part : otherPart.lineIndex !== part.lineIndex,
  );
  if (otherParts.length < parts.length) return otherParts;
  return sort([...parts, part], ({ lineIndex }) => lineIndex ?? Infinity);
}

export function getPartSize(text: string): Pick<StepDraft, 'wordCount' | 'marksLabel'> {
  return { wordCount: parseWordCount(text), marksLabel: parseMarksLabel(text) };
}

/** The text of a title, then its details. */
type PartTexts = readonly string[];

function isTask(text: string): boolean {
  return text.includes('?') || getInstructionActivity(text) !== null;
}

function isInterrupted(text: string): boolean {
  return FUNCTION_WORDS.has(text.split(' ').at(-1) ?? '') || OPEN_PARENTHESIS_PATTERN.test(text);
}

/** Prefers the sentence "Find the load" to the "A beam sags" that precedes it. */
function promoteTask(texts: PartTexts, { children }: BriefLine): PartTexts {
  const [text = ''] = texts;
  const isPremise = PREMISE_PATTERN.test(text) && !isInterrupted(text) && !isTask(text);
  const task = children.find((child) => child.kind === 'paragraph' && isTask(child.text))?.text;
  return isPremise && task ? [task, ...texts.filter((otherText) => otherText !== task)] : texts;
}

/** Joins a sentence to its rest, which a formula or a margin note has put on later lines. */
function completeSentence([text = '', ...details]: PartTexts): PartTexts {
  if (!isInterrupted(text)) {
    const isFinished = SENTENCE_END_PATTERN.test(text) || text.endsWith(')');
    return [...(isFinished ? [text] : splitSentences(text)), ...details];
  }
  const lastIndex = details.findIndex((detail) => SENTENCE_END_PATTERN.test(detail));
  const endIndex = lastIndex === -1 ? details.length : lastIndex + 1;
  const fragments = details.slice(0, endIndex).map((detail) => detail.split(CELL_SEPARATOR)[0]);
  const sentence = [text, ...fragments].join(' ');
  return sentence.length <= MAX_COMPLETED_LENGTH
    ? [sentence, ...details.slice(endIndex)]
    : [`${text}…`, ...details];
}

/** Joins a sentence that ends in a colon to its items, if they are short. */
function completeList([text = '', ...details]: PartTexts, line: BriefLine): PartTexts {
  if (!text.endsWith(':')) return [text, ...details];
  if (listWords(text).length <= MAX_NAME_WORD_COUNT) return [trimPunctuation(text), ...details];
  const leadIn = flattenLines([line]).find((member) => member.text === text) ?? line;
  const items = leadIn.children.filter(({ kind }) => kind === 'item').map((item) => item.text);
  const entries = items.length > 0 ? items : details;
  const sentence = `${text} ${entries.map(trimPunctuation).join('; ')}`;
  if (sentence.length > MAX_COMPLETED_LENGTH) return [text, ...details];
  return [trimPunctuation(sentence), ...details.filter((detail) => !entries.includes(detail))];
}

function describeLine(line: BriefLine): PartDescription {
  const content = removeSizeNotes(line.text);
  const [name = '', ...cells] = line.kind === 'row' ? content.split(CELL_SEPARATOR) : [content];
  const subpoints = [...cells, ...flattenLines(line.children).map(({ text }) => text)];
  // "Task 2 (10 marks)" has no subject, so the text after it completes the title.
  const hasSubject = containsWord(parsePartLabel(name)?.remainder ?? name);
  const texts = hasSubject ? [name, ...subpoints] : subpoints;
  const [subject = '', ...details] = completeList(completeSentence(promoteTask(texts, line)), line);
  const text = [hasSubject ? '' : trimPunctuation(name), removeSizeNotes(subject)]
    .filter(Boolean)
    .join(': ');
  const title = capitalizeFirstLetter(text.replace(ITEM_ENDING_PATTERN, '') || line.text);
  const isOverlong = title.length > MAX_STEP_TITLE_LENGTH;
  return {
    ...getPartSize(line.fullText),
    title: isOverlong ? `${title.slice(0, MAX_COMPLETED_LENGTH)}…` : title,
    details: (isOverlong ? [title, ...details] : details).slice(0, MAX_DETAIL_COUNT),
  };
}

/** Returns a part in the brief's own words, with its sub-points as details. */
export function describePart(lines: readonly BriefLine[], part: BriefPart): PartDescription {
  const line = findPartLine(lines, part);
  if (line) return describeLine(line);
  return { ...getPartSize(part.text), title: removeSizeNotes(part.text) || part.text, details: [] };
}
