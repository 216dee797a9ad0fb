import { createLimitError } from './icsErrors';
import { type Computation, filterInSteps, forEachInSteps, scaleProgress } from '../../computation';
import { UserFacingError } from '../../UserFacingError';

/** CR LF, LF, CR, and the CR CR LF that results from writing CR LF in Windows text mode. */
const LINE_END_PATTERN = /\r{0,3}\n|\r/;
/** `DTSTART;TZID="(UTC+01:00) Paris":20261005T090000` */
const CONTENT_LINE_PATTERN =
  /^([A-Za-z][\w-]*) ?(;(?:"[^"]{0,500}"|[+-]\d\d:(?=\d\d\D)|[^":]){0,1000})?:([^]*)$/;
/** A property name in upper case, or a common one in any case. "Room" is neither. */
const PROPERTY_NAME_PATTERNS = [
  /^[A-Z][A-Z\d_-]+$/,
  /^(x-.*|begin|end|uid|dt\w+|summary|description|duration|rrule|(ex|r)date|recurrence-id)$/i,
  /^(location|status|categories|sequence|transp|created|last-modified|url|class)$/,
];
const MAX_LINE_COUNT = 1_000_000;
export const LINES_PER_STEP = 500;
const CHARACTERS_PER_STEP = 50_000;
const TEXT_PROPERTY_PATTERN = /^(SUMMARY|DESCRIPTION|LOCATION)$/i;
/** The start of an event that was generated from an indented template. */
const INDENTED_EVENT_PATTERN = /^(?:[ \t]{2,}|\t)BEGIN:VEVENT/;
/** `;TZID=Europe/Paris` or `;TZID="Romance Standard Time"` */
const TIME_ZONE_PARAMETER_PATTERN = /;TZID=("[^"]*"|[^;]*)/i;
/** `DTSTART;VALUE=DATE:20261005T000000`, as Canvas once wrote a date. The capture is the date. */
const DATE_WITH_MIDNIGHT_PATTERN = /^DT[^:]{1,80};VALUE=DATE:(\d{8})T000000Z?$/;
/** `;RANGE=THISANDFUTURE` */
const RANGE_PARAMETER_PATTERN = /;RANGE="?THISANDFUTURE/i;
const CALENDAR_START_PATTERN = /^BEGIN:(VCALENDAR|VEVENT)$/i;
const DELIMITER_PATTERN = /^(BEGIN|END)[;:](.*)/;
const COMPONENT_NAMES = new Set(['VCALENDAR', 'VEVENT', 'VTIMEZONE']);
const SUBCOMPONENT_NAMES = new Set(['VALARM', 'STANDARD', 'DAYLIGHT']);

function* splitLines(text: string): Computation<string[]> {
  const lines: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const lineFeedIndex = text.indexOf('\n', startIndex + CHARACTERS_PER_STEP);
    const endIndex = lineFeedIndex === -1 ? text.length : lineFeedIndex + 1;
    // The previous chunk ended with a line feed, which left an empty last line.
    lines.pop();
    const chunk = text.slice(startIndex, endIndex);
    for (const line of chunk.split(LINE_END_PATTERN, MAX_LINE_COUNT + 1)) lines.push(line);
    if (lines.length > MAX_LINE_COUNT) {
      throw createLimitError(
        `Line count exceeds ${MAX_LINE_COUNT}`,
        'has more than a million lines',
      );
    }
    startIndex = endIndex;
    yield;
  }
  return lines;
}

function* unfoldLines(text: string): Computation<string[]> {
  const foldedLines = yield* splitLines(text.trimEnd());
  const indentedLines = yield* filterInSteps(foldedLines, (line) =>
    INDENTED_EVENT_PATTERN.test(line),
  );
  const isIndented = indentedLines.length > 0;
  const lines: string[] = [];
  function unfoldLine(line: string): void {
    const isContinuation = !isIndented && (line.startsWith(' ') || line.startsWith('\t'));
    if (isContinuation && lines.at(-1)) lines.push(`${lines.pop()}${line.slice(1)}`);
    else if (line !== '') lines.push(line.trimStart());
  }
  yield* forEachInSteps(foldedLines, unfoldLine, LINES_PER_STEP);
  return lines;
}

