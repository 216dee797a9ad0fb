import { greatest, least, sum } from 'd3-array';

import { getCalendarCatalog } from './calendarCatalog';
import { createCalendarProfile, DEFAULT_CALENDAR_PROFILE } from './calendarProfile';
import type { CalendarSystem } from './calendarSystem';
import { fitTermDates } from './fitTermDates';
import { findNominalTerm } from './nominalTerms';
import type { TermDates } from './term';
import { countWeeksBetween } from '../calendar/weekGrid';

/** Costs are in weeks of difference from the system's nominal dates. */
const UNMATCHED_TERM_COST = 12;
const GENERAL_SYSTEM_COST = 4;

function listRegionSystems(regionCode: string | null): CalendarSystem[] {
  return getCalendarCatalog().systems.filter((system) => {
    if (system.isInstitutionSpecific) return false;
    if (system.regionCode !== null) return system.regionCode === regionCode;
    return system.candidateRegionCodes?.some((code) => code === regionCode) ?? true;
  });
}

function getShapeCost(system: CalendarSystem, spans: readonly TermDates[]): number {
  const profile = createCalendarProfile({ systemId: system.id, universityId: null });
  const termCosts = fitTermDates(spans, profile).map((term) => {
    const nominalTerm = findNominalTerm(profile, term);
    if (!nominalTerm) return UNMATCHED_TERM_COST;
    const { minWeekCount, maxWeekCount } = nominalTerm.pattern;
    const startOffset = countWeeksBetween(nominalTerm.startDate, term.startDate);
    const endOffset = startOffset + term.weekCount;
    return Math.abs(startOffset) + Math.max(0, minWeekCount - endOffset, endOffset - maxWeekCount);
  });
  return sum(termCosts) / Math.max(1, termCosts.length);
}

/** A general system has no universities, but one that lists its regions is the usual one there. */
function getPrevalence(system: CalendarSystem): number {
  if (system.candidateRegionCodes) return 1;
  return getCalendarCatalog().universities.filter(({ systemId }) => systemId === system.id).length;
}

/** Returns the id of the system that most of the region's universities use. */
export function getUsualCalendarSystem(regionCode: string | null): string {
  const systems = listRegionSystems(regionCode);
  return greatest(systems, getPrevalence)?.id ?? DEFAULT_CALENDAR_PROFILE.systemId;
}

/** Returns the id of the regional system closest to `spans`, or of a general one if none is close. */
export function matchCalendarSystem(
  spans: readonly TermDates[],
  regionCode: string | null,
): string {
  const getCost = (system: CalendarSystem): number =>
    getShapeCost(system, spans) + (system.regionCode === null ? GENERAL_SYSTEM_COST : 0);
  return least(listRegionSystems(regionCode), getCost)?.id ?? DEFAULT_CALENDAR_PROFILE.systemId;
}
