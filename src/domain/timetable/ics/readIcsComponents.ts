import { UserFacingError } from '../../UserFacingError';
import { MAX_EVENT_TEXT_LENGTH } from '../calendarEvent';
import { createLimitError } from './icsErrors';

export interface ContentLine {
  /** In upper case. */
  name: string;
  /** As written, with the leading semicolon: ";TZID=Europe/Paris". */
  parameters: string;
  value: string;
}

interface IcsComponents {
  calendarLines: ContentLine[];
  /** The lines of each VEVENT, without those of its alarms. */
  events: ContentLine[][];
  /** The lines of each VTIMEZONE, from BEGIN to END. */
  timeZones: ContentLine[][];
}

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
const TEXT_PROPERTY_NAMES = new Set(['SUMMARY', 'DESCRIPTION', 'LOCATION']);
/** The start of a file that was generated from an indented template. */
const INDENTED_EVENT_PATTERN = /^[ \t]{2,}BEGIN:VEVENT|^\tBEGIN:VEVENT/m;
/** "\n", "\,", "\;" or "\\" */
const TEXT_ESCAPE_PATTERN = /\\[n,;\\]/gi;

function unfoldLines(text: string): string[] {
  const isIndented = INDENTED_EVENT_PATTERN.test(text);
  const lines: string[] = [];
  const foldedLines = text.trim().split(LINE_END_PATTERN, MAX_LINE_COUNT + 1);
  if (foldedLines.length > MAX_LINE_COUNT) {
    throw createLimitError(`Line count exceeds ${MAX_LINE_COUNT}`, 'has more than a million lines');
  }
  for (const line of foldedLines) {
    const isContinuation = !isIndented && (line.startsWith(' ') || line.startsWith('\t'));
    if (isContinuation) lines.push(`${lines.pop() ?? ''}${line.slice(1)}`);
    else if (line !== '') lines.push(line.trimStart());
  }
  return lines;
}

/** Exporters write line breaks in text unescaped, so a line that is no property continues one. */
function parseContentLines(text: string): ContentLine[] {
  const contentLines: ContentLine[] = [];
  for (const line of unfoldLines(text)) {
    const match = CONTENT_LINE_PATTERN.exec(line);
    const name = match?.[1] ?? '';
    const previousLine = contentLines.at(-1);
    const isAfterText = previousLine !== undefined && TEXT_PROPERTY_NAMES.has(previousLine.name);
    if (isAfterText && !PROPERTY_NAME_PATTERNS.some((pattern) => pattern.test(name))) {
      previousLine.value += `\\n${line}`;
    } else if (match) {
      const value = match[3]?.trim() ?? '';
      contentLines.push({ name: name.toUpperCase(), parameters: match[2] ?? '', value });
    }
  }
  return contentLines;
}

/** Splits `text` into components. `ICAL.parse` refuses a whole file for one irregular line. */
export function readIcsComponents(text: string): IcsComponents {
  const components: IcsComponents = { calendarLines: [], events: [], timeZones: [] };
  let currentLines = components.calendarLines;
  let isInAlarm = false;

  for (const line of parseContentLines(text)) {
    const isDelimiter = line.name === 'BEGIN' || line.name === 'END';
    const delimiter = isDelimiter ? `${line.name}:${line.value.toUpperCase()}` : null;
    if (delimiter) isInAlarm = delimiter === 'BEGIN:VALARM';
    if (delimiter === 'BEGIN:VEVENT' || delimiter === 'BEGIN:VTIMEZONE') {
      currentLines = [];
      (delimiter === 'BEGIN:VEVENT' ? components.events : components.timeZones).push(currentLines);
    }
    if (!isInAlarm) currentLines.push(line);
    if (
      delimiter === 'END:VEVENT' ||
      delimiter === 'END:VTIMEZONE' ||
      delimiter === 'END:VCALENDAR'
    ) {
      currentLines = components.calendarLines;
    }
  }

  const rootName = findLine(components.calendarLines, 'BEGIN')?.value.toUpperCase();
  if (rootName !== 'VCALENDAR' && components.events.length === 0) {
    throw new UserFacingError('text has no BEGIN:VCALENDAR line', {
      userMessage: 'This isn’t a calendar file. Choose the .ics file from your timetable’s export.',
    });
  }
  if (currentLines !== components.calendarLines) {
    throw new UserFacingError('text ends inside a component', {
      userMessage: 'This calendar file is cut short. Download it again and retry.',
    });
  }
  return components;
}

export function findLine(lines: readonly ContentLine[], name: string): ContentLine | undefined {
  return lines.find((line) => line.name === name);
}

export function formatLine({ name, parameters, value }: ContentLine): string {
  return `${name}${parameters}:${value}`;
}

function unescapeCharacter(escapeSequence: string): string {
  const character = escapeSequence.charAt(1);
  return character.toLowerCase() === 'n' ? '\n' : character;
}

/** Returns the unescaped value of the first property called `name`, or an empty string. */
export function readText(lines: readonly ContentLine[], name: string): string {
  const value = findLine(lines, name)?.value.slice(0, MAX_EVENT_TEXT_LENGTH) ?? '';
  return value.replace(TEXT_ESCAPE_PATTERN, unescapeCharacter).trim();
}
