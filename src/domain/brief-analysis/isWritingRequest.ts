import { toAlternation } from './vocabulary/wordLists';

/** A student types a request before or after the brief. Only that much of each end is read. */
const EDGE_LENGTH = 400;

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

/** Each matches the start of a sentence. A brief says "Write an essay", never "my" or "for me". */
const REQUEST_PATTERNS = [
  // "Write my history essay", "Draft me an introduction"
  `${WRITING_VERBS} (?:my|our|me) (?:\\S+ ){0,4}?${WORK_NOUNS}\\b`,
  // "Write this essay for me"
  `${WRITING_VERBS} (?:\\S+ ){1,12}?for me\\b`,
  // "Can you write an essay on…", "Could you do it?"
  `${REQUEST_PHRASES} ${FILLER_WORDS}${WRITING_VERBS} (?:it|this|these|(?:\\S+ ){0,4}?${WORK_NOUNS})\\b`,
  // "Give me the answers"
  `(?:give|tell) me (?:the|a|an) (?:full |finished |complete |model |sample )?${WORK_NOUNS}\\b`,
].map((source) => new RegExp(`(?:^|[.?!:] |\\n)${FILLER_WORDS}${source}`, 'i'));

/** True if `text` asks the app to produce the work, as opposed to describing the work. */
export function isWritingRequest(text: string): boolean {
  const trimmedText = text.trim();
  const edges = `${trimmedText.slice(0, EDGE_LENGTH)} … ${trimmedText.slice(-EDGE_LENGTH)}`;
  return REQUEST_PATTERNS.some((pattern) => pattern.test(edges));
}
