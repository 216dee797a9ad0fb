import { sum } from 'd3-array';

import type { Block } from '../parsing/block';
import { splitSentences } from '../text/sentences';

/** "should take about 30 hours" or "expected to spend 10-12 hours", but not "6 hours a week". */
const WORKLOAD_PATTERN =
  /\b(?:should|expect\w*(?: \w+){0,2} to) (?:take|spend)\b.{0,90}?\b(\d{1,3}) hours\b(?! (?:a|per|each|every|for|to be)\b)/i;
const PART_MENTION_PATTERN = /\b(?:part|task|question|section) \w{1,2}\b/i;

/** Returns the time that the brief expects the work, or else its parts, to take. 0 if it states none. */
export function findWorkloadMinutes(blocks: readonly Block[]): number {
  const mentions = blocks
    .filter(({ text }) => text.includes(' hours'))
    .flatMap(({ text }) => splitSentences(text))
    .flatMap((sentence) => {
      const hours = WORKLOAD_PATTERN.exec(sentence)?.[1];
      return hours
        ? { minutes: Number(hours) * 60, isPart: PART_MENTION_PATTERN.test(sentence) }
        : [];
    });
  return (
    mentions.find(({ isPart }) => !isPart)?.minutes ?? sum(mentions.map(({ minutes }) => minutes))
  );
}
