import { describeLine, isReadableTitle } from './describePart';
import type { Series } from './listSeries';
import { isChoice, scoreSeries } from './scoreSeries';
import { groupByKey } from '../../collections';
import type { WorkKind } from '../../plans/plan';
import { type BriefLine, flattenLines } from '../parsing/briefLines';
import { containsWord, listWords } from '../text/sentences';
import { removeSizeNotes } from '../text/sizes';
import { createPhrasePattern, parseWordList } from '../vocabulary/wordLists';

/** A series other than the best one needs this share of the best score. */
const MIN_SCORE_RATIO = 0.7;
/** Further series are added only up to this many lines. */
const MAX_LINE_COUNT = 12;
/** A longer series is a procedure or a drill, for which the general steps are the better plan. */
const MAX_SERIES_LINE_COUNT = 15;
/** A rubric repeats the parts under headings of its own, so its end cannot be detected. */
const RUBRIC_PENALTY = 2;
const RUBRIC_PATTERN = createPhrasePattern('rubric, criteria, marking, marks, grading');

/** An entry of a template or a form: "<your requirement>", "Rent ..... 450" or "Method /10" */
const PLACEHOLDER_PATTERN = /^<[^<>]*>$|\.{5}| \/ ?\d+(?: [a-z]+)?$/;
const CRITERION_WORDS = new Set(
  parseWordList(`writing, formatting, style, quality, depth, clarity, spelling, grammar, referencing,
    structure, overall, total, weight, weighting, word, limit, count, length, and`),
);

/** False for a row of numbers, for a placeholder, and for marks that go to a quality of the whole work: "Style (10%)". */
function canBePart({ kind, text }: BriefLine): boolean {
  if (kind === 'row' && !containsWord(text)) return false;
  const words = listWords(removeSizeNotes(text));
  const isCriterion = words.length > 0 && words.every((word) => CRITERION_WORDS.has(word));
  return !isCriterion && !PLACEHOLDER_PATTERN.test(text);
}

function isRubricHeading({ kind, isPolicy, text }: BriefLine): boolean {
  return kind === 'heading' && isPolicy && RUBRIC_PATTERN.test(text);
}

/** Returns the lines that start selected: those of the likeliest series, none inside another. */
export function suggestLines(
  allLines: readonly BriefLine[],
  allSeries: readonly Series[],
  workKind: WorkKind,
): BriefLine[] {
  const rubricIndex = allLines.find(isRubricHeading)?.index ?? Infinity;
  const getPenalty = ({ lines }: Series): number =>
    lines.every(({ index }) => index > rubricIndex) ? RUBRIC_PENALTY : 0;
  const candidates = allSeries
    .filter((series) => !isChoice(series))
    .map((series) => ({ lines: series.lines, score: scoreSeries(series) - getPenalty(series) }))
    .sort((first, second) => second.score - first.score);
  const [bestCandidate] = candidates;
  if (!bestCandidate || bestCandidate.lines.length > MAX_SERIES_LINE_COUNT) return [];
  const minScore = bestCandidate.score * MIN_SCORE_RATIO;

  const selectedLines: BriefLine[] = [];
  const coveredLines = new Set<BriefLine>();
  for (const { lines } of candidates.filter(({ score }) => score > minScore)) {
    const newLines = lines
      .filter((line) => canBePart(line) && isReadableTitle(describeLine(line, workKind).title))
      .filter((line) => !flattenLines([line]).some((member) => coveredLines.has(member)));
    const lineCount = selectedLines.length + newLines.length;
    if (selectedLines.length > 0 && lineCount > MAX_LINE_COUNT) continue;
    // A marking grid repeats the names of the parts, so only the first of each name counts.
    const linesByName = groupByKey(newLines, ({ part, index }) => part?.name ?? index);
    for (const [line] of linesByName.values()) selectedLines.push(line);
    for (const line of flattenLines(newLines)) coveredLines.add(line);
  }
  return selectedLines.sort((first, second) => first.index - second.index);
}
