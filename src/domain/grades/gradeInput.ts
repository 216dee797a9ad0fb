import type { EditableGradeItem, GradeItemInput, GradePart, GradeSource, Score } from './gradeItem';
import type { CalendarDate } from '../calendar/calendarDate';
import { convertDigitsToAscii } from '../text/convertDigitsToAscii';
import { collapseWhitespace } from '../text/normalizeText';
import { parseTitleWeight } from '../todos/parseTitleWeight';

export type ParseResult<Value> =
  { value: Value; errorMessage?: undefined } | { value?: undefined; errorMessage: string };

export interface ScoreText {
  pointsText: string;
  maxPointsText: string;
}

export interface GradeItemForm {
  title: string;
  weightText: string;
  parts: (GradePart & ScoreText)[];
}

export interface ParsedGradeItemForm {
  title: ParseResult<string>;
  weight: ParseResult<number>;
  scores: ParseResult<Score | null>[];
  /** Null if a field is invalid. */
  input: GradeItemInput | null;
}

const MAX_CREDITS = 360;

/** Matches "64", "64.5" and ".5". It refuses three decimals, which could be thousands: "1,000". */
const DECIMAL_PATTERN = /^(\d{1,4}\.?|\d{0,4}\.\d{1,2})$/;
/** Matches the comma of "64,5", and the Arabic decimal separator. */
const DECIMAL_SEPARATOR_PATTERN = /[,\u066b]/;
/** Matches the end of "64 %". */
const PERCENT_SUFFIX_PATTERN = /%\s*$/;

function parseDecimal(text: string): number | null {
  const normalizedText = convertDigitsToAscii(text).trim().replace(DECIMAL_SEPARATOR_PATTERN, '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

function parsePercentage(text: string): ParseResult<number> {
  const value = parseDecimal(text.replace(PERCENT_SUFFIX_PATTERN, ''));
  if (value === null) return { errorMessage: 'Enter a number, such as 40 or 12.5.' };
  return value > 100 ? { errorMessage: 'A percentage can’t be more than 100.' } : { value };
}

/** Blank points give null. "18/25" in `pointsText` carries its own maximum. */
export function parseScore({ pointsText, maxPointsText }: ScoreText): ParseResult<Score | null> {
  if (pointsText.trim() === '') return { value: null };

  const isFraction = pointsText.includes('/');
  if (!isFraction && maxPointsText.trim() === '') {
    const result = parsePercentage(pointsText);
    return result.value === undefined
      ? result
      : { value: { points: result.value, maxPoints: null } };
  }
  const texts = isFraction ? pointsText.split('/') : [pointsText, maxPointsText];
  const [points = null, maxPoints] = texts.map(parseDecimal);
  if (points === null || !maxPoints || texts.length > 2) {
    return { errorMessage: 'Enter two numbers, such as 18 out of 25.' };
  }
  if (points > maxPoints) return { errorMessage: `This mark can’t be more than ${maxPoints}.` };
  return { value: { points, maxPoints } };
}

/** Blank text gives null. */
export function parseCredits(text: string): ParseResult<number | null> {
  if (text.trim() === '') return { value: null };
  const value = parseDecimal(text);
  return value === null || value > MAX_CREDITS
    ? { errorMessage: `Enter a number from 0 to ${MAX_CREDITS}.` }
    : { value };
}

/** `texts` are a scale's boundaries, highest band first. */
export function parseBoundaries(texts: readonly string[]): ParseResult<number>[] {
  const results = texts.map(parsePercentage);
  return results.map((result, index) => {
    const higherBoundary = results[index - 1]?.value ?? Infinity;
    return result.value !== undefined && result.value >= higherBoundary
      ? { errorMessage: `This must be lower than the ${higherBoundary} above.` }
      : result;
  });
}

/** Returns whether the work's date has passed or its title states a weight. */
export function isGradeExpected({ title, date }: GradeSource, today: CalendarDate): boolean {
  return (date !== null && date < today) || parseTitleWeight(title) !== undefined;
}

/** With an `occurrenceId`, the form holds only that part. */
export function createGradeItemForm(
  { title, weight, parts }: EditableGradeItem,
  occurrenceId?: string | null,
): GradeItemForm {
  const editedParts = parts.filter((part) => !occurrenceId || part.occurrenceId === occurrenceId);
  return {
    title,
    weightText: String(weight ?? parseTitleWeight(title) ?? ''),
    parts: editedParts.map((part) => ({
      ...part,
      pointsText: String(part.score?.points ?? ''),
      maxPointsText: String(part.score?.maxPoints ?? ''),
    })),
  };
}

export function parseGradeItemForm(form: GradeItemForm): ParsedGradeItemForm {
  const title = collapseWhitespace(form.title);
  const weight = parsePercentage(form.weightText);
  const scores = form.parts.map(parseScore);
  const parts = form.parts.map(({ occurrenceId, occurrenceDate }, index) => ({
    occurrenceId,
    occurrenceDate,
    score: scores[index]?.value ?? null,
  }));
  const areScoresValid = scores.every(({ errorMessage }) => errorMessage === undefined);
  return {
    title: title === '' ? { errorMessage: 'Give this assessment a name.' } : { value: title },
    weight,
    scores,
    input:
      title !== '' && weight.value !== undefined && areScoresValid
        ? { title, weight: weight.value, parts }
        : null,
  };
}
