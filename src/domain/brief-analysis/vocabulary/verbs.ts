import { parseWordList } from './wordLists';

/** The verbs that start a task, in British spelling. */
const VERB_LISTS = {
  choose: 'choose, select, pick, decide, agree, settle, narrow',
  read: 'read, reread, watch, listen, study, skim, annotate, revise, familiarise',
  research: 'find, research, search, locate, investigate, explore, engage',
  outline: 'outline, plan, brainstorm, map, storyboard, organise, formulate',
  write: `write, rewrite, draft, compose, describe, explain, discuss, analyse, evaluate, assess, appraise,
    compare, contrast, critique, examine, argue, justify, defend, reflect, summarise, define, state,
    identify, interpret, introduce, conclude, recommend, propose, suggest, advise, review, report,
    comment, list, present, provide, give, offer, respond, address, cover, synthesise, translate,
    illustrate, highlight, relate, connect, diagnose, specify, detail, document, characterise,
    situate, articulate, tell, say, profile, prioritise, rank, paraphrase, distinguish,
    trace, link, criticise, elaborate, enumerate, reply, establish`,
  solve: `answer, solve, calculate, compute, derive, prove, show, determine, estimate, predict, forecast,
    plot, graph, sketch, draw, simplify, convert, express, fit, classify, quantify, tabulate, repeat,
    differentiate, integrate, deduce, balance, regress, normalise, approximate`,
  build: `build, implement, develop, create, design, construct, produce, prepare, make, generate, program,
    code, model, simulate, train, deploy, install, configure, modify, extend, refactor, compile,
    assemble, record, film, visualise, devise, optimise, parse, redraw, tune`,
  rehearse: 'rehearse, practise, practice, deliver, demonstrate',
  check: 'check, proofread, edit, test, verify, validate, debug, fix, format',
  collect: `collect, gather, acquire, obtain, download, interview, observe, survey, visit, attend,
    measure, recruit, photograph, transcribe, take`,
  send: 'email, send, post, share, publish, contact, book, ask',
  other: `do, complete, perform, conduct, carry, run, undertake, apply, set, fill, add, load, import, clean,
    merge, extract, detect, remove, update, replace, place, label, work, finish, meet, come,
    weigh, arrange, schedule, split, transform, preprocess`,
};
export type Activity = keyof typeof VERB_LISTS;

const ACTIVITIES = Object.keys(VERB_LISTS).filter((key): key is Activity => key in VERB_LISTS);
const ACTIVITY_BY_VERB = new Map(
  ACTIVITIES.flatMap((activity) =>
    parseWordList(VERB_LISTS[activity]).map((verb) => [verb, activity] as const),
  ),
);

/** The ending of "summarize" and "analyze". */
const AMERICAN_ENDING_PATTERN = /([iy])ze$/;

/** What precedes the verb in "(a) Briefly explain", "Using the data, plot" or "You should also test". */
const VERB_PREFIX_PATTERN =
  /^(?:\([^()]{1,20}\) )?(?:(?:using|based|for|in|from|with|then|next|first|finally)\b[^,]{0,100}, )?(?:(?:you|it|(?:your|the) \w+) (?:should|must|will|(?:will )?need to|(?:is|are) (?:\w+ )?to) )?(?:(?:\w{4,}ly|also|then|now) )?/i;
/** "Plot" in "Plot the data", but not "Model" in "Model: a pendulum". */
const LEADING_WORD_PATTERN = /^[a-z]+(?=,? [^(|–—-])/i;

export function getVerbActivity(word: string): Activity | null {
  return ACTIVITY_BY_VERB.get(word.toLowerCase().replace(AMERICAN_ENDING_PATTERN, '$1se')) ?? null;
}

/** Returns what `sentence` tells the student to do, or null if it is not an instruction. */
export function getInstructionActivity(sentence: string): Activity | null {
  const [verb = ''] = LEADING_WORD_PATTERN.exec(sentence.replace(VERB_PREFIX_PATTERN, '')) ?? [];
  return getVerbActivity(verb);
}