/** Keeps only RANGE and TZID, the parameters that are read. It quotes TZID because it may hold a colon. */
function repairParameters(parameters: string): string {
  const timeZoneId = TIME_ZONE_PARAMETER_PATTERN.exec(parameters)?.[1]?.replaceAll('"', '').trim();
  const range = RANGE_PARAMETER_PATTERN.test(parameters) ? ';RANGE=THISANDFUTURE' : '';
  return timeZoneId ? `${range};TZID="${timeZoneId}"` : range;
}

/** Exporters write line breaks in text unescaped, so a line that is no property continues one. */
function* repairContentLines(lines: readonly string[]): Computation<string[]> {
  const repairedLines: string[] = [];
  let isAfterText = false;
  function repairLine(line: string): void {
    const match = CONTENT_LINE_PATTERN.exec(line);
    const name = match?.[1] ?? '';
    if (isAfterText && !PROPERTY_NAME_PATTERNS.some((pattern) => pattern.test(name))) {
      // A folded line that starts with an escaped line break.
      repairedLines.push(` \\n${line}`);
    } else if (match) {
      const parameters = repairParameters(match[2] ?? '');
      const value = DATE_WITH_MIDNIGHT_PATTERN.exec(line)?.[1] ?? match[3]?.trim() ?? '';
      repairedLines.push(`${name.toUpperCase()}${parameters}:${value}`);
      isAfterText = TEXT_PROPERTY_PATTERN.test(name);
    }
  }
  yield* forEachInSteps(lines, repairLine, LINES_PER_STEP);
  return repairedLines;
}

/** Gives each BEGIN one END, and removes the delimiters of VCALENDAR and of unknown components. */
function* balanceDelimiters(lines: readonly string[]): Computation<string[]> {
  const balancedLines: string[] = [];
  const openNames: string[] = [];
  function balanceLine(line: string): void {
    const match = DELIMITER_PATTERN.exec(line);
    if (!match) balancedLines.push(line);
    const name = match?.[2]?.toUpperCase() ?? '';
    if (!COMPONENT_NAMES.has(name) && !SUBCOMPONENT_NAMES.has(name)) return;
    if (SUBCOMPONENT_NAMES.has(openNames.at(-1) ?? ''))
      balancedLines.push(`END:${openNames.pop()}`);
    if (COMPONENT_NAMES.has(name) && openNames.length > 0)
      balancedLines.push(`END:${openNames.pop()}`);
    if (match?.[1] === 'BEGIN' && name !== 'VCALENDAR') {
      openNames.push(name);
      balancedLines.push(line);
    }
  }
  yield* forEachInSteps(lines, balanceLine, LINES_PER_STEP);
  if (openNames.length > 0) {
    throw new UserFacingError('text ends inside a component', {
      userMessage: 'This calendar file is cut short. Download it again and retry.',
    });
  }
  return balancedLines;
}

/** Returns the lines within VCALENDAR, repaired: `ICAL.parse` throws on any irregular line. */
export function* repairIcsLines(text: string): Computation<string[]> {
  const unfoldedLines = yield* scaleProgress(unfoldLines(text), 0, 0.2);
  const lines = yield* scaleProgress(repairContentLines(unfoldedLines), 0.2, 0.8);
  if (!lines.some((line) => CALENDAR_START_PATTERN.test(line))) {
    throw new UserFacingError('text has no BEGIN:VCALENDAR line', {
      userMessage: 'This isn’t a calendar file. Choose the .ics file from your timetable’s export.',
    });
  }
  return yield* scaleProgress(balanceDelimiters(lines), 0.8, 1);
}
