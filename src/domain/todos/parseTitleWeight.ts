import { convertDigitsToAscii } from '../text/convertDigitsToAscii';

/** Captures the number of "40%" or "12,5 %". */
const PERCENTAGE_SOURCE = '(\\d{1,3}(?:[.,\\u066b]\\d{1,2})?)\\s*%';

/** None matches a percentage that is the work's topic, as in "Is 2% inflation right?". */
const WEIGHT_PATTERNS = [
  // "Essay (40%)", "Quiz [12,5 % of grade]" or "Report worth 30% overall"
  `(?:[([]|\\b(?:worth|weight|weighting):?)\\s*${PERCENTAGE_SOURCE}`,
  // "Essay 40%", "Essay (2000 words, 50%)" or "Essay - 40% of module mark", but not "+/- 10%"
  `(?:^|(?<!\\+/?-|±)\\s)${PERCENTAGE_SOURCE}(?:$|[)\\]]| weighting| of (?:the |your )?(?:module|course|unit|final|overall|grade|mark))`,
].map((source) => new RegExp(source, 'i'));

/** Returns the percentage of its module's grade that the `title` of a to-do or an exam states. */
export function parseTitleWeight(title: string): number | undefined {
  if (!title.includes('%')) return undefined;
  const asciiTitle = convertDigitsToAscii(title);
  return WEIGHT_PATTERNS.flatMap((pattern) => pattern.exec(asciiTitle)?.[1] ?? [])
    .map((numberText) => Number(numberText.replace(/\D/, '.')))
    .find((weight) => weight <= 100);
}
