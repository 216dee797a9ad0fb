import { createProseDeliverable, type Deliverable, isSpecific, type Wording } from './deliverable';
import type { OutlineNode } from '../parsing/buildOutline';
import {
  getImperativeActivity,
  type Instruction,
  isRuleOrAdvice,
  listSentences,
  parseInstruction,
} from '../parsing/instructions';
import { listWords, trimPunctuation } from '../parsing/sentences';
import { STRUCTURE_LEAD_IN_PATTERN } from '../vocabulary/listCues';
import { hasWorkNoun } from '../vocabulary/workNouns';

/** ", and then ", "; " or " and ". The capture group keeps separators in a split. */
const CLAUSE_SEPARATOR_PATTERN = /([,;] (?:and )?(?:then |finally )?| and (?:then )?)/;
const ENUMERATION_SEPARATOR_PATTERN = /[,;] (?:and )?| and (?=an? |the |your |[^,]*$)/;
/** "…the following points" introduces a list, which holds the tasks. */
const LEAD_IN_END_PATTERN = /\bthe followings?(?: \w+)?$/;
/** "Include", "should begin with", "End with" */
const CONTENT_REQUIREMENT_PATTERN =
  /^(?:also |please )?include\b|\b(?:begin|open|start|end|close|conclude|finish) with\b/i;
/** "The second is a map" or "A map is required", capturing "a map". */
const REQUIRED_ITEM_PATTERN =
  /^The (?:first|second|third|fourth|last|final) (?:\w+ )?is (an? .+)|^(?:\w+, )?(an? [^,]{3,80}) is (?:also )?required\b/i;
const MIN_CLAUSE_WORD_COUNT = 3;

/** Splits "Read the case and write a summary" at each further imperative verb. */
function splitCompoundInstruction(instruction: Instruction): Instruction[] {
  if (instruction.activity === 'question') return [instruction];
  const [firstClause = '', ...tokens] = instruction.text.split(CLAUSE_SEPARATOR_PATTERN);
  let current = { ...instruction, text: firstClause };
  const instructions = [current];
  for (let index = 0; index < tokens.length; index += 2) {
    const [separator = '', clause = ''] = tokens.slice(index, index + 2);
    const activity = getImperativeActivity(clause);
    const areComplete = [current.text, clause].every(
      (text) => listWords(text).length >= MIN_CLAUSE_WORD_COUNT,
    );
    // "and evaluate it" needs the clause before it.
    if (activity && areComplete && !/^\w+ (?:it|them|why)\b/.test(clause)) {
      current = { text: clause, activity };
      instructions.push(current);
    } else {
      current.text += separator + clause;
    }
  }
  return instructions;
}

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

function parseSentence(sentence: string): Wording[] {
  const items = parseEnumeration(sentence);
  if (items.length > 0) return items;
  const instruction = parseInstruction(sentence);
  if (!instruction) {
    const item = REQUIRED_ITEM_PATTERN.exec(sentence)?.slice(1).find(Boolean);
    return item && !isRuleOrAdvice(item) ? [{ text: trimPunctuation(item), activity: null }] : [];
  }
  return splitCompoundInstruction(instruction).filter(
    (clause) => isSpecific(clause) && !LEAD_IN_END_PATTERN.test(clause.text),
  );
}

/** Finds what the sentences of `nodes` tell the student to do or to include. */
export function findProseDeliverables(nodes: readonly OutlineNode[]): Deliverable[] {
  return nodes.flatMap((node) =>
    listSentences(node.text)
      .flatMap(parseSentence)
      .map((wording) => createProseDeliverable(wording, node.index)),
  );
}
