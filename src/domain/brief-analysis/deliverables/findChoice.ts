import { formatSmallNumber } from '../../text/formatText';
import { flattenOutline, type OutlineNode } from '../parsing/buildOutline';
import { getImperativeActivity, listSentences } from '../text/instructions';
import { CHOICE_PATTERN, STRUCTURE_LEAD_IN_PATTERN } from '../vocabulary/listCues';

/** A list of alternatives, of which the student does only some. */
export interface Choice {
  /** "Choose one of the three questions" */
  title: string;
  /** The alternatives and their descendants. */
  optionNodes: Set<OutlineNode>;
}

/** "questions" in "one of the following essay questions" */
const OPTION_NOUN_PATTERN =
  /\b(question|topic|title|prompt|case|scenario|text|group|dataset|theme|article|project)s?\b/i;
/** "Option 2", "Topic B" */
const OPTION_LABEL_PATTERN = /^(?:option|topic|prompt|title|question) \w{1,2}\b/i;
/** The end of an essay question that is set as a plain paragraph. */
const ESSAY_QUESTION_END_PATTERN = /(?:\?|\bDiscuss\.?)$/;

/** "Write 2,000 words", "Justify your choice" */
const SHARED_INSTRUCTION_PATTERN = /^write|\byour?\b/i;
/** "Option A" */
const OPTION_HEADING_PATTERN = /^option \w\b/i;

/** True for "Assess the role of the army.", but not for "Write 2,000 words" or "Justify your choice". */
function isEssayTitle(text: string): boolean {
  if (ESSAY_QUESTION_END_PATTERN.test(text)) return true;
  return getImperativeActivity(text) === 'write' && !SHARED_INSTRUCTION_PATTERN.test(text);
}

function isChoiceOption({ kind, text }: OutlineNode): boolean {
  return kind === 'item' || OPTION_LABEL_PATTERN.test(text) || isEssayTitle(text);
}

function listLeadingOptions(nodes: readonly OutlineNode[]): OutlineNode[] {
  const style = nodes[0]?.marker?.style;
  const endIndex = nodes.findIndex((node) => !isChoiceOption(node) || node.marker?.style !== style);
  return nodes.slice(0, endIndex === -1 ? nodes.length : endIndex);
}

const MAX_OPTION_COUNT = 40;

function parseChoice(node: OutlineNode, followingNodes: readonly OutlineNode[]): Choice | null {
  const match = CHOICE_PATTERN.exec(node.text);
  if (!match || STRUCTURE_LEAD_IN_PATTERN.test(listSentences(node.text).at(-1) ?? '')) return null;
  const options = listLeadingOptions(node.children.length > 0 ? node.children : followingNodes);
  if (options.length < 2) return null;

  const countText = (match[1] ?? 'one').toLowerCase();
  const defaultNoun = options.some(({ text }) => text.endsWith('?')) ? 'question' : 'option';
  const noun =
    OPTION_NOUN_PATTERN.exec(`${node.text.slice(match.index)} ${node.text}`)?.[1] ?? defaultNoun;
  return {
    title: `Choose ${countText} of the ${formatSmallNumber(options.length)} ${noun.toLowerCase()}s`,
    optionNodes: new Set(flattenOutline(options)),
  };
}

/** "Option A" beside "Option B" is a choice even without a lead-in. */
function findLabeledChoice(nodes: readonly OutlineNode[]): Choice | null {
  const options = nodes.filter(({ text }) => OPTION_HEADING_PATTERN.test(text));
  if (options.length < 2) return null;
  return {
    title: `Choose one of the ${formatSmallNumber(options.length)} options`,
    optionNodes: new Set(flattenOutline(options)),
  };
}

/** Finds the first choice outside any numbered part, where it would concern only that part. */
export function findChoice(nodes: readonly OutlineNode[]): Choice | null {
  for (const [index, node] of nodes.entries()) {
    if (node.part || (node.kind === 'item' && node.children.length === 0)) continue;
    const followingNodes = nodes.slice(index + 1, index + 1 + MAX_OPTION_COUNT);
    const choice = parseChoice(node, followingNodes) ?? findChoice(node.children);
    if (choice) return choice;
  }
  return findLabeledChoice(nodes);
}
