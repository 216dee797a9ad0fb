import type { ClassifiedEvent } from './classifyEvents';
import {
  CODE_POSITIONS,
  type CodeMention,
  type CodePosition,
  listCodeMentions,
  parseCodeField,
  removeNameSuffixes,
} from './listCodeMentions';
import { groupByKey } from '../../../collections';
import {
  type Computation,
  filterInSteps,
  flatMapInSteps,
  forEachInSteps,
  groupInSteps,
  mapInSteps,
} from '../../../computation';
import { memoizeByKey } from '../../memoizeByKey';
import { countWeeks, getSeriesWeekCount, getShare, RECURRING_WEEK_COUNT } from '../../statistics';
import { toComparisonKey } from '../text/toComparisonKey';

export interface CodedEvent extends ClassifiedEvent {
  code: string | null;
}

/** All mentions of one candidate in one position. */
type Token = [CodeMention, ...CodeMention[]];
/** Returns a name that may be the module's, or an empty string. */
type NameSelector = (event: ClassifiedEvent) => string;

interface Evidence {
  position: CodePosition;
  /** The events that have no code from a more trusted position. */
  events: readonly ClassifiedEvent[];
  acceptedShapes: ReadonlySet<string>;
}

/** A module may be listed under two names. A token with more is a cohort or a room. */
const MAX_NAME_COUNT = 2;
const MAX_COHORT_COUNT = 3;
/** The share of a name's events in which its code appears. */
const MIN_NAME_COVERAGE = 0.8;
/** The share of events that tokens of an unusual shape, or of a name-like one, must account for. */
const MIN_UNUSUAL_SHAPE_SHARE = 0.3;
const MIN_NAME_LIKE_SHAPE_SHARE = 0.7;
/** "CS 61A", which reads like the name "FISICA 2" */
const NAME_LIKE_CODE_PATTERN = / [A-Z]?\d\d?[A-Z]*$/;
const LETTERS_PATTERN = /\p{L}+/gu;
const DIGITS_PATTERN = /\d+/g;
const ROOM_NUMBER_PATTERN = /\d{3,}/g;

export const getFirstName: NameSelector = ({ moduleField, title }) =>
  [...moduleField.segments, ...title.segments]
    .find(({ stem, isBracketed }) => stem && !isBracketed)
    ?.stem.toLowerCase() ?? '';

/** The first name may be a campus or an unknown class type, as in "Colloque: AB1234 Algebra". */
const getNameAfterCode: NameSelector = (event) =>
  event.title.segments
    .find(({ stem, separator }) => stem && separator === null)
    ?.stem.toLowerCase() ?? getFirstName(event);

function listTokenEvents(token: Token): ClassifiedEvent[] {
  return token.map(({ event }) => event);
}

/** Returns how `code` starts: "W9" for "ECON2061", "L9" for "B101" and "9-" for "15-213". */
function getShape(code: string): string {
  return code
    .replace(LETTERS_PATTERN, (letters) => (letters.length > 1 ? 'W' : 'L'))
    .replace(DIGITS_PATTERN, '9')
    .slice(0, 2);
}

/** True for "MED204" at "Medical School, room 204". */
function hasRoomNumber({ event, code }: CodeMention): boolean {
  const roomNumbers: string[] = event.location?.match(ROOM_NUMBER_PATTERN) ?? [];
  return code.match(ROOM_NUMBER_PATTERN)?.some((number) => roomNumbers.includes(number)) ?? false;
}

function isLabeledOrSoleConventionalCode({ event, position }: CodeMention): boolean {
  const [first, second] = event.title.codeCandidates;
  return position === 'label' || (first?.isConventional === true && !second);
}

function countRecurringNames(
  eventsByName: ReadonlyMap<string, ClassifiedEvent[]>,
  minWeekCount: number,
): number {
  return [...eventsByName].filter(
    ([name, events]) => name !== '' && countWeeks(events) >= minWeekCount,
  ).length;
}

/** An unusual shape is a code only if the timetable uses it throughout. */
function isShapeEstablished(
  shape: string,
  tokens: Token[],
  { position, events, acceptedShapes }: Evidence,
): boolean {
  if (position === 'title' || acceptedShapes.has(shape)) return true;
  const eventShare = new Set(tokens.flatMap(listTokenEvents)).size / events.length;
  if (tokens.length === 1) return eventShare === 1;
  const isNameLike = tokens.every(([{ code }]) => NAME_LIKE_CODE_PATTERN.test(code));
  return eventShare >= (isNameLike ? MIN_NAME_LIKE_SHAPE_SHARE : MIN_UNUSUAL_SHAPE_SHARE);
}

