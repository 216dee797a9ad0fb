import { findProseDeliverables } from './findProseDeliverables';
import { BOLD_HEADING_LEVEL } from '../parsing/block';
import { containsInstruction, flattenOutline, type OutlineNode } from '../parsing/buildOutline';
import { getSectionRole } from '../parsing/sectionRole';
import { isRuleOrAdvice } from '../text/instructions';
import { CELL_SEPARATOR, splitSentences } from '../text/sentences';
import { parseMarksLabel } from '../text/sizes';
import { GRADE_DESCRIPTOR_PATTERN } from '../vocabulary/headings';
import { STRUCTURE_LEAD_IN_PATTERN } from '../vocabulary/listCues';
import { createPhrasePattern } from '../vocabulary/wordLists';
import { findArtifactNoun, hasWorkNoun } from '../vocabulary/workNouns';

const MAX_FIELD_VALUE_LENGTH = 50;
/** "Appendix 1" starts the brief's own background material. */
const APPENDIX_PATTERN = /^(?:Appendix|APPENDIX) [1AI]\b/;
const MIN_DESCRIPTOR_COUNT = 2;
const MIN_DESCRIPTOR_SHARE = 0.2;

/** "Presentation", "Presentation of your work" */
const PRESENTATION_HEADING_PATTERN = /^presentation(?: requirements| guidelines| of .*| and .*)?$/i;

/** Recognizes a rubric's row, or its criterion in a PDF, when the rubric has no heading. */
function hasGradeDescriptors(node: OutlineNode): boolean {
  const cells = [...node.text.split(CELL_SEPARATOR), ...node.children.map(({ text }) => text)];
  const descriptorCount = cells.filter((cell) => GRADE_DESCRIPTOR_PATTERN.test(cell)).length;
  return descriptorCount >= Math.max(MIN_DESCRIPTOR_COUNT, cells.length * MIN_DESCRIPTOR_SHARE);
}

/** "Analysis (30%)" after "Marking criteria" looks like a sibling when both are only bold. */
function isCriterionHeading(node: OutlineNode): boolean {
  if (node.headingLevel < BOLD_HEADING_LEVEL || getSectionRole(node) !== 'subject') return false;
  const isWeighted = !node.part && parseMarksLabel(node.text) !== null;
  return isWeighted || !containsInstruction(node);
}

/** "You must submit:", "Hand in the following two items:" */
const HAND_IN_LEAD_IN_PATTERN = /\b(?:submit|hand in|turn in)(?: the following[\w ]{0,20})?:$/i;

function isContentsLeadIn(text: string): boolean {
  return (
    HAND_IN_LEAD_IN_PATTERN.test(text) ||
    (text.endsWith(':') && STRUCTURE_LEAD_IN_PATTERN.test(text))
  );
}

/** Inferred heading levels are unreliable, so a task can be nested in a policy section. */
function findNestedTasks(nodes: readonly OutlineNode[]): OutlineNode[] {
  const hasTaskParts = nodes.some((node) => node.part && containsInstruction(node));
  let isInStructureList = false;
  return nodes.flatMap((node) => {
    if (node.kind !== 'item') {
      isInStructureList = isContentsLeadIn(node.text);
    }
    const isTaskHeading =
      node.kind === 'heading' && (node.part ? hasTaskParts : getSectionRole(node) === 'task');
    return isTaskHeading || isInStructureList
      ? selectTaskSections([node])
      : findNestedTasks(node.children);
  });
}

/** "Due: 5 May", or "Deadline" above "5 May", is a heading, but later text is not about the date. */
function isLabelValueHeading({ kind, text, children }: OutlineNode): boolean {
  const value = text.split(': ')[1] ?? children[0]?.text ?? '';
  return (
    kind === 'heading' &&
    value.length <= MAX_FIELD_VALUE_LENGTH &&
    /\d/.test(value) &&
    children[0]?.kind !== 'item'
  );
}

/** A "Format" section usually holds rules, but sometimes names the sections of the work. */
function isFormatHeadingWithWorkSections(heading: OutlineNode): boolean {
  const sections = heading.children.filter(
    ({ kind, label, text }) =>
      (kind === 'item' || label !== null) && hasWorkNoun(label ?? text) && !isRuleOrAdvice(text),
  );
  return /\bformat\b/i.test(heading.text) && sections.length > 2;
}

const SUBMISSION_HEADING_PATTERN = createPhrasePattern('submi*, handing in, turning in, format');

/** Returns the sentences of a "Submission" section that name a further thing to hand in. */
function selectHandInSentences(section: OutlineNode): OutlineNode[] {
  if (!SUBMISSION_HEADING_PATTERN.test(section.label ?? '')) return [];
  return section.children
    .filter(({ kind }) => kind !== 'heading')
    .flatMap((node) =>
      splitSentences(node.text).map((text): OutlineNode => ({
        ...node,
        kind: 'paragraph',
        text,
        label: null,
        part: null,
        marker: null,
        children: [],
      })),
    )
    .filter((node) => findProseDeliverables([node]).some(({ text }) => findArtifactNoun(text)));
}

const TALK_PATTERN = createPhrasePattern(
  'minute*, min, mins, slide*, audience, talk, oral*, class, speak*, video, demo*',
);

/** "Presentation" is about the layout of the work unless its text describes a talk. */
function isLayoutSection(node: OutlineNode): boolean {
  return (
    node.kind === 'heading' &&
    PRESENTATION_HEADING_PATTERN.test(node.label ?? '') &&
    !flattenOutline(node.children).some(({ text }) => TALK_PATTERN.test(text))
  );
}

/** Returns the outline without policy, advice and rubrics. */
export function selectTaskSections(nodes: readonly OutlineNode[]): OutlineNode[] {
  const appendixIndex = nodes.findIndex(
    ({ kind, text }) => kind === 'heading' && APPENDIX_PATTERN.test(text),
  );
  const bodyNodes = appendixIndex === -1 ? nodes : nodes.slice(0, appendixIndex);
  let isInRubric = false;
  return bodyNodes.flatMap((node) => {
    const role = isLayoutSection(node) ? 'policy' : getSectionRole(node);
    const isGraded = hasGradeDescriptors(node);
    const startsRubric = node.kind === 'heading' && (role === 'rubric' || isGraded);
    isInRubric = startsRubric || (isInRubric && isCriterionHeading(node));
    if (isGraded) return [];
    if (role === 'policy' && (isLabelValueHeading(node) || isFormatHeadingWithWorkSections(node)))
      return selectTaskSections(node.children);
    if (isInRubric || role === 'rubric') return findNestedTasks(node.children);
    if (role === 'policy')
      return [...findNestedTasks(node.children), ...selectHandInSentences(node)];
    return [{ ...node, children: selectTaskSections(node.children) }];
  });
}
