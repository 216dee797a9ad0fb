import { groupByKey } from '../../collections';
import { memoizeByKey } from '../memoizeByKey';
import { countWeeks, getShare, RECURRING_WEEK_COUNT } from '../statistics';
import { type CodeCandidate, findCodeCandidates } from '../text/findCodeCandidates';
import { toComparisonKey } from '../text/toComparisonKey';
import type { ClassifiedEvent } from './classifyEvents';

export interface CodedEvent extends ClassifiedEvent {
  code: string | null;
}

/** Where a candidate was found, from the most to the least trusted. */
const POSITIONS = ['label', 'titleStart', 'title', 'titleOtherShape', 'notes'] as const;
type Position = (typeof POSITIONS)[number];

/** One appearance of a candidate in an event. */
interface Mention {
  event: ClassifiedEvent;
  weekIndex: number;
  /** The first name in the event, or an empty string. */
  name: string;
  code: string;
  position: Position;
}

/** A shorter unconventional token at the start of a title may be a room, such as "B101". */
const MIN_LEADING_CODE_LENGTH = 5;
/** A module may be listed under two names. A token with more is a cohort or a room. */
const MAX_NAME_COUNT = 2;
/** A labeled code of no known shape: "ALG-B", "inf_2" */
const FREE_FORM_CODE_PATTERN = /^[\p{L}\d][\p{L}\d._-]{1,19}(?=$|[,;])/u;

const NUMBER_PATTERN = /\d{3,}/g;
/** The share of a name's events in which its code appears. */
const MIN_NAME_COVERAGE = 0.8;
/** The share of events that tokens of an unusual shape, or of a name-like one, must account for. */
const MIN_UNUSUAL_SHAPE_SHARE = 0.3;
const MIN_NAME_LIKE_SHAPE_SHARE = 0.7;
const NAME_LIKE_SHAPE = 'W ';

function getFirstName({ moduleField, title }: ClassifiedEvent): string {
  const segments = [...moduleField.segments, ...title.segments];
  return segments.find(({ stem, isBracketed }) => stem && !isBracketed)?.stem.toLowerCase() ?? '';
}

function parseCodeField(value: string): string[] {
  const code = findCodeCandidates(value)[0]?.code ?? FREE_FORM_CODE_PATTERN.exec(value)?.[0];
  return code ? [code] : [];
}

function getTitlePosition({ code, index, isConventional, isNameLike }: CodeCandidate): Position {
  if (isNameLike) return 'titleOtherShape';
  if (index === 0 && code.length >= MIN_LEADING_CODE_LENGTH) return 'titleStart';
  return isConventional ? 'title' : 'titleOtherShape';
}

/** A location may quote the code, as in "AB1234 online", so a title's only leading code is kept. */
function isRoom({ event, code, position }: Mention): boolean {
  const isOnlyLeadingCode = position === 'titleStart' && event.title.codeCandidates.length === 1;
  return position !== 'label' && !isOnlyLeadingCode && Boolean(event.location?.includes(code));
}

/** True for "MED204" at "Medical School, room 204". */
function hasRoomNumber({ event, code }: Mention): boolean {
  const roomNumbers: string[] = event.location?.match(NUMBER_PATTERN) ?? [];
  return code.match(NUMBER_PATTERN)?.some((number) => roomNumbers.includes(number)) ?? false;
}

function listMentions(event: ClassifiedEvent, labeledCodes: string[]): Mention[] {
  const name = getFirstName(event);
  const createMention = (code: string, position: Position): Mention => ({
    event,
    weekIndex: event.weekIndex,
    name,
    code,
    position,
  });
  const noteCandidates = [...event.noteLines, event.categoryField, event.typeField]
    .flatMap(({ codeCandidates }) => codeCandidates.slice(0, 1))
    .filter(
      ({ code, index, isConventional }) =>
        isConventional || (index === 0 && code.length >= MIN_LEADING_CODE_LENGTH),
    );
  return [
    ...labeledCodes.map((code) => createMention(code, 'label')),
    ...event.moduleField.codeCandidates.map(({ code }) => createMention(code, 'label')),
    ...event.title.codeCandidates.map((candidate) =>
      createMention(candidate.code, getTitlePosition(candidate)),
    ),
    ...noteCandidates.map(({ code }) => createMention(code, 'notes')),
  ].filter((mention) => !isRoom(mention));
}

