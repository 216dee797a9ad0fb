import { createGroupDeliverables } from './createGroupDeliverables';
import { createDeliverable, type Deliverable, isQuestion } from './deliverable';
import { findGroups } from './findGroups';
import { findLabeledParts } from './findLabeledParts';
import { findProseDeliverables } from './findProseDeliverables';
import { findFullName, findName } from './findWording';
import { isProcedureStep, MIN_ADDITIONAL_GROUP_SCORE, scoreLeadIn } from './scoreGroup';
import { hasOrderedMarker, type OutlineNode } from '../parsing/buildOutline';
import { findArtifactNoun } from '../vocabulary/workNouns';

const MAX_PROSE_SUBTASK_COUNT = 5;
/** The commands in a longer section are mostly advice. */
const MAX_PROSE_BLOCK_COUNT = 4;

function findTaskList(node: OutlineNode): Deliverable[] {
  const group = findGroups(node.children, node).find(
    ({ members: [first], leadIn, score }) =>
      first &&
      node.children.includes(first) &&
      (hasOrderedMarker(first) || scoreLeadIn(leadIn) > 0 || score >= MIN_ADDITIONAL_GROUP_SCORE),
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

function findSubtasks(node: OutlineNode): Deliverable[] {
  // An item is one step, unless it only introduces its sublist: "Include the following sections".
  if (node.kind === 'item') {
    const isSentence = findName(node) === null || node.text.endsWith(' that:');
    return isSentence && scoreLeadIn(node.text) > 0 ? findTaskList(node) : [];
  }
  const parts = findLabeledParts(node.children);
  if (parts.length > 0) return parts.map(createDeliverable);
  if (node.children.some(isProcedureStep)) return [];
  const listedTasks = findTaskList(node);
  return listedTasks.length > 0 ? listedTasks : findProseSubtasks(node);
}

/** Returns the tasks inside `deliverable`, which comes from `node`. */
export function splitDeliverable(deliverable: Deliverable, node: OutlineNode): Deliverable[] {
  if (isQuestion(deliverable)) return [];
  const parentName = findFullName(node) ?? findArtifactNoun(deliverable.text);
  const subtasks = findSubtasks(node);
  const hasOwnCounts = subtasks.some(({ wordCount }) => wordCount !== null);
  const parentWordCount = hasOwnCounts ? null : deliverable.wordCount;
  const sharedMarkCount = deliverable.markCount && deliverable.markCount / subtasks.length;
  return subtasks.map((subtask) => ({
    ...subtask,
    parentName,
    parentWordCount,
    markCount: subtask.markCount ?? sharedMarkCount,
    isListed: true,
  }));
}
