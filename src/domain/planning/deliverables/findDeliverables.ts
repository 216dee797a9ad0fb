import { createProseDeliverable, type Deliverable } from './deliverable';
import { findChoice } from './findChoice';
import { findListedDeliverables } from './findListedDeliverables';
import { findProseDeliverables } from './findProseDeliverables';
import { scoreLeadIn } from './scoreGroup';
import { listSiblingGroups } from './siblingGroups';
import { groupByKey } from '../../collections';
import type { OutlineNode } from '../parsing/buildOutline';
import { getWordOverlap } from '../parsing/sentences';
import { CHOICE_PATTERN } from '../vocabulary/listCues';
import { findArtifactNoun } from '../vocabulary/workNouns';

/** With this many listed deliverables, prose adds only preparation and other things to hand in. */
const MIN_COMPLETE_LIST_SIZE = 3;
const MAX_PROSE_COUNT = 9;
const MAX_SUPPLEMENTARY_PROSE_COUNT = 3;
const MIN_ESSAY_QUESTION_LENGTH = 50;
const MIN_DUPLICATE_OVERLAP = 0.6;

export function isPreparation({ activity }: Deliverable): boolean {
  return activity === 'choose' || activity === 'read' || activity === 'collect';
}

function removeNodes(nodes: readonly OutlineNode[], removed: Set<OutlineNode>): OutlineNode[] {
  return nodes
    .filter((node) => !removed.has(node))
    .map((node) => ({ ...node, children: removeNodes(node.children, removed) }));
}

/** Returns the nodes whose sentences may be instructions: all but lists of examples and the like. */
function listProseNodes(nodes: readonly OutlineNode[], parent: OutlineNode | null): OutlineNode[] {
  const excludedNodes = new Set(
    listSiblingGroups(nodes, parent)
      .filter(({ members, leadIn }) => members[0].kind === 'item' && scoreLeadIn(leadIn) < 0)
      .flatMap(({ members }) => members),
  );
  return nodes
    .filter((node) => !excludedNodes.has(node))
    .flatMap((node) => [node, ...listProseNodes(node.children, node)]);
}

/** "How do I start?" over its answer is not a task, unlike an essay question set in bold. */
function isSectionTitle({ kind, part, text }: OutlineNode): boolean {
  return (
    kind === 'heading' &&
    !part &&
    (text.length < MIN_ESSAY_QUESTION_LENGTH || /\b(?:I|my)\b/.test(text))
  );
}

/** Takes each paragraph's first task before any paragraph's second, skipping repetitions. */
function selectDistinctDeliverables(
  candidates: readonly Deliverable[],
  listed: readonly Deliverable[],
  maxCount: number,
): Deliverable[] {
  const rankedCandidates = [...groupByKey(candidates, ({ blockIndex }) => blockIndex).values()]
    .flatMap((group) => group.map((candidate, rank) => ({ candidate, rank })))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, maxCount * 4);

  const selected: Deliverable[] = [];
  for (const { candidate } of rankedCandidates) {
    const subject = findArtifactNoun(candidate.text) ?? candidate.text;
    const isDuplicate = [...listed, ...selected].some(
      ({ text, isListed }) =>
        getWordOverlap(subject, text) >= MIN_DUPLICATE_OVERLAP ||
        (!isListed && getWordOverlap(text, subject) >= MIN_DUPLICATE_OVERLAP),
    );
    if (!isDuplicate && selected.length < maxCount) selected.push(candidate);
  }
  return selected;
}

/** Returns what the task sections ask for, in the brief's order. */
export function findDeliverables(taskOutline: readonly OutlineNode[]): Deliverable[] {
  const choice = findChoice(taskOutline);
  const outline = choice ? removeNodes(taskOutline, choice.optionNodes) : taskOutline;
  const { deliverables: listed, usedNodes } = findListedDeliverables(outline);

  const isListComplete = listed.length >= MIN_COMPLETE_LIST_SIZE;
  const proseNodes = listProseNodes(outline, null).filter(
    (node) => !usedNodes.has(node) && !isSectionTitle(node),
  );
  const candidates = findProseDeliverables(proseNodes).filter(
    (candidate) => !isListComplete || isPreparation(candidate) || findArtifactNoun(candidate.text),
  );
  const maxProseCount = isListComplete ? MAX_SUPPLEMENTARY_PROSE_COUNT : MAX_PROSE_COUNT;
  const deliverables = [
    ...listed,
    ...selectDistinctDeliverables(candidates, listed, maxProseCount),
  ];

  const withChoice = choice
    ? [
        createProseDeliverable({ text: choice.title, activity: 'choose' }, choice.blockIndex),
        ...deliverables.filter(({ text }) => !CHOICE_PATTERN.test(text)),
      ]
    : deliverables;
  return withChoice.sort((first, second) => first.blockIndex - second.blockIndex);
}
