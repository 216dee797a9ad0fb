import type { WorkKind } from '../../plans/plan';
import { createPhrasePattern } from '../vocabulary/wordLists';

/** A step that a kind of work needs although briefs seldom list it. */
export interface SupportingStep {
  /** `{work}` is "the essay", `{subject}` is "on tariffs" or "for the essay", `{sources}` is "six sources". */
  template: string;
  minutes: number;
  /** The step's share of the whole word count, if it is drafting. */
  wordShare?: number;
  /** The step is omitted from shorter work. */
  minWordCount?: number;
  /** The step is omitted unless the work is known to be shorter than this. */
  maxWordCount?: number;
  /** The step is omitted if a title from the brief matches. */
  coveredBy?: RegExp;
  /** The step is omitted unless the brief's text matches. */
  requiredBy?: RegExp;
  /** The step is omitted if the work rests on set material alone. */
  isSourceSearch?: boolean;
}

export interface SupportingSteps {
  before: SupportingStep[];
  /** The main work, used when the brief does not divide it. */
  body: SupportingStep[];
  /** The introduction and the conclusion, which are drafted after the main work. */
  outerSections: SupportingStep[];
  after: SupportingStep[];
}

/** Shorter work is drafted in one step, with its introduction and conclusion. */
const LONG_WORK_WORD_COUNT = 1000;

const CITATION_PATTERN = createPhrasePattern(
  'sources, references, reference list, referencing, bibliography, literature, citation*, cite, scholarly',
);

export const SET_READING_PATTERN = createPhrasePattern(
  'readings, set text*, assigned reading, required reading',
);
/** A brief that names the opening section dictates the whole structure. */
const OPENING_SECTION = 'introduc*, the background, the executive summary, the abstract';

const CHOOSE_TOPIC: SupportingStep = {
  template: 'Choose your topic for {work}',
  minutes: 30,
  coveredBy: /^(?:choose|select|pick|narrow|decide)\b|\b(?:of your choice|your topic)\b/i,
  requiredBy:
    /(?<!style|format|language|software|tool) of your (?:own )?cho(?:ice|osing)|\bany topic\b|\bon one of the\b/i,
};
const SET_READING: SupportingStep = {
  template: 'Read and annotate the set readings {subject}',
  minutes: 90,
  coveredBy: /^(?:re)?read\b/i,
  requiredBy: SET_READING_PATTERN,
};
const FIND_SOURCES: SupportingStep = {
  template: 'Find {sources} {subject}',
  minutes: 120,
  coveredBy: /^(?:find|research|search|locate|gather|investigate)\b|\bdo (?:some )?research\b/i,
  isSourceSearch: true,
};
const READ_SOURCES: SupportingStep = {
  ...FIND_SOURCES,
  template: 'Read your sources and take notes for {work}',
  minutes: 180,
};
const INTRODUCTION: SupportingStep = {
  template: 'Draft the introduction to {work}',
  minutes: 45,
  wordShare: 0.1,
  minWordCount: LONG_WORK_WORD_COUNT,
  coveredBy: createPhrasePattern(OPENING_SECTION),
};
const CONCLUSION: SupportingStep = {
  template: 'Draft the conclusion to {work}',
  minutes: 45,
  wordShare: 0.1,
  minWordCount: LONG_WORK_WORD_COUNT,
  coveredBy: createPhrasePattern(`conclu*, ${OPENING_SECTION}`),
};
const REFERENCES: SupportingStep = {
  template: 'Check the citations and references in {work}',
  minutes: 45,
  coveredBy: createPhrasePattern(
    'references, reference list, bibliography, works cited, literature cited',
  ),
  requiredBy: CITATION_PATTERN,
};
const REVISE: SupportingStep = {
  template: 'Revise {work} against the brief',
  minutes: 60,
  coveredBy: /^revise\b/i,
};
const PROOFREAD: SupportingStep = { template: 'Proofread and submit {work}', minutes: 30 };
const OUTLINE_PATTERN =
  /^(?:outline|plan) (?:the|your) (?:essay|report|argument)|\ban outline\b|\b(?:a|your) thesis\b/i;

