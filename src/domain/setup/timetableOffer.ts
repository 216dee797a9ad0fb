import { createDraftModules, type DraftModule, listDraftClasses } from './draftModule';
import type { SourceTimetable } from './sourceTimetable';
import type { CalendarDate } from '../calendar/calendarDate';
import type { Module } from '../modules/module';
import type { CalendarProfile } from '../terms/calendarProfile';
import { deriveTerms } from '../terms/deriveTerms';
import type { TermClass } from '../terms/observeTermDates';
import { findOverlappingTerm, getTermEndDate, type Term } from '../terms/term';

/** The new modules and terms of a snapshot, which need the student's confirmation. */
export interface TimetableOffer {
  sourceTimetable: SourceTimetable;
  modules: DraftModule[];
  terms: (Term & { isSelected: boolean })[];
}

interface OfferInput {
  sourceTimetable: SourceTimetable;
  knownMatchKeys: ReadonlySet<string>;
  existingModules: Module[];
  existingClasses: TermClass[];
  terms: Term[];
  dismissedTerms: Term[];
  profile: CalendarProfile;
  today: CalendarDate;
}

export function createTimetableOffer(input: OfferInput): TimetableOffer {
  const { terms, today } = input;
  const sinceDate = terms[0] && terms[0].startDate < today ? terms[0].startDate : today;
  const modules = createDraftModules(input.sourceTimetable.detected.modules, sinceDate, {
    modules: input.existingModules,
    matchKeys: input.knownMatchKeys,
  });
  const knownTerms = [...terms, ...input.dismissedTerms];
  const newTerms = deriveTerms(
    [...input.existingClasses, ...listDraftClasses(modules)],
    input.profile,
  )
    .filter((term) => getTermEndDate(term) >= sinceDate && !findOverlappingTerm(knownTerms, term))
    .map((term) => ({ ...term, isSelected: true }));
  return { sourceTimetable: input.sourceTimetable, modules, terms: newTerms };
}

/** Low-confidence groups of events start unselected, so a new personal event is not a change. */
export function countSelectedChanges({ modules, terms }: TimetableOffer): number {
  return [...modules, ...terms].filter(({ isSelected }) => isSelected).length;
}
