import type { ModuleClass } from './moduleClass';
import { parseCalendarDate } from '../calendar/calendarDate';
import { addCalendarWeeks } from '../calendar/weekGrid';
import type { Term } from '../terms/term';

export interface ModuleTerm {
  moduleId: string;
  termId: string;
}

/** Pairs each module with the terms in which it has classes. */
export function deriveModuleTerms(
  classes: readonly Pick<ModuleClass, 'moduleId' | 'startsAt'>[],
  terms: readonly Term[],
): ModuleTerm[] {
  return terms.flatMap((term) => {
    const start = parseCalendarDate(term.startDate);
    const end = parseCalendarDate(addCalendarWeeks(term.startDate, term.weekCount));
    const moduleIds = classes
      .filter(({ startsAt }) => start <= startsAt && startsAt < end)
      .map(({ moduleId }) => moduleId);
    return [...new Set(moduleIds)].map((moduleId) => ({ moduleId, termId: term.id }));
  });
}

export function subtractModuleTerms(
  pairs: readonly ModuleTerm[],
  excludedPairs: readonly ModuleTerm[],
): ModuleTerm[] {
  return pairs.filter(
    (pair) =>
      !excludedPairs.some(
        ({ moduleId, termId }) => moduleId === pair.moduleId && termId === pair.termId,
      ),
  );
}
