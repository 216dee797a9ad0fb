import { capitalizeFirstLetter } from '../../text/formatText';
import { toAlternation } from '../vocabulary/wordLists';

export interface PartLabel {
  /** "Question" */
  noun: string;
  /** "Question 2" */
  name: string;
  /** The text after the label. */
  remainder: string;
}

const PART_NOUNS = toAlternation(`part, section, stage, phase, milestone, component, element, task,
  question, problem, exercise, step, activity, deliverable, item, piece, output, experiment,
  checkpoint, submission, q`);
const PART_NUMBER =
  '\\d{1,2}(?:[.–-]\\d{1,2}|[a-h])?|(?<= )(?:[a-h]|[ivx]{1,4}|one|two|three|four|five|six)';
/** "Part A:", "Q3.", "Task #2 –", "Exercise 1.2" */
const PART_LABEL_PATTERN = new RegExp(
  `^(${PART_NOUNS})\\.? ?#?(${PART_NUMBER})\\b([\\s.:)|–—-]*)`,
  'i',
);
/** The rest of "Part 1 is worth…" or "Part 1, 2 and 3", which only mention a part. */
const SENTENCE_CONTINUATION_PATTERN = /^[a-z,&]/;

export function parsePartLabel(text: string): PartLabel | null {
  const match = PART_LABEL_PATTERN.exec(text);
  if (!match) return null;
  const [labelText, nounText = '', numberText = '', separator = ''] = match;
  const remainder = text.slice(labelText.length);
  if (separator.trim() === '' && SENTENCE_CONTINUATION_PATTERN.test(remainder)) return null;

  const noun = nounText.length === 1 ? 'Question' : capitalizeFirstLetter(nounText.toLowerCase());
  return { noun, name: `${noun} ${numberText}`, remainder };
}
