import {
  createDeliverable,
  type Deliverable,
  findName,
  getContent,
  isQuestion,
  nameAsQuestion,
} from './deliverable';
import { findLabeledParts } from './findLabeledParts';
import { findProseDeliverables } from './findProseDeliverables';
import { findLeadInVerb, MIN_GROUP_SCORE, type ScoredGroup, scoreGroup } from './scoreGroup';
import { listSiblingGroups } from './siblingGroups';
import { hasLengthOrMarks } from '../facts/sizes';
import { flattenOutline, isOrdered, type OutlineNode } from '../parsing/buildOutline';
import { listSentences } from '../parsing/instructions';
import { getMarkerNumber } from '../parsing/listMarker';
import { getWordOverlap } from '../parsing/sentences';
import { toMidSentenceCase } from '../steps/toMidSentenceCase';
import { getVerbActivity } from '../vocabulary/verbs';
import { createPhrasePattern } from '../vocabulary/wordLists';
import { hasWorkNoun } from '../vocabulary/workNouns';

export interface ListedDeliverables {
  deliverables: Deliverable[];
  /** The nodes that the deliverables came from, with their descendants. */
  usedNodes: Set<OutlineNode>;
}

/** Further lists are added, and parts are split, only while the plan stays within this size. */
const TARGET_DELIVERABLE_COUNT = 14;
const MAX_PROSE_SUBTASK_COUNT = 3;
const MAX_GROUP_COUNT = 8;
const MIN_ADDITIONAL_GROUP_SCORE = 3;
const MIN_REPETITION_OVERLAP = 0.6;
/** With more parts than this, each is small enough to be one step. */
const MAX_SPLIT_GROUP_SIZE = 4;

const FILE_FORMAT_PATTERN = createPhrasePattern('pdf, docx, zip, file, files, document, link');

/** Returns the outermost groups that list deliverables, best first. */
function findGroups(nodes: readonly OutlineNode[], parent: OutlineNode | null): ScoredGroup[] {
  const groups = listSiblingGroups(nodes, parent)
    .filter(({ members }) => members.length > 1)
    .map(scoreGroup)
    .filter(({ score }) => score >= MIN_GROUP_SCORE)
    // One item may be all that is left of a list, but one heading is not a list.
    .filter(({ members }) => members.length > 1 || members[0]?.kind === 'item');
  const members = new Set(groups.flatMap((group) => group.members));
  const nestedGroups = nodes
    .filter((node) => !members.has(node))
    .flatMap((node) => findGroups(node.children, node));
  return [...groups, ...nestedGroups].sort((first, second) => getRank(second) - getRank(first));
}

/** A list of two files to hand in must not outrank the list of questions. */
function getRank({ score, members }: ScoredGroup): number {
  return score + Math.min(members.length, 6) / 2;
}

function isQuestionList(items: readonly Deliverable[], leadIn: string): boolean {
  const questions = items.filter(
    ({ activity, marksLabel }) =>
      activity === 'question' || activity === 'solve' || (activity && marksLabel),
  );
  return /\bquestions?\b/i.test(leadIn) || questions.length * 2 >= items.length;
}

function createItemDeliverable(node: OutlineNode, index: number): Deliverable {
  const writtenNumber = getMarkerNumber(node.marker);
  // Markdown and Word's automatic numbering write every item as "1.".
  return {
    ...createDeliverable(node),
    itemNumber: writtenNumber === 1 ? index + 1 : writtenNumber,
  };
}

