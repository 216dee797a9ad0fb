import { createProseDeliverable, type Deliverable } from './deliverable';
import { hasSpecificObject, type Wording } from './findWording';
import type { OutlineNode } from '../parsing/buildOutline';
import { isRuleOrAdvice, listSentences, parseInstruction } from '../text/instructions';
import { trimPunctuation } from '../text/sentences';
import { splitInstruction } from '../text/splitInstruction';
import { STRUCTURE_LEAD_IN_PATTERN } from '../vocabulary/listCues';
import {
  createPhrasePattern,
  DETERMINER_LIST,
  DETERMINER_PATTERN,
  toAlternation,
} from '../vocabulary/wordLists';
import { findArtifactNoun, hasWorkNoun } from '../vocabulary/workNouns';

const ENUMERATION_SEPARATOR_PATTERN = /[,;] (?:and )?| and (?=an? |the |your |[^,]*$)/;
const DETERMINED_ITEM_SEPARATOR_PATTERN = new RegExp(
  `(?:[,;] (?:and )?| and )(?=${toAlternation(DETERMINER_LIST)} )`,
);
const MIN_DETERMINED_ITEM_SHARE = 0.8;
/** "…the following points" introduces a list, which holds the tasks. */
const LEAD_IN_END_PATTERN = /\bthe followings?(?: \w+)?$/;
/** "Include", "should begin with", "End with" */
const CONTENT_REQUIREMENT_PATTERN =
  /^(?:also |please )?include\b|\b(?:begin|open|start|end|close|conclude|finish) with\b|\bbe followed by\b/i;
/** "Turn in a memo and a map", capturing "a memo and a map". */
const HAND_IN_PATTERN =
  /(?<!\b(?:not|may|can) (?:also )?)\b(?:submit|upload|turn in|hand in|attach|accompanied by|also needs?) (.+)/i;
/** "The second is a map" or "A map is required", capturing "a map". */
const REQUIRED_ITEM_PATTERN =
  /^The (?:first|second|third|fourth|last|final) (?:\w+ )?is (an? .+)|^(?:\w+, )?(an? [^,]{3,80}) is (?:also )?required\b/i;
/** "a poster and a report" in "There will be a poster and a report" */
const INDEFINITE_PHRASE_PATTERN = /\ban? .+/i;
const MEDIUM_PATTERN = createPhrasePattern(
  'copy, version, file, pdf, document, zip, archive, link, scan, request, assignment, piece',
);
const SUGGESTION_PATTERN = /\b(?:or|not|may|might|could|such as|example|between)\b/i;
/** "Before you write, …", "You will first need to…" */
const PREREQUISITE_PATTERN =
  /^(?:before (?:you )?(?:writ|begin|start)|to prepare)|\b(?:will|must|should) first\b/i;
const PRACTICAL_ACTIVITIES = new Set<Wording['activity']>(['build', 'send', 'other']);

/** " these sections:" before the first item. */
const LIST_INTRODUCTION_PATTERN = /^[^:]{0,40}:/;
/** "If you are ill, email the office" */
const CONDITION_PATTERN = /^if\b/i;
/** "ten sources", for which a general step exists. */
const CITATION_PATTERN = /\b(?:references|sources|citations)\b/;
/** "Write up the study" */
const WRITE_UP_PATTERN = /^write up\b/i;

/** Where most items start with a determiner, "a sales, pricing and staffing plan" is one item. */
function splitEnumeration(text: string): string[] {
  const listText = trimPunctuation(text);
  const items = listText.split(ENUMERATION_SEPARATOR_PATTERN);
  const determinedItems = listText.split(DETERMINED_ITEM_SEPARATOR_PATTERN);
  const isDetermined = determinedItems.length >= items.length * MIN_DETERMINED_ITEM_SHARE;
  return isDetermined && DETERMINER_PATTERN.test(items.at(-1) ?? '') ? determinedItems : items;
}

