import { createProseDeliverable, type Deliverable } from './deliverable';
import type { OutlineNode } from '../parsing/buildOutline';
import { splitSentences } from '../text/sentences';
import { parsePageCount, parseWordCount } from '../text/sizes';
import { createPhrasePattern, toAlternation } from '../vocabulary/wordLists';

const MAJOR_ARTIFACTS = toAlternation(
  'report, write up, writeup, memo, presentation, poster, video, demo, demonstration, reflection, logbook',
);
/** "three-page memo", "report (40%)" or "demo on 5 May (50%)", capturing the noun. */
const SIZED_ARTIFACT_PATTERN = new RegExp(
  `[\\w,]{1,8}[ -](?:word|page|minute) (?:\\w+ )?(${MAJOR_ARTIFACTS})\\b|` +
    `\\b(${MAJOR_ARTIFACTS})\\b(?! (?:the|your|an?|and|of (?:the|your)|on (?:the|your))\\b)[\\w ]{0,30}? \\(?[\\w ,.–-]{0,20}?\\d(?:%| (?:words|pages|minutes|marks|points)\\b)`,
  'gi',
);
const OPTIONAL_PATTERN = createPhrasePattern(
  'you may, might, could, optional*, example, watch, read, later, previous, next',
);

/**
 * Finds the things to hand in that `nodes` give a length or a weight but `deliverables` never name.
 * It is the fallback for sentences that no other rule parses.
 */
export function findMentionedArtifacts(
  nodes: readonly OutlineNode[],
  deliverables: readonly Deliverable[],
): Deliverable[] {
  const usedIndexes = new Set(deliverables.map(({ blockIndex }) => blockIndex));
  // A lead-in names the artifact whose parts are the following list items.
  const coveredNodes = nodes.filter(
    ({ kind, index, text }) => text.endsWith(':') || (kind === 'heading' && usedIndexes.has(index)),
  );
  const coveredText = [
    ...deliverables.map(({ text, parentName }) => `${text} ${parentName ?? ''}`),
    ...coveredNodes.map(({ text }) => text),
  ]
    .join(' ')
    .toLowerCase();
  const artifactByNoun = new Map<string, Deliverable>();
  for (const node of nodes) {
    const matches = splitSentences(node.text)
      .filter((sentence) => !OPTIONAL_PATTERN.test(sentence))
      .flatMap((sentence) => [...sentence.matchAll(SIZED_ARTIFACT_PATTERN)]);
    for (const match of matches) {
      const noun = (match[1] ?? match[2] ?? '').toLowerCase();
      if (coveredText.includes(noun) || artifactByNoun.has(noun)) continue;
      artifactByNoun.set(noun, {
        ...createProseDeliverable({ text: `a ${noun}`, activity: null }, node.index),
        wordCount: parseWordCount(match[0]),
        pageCount: parsePageCount(match[0]),
      });
    }
  }
  return [...artifactByNoun.values()];
}