function createGroupDeliverables(group: ScoredGroup): Deliverable[] {
  const items = group.members.map(createItemDeliverable);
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

/** Returns the parts, the task list or the instructions directly inside a heading. */
function findSubtasks(node: OutlineNode): Deliverable[] {
  if (node.kind === 'item') return [];
  const parts = findLabeledParts(node.children);
  if (parts.length > 0) return parts.map(createDeliverable);
  const group = findGroups(node.children, node).find(
    ({ members: [first], score }) =>
      first &&
      node.children.includes(first) &&
      (isOrdered(first) || score >= MIN_ADDITIONAL_GROUP_SCORE),
  );
  if (group) return createGroupDeliverables(group);
  const isUnit =
    node.part !== null ||
    hasLengthOrMarks(node.text) ||
    (hasWorkNoun(node.text) && !/^\w+ing /.test(node.text));
  return isUnit ? [] : findProseDeliverables(node.children).slice(0, MAX_PROSE_SUBTASK_COUNT);
}

/** Labelled parts are the main group, unless they only subdivide the members of `bestGroup`. */
function selectMainGroup(
  parts: OutlineNode[],
  bestGroup: ScoredGroup | undefined,
): ScoredGroup | undefined {
  if (parts.length === 0) return bestGroup;
  const parentNodes = (bestGroup?.members ?? []).filter(({ children }) =>
    flattenOutline(children).some((node) => node.part !== null),
  );
  const areSubdivisions = parentNodes.length > 1 && parentNodes.every(({ part }) => part === null);
  return areSubdivisions ? bestGroup : { members: parts, leadIn: '', score: Infinity };
}

/** Returns the members of `group` that `selectedMembers` do not already contain or describe. */
function listNewMembers(
  group: ScoredGroup,
  selectedMembers: readonly OutlineNode[],
): OutlineNode[] {
  const partNoun = selectedMembers[0]?.part?.noun.toLowerCase();
  // A second table, or a list of "the parts", summarizes or weights the main group.
  const isSummary =
    group.members[0]?.kind === 'row' || (partNoun && group.leadIn.includes(`${partNoun}s`));
  if (isSummary) return [];
  const selectedNodes = new Set(flattenOutline(selectedMembers));
  const selectedText = [...selectedNodes].map(({ text }) => text).join(' ');
  const members = group.members.filter(
    (member) => !flattenOutline([member]).some((node) => selectedNodes.has(node)),
  );
  const newMembers = members.filter((member) => {
    const [name = ''] = listSentences(findName(member) ?? getContent(member));
    const isOnlyFile = FILE_FORMAT_PATTERN.test(name) && !hasWorkNoun(name);
    return !isOnlyFile && getWordOverlap(name, selectedText) < MIN_REPETITION_OVERLAP;
  });
  // In a list that is mostly new, a shared word is a coincidence.
  return newMembers.length * 2 > members.length ? members : newMembers;
}

function selectGroups(outline: readonly OutlineNode[]): ScoredGroup[] {
  const groups = findGroups(outline, null).slice(0, MAX_GROUP_COUNT);
  const mainGroup = selectMainGroup(findLabeledParts(outline), groups[0]);
  if (!mainGroup) return [];

  const selectedGroups = [mainGroup];
  for (const group of groups.filter(({ score }) => score >= MIN_ADDITIONAL_GROUP_SCORE)) {
    const selectedMembers = selectedGroups.flatMap(({ members }) => members);
    if (selectedMembers.length + group.members.length > TARGET_DELIVERABLE_COUNT) continue;
    selectedGroups.push({ ...group, members: listNewMembers(group, selectedMembers) });
  }
  return selectedGroups;
}

/** Finds the deliverables that the brief sets out as parts, headings, lists or tables. */
export function findListedDeliverables(outline: readonly OutlineNode[]): ListedDeliverables {
  const groups = selectGroups(outline);
  const members = groups.flatMap((group) => group.members);
  let deliverableCount = members.length;

  const deliverables = groups.flatMap((group) =>
    createGroupDeliverables(group).flatMap((deliverable, index) => {
      const node = group.members[index];
      if (!node || isQuestion(deliverable)) return [deliverable];
      const isLarge = group.members.length <= MAX_SPLIT_GROUP_SIZE;
      const subtasks = isLarge || !(node.part || hasWorkNoun(node.text)) ? findSubtasks(node) : [];
      const addedCount = subtasks.length - 1;
      if (addedCount < 1 || deliverableCount + addedCount > TARGET_DELIVERABLE_COUNT) {
        return [deliverable];
      }
      deliverableCount += addedCount;
      const parentName = deliverable.partName ?? findName(node);
      return subtasks.map((subtask) => ({ ...subtask, parentName }));
    }),
  );
  return { deliverables, usedNodes: new Set(flattenOutline(members)) };
}
