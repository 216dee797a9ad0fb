import type { IdentifiedEvent } from './identifyModules';
import { selectCodeTitles } from './selectCodeTitles';
import { type Computation, groupInSteps, mapInSteps } from '../../../computation';
import type { ModuleIdentity } from '../../detectedTimetable';
import { memoizeByKey } from '../../memoizeByKey';
import { countValues } from '../../statistics';
import { splitWords } from '../../vocabulary/Vocabulary';
import type { ParsedText, Segment } from '../text/parseEventText';
import { parsePhrase } from '../text/parsePhrase';

interface CodedGroup {
  module: ModuleIdentity;
  code: string;
  events: IdentifiedEvent[];
}

/** A word in upper case, alone or before a name: "SOFT", or "CSPROG1" in "CSPROG1 Programming". */
const LETTER_CODE_PATTERN = /^[A-Z]{2}[A-Z\d]{0,8}(?=$| .*\p{Ll})/u;
const DIGIT_PATTERN = /\d/g;
/** The share of a module's events in which its code appears. */
const MIN_EVENT_SHARE = 0.8;
const MIN_ABBREVIATION_COUNT = 2;

function findLetterCode({ name }: Segment): string | undefined {
  return LETTER_CODE_PATTERN.exec(name)?.[0];
}

function listEventCodes({ title, noteLines }: IdentifiedEvent): string[] {
  const segments = [title, ...noteLines].flatMap((text) => text.segments);
  return [...new Set(segments.flatMap((segment) => findLetterCode(segment) ?? []))];
}

/** Returns the uncoded modules that have a word in upper case of their own in nearly every event. */
function* listCodedGroups(allEvents: readonly IdentifiedEvent[]): Computation<CodedGroup[]> {
  const eventsByModule = yield* groupInSteps(allEvents, ({ module }) => module);
  const uncodedGroups = [...eventsByModule].flatMap(([module, events]) =>
    module?.code === null ? { module, events } : [],
  );
  const groups = yield* mapInSteps(uncodedGroups, ({ module, events }) => {
    const codes = [...countValues(events.flatMap(listEventCodes))]
      .filter(([, count]) => count >= MIN_EVENT_SHARE * events.length)
      .map(([code]) => code);
    return { module, events, codes };
  });
  const moduleCounts = countValues(groups.flatMap(({ codes }) => codes));
  return groups.flatMap(({ module, events, codes }) => {
    const code = codes.find((candidate) => moduleCounts.get(candidate) === 1);
    return code ? { module, code, events } : [];
  });
}

function removeCode({ code, events }: CodedGroup): IdentifiedEvent[] {
  const removeFromText = memoizeByKey((parsedText: ParsedText) => ({
    ...parsedText,
    segments: parsedText.segments.map((segment) => {
      if (findLetterCode(segment) !== code) return segment;
      const text = segment.text.replace(code, '').trim();
      return { ...segment, ...parsePhrase(text), text };
    }),
  }));
  return events.map((event) => ({
    ...event,
    title: removeFromText(event.title),
    noteLines: event.noteLines.map(removeFromText),
  }));
}

/** True if `letters` occur in `text` in order, and the first of them starts a word. */
function hasLetterSequence(text: string, letters: string): boolean {
  let index = ` ${text}`.indexOf(` ${letters.charAt(0)}`);
  for (const letter of letters.slice(1)) {
    if (index === -1) return false;
    index = text.indexOf(letter, index + 1);
  }
  return index !== -1;
}

/** The first two thirds of `code` may name a department, as in "INFOGR" for "Graphics". */
function isAbbreviation(code: string, title: string): boolean {
  const letters = code.toLowerCase().replace(DIGIT_PATTERN, '');
  const text = splitWords(title).join(' ');
  const minLength = Math.max(2, Math.ceil(letters.length / 3));
  for (let length = minLength; length <= letters.length; length += 1) {
    if (hasLetterSequence(text, letters.slice(-length))) return true;
  }
  return false;
}

/**
 * Stage 6: finds the codes that have no digits to mark them. A surname or a name in upper case has
 * the same shape, so most of them must abbreviate their titles. Match keys stay those of the names.
 */
export function* assignLetterCodes(events: IdentifiedEvent[]): Computation<IdentifiedEvent[]> {
  const groups = yield* listCodedGroups(events);
  if (groups.length < MIN_ABBREVIATION_COUNT) return events;
  const titles = yield* selectCodeTitles(
    new Map(
      yield* mapInSteps(groups, (group) => [group.module.matchKey, removeCode(group)] as const),
    ),
  );
  const codedModules = groups.flatMap(({ module: { matchKey }, code }) => {
    const title = titles.get(matchKey);
    return title ? { matchKey, code, title } : [];
  });
  const abbreviationCount = codedModules.filter(({ code, title }) =>
    isAbbreviation(code, title),
  ).length;
  if (abbreviationCount < MIN_ABBREVIATION_COUNT || abbreviationCount <= codedModules.length / 2)
    return events;

  const modulesByKey = new Map(codedModules.map((module) => [module.matchKey, module]));
  return yield* mapInSteps(events, (event) => {
    const module = event.module && modulesByKey.get(event.module.matchKey);
    return module ? { ...event, module } : event;
  });
}
