import { max, sum } from 'd3-array';

import type { Block } from '../parsing/block';
import { splitSentences } from '../text/sentences';
import { listWordCountMentions, type WordCountMention } from '../text/sizes';
import { createPhrasePattern, toAlternation } from '../vocabulary/wordLists';

const TOTAL_CUE_PATTERN = createPhrasePattern(
  'total, overall, altogether, combined, word count, word limit, word length, length',
);
const MINOR_PARTS = toAlternation(`abstract, executive summary, introduction, conclusion, caption,
  paragraph, annotation, entry, each, per, passage, extract, excerpt`);
/** "an abstract of up to " */
const MINOR_PART_BEFORE_PATTERN = new RegExp(`\\b${MINOR_PARTS}\\b[^,;)]{0,45}$`, 'i');
/** " abstract", " each" */
const MINOR_PART_AFTER_PATTERN = new RegExp(`^\\)? (?:for )?${MINOR_PARTS}\\b`, 'i');
const MIN_TOTAL_WORD_COUNT = 250;

function isStatedTotal({ textBefore, textAfter }: WordCountMention): boolean {
  return TOTAL_CUE_PATTERN.test(`${textBefore} ${textAfter.slice(0, 15)}`);
}

function isMinorPart({ textBefore, textAfter }: WordCountMention): boolean {
  return MINOR_PART_BEFORE_PATTERN.test(textBefore) || MINOR_PART_AFTER_PATTERN.test(textAfter);
}

/** Returns the length that the brief states for the whole work. The parts are never added up. */
export function findWordCount(
  blocks: readonly Block[],
  partWordCounts: readonly number[],
): number | null {
  const largestPartCount = partWordCounts.length > 1 ? (max(partWordCounts) ?? 0) : 0;
  const mentions = blocks
    .flatMap(({ text }) => splitSentences(text))
    .flatMap(listWordCountMentions)
    .filter((mention) => mention.wordCount > largestPartCount && !isMinorPart(mention));
  const statedTotal = mentions.find(isStatedTotal);
  if (statedTotal) return statedTotal.wordCount;

  // A count that is less than the others together belongs to one part.
  const wordCounts = new Set(mentions.map(({ wordCount }) => wordCount));
  const largestCount = max(wordCounts) ?? 0;
  // A count far above the sum of the parts describes some other piece of work.
  if (largestPartCount > 0 && largestCount > sum(partWordCounts) * 2) return null;
  return largestCount >= Math.max(MIN_TOTAL_WORD_COUNT, sum(wordCounts) / 2) ? largestCount : null;
}
