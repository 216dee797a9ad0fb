import { sum } from 'd3-array';

import type { Series } from './listSeries';
import type { BriefLine } from '../parsing/briefLines';
import { hasOrderedMarker } from '../parsing/buildOutline';
import { trimPunctuation } from '../text/sentences';
import { hasLengthOrMarks } from '../text/sizes';
import { getInstructionActivity } from '../vocabulary/verbs';
import { createPhrasePattern } from '../vocabulary/wordLists';

const TASK_CUE_PATTERN = createPhrasePattern(`task, tasks, question, questions, problems, exercises,
  steps, sections, headings, components, elements, parts, deliverables, stages, structure, directions,
  content, include, contain, cover, address, addresses, describe, discuss, answer, you should, to do,
  following points`);
const SECTION_NAME_PATTERN = createPhrasePattern(`abstract, executive summary, introduction,
  literature review, method, methods, methodology, results, findings, analysis, discussion, conclusion,
  conclusions, recommendations`);
/** "Answer ONE of the following", "choose either", "select two questions from" */
const CHOICE_PATTERN =
  /\b(?:choose|select|pick|answer|attempt|address|respond to|on|discuss) (?:only |any |just )?(?:(?:one|two|three|[1-3])\b(?: \S+){0,2} (?:of|from|below)|one(?: \w+)?[.:]?$|either\b|from (?:among )?the following)/i;

/** True if the lines are alternatives, of which only the student knows the right one. */
export function isChoice({ leadIn }: Series): boolean {
  return CHOICE_PATTERN.test(leadIn);
}

function isInstruction({ text, label, part }: BriefLine): boolean {
  const body = part?.remainder ?? trimPunctuation(text.slice(label?.length));
  return [text, body].some(getInstructionActivity);
}

/** Each weight applies in proportion to the lines that pass its test. */
const LINE_RULES: readonly (readonly [number, (line: BriefLine) => boolean])[] = [
  // "Section 2" is as often a section of the brief itself.
  [4, ({ part }) => part !== null && part.noun !== 'Section'],
  [3, ({ fullText }) => hasLengthOrMarks(fullText)],
  [3, (line) => isInstruction(line) || line.children.some(isInstruction)],
  [3, ({ text }) => text.search(SECTION_NAME_PATTERN) === 0],
  [2.5, ({ fullText }) => fullText.includes('?')],
  [1, hasOrderedMarker],
  [-4, ({ isPolicy }) => isPolicy],
];

const SERIES_RULES: readonly (readonly [number, (series: Series) => boolean])[] = [
  [1.5, ({ leadIn }) => TASK_CUE_PATTERN.test(leadIn)],
  [-3, ({ isSubdivision }) => isSubdivision],
];

/** Returns the evidence that the lines of `series` are the parts of the work. */
export function scoreSeries(series: Series): number {
  const { lines } = series;
  // The extra 1 in the divisor discounts a short series.
  return (
    sum(LINE_RULES, ([weight, test]) => weight * lines.filter(test).length) / (lines.length + 1) +
    sum(SERIES_RULES, ([weight, test]) => (test(series) ? weight : 0))
  );
}
