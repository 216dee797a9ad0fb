import { isNonTaskList, MIN_GROUP_SCORE, type ScoredGroup, scoreGroup } from './scoreGroup';
import { listSiblingGroups, type SiblingGroup } from './siblingGroups';
import type { OutlineNode } from '../parsing/buildOutline';

export interface GroupOptions {
  /** Also accepts a list with neither positive nor negative cues. */
  isLenient: boolean;
}

const MAX_RANKED_MEMBER_COUNT = 6;
/** A source or a fact: "Smith (2019)", "Rent: £900", "The tenant left in May." */
const GIVEN_MATERIAL_PATTERN = /\d{3}|[£$€]|https?:|\.$/;

/** True for a list of phrases that has no non-task cue. */
function isTaskListCandidate(group: SiblingGroup): boolean {
  return (
    !isNonTaskList(group) &&
    group.members.every(({ kind, text }) => kind === 'item' && !GIVEN_MATERIAL_PATTERN.test(text))
  );
}

/** A list of two files to hand in must not outrank the list of questions. */
function getRank({ score, members }: ScoredGroup): number {
  return score + Math.min(members.length, MAX_RANKED_MEMBER_COUNT) / 2;
}

/** Returns the outermost groups that list deliverables, best first. */
export function findGroups(
  nodes: readonly OutlineNode[],
  parent: OutlineNode | null,
  { isLenient }: GroupOptions = { isLenient: false },
): ScoredGroup[] {
  const groups = listSiblingGroups(nodes, parent)
    .filter(({ members }) => members.length > 1)
    .flatMap((group) => {
      const scoredGroup = scoreGroup(group);
      const isAccepted =
        scoredGroup.score >= MIN_GROUP_SCORE || (isLenient && isTaskListCandidate(group));
      return isAccepted ? scoredGroup : [];
    })
    // A group with one member is valid for list items but not for headings.
    .filter(({ members }) => members.length > 1 || members[0]?.kind === 'item');
  const members = new Set(groups.flatMap((group) => group.members));
  const nestedGroups = nodes
    .filter((node) => !members.has(node))
    .flatMap((node) => findGroups(node.children, node, { isLenient }));
  return [...groups, ...nestedGroups].sort((first, second) => getRank(second) - getRank(first));
}
