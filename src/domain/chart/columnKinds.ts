// What a column appears to hold, judged by its heading and cells.
import { pairs } from 'd3-array';

import type { Column } from './chartColumns';
import { isDateCell, isMissingValue, isNumericCell, parseCompleteColumn } from './parseNumbers';

/** "120/80" or "1:30", which are meant as values although they are not numbers. */
const LEADING_DIGIT_PATTERN = /^\d/;
/** "0-20", "£5 to £10", "10 ≤ x < 20", "<20" or "80+" */
const RANGE_PATTERN = /\d[^\d]{0,6}(?:[-–—<≤]|\bto\b)[^\d]{0,6}\d|^[<>≤≥]|\d\+$/;
/** "Student ID", "No.", "Candidate number" or "Participant" */
const IDENTIFIER_HEADING_PATTERN =
  /(?:^|[ _])(?:id|code)$|^(?:no\.|#)$|^(?:student|candidate|participant|patient|subject|trial)(?: ?(?:id|no\.?|number|#))?$/i;
/** "Year" or "Academic year", but not "Sales per year". */
const PERIOD_HEADING_PATTERN = /^(?:(?:academic|financial|tax) )?(?:year|quarter|month|week|day)$/i;
/** "Group" or "Dose (mg)", whose cells may be numbers. */
const GROUP_HEADING_PATTERN = /^(?:group|condition|class|cohort|dose|category|batch)(?: \(.*\))?$/i;
/** "Frequency", "Freq." or "Number of students", but not "Frequency (Hz)". */
const FREQUENCY_HEADING_PATTERN =
  /^(?:f|freq\.?|frequency(?: \(f\))?|count|(?:number|no\.) of (?:students|people))$/i;
/** "1998" */
const YEAR_PATTERN = /^(?:1[89]|20)\d\d$/;

function matchesMostCells({ cells }: Column, isMatch: (cell: string) => boolean): boolean {
  const filledCells = cells.filter((cell) => !isMissingValue(cell));
  return filledCells.length > 0 && filledCells.filter(isMatch).length >= filledCells.length / 2;
}

export function isRangeColumn(column: Column): boolean {
  return matchesMostCells(
    column,
    (cell) => RANGE_PATTERN.test(cell) && !isDateCell(cell) && !isNumericCell(cell),
  );
}

export function isNumericColumn(column: Column): boolean {
  return matchesMostCells(
    column,
    (cell) => isNumericCell(cell) || (LEADING_DIGIT_PATTERN.test(cell) && !isDateCell(cell)),
  );
}

export function isMeasurementColumn(column: Column): boolean {
  return (
    isNumericColumn(column) &&
    !isRangeColumn(column) &&
    !IDENTIFIER_HEADING_PATTERN.test(column.heading)
  );
}

/** Returns true for numbers that name their rows: identifiers, periods, or 1, 2, 3. */
export function isRowKeyColumn({ heading, cells }: Column): boolean {
  if (IDENTIFIER_HEADING_PATTERN.test(heading) || PERIOD_HEADING_PATTERN.test(heading)) return true;
  const intervals = pairs(parseCompleteColumn(cells), (previous, next) => next - previous);
  const areYears = cells.every((cell) => YEAR_PATTERN.test(cell));
  return (
    intervals.length > 1 &&
    intervals.every((interval) => (areYears ? interval > 0 : interval === 1))
  );
}

export function isFrequencyColumn({ heading }: Column): boolean {
  return FREQUENCY_HEADING_PATTERN.test(heading);
}

export function hasRepeatedCells({ cells }: Column): boolean {
  const distinctCount = new Set(cells.filter(Boolean)).size;
  return distinctCount > 1 && distinctCount <= Math.ceil(cells.filter(Boolean).length / 2);
}

export function isGroupColumn(column: Column): boolean {
  const hasGroupHeading =
    GROUP_HEADING_PATTERN.test(column.heading) || PERIOD_HEADING_PATTERN.test(column.heading);
  return (
    hasRepeatedCells(column) &&
    (hasGroupHeading || !isNumericColumn(column) || isRangeColumn(column))
  );
}
