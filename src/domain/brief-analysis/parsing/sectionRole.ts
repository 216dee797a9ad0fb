import type { Block } from './block';
import { getImperativeActivity } from '../text/instructions';
import { listWords, removeParentheticals } from '../text/sentences';
import { hasStatedLength } from '../text/sizes';
import {
  GENERIC_HEADING_WORDS,
  MODIFIER_WORDS,
  POLICY_HEADING_PATTERN,
  POLICY_WORDS,
  RUBRIC_HEADING_PATTERN,
  TASK_WORDS,
} from '../vocabulary/headings';
import { FUNCTION_WORDS } from '../vocabulary/wordLists';

/** `task` and `context` headings organize the brief. A `subject` heading may name a deliverable. */
type SectionRole = 'rubric' | 'policy' | 'task' | 'context' | 'subject';

const HEADING_VOCABULARIES = [POLICY_WORDS, TASK_WORDS, GENERIC_HEADING_WORDS, MODIFIER_WORDS];
/** "(optional)", "(extra credit)" */
const OPTIONAL_PATTERN = /[([](?:optional|bonus|extra credit|ungraded|not graded)/i;
const CONJUNCTION_PATTERN = /,? (?:and|&) |, /i;

function classifyWords(allWords: readonly string[]): SectionRole {
  const words = allWords.filter((word) => TASK_WORDS.has(word) || !FUNCTION_WORDS.has(word));
  const isGeneric = words.every((word) => HEADING_VOCABULARIES.some((list) => list.has(word)));
  if (words.join() === 'work') return 'task';
  if (!isGeneric || words.every((word) => MODIFIER_WORDS.has(word))) return 'subject';
  if (words.includes('structure')) return 'task';
  if (words.some((word) => POLICY_WORDS.has(word))) return 'policy';
  if (words.some((word) => TASK_WORDS.has(word))) return 'task';
  // "Group report" names a deliverable, whereas "Report overview" does not.
  return MODIFIER_WORDS.has(words.at(-1) ?? '') ? 'subject' : 'context';
}

/** Classifies a block by its label. A block without one is a `subject`. */
export function getSectionRole({ label, part, text }: Block): SectionRole {
  if (OPTIONAL_PATTERN.test(label ?? '') || text.search(OPTIONAL_PATTERN) === 0) return 'policy';
  if (label === null) return 'subject';
  // Briefs number their own sections with these two nouns.
  if (part && part.noun !== 'Section' && part.noun !== 'Part') return 'subject';

  const [name = ''] = removeParentheticals(part ? part.remainder : label).split(/[:.] /, 1);
  if (getImperativeActivity(name)) return 'subject';
  if (RUBRIC_HEADING_PATTERN.test(name)) return 'rubric';
  if (POLICY_HEADING_PATTERN.test(name) && !hasStatedLength(label)) return 'policy';
  // "Deliverables and weighting" holds the task, although "Weighting" alone would not.
  const subjectRoles = name
    .split(CONJUNCTION_PATTERN)
    .map((text) => classifyWords(listWords(text)));
  const role = classifyWords(listWords(name));
  return role === 'policy' && subjectRoles.includes('task') ? 'task' : role;
}
