import { capitalizeFirstLetter, NUMBER_WORDS } from '../../text/formatText';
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
  checkpoint, paragraph, paragraphs, slide, slides, q`);
const PART_NUMBER =
  '\\d{1,2}(?:[.–-]\\d{1,2}|[a-h])?|(?<= )(?:[a-h]|[ivx]{1,4}|one|two|three|four|five|six)';
/** "Part A:", "Q3.", "Task #2 –", "Exercise 1.2" */
const PART_LABEL_PATTERN = new RegExp(
  `^(${PART_NOUNS})\\.? ?#?(${PART_NUMBER})\\b([\\s.:)|–—-]*)`,
  'i',
);
/** "M1: Proposal" or "D2 – Design", but not "D2 receptors" */
const ABBREVIATED_LABEL_PATTERN = /^([DMT])(?=\d(?:[:.)]| [–—-]) )/;
const NOUN_BY_INITIAL = new Map([
  ['D', 'Deliverable'],
  ['M', 'Milestone'],
  ['T', 'Task'],
]);
/** The rest of "Part 1 is worth…" or "Part 1, 2 and 3", which only mention a part. */
const SENTENCE_CONTINUATION_PATTERN = /^[a-z,&]/;

/** Returns "Milestone 1: Proposal" for "M1: Proposal". */
export function expandPartLabel(text: string): string {
  return text.replace(ABBREVIATED_LABEL_PATTERN, (initial) => `${NOUN_BY_INITIAL.get(initial)} `);
}

export function parsePartLabel(line: string): PartLabel | null {
  const text = expandPartLabel(line);
  const match = PART_LABEL_PATTERN.exec(text);
  if (!match) return null;
  const [labelText, nounText = '', numberText = '', separator = ''] = match;
  const remainder = text.slice(labelText.length);
  if (separator.trim() === '' && SENTENCE_CONTINUATION_PATTERN.test(remainder)) return null;

  const noun = nounText.length === 1 ? 'Question' : capitalizeFirstLetter(nounText.toLowerCase());
  const wordValue = NUMBER_WORDS.indexOf(numberText.toLowerCase());
  const number = wordValue === -1 ? numberText.replace(/^0(?=\d)/, '') : wordValue;
  return { noun, name: `${noun} ${number}`, remainder };
}
