import { splitByRanges, type TextRange } from './textRange';
import { collapseWhitespace } from '../text/normalizeText';
import type { Deadline, RepeatRule, TodoType } from '../todos/todo';

export type QuickAddField = 'module' | 'deadline' | 'repeatRule';

/** A part of the typed text that set `field`. */
export interface QuickAddSpan extends TextRange {
  field: QuickAddField;
  /** `true` for a module's title, without which "Revise statistics" would lose its meaning. */
  isPartOfTitle: boolean;
}

export interface QuickAddResult {
  type: TodoType | null;
  moduleId: string | null;
  /** With `repeatRule`, the day on which the series starts and its time. */
  deadline: Deadline | null;
  repeatRule: RepeatRule | null;
  /** In text order. */
  spans: QuickAddSpan[];
}

export const EMPTY_QUICK_ADD_RESULT: QuickAddResult = {
  type: null,
  moduleId: null,
  deadline: null,
  repeatRule: null,
  spans: [],
};

/** The punctuation left after span removal in "Essay (LAW204), 26 feb": "( )" and the trailing comma. */
const EMPTY_BRACKETS_PATTERN = /[([]\s*[)\]]/g;
const OUTER_SEPARATOR_PATTERN = /^[\s,.:;–—-]+|[\s,.:;–—-]+(?=[!?]*$)/g;

/** Returns `text` without the spans that are not part of the title. */
export function removeSpans(text: string, spans: readonly QuickAddSpan[]): string {
  const removedSpans = spans.filter(({ isPartOfTitle }) => !isPartOfTitle);
  if (removedSpans.length === 0) return text;

  const remainingText = splitByRanges(text, removedSpans)
    .map((segment) => (segment.range ? ' ' : segment.text))
    .join('')
    .replace(EMPTY_BRACKETS_PATTERN, '');
  return collapseWhitespace(remainingText)
    .replaceAll(' ,', ',')
    .replace(OUTER_SEPARATOR_PATTERN, '');
}
