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
    /\b(?:assignment|book review|case note|coursework|dissertation|essay|formative|hand[ -]in|homework|hw|lit(?:erature)? review|portfolio|poster|presentation|problem (?:question|set|sheet)|project(?! meeting)|proposal|pset|report|(?:research|response|term) paper|skeleton argument|submit|summative|thesis|worksheet|write[ -]?up)s?\b/i,
  ],
  ['reading', /\b(?:read|readings?|chapters?)\b/i],
];

export function inferTodoType(text: string): TodoType | null {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Words that tie a task to a course, as in "stats quiz" and "email law tutor". */
const STUDY_WORD_PATTERN =
  /\b(?:class|exam|lab|lecturer?|midterm|practical|prof(?:essor)?|quiz(?:ze)?|seminar|slide|test|textbook|tutor(?:ial)?|workshop)s?\b/i;

export function isAboutStudy(text: string): boolean {
  return (inferTodoType(text) ?? 'task') !== 'task' || STUDY_WORD_PATTERN.test(text);
}
