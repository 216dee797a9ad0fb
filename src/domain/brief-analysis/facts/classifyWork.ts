import { greatest } from 'd3-array';

import { WORK_KINDS, type WorkKind } from '../../plans/plan';
import type { BriefLine } from '../parsing/briefLines';
import { getInstructionActivity } from '../vocabulary/verbs';
import { createPhrasePattern } from '../vocabulary/wordLists';

/** What briefs call each kind of work. A specific name outweighs a general one that it contains. */
const WORK_NAMES: Record<WorkKind, readonly [number, RegExp]> = {
  essay: [1.2, createPhrasePattern('essay, paper, commentary, critique, dissertation')],
  report: [1, createPhrasePattern('report, business plan, marketing plan, policy brief, memo')],
  lab: [2, createPhrasePattern('lab report, laboratory, practical report, lab write up, protocol')],
  problemSet: [
    2,
    createPhrasePattern('problem set, problem sheet, homework, exercise sheet, pset'),
  ],
  code: [
    1,
    createPhrasePattern('source code, the code, programming, python, implement, compile, website'),
  ],
  presentation: [0.9, createPhrasePattern('presentation, talk, poster, pitch, speech')],
  literatureReview: [1.3, createPhrasePattern('literature review, annotated bibliography')],
  reflection: [1.5, createPhrasePattern('reflection, reflective')],
  proposal: [1.5, createPhrasePattern('proposal, prospectus')],
  legalProblem: [3, createPhrasePattern('problem question, legal advice, advise the parties')],
  project: [0.5, createPhrasePattern('project, prototype, portfolio')],
};

const TITLE_LINE_COUNT = 4;
const TITLE_BONUS = 5;

function isProblem({ part, text }: BriefLine): boolean {
  const instruction = part?.remainder ?? text;
  // "Find" alone is research, as in "Find two sources".
  return instruction.startsWith('Find the ') || getInstructionActivity(instruction) === 'solve';
}

/** Guesses the kind of work from what the brief calls it, above all in its title. */
export function classifyWork(lines: readonly BriefLine[]): WorkKind {
  const taskLines = lines.filter(({ isPolicy }) => !isPolicy);
  const numberedLines = taskLines.filter(({ part, marker }) => part ?? marker?.style === 'number');
  if (numberedLines.filter(isProblem).length * 3 > numberedLines.length) return 'problemSet';
  const scoreKind = (workKind: WorkKind): number => {
    const [weight, namePattern] = WORK_NAMES[workKind];
    const mentions = taskLines.filter(({ text }) => namePattern.test(text));
    const titleMentions = mentions.filter(({ index }) => index < TITLE_LINE_COUNT);
    return weight * (mentions.length + titleMentions.length * TITLE_BONUS);
  };
  return greatest(WORK_KINDS, scoreKind) ?? 'essay';
}
