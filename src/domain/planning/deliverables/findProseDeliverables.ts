import { createProseDeliverable, type Deliverable } from './deliverable';
import { isSpecific, type Wording } from './findWording';
import type { OutlineNode } from '../parsing/buildOutline';
import { isRuleOrAdvice, listSentences, parseInstruction } from '../text/instructions';
import { trimPunctuation } from '../text/sentences';
import { splitInstruction } from '../text/splitInstruction';
import { STRUCTURE_LEAD_IN_PATTERN } from '../vocabulary/listCues';
import { findArtifactNoun, hasWorkNoun } from '../vocabulary/workNouns';

const ENUMERATION_SEPARATOR_PATTERN = /[,;] (?:and )?| and (?=an? |the |your |[^,]*$)/;
/** "…the following points" introduces a list, which holds the tasks. */
const LEAD_IN_END_PATTERN = /\bthe followings?(?: \w+)?$/;
/** "Include", "should begin with", "End with" */
const CONTENT_REQUIREMENT_PATTERN =
  /^(?:also |please )?include\b|\b(?:begin|open|start|end|close|conclude|finish) with\b/i;
/** "Turn in a memo and a map", capturing "a memo and a map". */
const HAND_IN_PATTERN =
  /(?<!\b(?:not|may|can) (?:also )?)\b(?:submit|turn in|hand in|attach|accompanied by) (.+)/i;
/** "The second is a map" or "A map is required", capturing "a map". */
const REQUIRED_ITEM_PATTERN =
  /^The (?:first|second|third|fourth|last|final) (?:\w+ )?is (an? .+)|^(?:\w+, )?(an? [^,]{3,80}) is (?:also )?required\b/i;
const SUGGESTION_PATTERN = /\b(?:or|not|may|might|could|such as|example|between)\b/i;
/** "Before you write, …", "You will first need to…" */
const PREREQUISITE_PATTERN =
  /^(?:before (?:you )?(?:writ|begin|start)|to prepare)|\b(?:will|must|should) first\b/i;
const PRACTICAL_ACTIVITIES = new Set<Wording['activity']>(['build', 'send', 'other']);

/** Returns the items of "The report should include a summary, a budget and a timeline." */
function parseEnumeration(sentence: string): Wording[] {
  const match =
    STRUCTURE_LEAD_IN_PATTERN.exec(sentence) ?? CONTENT_REQUIREMENT_PATTERN.exec(sentence);
  if (!match || sentence.endsWith(':') || /\bnot\b/.test(match[0])) return [];
  const listText = sentence.slice(match.index + match[0].length).replace(/^[^:]{0,40}:/, '');
  const items = trimPunctuation(listText)
    .split(ENUMERATION_SEPARATOR_PATTERN)
    .filter((item) => !isRuleOrAdvice(item) && !/\b(?:references|sources|citations)\b/.test(item));
  const workItems = items.filter(hasWorkNoun);
  const isListOfSections = items.length > 2 && workItems.length > 0;
  return (isListOfSections ? items : workItems).map((text) => ({ text, activity: null }));
}

/** Returns the things to hand in that `sentence` introduces. "Submit your essay" introduces none. */
function parseHandIns(sentence: string): Wording[] {
  const objectText = HAND_IN_PATTERN.exec(sentence)?.[1];
  const artifacts = trimPunctuation(objectText ?? /\ban? .+/i.exec(sentence)?.[0] ?? '')
    .split(ENUMERATION_SEPARATOR_PATTERN)
    .filter(findArtifactNoun);
  // "a poster and a report" needs no verb of handing in, unless they are suggestions.
  const isRequired =
    objectText !== undefined || (artifacts.length > 1 && !SUGGESTION_PATTERN.test(sentence));
  return isRequired ? artifacts.map((text) => ({ text, activity: null })) : [];
}

function markAsPreparation(wording: Wording): Wording {
  const isPractical = PRACTICAL_ACTIVITIES.has(wording.activity) && !findArtifactNoun(wording.text);
  return isPractical ? { ...wording, activity: 'prepare' } : wording;
}

function parseSentence(sentence: string): Wording[] {
  if (/^if\b/i.test(sentence) && !sentence.endsWith('?')) return [];
  const items = parseEnumeration(sentence);
  if (items.length > 0) return items;
  const instruction = parseInstruction(sentence);
  if (!instruction) {
    const item = REQUIRED_ITEM_PATTERN.exec(sentence)?.slice(1).find(Boolean);
    return item && !isRuleOrAdvice(item)
      ? [{ text: trimPunctuation(item), activity: null }]
      : parseHandIns(sentence);
  }
  const tasks = splitInstruction(instruction).filter(
    (clause) => isSpecific(clause) && !LEAD_IN_END_PATTERN.test(clause.text),
  );
  return PREREQUISITE_PATTERN.test(sentence) ? tasks.map(markAsPreparation) : tasks;
}

/** In "Shadow a nurse, then write a report", the practical task precedes all of the writing. */
function markPreparations(wordings: readonly Wording[]): Wording[] {
  const writingIndex = wordings.findIndex(
    ({ text, activity }) => activity === 'write' && findArtifactNoun(text),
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
