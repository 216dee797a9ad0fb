import { toAlternation } from './vocabulary/wordLists';

/** A longer text contains a brief, so only this much of each end can be the student's own words. */
const MAX_REQUEST_LENGTH = 300;

const FILLER_WORDS = `(?:${toAlternation('hi, hey, hello, ok, okay, so, now, and, then, just, please, pls, plz')},? )*`;
const WRITING_VERBS = toAlternation(
  'write, rewrite, draft, compose, generate, do, finish, complete, answer, solve',
);
const WORK_NOUNS =
  toAlternation(`essay, report, paper, assignment, homework, coursework, dissertation, intro,
  introduction, conclusion, paragraph, paragraphs, answer, answers, solution, solutions, question,
  questions, problem, problems, presentation, speech,
  code, section, draft, reflection, work`);
const REQUEST_PHRASES =
  toAlternation(`can you, could you, will you, would you, can u, i need you to, i want you to,
  i'd like you to, i’d like you to`);

const SENTENCE_START = `(?:^|[.?!:] |\\n)${FILLER_WORDS}`;
const REQUEST_PREFIX = `${REQUEST_PHRASES} ${FILLER_WORDS}`;
const WORK = `(?:\\S+ ){0,4}?${WORK_NOUNS}\\b`;

/** "Write my essay", "Do this for me", "Could you just write it?". No brief says these. */
const STUDENT_REQUEST_PATTERNS = [
  `(?:${REQUEST_PREFIX})?${WRITING_VERBS} (?:my ${WORK}|(?:it|this|these) (?:\\S+ )?for me\\b)`,
  `${REQUEST_PREFIX}${WRITING_VERBS} (?:it|this|these)(?: ${WORK_NOUNS})?(?:\\?|$)`,
].map((source) => new RegExp(SENTENCE_START + source, 'i'));
/** "I’d like you to write an essay", "Give me a draft". A tutor also says these. */
const AMBIGUOUS_REQUEST_PATTERNS = [
  `${WRITING_VERBS} (?:(?:our|me) ${WORK}|(?:\\S+ ){1,12}?for me\\b)`,
  `${REQUEST_PREFIX}${WRITING_VERBS} (?:it|this|these|${WORK})\\b`,
  `(?:give|tell) me (?:the|a|an) (?:full |finished |complete |model |sample )?${WORK_NOUNS}\\b`,
].map((source) => new RegExp(SENTENCE_START + source, 'i'));

/** True if `pastedText` asks the app to produce the work, as opposed to describing the work. */
export function isWritingRequest(pastedText: string): boolean {
  const text = pastedText.trim();
  const edges = `${text.slice(0, MAX_REQUEST_LENGTH)} … ${text.slice(-MAX_REQUEST_LENGTH)}`;
  const isShort = text.length <= MAX_REQUEST_LENGTH;
  const patterns = [...STUDENT_REQUEST_PATTERNS, ...(isShort ? AMBIGUOUS_REQUEST_PATTERNS : [])];
  return patterns.some((pattern) => pattern.test(edges));
}
