import { createPhrasePattern, createPrefixPattern, toAlternation } from './wordLists';
import { ARTIFACT_LIST } from './workNouns';

/** "Your report should also include", "must be structured" */
export const STRUCTURE_LEAD_IN_PATTERN = new RegExp(
  `\\b${toAlternation('should, must, will, needs to, need to, has to, expected to, sure to')} (?:\\w+ )?` +
    `${toAlternation('include, contain, cover, address, comprise, consist of, have the following, structured, organised, organized')}\\b|\\b(?:assessment|assignment|coursework|portfolio|submission) (?:consists of|comprises)\\b`,
  'i',
);

/** "the following three questions", "the tasks below", "you are required to:" */
export const TASK_LEAD_IN_PATTERN = new RegExp(
  `\\b${toAlternation(`tasks, question, (?<!have |any )questions, problems, exercises, steps, points, sections, headings,
    components, elements, parts, items, deliverables, aspects, stages, phases, milestones, contents of, outline of, chapters, functions, layout, features, things, prompts, structure, areas,
    do the following, complete the following, address the following, include the following,
    answer the following, submit the following, needs the following, consists of`)}\\b|\\b(?:to|should|must|will|produce|submit|hand in|turn in|consider|on|about):?$`,
  'i',
);

/** Any other lead-in about the student's work: "Your deck should have ten slides:", "The report covers:" */
export const WORK_LEAD_IN_PATTERN = new RegExp(
  `\\b(?:(?:your|the|an?)(?: \\S+)? ${toAlternation(ARTIFACT_LIST)}|your \\w+ (?:should|must|will|needs))\\b[^:]{0,120}:$`,
  'i',
);

/** Introduces examples, given material, outcomes or criteria. */
export const NON_TASK_LEAD_IN_PATTERN = createPhrasePattern(`for example, examples, for instance,
  variables, columns, fields, are provided, been provided, are given, we provide, we have,
  able to, outcomes, objectives, goals, aims, should not, must not, avoid, optional, criteria, assessed on, graded on,
  marked on, evaluated on, judged, awarded, deducted, tips, advice, resources, useful, helpful, assume,
  assumptions, rules, keep in mind, bear in mind, ideas include, possible topics, suggested topics,
  will learn, help you, following files, options, setup, installation, getting started`);

/** "Answer ONE of the following", "choose either", "select two questions from" */
export const CHOICE_PATTERN =
  /\b(?:choose|select|pick|answer|attempt|address|respond to|on|discuss)\s+(?:only |any |just )?(?:(one|two|three|[1-3])\b(?: \(\d\))?(?: [\w-]+){0,2} (?:of|from|below)|(?:one)(?: \w+)?[.:]?$|either\b|from (?:among )?the following)/i;

/** Words of a rule about format, submission or conduct. */
export const RULE_PATTERN = createPhrasePattern(`font*, spacing, spaced, inch margins, cm margins,
  times new roman, arial, typed, word processed, page numbers, cover sheet, cover page, title page,
  table of contents, contents page, regulations, declaration, word document, your name, student number, student id, candidate number, file name*, filename*,
  turnitin, plagiar*, word count, word limit, page limit, penalt*, deducted, will be marked, own work,
  will not be, must not, should not, may not, not allowed, not permitted, apa, mla, harvard referencing,
  harvard style, oscola, office hours, show your work*, show all, this document, this brief,
  these instructions, the instructions, the rubric, marking criteria, a single pdf, pdf format, staple*`);

/** First words of advice, a prohibition or an administrative instruction. */
export const ADVICE_PATTERN =
  createPrefixPattern(`do not, don't, don’t, never, avoid, no(?= ), remember,
  note, be, make sure, ensure, keep, try, feel free, you may, you can, you might, start early, always,
  submit, your submission, upload, hand in, turn in, save, commit, push, knit, zip, see, refer, follow, cite, draw on, maximum,
  write clearly, write in, work in, work with, work on your own, answer all, answer both, answer each, answer with, answer in, take care, take a look, take note, take into,
 take time, take your time, proofread, a good, a strong, the best, attempt all,
  complete all, good luck, have fun, contact, ask, late, optional, bonus, extra credit, hint`);
