import { groupByKey } from '../../collections';
import type { ModuleIdentity } from '../detectedTimetable';
import { memoizeByKey } from '../memoizeByKey';
import { findMode } from '../statistics';
import type { CodedEvent } from './selectCodes';
import { selectCodeTitles } from './selectCodeTitles';
import { selectUncodedNames } from './selectUncodedNames';
import { toComparisonKey } from '../text/toComparisonKey';
import { splitWords } from '../vocabulary/Vocabulary';

export interface IdentifiedEvent extends CodedEvent {
  module: ModuleIdentity | null;
  /** `false` if the event lacks the part in which this timetable names its modules. */
  fitsLayout: boolean;
}

const MAX_TITLE_WORD_COUNT = 10;
const MAX_SEARCHED_WORD_COUNT = 30;

function identifyCodedModules(events: readonly CodedEvent[]): Map<CodedEvent, ModuleIdentity> {
  const getMatchKey = memoizeByKey((code: string | null) => `code:${toComparisonKey(code ?? '')}`);
  const eventsByKey = groupByKey(events, ({ code }) => getMatchKey(code));
  const titles = selectCodeTitles(eventsByKey);
  const modulesByEvent = new Map<CodedEvent, ModuleIdentity>();
  for (const [matchKey, group] of eventsByKey) {
    const code = findMode(group.map((event) => event.code))?.value ?? '';
    const module = { matchKey, code, title: titles.get(matchKey) ?? code };
    for (const event of group) modulesByEvent.set(event, module);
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

/** Stage 4: gives each event its module, by code where it has one and otherwise by name. */
export function identifyModules(events: readonly CodedEvent[]): IdentifiedEvent[] {
  const getKey = memoizeByKey(toComparisonKey);
  const codedModules = identifyCodedModules(events.filter(({ code }) => code !== null));
  const uncodedNames = selectUncodedNames(events.filter(({ code }) => code === null));
  const createModule = (title: string): ModuleIdentity => ({
    matchKey: `title:${getKey(title)}`,
    code: null,
    title,
  });

  const modulesByTitle = new Map(
    [...codedModules.values()].map((module) => [getKey(module.title), module]),
  );
  for (const [{ kind }, { name }] of uncodedNames) {
    if (kind === 'class' && !modulesByTitle.has(getKey(name)))
      modulesByTitle.set(getKey(name), createModule(name));
  }

  function findUncodedModule(event: CodedEvent): ModuleIdentity | null {
    const name = uncodedNames.get(event)?.name;
    if (name === undefined) return null;
    const module =
      modulesByTitle.get(getKey(name)) ?? findMentionedModule(event.source.title, modulesByTitle);
    // The name in a deadline is that of the coursework.
    return module ?? (event.kind === 'deadline' ? null : createModule(name));
  }

  return events.map((event) => ({
    ...event,
    module: codedModules.get(event) ?? findUncodedModule(event),
    fitsLayout: uncodedNames.get(event)?.fitsLayout ?? true,
  }));
}