export const SUPPORTING_STEPS: Record<WorkKind, SupportingSteps> = {
  essay: {
    before: [
      CHOOSE_TOPIC,
      SET_READING,
      FIND_SOURCES,
      READ_SOURCES,
      {
        template: 'Outline your thesis and argument {subject}',
        minutes: 60,
        coveredBy: OUTLINE_PATTERN,
      },
    ],
    body: [
      { template: 'Draft {work}', minutes: 90, wordShare: 1, maxWordCount: LONG_WORK_WORD_COUNT },
      {
        template: 'Draft the first half of your argument {subject}',
        minutes: 150,
        wordShare: 0.4,
        minWordCount: LONG_WORK_WORD_COUNT,
      },
      {
        template: 'Draft the second half of your argument {subject}',
        minutes: 150,
        wordShare: 0.4,
        minWordCount: LONG_WORK_WORD_COUNT,
      },
    ],
    outerSections: [INTRODUCTION, CONCLUSION],
    after: [REFERENCES, REVISE, PROOFREAD],
  },
  report: {
    before: [
      CHOOSE_TOPIC,
      FIND_SOURCES,
      READ_SOURCES,
      { template: 'Outline the sections of {work}', minutes: 45, coveredBy: OUTLINE_PATTERN },
    ],
    body: [
      { template: 'Draft your findings and analysis {subject}', minutes: 180, wordShare: 0.5 },
      {
        template: 'Draft the discussion and recommendations of {work}',
        minutes: 120,
        wordShare: 0.3,
      },
    ],
    outerSections: [INTRODUCTION, CONCLUSION],
    after: [REFERENCES, REVISE, PROOFREAD],
  },
  lab: {
    before: [
      {
        template: 'Gather your notes and data {subject}',
        minutes: 30,
        coveredBy: /^(?:collect|gather|measure|run)\b/i,
      },
    ],
    body: [
      { template: 'Analyse the data and make the figures for {work}', minutes: 120 },
      { template: 'Draft the methods of {work}', minutes: 60, wordShare: 0.2 },
      { template: 'Draft the results of {work}', minutes: 90, wordShare: 0.25 },
      { template: 'Draft the discussion of {work}', minutes: 120, wordShare: 0.35 },
      INTRODUCTION,
      CONCLUSION,
    ],
    outerSections: [],
    after: [
      REFERENCES,
      { template: 'Check the units, figures and tables in {work}', minutes: 30 },
      PROOFREAD,
    ],
  },
  problemSet: {
    before: [{ template: 'Review your notes and worked examples {subject}', minutes: 45 }],
    body: [
      { template: 'Solve the first half of {work}', minutes: 90 },
      { template: 'Solve the second half of {work}', minutes: 90 },
    ],
    outerSections: [],
    after: [
      { template: 'Check your answers against the brief', minutes: 45 },
      { template: 'Write up and submit {work}', minutes: 30 },
    ],
  },
  presentation: {
    before: [
      CHOOSE_TOPIC,
      { ...FIND_SOURCES, minutes: 90 },
      {
        template: 'Outline your main points {subject}',
        minutes: 45,
        coveredBy: /^(?:outline|plan|brainstorm)\b/i,
      },
    ],
    body: [{ template: 'Draft your speaking notes {subject}', minutes: 90 }],
    outerSections: [],
    after: [
      {
        template: 'Make the slides or visuals for {work}',
        minutes: 120,
        coveredBy: /^(?:make|prepare|create|design)\b.*\b(?:slide|poster|presentation)/i,
      },
      {
        template: 'Rehearse {work} aloud with a timer',
        minutes: 45,
        coveredBy: /^(?:rehearse|practi[sc]e)/i,
      },
      { template: 'Check {work} against the brief', minutes: 30 },
    ],
  },
  project: {
    before: [],
    body: [
      { template: 'List what {work} needs and set up your files', minutes: 60 },
      { template: 'Design your approach to {work}', minutes: 120 },
      { template: 'Build a first version of {work}', minutes: 240 },
      { template: 'Finish the remaining parts of {work}', minutes: 240 },
    ],
    outerSections: [],
    after: [
      { template: 'Check {work} against the brief', minutes: 90 },
      { template: 'Tidy up and submit {work}', minutes: 45 },
    ],
  },
};
