import { getCalendarCatalog, getCalendarSystem, getRegionName } from './calendarCatalog';
import type { CalendarSystem, University } from './calendarSystem';
import { splitNameWords } from './splitNameWords';

/** Returns the universities with a word that starts with each word of `query`, local ones first. */
export function searchUniversities(query: string, regionCode: string | null): University[] {
  const queryWords = splitNameWords(query);
  const matches = getCalendarCatalog().universities.filter(
    ({ name, aliases, domains, systemId }) => {
      const regionName = getRegionName(getCalendarSystem(systemId));
      const words = splitNameWords([name, ...aliases, ...domains, regionName].join(' '));
      return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
    },
  );
  const isLocal = ({ systemId }: University): boolean =>
    getCalendarSystem(systemId).regionCode === regionCode;
  return matches.sort(
    (first, second) =>
      Number(isLocal(second)) - Number(isLocal(first)) || (first.name < second.name ? -1 : 1),
  );
}

/** Returns every system: those of `regionCode`, then the general ones, then the rest. */
export function listSystemsByRegion(regionCode: string | null): CalendarSystem[] {
  const { systems } = getCalendarCatalog();
  return [
    ...new Set([
      ...systems.filter((system) => system.regionCode === regionCode),
      ...systems.filter((system) => system.regionCode === null),
      ...systems,
    ]),
  ];
}
