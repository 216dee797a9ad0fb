import { createPrefixPattern, parseWordList } from './wordLists';

export type Activity =
  | 'choose'
  | 'read'
  | 'research'
  | 'collect'
  | 'outline'
  | 'write'
  | 'solve'
  | 'build'
  | 'rehearse'
  | 'check'
  | 'send'
  | 'other';

/** The verbs that start a task, in British spelling. */
const VERB_LISTS: readonly (readonly [Activity, string])[] = [
  ['choose', 'choose, select, pick, decide, agree, settle'],
  ['read', 'read, reread, watch, listen, study, skim, annotate, revise, familiarise'],
  ['research', 'find, research, search, locate, investigate, explore'],
  [
    'collect',
    `collect, gather, acquire, obtain, download, interview, observe, survey, visit, attend, measure,
    recruit, photograph, transcribe`,
  ],
  ['outline', 'outline, plan, brainstorm, map, storyboard, organise, formulate'],
  [
    'write',
    `write, rewrite, draft, compose, describe, explain, discuss, analyse, evaluate, assess, appraise,
    compare, contrast, critique, examine, argue, justify, defend, reflect, summarise, define, state,
    identify, interpret, introduce, conclude, recommend, propose, suggest, advise, review, report,
    comment, list, present, provide, give, offer, respond, address, cover, synthesise, translate,
    illustrate, highlight, relate, connect, diagnose, specify, detail, document, characterise,
    situate, articulate, tell, profile, prioritise, rank, paraphrase`,
  ],
  [
    'solve',
    `answer, solve, calculate, compute, derive, prove, show, determine, estimate, predict, forecast,
    plot, graph, sketch, draw, simplify, convert, express, fit, classify, quantify, tabulate, repeat,
    differentiate, integrate, deduce, balance`,
  ],
  [
    'build',
    `build, implement, develop, create, design, construct, produce, prepare, make, generate, program,
    code, model, simulate, train, deploy, install, configure, modify, extend, refactor, compile,
    assemble, record, film, visualise, devise, optimise`,
  ],
  ['rehearse', 'rehearse, practise, practice, deliver, demonstrate'],
  ['check', 'check, proofread, edit, test, verify, validate, debug, fix, format'],
  ['send', 'email, send, post, share, publish, contact, book, ask'],
  [
    'other',
    `do, complete, perform, conduct, carry, run, undertake, apply, set, fill, add, load, import, clean,
    merge, extract, detect, remove, update, replace, place, label, work, finish, meet, come, weigh`,
  ],
];

const ACTIVITY_BY_VERB = new Map(
  VERB_LISTS.flatMap(([activity, list]) =>
    parseWordList(list).map((verb): [string, Activity] => [verb, activity]),
  ),
);

/** The ending of "summarize" and "analyze". */
const AMERICAN_ENDING_PATTERN = /([iy])ze$/;

export function getVerbActivity(word: string): Activity | null {
  const verb = word.toLowerCase().replace(AMERICAN_ENDING_PATTERN, '$1se');
  return ACTIVITY_BY_VERB.get(verb) ?? null;
}

/** Returns "choose" for "Choosing", and null for a word that is not a known verb's gerund. */
export function findGerundVerb(word: string): string | null {
  const stem = /^(\w{3,})ing$/.exec(word.toLowerCase())?.[1];
  if (!stem) return null;
  return [stem, `${stem}e`, stem.slice(0, -1)].find(getVerbActivity) ?? null;
}

/** Verbs that also start noun phrases, such as "Design review". */
export const AMBIGUOUS_VERBS = new Set(
  parseWordList(`design, research, report, review, plan, test, outline, study, model, list, state,
    record, survey, interview, graph, estimate, comment, search, code, program, film, map, draft, set,
    work, profile, document, forecast, practice, post, book, contact, email, format, cover, answer,
    balance, load, place, detail, address, label, plot, sketch, storyboard, rank, present, complete`),
);

export const VERB_BY_NOUN = new Map([
  ['analysis', 'Analyse'],
  ['assessment', 'Assess'],
  ['calculation', 'Calculate'],
  ['comparison', 'Compare'],
  ['definition', 'Define'],
  ['description', 'Describe'],
  ['development', 'Develop'],
  ['discussion', 'Discuss'],
  ['evaluation', 'Evaluate'],
  ['explanation', 'Explain'],
  ['identification', 'Identify'],
  ['implementation', 'Implement'],
  ['interpretation', 'Interpret'],
  ['justification', 'Justify'],
  ['summary', 'Summarise'],
]);

/** Imperatives that set a scene or a manner of working instead of a task. */
export const GUIDANCE_VERB_PATTERN = createPrefixPattern(`use, include, consider, imagine, suppose,
  assume, let, have, think, put, get, go, look, support, focus, attach, recall, notice, leave, spend,
  bring, stay, limit, number, name, title, open, click, type, copy, paste, start, begin, end`);

/** Words other than verbs that can precede "the" at the start of a sentence. */
export const NON_VERB_PATTERN =
  createPrefixPattern(`after, before, while, although, though, once, since,
  because, until, given, within, without, under, over, across, among, throughout, through, upon, unlike,
  like, despite, beyond, against, per, via, both, half, only, even, just, often, here, there, however,
  therefore, thus, overall, otherwise, either, neither, yet, today, perhaps, maybe, below, above, not,
  rather, such, quite, whatever, whenever, together, alongside, around, behind, inside, outside, again,
  instead, moreover, furthermore, had, did, could, might, shall, written, taken, chosen, shown`);
