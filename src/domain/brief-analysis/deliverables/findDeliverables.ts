import { createProseDeliverable, type Deliverable } from './deliverable';
import { findChoice } from './findChoice';
import type { GroupOptions } from './findGroups';
import { findListedDeliverables } from './findListedDeliverables';
import { findMentionedArtifacts } from './findMentionedArtifacts';
import { findProseDeliverables } from './findProseDeliverables';
import { isPreparation } from './findWording';
import { isNonTaskList } from './scoreGroup';
import { listSiblingGroups, type SiblingGroup } from './siblingGroups';
import { groupByKey } from '../../collections';
import { flattenOutline, type OutlineNode } from '../parsing/buildOutline';
import { getWordOverlap } from '../text/sentences';
import { CHOICE_PATTERN } from '../vocabulary/listCues';
import { findArtifactNoun } from '../vocabulary/workNouns';

/** With this many listed deliverables, prose adds only preparation and other things to hand in. */
const MIN_COMPLETE_LIST_SIZE = 3;
const MIN_MAIN_TASK_COUNT = 2;
const MAX_PROSE_COUNT = 10;
const MAX_SUPPLEMENTARY_PROSE_COUNT = 4;
const MIN_ESSAY_QUESTION_LENGTH = 50;
const MIN_DUPLICATE_OVERLAP = 0.6;

/** Document parts that get no step of their own. */
const TRIVIAL_SECTION_PATTERN =
  /^(?:an? |the )?(?:title(?: and authors?| slide)?|(?:table of )?contents(?: page)?|appendices|(?:final )?submission|list of (?:figures|tables).*)$/i;

/** "Structure, style and referencing" carries marks like a task, but is a criterion. */
const WRITING_CRITERION_PATTERN =
  /^(?!presentation$)(?:(?:overall|structure|presentation|referencing|formatting|style|grammar|spelling|clarity|and|&)[, ]*)+$/i;

/** "the mean age", which continues its lead-in. */
const FRAGMENT_PATTERN = /^[a-z]/;
/** "Can I change my topic?" */
const FIRST_PERSON_PATTERN = /\b(?:I|my)\b/;

function removeNodes(nodes: readonly OutlineNode[], removed: Set<OutlineNode>): OutlineNode[] {
  return nodes
    .filter((node) => !removed.has(node))
    .map((node) => ({ ...node, children: removeNodes(node.children, removed) }));
}

function isFragmentList({ members: [{ kind, text }] }: SiblingGroup): boolean {
  return kind === 'item' && FRAGMENT_PATTERN.test(text);
}

/** Returns the nodes whose sentences may be instructions. */
function listProseNodes(nodes: readonly OutlineNode[], parent: OutlineNode | null): OutlineNode[] {
  const excludedNodes = new Set(
    listSiblingGroups(nodes, parent)
      .filter((group) => isNonTaskList(group) || isFragmentList(group))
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
    (text.length < MIN_ESSAY_QUESTION_LENGTH || FIRST_PERSON_PATTERN.test(text))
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

/** Questions count as tasks only when the prose has too few imperative instructions. */
function removeNonTaskQuestions(candidates: readonly Deliverable[]): readonly Deliverable[] {
  const commands = candidates.filter(({ activity }) => activity !== 'question');
  const mainTasks = commands.filter((item) => !isPreparation(item) && !findArtifactNoun(item.text));
  return mainTasks.length >= MIN_COMPLETE_LIST_SIZE ? commands : candidates;
}

/** Returns the listed deliverables, and what the prose adds to them. */
function collectDeliverables(
  outline: readonly OutlineNode[],
  options: GroupOptions,
): Deliverable[] {
  const { deliverables: listed, usedNodes } = findListedDeliverables(outline, options);
  const isListComplete = listed.length >= MIN_COMPLETE_LIST_SIZE;
  const proseNodes = listProseNodes(outline, null).filter(
    (node) => !usedNodes.has(node) && !isSectionTitle(node),
  );
  const candidates = removeNonTaskQuestions(findProseDeliverables(proseNodes)).filter(
    (candidate) => !isListComplete || isPreparation(candidate) || findArtifactNoun(candidate.text),
  );
  const maxProseCount = isListComplete ? MAX_SUPPLEMENTARY_PROSE_COUNT : MAX_PROSE_COUNT;
  return [...listed, ...selectDistinctDeliverables(candidates, listed, maxProseCount)];
}

/** Returns what the task sections ask for, in the brief's order. */
export function findDeliverables(taskOutline: readonly OutlineNode[]): Deliverable[] {
  const choice = findChoice(taskOutline);
  const outline = choice ? removeNodes(taskOutline, choice.optionNodes) : taskOutline;
  const clearDeliverables = collectDeliverables(outline, { isLenient: false });
  // Fallback when no task was found: accept a list that has no task cue.
  const isTaskFound =
    choice !== null ||
    clearDeliverables.filter((item) => !isPreparation(item)).length >= MIN_MAIN_TASK_COUNT;
  const deliverables = isTaskFound
    ? clearDeliverables
    : collectDeliverables(outline, { isLenient: true });

  const withChoice = choice
    ? [
        createProseDeliverable({ text: choice.title, activity: 'choose' }, 0),
        ...deliverables.filter(({ text }) => !CHOICE_PATTERN.test(text)),
      ]
    : deliverables;
  return [...withChoice, ...findMentionedArtifacts(flattenOutline(outline), withChoice)]
    .filter(
      ({ text }) => !TRIVIAL_SECTION_PATTERN.test(text) && !WRITING_CRITERION_PATTERN.test(text),
    )
    .sort((first, second) => first.blockIndex - second.blockIndex);
}
