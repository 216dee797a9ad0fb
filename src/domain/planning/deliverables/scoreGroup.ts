import { getSectionRole } from './sectionRole';
import type { SiblingGroup } from './siblingGroups';
import { sumValues } from '../../collections';
import { hasLengthOrMarks } from '../facts/sizes';
import { isOrdered, type OutlineNode } from '../parsing/buildOutline';
import {
  isRuleOrAdvice,
  containsInstruction,
  listSentences,
  parseInstruction,
  getImperativeActivity,
} from '../parsing/instructions';
import { trimPunctuation } from '../parsing/sentences';
import { AMBIGUOUS_HEADING_PATTERN } from '../vocabulary/headings';
import {
  NON_TASK_LEAD_IN_PATTERN,
  RULE_PATTERN,
  STRUCTURE_LEAD_IN_PATTERN,
  TASK_LEAD_IN_PATTERN,
} from '../vocabulary/listCues';
import { AMBIGUOUS_VERBS, getVerbActivity } from '../vocabulary/verbs';
import { createPhrasePattern, createPrefixPattern } from '../vocabulary/wordLists';
import { hasWorkNoun } from '../vocabulary/workNouns';

export interface ScoredGroup {
  /** The members that are work to do. */
  members: OutlineNode[];
  leadIn: string;
  score: number;
}

/** A group with this score lists deliverables. */
export const MIN_GROUP_SCORE = 2;

const MEMBER_WEIGHT = 3;
const TASK_LEAD_IN_SCORE = 2;
const NON_TASK_LEAD_IN_SCORE = -3;
const TASK_SECTION_SCORE = 1;
const ORDERED_SCORE = 0.5;
/** Room for " (about 1,000 words, 40%)" after a label. */
const MAX_SIZE_NOTE_LENGTH = 30;

/** Words of a document's own title or letterhead. */
const DOCUMENT_TITLE_PATTERN = createPhrasePattern(`assignment, coursework, homework, university,
  school of, faculty, department, college, semester, problem set, due`);

const PAPER_SECTION_PATTERN = createPrefixPattern(
  'abstract, method*, results, discussion, conclusion*, body, main body',
);
/** "Where do I start?", "The report should include" */
const SENTENCE_LABEL_PATTERN = /\?$|\b(?:should|must|following)\b/i;

/** Returns the verb of a lead-in such as "In your own words, describe:". */
export function findLeadInVerb(leadIn: string): string | null {
  const verb = /(\w+)(?: the following)?:$/.exec(leadIn.slice(-40))?.[1]?.toLowerCase() ?? '';
  const activity = getVerbActivity(verb);
  return activity && activity !== 'other' && !AMBIGUOUS_VERBS.has(verb) ? verb : null;
}

export function scoreLeadIn(leadIn: string): number {
  const sentence = listSentences(leadIn).at(-1) ?? '';
  if (NON_TASK_LEAD_IN_PATTERN.test(sentence) || /\boptional\b/i.test(leadIn))
    return NON_TASK_LEAD_IN_SCORE;
  const hasCue = STRUCTURE_LEAD_IN_PATTERN.test(sentence) || TASK_LEAD_IN_PATTERN.test(sentence);
  return (hasCue || findLeadInVerb(sentence)) && !RULE_PATTERN.test(sentence)
    ? TASK_LEAD_IN_SCORE
    : 0;
}

/** Returns 1 for a list item or row that is work to do, -1 for a rule, and 0 if it is unclear. */
function scoreItem(item: OutlineNode): number {
  const [firstSentence = ''] = listSentences(item.text);
  if (parseInstruction(firstSentence)) return 1;
  if (isRuleOrAdvice(item.label ?? firstSentence)) return -1;
  const isWork =
    hasLengthOrMarks(item.text) || hasWorkNoun(firstSentence) || containsInstruction(item);
  return isWork ? 1 : 0;
}

/** Headings and labelled paragraphs also organize the brief itself, so each needs evidence. */
function isWorkHeading(node: OutlineNode, isAnnounced: boolean): boolean {
  const label = node.label ?? '';
  if (node.index === 0 || DOCUMENT_TITLE_PATTERN.test(label)) return false;
  if (isRuleOrAdvice(label) || SENTENCE_LABEL_PATTERN.test(label)) return false;
  const labelWithSize = node.text.slice(0, label.length + MAX_SIZE_NOTE_LENGTH);
  if (isAnnounced || hasLengthOrMarks(labelWithSize)) return true;
  if (AMBIGUOUS_HEADING_PATTERN.test(label)) {
    const [firstChild] = node.children;
    const body = firstChild?.text ?? trimPunctuation(node.text.slice(label.length));
    return (
      hasWorkNoun(label) && firstChild?.kind !== 'item' && getImperativeActivity(body) !== null
    );
  }
  const hasRequirement = node.children.some(
    ({ text }) => /\b(?:must|should)\b/.test(text) && !isRuleOrAdvice(text),
  );
  return hasWorkNoun(label) || containsInstruction(node) || hasRequirement;
}

function selectWorkHeadings(headings: readonly OutlineNode[], isAnnounced: boolean): OutlineNode[] {
  // Beside "Method" and "Results", "Introduction" is a section of the student's work too.
  const isPaperStructure =
    headings.filter(({ text }) => PAPER_SECTION_PATTERN.test(text)).length > 1;
  const isWork = headings.map((heading) =>
    isWorkHeading(heading, isAnnounced || (isPaperStructure && hasWorkNoun(heading.label ?? ''))),
  );
  // A heading between two pieces of work needs no evidence of its own.
  return headings.filter(
    (heading, index) =>
      isWork[index] ||
      (isWork[index - 1] &&
        isWork[index + 1] &&
        heading.children.length > 0 &&
        !AMBIGUOUS_HEADING_PATTERN.test(heading.text) &&
        isWorkHeading(heading, true)),
  );
}

/** Scores how likely `group` is to list the brief's deliverables. */
export function scoreGroup({ members, parent, leadIn }: SiblingGroup): ScoredGroup {
  const [first] = members;
  const leadInScore = scoreLeadIn(leadIn);
  const contextScore =
    (parent && getSectionRole(parent) === 'task' ? TASK_SECTION_SCORE : 0) +
    (isOrdered(first) ? ORDERED_SCORE : 0);
  const isAnnounced = leadInScore > 0 && !leadIn.endsWith('.');
  // "Description" is the brief's own heading, unless the brief announces it as a part of the work.
  const candidates = members.filter(
    (member) => getSectionRole(member) === 'subject' || (member.kind !== 'heading' && isAnnounced),
  );

  if (first.kind === 'heading' || first.kind === 'paragraph') {
    const headings = selectWorkHeadings(candidates, isAnnounced);
    const score = MEMBER_WEIGHT + contextScore + Math.max(0, leadInScore);
    return { members: headings, leadIn, score };
  }

  const itemScores = candidates.map(scoreItem);
  // A table's header row scores 0, as does any row that is not work.
  const minItemScore = first.kind === 'row' ? 1 : 0;
  return {
    members: candidates.filter((_, index) => (itemScores[index] ?? 0) >= minItemScore),
    leadIn,
    score: (MEMBER_WEIGHT * sumValues(itemScores)) / members.length + contextScore + leadInScore,
  };
}
