import { SUBSTEP_TEMPLATES, type SubstepTemplate } from './substepTemplates';
import { createPrefixPattern, toAlternation } from '../brief-analysis/vocabulary/wordLists';

interface SpecificTemplate extends SubstepTemplate {
  titlePattern: RegExp;
}

/** "Proofread and submit the essay" */
const SUBMISSION_PATTERN = /^(?:(?:\w+ ){1,2}and )?(?:submit|upload|hand in)\b/i;
/** "Revise my draft" or "Check the talk against the brief" */
const DRAFT_REVIEW_PATTERN =
  /against the brief$|^revise (?:the|your|my) (?:draft|essay|paper|report)\b/i;
/** "Analyse the survey data" */
const DATA_ANALYSIS_PATTERN =
  /^(?:analy[sz]e|explore|clean|fit|run|perform|test) (?:\S+ ){0,3}?(?:data|dataset|results|regression|analysis|hypothesis|test)\b/i;
/** "Record a short video" */
const RECORDING_PATTERN = /^(?:record|film)\b.*\b(?:video|podcast|episode|presentation|demo)\b/i;

const PRODUCTION_VERBS = toAlternation(
  'draft, write, prepare, make, create, produce, design, develop, draw, do, finish, compile, sort out',
);

/** Matches "Slides" or "Make the final slides" for the noun "slides", but not "Read the slides". */
function createProductPattern(nounList: string): RegExp {
  return new RegExp(`^(?:${PRODUCTION_VERBS} (?:\\S+ ){0,3}?)?${toAlternation(nounList)}\\b`, 'i');
}

/** Templates for steps whose verb does not determine the substeps. The first match is used. */
export const SPECIFIC_TEMPLATES: readonly SpecificTemplate[] = [
  {
    titlePattern: SUBMISSION_PATTERN,
    firstTitle: 'Open the submission page and check what it asks for',
    followUps: [
      ['Go through your work once, slowly, and fix any slips', 0.7],
      ['Upload it and keep the receipt', 0.3],
    ],
  },
  {
    ...SUBSTEP_TEMPLATES.check,
    titlePattern: DRAFT_REVIEW_PATTERN,
  },
  {
    titlePattern: createPrefixPattern('review your notes, revise'),
    firstTitle: 'Open your notes and list the topics you need',
    followUps: [
      ['Reread the topic you’re least sure of', 0.4],
      ['Cover a worked example and redo it', 0.4],
      ['Put the key points on one page', 0.2],
    ],
  },
  {
    titlePattern: createPrefixPattern('unpack'),
    firstTitle: 'Copy out the question and underline its key words',
    followUps: [
      ['Look up each key word in your notes', 0.5],
      ['Put the question in your own words, with a first answer', 0.5],
    ],
  },
  {
    titlePattern: createPrefixPattern('read your sources, read and annotate the set readings'),
    firstTitle: 'Open the shortest one and read its first paragraph',
    followUps: [
      ['Finish it and note its main claim, with page numbers', 0.2],
      ['Do the same for each of the others', 0.65],
      ['Note where they agree and disagree', 0.15],
    ],
  },
  {
    titlePattern: createPrefixPattern('check the citations'),
    firstTitle: 'Find your first citation and check it’s in the reference list',
    followUps: [
      ['Do the same for the rest, adding what’s missing', 0.6],
      ['Put the list in order and in the required style', 0.4],
    ],
  },
  {
    titlePattern: createProductPattern(
      'references, referencing, reference list, the bibliography, works cited',
    ),
    firstTitle: 'Write one full reference in the required style',
    followUps: [
      ['Add a reference for every other source you used', 0.7],
      ['Put them in order and check them against your text', 0.3],
    ],
  },
  {
    titlePattern: createProductPattern('intro, introduction'),
    firstTitle: 'Write one sentence that says what your work shows',
    followUps: [
      ['Add why the topic matters and any background', 0.6],
      ['Say what comes in each section', 0.25],
      ['Check that it matches what you wrote', 0.15],
    ],
  },
  {
    titlePattern: createProductPattern('conclusion, conclusions, abstract, executive summary'),
    firstTitle: 'Write your main finding in one sentence',
    followUps: [
      ['Sum up each section in a sentence', 0.45],
      ['Join them up and say why it matters', 0.4],
      ['Cut anything that isn’t in the work itself', 0.15],
    ],
  },
  {
    titlePattern: createProductPattern('slide, slides, presentation, poster'),
    firstTitle: 'Open a blank slide and type your title',
    followUps: [
      ['Add a heading for each main point', 0.2],
      ['Put a picture or a few words under each', 0.6],
      ['Cut whatever can’t be read from a distance', 0.2],
    ],
  },
  {
    titlePattern: createProductPattern(
      'diagram, diagrams, chart, charts, graph, graphs, plot, plots, figures, curve, visualisation, wireframes',
    ),
    firstTitle: 'Sketch it roughly on paper',
    followUps: [
      ['Get together what it has to show', 0.3],
      ['Make the real version', 0.5],
      ['Add the labels and a caption', 0.2],
    ],
  },
  {
    titlePattern: createProductPattern('implement, program, code, function, functions, queries'),
    firstTitle: 'Open the project and note one input and its expected output',
    followUps: [
      ['Get that one case working', 0.35],
      ['Add the other cases, running it after each', 0.45],
      ['Try the edge cases and tidy the code', 0.2],
    ],
  },
  {
    titlePattern: DATA_ANALYSIS_PATTERN,
    firstTitle: 'Open the data and write down what you want to find out',
    followUps: [
      ['Check it for gaps and odd values', 0.25],
      ['Run the analysis and save the output', 0.5],
      ['Say what it shows in a few sentences', 0.25],
    ],
  },
  {
    titlePattern: RECORDING_PATTERN,
    firstTitle: 'Record ten seconds to test the sound',
    followUps: [
      ['List what you’ll say, in order', 0.25],
      ['Record it one section at a time', 0.4],
      ['Edit it to length and export it', 0.35],
    ],
  },
  { ...SUBSTEP_TEMPLATES.choose, titlePattern: createPrefixPattern('find a, find an, find one') },
];
