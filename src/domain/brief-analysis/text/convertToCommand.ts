import { toMidSentenceCase } from './toMidSentenceCase';
import { findInflectedVerb, findParticipleVerb } from '../vocabulary/verbs';
import { createPhrasePattern } from '../vocabulary/wordLists';

/** "The data should be analysed in R", capturing "The data", "analysed" and " in R". */
const PASSIVE_OBLIGATION_PATTERN =
  /(?:^|, )((?:[^\s,]+ ){0,8}?[^\s,]+) (?:then )?(?:must|should|needs? to|is to|are to) (?:also |then )?be (?:\w+ly )?(\w+)\b(?! and \w+ed\b)( out\b| up\b)?(.*)/;
/** A passive sentence about the work as a whole is a rule: "Answers must be given in metres". */
const WHOLE_WORK_PATTERN =
  createPhrasePattern(`it, this, these, they, which, all, work, assignment*,
  coursework, submission*, essay*, report*, paper*, answer*, code, references, sources, figures, tables`);
/** "Begin by annotating the poem" or "The second section compares them", capturing the verb and its object. */
const INFLECTED_TASK_PATTERN =
  /^(?:(?:begin|start|end|finish|conclude) by|the \w+ (?:section|part|paragraph|half)) (?:\w+ly )?(\w+)(.*)/i;

/** "justifies" in "sets a budget and justifies the total" */
const SECOND_VERB_PATTERN = /(?<= and )\w+(?:s|ing)(?= (?:the|an?|its?|how) )/;

/** Returns "a budget and justify it" for "a budget and justifies it". */
export function convertSecondVerb(object: string): string {
  return object.replace(SECOND_VERB_PATTERN, (word) => findInflectedVerb(word) ?? word);
}

/** Rewrites a passive obligation or a task with an inflected verb as a command. Returns null for other text. */
export function convertToCommand(clause: string): string | null {
  const [, word = '', object = ''] = INFLECTED_TASK_PATTERN.exec(clause) ?? [];
  const activeVerb = findInflectedVerb(word);
  if (activeVerb) return activeVerb + convertSecondVerb(object);

  const [, subject = '', participle = '', particle = '', remainder = ''] =
    PASSIVE_OBLIGATION_PATTERN.exec(clause) ?? [];
  const verb = participle === 'used' ? 'use' : findParticipleVerb(participle);
  if (!verb || WHOLE_WORK_PATTERN.test(subject)) return null;
  return `${verb}${particle} ${toMidSentenceCase(subject)}${remainder}`;
}
