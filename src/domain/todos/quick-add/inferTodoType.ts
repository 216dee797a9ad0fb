import type { TodoType } from '../todo';

/** The first match decides. A leading verb outranks a noun: "email tutor about essay" is a task. */
const TYPE_PATTERNS: [TodoType, RegExp][] = [
  [
    'task',
    /^\W*(?:ask|book (?!review)|borrow|buy|call|e-?mail|meet|message|print|renew|return)\b/i,
  ],
  ['reading', /^\W*(?:(?:re-?)?read|skim)\b/i],
  ['revision', /\b(?:revise|revision|past papers?|flash ?cards?|mock exam)\b/i],
  [
    'assignment',
    /\b(?:assignment|book review|case note|coursework|dissertation|essay|hand[ -]in|homework|hw|portfolio|presentation|problem (?:set|sheet)|pset|report|submit|thesis|worksheet)\b/i,
  ],
  ['reading', /\b(?:read|readings?|chapters?)\b/i],
];

export function inferTodoType(text: string): TodoType | null {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
