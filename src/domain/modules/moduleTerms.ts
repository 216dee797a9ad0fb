import type { ModuleClass } from './moduleClass';
import { filterTermClasses, type Term } from '../terms/term';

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
    const moduleIds = filterTermClasses(classes, term).map(({ moduleId }) => moduleId);
    return [...new Set(moduleIds)].map((moduleId) => ({ moduleId, termId: term.id }));
  });
}

function includesPair(pairs: readonly ModuleTerm[], moduleId: string, termId: string): boolean {
  return pairs.some((pair) => pair.moduleId === moduleId && pair.termId === termId);
}

export function subtractModuleTerms(
  pairs: readonly ModuleTerm[],
  excludedPairs: readonly ModuleTerm[],
): ModuleTerm[] {
  return pairs.filter((pair) => !includesPair(excludedPairs, pair.moduleId, pair.termId));
}

/** Omits each class that falls in a term in which its module is not taught. */
export function filterTaughtClasses<Item extends Pick<ModuleClass, 'moduleId' | 'startsAt'>>(
  classes: readonly Item[],
  terms: readonly Term[],
  moduleTerms: readonly ModuleTerm[],
): Item[] {
  const hiddenClasses = new Set(
    terms.flatMap((term) =>
      filterTermClasses(classes, term).filter(
        ({ moduleId }) => !includesPair(moduleTerms, moduleId, term.id),
      ),
    ),
  );
  return classes.filter((item) => !hiddenClasses.has(item));
}
