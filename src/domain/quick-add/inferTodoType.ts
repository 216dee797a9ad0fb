import type { TodoType } from '../todos/todo';

/** The first match decides. A leading verb outranks a noun: "email tutor about essay" is a task. */
const TYPE_PATTERNS: [TodoType, RegExp][] = [
  [
    'task',
    /^\W*(?:apply|ask|book (?!review)|borrow|buy|call|e-?mail|meet|message|pay|print|renew|return|sign)\b/i,
  ],
  ['reading', /^\W*(?:(?:re-?)?read|skim)\b/i],
  [
    'revision',
    /\b(?:revis(?:e|ing|ion)|past papers?|flash ?cards?|memori[sz]e|mock exam|practice (?:papers?|questions)|study for)\b/i,
  ],
  [
    'assignment',
    /\b(?:assignment|book review|case note|coursework|dissertation|essay|formative|hand[ -]in|homework|hw|lit(?:erature)? review|portfolio|presentation|problem (?:question|set|sheet)|pset|report|skeleton argument|submit|summative|thesis|worksheet)\b/i,
  ],
  ['reading', /\b(?:read|readings?|chapters?)\b/i],
];

export function inferTodoType(text: string): TodoType | null {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
