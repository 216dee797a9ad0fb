import { type Computation, filterInSteps, mapInSteps } from '../../../computation';
import { collapseWhitespace } from '../../../text/normalizeText';
import { type CalendarEvent, MAX_EVENT_TEXT_LENGTH } from '../../calendarEvent';
import { memoizeByKey } from '../../memoizeByKey';
import { CLASS_TYPES } from '../../vocabulary/classTypes';
import type { FieldName } from '../../vocabulary/fieldLabels';
import { getWeekIndex } from '../../weekIndex';
import { extractFields, type Field } from '../text/extractFields';
import { type ParsedText, parseEventText, type Segment } from '../text/parseEventText';
import { parsePhrase } from '../text/parsePhrase';

export interface ParsedEvent {
  source: CalendarEvent;
  weekIndex: number;
  title: ParsedText;
  /** The reading of the title that applies if none of its name-like candidates is a code. */
  uncodedTitle: ParsedText;
  /** The values of "Module code:", "Module:", "Type:" and "Categories:" in any language. */
  codeField: string | null;
  moduleField: ParsedText;
  typeField: ParsedText;
  categoryField: ParsedText;
  /** The first lines of the notes that have no known label. */
  noteLines: ParsedText[];
  location: string | null;
  classType: string | null;
}

const MIN_LAYOUT_TITLE_COUNT = 3;
const MIN_LAYOUT_SHARE = 0.6;
const MAX_LINE_LENGTH = 800;
const MAX_NOTE_LINE_COUNT = 5;
/** A longer line of the notes is prose. */
const MAX_NOTE_LINE_LENGTH = 150;
/** A line break: plain, escaped twice, or in HTML. */
const LINE_BREAK_PATTERN = /[\r\n]|\\n|<(?:br ?\/?|\/p|\/div|\/li)>/i;
const INLINE_TAG_PATTERN = /<\/?(?:a|b|i|u|p|em|strong|span|div|ul|li)(?: [^<>]*)?>|&nbsp;/gi;
const DIGIT_PATTERN = /\d/;
const ALPHANUMERIC_PATTERN = /[\p{L}\d]/u;
/** What introduces a room in a title: " in ", " @ ", " - ", " (" */
const ROOM_PREFIX_PATTERN = /(?: in | at |[-–,;|@([/] ?)$/;

function splitLines(text: string): string[] {
  return text.slice(0, MAX_EVENT_TEXT_LENGTH).split(LINE_BREAK_PATTERN);
}

function extractLineFields(line: string): Field[] {
  const plainLine = line.replace(INLINE_TAG_PATTERN, ' ').replaceAll('&amp;', '&');
  return extractFields(collapseWhitespace(plainLine.normalize('NFC')).slice(0, MAX_LINE_LENGTH));
}

function listValues(fields: readonly Field[], name: FieldName): string[] {
  return fields.filter((field) => field.name === name).map(({ value }) => value);
}

/** Removes `room` from `title`, unless it may be part of a name, as in "Organic Chemistry". */
function removeRoom(title: string, room: string): string {
  const index = room === '' ? -1 : title.lastIndexOf(room);
  if (index <= 0 || ALPHANUMERIC_PATTERN.test(title.charAt(index + room.length))) return title;
  const textBefore = title.slice(0, index);
  const isRoomCode =
    textBefore.endsWith(' ') && DIGIT_PATTERN.test(room) && Number.isNaN(Number(room));
  if (!isRoomCode && !ROOM_PREFIX_PATTERN.test(textBefore)) return title;
  return `${textBefore.replace(ROOM_PREFIX_PATTERN, '')}|${title.slice(index + room.length)}`;
}

/** Returns the segments of the `lines` that hold only keywords, such as "Exercise, group 2". */
export function listKeywordSegments(lines: readonly ParsedText[]): Segment[] {
  return lines
    .filter(({ segments }) => segments.every(({ name }) => !name))
    .flatMap(({ segments }) => segments);
}

function findClassType(event: ParsedEvent): string | null {
  const segments = [
    ...event.typeField.segments,
    ...event.title.segments.filter(({ name }) => !name),
    ...event.title.segments,
    ...event.moduleField.segments.filter(({ name }) => !name),
    ...listKeywordSegments([...event.noteLines, event.categoryField]),
  ];
  return segments.find(({ classType }) => classType)?.classType ?? null;
}

function* parseEachEvent(
  events: readonly CalendarEvent[],
  typeEndsName: boolean,
): Computation<ParsedEvent[]> {
  // A timetable repeats a few texts many times.
  const getFields = memoizeByKey((text: string) => splitLines(text).flatMap(extractLineFields));
  const getPhrase = memoizeByKey((text: string) => parsePhrase(text, typeEndsName));
  const getParsedText = memoizeByKey((text: string) => parseEventText(text, { getPhrase }));
  const getTextWithoutNameLikeCodes = memoizeByKey((text: string) =>
    parseEventText(text, { allowsNameLikeCodes: false, getPhrase }),
  );
  function getUncodedText(text: string): ParsedText {
    const parsedText = getParsedText(text);
    const isAmbiguous = parsedText.codeCandidates.some(({ isNameLike }) => isNameLike);
    return isAmbiguous ? getTextWithoutNameLikeCodes(text) : parsedText;
  }
  // A label in a title does not extend to a keyword after a dash: "Group: 1 - Exam".
  function listTitleTexts({ name, value }: Field): string[] {
    if (name === 'text') return [value];
    const laterParts = value.split(' - ').slice(1);
    return laterParts.filter((part) => getPhrase(part).name === '');
  }

  return yield* mapInSteps(events, (source) => {
    const titleFields = getFields(source.title);
    const noteFields = getFields(source.notes);
    const locationFields = getFields(source.location);
    const fields = [...titleFields, ...locationFields, ...noteFields];
    const getValue = (name: FieldName): string =>
      fields.find((field) => field.name === name)?.value ?? '';

    const isPlainLocation = locationFields.every(
      ({ name }) => name !== 'type' && name !== 'module',
    );
    const room = (isPlainLocation && collapseWhitespace(source.location)) || getValue('room');
    const title = removeRoom(titleFields.flatMap(listTitleTexts).join(' | '), room);
    const event: ParsedEvent = {
      source,
      weekIndex: getWeekIndex(source.startsAt),
      title: getParsedText(title),
      uncodedTitle: getUncodedText(title),
      codeField: getValue('code') || null,
      moduleField: getUncodedText(getValue('module')),
      typeField: getParsedText(getValue('type')),
      categoryField: getParsedText(getValue('category')),
      noteLines: listValues(noteFields, 'text')
        .slice(0, MAX_NOTE_LINE_COUNT)
        .filter((line) => line.length <= MAX_NOTE_LINE_LENGTH && line !== room)
        .map(getParsedText),
      location: room || null,
      classType: null,
    };
    event.classType = findClassType(event);
    return event;
  });
}

/** True for "Optics_Lab_Sam Lee", but also for "Advanced Lab Techniques". */
function hasTypeInsideName({ segments }: ParsedText): boolean {
  return (
    segments.every(({ classType }) => classType === null) &&
    segments.some(({ name, words }) => name !== '' && CLASS_TYPES.hasMatch(words))
  );
}

/** Stage 1: reads the labeled fields, code candidates and segments of each event. */
export function* parseEvents(events: readonly CalendarEvent[]): Computation<ParsedEvent[]> {
  const parsedEvents = yield* parseEachEvent(events, false);
  const titles = [...new Set(parsedEvents.map(({ title }) => title))];
  const titlesWithInnerType = yield* filterInSteps(titles, hasTypeInsideName);
  const typeEndsName =
    titles.length >= MIN_LAYOUT_TITLE_COUNT &&
    titlesWithInnerType.length / titles.length > MIN_LAYOUT_SHARE;
  return typeEndsName ? yield* parseEachEvent(events, true) : parsedEvents;
}
