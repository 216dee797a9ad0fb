import { createGroupDeliverables } from './createGroupDeliverables';
import type { Deliverable } from './deliverable';
import { extendNumberedSeries } from './extendNumberedSeries';
import { findGroups, type GroupOptions } from './findGroups';
import { findLabeledParts } from './findLabeledParts';
import { findName, getContent } from './findWording';
import { MIN_ADDITIONAL_GROUP_SCORE, type ScoredGroup } from './scoreGroup';
import { splitDeliverable } from './splitDeliverable';
import { flattenOutline, type OutlineNode } from '../parsing/buildOutline';
import { listSentences } from '../text/instructions';
import { getWordOverlap } from '../text/sentences';
import { hasStatedLength } from '../text/sizes';
import { createPhrasePattern } from '../vocabulary/wordLists';
import { hasWorkNoun } from '../vocabulary/workNouns';

export interface ListedDeliverables {
  deliverables: Deliverable[];
  /** The nodes that the deliverables came from, with their descendants. */
  usedNodes: Set<OutlineNode>;
}

/** Further lists are added, and parts are split, only while the plan stays within this size. */
const TARGET_DELIVERABLE_COUNT = 14;
/** With more parts than this, each is small enough to be one step. */
const MAX_SPLIT_GROUP_SIZE = 6;
const MAX_GROUP_COUNT = 8;
const MIN_REPETITION_OVERLAP = 0.6;

/** In a list of the document's sections, stands for the tasks of the other groups. */
const BODY_SECTION_PATTERN = /^(?:an? |the )?(?:main )?body\b/i;
/** If a task list exists, a procedure describes completed class work and is excluded. */
const PROCEDURE_HEADING_PATTERN = createPhrasePattern('procedure$');
const FILE_FORMAT_PATTERN = createPhrasePattern('pdf, docx, zip, file, files, document, link');

/** Labelled parts are the main group, unless they only subdivide the members of `bestGroup`. */
function selectMainGroup(
  parts: OutlineNode[],
  bestGroup: ScoredGroup | undefined,
): ScoredGroup | undefined {
  if (parts.length === 0) return bestGroup;
  // In plain text, "Plan (4 pages)" and its own "Part 1" look like siblings.
  const sizedMembers = (bestGroup?.members ?? []).filter(
    ({ part, text }) => !part && hasStatedLength(text),
  );
  if (bestGroup?.members.some(({ part }) => part) && sizedMembers.length > parts.length * 2) {
    return { ...bestGroup, members: bestGroup.members.filter(({ part }) => !part) };
  }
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
  if (isSummary || PROCEDURE_HEADING_PATTERN.test(group.leadIn)) return [];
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
  // Word overlap does not indicate a duplicate when most items of the list are new.
  return newMembers.length * 2 > members.length ? members : newMembers;
}

function selectGroups(outline: readonly OutlineNode[], options: GroupOptions): ScoredGroup[] {
  const groups = findGroups(outline, null, options).slice(0, MAX_GROUP_COUNT);
  const mainGroup = selectMainGroup(findLabeledParts(outline), groups[0]);
  if (!mainGroup) return [];

  const selectedGroups = [
    { ...mainGroup, members: extendNumberedSeries(mainGroup.members, outline) },
  ];
  for (const group of groups.filter(({ score }) => score >= MIN_ADDITIONAL_GROUP_SCORE)) {
    const selectedMembers = selectedGroups.flatMap(({ members }) => members);
    if (selectedMembers.length + group.members.length > TARGET_DELIVERABLE_COUNT) continue;
    selectedGroups.push({ ...group, members: listNewMembers(group, selectedMembers) });
  }
  const hasOtherMembers = (group: ScoredGroup): boolean =>
    selectedGroups.some((other) => other !== group && other.members.length > 1);
  return selectedGroups.map((group) => ({
    ...group,
    members: group.members.filter(
      ({ text }) => !(BODY_SECTION_PATTERN.test(text) && hasOtherMembers(group)),
    ),
  }));
}

/** Finds the deliverables that the brief sets out as parts, headings, lists or tables. */
export function findListedDeliverables(
  outline: readonly OutlineNode[],
  options: GroupOptions,
): ListedDeliverables {
  const groups = selectGroups(outline, options);
  const members = groups.flatMap((group) => group.members);
  let deliverableCount = members.length;

  const deliverables = groups.flatMap((group) =>
    createGroupDeliverables(group).flatMap((deliverable, index) => {
      const node = group.members[index];
      const canSplit = node && group.members.length <= MAX_SPLIT_GROUP_SIZE;
      const subtasks = canSplit ? splitDeliverable(deliverable, node) : [];
      const addedCount = subtasks.length - 1;
      if (addedCount < 1 || deliverableCount + addedCount > TARGET_DELIVERABLE_COUNT) {
        return [deliverable];
      }
      deliverableCount += addedCount;
      return subtasks;
    }),
  );
  return { deliverables, usedNodes: new Set(flattenOutline(members)) };
}
