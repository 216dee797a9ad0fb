import { type CodedEvent, getFirstName } from './selectCodes';
import { selectCodeTitles } from './selectCodeTitles';
import { selectUncodedNames } from './selectUncodedNames';
import { groupByKey } from '../../../collections';
import {
  type Computation,
  filterInSteps,
  forEachInSteps,
  groupInSteps,
  mapInSteps,
} from '../../../computation';
import type { ModuleIdentity } from '../../detectedTimetable';
import { memoizeByKey } from '../../memoizeByKey';
import { findMode } from '../../statistics';
import { splitWords } from '../../vocabulary/Vocabulary';
import { getTitleMatchKey, toComparisonKey } from '../text/toComparisonKey';

export interface IdentifiedEvent extends CodedEvent {
  module: ModuleIdentity | null;
  /** `false` if the event lacks the part in which this timetable names its modules. */
  fitsLayout: boolean;
}

const MAX_TITLE_WORD_COUNT = 10;
const MAX_SEARCHED_WORD_COUNT = 30;
/** Splits "AB105" into its subject and its number. */
const CODE_PARTS_PATTERN = /^(\D*)(.*)$/;

/** Maps a code that joins two cross-listed subjects, "ABCD105", to the "AB105" of the same name. */
function* findJointCodes(
  events: readonly CodedEvent[],
): Computation<Map<string | null, string | null>> {
  const eventsByCode = yield* groupInSteps(events, ({ code }) => code);
  const codes = [...eventsByCode].map(([code, [event]]) => {
    const [, subject = '', number = ''] = CODE_PARTS_PATTERN.exec(code ?? '') ?? [];
    return { code, subject, number, name: getFirstName(event) };
  });
  const jointCodes = new Map<string | null, string | null>();
  const namedCodes = codes.filter(({ subject, name }) => subject && name && !subject.includes(' '));
  for (const group of groupByKey(namedCodes, ({ number, name }) => `${number}\n${name}`).values()) {
    const [shortest, ...others] = group.sort(
      (left, right) => left.subject.length - right.subject.length,
    );
    for (const { code, subject } of others) {
      const addedLength = subject.length - shortest.subject.length;
      if (subject.startsWith(shortest.subject) && addedLength > 1)
        jointCodes.set(code, shortest.code);
    }
  }
  return jointCodes;
}

/** A module that an earlier sync knew only by its title keeps that key when it gains a code. */
function selectMatchKey(
  codeKey: string,
  title: string,
  knownMatchKeys: ReadonlySet<string>,
): string {
  if (knownMatchKeys.size === 0 || knownMatchKeys.has(codeKey)) return codeKey;
  const titleKey = getTitleMatchKey(title);
  return knownMatchKeys.has(titleKey) ? titleKey : codeKey;
}

function* identifyCodedModules(
  events: readonly CodedEvent[],
  knownMatchKeys: ReadonlySet<string>,
): Computation<Map<CodedEvent, ModuleIdentity>> {
  const getMatchKey = memoizeByKey((code: string | null) => `code:${toComparisonKey(code ?? '')}`);
  const jointCodes = yield* findJointCodes(events);
  const getCode = ({ code }: CodedEvent): string | null => jointCodes.get(code) ?? code;
  const eventsByKey = yield* groupInSteps(events, (event) => getMatchKey(getCode(event)));
  const titles = yield* selectCodeTitles(eventsByKey);
  const modulesByEvent = new Map<CodedEvent, ModuleIdentity>();
  for (const [codeKey, group] of eventsByKey) {
    const code = findMode(group.map(getCode))?.value ?? '';
    const title = titles.get(codeKey) ?? code;
    const module = { matchKey: selectMatchKey(codeKey, title, knownMatchKeys), code, title };
    for (const event of group) modulesByEvent.set(event, module);
    yield;
  }
  return modulesByEvent;
}

/** Returns the module with the longest title that occurs in `text` as whole words. */
function findMentionedModule(
  text: string,
  modulesByTitle: ReadonlyMap<string, ModuleIdentity>,
): ModuleIdentity | undefined {
  const words = splitWords(text).slice(0, MAX_SEARCHED_WORD_COUNT);
  for (
    let wordCount = Math.min(words.length, MAX_TITLE_WORD_COUNT);
    wordCount > 0;
    wordCount -= 1
  ) {
    for (let index = 0; index + wordCount <= words.length; index += 1) {
      const module = modulesByTitle.get(words.slice(index, index + wordCount).join(''));
      if (module) return module;
    }
  }
  return undefined;
}

/** Stage 5: gives each event its module, by code where it has one and otherwise by name. */
export function* identifyModules(
  events: readonly CodedEvent[],
  knownMatchKeys: ReadonlySet<string> = new Set(),
): Computation<IdentifiedEvent[]> {
  const getKey = memoizeByKey(toComparisonKey);
  const getMatchKey = memoizeByKey(getTitleMatchKey);
  const isKnownName = (name: string): boolean =>
    knownMatchKeys.size > 0 && knownMatchKeys.has(getMatchKey(name));
  // In a short feed, a name such as "POM 3" can be misread as a code.
  const hasCode = ({ code }: CodedEvent): boolean => code !== null && !isKnownName(code);
  const codedEvents = yield* filterInSteps(events, hasCode);
  const uncodedEvents = yield* filterInSteps(events, (event) => !hasCode(event));
  const codedModules = yield* identifyCodedModules(codedEvents, knownMatchKeys);
  const uncodedNames = yield* selectUncodedNames(uncodedEvents, isKnownName);
  const createModule = (title: string): ModuleIdentity => ({
    matchKey: getMatchKey(title),
    code: null,
    title,
  });

  const modulesByTitle = new Map(
    [...new Set(codedModules.values())].map((module) => [getKey(module.title), module]),
  );
  yield* forEachInSteps([...uncodedNames.values()], ({ event, name }) => {
    if (event.kind === 'class' && !modulesByTitle.has(getKey(name)))
      modulesByTitle.set(getKey(name), createModule(name));
  });

  function findUncodedModule(event: CodedEvent): ModuleIdentity | null {
    const name = uncodedNames.get(event)?.name;
    if (name === undefined) return null;
    const module =
      modulesByTitle.get(getKey(name)) ?? findMentionedModule(event.source.title, modulesByTitle);
    // The name in a deadline is that of the coursework.
    return module ?? (event.kind === 'deadline' ? null : createModule(name));
  }

  return yield* mapInSteps(events, (event) => ({
    module: codedModules.get(event) ?? findUncodedModule(event),
    fitsLayout: uncodedNames.get(event)?.fitsLayout ?? true,
    ...event,
  }));
}
