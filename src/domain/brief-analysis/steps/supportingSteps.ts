import type { WorkKind } from '../../plans/plan';
import { createPhrasePattern } from '../vocabulary/wordLists';

/** A step that a kind of work needs although briefs seldom list it. */
export interface SupportingStep {
  /** `{work}` is "the essay". */
  title: string;
  minutes: number;
  /** The step's share of the whole word count, if it is drafting. */
  wordShare?: number;
  /** The step is omitted if the title of a part matches. */
  coveredBy?: RegExp;
}

interface SupportingSteps {
  before: SupportingStep[];
  /** The main work, which the parts replace. */
  body: SupportingStep[];
  after: SupportingStep[];
}

export const CHOOSE_QUESTION: SupportingStep = {
  title: 'Choose your question or topic',
  minutes: 30,
};

const FIND_SOURCES = { title: 'Find sources for {work}', minutes: 120 };
const READ_SOURCES = { title: 'Read your sources and take notes', minutes: 180 };
const INTRODUCTION = {
  title: 'Draft the introduction',
  minutes: 45,
  wordShare: 0.1,
  coveredBy: createPhrasePattern('introduction'),
};
const CONCLUSION = {
  ...INTRODUCTION,
  title: 'Draft the conclusion',
  // A brief that names the introduction dictates the whole structure.
  coveredBy: createPhrasePattern('introduction, conclusion, conclusions'),
};
const REFERENCES = {
  title: 'Check the citations and references',
  minutes: 45,
  coveredBy: createPhrasePattern(
    'references, reference list, bibliography, works cited, literature cited',
  ),
};
const REVISE = { title: 'Revise {work} against the brief', minutes: 60 };
const PROOFREAD = { title: 'Proofread and submit {work}', minutes: 30 };

export const SUPPORTING_STEPS: Record<WorkKind, SupportingSteps> = {
  essay: {
    before: [
      FIND_SOURCES,
      READ_SOURCES,
      { title: 'Outline your thesis and argument', minutes: 60 },
    ],
    body: [
      { title: 'Draft the first half of your argument', minutes: 150, wordShare: 0.4 },
      { title: 'Draft the second half of your argument', minutes: 150, wordShare: 0.4 },
    ],
    after: [INTRODUCTION, CONCLUSION, REFERENCES, REVISE, PROOFREAD],
  },
  report: {
    before: [
      { title: 'Gather the data and sources for {work}', minutes: 150 },
      { title: 'Outline the sections of {work}', minutes: 45 },
    ],
    body: [
      { title: 'Draft your findings and analysis', minutes: 240, wordShare: 0.5 },
      { title: 'Draft the discussion and recommendations', minutes: 180, wordShare: 0.3 },
    ],
    after: [INTRODUCTION, CONCLUSION, REFERENCES, REVISE, PROOFREAD],
  },
  lab: {
    before: [{ title: 'Gather your lab notes and data', minutes: 30 }],
    body: [
      { title: 'Analyse the data and make the figures', minutes: 120 },
      { title: 'Draft the method', minutes: 60, wordShare: 0.2 },
      { title: 'Draft the results', minutes: 90, wordShare: 0.25 },
      { title: 'Draft the discussion, with sources of error', minutes: 120, wordShare: 0.35 },
      INTRODUCTION,
      CONCLUSION,
    ],
    after: [{ title: 'Check the units, figures and tables', minutes: 30 }, PROOFREAD],
  },
  problemSet: {
    before: [{ title: 'Reread your notes and worked examples', minutes: 45 }],
    body: [
      { title: 'Solve the first half of the problems', minutes: 120 },
      { title: 'Solve the second half of the problems', minutes: 120 },
    ],
    after: [
      { title: 'Check your answers and retry any you skipped', minutes: 45 },
      { title: 'Write up and submit your solutions', minutes: 30 },
    ],
  },
  code: {
    before: [{ title: 'Set up the project and run any starter code', minutes: 45 }],
    body: [
      { title: 'Plan the program’s inputs, outputs and structure', minutes: 90 },
      { title: 'Implement the simplest version that runs', minutes: 240 },
      { title: 'Implement the remaining requirements', minutes: 270 },
    ],
    after: [
      { title: 'Test the code and fix what fails', minutes: 120 },
      { title: 'Document and submit the code', minutes: 60 },
    ],
  },
  presentation: {
    before: [{ title: 'Decide what your audience should learn', minutes: 30 }],
    body: [FIND_SOURCES, { title: 'Outline your main points and evidence', minutes: 120 }],
    after: [
      {
        title: 'Make the slides or poster',
        minutes: 150,
        coveredBy: createPhrasePattern('slides, poster'),
      },
      { title: 'Rehearse aloud with a timer', minutes: 45 },
      { title: 'Check {work} against the brief', minutes: 30 },
    ],
  },
  literatureReview: {
    before: [
      { title: 'Decide your review question and search terms', minutes: 45 },
      FIND_SOURCES,
      { ...READ_SOURCES, minutes: 300 },
      { title: 'Organise the sources into themes', minutes: 60 },
    ],
    body: [
      { title: 'Draft each theme, comparing the sources', minutes: 240, wordShare: 0.6 },
      { title: 'Draft the gaps and open questions', minutes: 90, wordShare: 0.2 },
    ],
    after: [INTRODUCTION, CONCLUSION, REFERENCES, REVISE, PROOFREAD],
  },
  reflection: {
    before: [
      { title: 'Reread your notes and the set readings', minutes: 60 },
      { title: 'Choose the examples that you’ll reflect on', minutes: 30 },
    ],
    body: [
      { title: 'Describe what happened and what you thought', minutes: 45, wordShare: 0.25 },
      { title: 'Analyse it with ideas from the module', minutes: 90, wordShare: 0.5 },
      { title: 'Explain what you’ll do differently', minutes: 45, wordShare: 0.25 },
    ],
    after: [REVISE, PROOFREAD],
  },
  proposal: {
    before: [
      { title: 'Narrow your topic to one question', minutes: 60 },
      FIND_SOURCES,
      READ_SOURCES,
    ],
    body: [
      { title: 'Draft the background and aims', minutes: 150, wordShare: 0.4 },
      { title: 'Draft the method', minutes: 150, wordShare: 0.4 },
      { title: 'Draft the timeline, risks and ethics', minutes: 60, wordShare: 0.2 },
    ],
    after: [REFERENCES, REVISE, PROOFREAD],
  },
  legalProblem: {
    before: [
      { title: 'Map the parties, facts and legal issues', minutes: 60 },
      { title: 'Research the cases and statutes for each issue', minutes: 210 },
    ],
    body: [
      { title: 'State the law on each issue', minutes: 120, wordShare: 0.35 },
      { title: 'Argue both sides of each issue on the facts', minutes: 180, wordShare: 0.55 },
    ],
    after: [
      { title: 'Conclude with your advice to each party', minutes: 45, wordShare: 0.1 },
      { title: 'Check the citations of cases and statutes', minutes: 45 },
      { title: 'Proofread and submit your answer', minutes: 45 },
    ],
  },
  project: {
    before: [{ title: 'Gather what {work} needs and set up your files', minutes: 60 }],
    body: [
      { title: 'Plan your approach', minutes: 120 },
      { title: 'Build a first version', minutes: 240 },
      { title: 'Finish the remaining parts', minutes: 240 },
    ],
    after: [
      { title: 'Check {work} against the brief', minutes: 90 },
      { title: 'Tidy up and submit {work}', minutes: 45 },
    ],
  },
};
