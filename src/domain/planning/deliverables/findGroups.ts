import { MIN_GROUP_SCORE, type ScoredGroup, scoreGroup } from './scoreGroup';
import { listSiblingGroups } from './siblingGroups';
import type { OutlineNode } from '../parsing/buildOutline';

/** Returns the outermost groups that list deliverables, best first. */
export function findGroups(
  nodes: readonly OutlineNode[],
  parent: OutlineNode | null,
): ScoredGroup[] {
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
