import { sum } from 'd3-array';

import { groupByKey } from '../../collections';
import type { Block } from '../parsing/block';
import { splitSentences } from '../text/sentences';
import { listWordCountMentions, type WordCountMention } from '../text/sizes';
import { createPhrasePattern, toAlternation } from '../vocabulary/wordLists';

const TOTAL_CUE_PATTERN = createPhrasePattern(
  'total, overall, altogether, combined, word count, word limit, word length, length',
);
const PENALTY_PATTERN = createPhrasePattern(
  'penalty, penalties, penalised, penalized, deduct, deducted, deduction, for example, lose',
);
const MINOR_PARTS = toAlternation(`abstract, executive summary, introduction, conclusion, caption,
  paragraph, annotation, entry, each, per`);
/** "an abstract of up to " */
const MINOR_PART_BEFORE_PATTERN = new RegExp(`\\b${MINOR_PARTS}\\b[^,;)]{0,45}$`, 'i');
/** " abstract", " each" */
const MINOR_PART_AFTER_PATTERN = new RegExp(`^\\)? (?:for )?${MINOR_PARTS}\\b`, 'i');
const MIN_TOTAL_WORD_COUNT = 250;
/** A part's word count below this belongs to a short answer and does not imply a total. */
const MIN_MAIN_PART_WORD_COUNT = 500;
/** A larger multiple of the parts' sum describes some other piece of work. */
const MAX_TOTAL_TO_PARTS_RATIO = 2;

/** "For each source, write 150 words" */
const PER_ITEM_PATTERN = /^for each\b/i;

function isStatedTotal({ textBefore, textAfter }: WordCountMention): boolean {
  return TOTAL_CUE_PATTERN.test(`${textBefore} ${textAfter.slice(0, 15)}`);
}

function isWholeWorkWordCount({ textBefore, textAfter }: WordCountMention): boolean {
  return !(
    MINOR_PART_BEFORE_PATTERN.test(textBefore) ||
    MINOR_PART_AFTER_PATTERN.test(textAfter) ||
    PENALTY_PATTERN.test(textBefore)
  );
}

/** Returns the length that the brief states for the whole work. The parts are never added up. */
export function findWordCount(
  blocks: readonly Block[],
  partWordCounts: readonly number[],
): number | null {
  const partsTotal = sum(partWordCounts);
  const largestPart = partWordCounts.reduce((largest, count) => Math.max(largest, count), 0);
  const canBeTotal = (mention: WordCountMention): boolean => {
    const { wordCount } = mention;
    if (wordCount < MIN_TOTAL_WORD_COUNT) return isStatedTotal(mention);
    if (partWordCounts.length < 2) {
      return wordCount !== largestPart || wordCount >= MIN_MAIN_PART_WORD_COUNT;
    }
    const isNearPartsTotal = wordCount <= partsTotal * MAX_TOTAL_TO_PARTS_RATIO;
    return wordCount > largestPart && (isStatedTotal(mention) || isNearPartsTotal);
  };

  const mentions = blocks
    .filter(({ text }) => text.toLowerCase().includes('word'))
    .flatMap(({ text }) => splitSentences(text))
    .filter((sentence) => !PER_ITEM_PATTERN.test(sentence))
    .flatMap(listWordCountMentions)
    .filter((mention) => isWholeWorkWordCount(mention) && canBeTotal(mention));

  const statedTotal = mentions.find(isStatedTotal);
  if (statedTotal) return statedTotal.wordCount;
  const [mostRepeated] = [...groupByKey(mentions, ({ wordCount }) => wordCount).values()].sort(
    (first, second) => second.length - first.length || second[0].wordCount - first[0].wordCount,
  );
  if (!mostRepeated) return null;
  // A count that is stated once, and is less than the others together, belongs to one part.
  const [{ wordCount }] = mostRepeated;
  const isPart =
    mostRepeated.length === 1 && wordCount * 2 < sum(mentions, (mention) => mention.wordCount);
  return isPart ? null : wordCount;
}
