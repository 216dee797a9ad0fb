import { createDraftModules, type DraftModule, listDraftClasses } from './draftModule';
import type { Selectable, TimetableOffer } from './timetableOffer';
import type { CalendarDate } from '../calendar/calendarDate';
import type { Module } from '../modules/module';
import { type ModuleClass, toTermClasses } from '../modules/moduleClass';
import type { ModuleTermOffer } from '../modules/moduleTermOffers';
import { deriveModuleTerms, type ModuleTerm, subtractModuleTerms } from '../modules/moduleTerms';
import { compareTerms, isChangeDeclined, type StoredCalendar } from '../terms/compareTerms';
import { deriveTerms } from '../terms/deriveTerms';
import { findClosestTerm, findOverlappingTerm, getTermEndDate, type Term } from '../terms/term';
import type { DetectedModule } from '../timetable/detectedTimetable';

interface OfferInput extends StoredCalendar {
  today: CalendarDate;
  detectedModules: readonly DetectedModule[];
  /** Null for a declined or purged module. */
  moduleIdsByMatchKey: ReadonlyMap<string, string | null>;
  modules: readonly Module[];
  /** Those after `getReviewStartDate`. */
  classes: readonly ModuleClass[];
  moduleTerms: readonly ModuleTerm[];
  moduleTermOffers: readonly (ModuleTermOffer & { isDeclined: boolean })[];
  dismissedTerms: readonly Term[];
}

/** A term is final once the next has started. Returns the last day of the latest such term. */
export function getReviewStartDate(
  terms: readonly Term[],
  today: CalendarDate,
): CalendarDate | undefined {
  const finalTerm = terms.filter(({ startDate }) => startDate <= today).at(-2);
  return finalTerm && getTermEndDate(finalTerm);
}

function listDeclinedModules(input: OfferInput, sinceDate: CalendarDate): DraftModule[] {
  const detectedModules = input.detectedModules.filter(
    ({ matchKey }) => input.moduleIdsByMatchKey.get(matchKey) === null,
  );
  return createDraftModules(detectedModules, sinceDate, {
    modules: input.modules,
    matchKeys: new Set(),
  }).map((module) => ({ ...module, isSelected: false }));
}

/** Returns the dismissed terms whose weeks are free, on the dates that the timetable now gives. */
function listDeclinedTerms(input: OfferInput, derivedTerms: readonly Term[]): Selectable<Term>[] {
  return input.dismissedTerms
    .map((term) => {
      const derivedTerm = term.editScope === 'none' && findClosestTerm(derivedTerms, term);
      return { ...(derivedTerm || term), id: term.id, isSelected: false };
    })
    .filter((term) => !findOverlappingTerm(input.terms, term));
}

function toSelectableOffer(
  { moduleId, termId }: ModuleTerm,
  kind: ModuleTermOffer['kind'],
  isSelected: boolean,
): Selectable<ModuleTermOffer> {
  return { id: `${termId}:${moduleId}`, moduleId, termId, kind, isSelected };
}

/** No timetable says whether a module added by hand continues, so each new term offers it. */
function listContinuingModules(
  input: OfferInput,
  newTerms: readonly Term[],
): Selectable<ModuleTermOffer>[] {
  const linkedIds = new Set(input.moduleIdsByMatchKey.values());
  return newTerms.flatMap((term) => {
    const previousTerm = input.terms.findLast(({ startDate }) => startDate < term.startDate);
    return input.moduleTerms
      .filter(({ moduleId, termId }) => termId === previousTerm?.id && !linkedIds.has(moduleId))
      .map(({ moduleId }) => toSelectableOffer({ moduleId, termId: term.id }, 'add', true));
  });
}

/** A module with classes in a term that lacks it, and no open offer, is one that the student took out. */
function listStoredTermOffers(input: OfferInput): Selectable<ModuleTermOffer>[] {
  function findOffer(
    { moduleId, termId }: ModuleTerm,
    kind: ModuleTermOffer['kind'],
  ): { isDeclined: boolean } | undefined {
    return input.moduleTermOffers.find(
      (offer) => offer.moduleId === moduleId && offer.termId === termId && offer.kind === kind,
    );
  }
  const classPairs = deriveModuleTerms(input.classes, input.terms);
  const declinedPairs = input.moduleTermOffers.filter(
    ({ kind, isDeclined }) => kind === 'add' && isDeclined,
  );
  const additions = subtractModuleTerms(
    [...classPairs, ...subtractModuleTerms(declinedPairs, classPairs)],
    input.moduleTerms,
  ).map((pair) => toSelectableOffer(pair, 'add', findOffer(pair, 'add')?.isDeclined === false));
  const removals = input.moduleTerms.flatMap((pair) => {
    const offer = findOffer(pair, 'remove');
    return offer ? toSelectableOffer(pair, 'remove', !offer.isDeclined) : [];
  });
  return [...additions, ...removals].filter(({ termId }) =>
    input.terms.some(({ id }) => id === termId),
  );
}

export function createTimetableOffer(input: OfferInput): TimetableOffer {
  const { terms, profile, today } = input;
  const firstDate = terms[0] && terms[0].startDate < today ? terms[0].startDate : today;
  const modules = createDraftModules(input.detectedModules, firstDate, {
    modules: input.modules,
    matchKeys: new Set(input.moduleIdsByMatchKey.keys()),
  });
  const declinedModules = listDeclinedModules(input, firstDate);

  const reviewStartDate = getReviewStartDate(terms, today) ?? firstDate;
  const isReviewed = (term: Term): boolean => getTermEndDate(term) > reviewStartDate;
  const derivedTerms = deriveTerms(
    [
      ...toTermClasses(input.classes, input.modules),
      ...listDraftClasses([...modules, ...declinedModules]),
    ],
    profile,
  ).filter(isReviewed);
  const newTerms = derivedTerms.filter(
    (term) => !findOverlappingTerm([...terms, ...input.dismissedTerms], term),
  );
  const termChanges = compareTerms(terms, derivedTerms, today)
    .filter(({ termId }) => terms.some((term) => term.id === termId && isReviewed(term)))
    .map((change) => ({
      ...change,
      id: change.key,
      isSelected: !isChangeDeclined(input, change),
    }));
  const moduleTerms = [
    ...listStoredTermOffers(input),
    ...listContinuingModules(input, newTerms),
  ].filter(({ moduleId }) => input.modules.some(({ id }) => id === moduleId));

  return {
    terms: newTerms.map((term) => ({ ...term, isSelected: true })),
    termChanges: termChanges.filter(({ isSelected }) => isSelected),
    modules,
    moduleTerms: moduleTerms.filter(({ isSelected }) => isSelected),
    declined: {
      terms: listDeclinedTerms(input, derivedTerms),
      termChanges: termChanges.filter(({ isSelected }) => !isSelected),
      modules: declinedModules,
      moduleTerms: moduleTerms.filter(({ isSelected }) => !isSelected),
    },
  };
}
