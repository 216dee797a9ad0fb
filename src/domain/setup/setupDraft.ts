import { type Computation, flatMapInSteps } from '../computation';
import { createDraftModules, type DraftModule, listDraftClasses } from './draftModule';
import type { NewSourceTimetable } from './sourceTimetable';
import type { CalendarDate } from '../calendar/calendarDate';
import { findWeekContaining } from '../calendar/week';
import type { SeriesInput } from '../schedule/editSeries';
import { type CalendarProfile, createCalendarProfile } from '../terms/calendarProfile';
import { countMissingWeeks, deriveTerms } from '../terms/deriveTerms';
import { canRenumberWeek } from '../terms/editTerms';
import { labelWeeks } from '../terms/labelWeeks';
import { matchCalendarSystem } from '../terms/matchCalendarSystem';
import { matchClinicalPattern } from '../terms/matchClinicalPattern';
import { getAcademicYear } from '../terms/nominalTerms';
import { observeTermDates, type TermClass } from '../terms/observeTermDates';
import { recognizeUniversity } from '../terms/recognizeUniversity';
import {
  alignTerm,
  findOverlappingTerm,
  listRemainingTerms,
  sortTerms,
  type Term,
} from '../terms/term';
import { DEFAULT_WEEK_NUMBERING } from '../terms/weekNumbering';

/** What the student reviews before set-up writes anything. Its ids are provisional. */
export interface SetupDraft {
  /** Null in a manual set-up. */
  sourceTimetable: NewSourceTimetable | null;
  profile: CalendarProfile;
  terms: Term[];
  dismissedTerms: Term[];
  modules: DraftModule[];
  /** Classes entered by hand, with the provisional ids of their modules and terms. */
  seriesInputs?: SeriesInput[];
}

/** A calendar often still holds last year's classes, which set-up leaves out. */
function deriveCurrentTerms(
  classes: readonly TermClass[],
  profile: CalendarProfile,
  today: CalendarDate,
): Term[] {
  const terms = deriveTerms(classes, profile);
  const [currentTerm] = listRemainingTerms(terms, today);
  if (!currentTerm) return [];
  const currentYear = getAcademicYear(profile, currentTerm);
  return terms.slice(terms.findIndex((term) => getAcademicYear(profile, term) === currentYear));
}

export function* createSetupDraft(
  sourceTimetable: NewSourceTimetable,
  { today, regionCode }: { today: CalendarDate; regionCode: string | null },
): Computation<SetupDraft> {
  const likelyModules = sourceTimetable.detected.modules.filter(
    ({ isLikelyModule }) => isLikelyModule,
  );
  const classes = yield* flatMapInSteps(likelyModules, (module) =>
    module.classes.map((detectedClass) => ({ ...detectedClass, matchKey: module.matchKey })),
  );
  const spans = observeTermDates(classes, DEFAULT_WEEK_NUMBERING.firstWeekday);
  yield;

  const university = recognizeUniversity({ ...sourceTimetable, regionCode });
  const standardProfile = createCalendarProfile({
    systemId: university?.systemId ?? matchCalendarSystem(spans, regionCode),
    universityId: university?.id ?? null,
  });
  const titles = likelyModules.map(({ title }) => title);
  const profile = {
    ...standardProfile,
    clinicalPatternId: matchClinicalPattern(spans, titles, standardProfile),
  };
  yield;

  const [firstTerm] = deriveCurrentTerms(classes, profile, today);
  yield;
  const modules = createDraftModules(
    sourceTimetable.detected.modules,
    firstTerm?.startDate ?? today,
  );
  return rederiveDraftTerms(
    { sourceTimetable, profile, modules, terms: [], dismissedTerms: [] },
    today,
  );
}

/** Derives the terms after a change of selection or profile, keeping those that the student edited. */
export function rederiveDraftTerms(draft: SetupDraft, today: CalendarDate): SetupDraft {
  const { firstWeekday } = draft.profile.numbering;
  const editedTerms = draft.terms
    .filter(({ editScope }) => editScope !== 'none')
    .map((term) => alignTerm(term, firstWeekday));
  const reservedTerms = [...editedTerms, ...draft.dismissedTerms];
  const derivedTerms = deriveCurrentTerms(
    listDraftClasses(draft.modules),
    draft.profile,
    today,
  ).filter(
    (term) =>
      !findOverlappingTerm(reservedTerms, term) && !reservedTerms.some(({ id }) => id === term.id),
  );
  return { ...draft, terms: sortTerms([...editedTerms, ...derivedTerms]) };
}

/** Returns `true` if the feed seems to start mid-term and no university says when the term began. */
export function isCurrentWeekUncertain(
  { terms, profile }: SetupDraft,
  today: CalendarDate,
): boolean {
  const [firstTerm] = terms;
  const week = findWeekContaining(labelWeeks(terms, profile), today);
  if (profile.universityId || !firstTerm || week?.termId !== firstTerm.id) return false;
  return (
    firstTerm.editScope === 'none' &&
    canRenumberWeek(week, profile) &&
    countMissingWeeks(firstTerm, profile) > 0
  );
}

export function dismissDraftTerm(draft: SetupDraft, term: Term): SetupDraft {
  return {
    ...draft,
    terms: draft.terms.filter(({ id }) => id !== term.id),
    dismissedTerms: [...draft.dismissedTerms, term],
  };
}

/** Returns `draft` unchanged if another term has since taken the weeks of `term`. */
export function restoreDraftTerm(draft: SetupDraft, term: Term): SetupDraft {
  const alignedTerm = alignTerm(term, draft.profile.numbering.firstWeekday);
  if (findOverlappingTerm(draft.terms, alignedTerm)) return draft;
  return {
    ...draft,
    terms: sortTerms([...draft.terms, alignedTerm]),
    dismissedTerms: draft.dismissedTerms.filter(({ id }) => id !== term.id),
  };
}
