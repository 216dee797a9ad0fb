import { createPhrasePattern, toAlternation } from './wordLists';
import type { WorkKind } from '../../plans/plan';

/** What a brief calls each kind of work. */
export const WORK_NOUN_LISTS: Record<WorkKind, string> = {
  essay: `essay, reflective essay, reflection essay, paper, research paper, response paper, reflection,
    literature review, book review, critical review, commentary, critique, dissertation, case note,
    prospectus, annotated bibliography, close reading, op ed, blog post, reflective account`,
  report: `report, business plan, marketing plan, care plan, lesson plan, case study, proposal,
    research proposal, policy brief, briefing note, memo, memorandum, case analysis`,
  lab: 'lab, laboratory, lab report, laboratory report, practical report, experiment, protocol, lab write up',
  problemSet: `problem set, problem sheet, homework, worksheet, exercise sheet, example sheet,
    tutorial sheet, question sheet, pset`,
  presentation: 'presentation, talk, poster, pitch, speech, podcast, debate',
  project: 'project, prototype, portfolio, app, website, program, game',
};

/** Things that are handed in. */
export const ARTIFACT_LIST = `report, essay, paper, presentation, video, poster, slides, slide deck,
  code, program, script, notebook, prototype, podcast, memo, proposal, reflection, journal, logbook,
  diary, portfolio, bibliography, abstract, summary, handout, leaflet, infographic, spreadsheet, readme,
  demonstration, demo, website, app, plan, review, commentary, letter, worksheet, records, pitch,
  write up, writeup, critique, policy brief, case note, note, evaluation form, assessment form, case study, blog post, talk, statement,
  drawings, sketches, storyboard, questionnaire, transcript, glossary, dissertation, ethics application, screencast, design document, translation, checklist, op ed, prospectus`;

const ARTIFACT_PATTERN = createPhrasePattern(ARTIFACT_LIST);

/** Sections of a piece of work. */
const COMPONENT_PATTERN = createPhrasePattern(`introduction, background, method, methods,
  methodology, results, findings, discussion, conclusion*, recommendation*, analysis, evaluation,
  outline, draft, literature cited, works cited, references, reference list, appendix, appendices, limitations, hypothes*, thesis,
  design, implementation, testing, tests, documentation, diagram*, budget, timeline, rationale,
  overview, specification, appraisal, interpretation, comparison, justification, implications, argument, counterargument*`);

/** Artifacts that are prepared, not drafted. */
export const NON_PROSE_PATTERN =
  createPhrasePattern(`presentation, video, poster, slide*, code, program,
  script, notebook, prototype, podcast, demonstration, demo, website, app, application, spreadsheet,
  records, diagram*, infographic, pitch, talk, model, tests, testing, implementation, drawings, sketches, file*,
  bibliography, references, reference list, appendix, appendices, recording, chart*, table*, budget,
  portfolio, board, literature cited, works cited, checklist, glossary, readme, map, log, screencast`);

const NAME_WORD_COUNT = 6;
const FINITE_VERB_PATTERN = createPhrasePattern('is, are, should, must, will, can, may, has, have');

/** True if `text` starts with the name of an artifact or a section: "A short literature review…". */
export function hasWorkNoun(text: string): boolean {
  const name = text.split(' ', NAME_WORD_COUNT).join(' ');
  const hasWorkNoun = ARTIFACT_PATTERN.test(name) || COMPONENT_PATTERN.test(name);
  return hasWorkNoun && !FINITE_VERB_PATTERN.test(name);
}

/** "Write a 2,000-word critical essay", capturing "essay". */
const ARTIFACT_TASK_PATTERN = new RegExp(
  `^(?:write|produce|prepare|create|record|give|deliver|make|compose|draft|develop|build|complete|provide|add)(?: up| and \\w+)? (?:an?|one|your) (?:\\S+ ){0,5}?(${toAlternation(ARTIFACT_LIST)})\\b`,
  'i',
);

/** "a short cover memo" or "a README.md file", but not "a paper copy" or "a PDF of the report". */
const ARTIFACT_PHRASE_PATTERN = new RegExp(
  `^(?:an?|the completed) (?:(?!of |to |with |for |in )\\S+ ){0,4}?(${toAlternation(ARTIFACT_LIST)})(?:\\.\\w+)?(?: file)?(?:$|,| (?:of|on|to|with|for|in|as|that|which|\\w+ing)\\b)`,
  'i',
);

/** Returns the thing to produce that `text`, an instruction or a noun phrase, names: "essay". */
export function findArtifactNoun(text: string): string | null {
  const match = ARTIFACT_TASK_PATTERN.exec(text) ?? ARTIFACT_PHRASE_PATTERN.exec(text);
  return match?.[1]?.toLowerCase() ?? null;
}