function countRecurringNames(items: readonly Pick<Mention, 'name' | 'weekIndex'>[]): number {
  return [...groupByKey(items, ({ name }) => name)].filter(
    ([name, group]) => name !== '' && countWeeks(group) >= RECURRING_WEEK_COUNT,
  ).length;
}

/** Returns how `code` starts: "W9" for "ECON2061", "L9" for "B101" and "9-" for "15-213". */
function getShape(code: string): string {
  return code
    .replace(/\p{L}+/gu, (letters) => (letters.length > 1 ? 'W' : 'L'))
    .replace(/\d+/g, '9')
    .slice(0, 2);
}

/** Returns the `mentions` in one position whose tokens behave like module codes in `events`. */
function filterCodeMentions(
  mentions: Mention[],
  position: Position,
  events: readonly ClassifiedEvent[],
  acceptedShapes: ReadonlySet<string>,
): Mention[] {
  const names = events.map((event) => ({ name: getFirstName(event), weekIndex: event.weekIndex }));
  const eventsByName = groupByKey(names, ({ name }) => name);
  const isTrusted = position === 'label' || position === 'titleStart';
  const maxNameCount = isTrusted
    ? Math.max(MAX_NAME_COUNT, countRecurringNames(names) / 2)
    : MAX_NAME_COUNT;
  const tokens = [...groupByKey(mentions, ({ code }) => code).values()].filter(
    (token) => countRecurringNames(token) <= maxNameCount,
  );
  if (isTrusted) return tokens.flat();

  // A code accompanies its name everywhere. A room, a section or a booking number does not.
  const accompaniesName = (token: Mention[]): boolean =>
    [...groupByKey(token, ({ name }) => name)].some(
      ([name, group]) => name === '' || group.length >= 0.8 * (eventsByName.get(name)?.length ?? 0),
    );
  return [...groupByKey(tokens, ([{ code }]) => getShape(code))]
    .filter(([shape, similarTokens]) => {
      if (getShare(similarTokens, accompaniesName) <= 0.5) return false;
      if (getShare(similarTokens, (token) => token.every(hasRoomNumber)) > 0.5) return false;
      if (position === 'title' || acceptedShapes.has(shape)) return true;
      const eventShare =
        new Set(similarTokens.flat().map(({ event }) => event)).size / events.length;
      const isOnlyModule = eventsByName.size === 1;
      return (
        isOnlyModule ||
        (similarTokens.length > 1 &&
          eventShare >=
            (shape === NAME_LIKE_SHAPE ? MIN_NAME_LIKE_SHAPE_SHARE : MIN_UNUSUAL_SHAPE_SHARE))
      );
    })
    .flatMap(([, similarTokens]) => similarTokens.flat());
}

/** Stage 3: chooses each event's module code by how its candidates recur in the whole timetable. */
export function selectCodes(events: readonly ClassifiedEvent[]): CodedEvent[] {
  const getLabeledCodes = memoizeByKey(parseCodeField);
  const getKey = memoizeByKey(toComparisonKey);
  const allMentions = events.flatMap((event) =>
    listMentions(event, getLabeledCodes(event.codeField ?? '')),
  );
  const codesByEvent = new Map<ClassifiedEvent, string>();
  const acceptedKeys = new Set<string>();

  for (const position of POSITIONS) {
    const mentions = allMentions.filter(
      (mention) => mention.position === position && !codesByEvent.has(mention.event),
    );
    if (mentions.length === 0) continue;
    const uncodedEvents = events.filter((event) => !codesByEvent.has(event));
    // Where most titles have a code, the notes of the other events name cohorts and prerequisites.
    const acceptsNewCodes = position !== 'notes' || uncodedEvents.length >= events.length / 4;
    const acceptedShapes = new Set([...new Set(codesByEvent.values())].map(getShape));
    const codeMentions = new Set(
      acceptsNewCodes ? filterCodeMentions(mentions, position, uncodedEvents, acceptedShapes) : [],
    );
    for (const mention of mentions) {
      const key = getKey(mention.code);
      if (codesByEvent.has(mention.event) || !(codeMentions.has(mention) || acceptedKeys.has(key)))
        continue;
      codesByEvent.set(mention.event, mention.code);
      acceptedKeys.add(key);
    }
  }
  return events.map((event) => {
    const code = codesByEvent.get(event) ?? null;
    const usesNameLikeCode = event.title.codeCandidates.some(
      (candidate) => candidate.isNameLike && candidate.code === code,
    );
    return { ...event, code, title: usesNameLikeCode ? event.title : event.uncodedTitle };
  });
}
