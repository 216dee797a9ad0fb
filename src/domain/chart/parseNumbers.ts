/** "", "-", "?" or "n/a" */
const MISSING_VALUE_PATTERN = /^(?:[-–—?]*|n\/?a)$/i;
/** An accountant's negative: "(1,200)" */
const PARENTHESIZED_PATTERN = /^\((.*)\)$/;
/** "１２．５". Normalizing the whole cell would also turn "10²" into "102". */
const FULLWIDTH_PATTERN = /[\uff01-\uffe6]/g;
/** The minus sign and en dash of "−3" and "–3". */
const MINUS_PATTERN = /[−–]/g;
/** Sign, currency, sign, digits, exponent and unit: "-£1,200", "$-4", "1.5e3", "12 %", "9.8 m/s²". */
const QUANTITY_PATTERN =
  /^([-+]?)\s?((?:[A-Z]{0,2}[$£€¥₹₩])?)\s?([-+]?)([.,]?\d+(?:[.,\s'’]\d+)*)((?:[eE][-+]?\d+)?)\s?([%$£€¥₹₩]?|[°µμΩA-Za-z][A-Za-z/²³]{0,9})$/;
/** A unit that a student may omit from some cells of a column. "1.2k" beside "900" is an error. */
const SYMBOL_UNIT_PATTERN = /^[A-Z]{0,2}[%$£€¥₹₩]$/;

const MONTH_SOURCE =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DATE_PATTERNS = [
  // "3 Feb", "3rd February 2027" and "03-Feb-27"
  new RegExp(`^\\d{1,4}(?:st|nd|rd|th)?[ ./-]{0,2}(?:of )?${MONTH_SOURCE}\\b`, 'i'),
  // "Feb 3" and "February"
  new RegExp(`^${MONTH_SOURCE}\\b`, 'i'),
  // "03/02/2027", "3.2.27" and "2027-02-03"
  /^\d{1,4}([./-])\d{1,2}\1\d{1,4}\b/,
  // "03/02" and "14/02". Without a leading zero, "7/10" may be a score.
  /^(?:0\d\/\d\d|[1-3]\d\/0\d)$/,
];

/** The integer and fraction digits under each decimal mark, the default first. */
const DIGIT_PATTERNS = [
  // "1,200.5", "1 200.5", "1'200.5" and the Indian "1,20,000"
  /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{2,3})*[,\s'’]\d{3})(?:\.(\d+))?$/,
  // "1.200,5" and "1 200,5"
  /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?$/,
];
const NON_DIGIT_PATTERN = /\D/g;

interface Quantity {
  /** The value under each of `DIGIT_PATTERNS`, or null where that pattern does not match. */
  candidates: (number | null)[];
  unit: string;
}

type ColumnParseResult =
  | { type: 'numbers'; values: (number | null)[] }
  | { type: 'notNumber' | 'mixedUnits' | 'mixedDecimalMarks'; cell: string };

function parseDigits(digits: string, exponent: string, pattern: RegExp): number | null {
  const [, integer, fraction = '0'] = pattern.exec(digits) ?? [];
  if (integer === undefined) return null;
  const value = Number(`${integer.replace(NON_DIGIT_PATTERN, '')}.${fraction}${exponent}`);
  return Number.isFinite(value) ? value : null;
}

export function isDateCell(cell: string): boolean {
  return DATE_PATTERNS.some((pattern) => pattern.test(cell));
}

function parseQuantity(cell: string): Quantity | null {
  const text = cell
    .trim()
    .replace(FULLWIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(MINUS_PATTERN, '-')
    .replace(PARENTHESIZED_PATTERN, '-$1');
  const match = QUANTITY_PATTERN.exec(text);
  if (!match || isDateCell(text)) return null;

  const [, outerSign, currency = '', innerSign, digits = '', exponent = '', suffix = ''] = match;
  const sign = outerSign === '-' || innerSign === '-' ? -1 : 1;
  const magnitudes = DIGIT_PATTERNS.map((pattern) => parseDigits(digits, exponent, pattern));
  if (magnitudes.every((magnitude) => magnitude === null)) return null;
  return {
    candidates: magnitudes.map((magnitude) => (magnitude === null ? null : sign * magnitude)),
    unit: currency + suffix,
  };
}

function getDistinctValues({ candidates }: Quantity): number[] {
  return [...new Set(candidates.filter((candidate) => candidate !== null))];
}

function findMixedUnitIndex(quantities: readonly (Quantity | null)[]): number {
  const columnUnit = quantities.find((quantity) => quantity?.unit)?.unit ?? '';
  const allowedUnits = SYMBOL_UNIT_PATTERN.test(columnUnit) ? [columnUnit, ''] : [columnUnit];
  return quantities.findIndex((quantity) => quantity && !allowedUnits.includes(quantity.unit));
}

export function isMissingValue(cell: string): boolean {
  return MISSING_VALUE_PATTERN.test(cell.trim());
}

export function isNumericCell(cell: string): boolean {
  return parseQuantity(cell) !== null;
}

/** Reads `cells` with the first decimal mark that fits them all. A missing value is null. */
export function parseNumberColumn(cells: readonly string[]): ColumnParseResult {
  const quantities = cells.map(parseQuantity);
  const textCell = cells.find((cell, index) => !quantities[index] && !isMissingValue(cell));
  if (textCell !== undefined) return { type: 'notNumber', cell: textCell };
  const mixedUnitCell = cells[findMixedUnitIndex(quantities)];
  if (mixedUnitCell !== undefined) return { type: 'mixedUnits', cell: mixedUnitCell };

  const patternIndex = DIGIT_PATTERNS.findIndex((_, index) =>
    quantities.every((quantity) => quantity?.candidates[index] !== null),
  );
  if (patternIndex >= 0) {
    const values = quantities.map((quantity) => quantity?.candidates[patternIndex] ?? null);
    return { type: 'numbers', values };
  }

  // The column uses both marks. "1.5" and "3,5" still have one value each, but "1,200" has two.
  const valuesByCell = quantities.map((quantity) => (quantity ? getDistinctValues(quantity) : []));
  const ambiguousCell = cells[valuesByCell.findIndex((values) => values.length > 1)];
  if (ambiguousCell !== undefined) return { type: 'mixedDecimalMarks', cell: ambiguousCell };
  return { type: 'numbers', values: valuesByCell.map(([value]) => value ?? null) };
}

/** Returns the values of `cells` if every cell is a number, otherwise an empty array. */
export function parseCompleteColumn(cells: readonly string[]): number[] {
  const result = parseNumberColumn(cells);
  if (result.type !== 'numbers') return [];
  return result.values.every((value) => value !== null) ? result.values : [];
}
