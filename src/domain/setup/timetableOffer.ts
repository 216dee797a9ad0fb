import type { DraftModule } from './draftModule';
import type { ModuleTermOffer } from '../modules/moduleTermOffers';
import { filterTermClasses, type Term } from '../terms/term';
import type { TermChange } from '../terms/termChanges';

/** `id` is unique within a `TimetableChanges`. */
export type Selectable<Item> = Item & { id: string; isSelected: boolean };

export interface TimetableChanges {
  terms: Selectable<Term>[];
  termChanges: Selectable<TermChange>[];
  modules: DraftModule[];
  /** A `termId` names a stored term or one of `terms`. */
  moduleTerms: Selectable<ModuleTermOffer>[];
}

/** The differences between the timetable and the student's weeks that need confirmation. */
export interface TimetableOffer extends TimetableChanges {
  /** Those that the student has declined. None is selected. */
  declined: TimetableChanges;
  /** Set by an import that added to `modules`, even if it suggests none of them. */
  hasNewModules?: boolean;
}

export const NO_CHANGES: TimetableChanges = {
  terms: [],
  termChanges: [],
  modules: [],
  moduleTerms: [],
};

export type ReviewList = 'pending' | 'declined';

/** The groups of events that were not suggested as modules are listed with the declined changes. */
export function getReviewChanges(offer: TimetableOffer | null, list: ReviewList): TimetableChanges {
  if (!offer) return NO_CHANGES;
  const { declined, modules } = offer;
  if (list === 'pending')
    return { ...offer, modules: modules.filter(({ isSuggested }) => isSuggested) };
  const otherModules = modules.filter(({ isSuggested }) => !isSuggested);
  return { ...declined, modules: [...declined.modules, ...otherModules] };
}

export function listChanges(changes: TimetableChanges): Selectable<unknown>[] {
  return [...changes.terms, ...changes.termChanges, ...changes.modules, ...changes.moduleTerms];
}

/** Low-confidence groups of events start unselected, so a new personal event is not a change. */
export function countSelectedChanges(changes: TimetableChanges): number {
  return listChanges(changes).filter(({ isSelected }) => isSelected).length;
}

/** Returns the ids of the modules and module changes that belong only to the new term `termId`. */
export function listDependentIds(changes: TimetableChanges, termId: string): string[] {
  const term = changes.terms.find(({ id }) => id === termId);
  if (!term) return [];
  return [
    ...changes.modules.filter(
      ({ classes }) => filterTermClasses(classes, term).length === classes.length,
    ),
    ...changes.moduleTerms.filter((offer) => offer.termId === termId),
  ].map(({ id }) => id);
}

/** Returns `changes` with `isSelected` overridden by id. */
export function applySelection(
  changes: TimetableChanges,
  selectionById: Readonly<Record<string, boolean>>,
): TimetableChanges {
  function selectItem<Item>(item: Selectable<Item>): Selectable<Item> {
    return { ...item, isSelected: selectionById[item.id] ?? item.isSelected };
  }
  return {
    terms: changes.terms.map(selectItem),
    termChanges: changes.termChanges.map(selectItem),
    modules: changes.modules.map(selectItem),
    moduleTerms: changes.moduleTerms.map(selectItem),
  };
}
