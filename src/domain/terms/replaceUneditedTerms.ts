import { findClosestTerm, findOverlappingTerm, type Term } from './term';

/**
 * Applies the terms derived under another calendar system to those that the student has not edited,
 * unless the result would overlap another term.
 */
export function replaceUneditedTerms(
  terms: readonly Term[],
  derivedTerms: readonly Term[],
): Term[] {
  const updatedTerms = [...terms];
  terms.forEach((term, index) => {
    const derivedTerm = findClosestTerm(derivedTerms, term);
    if (!derivedTerm || term.editScope !== 'none') return;
    const otherTerms = updatedTerms.filter((other) => other !== term);
    if (findOverlappingTerm(otherTerms, derivedTerm)) return;
    updatedTerms[index] = { ...derivedTerm, id: term.id };
  });
  return updatedTerms;
}
