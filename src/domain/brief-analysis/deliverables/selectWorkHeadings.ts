import { BOLD_HEADING_LEVEL } from '../parsing/block';
import { containsInstruction, type OutlineNode } from '../parsing/buildOutline';
import { getImperativeActivity, isRuleOrAdvice } from '../text/instructions';
import { removeParentheticals, trimPunctuation } from '../text/sentences';
import { hasLengthOrMarks } from '../text/sizes';
import { AMBIGUOUS_HEADING_PATTERN } from '../vocabulary/headings';
import { convertGerundPhrase } from '../vocabulary/verbs';
import { createPhrasePattern, createPrefixPattern } from '../vocabulary/wordLists';
import { hasWorkNoun } from '../vocabulary/workNouns';

interface HeadingContext {
  /** A lead-in introduces the headings as parts of the work. */
  isIntroducedByLeadIn: boolean;
  /** They are the subheadings of a section such as "Tasks". */
  isTaskSeries: boolean;
}

const MIN_SERIES_LENGTH = 3;
const MIN_WORK_SHARE = 0.4;
/** The characters read after a label, enough for " (about 1,000 words, 40%)". */
const MAX_SIZE_NOTE_LENGTH = 30;

/** Words of a document's own title or letterhead. */
const DOCUMENT_TITLE_PATTERN = createPhrasePattern(`assignment, coursework, homework, university,
  school of, faculty, department, college, semester, problem set, due, assessment \\d, 20\\d\\d`);

const PAPER_SECTION_PATTERN = createPrefixPattern(
  'abstract, method*, results, discussion, conclusion*, body, main body',
);
/** "Where do I start?", "Why a poster?", "The report should include" */
const SENTENCE_LABEL_PATTERN = /^why\b|\b(?:I|my|we)\b.*\?$|\b(?:should|must|following)\b/i;

function getLabelText({ label }: OutlineNode): string {
  return removeParentheticals(label ?? '');
}

export function isDocumentTitle(node: OutlineNode): boolean {
  return node.index === 0 || DOCUMENT_TITLE_PATTERN.test(getLabelText(node));
}

/** False for the brief's title, a rule or a lead-in. */
function isDeliverableHeadingCandidate(node: OutlineNode): boolean {
  const label = getLabelText(node);
  return !isDocumentTitle(node) && !isRuleOrAdvice(label) && !SENTENCE_LABEL_PATTERN.test(label);
}

function hasLengthOrMarksInLabel({ label, text }: OutlineNode): boolean {
  return hasLengthOrMarks(text.slice(0, (label?.length ?? 0) + MAX_SIZE_NOTE_LENGTH));
}

function hasWorkEvidence(node: OutlineNode): boolean {
  if (hasLengthOrMarksInLabel(node)) return true;
  const label = getLabelText(node);
  // The second line is usually a subtitle.
  if (
    label.endsWith('?') ||
    (node.index === 1 && node.headingLevel >= BOLD_HEADING_LEVEL && !node.marker)
  )
    return false;
  if (AMBIGUOUS_HEADING_PATTERN.test(label)) {
    const [firstChild] = node.children;
    const body = firstChild?.text ?? trimPunctuation(node.text.slice(label.length));
    const isSectionName = hasWorkNoun(label) || /^data/i.test(label);
    return isSectionName && firstChild?.kind !== 'item' && getImperativeActivity(body) !== null;
  }
  const hasRequirement = node.children.some(
    ({ text }) => /\b(?:must|should)\b/.test(text) && !isRuleOrAdvice(text),
  );
  return (
    hasWorkNoun(label) ||
    convertGerundPhrase(label) !== null ||
    containsInstruction(node) ||
    hasRequirement
  );
}

/**
 * Returns the sibling headings or labelled paragraphs that name work to do. They also organize the
 * brief itself, so each needs evidence from its context or its content.
 */
export function selectWorkHeadings(
  siblings: readonly OutlineNode[],
  { isIntroducedByLeadIn, isTaskSeries }: HeadingContext,
): OutlineNode[] {
  const headings = siblings.filter(isDeliverableHeadingCandidate);
  if (isIntroducedByLeadIn) return headings;

  // Beside "Method" and "Results", "Introduction" is a section of the student's work too.
  const isPaperStructure =
    headings.filter(({ text }) => PAPER_SECTION_PATTERN.test(text)).length > 1;
  // Where the parts have lengths or marks, an instruction alone is not enough.
  const isSizedSeries = headings.filter(hasLengthOrMarksInLabel).length >= MIN_SERIES_LENGTH;
  const isWork = headings.map((heading) => {
    const isNamed = hasWorkNoun(getLabelText(heading));
    if (isPaperStructure && isNamed) return true;
    if (isTaskSeries && !AMBIGUOUS_HEADING_PATTERN.test(getLabelText(heading))) return true;
    return (
      hasWorkEvidence(heading) && (!isSizedSeries || isNamed || hasLengthOrMarksInLabel(heading))
    );
  });

  // Numbered headings and run-in labels form one series, which is work if part of it is.
  const isSeries = headings.every(({ kind, marker }) => kind === 'paragraph' || marker !== null);
  const workCount = isWork.filter(Boolean).length;
  const isWorkSeries = isSeries && workCount >= Math.max(2, headings.length * MIN_WORK_SHARE);
  // A heading between two pieces of work needs no evidence of its own.
  const [firstIndex, lastIndex] = [isWork.indexOf(true), isWork.lastIndexOf(true)];
  return headings.filter((heading, index) => {
    const isEnclosed = index > firstIndex && index < lastIndex && heading.children.length > 0;
    return (
      isWork[index] ||
      ((isEnclosed || isWorkSeries) && !AMBIGUOUS_HEADING_PATTERN.test(getLabelText(heading)))
    );
  });
}
