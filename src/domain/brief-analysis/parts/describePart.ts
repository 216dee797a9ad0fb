import { sort } from 'd3-array';

import {
  type BriefPart,
  MAX_STEP_TITLE_LENGTH,
  type StepDraft,
  type WorkKind,
} from '../../plans/plan';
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

export type PartDescription = Pick<StepDraft, 'title' | 'details' | 'wordCount' | 'marksLabel'>;

const MAX_DETAIL_COUNT = 30;
/** A longer line that ends in a colon is an unfinished sentence, not a name. */
const MAX_NAME_WORD_COUNT = 4;
const MAX_READABLE_LENGTH = 300;
/** A sentence that a formula, a list or a page break interrupts: "the load can be", "as follows:" */
const UNFINISHED_SENTENCE_PATTERN = /(?::| (?:an?|the|and|or|of|as|is|are|be|that))$/;
/** "Suppose the beam sags" sets the scene and asks nothing. */
const PREMISE_PATTERN = /^(?:Let|Suppose|Assume) [^.?]*$/;
/** Extraction flattens an equation's fractions and exponents, so its text is unreliable. */
const FORMULA_PATTERN = /[=≈≠±√∑∫\u{1d400}-\u{1d7ff}]|\\[a-z]{2}/u;
/** The punctuation that ends a sentence or joins an item to the next: ".", ";" or ", and". */
const ITEM_ENDING_PATTERN = /(?:[,;] (?:and|or)| ?[.,;])$/;
/** A line with any other ending may be cut off, so only its first sentence is a title. */
const SENTENCE_END_PATTERN = /[.?!)]["”]?$/;
const NON_DIGIT_PATTERN = /\D/g;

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

/** False if `title` is cut off, garbled or too long to read in a list. */
export function isReadableTitle(title: string): boolean {
  return (
    title.length <= MAX_READABLE_LENGTH &&
    title.split('(').length === title.split(')').length &&
    !UNFINISHED_SENTENCE_PATTERN.test(title) &&
    !PREMISE_PATTERN.test(title) &&
    !FORMULA_PATTERN.test(title)
  );
}

/** Joins a sentence that ends in a colon to its `details`, if they are short. */
function completeLeadIn([text = '', ...details]: readonly string[]): string[] {
  if (!text.endsWith(':')) return [text, ...details];
  if (listWords(text).length <= MAX_NAME_WORD_COUNT) return [trimPunctuation(text), ...details];
  const sentence = `${text} ${details.map(trimPunctuation).join('; ')}`;
  return sentence.length > MAX_READABLE_LENGTH ? [text, ...details] : [sentence];
}

function splitTitle(line: BriefLine): Pick<StepDraft, 'title' | 'details'> {
  const content = removeSizeNotes(line.text);
  const [name = '', ...cells] = line.kind === 'row' ? content.split(CELL_SEPARATOR) : [content];
  const subpoints = [...cells, ...flattenLines(line.children).map(({ text }) => text)];
  // "Task 2 (10 marks)" has no subject, so the text after it completes the title.
  const hasSubject = containsWord(parsePartLabel(name)?.remainder ?? name);
  const [lead = '', ...rest] = hasSubject ? [name, ...subpoints] : subpoints;
  const sentences = SENTENCE_END_PATTERN.test(lead) ? [lead] : splitSentences(lead);
  const [subject = '', ...details] = completeLeadIn([...sentences, ...rest]);
  const text = [hasSubject ? '' : trimPunctuation(name), removeSizeNotes(subject)]
    .filter(Boolean)
    .join(': ');
  const title = capitalizeFirstLetter(text.replace(ITEM_ENDING_PATTERN, '') || line.text);
  return { title, details };
}

/** An unreadable title becomes the first detail if the line has a name, such as "Question 6". */
export function describeLine(line: BriefLine, workKind: WorkKind): PartDescription {
  const { title, details } = splitTitle(line);
  const description = {
    ...getPartSize(line.fullText),
    details: details.slice(0, MAX_DETAIL_COUNT),
  };
  const number =
    workKind === 'problemSet' && line.marker?.style === 'number' ? line.markerText : null;
  const name = line.part?.name ?? (number && `Question ${number.replace(NON_DIGIT_PATTERN, '')}`);
  if (name ? isReadableTitle(title) : title.length <= MAX_STEP_TITLE_LENGTH) {
    return { ...description, title: number ? `${number} ${title}` : title };
  }
  const shortTitle = name ?? `${title.slice(0, MAX_READABLE_LENGTH)}…`;
  return { ...description, title: shortTitle, details: [title, ...description.details] };
}

/** Returns a part in the brief's own words, with its sub-points as details. */
export function describePart(
  lines: readonly BriefLine[],
  part: BriefPart,
  workKind: WorkKind,
): PartDescription {
  const line = findPartLine(lines, part);
  if (line) return describeLine(line, workKind);
  return { ...getPartSize(part.text), title: removeSizeNotes(part.text) || part.text, details: [] };
}
