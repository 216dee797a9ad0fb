import { listWords, removeParentheticals } from '../text/sentences';
import { FUNCTION_WORDS, parseWordList } from '../vocabulary/wordLists';

const POLICY_WORDS = new Set(
  parseWordList(`rubric, rubrics, marking, marked, marks, grading, graded, grade, grades, scoring, criteria,
    assessed, plagiarism, collusion, misconduct, integrity, honesty, dishonesty, offence, offences, conduct,
    outcome, outcomes, objectives, late, penalty, penalties, extension, extensions, extenuating, mitigating,
    submission, submissions, submitting, deadline, deadlines, due, date, dates, feedback, format,
    formatting, style, referencing, citation, citations, policy, policies, rules, regulations, resources,
    support, help, advice, tips, hint, hints, note, notes, checklist, faq, ai, contact, collaboration,
    optional, bonus, examples, length, limit, weighting, total, module, information`),
);
/** These accompany a policy word without giving the label a subject. */
const NEUTRAL_WORDS = new Set(
  parseWordList(`academic, additional, assessment, assignment, awarded, breakdown, circumstances, course,
    coursework, details, essay, evaluation, final, further, general, generative, guidance, guide,
    guidelines, important, instructions, key, learning, other, paper, project, report, requirements,
    scheme, section, tools, use, useful, word, work, writing`),
);

/** True for "Late submission policy", but not for "Feedback control": one word alone decides nothing. */
export function isPolicyLabel(label: string): boolean {
  const words = listWords(removeParentheticals(label)).filter((word) => !FUNCTION_WORDS.has(word));
  const subjectWords = words.filter((word) => !POLICY_WORDS.has(word) && !NEUTRAL_WORDS.has(word));
  return words.some((word) => POLICY_WORDS.has(word)) && subjectWords.length * 2 < words.length;
}
