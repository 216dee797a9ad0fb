import { least } from 'd3-array';
import { addYears } from 'date-fns/addYears';
import { parse } from 'date-fns/parse';

import { isDateCell } from './parseNumbers';
import { isMonotonic } from './statistics';

const YEARLESS_FORMATS = ['d MMMM', 'MMMM d', 'd M', 'M d', 'MMMM'];
const DATE_FORMATS = [
  ...YEARLESS_FORMATS.flatMap((format) => [format, `${format} yy`, `${format} yyyy`]),
  'yyyy M d',
];
/** In a leap year, so that "29 Feb" is valid. */
const REFERENCE_DATE = new Date(2024, 0, 1);
/** The `yyyy` token also accepts fewer than four digits. */
const MIN_YEAR = 1000;
/** "rd" in "3rd", and "t" in "Sept", which date-fns does not read. */
const SUFFIX_PATTERN = /(\d|sep)(?:st|nd|rd|th|t)\b/gi;
const SEPARATOR_PATTERN = / of |[ ,./-]+/g;

function normalizeDateText(cell: string): string {
  return cell.replace(SUFFIX_PATTERN, '$1').replace(SEPARATOR_PATTERN, ' ').trim();
}

/** Dates without a year have a second interpretation, in which they continue into the next year. */
function listInterpretations(texts: readonly string[], format: string): Date[][] {
  const parseText = (text: string): Date => parse(text, format, REFERENCE_DATE);
  if (!texts.every((text) => parseText(text).getFullYear() >= MIN_YEAR)) return [];
  const dates = texts.map(parseText);
  const [firstDate] = dates;
  if (!firstDate || !YEARLESS_FORMATS.includes(format)) return [dates];
  return [dates, dates.map((date) => (date < firstDate ? addYears(date, 1) : date))];
}

/**
 * Returns the timestamps of `cells` if they are all dates and in order, otherwise null. If both
 * day/month and month/day are in order, the one with the shorter span is used.
 */
export function parseOrderedDates(cells: readonly string[]): number[] | null {
  if (!cells.some(isDateCell)) return null;
  const texts = cells.map(normalizeDateText);
  const candidates = DATE_FORMATS.flatMap((format) => listInterpretations(texts, format))
    .map((dates) => dates.map(Number))
    .filter(isMonotonic);
  return least(candidates, (times) => Math.max(...times) - Math.min(...times)) ?? null;
}
