import { createPhrasePattern, createPrefixPattern, parseWordList } from './wordLists';

/** A heading that contains one of these introduces marking criteria. */
export const RUBRIC_HEADING_PATTERN = createPhrasePattern(`rubric*, marking, ^grading, graded,
  assessment criteria, evaluation criteria, mark scheme, grade descriptor*, marks will, mark allocation,
  allocation of marks, mark* breakdown, grade breakdown, be assessed, be marked, be evaluated, ^scoring,
  criteria for, review criteria, success criteria, looking for, high marks`);

/** A heading that contains one of these introduces policy or advice. */
export const POLICY_HEADING_PATTERN =
  createPhrasePattern(`plagiar*, collusion, misconduct, dishonest*,
  academic integrity, academic honesty, academic practice, honor code, honour code, offence*,
  learning outcome*, learning objective*, learning goal*, graduate attribute*, late work, late policy, late paper*, late day*,
  lateness, penalt*, extenuating, mitigating, special consideration*, submission*, submitting,
  how to submit, how to hand in, how to turn in,
  submit your, handin, handing in, turning in, turnitin, deadline*, office hours, faq*,
  frequently asked, generative ai, use of ai, ai use, ai tools, ai policy, use of artificial,
  table of contents, cover sheet, checklist, tips, some advice, advice on writing,
  hint*, pitfall*, common mistakes, should not, do not,
  to avoid, extra credit, bonus, optional, further reading, reading list, getting help, please read,
  reassessment, resit*, accommodations, copyright, acknowledg*, end of, to think about, keep in mind, rules of, health and safety, ^[clm]l?o ?\\d, date of, date by, programme goal*, course goal*, course objective*,
  competencies, employability, source text, alternative assignment`);

/** A heading made only of these and of generic words introduces policy or advice. */
export const POLICY_WORDS = new Set(
  parseWordList(`feedback, format, formatting, style, referencing, citation, citations, policy,
    policies, rules, regulations, resources, support, help, advice, note, notes, nb, contact, contacts,
    date, dates, due, time, length, word, count, limit, weight, weighting, contribution, value, mark,
    marks, grade, grades, grading, scoring, points, criteria, late, extension, extensions, module, course, unit, tutor,
    tutors, lecturer, instructor, leader, convenor, coordinator, name, year, semester, term, contents,
    outcome, outcomes, example, examples, collaboration, teamwork, declaration, reminder, reminders,
    warning, tip, total, skills, prerequisites, ai, licence, license, issue, issued, return,
    safety, confidentiality, anonymity, attendance, logistics, administrivia, wrap, up, credits`),
);

/** A heading made only of these and of generic words contains the task. */
export const TASK_WORDS = new Set(
  parseWordList(`task, tasks, assignment, assessment, coursework, homework, brief, question, questions,
    problems, exercises, instructions, directions, requirements, required, deliverable, deliverables,
    structure, specification, description, steps, procedure, components, sections, parts, prompt, content,
    activities, milestones, stages, do, submit, hand, turn, include, process, expectations, outputs, produce, write, programme, functional, features`),
);

export const GENERIC_HEADING_WORDS = new Set(
  parseWordList(`general, additional, further, other, important, key, main, useful, specific, detailed,
    information, details, guidelines, guidance, guide, overview, purpose, scenario, title, topic, topics,
    type, summative, formative, individual, group, student, students, academic, suggested, recommended,
    mechanisms, communication, getting, started, need, needs, team, set, setup, item, number, possible, available, one, two, three`),
);

/** Generic beside another heading word, as in "Report structure", but not alone. */
export const MODIFIER_WORDS = new Set(
  parseWordList('report, essay, paper, project, lab, final, writing, written, code, work, problem'),
);

/** Headings that name a section of the brief itself as often as a section of the student's work. */
export const AMBIGUOUS_HEADING_PATTERN =
  createPrefixPattern(`introduction, background$, background and, background info*, background to, background reading, context,
  aim, aims, objective, objectives, goal, goals, rationale, motivation, references, appendix,
  appendices, materials, equipment, apparatus, readings, sources, provided, summary$, evaluation$,
  data$, the data$, dataset$, the dataset$, data set$, data description, theory$, reading$, case study$, the case$, facts$`);

/** The first words of a rubric's cell. */
export const GRADE_DESCRIPTOR_PATTERN = createPrefixPattern(`excellent, outstanding, exemplary,
  very good, good, satisfactory, adequate, proficient, poor, weak, limited, inadequate, unsatisfactory,
  no evidence, little or no, fail, distinction, merit`);
