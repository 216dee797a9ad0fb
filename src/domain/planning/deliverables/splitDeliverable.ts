import { createGroupDeliverables } from './createGroupDeliverables';
import { createDeliverable, type Deliverable, isQuestion } from './deliverable';
import { findGroups } from './findGroups';
import { findLabeledParts } from './findLabeledParts';
import { findProseDeliverables } from './findProseDeliverables';
import { findName } from './findWording';
import { isProcedureStep, MIN_ADDITIONAL_GROUP_SCORE, scoreLeadIn } from './scoreGroup';
import { hasLengthOrMarks } from '../text/sizes';
import { isOrdered, type OutlineNode } from '../parsing/buildOutline';
import { findArtifactNoun, hasWorkNoun } from '../vocabulary/workNouns';

/** With more parts than this, each is small enough to be one step. */
const MAX_SPLIT_GROUP_SIZE = 4;
/** One of this few parts is too large for one step, even if only its sentences divide it. */
const MAX_PROSE_SPLIT_GROUP_SIZE = 3;
const MAX_PROSE_SUBTASK_COUNT = 5;
/** The commands in a longer section are mostly advice. */
const MAX_PROSE_BLOCK_COUNT = 4;
const MAX_PART_NAME_LENGTH = 24;

function findTaskList(node: OutlineNode): Deliverable[] {
  const group = findGroups(node.children, node).find(
    ({ members: [first], leadIn, score }) =>
      first &&
      node.children.includes(first) &&
      (isOrdered(first) || scoreLeadIn(leadIn) > 0 || score >= MIN_ADDITIONAL_GROUP_SCORE),
  );
  return group ? createGroupDeliverables(group) : [];
}

/** Returns all the commands under `node`, or none if there are too many to be its steps. */
function findProseSubtasks(node: OutlineNode): Deliverable[] {
  if (node.children.length > MAX_PROSE_BLOCK_COUNT) return [];
  const commands = findProseDeliverables(node.children).filter(
    ({ activity }) => activity !== 'question',
  );
  return commands.length > MAX_PROSE_SUBTASK_COUNT ? [] : commands;
}

function findSubtasks(node: OutlineNode, groupSize: number): Deliverable[] {
  const isNamedPart = node.part !== null || hasWorkNoun(node.text);
  if (isNamedPart && groupSize > MAX_SPLIT_GROUP_SIZE) return [];
  // An item is one step, unless it only introduces its sublist: "Include the following sections".
  if (node.kind === 'item') {
    const isSentence = findName(node) === null || node.text.endsWith(' that:');
    return isSentence && scoreLeadIn(node.text) > 0 ? findTaskList(node) : [];
  }
  const parts = findLabeledParts(node.children);
  if (parts.length > 0) return parts.map(createDeliverable);
  if (node.children.some(isProcedureStep)) return [];
  const listedTasks = findTaskList(node);
  if (listedTasks.length > 0) return listedTasks;

  const maxGroupSize =
    isNamedPart || hasLengthOrMarks(node.text) ? MAX_PROSE_SPLIT_GROUP_SIZE : MAX_SPLIT_GROUP_SIZE;
  return groupSize <= maxGroupSize ? findProseSubtasks(node) : [];
}

/** Returns "Part A: Causes", or as much of that as exists and fits. */
function formatParentName({ partName, text }: Deliverable, node: OutlineNode): string | null {
  const name = findName(node);
  if (partName === null) return name ?? findArtifactNoun(text);
  const fullName = `${partName}: ${name}`;
  return name !== null && fullName.length <= MAX_PART_NAME_LENGTH ? fullName : partName;
}

/** Returns the tasks inside `deliverable`, which comes from `node`, one of `groupSize` siblings. */
export function splitDeliverable(
  deliverable: Deliverable,
  node: OutlineNode,
  groupSize: number,
): Deliverable[] {
  if (isQuestion(deliverable)) return [];
  const parentName = formatParentName(deliverable, node);
  const subtasks = findSubtasks(node, groupSize);
  const hasOwnCounts = subtasks.some(({ wordCount }) => wordCount !== null);
  const parentWordCount = hasOwnCounts ? null : deliverable.wordCount;
  return subtasks.map((subtask) => ({ ...subtask, parentName, parentWordCount, isListed: true }));
}
