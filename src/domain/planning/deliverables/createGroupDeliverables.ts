import { createDeliverable, type Deliverable, nameAsQuestion } from './deliverable';
import { findLeadInVerb, type ScoredGroup } from './scoreGroup';
import type { OutlineNode } from '../parsing/buildOutline';
import { getMarkerNumber } from '../parsing/listMarker';
import { isTitleCase, listWords } from '../text/sentences';
import { toMidSentenceCase } from '../text/toMidSentenceCase';
import { canBeVerb, findInflectedVerb, getVerbActivity } from '../vocabulary/verbs';
import { hasWorkNoun } from '../vocabulary/workNouns';

/** "Answer these questions", but not "if you have questions". */
const QUESTION_LEAD_IN_PATTERN = /(?<!have |any )\bquestions?\b/i;
/** "justifies" in "Sets a budget and justifies the total" */
const SECOND_VERB_PATTERN = /(?<= and )\w+s(?= (?:the|an?|its?|how) )/;
const MIN_COMMAND_SHARE = 0.7;

function canBeImperative(text: string): boolean {
  const [firstWord = '', ...otherWords] = listWords(text);
  return (
    canBeVerb(firstWord) &&
    otherWords.length > 2 &&
    otherWords[0] !== 'of' &&
    !isTitleCase(text) &&
    !hasWorkNoun(text)
  );
}

function isQuestionList(items: readonly Deliverable[], leadIn: string): boolean {
  const questions = items.filter(
    ({ activity, marksLabel }) =>
      activity === 'question' || activity === 'solve' || (activity && marksLabel),
  );
  return QUESTION_LEAD_IN_PATTERN.test(leadIn) || questions.length * 2 >= items.length;
}

function createItemDeliverable(node: OutlineNode, index: number, leadIn: string): Deliverable {
  if (node.marker?.style === 'letter' && QUESTION_LEAD_IN_PATTERN.test(leadIn)) {
    return { ...createDeliverable(node), itemLabel: `(${node.marker.text.replace(/\W/g, '')})` };
  }
  const writtenNumber = getMarkerNumber(node.marker);
  // Markdown and Word's automatic numbering write every item as "1.".
  const itemNumber = writtenNumber === 1 ? index + 1 : writtenNumber;
  return { ...createDeliverable(node), itemLabel: itemNumber?.toString() ?? null };
}

/** In a list of commands, an item that starts with an unknown word is a command too: "Swap R and C". */
function inferImperatives(items: readonly Deliverable[]): Deliverable[] {
  const commandCount = items.filter(
    ({ activity, parentName, partName }) => activity && !parentName && !partName,
  ).length;
  const isCommandList = commandCount >= items.length * MIN_COMMAND_SHARE;
  return items.map((item) =>
    isCommandList && item.activity === null && canBeImperative(item.text)
      ? { ...item, activity: 'other' }
      : item,
  );
}

/** Rewrites "Identifies the risks" as a command if every item has that form. */
function convertThirdPersonList(items: Deliverable[]): Deliverable[] {
  const commands = items.flatMap((item) => {
    const [, word = '', object = ''] = /^(\w+s) (?!of )(.+)/.exec(item.text) ?? [];
    const verb = findInflectedVerb(word.toLowerCase());
    const text = `${verb} ${object}`.replace(
      SECOND_VERB_PATTERN,
      (match) => findInflectedVerb(match) ?? match,
    );
    return verb ? { ...item, text, activity: getVerbActivity(verb) } : [];
  });
  return commands.length === items.length ? commands : items;
}

export function createGroupDeliverables(group: ScoredGroup): Deliverable[] {
  const memberItems = group.members.map((node, index) =>
    createItemDeliverable(node, index, group.leadIn),
  );
  const items = inferImperatives(convertThirdPersonList(memberItems));
  if (isQuestionList(items, group.leadIn)) return items.map(nameAsQuestion);
  const verb = findLeadInVerb(group.leadIn);
  if (verb === null) return items;
  return items.map((item) =>
    item.activity
      ? item
      : {
          ...item,
          text: `${verb} ${toMidSentenceCase(item.text)}`,
          activity: getVerbActivity(verb),
        },
  );
}
