import { createDeliverable, type Deliverable, nameAsQuestion } from './deliverable';
import { findLeadInVerb, type ScoredGroup } from './scoreGroup';
import type { OutlineNode } from '../parsing/buildOutline';
import { getMarkerNumber } from '../parsing/listMarker';
import { convertSecondVerb } from '../text/convertToCommand';
import { isTitleCase, listWords } from '../text/sentences';
import { toMidSentenceCase } from '../text/toMidSentenceCase';
import { canBeVerb, findInflectedVerb, getVerbActivity } from '../vocabulary/verbs';
import { hasWorkNoun } from '../vocabulary/workNouns';

/** "Answer these questions", but not "if you have questions". */
const QUESTION_LEAD_IN_PATTERN = /(?<!have |any )\bquestions?\b/i;
const MIN_COMMAND_SHARE = 0.6;

/** "Identifies the risks", capturing the verb and its object, but not "Records of visits". */
const THIRD_PERSON_PATTERN = /^(\w+s) (?!of )(.+)/;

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
    const [, word = '', object = ''] = THIRD_PERSON_PATTERN.exec(item.text) ?? [];
    const verb = findInflectedVerb(word.toLowerCase());
    const text = `${verb} ${convertSecondVerb(object)}`;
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