/** Returns the items of "The report should include a summary, a budget and a timeline." */
function parseEnumeration(sentence: string): Wording[] {
  const match =
    STRUCTURE_LEAD_IN_PATTERN.exec(sentence) ?? CONTENT_REQUIREMENT_PATTERN.exec(sentence);
  if (!match || sentence.endsWith(':') || /\bnot\b/.test(match[0])) return [];
  const listText = sentence
    .slice(match.index + match[0].length)
    .replace(LIST_INTRODUCTION_PATTERN, '');
  const items = splitEnumeration(listText).filter(
    (item) => !isRuleOrAdvice(item) && !CITATION_PATTERN.test(item),
  );
  const workItems = items.filter(hasWorkNoun);
  const isListOfSections = items.length > 2 && workItems.length > 0;
  return (isListOfSections ? items : workItems).map((text) => ({ text, activity: null }));
}

/** True for "a datasheet", but not for "your essay" or "a PDF copy", which name nothing new. */
function isAdditionalArtifact(text: string): boolean {
  return (
    findArtifactNoun(text) !== null ||
    (text.search(INDEFINITE_PHRASE_PATTERN) === 0 &&
      !MEDIUM_PATTERN.test(text) &&
      !isRuleOrAdvice(text))
  );
}

/** Returns the things to hand in that `sentence` introduces. */
function listHandIns(sentence: string): string[] {
  const objectText = HAND_IN_PATTERN.exec(sentence)?.[1];
  if (objectText !== undefined) return splitEnumeration(objectText).filter(isAdditionalArtifact);
  // "a poster and a report" needs no verb of handing in, unless they are suggestions.
  const phrase = INDEFINITE_PHRASE_PATTERN.exec(sentence)?.[0] ?? '';
  const artifacts = splitEnumeration(phrase).filter(findArtifactNoun);
  return artifacts.length > 1 && !SUGGESTION_PATTERN.test(sentence) ? artifacts : [];
}

function markAsPreparation(wording: Wording): Wording {
  const isPractical = PRACTICAL_ACTIVITIES.has(wording.activity) && !findArtifactNoun(wording.text);
  return isPractical ? { ...wording, activity: 'prepare' } : wording;
}

function parseSentence(sentence: string): Wording[] {
  if (CONDITION_PATTERN.test(sentence) && !sentence.endsWith('?')) return [];
  const items = parseEnumeration(sentence);
  if (items.length > 0) return items;
  const instruction = parseInstruction(sentence);
  if (!instruction) {
    const item = REQUIRED_ITEM_PATTERN.exec(sentence)?.slice(1).find(Boolean);
    return item && !isRuleOrAdvice(item)
      ? [{ text: trimPunctuation(item), activity: null }]
      : listHandIns(sentence).map((text) => parseInstruction(text) ?? { text, activity: null });
  }
  const tasks = splitInstruction(instruction).filter(
    (clause) => hasSpecificObject(clause) && !LEAD_IN_END_PATTERN.test(clause.text),
  );
  return PREREQUISITE_PATTERN.test(sentence) ? tasks.map(markAsPreparation) : tasks;
}

/** In "Shadow a nurse, then write a report", the practical task precedes all of the writing. */
function markPreparations(wordings: readonly Wording[]): Wording[] {
  const writingIndex = wordings.findIndex(
    ({ text, activity }) =>
      activity === 'write' && (findArtifactNoun(text) !== null || WRITE_UP_PATTERN.test(text)),
  );
  return wordings.map((wording, index) =>
    index < writingIndex ? markAsPreparation(wording) : wording,
  );
}

/** Finds what the sentences of `nodes` tell the student to do or to include. */
export function findProseDeliverables(nodes: readonly OutlineNode[]): Deliverable[] {
  return nodes.flatMap((node) =>
    markPreparations(listSentences(node.text).flatMap(parseSentence)).map((wording) =>
      createProseDeliverable(wording, node.index),
    ),
  );
}
