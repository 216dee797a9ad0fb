import { sum } from 'd3-array';

import { isDocumentTitle, selectWorkHeadings } from './selectWorkHeadings';
import type { SiblingGroup } from './siblingGroups';
import { formatSmallNumber } from '../../text/formatText';
import { PLAIN_HEADING_LEVEL } from '../parsing/block';
import { containsInstruction, hasOrderedMarker, type OutlineNode } from '../parsing/buildOutline';
import { getSectionRole } from '../parsing/sectionRole';
import { isRuleOrAdvice, listSentences, parseInstruction } from '../text/instructions';
import { listWords } from '../text/sentences';
import { hasLengthOrMarks } from '../text/sizes';
import {
  NON_TASK_LEAD_IN_PATTERN,
  RULE_PATTERN,
  STRUCTURE_LEAD_IN_PATTERN,
  TASK_LEAD_IN_PATTERN,
  WORK_LEAD_IN_PATTERN,
} from '../vocabulary/listCues';
import {
  AMBIGUOUS_VERBS,
  findInflectedVerb,
  getVerbActivity,
  PROCEDURE_VERB_PATTERN,
} from '../vocabulary/verbs';
import { hasWorkNoun } from '../vocabulary/workNouns';

export interface ScoredGroup {
  /** The members that are classified as tasks. */
  members: OutlineNode[];
  leadIn: string;
  score: number;
}

/** A group with this score lists deliverables. */
export const MIN_GROUP_SCORE = 2;
/** A group with this score adds to the main group. */
export const MIN_ADDITIONAL_GROUP_SCORE = 3;

const MEMBER_WEIGHT = 3;
const TASK_LEAD_IN_SCORE = 2;
const NON_TASK_LEAD_IN_SCORE = -3;
const NON_TASK_SENTENCE_SCORE = -1;
const TASK_SECTION_SCORE = 1;
const ORDERED_SCORE = 0.5;
/** For a list in which most items have a length or marks. */
const SIZED_SCORE = 1;
const MIN_WORK_ROW_COUNT = 3;

/** "Weeks 5-7 | Firmware" */
const SCHEDULE_ENTRY_PATTERN = /^weeks? \d/i;
const LEAD_IN_PATTERNS = [STRUCTURE_LEAD_IN_PATTERN, TASK_LEAD_IN_PATTERN, WORK_LEAD_IN_PATTERN];

/** "describe:" or "describe the following:", capturing the verb. */
const LEAD_IN_VERB_PATTERN = /(\w+)(?: the following)?:$/;
/** "Examples are given below." */
const LIST_REFERENCE_PATTERN = /\b(?:following|below|here are|optional)\b/i;
/** "Total | 100" */
const TOTAL_ROW_PATTERN = /^total\b/i;

/** Returns the verb of a lead-in such as "In your own words, describe:". */
export function findLeadInVerb(leadIn: string): string | null {
  const verb = LEAD_IN_VERB_PATTERN.exec(leadIn.slice(-40))?.[1]?.toLowerCase() ?? '';
  const activity = getVerbActivity(verb);
  return activity && activity !== 'other' && !AMBIGUOUS_VERBS.has(verb) ? verb : null;
}

export function scoreLeadIn(leadIn: string): number {
  const sentence = listSentences(leadIn).at(-1) ?? '';
  if (NON_TASK_LEAD_IN_PATTERN.test(sentence) || /\boptional\b/i.test(leadIn)) {
    // A lead-in that is a complete sentence is weak evidence about the following list.
    const isIntroduction = !sentence.endsWith('.') || LIST_REFERENCE_PATTERN.test(leadIn);
    return isIntroduction ? NON_TASK_LEAD_IN_SCORE : NON_TASK_SENTENCE_SCORE;
  }
  const hasCue = LEAD_IN_PATTERNS.some((pattern) => pattern.test(sentence));
  return (hasCue || findLeadInVerb(sentence)) && !RULE_PATTERN.test(sentence)
    ? TASK_LEAD_IN_SCORE
    : 0;
}

