import {
  createPrefixPattern,
  DETERMINER_PATTERN,
  FUNCTION_WORDS,
  parseWordList,
} from './wordLists';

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
  ['choose', 'choose, select, pick, decide, agree, settle, narrow'],
  ['read', 'read, reread, watch, listen, study, skim, annotate, revise, familiarise'],
  ['research', 'find, research, search, locate, investigate, explore, engage'],
  [
    'collect',
    `collect, gather, acquire, obtain, download, interview, observe, survey, visit, attend, measure,
    recruit, photograph, transcribe, take`,
  ],
  ['outline', 'outline, plan, brainstorm, map, storyboard, organise, formulate'],
  [
    'write',
    `write, rewrite, draft, compose, describe, explain, discuss, analyse, evaluate, assess, appraise,
    compare, contrast, critique, examine, argue, justify, defend, reflect, summarise, define, state,
    identify, interpret, introduce, conclude, recommend, propose, suggest, advise, review, report,
    comment, list, present, provide, give, offer, respond, address, cover, synthesise, translate,
    illustrate, highlight, relate, connect, diagnose, specify, detail, document, characterise,
    situate, articulate, tell, say, profile, prioritise, rank, paraphrase, distinguish, trace, link, criticise, elaborate, enumerate, reply, establish`,
  ],
  [
    'solve',
    `answer, solve, calculate, compute, derive, prove, show, determine, estimate, predict, forecast,
    plot, graph, sketch, draw, simplify, convert, express, fit, classify, quantify, tabulate, repeat,
    differentiate, integrate, deduce, balance, regress, normalise, approximate`,
  ],
  [
    'build',
    `build, implement, develop, create, design, construct, produce, prepare, make, generate, program,
    code, model, simulate, train, deploy, install, configure, modify, extend, refactor, compile,
    assemble, record, film, visualise, devise, optimise, parse, redraw, tune`,
  ],
  ['rehearse', 'rehearse, practise, practice, deliver, demonstrate'],
  ['check', 'check, proofread, edit, test, verify, validate, debug, fix, format'],
  ['send', 'email, send, post, share, publish, contact, book, ask'],
  [
    'other',
    `do, complete, perform, conduct, carry, run, undertake, apply, set, fill, add, load, import, clean,
    merge, extract, detect, remove, update, replace, place, label, work, finish, meet, come, weigh, arrange, schedule, split, transform, preprocess`,
  ],
];

const ACTIVITY_BY_VERB = new Map(
  VERB_LISTS.flatMap(([activity, list]) =>
    parseWordList(list).map((verb): [string, Activity] => [verb, activity]),
  ),
);

/** The ending of "summarize" and "analyze". */
const AMERICAN_ENDING_PATTERN = /([iy])ze$/;

/** Verbs whose gerund is not an adjective, as in "Finding sources". */
const BARE_OBJECT_VERB_PATTERN = /^(?:find|choose|collect)$/;

export function getVerbActivity(word: string): Activity | null {
  const verb = word.toLowerCase().replace(/^re-/, '').replace(AMERICAN_ENDING_PATTERN, '$1se');
  return ACTIVITY_BY_VERB.get(verb) ?? null;
}

/** Returns "choose" for "Choosing", and null for a word that is not a known verb's gerund. */
export function findGerundVerb(word: string): string | null {
  const stem = /^(\w{3,})ing$/.exec(word.toLowerCase())?.[1];
  if (!stem) return null;
  return [stem, `${stem}e`, stem.slice(0, -1)].find(getVerbActivity) ?? null;
}

/** Returns "identify" for "identifies" or "identifying". */
export function findInflectedVerb(word: string): string | null {
  if (!word.endsWith('s')) return findGerundVerb(word);
  return (
    [word.slice(0, -1), word.slice(0, -2), word.replace(/ies$/, 'y')].find(getVerbActivity) ?? null
  );
}

const VERB_BY_IRREGULAR_PARTICIPLE = new Map([
  ['built', 'build'],
  ['chosen', 'choose'],
  ['drawn', 'draw'],
  ['made', 'make'],
  ['run', 'run'],
]);

/** Returns "justify" for "justified", and null for a word that is not a known verb's past participle. */
export function findParticipleVerb(word: string): string | null {
  const stem = /^(\w{3,})ed$/.exec(word)?.[1];
  if (!stem) return VERB_BY_IRREGULAR_PARTICIPLE.get(word) ?? null;
  return (
    [stem, `${stem}e`, stem.replace(/i$/, 'y'), stem.slice(0, -1)].find(getVerbActivity) ?? null
  );
}

/** Returns "choose a topic" for "Choosing a topic", and null for a noun phrase such as "Training data". */
export function convertGerundPhrase(phrase: string): string | null {
  const [, gerund = '', object = ''] = /^(\w+) (.+)/.exec(phrase) ?? [];
  const verb = findGerundVerb(gerund);
  const isObject = DETERMINER_PATTERN.test(object) || BARE_OBJECT_VERB_PATTERN.test(verb ?? '');
  return verb && isObject ? `${verb} ${object}` : null;
}

/** Verbs that also start noun phrases, such as "Design review". */
export const AMBIGUOUS_VERBS = new Set(
  parseWordList(`design, research, report, review, plan, test, outline, study, model, list, state,
    record, survey, interview, graph, estimate, comment, search, code, program, film, map, draft, set,
    work, profile, document, forecast, practice, post, book, contact, email, format, cover, answer,
    balance, load, place, detail, address, label, plot, sketch, storyboard, rank, present, complete, link, trace, schedule, split, share`),
);

export const VERB_BY_NOUN = new Map([
  ['analysis', 'Analyse'],
  ['answers', 'Answer'],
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

/** Imperatives that introduce a scenario or a method and not a task. */
export const GUIDANCE_VERB_PATTERN = createPrefixPattern(`use, include, consider, imagine, suppose,
  assume, let, have, think, put, get, go, look, support, focus, attach, recall, notice, leave, spend,
  bring, stay, limit, number, name, title, open, click, type, copy, paste, start, begin, end`);

/** Words other than verbs that can precede "the" at the start of a sentence. */
const NON_VERB_PATTERN = createPrefixPattern(`after, before, while, although, though, once, since,
  because, until, given, within, without, under, over, across, among, throughout, through, upon, unlike,
  like, despite, beyond, against, per, via, both, half, only, even, just, often, here, there, however,
  therefore, thus, overall, otherwise, either, neither, yet, today, perhaps, maybe, below, above, not,
  rather, such, quite, whatever, whenever, together, alongside, around, behind, inside, outside, again,
  instead, moreover, furthermore, had, did, could, might, shall, written, taken, chosen, shown`);

/** Imperatives of a software walkthrough or a laboratory procedure. */
export const PROCEDURE_VERB_PATTERN = createPrefixPattern(
  'open, click, right click, double click, press, enter, drag, wait, rinse, pour, pipette, plug',
);

/** "reconstruct", but not "testing", "based", "briefly" or "results". */
const UNINFLECTED_WORD_PATTERN = /^[a-z]{3,}$(?<!ing|ed|ly|[^s]s)/;

/** True if the lower-case `word` could be a task verb that the lists above lack. */
export function canBeVerb(word: string): boolean {
  const isOtherWord =
    FUNCTION_WORDS.has(word) ||
    [DETERMINER_PATTERN, NON_VERB_PATTERN, GUIDANCE_VERB_PATTERN].some((pattern) =>
      pattern.test(word),
    );
  return UNINFLECTED_WORD_PATTERN.test(word) && !isOtherWord;
}
