import type { TermSection } from './termSections';
import { groupByKey } from '../collections';
import type { Module } from '../modules/module';
import type { ModuleTerm } from '../modules/moduleTerms';

export interface ListedModule extends Module {
  /** The term that the module is listed under, or null if it is taught in none. */
  termName: string | null;
}

/**
 * Orders `modules` by term: the current term, later terms, earlier terms from the latest, then no
 * term. A module is listed under the first of its terms. The order within a term is unchanged.
 */
export function sortModulesByTerm(
  modules: readonly Module[],
  moduleTerms: readonly ModuleTerm[],
  terms: readonly Pick<TermSection, 'termId' | 'termName'>[],
  currentTermId: string | undefined,
): ListedModule[] {
  const currentIndex = Math.max(
    0,
    terms.findIndex(({ termId }) => termId === currentTermId),
  );
  const sortedTerms = [...terms.slice(currentIndex), ...terms.slice(0, currentIndex).reverse()];
  const pairsByModuleId = groupByKey(moduleTerms, ({ moduleId }) => moduleId);
  const modulesByTerm = groupByKey(modules, ({ id }) =>
    sortedTerms.find((term) =>
      pairsByModuleId.get(id)?.some(({ termId }) => termId === term.termId),
    ),
  );

  return [...sortedTerms, undefined].flatMap((term) =>
    (modulesByTerm.get(term) ?? []).map((module) => ({
      ...module,
      termName: term?.termName ?? null,
    })),
  );
}

/** Splits `modules` under one heading for each term. */
export function groupModulesByTerm(
  modules: readonly ListedModule[],
): [heading: string, modules: ListedModule[]][] {
  return [...groupByKey(modules, ({ termName }) => termName ?? 'No term')];
}