/** True for a single software or laboratory action: "Press Run." */
export function isProcedureStep({ text }: OutlineNode): boolean {
  return (
    PROCEDURE_VERB_PATTERN.test(text) && text.endsWith('.') && listSentences(text).length === 1
  );
}

/** True for a list or table of examples, outcomes, rules or procedure steps. */
export function isNonTaskList({ members, leadIn }: SiblingGroup): boolean {
  const [{ kind }] = members;
  if (kind !== 'item') return kind === 'row' && leadIn.endsWith(':') && scoreLeadIn(leadIn) < 0;
  const ruleCount = members.filter((member) => isRuleOrAdvice(member.text)).length;
  return scoreLeadIn(leadIn) < 0 || ruleCount * 2 > members.length || members.some(isProcedureStep);
}

/** Returns 1 for a list item or row that is work to do, -1 for a rule, and 0 if it is unclear. */
function scoreItem(item: OutlineNode): number {
  const [firstSentence = ''] = listSentences(item.text);
  if (isProcedureStep(item)) return -1;
  if (parseInstruction(firstSentence)) return 1;
  if (isRuleOrAdvice(item.label ?? firstSentence)) return -1;
  const isWork =
    hasLengthOrMarks(item.text) ||
    SCHEDULE_ENTRY_PATTERN.test(item.text) ||
    hasWorkNoun(firstSentence) ||
    findInflectedVerb(listWords(firstSentence)[0] ?? '') !== null ||
    containsInstruction(item);
  return isWork ? 1 : 0;
}

/** True for "The audit has four phases." before four members. */
function isMemberCountInLeadIn({ leadIn, members }: SiblingGroup): boolean {
  return listWords(leadIn).includes(formatSmallNumber(members.length));
}

/** True for "Tasks" or "Specification", whose subheadings are the tasks, but not for "Assignment 2". */
function isTaskSection(parent: OutlineNode | null): boolean {
  return parent !== null && getSectionRole(parent) === 'task' && !isDocumentTitle(parent);
}

/** Scores how likely `group` is to list the brief's deliverables. */
export function scoreGroup(group: SiblingGroup): ScoredGroup {
  const { members, parent, leadIn } = group;
  const [first] = members;
  const leadInScore = scoreLeadIn(leadIn);
  const contextScore =
    (parent && getSectionRole(parent) === 'task' ? TASK_SECTION_SCORE : 0) +
    (hasOrderedMarker(first) ? ORDERED_SCORE : 0);
  const isIntroducedByLeadIn =
    leadInScore > 0 && (!leadIn.endsWith('.') || isMemberCountInLeadIn(group));
  // "Description" is the brief's own heading, unless a lead-in introduces it as a part of the work.
  const candidates = members.filter(
    (member) =>
      getSectionRole(member) === 'subject' ||
      (member.kind !== 'heading' && isIntroducedByLeadIn && !TOTAL_ROW_PATTERN.test(member.text)),
  );

  if (first.kind === 'heading' || first.kind === 'paragraph') {
    const isTaskSeries =
      first.kind === 'heading' && first.headingLevel < PLAIN_HEADING_LEVEL && isTaskSection(parent);
    const headings = selectWorkHeadings(candidates, { isIntroducedByLeadIn, isTaskSeries });
    const score = MEMBER_WEIGHT + contextScore + Math.max(0, leadInScore);
    return { members: headings, leadIn, score };
  }

  const itemScores = candidates.map(scoreItem);
  const isWorkTable = leadInScore > 0 || sum(itemScores) >= MIN_WORK_ROW_COUNT;
  const items = candidates.filter((item, index) => {
    // A header row scores 0, as does any row of data.
    const needsEvidence = item.kind === 'row' && (item === first || !isWorkTable);
    return (itemScores[index] ?? 0) >= (needsEvidence ? 1 : 0);
  });
  const sizedItemCount = items.filter(({ text }) => hasLengthOrMarks(text)).length;
  const sizeScore = sizedItemCount > 2 && sizedItemCount * 2 > members.length ? SIZED_SCORE : 0;
  const memberScore = (MEMBER_WEIGHT * sum(itemScores)) / members.length;
  return { members: items, leadIn, score: memberScore + sizeScore + contextScore + leadInScore };
}
