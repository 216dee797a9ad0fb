import { formatCount } from '../../text/formatText';

export interface WordCountMention {
  /** The upper end of a range. */
  wordCount: number;
  textBefore: string;
  textAfter: string;
}

const CONTEXT_LENGTH = 70;
const MIN_WORD_COUNT = 50;
const NON_DIGIT_PATTERN = /\D/g;

/** "2000", "2,000", "2.000" or "2 000" */
const COUNT = '\\b(\\d{1,2}[,. ]\\d{3}|\\d{2,5})\\b';
const RANGE = `${COUNT}(?: ?(?:-{1,2}|[–—]|to|and) ?${COUNT})?`;
/** "1,500–2,000 words", "500-word", "2000 (±10%) words" or "Word limit: 2000" */
const WORD_COUNT_PATTERN = new RegExp(
  `${RANGE}\\+?(?: ?\\(?(?:±|\\+/-) ?10 ?%\\)?)?[ -]?words?\\b|(?<=\\bword[ -]?(?:count|limit|length)\\b[^\\d.]{1,30})${RANGE}(?! ?%)`,
  'gi',
);
/** "15 marks", "25points", "10 pts", but not the font size "12 pt". */
const MARKS_PATTERN = /\b(\d{1,3}(?:\.\d)?) ?(?:marks?|points?|pts)(?= ?(?:[)\].,;:|/]|total|$))/i;
/** "(40%)", "(800 words, 40%)", "worth 40%" or a cell that holds only "40%" */
const WEIGHT_PATTERN =
  /(?:[([|–—:-] ?|(?:words|pages?|minutes)[,;] |worth )(\d{1,2}) ?%(?= ?(?:[)\],;|.]|of the (?:total )?marks?|$))/i;

export function listWordCountMentions(text: string): WordCountMention[] {
  if (!text.toLowerCase().includes('word')) return [];
  return [...text.matchAll(WORD_COUNT_PATTERN)]
    .map((match) => {
      const countText = match[2] ?? match[1] ?? match[4] ?? match[3] ?? '';
      const endIndex = match.index + match[0].length;
      return {
        wordCount: Number(countText.replace(NON_DIGIT_PATTERN, '')),
        textBefore: text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index),
        textAfter: text.slice(endIndex, endIndex + CONTEXT_LENGTH),
      };
    })
    .filter(({ wordCount }) => wordCount >= MIN_WORD_COUNT);
}

export function parseWordCount(text: string): number | null {
  return listWordCountMentions(text)[0]?.wordCount ?? null;
}

/** Returns "15 marks" or "40% of marks". */
export function parseMarksLabel(text: string): string | null {
  const markCount = MARKS_PATTERN.exec(text)?.[1];
  if (markCount) return formatCount(Number(markCount), 'mark');
  const percentage = WEIGHT_PATTERN.exec(text)?.[1];
  return percentage ? `${percentage}% of marks` : null;
}

/** "(max 4 pages)", "(1–2 paragraphs)", "(5 minutes)" */
const LENGTH_PATTERN = /\([^()]{0,30}\d[ -](?:page|paragraph|slide|minute)/i;

export function hasLengthOrMarks(text: string): boolean {
  return (
    parseWordCount(text) !== null || LENGTH_PATTERN.test(text) || parseMarksLabel(text) !== null
  );
}

/** " (800 words, 40%)", " [Total 10 marks]" or a cell such as " | 25%", but not " (about the 10% sample)". */
const SIZE_NOTE_PATTERN =
  / ?[([](?:[a-z.]{2,13}:? ){0,2}(?:\d[\d,. –-]{0,14}(?:words|marks?|points?|pts|%)[,; ]{0,2}){1,2}[)\]]| \| \d[\d,–-]{0,12} ?(?:words|marks|%)(?= \||$)/gi;

/** Removes the word counts and marks that a step shows under its title. */
export function removeSizeNotes(text: string): string {
  return text.replace(SIZE_NOTE_PATTERN, '').trim();
}
