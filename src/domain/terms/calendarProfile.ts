import { findClinicalPattern, findUniversity, getCalendarSystem } from './calendarCatalog';
import type { ClinicalPattern, TermPattern } from './calendarSystem';
import { DEFAULT_WEEK_NUMBERING, type WeekNumbering } from './weekNumbering';

/** A university with its system, or a system alone. */
export interface SystemSelection {
  systemId: string;
  universityId: string | null;
}

/** The student's calendar choices. */
export interface CalendarProfile extends SystemSelection {
  clinicalPatternId: ClinicalPattern['id'] | null;
  numbering: WeekNumbering;
}

/** A system with the overrides of the student's university and clinical pattern applied. */
interface CalendarRules {
  termPatterns: TermPattern[];
  breakName: string;
  hasFixedDates: boolean;
}

export const DEFAULT_BREAK_NAME = 'Break';

export const DEFAULT_CALENDAR_PROFILE: CalendarProfile = {
  systemId: 'general-semesters',
  universityId: null,
  clinicalPatternId: null,
  numbering: DEFAULT_WEEK_NUMBERING,
};

/** Returns a profile with the default numbering of the selected university or system. */
export function createCalendarProfile(
  { systemId, universityId }: SystemSelection,
  clinicalPatternId: CalendarProfile['clinicalPatternId'] = null,
): CalendarProfile {
  const numbering = {
    ...DEFAULT_WEEK_NUMBERING,
    ...getCalendarSystem(systemId).numbering,
    ...findUniversity(universityId)?.numbering,
  };
  return { systemId, universityId, clinicalPatternId, numbering };
}

/** A clinical term keeps the university's name, but not its length, breaks or week numbers. */
function applyClinicalPattern(term: TermPattern, clinicalPattern: ClinicalPattern): TermPattern {
  return {
    name: term.name,
    anchorDay: term.anchorDay,
    minWeekCount: term.minWeekCount,
    maxWeekCount: Math.max(term.maxWeekCount, clinicalPattern.maxWeekCount),
  };
}

export function getCalendarRules(profile: CalendarProfile): CalendarRules {
  const system = getCalendarSystem(profile.systemId);
  const university = findUniversity(profile.universityId);
  const clinicalPattern = findClinicalPattern(profile.clinicalPatternId);
  return {
    termPatterns: system.terms
      .map((term, index) => ({ ...term, ...university?.terms?.[index] }))
      .map((term) => (clinicalPattern ? applyClinicalPattern(term, clinicalPattern) : term)),
    breakName: university?.breakName ?? system.breakName ?? DEFAULT_BREAK_NAME,
    hasFixedDates: !clinicalPattern && (university?.hasFixedDates ?? system.hasFixedDates ?? false),
  };
}

/** Returns `true` if both profiles give terms the same dates and names, whatever their week labels. */
export function haveSameTermRules(first: CalendarProfile, second: CalendarProfile): boolean {
  return (
    first.systemId === second.systemId &&
    first.universityId === second.universityId &&
    first.clinicalPatternId === second.clinicalPatternId &&
    first.numbering.firstWeekday === second.numbering.firstWeekday
  );
}