/** Returns the tokens that behave like module codes if `getName` gives the module's name. */
function* filterCodeTokens(
  allTokens: Token[],
  evidence: Evidence,
  getName: NameSelector,
): Computation<Token[]> {
  const { position, events } = evidence;
  const isTrusted = position === 'label' || position === 'titleStart';
  // A timetable has few cohorts, so many trusted tokens are codes whatever text follows them.
  if (isTrusted && allTokens.length > MAX_COHORT_COUNT) return allTokens;

  const eventsByName = yield* groupInSteps(events, getName);
  const getTokenNames = memoizeByKey((token: Token) => groupByKey(listTokenEvents(token), getName));
  const seriesWeekCount = getSeriesWeekCount(countWeeks(events));
  const nameCount = countRecurringNames(eventsByName, seriesWeekCount);
  const maxNameCount = Math.max(MAX_NAME_COUNT, isTrusted ? nameCount / 2 : 0);
  const tokens = yield* filterInSteps(allTokens, (token) => {
    // In a short feed, the names beside an ordinary code are more often topics than modules.
    const minWeekCount = isLabeledOrSoleConventionalCode(token[0])
      ? RECURRING_WEEK_COUNT
      : seriesWeekCount;
    return countRecurringNames(getTokenNames(token), minWeekCount) <= maxNameCount;
  });
  if (isTrusted) return tokens;

  // A code occurs in nearly every event with its name. A room, a section or a booking number does not.
  const occursWithNameConsistently = (token: Token): boolean =>
    [...getTokenNames(token)].some(
      ([name, { length }]) =>
        name === '' || length >= MIN_NAME_COVERAGE * (eventsByName.get(name)?.length ?? 0),
    );
  const hasOtherRoom = (token: Token): boolean =>
    position === 'title' && token.some(({ event }) => event.location !== null);
  const codeLikeTokens = new Set(
    yield* filterInSteps(
      tokens,
      (token) =>
        !token.every(hasRoomNumber) && (occursWithNameConsistently(token) || hasOtherRoom(token)),
    ),
  );
  const isCodeLike = (token: Token): boolean => codeLikeTokens.has(token);

  const shapedTokens = [...groupByKey(tokens, ([{ code }]) => getShape(code))].flatMap(
    ([shape, group]) =>
      getShare(group, isCodeLike) > 0.5 && isShapeEstablished(shape, group, evidence) ? group : [],
  );

  // Where most events have a code in this position, the series that remain may have another shape.
  const codedEvents = new Set(yield* flatMapInSteps(shapedTokens, listTokenEvents));
  if (codedEvents.size <= events.length / 2) return shapedTokens;
  const isRemainingSeries = (token: Token): boolean =>
    !token.some(({ event }) => codedEvents.has(event)) &&
    countWeeks(listTokenEvents(token)) >= seriesWeekCount;
  return [...shapedTokens, ...tokens.filter(isRemainingSeries).filter(isCodeLike)];
}

/** Returns the candidates among `mentions` that are module codes. */
function* findModuleCodes(mentions: CodeMention[], evidence: Evidence): Computation<Set<string>> {
  const tokensByCode = yield* groupInSteps(mentions, ({ code }) => code);
  const tokens = [...tokensByCode.values()];
  const byFirstName = yield* filterCodeTokens(tokens, evidence, getFirstName);
  if (byFirstName.length === tokens.length) return new Set(tokensByCode.keys());
  const byNameAfterCode = yield* filterCodeTokens(tokens, evidence, getNameAfterCode);
  const prefersNameAfterCode = byNameAfterCode.length > Math.max(byFirstName.length, 1);
  return new Set((prefersNameAfterCode ? byNameAfterCode : byFirstName).map(([{ code }]) => code));
}

/** Stage 4: chooses each event's module code by how its candidates recur in the whole timetable. */
export function* selectCodes(events: readonly ClassifiedEvent[]): Computation<CodedEvent[]> {
  const getLabeledCodes = memoizeByKey(parseCodeField);
  const getKey = memoizeByKey(toComparisonKey);
  const mentionsByEvent = yield* mapInSteps(events, (event) =>
    listCodeMentions(event, getLabeledCodes(event.codeField ?? '')),
  );
  const allMentions = yield* removeNameSuffixes(mentionsByEvent);
  const codesByEvent = new Map<ClassifiedEvent, string>();
  const acceptedKeys = new Set<string>();

  for (const position of CODE_POSITIONS) {
    const mentions = yield* filterInSteps(
      allMentions,
      (mention) => mention.position === position && !codesByEvent.has(mention.event),
    );
    if (mentions.length === 0) continue;
    const evidence = {
      position,
      events: yield* filterInSteps(events, (event) => !codesByEvent.has(event)),
      acceptedShapes: new Set([...new Set(codesByEvent.values())].map(getShape)),
    };
    // Where most titles have a code, the notes of the other events name cohorts and prerequisites.
    const acceptsNewCodes = position !== 'notes' || evidence.events.length >= events.length / 4;
    const codes = yield* findModuleCodes(acceptsNewCodes ? mentions : [], evidence);
    yield* forEachInSteps(mentions, ({ event, code }) => {
      const isCode = codes.has(code) || acceptedKeys.has(getKey(code));
      if (!isCode || codesByEvent.has(event)) return;
      codesByEvent.set(event, code);
      acceptedKeys.add(getKey(code));
    });
  }

  return yield* mapInSteps(events, (event) => {
    const code = codesByEvent.get(event) ?? null;
    const usesNameLikeCode = event.title.codeCandidates.some(
      (candidate) => candidate.isNameLike && candidate.code === code,
    );
    return { code, ...event, title: usesNameLikeCode ? event.title : event.uncodedTitle };
  });
}
